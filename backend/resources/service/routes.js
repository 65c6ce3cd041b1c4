import { serverConfig } from '@cook/rules';
import { sql } from 'kysely';
import * as z from 'zod';
import { forgetOldReplies } from '../../http/idempotency.js';

export const routes = [
  {
    method: 'GET',
    url: '/health',
    summary: '200 when the server is ready',
    public: true,
    reply: z.object({ status: z.literal('ok') }),
    async handler(ctx) {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok' };
    },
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
