import { buildApp } from './app.js';
import { backupTask } from './backup/backup.js';
import { forRequests } from './database/connect.js';
import { tasks } from './resources/index.js';
import { startTimers } from './services/timers.js';

const DRAIN_MS = 10_000;
const STOP_DEADLINE_MS = 25_000;

async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (!['listen', 'getaddrinfo'].includes(error.syscall)) throw error;
    const cause = error.code === 'EADDRINUSE' ? 'another program is using it' : error.code;
    throw new Error(`Bad setting HOST or PORT: cannot listen on ${host}:${port} (${cause})`);
  }
}

/** Serves the API and runs timed work until the process is told to stop. */
export async function serve(ctx) {
  const { config, log } = ctx;
  const app = await buildApp(forRequests(ctx));
  const timers = await startTimers(
    { pool: ctx.database.pool, log },
    [...tasks, backupTask].map((task) => ({ ...task, run: () => task.run(ctx) })),
  );

  /** Takes no new connections, finishes the work under way, and closes the database. */
  async function stop() {
    setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    setTimeout(() => {
      log.error('Work was still under way when the time to stop ran out');
      process.exit(1);
    }, STOP_DEADLINE_MS);
    // A connection that was busy when the stop began would otherwise be kept alive.
    setInterval(() => app.server.closeIdleConnections(), 100);
    await Promise.all([app.close(), timers.stop()]);
    await ctx.close();
    process.exit(0);
  }
  // Ctrl+C arrives twice under npm: from the terminal, and passed on.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));

  await listen(app, config);
  console.log(`Ready at http://${config.host}:${app.server.address().port}`);
}

/** Runs a program's start-up, and says plainly why if it fails. */
export const startOrExit = (start) =>
  start().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
