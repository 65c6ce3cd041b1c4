import { buildApp } from './app.js';
import { tasks } from './resources/index.js';
import { startTimers } from './services/timers.js';

/** Serves the API and runs timed work until the process is told to stop. */
export async function serve(ctx) {
  const { config, log } = ctx;
  const app = await buildApp(ctx);
  const timers = await startTimers(
    { pool: ctx.database.pool, log },
    tasks.map((task) => ({ ...task, run: () => task.run(ctx) })),
  );
  await app.listen({ port: config.port, host: config.host });

  async function stop() {
    await app.close();
    await timers.stop();
    await ctx.close();
    process.exit(0);
  }
  process.once('SIGINT', stop).once('SIGTERM', stop);
  console.log(`Ready at http://${config.host}:${app.server.address().port}`);
}

/** Runs a program's start-up, and says plainly why if it fails. */
export const startOrExit = (start) =>
  start().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
