import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { peopleOn } from '../backend/test/remote-people.js';
import { startServer } from '../backend/test/server-process.js';
import { tempFolder } from '../backend/test/temp-folder.js';
import { ROOT } from './shell.js';

// Both packages hold the same files, so the second finds the first one's build here.
const XDG_CACHE_HOME = tempFolder();
const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, stdio: ['ignore', 'ignore', 'inherit'] });

function tarball() {
  const folder = tempFolder();
  run(ROOT, 'npm', 'pack', '--loglevel=error', '--pack-destination', folder);
  return path.join(folder, fs.readdirSync(folder)[0]);
}

/** A repository of the working tree as it is now, committed or not. */
function gitUrl() {
  const folder = tempFolder();
  const git = ['git', `--git-dir=${folder}/.git`, `--work-tree=${ROOT}`];
  run(folder, 'git', 'init', '--quiet');
  run(ROOT, ...git, 'add', '--all');
  run(ROOT, ...git, '-c', 'user.name=Test', '-c', 'user.email=test@example.com', 'commit', '--message=Test');
  return `git+${pathToFileURL(folder)}`;
}

for (const [source, make] of Object.entries({ 'npm pack': tarball, 'a git URL': gitUrl })) {
  test(`installed from ${source}, one command serves the app and a hire is made`, async (t) => {
    const home = tempFolder();
    fs.writeFileSync(path.join(home, 'package.json'), '{}');
    run(home, 'npm', 'install', '--no-audit', '--no-fund', '--loglevel=error', make());

    const server = await startServer({
      command: [path.join(home, 'node_modules/.bin/cook-hiring')],
      cwd: home,
      env: { XDG_CACHE_HOME, DATA_DIR: 'data' },
      startSeconds: 900,
    });
    t.after(() => server.stop());

    const page = await (await fetch(server.url)).text();
    const script = await fetch(new URL(page.match(/<script src="([^"]+)"/)[1], server.url));
    assert.match(await script.text(), /No one nearby yet/);

    const people = peopleOn(server);
    const hire = await people.hire(await people.hirer(), await people.pro());
    assert.equal(hire.status, 'active');
    assert.ok(fs.existsSync(path.join(home, 'data', 'database')), 'the data stays where the command was run');
  });
}
