// What is imported here must run on a fresh clone, before any package is installed.
import { buildPhones, buildWeb } from './build.js';
import { installBackend, installEverything } from './install.js';
import { openToNetwork, startExpo } from './phone.js';
import { announce, inRoot } from './shell.js';
import { nodeTest, runSuites } from './suites.js';

/** A step from a module that can be loaded only after the install. */
const later = (file, name) => async (args) => (await import(file))[name](args);

const indexLocalities = later('../backend/services/localities/index.js', 'prepareLocalities');

/** npm passes a stop signal to its shell, and some shells die of it without passing it on. */
function stopWithNpm() {
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 200).unref();
}

const serve = (entry) => () => {
  announce('Starting the server');
  if (process.env.npm_lifecycle_event) stopWithNpm();
  return import(`../backend/${entry}.js`);
};

const BACKEND = [installBackend, indexLocalities];
const EVERYTHING = [installEverything, indexLocalities];

/** Each command is a list of steps, and each step is given the command's arguments. */
const COMMANDS = {
  start: [...EVERYTHING, buildWeb, serve('server')],
  demo: [...EVERYTHING, buildWeb, serve('demo')],
  api: [...BACKEND, serve('server')],
  phone: [...EVERYTHING, openToNetwork, serve('server'), startExpo],
  build: [...EVERYTHING, buildWeb],
  'build:phones': [installEverything, buildPhones],
  backup: [installBackend, later('../backend/backup/commands.js', 'backupCommand')],
  restore: [installBackend, later('../backend/backup/commands.js', 'restoreCommand')],
  test: [...EVERYTHING, runSuites],
  'test:cluster': [...EVERYTHING, later('./cluster.js', 'runClusterTests')],
  bench: [...EVERYTHING, buildWeb, later('../bench/run.js', 'runBenchmarks')],
  'test:package': [installBackend, () => nodeTest([inRoot('scripts', 'package.check.js')])],
};

export async function runCommand([command = 'start', ...args]) {
  if (!Object.hasOwn(COMMANDS, command))
    throw new Error(`The commands are ${Object.keys(COMMANDS).join(', ')}`);
  for (const step of COMMANDS[command]) await step(args);
}
