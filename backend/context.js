import { openDatabase } from './database/connect.js';
import { migrate } from './database/migrate.js';
import { createTokenReader } from './resources/auth/sessions.js';
import { createBackground } from './services/background.js';
import { createBus } from './services/bus.js';
import { createCodeSender } from './services/codes/index.js';
import { createDeletionLog } from './services/deletion-log.js';
import { createFiles } from './services/files.js';
import { createLimits } from './services/limits.js';
import { createLog } from './services/log.js';

/**
 * Opens all that logic reaches the world through. Every piece of logic takes this as `ctx`; a request
 * adds `user`, and a transaction swaps `db`. Tests replace the clock, the log and the code sender.
 */
export async function openContext(
  config,
  { now = () => new Date(), log = createLog(config), codes = createCodeSender(config) } = {},
) {
  const database = await openDatabase(config, log);
  await migrate(database.db);
  const [bus, limits, background] = [createBus(config), createLimits(config), createBackground(log)];
  return {
    config,
    now,
    log,
    codes,
    database,
    db: database.db,
    tokenReader: createTokenReader(database),
    files: createFiles(config),
    deletionLog: createDeletionLog(config),
    bus,
    limits,
    background,
    async close() {
      await background.settled();
      await Promise.all([bus.close(), limits.close(), database.close()]);
    },
  };
}
