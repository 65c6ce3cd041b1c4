import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const made = [];
// A server that is being killed may still write there for a moment.
const remove = (folder) => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
process.on('exit', () => made.forEach(remove));

/** An empty folder that is removed when this process ends. */
export function tempFolder() {
  made.push(fs.mkdtempSync(path.join(os.tmpdir(), 'cook-')));
  return made.at(-1);
}

/** For each of `needles` that is in any byte under `folder`, the needle and the file. */
export function bytesFound(folder, needles) {
  const files = fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile());
  return files.flatMap(({ parentPath, name }) => {
    const file = path.join(parentPath, name);
    const bytes = fs.readFileSync(file);
    return needles
      .filter((needle) => bytes.includes(needle))
      .map((needle) => `${needle} in ${path.relative(folder, file)}`);
  });
}
