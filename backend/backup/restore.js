import fs from 'node:fs/promises';
import path from 'node:path';
import { secretFile } from '../config.js';
import { openContext } from '../context.js';
import { openDatabase } from '../database/connect.js';
import { migrate, migrationNames } from '../database/migrate.js';
import { deletionsBeside } from '../services/deletion-log.js';
import { createFiles, diskFiles } from '../services/files.js';
import { createLog } from '../services/log.js';
import { copyFiles, FORMAT } from './backup.js';
import { replayDeletions } from './deletions.js';
import { loadTables } from './tables.js';
import { hasTable, isUnfinished, markFinished, markUnfinished } from './unfinished.js';

const NEEDS_EMPTY = 'A restore needs an empty DATA_DIR or a new database. Nothing was changed.';

async function readManifest(folder) {
  const manifest = await fs
    .readFile(path.join(folder, 'manifest.json'), 'utf8')
    .then(JSON.parse)
    .catch(() => Promise.reject(new Error(`${folder} is not a backup: it has no readable manifest.json`)));
  if (manifest.format !== FORMAT || !(await migrationNames()).includes(manifest.migration)) {
    throw new Error('This backup was made by a newer release. Restore it with that one.');
  }
  return manifest;
}

async function refuseUnlessEmpty(pool, { migration }) {
  if (!(await hasTable(pool, 'users'))) return;
  const ahead = await pool.query('SELECT FROM kysely_migration WHERE name > $1', [migration]);
  const people = await pool.query('SELECT FROM users LIMIT 1');
  if (ahead.rowCount > 0 || (people.rowCount > 0 && !(await isUnfinished(pool))))
    throw new Error(NEEDS_EMPTY);
}

/** Builds the database as it was when the backup was made, and loads the rows and files. */
async function load(config, folder, manifest) {
  const { db, pool, close } = await openDatabase(config, createLog(config));
  try {
    await refuseUnlessEmpty(pool, manifest);
    await markUnfinished(pool);
    await migrate(db, manifest.migration);
    await loadTables(pool, path.join(folder, 'tables'), manifest);
    const files = await copyFiles(diskFiles(path.join(folder, 'files')), createFiles(config));
    if (files < manifest.files) {
      throw new Error(`The backup is damaged: it has ${files} of its ${manifest.files} files`);
    }
  } finally {
    await close();
  }
}

/** Restores a backup into an empty installation of either kind, and migrates it to this release. */
export async function restoreBackup(config, folder) {
  const manifest = await readManifest(folder);
  const secret = await fs.readFile(path.join(folder, 'secret'), 'utf8');
  await load(config, folder, manifest);
  await fs.writeFile(secretFile(config.dataDir), secret, { mode: 0o600, flush: true });

  const ctx = await openContext(config, { codes: null });
  try {
    const deletions = await replayDeletions(ctx, deletionsBeside(path.dirname(folder)));
    await ctx.database.pool.query('ANALYZE');
    await markFinished(ctx.database.pool);
    return { madeAt: manifest.madeAt, deletions };
  } finally {
    await ctx.close();
  }
}
