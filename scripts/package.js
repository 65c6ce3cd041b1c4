import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { announce, hashFiles, inRoot, ROOT, sourceFiles } from './shell.js';

// npm leaves package-lock.json out of a package, so the `prepare` script adds it under this name.
const PACKED_LOCK = path.join('scripts', 'packed-lock.json');

/**
 * The folder to install and build in. A checkout is used as it is. A package is first copied to the
 * user's cache, as its own folder may be read-only, and Expo does not build apps inside node_modules.
 */
export function workingCopy() {
  if (fs.existsSync(inRoot('package-lock.json'))) return ROOT;

  const { files } = JSON.parse(fs.readFileSync(inRoot('package.json'), 'utf8'));
  const folders = files.filter((entry) => entry.endsWith('/'));
  const sources = [inRoot('package.json'), ...folders.flatMap((folder) => sourceFiles(inRoot(folder)))];
  const cache = process.env.XDG_CACHE_HOME || path.join(os.homedir(), '.cache');
  const copy = path.join(cache, 'cook-hiring', hashFiles(sources).slice(0, 16));
  const lock = path.join(copy, 'package-lock.json');
  if (!fs.existsSync(lock)) {
    announce(`Unpacking into ${copy}`);
    for (const file of sources) fs.cpSync(file, path.join(copy, path.relative(ROOT, file)));
    fs.renameSync(path.join(copy, PACKED_LOCK), lock);
  }
  return copy;
}
