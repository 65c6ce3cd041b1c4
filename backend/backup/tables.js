import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { StringDecoder } from 'node:string_decoder';
import zlib from 'node:zlib';
import pg from 'pg';

const BATCH_ROWS = 1000;
const quote = pg.escapeIdentifier;
const fileOf = (folder, table) => path.join(folder, `${table}.jsonl.gz`);

/** Every table of the product with its stored columns, read from the live schema. */
export async function describeTables(client) {
  const { rows } = await client.query(`
    SELECT relname AS name,
      json_object_agg(attname, format_type(atttypid, atttypmod) ORDER BY attnum) AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND relname NOT LIKE 'kysely%'
      AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
      AND NOT EXISTS (SELECT FROM pg_depend WHERE objid = pg_class.oid AND deptype = 'e')
    GROUP BY relname ORDER BY relname`);
  return rows;
}

/** Writes a table as one JSON array a line. Values are in PostgreSQL's text form, which every version reads. */
async function dumpTable(client, folder, { name, columns }) {
  const values = Object.keys(columns).map((column) => `${quote(column)}::text`);
  await client.query(
    `DECLARE dump CURSOR FOR SELECT to_json(ARRAY[${values}])::text AS line FROM ${quote(name)}`,
  );
  let count = 0;
  async function* lines() {
    for (;;) {
      const { rows } = await client.query(`FETCH ${BATCH_ROWS} FROM dump`);
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }
  await pipeline(lines, zlib.createGzip({ level: 3 }), fs.createWriteStream(fileOf(folder, name)));
  await client.query('CLOSE dump');
  return { name, columns: Object.keys(columns), rows: count };
}

async function inTransaction(pool, mode, work) {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN ${mode}`);
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    client.release(true); // dropping the connection rolls back
    throw error;
  }
}

/** Writes one consistent view of the database into `folder`, and returns its description. */
export function dumpTables(pool, folder) {
  return inTransaction(pool, 'ISOLATION LEVEL REPEATABLE READ READ ONLY', async (client) => {
    const tables = [];
    for (const table of await describeTables(client)) tables.push(await dumpTable(client, folder, table));
    const last = await client.query('SELECT max(name) AS name FROM kysely_migration');
    const sequences = await client.query(`
      SELECT sequencename AS name, last_value::text AS value FROM pg_sequences
      WHERE schemaname = current_schema() AND last_value IS NOT NULL`);
    return { migration: last.rows[0].name, tables, sequences: sequences.rows };
  });
}

async function loadTable(client, folder, { name, columns, rows }, types) {
  const values = columns.map((column, index) => `(line ->> ${index})::${types[column]}`);
  const insert = `INSERT INTO ${quote(name)} (${columns.map(quote)}) OVERRIDING SYSTEM VALUE
    SELECT ${values} FROM json_array_elements($1) AS line`;
  let count = 0;
  await pipeline(
    fs.createReadStream(fileOf(folder, name)),
    zlib.createGunzip({ chunkSize: 1 << 20 }),
    async (chunks) => {
      const decoder = new StringDecoder();
      let unfinished = '';
      for await (const chunk of chunks) {
        const lines = (unfinished + decoder.write(chunk)).split('\n');
        unfinished = lines.pop();
        count += (await client.query(insert, [`[${lines}]`])).rowCount;
      }
    },
  );
  if (count !== rows) throw new Error(`The backup is damaged: ${name} has ${count} of its ${rows} rows`);
}

/** Loads what `dumpTables` wrote into a database migrated to the same point: all of it, or nothing. */
export function loadTables(pool, folder, { tables, sequences }) {
  return inTransaction(pool, '', async (client) => {
    const live = new Map((await describeTables(client)).map(({ name, columns }) => [name, columns]));
    const misfit = tables.find(({ name, columns }) => columns.some((column) => !live.get(name)?.[column]));
    if (misfit) throw new Error(`The backup's table ${misfit.name} does not fit this release's database`);

    // Tables refer to each other in circles, so the links are taken off, and checked as they go back on.
    const { rows: links } = await client.query(`
      SELECT conrelid::regclass::text AS owner, conname AS name, pg_get_constraintdef(oid) AS definition
      FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace`);
    for (const { owner, name } of links)
      await client.query(`ALTER TABLE ${owner} DROP CONSTRAINT ${quote(name)}`);

    for (const table of tables) {
      await client.query(
        `TRUNCATE ${quote(table.name)}; ALTER TABLE ${quote(table.name)} DISABLE TRIGGER USER`,
      );
      await loadTable(client, folder, table, live.get(table.name));
      await client.query(`ALTER TABLE ${quote(table.name)} ENABLE TRIGGER USER`);
    }

    for (const { owner, name, definition } of links) {
      await client.query(`ALTER TABLE ${owner} ADD CONSTRAINT ${quote(name)} ${definition}`);
    }
    for (const { name, value } of sequences)
      await client.query('SELECT setval($1, $2)', [quote(name), value]);
  });
}
