import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { findProgram, inRoot } from '../../scripts/shell.js';
import { connectRedis } from '../services/redis.js';
import { reservePort } from './ports.js';
import { eventually } from './server-process.js';
import { queryOnce } from './storage.js';
import { tempFolder } from './temp-folder.js';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const S3_KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

function program(...names) {
  const versions = fs.existsSync(DEBIAN_POSTGRES) ? fs.readdirSync(DEBIAN_POSTGRES).reverse() : [];
  const folders = [
    ...versions.map((version) => path.join(DEBIAN_POSTGRES, version, 'bin')),
    inRoot('.cache/tools/bin'),
  ];
  const found = findProgram(names, folders);
  if (!found) throw new Error(`${names[0]} is not installed. See "Cluster tests" in docs/testing.md.`);
  return found;
}

/** A server on loopback that can be stopped and started again on the same port and data. */
async function engine({ command, args, options, isReady, stopSignal, settings }) {
  let child;
  let exited;
  const kill = () => child.kill(stopSignal);

  async function start() {
    child = spawn(command, args.map(String), { stdio: 'ignore', ...options });
    exited = once(child, 'exit');
    process.prependListener('exit', kill);
    await eventually(() => {
      if (child.exitCode !== null) throw new Error(`${command} exited with ${child.exitCode}`);
      return isReady().catch(() => false);
    }, command);
  }

  async function stop() {
    kill();
    await exited;
    process.off('exit', kill);
  }

  await start();
  return { settings, start, stop };
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function startPostgres() {
  const [folder, port, user] = [tempFolder(), await reservePort(), unprivileged()];
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const flags = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync'];
  execFileSync(program('initdb'), [...flags, folder], options);
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return engine({
    command: program('postgres'),
    args: ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', '', '-N', 200],
    options,
    stopSignal: 'SIGQUIT', // no checkpoint: the next start recovers as from a crash
    isReady: () => queryOnce(url, 'SELECT 1'),
    settings: { DATABASE_URL: url },
  });
}

export async function startRedis() {
  const port = await reservePort();
  const url = `redis://127.0.0.1:${port}`;
  return engine({
    command: program('redis-server', 'valkey-server'),
    args: ['--bind', '127.0.0.1', '--port', port, '--save', '', '--dir', tempFolder()],
    stopSignal: 'SIGKILL',
    isReady() {
      const redis = connectRedis(url);
      return redis.ping().finally(() => redis.disconnect());
    },
    settings: { REDIS_URL: url },
  });
}

export async function startObjectStore() {
  const folder = tempFolder();
  const identities = [
    {
      name: 'tests',
      credentials: [{ accessKey: S3_KEYS.accessKeyId, secretKey: S3_KEYS.secretAccessKey }],
      actions: ['Admin'],
    },
  ];
  fs.writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities }));
  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 32,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': path.join(folder, 'filer.sock'),
    s3: true,
    's3.config': path.join(folder, 's3.json'),
    's3.localSocket': path.join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await reservePort();
    flags[`${part}.port.grpc`] = await reservePort();
  }

  const url = `http://127.0.0.1:${flags['s3.port']}/cooks`;
  const client = new AwsClient({ ...S3_KEYS, service: 's3', region: 'us-east-1', retries: 0 });
  return engine({
    command: program('weed'),
    args: ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    options: { cwd: folder },
    stopSignal: 'SIGKILL',
    async isReady() {
      await client.fetch(url, { method: 'PUT' });
      return (await client.fetch(`${url}/ready`, { method: 'PUT', body: 'yes' })).ok;
    },
    settings: {
      S3_URL: url,
      S3_ACCESS_KEY_ID: S3_KEYS.accessKeyId,
      S3_SECRET_ACCESS_KEY: S3_KEYS.secretAccessKey,
    },
  });
}
