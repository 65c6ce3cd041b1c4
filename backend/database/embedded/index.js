import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pg from 'pg';
import { workerSockets } from './socket.js';
import { lockFolder } from './lock.js';

const UPKEEP_EVERY_MS = 10 * 60 * 1000;
const UPKEEP = ['VACUUM ANALYZE', 'CHECKPOINT'];

// Deleted values linger in table files, then in the planner's statistics, then in the write-ahead log.
// The last VACUUM rebuilds the visibility maps that index-only scans need.
async function scrubSteps(pool) {
  const { rows } = await pool.query(
    "SELECT format('VACUUM FULL %I.%I', schemaname, tablename) AS step FROM pg_tables WHERE schemaname = current_schema()",
  );
  const rest = ['ANALYZE', 'VACUUM FULL pg_statistic', 'SELECT pg_switch_wal()'];
  return [
    ...rows.map(({ step }) => step),
    'CHECKPOINT',
    ...rest.flatMap((step) => [step, 'CHECKPOINT']),
    'VACUUM',
  ];
}

/** PostgreSQL in a worker thread, on the folder `dir`, behind an ordinary pool of one connection. */
export async function openEmbedded({ dir, log }) {
  const unlock = await lockFolder(`${dir}.lock`);
  const worker = new Worker(new URL('./worker.js', import.meta.url), { workerData: { dir }, execArgv: [] });
  try {
    await once(worker, 'message');
  } catch (error) {
    await unlock();
    throw error;
  }

  // Without its database the process can only fail every request; exiting lets a supervisor restart it.
  const die = () => {
    log.error('The embedded database stopped');
    process.exit(1);
  };
  worker.on('error', (err) => log.error({ err }, 'The embedded database failed'));
  worker.on('exit', die);

  const pool = new pg.Pool({
    stream: workerSockets(worker),
    max: 1,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 30_000,
    user: 'postgres',
    database: 'postgres',
    ssl: false,
  });

  // Each step takes the connection anew, so that requests are served in between.
  async function runSteps(steps) {
    for (const step of steps) await pool.query(step);
  }

  const upkeep = setInterval(() => {
    runSteps(UPKEEP).catch((err) => log.error({ err }, 'Database upkeep failed'));
  }, UPKEEP_EVERY_MS).unref();

  return {
    pool,
    scrub: async () => runSteps(await scrubSteps(pool)),
    async close() {
      clearInterval(upkeep);
      if (!pool.ending) await pool.end();
      worker.off('exit', die);
      worker.postMessage({ close: true });
      await once(worker, 'exit');
      await unlock();
    },
  };
}
