// Rewrites the sample backup from today's schema: node backend/backup/make-sample.js
import fs from 'node:fs';
import { peopleOn, MODERATORS } from '../test/remote-people.js';
import { runCli, startServer } from '../test/server-process.js';
import { tryEveryFeature } from '../test/system/every-feature.js';
import { newestBackup } from './backup.js';

const SAMPLE = new URL('sample', import.meta.url);

const server = await startServer({ env: { MODERATORS: MODERATORS.join() } });
await tryEveryFeature(peopleOn(server), server.url).finally(() => server.stop());
await runCli(['backup'], server.settings);

const { folder } = await newestBackup(`${server.settings.DATA_DIR}-backups`);
fs.rmSync(SAMPLE, { recursive: true, force: true });
fs.cpSync(folder, SAMPLE, { recursive: true });
fs.writeFileSync(new URL('sample/secret', import.meta.url), 'the sample backup has no real secret');
