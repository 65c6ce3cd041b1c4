import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

const inUse = (folder) =>
  Object.assign(new Error(`Another server is using the data in ${path.dirname(folder)}. Stop it first.`), {
    code: 'DATA_IN_USE',
  });

async function listen(address) {
  const server = net.createServer((visitor) => visitor.destroy()).listen(address);
  await once(server, 'listening');
  return server.unref();
}

async function isHeld(address) {
  const probe = net.connect(address);
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    return !['ECONNREFUSED', 'ENOENT'].includes(error.code);
  } finally {
    probe.destroy();
  }
}

/** Everyone listens on a socket of their own before trying the others', so two can never both win. */
async function lockWithSockets(folder) {
  const mine = randomBytes(6).toString('hex');
  // A socket's path may be only about 100 bytes long, so the folder is reached through a short link.
  const link = path.join(os.tmpdir(), `lock-${mine}`);
  await fs.symlink(folder, link);
  try {
    const server = await listen(path.join(link, mine));
    const unlock = async () => {
      server.close();
      await fs.rm(path.join(folder, mine), { force: true });
    };
    for (const other of await fs.readdir(folder)) {
      if (other === mine) continue;
      if (await isHeld(path.join(link, other))) {
        await unlock();
        throw inUse(folder);
      }
      await fs.rm(path.join(folder, other), { force: true });
    }
    return unlock;
  } finally {
    await fs.unlink(link);
  }
}

async function lockWithPipe(folder) {
  const name = createHash('sha256').update(folder).digest('hex');
  const server = await listen(`\\\\.\\pipe\\${name}`).catch((error) => {
    throw error.code === 'EADDRINUSE' ? inUse(folder) : error;
  });
  return async () => server.close();
}

/** Takes a lock that the system frees when its process dies, and returns the function that releases it. */
export async function lockFolder(folder) {
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  const lock = process.platform === 'win32' ? lockWithPipe : lockWithSockets;
  return lock(await fs.realpath(folder));
}
