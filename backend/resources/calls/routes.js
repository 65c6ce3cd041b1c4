import { endLapsedCalls } from './calls.js';

// Calls run over the socket. This only clears those whose servers both died.
export const tasks = [{ name: 'end-lapsed-calls', cron: '*/10 * * * *', run: (ctx) => endLapsedCalls(ctx) }];
