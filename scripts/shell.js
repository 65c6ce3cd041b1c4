import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const inRoot = (...parts) => path.join(ROOT, ...parts);

export const announce = (step) => console.log(`\n▸ ${step}`);

/** Runs a program to its end on this terminal, and throws if it fails. */
async function run(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0)
    throw new Error(
      `"${[path.basename(program), ...args.slice(0, 4)].join(' ')}" failed (${code ?? signal})`,
    );
}

export const node = (args, options) => run(process.execPath, args, options);

// On Windows npm is a batch file, which only a shell can start.
export const npm = (args, options) => run('npm', args, { shell: process.platform === 'win32', ...options });

/** Runs a command-line tool of an installed package. */
export const tool = (name, args, options) => npm(['exec', '--no', '--', name, ...args], options);

const GENERATED = /^(node_modules|dist.*|android|ios|\..*)$/;

/** The project's own files under a folder, in a fixed order. */
export function sourceFiles(folder) {
  return fs
    .readdirSync(folder, { withFileTypes: true })
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      if (!entry.isDirectory()) return [file];
      return GENERATED.test(entry.name) ? [] : sourceFiles(file);
    })
    .sort();
}

export function hashFiles(files, extra = '') {
  const hash = createHash('sha256').update(extra);
  for (const file of files) hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  return hash.digest('hex');
}

/** The first of the named programs found on PATH or in one of `otherFolders`. */
export function findProgram(names, otherFolders = []) {
  const folders = [...process.env.PATH.split(path.delimiter), ...otherFolders];
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(fs.existsSync);
}
