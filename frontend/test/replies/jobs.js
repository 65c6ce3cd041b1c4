import * as rules from '@cook/rules';
import { APPLICANT, APPLICATION, HIRE, JOB, OFFER } from '../jobs';
import { pageOf } from '../standIn';

const list = (item, items = []) => ({ gives: rules.field.pageOf(item), reply: () => pageOf(items) });
const done = { gives: rules.field.done, reply: { ok: true } };

/** The routes of a kind's moves, each giving `sample` in the status that the move leads to. */
const moves = (kind, names, gives, sample) =>
  Object.fromEntries(
    names.map((move) => [
      `POST /${kind}s/:id/${move}`,
      { gives, reply: { ...sample, status: rules.MOVES[kind][move].to } },
    ]),
  );

const savedJob = { takes: rules.jobInput, gives: rules.job, reply: ({ input }) => ({ ...JOB, ...input }) };
const savedReview = {
  takes: rules.reviewInput,
  gives: rules.review,
  reply: ({ input }) => ({ ...HIRE, text: null, authorName: HIRE.hirer.name, former: false, ...input }),
};

export default {
  'GET /rates': { takes: rules.ratesQuery, gives: rules.usualRates, reply: { range: null } },

  'GET /jobs/mine': { takes: rules.myJobsQuery, ...list(rules.job) },
  'GET /jobs/board': { takes: rules.boardQuery, ...list(rules.job) },
  'GET /jobs/invited': list(rules.job),
  'GET /jobs/:id': { gives: rules.job, reply: JOB },
  'POST /jobs': savedJob,
  'PUT /jobs/:id': savedJob,
  'POST /jobs/:id/preview': { takes: rules.jobInput, gives: rules.changeEffect, reply: { ending: [] } },
  'DELETE /jobs/:id': done,
  ...moves('job', ['close', 'reopen'], rules.job, JOB),
  'POST /jobs/:id/invitations': {
    takes: rules.invitationInput,
    gives: rules.invitation,
    reply: ({ input, params }) => ({ ...input, jobId: params.id }),
  },

  'GET /applications': list(rules.ownApplication),
  'GET /jobs/:id/applications': list(rules.applicant, [APPLICANT]),
  'POST /jobs/:id/applications': {
    takes: rules.applicationInput,
    gives: rules.application,
    reply: APPLICATION,
  },
  ...moves('application', ['shortlist', 'decline', 'withdraw'], rules.application, APPLICATION),
  'POST /applications/:id/hire': { gives: rules.hire, reply: HIRE },

  'GET /offers': { takes: rules.offersQuery, ...list(rules.offer) },
  'POST /offers': { takes: rules.offerInput, gives: rules.offer, reply: OFFER },
  ...moves('offer', ['decline', 'withdraw'], rules.offer, OFFER),
  'POST /offers/:id/accept': { gives: rules.hire, reply: HIRE },

  'GET /hires': list(rules.hire),
  'GET /hires/:id': { gives: rules.hire, reply: HIRE },
  ...moves('hire', ['complete', 'cancel'], rules.hire, HIRE),
  'POST /hires/:id/review': savedReview,
  'PUT /hires/:id/review': savedReview,
  'DELETE /hires/:id/review': done,
};
