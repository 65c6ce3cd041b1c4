import fs from 'node:fs/promises';
import path from 'node:path';
import { istTime } from '@cook/rules';
import { deletionsBeside } from '../services/deletion-log.js';
import { flush, flushTree } from '../services/flush.js';
import { diskFiles } from '../services/files.js';
import { dumpTables } from './tables.js';

export const FORMAT = 1;
const HOUR_MS = 3_600_000;
const KEEP_MS = 14 * 24 * HOUR_MS;
const NAME = /^backup-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)(\.part)?$/;

/** The backups in a folder, oldest first. Their age is read from their names, which copying keeps. */
export async function listBackups(backupDir) {
  await fs.mkdir(backupDir, { recursive: true, mode: 0o700 });
  return (await fs.readdir(backupDir)).sort().flatMap((name) => {
    const [, hour, minute, second, part] = NAME.exec(name) ?? [];
    if (!hour) return [];
    return {
      folder: path.join(backupDir, name),
      madeAt: new Date(`${hour}:${minute}:${second}`),
      whole: !part,
    };
  });
}

export const newestBackup = async (backupDir) =>
  (await listBackups(backupDir)).findLast(({ whole }) => whole);

/** A backup holds people who have since been erased, so none outlives 14 days. */
export async function expireBackups({ config, now }) {
  for (const { folder, madeAt, whole } of await listBackups(config.backupDir)) {
    // An hour early, as this runs once an hour. One left unfinished for a day has been abandoned.
    const life = whole ? KEEP_MS - HOUR_MS : 24 * HOUR_MS;
    if (now() - madeAt >= life) await fs.rm(folder, { recursive: true, force: true });
  }
}

/** Copies one store of files into another, and returns their number. */
export async function copyFiles(from, to) {
  let count = 0;
  for await (const key of from.keys()) {
    const bytes = await from.get(key);
    if (bytes === null) continue; // removed since it was listed
    await to.put(key, bytes);
    count += 1;
  }
  return count;
}

/** Writes the database, the files and the secret into a new folder in BACKUP_DIR, and returns its path. */
export async function makeBackup(ctx) {
  const { backupDir, secret, s3 } = ctx.config;
  const madeAt = ctx.now().toISOString();
  const folder = path.join(backupDir, `backup-${madeAt.replaceAll(':', '-')}`);
  const draft = `${folder}.part`;
  await fs.mkdir(path.join(draft, 'tables'), { recursive: true, mode: 0o700 });
  try {
    // A file is stored before its row, so with the rows read first none lacks its file.
    const database = await dumpTables(ctx.database.pool, path.join(draft, 'tables'));
    const files = await copyFiles(ctx.files, diskFiles(path.join(draft, 'files')));
    if (s3) await copyFiles(ctx.deletionLog.store, deletionsBeside(backupDir));
    await fs.writeFile(path.join(draft, 'secret'), secret, { mode: 0o600 });
    const manifest = { format: FORMAT, madeAt, files, ...database };
    await fs.writeFile(path.join(draft, 'manifest.json'), JSON.stringify(manifest, null, 2));
    await flushTree(draft);
    await fs.rename(draft, folder);
  } finally {
    await fs.rm(draft, { recursive: true, force: true });
  }
  await flush(backupDir);
  return folder;
}

/** Requests wait while the tables are read, so it is done in the small hours unless a night was missed. */
function isDue(now, lastMadeAt) {
  const inSmallHours = istTime(now) >= '02:00' && istTime(now) < '05:00';
  return now - lastMadeAt >= (inSmallHours ? 3 : 27) * HOUR_MS;
}

/** The embedded database cannot be opened by another process, so its own server backs it up each day. */
async function backUpIfDue(ctx) {
  await expireBackups(ctx);
  if (ctx.config.databaseUrl || ctx.config.demo) return;
  const newest = await newestBackup(ctx.config.backupDir);
  if (newest && !isDue(ctx.now(), newest.madeAt)) return;
  // An empty start after a lost disk must not become the newest backup.
  if (!(await ctx.db.selectFrom('users').select('id').limit(1).executeTakeFirst())) return;
  await makeBackup(ctx);
  ctx.log.info('Made the daily backup');
}

export const backupTask = { name: 'backups', cron: '40 * * * *', run: backUpIfDue };
