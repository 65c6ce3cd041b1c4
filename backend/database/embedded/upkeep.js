// The engine has one connection, so everyone waits while it is tidied. Each step is therefore one table at most.
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const LONGEST_REST_MS = 500;

async function tablesWhere(pool, condition) {
  const { rows } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE ${condition}`,
  );
  return rows.map(({ name }) => name);
}

// A tenth of the usual sample. The old statistics quote values, and ANALYZE keeps those of an emptied table.
const analyze = (table) => `
  SET LOCAL default_statistics_target = 10;
  DELETE FROM pg_statistic WHERE starelid = ${pg.escapeLiteral(table)}::regclass;
  ANALYZE ${table}`;

/** Rests after each step, or a request of several queries would wait out a step for each of them. */
async function runSteps(pool, steps) {
  for (const step of steps) {
    const start = performance.now();
    await pool.query(step);
    await sleep(Math.min((performance.now() - start) / 2, LONGEST_REST_MS));
  }
}

const productTables = (pool) => tablesWhere(pool, 'schemaname = current_schema()');

/** What a PostgreSQL server does by itself. */
export async function tidy(pool) {
  const vacuums = (await tablesWhere(pool, 'true')).map((table) => `VACUUM ${table}`);
  await runSteps(pool, [...vacuums, ...(await productTables(pool)).map(analyze), 'CHECKPOINT']);
}

/** Deleted values linger in table files, then in the planner's statistics, then in the write-ahead log. */
export async function scrub(pool) {
  // The plain VACUUM rebuilds the visibility map that index-only scans need.
  const rewrite = (table) => [`VACUUM FULL ${table}`, `VACUUM ${table}`, analyze(table)];
  await runSteps(pool, [
    ...(await productTables(pool)).flatMap(rewrite),
    'VACUUM FULL pg_statistic',
    'CHECKPOINT',
    'SELECT pg_switch_wal()',
    'CHECKPOINT',
  ]);
}
