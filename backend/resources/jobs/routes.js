import * as rules from '@cook/rules';
import { moveRoutes } from '../moves.js';
import { boardPage } from './board.js';
import { expireJobs } from './expiry.js';
import { invite, listInvitedJobs } from './invitations.js';
import { deleteJob, editJob, moveJob, postJob, previewEdit } from './jobs.js';
import { listOwnJobs, readJobAsPro, readOwnJob } from './views.js';

const jobs = rules.field.pageOf(rules.job);

export const routes = [
  {
    method: 'POST',
    url: '/jobs',
    summary: 'Publish a job',
    roles: ['hirer'],
    body: rules.jobInput,
    status: 201,
    reply: rules.job,
    handler: (ctx, { body }) => postJob(ctx, body),
  },
  {
    method: 'GET',
    url: '/jobs/mine',
    summary: 'Your jobs, newest first',
    roles: ['hirer'],
    query: rules.myJobsQuery,
    reply: jobs,
    handler: (ctx, { query }) => listOwnJobs(ctx, query),
  },
  {
    method: 'GET',
    url: '/jobs/board',
    summary: 'Open jobs that you fit, nearest first, by default within your own radius',
    roles: ['pro'],
    query: rules.boardQuery,
    reply: jobs,
    handler: (ctx, { query }) => boardPage(ctx, query),
  },
  {
    method: 'GET',
    url: '/jobs/invited',
    summary: 'Open jobs that you have been invited to apply for',
    roles: ['pro'],
    query: rules.field.pageQuery,
    reply: jobs,
    handler: (ctx, { query }) => listInvitedJobs(ctx, query),
  },
  {
    method: 'GET',
    url: '/jobs/:id',
    summary: 'A job',
    roles: ['hirer', 'pro'],
    reply: rules.job,
    handler: (ctx, { id }) => (ctx.user.role === 'hirer' ? readOwnJob : readJobAsPro)(ctx, id),
  },
  {
    method: 'PUT',
    url: '/jobs/:id',
    summary: 'Edit an open job. Open applications that no longer fit it are ended',
    roles: ['hirer'],
    body: rules.jobChanges,
    reply: rules.job,
    handler: (ctx, { id, body }) => editJob(ctx, id, body),
  },
  {
    method: 'POST',
    url: '/jobs/:id/preview',
    summary: 'The open applications that this edit would end. Changes nothing',
    roles: ['hirer'],
    transaction: false,
    body: rules.jobChanges,
    reply: rules.changeEffect,
    handler: (ctx, { id, body }) => previewEdit(ctx, id, body),
  },
  {
    method: 'DELETE',
    url: '/jobs/:id',
    summary: 'Delete a job that has no active hire, declining its open applications',
    roles: ['hirer'],
    handler: (ctx, { id }) => deleteJob(ctx, id),
  },
  ...moveRoutes(
    'job',
    '/jobs',
    {
      close: { summary: 'Close a job, declining its open applications', reply: rules.job },
      reopen: {
        summary: 'Open a closed job again, or a filled one whose hire was cancelled',
        reply: rules.job,
      },
    },
    moveJob,
  ),
  {
    method: 'POST',
    url: '/jobs/:id/invitations',
    summary: 'Ask a professional who fits the job to apply',
    roles: ['hirer'],
    body: rules.invitationInput,
    status: 201,
    reply: rules.invitation,
    handler: (ctx, { id, body }) => invite(ctx, id, body.proId),
  },
];

export const tasks = [{ name: 'expire-jobs', cron: '1 * * * *', run: expireJobs }];
