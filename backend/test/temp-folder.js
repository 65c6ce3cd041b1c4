import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const made = [];
process.on('exit', () => made.forEach((folder) => fs.rmSync(folder, { recursive: true, force: true })));

/** An empty folder that is removed when this process ends. */
export function tempFolder() {
  made.push(fs.mkdtempSync(path.join(os.tmpdir(), 'cook-')));
  return made.at(-1);
}

/** The files under `folder` whose bytes hold `text`. */
export function filesContaining(folder, text) {
  return fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((file) => fs.readFileSync(file).includes(text));
}
