import { field, notifications, pushTokenInput, readInput } from '@cook/rules';
import { listNotifications, markRead } from './notifications.js';
import { forgetPushToken, savePushToken } from './push-tokens.js';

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
  {
    method: 'PUT',
    url: '/me/push-token',
    summary: "Record this device's push token. It goes when the sign-in ends",
    evenWhen: ['suspended'],
    body: pushTokenInput,
    handler: (ctx, { body }) => savePushToken(ctx, body),
  },
  {
    method: 'DELETE',
    url: '/me/push-token',
    summary: "Forget this device's push token",
    evenWhen: ['suspended'],
    handler: forgetPushToken,
  },
];
