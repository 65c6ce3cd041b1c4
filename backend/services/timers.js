import PgBoss from 'pg-boss';
import { DEADLOCK } from '../database/transaction.js';

// At most one run of a task waits and one is under way, across all servers. A failed run is not
// retried, since the next one does the same work; a run whose server died is given up on.
const QUEUE = { policy: 'stately', retryLimit: 0, expireInSeconds: 30 * 60 };

/** Servers that start together can deadlock as they create the queues. The loser only has to ask again. */
async function outlastDeadlocks(pool, text, values) {
  for (;;) {
    try {
      return await pool.query(text, values);
    } catch (error) {
      if (error.code !== DEADLOCK) throw error;
    }
  }
}

/** Runs each `{ name, cron, run }` on its schedule (in IST), and once now to catch up. */
export async function startTimers({ pool, log }, tasks) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => outlastDeadlocks(pool, text, values) },
    cronWorkerIntervalSeconds: 15,
    deleteAfterDays: 1,
  });
  boss.on('error', (err) => log.error({ err }, 'Timed work could not reach the database'));
  await boss.start();

  for (const { name, cron } of tasks) {
    await boss.createQueue(name, QUEUE);
    await boss.schedule(name, cron, null, { tz: 'Asia/Kolkata' });
    await boss.send(name, {});
  }
  for (const { name, run } of tasks) {
    await boss.work(name, { pollingIntervalSeconds: 20 }, async () => {
      try {
        await run();
      } catch (err) {
        // Not rethrown: the queue would store the error, which may quote personal data.
        log.error({ err, task: name }, 'Timed work failed');
      }
    });
  }

  return { stop: () => boss.stop() };
}
