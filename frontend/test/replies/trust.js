import {
  blockedPeople,
  blockInput,
  field,
  idSubmission,
  moderatedUsers,
  pendingIds,
  reasonInput,
  reportInput,
  reportQuery,
  reports,
  ticket,
  ticketInput,
  tickets,
  userQuery,
  verification,
} from '@cook/rules';
import { pageOf } from '../standIn';

const DONE = { gives: field.done, reply: { ok: true } };

export default {
  'GET /me/verification': {
    gives: verification,
    reply: ({ server }) => server.verification ?? { status: 'none' },
  },
  'POST /me/verification': {
    takes: idSubmission,
    gives: verification,
    reply: ({ input, server }) => (server.verification = { ...input, status: 'pending' }),
  },
  'POST /reports': { takes: reportInput, ...DONE },
  'GET /blocks': { gives: blockedPeople, reply: () => pageOf([]) },
  'POST /blocks': { takes: blockInput, ...DONE },
  'DELETE /blocks/:id': DONE,

  'GET /support/tickets': { gives: tickets, reply: () => pageOf([]) },
  'POST /support/tickets': { takes: ticketInput, gives: ticket },
  'GET /support/tickets/:id': { gives: ticket },
  'POST /support/tickets/:id/messages': { takes: ticketInput, gives: ticket },

  'GET /moderation/verifications': { gives: pendingIds, reply: () => pageOf([]) },
  'POST /moderation/verifications/:id/reject': { takes: reasonInput, ...DONE },
  'GET /moderation/reports': { takes: reportQuery, gives: reports, reply: () => pageOf([]) },
  'POST /moderation/reports/:id/remove': DONE,
  'GET /moderation/users': { takes: userQuery, gives: moderatedUsers, reply: () => pageOf([]) },
  'POST /moderation/users/:id/suspend': { takes: reasonInput, ...DONE },
};
