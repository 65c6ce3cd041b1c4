import { refuseHalfRestored } from './backup/unfinished.js';
import { readConfig } from './config.js';
import { openContext } from './context.js';
import { joinPeers } from './database/peers.js';
import { serve, startOrExit } from './start.js';

/** Wrong addresses and keys are named now, not at someone's first sign-in or upload. */
async function checkSharedServices({ config, bus, files }) {
  const blame = (setting) => (error) => {
    throw new Error(`${setting} cannot be reached: ${error.cause?.message ?? error.message}`);
  };
  if (config.redisUrl) await bus.publish('start', Buffer.alloc(0)).catch(blame('REDIS_URL'));
  if (config.s3) await files.keys().next().catch(blame('S3_URL'));
}

await startOrExit(async () => {
  const config = readConfig(process.env);
  await joinPeers(config);
  const ctx = await openContext(config);
  await refuseHalfRestored(ctx.database.pool);
  await checkSharedServices(ctx);
  await serve(ctx);
});
