#!/usr/bin/env node
// Everything imported here must run on a fresh clone, before any package is installed.
import { buildPhones, buildWeb } from './build.js';
import { installBackend, installEverything } from './install.js';
import { openToNetwork, startExpo } from './phone.js';
import { announce } from './shell.js';
import { runSuites } from './suites.js';

const serve = (entry) => () => {
  announce('Starting the server');
  return import(`../backend/${entry}.js`);
};

/** Each command is a list of steps, and each step is given the command's arguments. */
const COMMANDS = {
  start: [installEverything, buildWeb, serve('server')],
  demo: [installEverything, buildWeb, serve('demo')],
  api: [installBackend, serve('server')],
  phone: [installEverything, openToNetwork, serve('server'), startExpo],
  build: [installEverything, buildWeb],
  'build:phones': [installEverything, buildPhones],
  test: [installEverything, runSuites],
};

const [command = 'start', ...args] = process.argv.slice(2);
try {
  if (!Object.hasOwn(COMMANDS, command))
    throw new Error(`The commands are ${Object.keys(COMMANDS).join(', ')}`);
  for (const step of COMMANDS[command]) await step(args);
} catch (error) {
  console.error(error.constructor === Error ? `\n${error.message}` : error);
  process.exit(1);
}
