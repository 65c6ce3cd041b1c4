import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startWorld } from '../../test/world.js';
import { BY_PURGE, ERASED, FILES, IMPERSONAL, OTHER_STORES, TABLES, UNLINKED } from './fates.js';

const world = await startWorld();
const select = async (text) => (await world.ctx.database.pool.query(text)).rows;
const ON_DELETE = { c: ERASED, n: UNLINKED };

const liveTables = async () =>
  (
    await select(`select relname from pg_class
      where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'm') and relname not like 'kysely%'`)
  ).map(({ relname }) => relname);

// Every foreign key, and every other column that can hold an id.
const liveLinks = () =>
  select(`
    select relname as table, attname as column, confdeltype as action
    from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    left join pg_constraint on contype = 'f' and conrelid = pg_class.oid and attnum = any (conkey)
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'm')
      and (confdeltype is not null or (atttypid in ('uuid'::regtype, 'uuid[]'::regtype) and attname <> 'id'))`);

/** Each way in which the database differs from what is declared. */
async function undeclared() {
  const tables = await liveTables();
  const links = await liveLinks();
  const faults = tables.filter((name) => !TABLES[name]).map((name) => `${name} declares no fate`);
  for (const { table, column, action } of links) {
    const allowed = action ? [ON_DELETE[action] ?? 'a key that gives way'] : [BY_PURGE, IMPERSONAL];
    if (!allowed.includes(TABLES[table]?.links[column]))
      faults.push(`${table}.${column} must be ${allowed.join(' or ')}`);
  }
  for (const [name, table] of Object.entries(TABLES)) {
    if (!tables.includes(name)) faults.push(`${name} does not exist`);
    for (const column of Object.keys(table.links)) {
      if (!links.some((link) => link.table === name && link.column === column))
        faults.push(`${name}.${column} is no link`);
    }
  }
  return faults;
}

test('every table, and every reference in it, declares the fate that the database gives it', async () => {
  assert.deepEqual(await undeclared(), []);
});

test('a new table, a new key and a bare id are each caught', async (t) => {
  t.after(() => select('drop table notes; alter table jobs drop column seen_by'));
  await select(`create table notes (author_id uuid references users on delete cascade);
                alter table jobs add column seen_by uuid[]`);
  assert.deepEqual((await undeclared()).sort(), [
    'jobs.seen_by must be by purge or impersonal',
    'notes declares no fate',
    'notes.author_id must be erased',
  ]);
});

test('every table is exported, or says why it is not', () => {
  const undecided = Object.entries(TABLES).filter(([, table]) => !table.export === !table.notExported);
  assert.deepEqual(undecided, []);
});

test('every kind of file declares its fate', async () => {
  const [{ rule }] = await select(
    `select pg_get_constraintdef(oid) as rule from pg_constraint where conname = 'media_kind_check'`,
  );
  const kinds = Array.from(rule.matchAll(/'(\w+)'/g), ([, kind]) => kind);
  assert.deepEqual(Object.keys(FILES).sort(), kinds.sort());
});

test('no other schema holds tables unless it is declared', async () => {
  const { rows } = await sql`
    select distinct schemaname from pg_tables
    where schemaname <> all (${['public', 'pg_catalog', 'information_schema', ...Object.keys(OTHER_STORES)]})`.execute(
    world.ctx.db,
  );
  assert.deepEqual(rows, []);
});
