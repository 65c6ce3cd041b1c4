import fs from 'node:fs';
import path from 'node:path';

// Windows flushes only what is open for writing, and has no way to flush a folder.
const ON_WINDOWS = process.platform === 'win32';
const MODE = ON_WINDOWS ? 'r+' : 'r';
const cannotFlush = (target) => ON_WINDOWS && fs.statSync(target).isDirectory();

/** Waits until a file's bytes, or the names in a folder, would survive a power cut. */
export async function flush(target) {
  if (cannotFlush(target)) return;
  const handle = await fs.promises.open(target, MODE);
  await handle.sync().finally(() => handle.close());
}

export function flushSync(target) {
  if (cannotFlush(target)) return;
  const descriptor = fs.openSync(target, MODE);
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

export async function flushTree(folder) {
  for (const name of await fs.promises.readdir(folder, { recursive: true }))
    await flush(path.join(folder, name));
  await flush(folder);
}
