import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pg from 'pg';
import { workerSockets } from './socket.js';
import { lockFolder } from './lock.js';
import { scrub, tidy } from './upkeep.js';

const UPKEEP_EVERY_MS = 10 * 60 * 1000;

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

  const upkeep = setInterval(() => {
    tidy(pool).catch((err) => log.error({ err }, 'Database upkeep failed'));
  }, UPKEEP_EVERY_MS).unref();

  return {
    pool,
    scrub: () => scrub(pool),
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
