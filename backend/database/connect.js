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

// The planner overrates the search's cost, and compiling it takes far longer than running it.
const NO_JIT = 'SET jit = off';
// The second frees the locks of a server that froze or lost power in the middle of a request.
const REQUEST_TIMEOUTS = "SET statement_timeout = '15s'; SET idle_in_transaction_session_timeout = '60s'";
const NO_TIMEOUTS = 'SET statement_timeout = 0; SET idle_in_transaction_session_timeout = 0';

function withKysely(pool) {
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  return { pool, db: new Kysely({ dialect: new PostgresDialect({ pool }), plugins }) };
}

function openServer(connectionString, log) {
  function openPool(timeouts) {
    const pool = new pg.Pool({
      connectionString,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      // A new connection has to plan the prepared statements again.
      idleTimeoutMillis: 600_000,
      // Not as start-up parameters, which poolers refuse.
      onConnect: (client) => client.on('error', () => {}).query(`${NO_JIT}; ${timeouts}`),
    });
    // A connection that breaks is dropped from the pool, and the query that was using it fails by itself.
    return withKysely(pool.on('error', (err) => log.warn({ err }, 'A database connection broke')));
  }
  const [requests, longWork] = [openPool(REQUEST_TIMEOUTS), openPool(NO_TIMEOUTS)];
  const close = () => Promise.all([requests.pool.end(), longWork.pool.end()]);
  return { requests, longWork, scrub: async () => {}, close };
}

/** The embedded database has one connection for everything, and cannot interrupt a statement. */
async function openInFolder(dataDir, log) {
  const { pool, ...engine } = await openEmbedded({ dir: path.join(dataDir, 'database'), log });
  const connection = withKysely(pool);
  return { ...engine, requests: connection, longWork: connection };
}

/**
 * `db` is Kysely on `pool`, and these two are the ones for long work, which has no time limit.
 * `scrub()` clears deleted bytes from the embedded database's files.
 */
export async function openDatabase({ databaseUrl, dataDir }, log) {
  const engine = databaseUrl ? openServer(databaseUrl, log) : await openInFolder(dataDir, log);
  return { ...engine, ...engine.longWork };
}

const using = (ctx, { pool, db }) => ({ ...ctx, db, database: { ...ctx.database, pool, db } });

/** The context for requests and sockets, whose statements are cut off if they take too long. */
export const forRequests = (ctx) => using(ctx, ctx.database.requests);

/** For a request that starts long work. Not for use in a transaction. */
export const forLongWork = (ctx) => using(ctx, ctx.database.longWork);
