// A program that makes every requested deletion 31 days old, and purges. It is killed at the step named, if any.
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

await sql`update users set deletion_requested_at = deletion_requested_at - interval '31 days'
          where deletion_requested_at > now() - interval '1 day'`.execute(ctx.db);
KILLS[process.argv[2]]?.();
await purgeDueAccounts(ctx);
await ctx.close();
