import path from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { openEmbedded } from './embedded/index.js';

// Values leave the database as they leave the API. Above all, a date never passes through a time zone.
const { builtins, getTypeParser, setTypeParser } = pg.types;
const parseMoment = getTypeParser(builtins.TIMESTAMPTZ);
setTypeParser(builtins.TIMESTAMPTZ, (text) => parseMoment(text).toISOString());
setTypeParser(builtins.DATE, String);
setTypeParser(builtins.INT8, Number);

function openServer(databaseUrl, log) {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 5000, keepAlive: true });
  // A connection that breaks is dropped from the pool, and the query that was using it fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'A database connection broke'));
  pool.on('connect', (client) => {
    client.on('error', () => {});
    // The planner overrates the search's cost, and compiling it takes far longer than running it.
    client.query('SET jit = off').catch(() => {});
  });
  return { pool, scrub: async () => {}, close: () => pool.end() };
}

/** `db` is Kysely on `pool`. `scrub()` clears deleted bytes from the embedded database's files. */
export async function openDatabase({ databaseUrl, dataDir }, log) {
  const engine = databaseUrl
    ? openServer(databaseUrl, log)
    : await openEmbedded({ dir: path.join(dataDir, 'database'), log });
  const db = new Kysely({
    dialect: new PostgresDialect({ pool: engine.pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { ...engine, db };
}
