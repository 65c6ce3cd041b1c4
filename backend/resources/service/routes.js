import { serverConfig } from '@cook/rules';
import * as z from 'zod';
import { forgetOldReplies } from '../../http/idempotency.js';
import { countOverduePurges } from '../deletion/purge.js';

export const routes = [
  {
    method: 'GET',
    url: '/health',
    summary: '200 when the server is ready',
    public: true,
    reply: z.object({
      status: z.literal('ok'),
      overduePurges: z.int().describe('Above 0 needs an operator'),
    }),
    handler: async (ctx) => ({ status: 'ok', overduePurges: await countOverduePurges(ctx) }),
  },
  {
    method: 'GET',
    url: '/config',
    summary: 'What this server offers the app',
    public: true,
    reply: serverConfig,
    handler: ({ config, codes }) => ({
      channels: codes.channels,
      mapboxToken: config.mapboxToken,
      demo: config.demo,
    }),
  },
];

export const tasks = [{ name: 'forget-replies', cron: '5 * * * *', run: forgetOldReplies }];
