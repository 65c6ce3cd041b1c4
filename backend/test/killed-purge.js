// A program that makes every requested deletion 31 days old, starts the purge, and is killed at the step named.
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { purgeDueAccounts } from '../resources/deletion/purge.js';

const ctx = await openContext(readConfig(process.env));
const die = () => process.kill(process.pid, 'SIGKILL');
const { remove } = ctx.files;

const KILLS = {
  'before the commit': () => (ctx.deletionLog.record = die),
  'among the files': () => (ctx.files.remove = (key) => remove(key).then(die)),
  'before the scrub': () => (ctx.database.scrub = die),
};

await sql`update users set deletion_requested_at = deletion_requested_at - interval '31 days'`.execute(
  ctx.db,
);
KILLS[process.argv[2]]();
await purgeDueAccounts(ctx);
await ctx.close();
