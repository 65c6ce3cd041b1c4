import { field, idSubmission, pendingIds, reasonInput, verification } from '@cook/rules';
import { decide, listPending, sendIdFile } from './queue.js';
import { eraseUnsubmittedFiles, readVerification, submitId } from './verification.js';

export const routes = [
  {
    method: 'GET',
    url: '/me/verification',
    summary: 'How your ID check stands',
    roles: ['pro'],
    reply: verification,
    handler: readVerification,
  },
  {
    method: 'POST',
    url: '/me/verification',
    summary: 'Submit an uploaded ID for checking, in place of any earlier one',
    roles: ['pro'],
    body: idSubmission,
    reply: verification,
    handler: (ctx, { body }) => submitId(ctx, body),
  },
  {
    method: 'GET',
    url: '/moderation/verifications',
    summary: 'IDs waiting to be checked, oldest first',
    roles: ['moderator'],
    query: field.pageQuery,
    reply: pendingIds,
    handler: (ctx, { query }) => listPending(ctx, query),
  },
  {
    method: 'GET',
    url: '/moderation/verifications/:id/file',
    summary: 'The photo or PDF of a waiting ID. Each view is logged',
    roles: ['moderator'],
    raw: true,
    handler: (ctx, { id, reply }) => sendIdFile(ctx, id, reply),
  },
  {
    method: 'POST',
    url: '/moderation/verifications/:id/approve',
    summary: 'Give the badge, and erase the file',
    roles: ['moderator'],
    handler: (ctx, { id }) => decide(ctx, id, 'verified'),
  },
  {
    method: 'POST',
    url: '/moderation/verifications/:id/reject',
    summary: 'Refuse the ID with a reason that the professional sees, and erase the file',
    roles: ['moderator'],
    body: reasonInput,
    handler: (ctx, { id, body }) => decide(ctx, id, 'rejected', body.reason),
  },
];

export const tasks = [{ name: 'erase-unsubmitted-ids', cron: '*/15 * * * *', run: eraseUnsubmittedFiles }];
