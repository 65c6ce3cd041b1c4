import { field, notifications, readInput } from '@cook/rules';
import { listNotifications, markRead } from './notifications.js';

export const routes = [
  {
    method: 'GET',
    url: '/notifications',
    summary: 'Your updates, newest first',
    evenWhen: ['suspended'],
    query: field.pageQuery,
    reply: notifications,
    handler: (ctx, { query }) => listNotifications(ctx, query),
  },
  {
    method: 'POST',
    url: '/notifications/read',
    summary: 'Mark updates as read',
    evenWhen: ['suspended'],
    body: readInput,
    handler: (ctx, { body }) => markRead(ctx, body.ids),
  },
];
