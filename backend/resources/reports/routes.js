import { reasonInput, reportInput, reportQuery, reports } from '@cook/rules';
import {
  dismissReport,
  fileReport,
  listReports,
  removeReported,
  sendReportedPicture,
  suspendReported,
} from './reports.js';

const roles = ['moderator'];

export const routes = [
  {
    method: 'POST',
    url: '/reports',
    summary: 'Report a user, job, review or message that you can see',
    roles: ['hirer', 'pro'],
    body: reportInput,
    status: 201,
    handler: (ctx, { body }) => fileReport(ctx, body),
  },
  {
    method: 'GET',
    url: '/moderation/reports',
    summary: 'Open reports, oldest first; or settled ones, newest first',
    roles,
    query: reportQuery,
    reply: reports,
    handler: (ctx, { query }) => listReports(ctx, query),
  },
  {
    method: 'GET',
    url: '/moderation/reports/:id/picture',
    summary: 'The picture in a reported message',
    roles,
    raw: true,
    handler: (ctx, { id, reply }) => sendReportedPicture(ctx, id, reply),
  },
  {
    method: 'POST',
    url: '/moderation/reports/:id/dismiss',
    summary: 'Close a report with no action',
    roles,
    handler: (ctx, { id }) => dismissReport(ctx, id),
  },
  {
    method: 'POST',
    url: '/moderation/reports/:id/remove',
    summary: "Remove the reported job, review or message, or a reported user's pictures and bio",
    roles,
    handler: (ctx, { id }) => removeReported(ctx, id),
  },
  {
    method: 'POST',
    url: '/moderation/reports/:id/suspend',
    summary: 'Suspend whoever the report is about',
    roles,
    body: reasonInput,
    handler: (ctx, { id, body }) => suspendReported(ctx, id, body.reason),
  },
];
