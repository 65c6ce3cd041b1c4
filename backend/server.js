import { readConfig } from './config.js';
import { openContext } from './context.js';
import { serve, startOrExit } from './start.js';

await startOrExit(async () => serve(await openContext(readConfig(process.env))));
