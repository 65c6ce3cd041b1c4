import path from 'node:path';
import { readConfig } from '../config.js';
import { openDatabase } from '../database/connect.js';
import { joinPeers } from '../database/peers.js';
import { createDeletionLog } from '../services/deletion-log.js';
import { createFiles } from '../services/files.js';
import { createLog } from '../services/log.js';
import { expireBackups, makeBackup, newestBackup } from './backup.js';
import { restoreBackup } from './restore.js';
import { hasTable, refuseHalfRestored } from './unfinished.js';

/** It does not migrate, so a new release can back up an old database before its first start. */
export async function backupCommand() {
  const config = readConfig(process.env);
  const database = await openDatabase(config, createLog(config)).catch((error) => {
    if (error.code === 'DATA_IN_USE') error.message += ' While it runs, it backs itself up daily.';
    throw error;
  });
  const ctx = {
    config,
    database,
    now: () => new Date(),
    files: createFiles(config),
    deletionLog: createDeletionLog(config),
  };
  try {
    await refuseHalfRestored(database.pool);
    if (!(await hasTable(database.pool, 'users'))) {
      throw new Error('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
    }
    await expireBackups(ctx);
    console.log(`Backed up to ${await makeBackup(ctx)}`);
  } finally {
    await database.close();
  }
}

/** Restores the named backup, or else the newest in BACKUP_DIR. */
export async function restoreCommand([named]) {
  const config = readConfig(process.env);
  // npm runs scripts from the project's root, and a path is typed from wherever the operator is.
  const folder = named
    ? path.resolve(process.env.INIT_CWD ?? '', named)
    : (await newestBackup(config.backupDir))?.folder;
  if (!folder) throw new Error(`There is no backup in ${config.backupDir}. Name one, or set BACKUP_DIR.`);

  await joinPeers({ databaseUrl: config.databaseUrl }); // alone: no server may be running on it
  const { madeAt, deletions } = await restoreBackup(config, folder);
  console.log(
    `Restored the backup of ${madeAt}. Accounts brought in line with the deletion log: ${deletions}.`,
  );
  process.exit(0);
}
