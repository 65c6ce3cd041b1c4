import {
  field,
  moderatedUsers,
  moderationLog,
  optionalReasonInput,
  reasonInput,
  userQuery,
} from '@cook/rules';
import { readLog } from './log.js';
import { reinstate, suspend } from './suspension.js';
import { findUsers } from './users.js';

const roles = ['moderator'];

export const routes = [
  {
    method: 'GET',
    url: '/moderation/users',
    summary: 'Find people by name or contact; with no `q`, those who are suspended',
    roles,
    query: userQuery,
    reply: moderatedUsers,
    handler: (ctx, { query }) => findUsers(ctx, query),
  },
  {
    method: 'POST',
    url: '/moderation/users/:id/suspend',
    summary: 'Suspend a hirer or a professional. They are shown the reason',
    roles,
    body: reasonInput,
    handler: (ctx, { id, body }) => suspend(ctx, id, body.reason),
  },
  {
    method: 'POST',
    url: '/moderation/users/:id/reinstate',
    summary: 'Lift a suspension',
    roles,
    body: optionalReasonInput,
    handler: (ctx, { id, body }) => reinstate(ctx, id, body.reason),
  },
  {
    method: 'GET',
    url: '/moderation/log',
    summary: 'What moderators have done and which IDs they opened, newest first',
    roles,
    query: field.pageQuery,
    reply: moderationLog,
    handler: (ctx, { query }) => readLog(ctx, query),
  },
];
