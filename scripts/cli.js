#!/usr/bin/env node
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { workingCopy } from './package.js';

try {
  const { runCommand } = await import(pathToFileURL(path.join(workingCopy(), 'scripts', 'commands.js')));
  await runCommand(process.argv.slice(2));
} catch (error) {
  // A plain Error is a message for the user; any other kind is a fault, shown with its stack.
  console.error(error.constructor === Error ? `\n${error.message}` : error);
  process.exit(1);
}
