import os from 'node:os';
import { buildWeb } from './build.js';
import { findChromium } from './chromium.js';
import { announce, inRoot, node, npm, sourceFiles, tool } from './shell.js';

// Each backend test file runs a database of its own.
const FILES_AT_ONCE = Math.min(4, os.availableParallelism());

export const testFiles = (folder, ending = '.test.js') =>
  sourceFiles(inRoot(folder)).filter((file) => file.endsWith(ending));

export const nodeTest = (files, { atOnce = FILES_AT_ONCE, env } = {}) =>
  node(['--test', '--test-reporter=spec', `--test-concurrency=${atOnce}`, ...files], { env });

/** Each takes the arguments that follow its name, as in `npm test -- e2e hiring`. */
const SUITES = {
  lint: () => npm(['run', '--silent', 'lint']),
  rules: (words) => nodeTest(matching(testFiles('rules'), words)),
  backend: (words) => nodeTest(matching(testFiles('backend'), words)),
  frontend: (args) => tool('jest', args, { cwd: inRoot('frontend') }),
  async e2e(args) {
    await buildWeb();
    if (!findChromium()) await tool('playwright', ['install', 'chromium']);
    await tool('playwright', ['test', ...args]);
  },
};

/** The files whose path holds one of the words; with no words, all of them. */
export function matching(files, words) {
  const found = files.filter(
    (file) => words.length === 0 || words.some((word) => file.slice(inRoot().length).includes(word)),
  );
  if (found.length === 0) throw new Error(`No test file matches "${words.join(' ')}"`);
  return found;
}

export async function runSuites([only, ...args]) {
  if (only && !SUITES[only]) throw new Error(`The suites are ${Object.keys(SUITES).join(', ')}`);
  for (const name of only ? [only] : Object.keys(SUITES)) {
    announce(`Checking: ${name}`);
    await SUITES[name](args);
  }
}
