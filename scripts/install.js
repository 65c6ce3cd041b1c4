import fs from 'node:fs';
import { announce, inRoot, npm } from './shell.js';

const packagesIn = (lockFile) => JSON.parse(fs.readFileSync(lockFile, 'utf8')).packages;

/** Compares the lock file with npm's own record of what it installed, whoever ran it. */
function isInstalled(workspaces) {
  const record = inRoot('node_modules', '.package-lock.json');
  if (!fs.existsSync(record)) return false;
  const installed = packagesIn(record);
  const locked = packagesIn(inRoot('package-lock.json'));

  const isPresent = (workspace) =>
    Object.keys({ ...locked[workspace].dependencies, ...locked[workspace].devDependencies }).every(
      (name) => installed[`node_modules/${name}`] ?? installed[`${workspace}/node_modules/${name}`],
    );
  const isCurrent = ([place, { version }]) => !locked[place] || locked[place].version === version;
  return workspaces.every(isPresent) && Object.entries(installed).every(isCurrent);
}

async function install(workspaces, flags) {
  if (isInstalled(workspaces)) return;
  announce('Installing packages (first run only; a minute or two)');
  await npm(['ci', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error', ...flags]);
}

export const installEverything = () => install(['', 'rules', 'backend', 'frontend'], []);
export const installBackend = () =>
  install(['rules', 'backend'], ['--workspace=rules', '--workspace=backend']);
