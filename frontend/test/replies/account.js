import {
  account,
  codeAnswer,
  deletionInput,
  deletionPreview,
  deletionReceipt,
  field,
  roleStanding,
} from '@cook/rules';

const PURGE_AT = '2027-01-20T06:00:00.000Z';

const change = (server, changes) => (server.user = { ...server.user, ...changes });

export default {
  'GET /me/role': { gives: roleStanding, reply: { canChange: true } },
  'PUT /me/contact': {
    takes: codeAnswer,
    gives: account,
    reply: ({ input, server }) => change(server, input),
  },
  'GET /me/deletion': {
    gives: deletionPreview,
    reply: {
      purgeAt: PURGE_AT,
      openJobs: 2,
      openApplications: 0,
      openOffers: 0,
      activeHires: 1,
      chats: 4,
      photos: 0,
      reviewsWritten: 3,
      reviewsReceived: 0,
      hires: 4,
    },
  },
  'POST /me/deletion': { takes: deletionInput, gives: deletionReceipt, reply: { purgeAt: PURGE_AT } },
  'POST /me/deletion/restore': {
    gives: account,
    reply: ({ server }) => change(server, { status: 'active', deletionRequestedAt: null }),
  },
  'POST /me/deletion/erase': { gives: field.done, reply: { ok: true } },
};
