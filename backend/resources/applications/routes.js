import * as rules from '@cook/rules';
import { moveRoutes } from '../moves.js';
import { apply, moveApplication } from './applications.js';
import { listApplicants, listOwnApplications } from './views.js';

export const routes = [
  {
    method: 'POST',
    url: '/jobs/:id/applications',
    summary: 'Apply for a job that you fit',
    roles: ['pro'],
    body: rules.applicationInput,
    status: 201,
    reply: rules.application,
    handler: (ctx, { id, body }) => apply(ctx, id, body),
  },
  {
    method: 'GET',
    url: '/jobs/:id/applications',
    summary: "Your job's applicants, newest first",
    roles: ['hirer'],
    query: rules.field.pageQuery,
    reply: rules.field.pageOf(rules.applicant),
    handler: (ctx, { id, query }) => listApplicants(ctx, id, query),
  },
  {
    method: 'GET',
    url: '/applications',
    summary: 'Your applications, newest first',
    roles: ['pro'],
    query: rules.field.pageQuery,
    reply: rules.field.pageOf(rules.ownApplication),
    handler: (ctx, { query }) => listOwnApplications(ctx, query),
  },
  ...moveRoutes(
    'application',
    '/applications',
    {
      shortlist: { summary: 'Shortlist an applicant', reply: rules.application },
      decline: { summary: 'Decline an applicant', reply: rules.application },
      withdraw: { summary: 'Withdraw your application', reply: rules.application },
      hire: {
        summary: 'Hire an applicant. A one-off job is filled and the rest are declined',
        reply: rules.hire,
      },
    },
    moveApplication,
  ),
];
