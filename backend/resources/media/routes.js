import { picture, uploadQuery } from '@cook/rules';
import * as z from 'zod';
import { removePicture, sendMedia, upload } from './media.js';
import { removeDueFiles } from './storage.js';

export const routes = [
  {
    method: 'POST',
    url: '/media',
    summary: 'Upload a picture or an ID file, as multipart field `file`. An avatar replaces the last one',
    roles: ['hirer', 'pro'],
    evenWhen: ['onboarding'],
    transaction: false,
    query: uploadQuery,
    status: 201,
    reply: picture,
    handler: (ctx, { query, request }) => upload(ctx, query.kind, request),
  },
  {
    method: 'GET',
    url: '/media/:id',
    summary: "A picture. One from a chat needs the token of one of the chat's two people",
    public: true,
    raw: true,
    query: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
    handler: (ctx, { id, query, reply }) => sendMedia(ctx, id, query.size, reply),
  },
  {
    method: 'DELETE',
    url: '/media/:id',
    summary: 'Remove your avatar or a gallery picture',
    handler: (ctx, { id }) => removePicture(ctx, id),
  },
];

export const tasks = [{ name: 'remove-files', cron: '*/10 * * * *', run: removeDueFiles }];
