import { account, codeAnswer, codeRequest, codeSent, session, SIGN_IN } from '@cook/rules';
import { throttle } from '../../refusal.js';
import { changeContact, findOrCreateUser, readAccount } from '../account/account.js';
import { forgetOldCodes, sendCode, withCode } from './codes.js';
import { endSessions, forgetOldSessions, startSession } from './sessions.js';

// Loose, because Indian carriers put many people behind one address.
const CODES_PER_ADDRESS = { max: 300, seconds: 3600 };

export const routes = [
  {
    method: 'POST',
    url: '/auth/otp/request',
    summary: 'Send a one-time code to a phone or an e-mail',
    public: true,
    transaction: false,
    body: codeRequest,
    reply: codeSent,
    async handler(ctx, { body, request }) {
      await throttle(ctx, 'codes', request.ip, CODES_PER_ADDRESS);
      await sendCode(ctx, body);
      return { resendSeconds: SIGN_IN.resendSeconds };
    },
  },
  {
    method: 'POST',
    url: '/auth/otp/verify',
    summary: 'Trade a code for a token, making the account if it is new',
    public: true,
    transaction: false,
    body: codeAnswer,
    reply: session,
    handler: (ctx, { body }) =>
      withCode(ctx, body, async (tx) => {
        const userId = await findOrCreateUser(tx, body);
        return { token: await startSession(tx, userId), user: await readAccount(tx, userId) };
      }),
  },
  {
    method: 'POST',
    url: '/auth/logout',
    summary: 'End this token',
    evenWhen: ['suspended', 'deleted'],
    handler: (ctx) => endSessions(ctx, ctx.user.id, ctx.user.tokenHash),
  },
  {
    method: 'PUT',
    url: '/me/contact',
    summary: 'Add or change the phone or e-mail, with a code sent to the new one',
    transaction: false,
    body: codeAnswer,
    reply: account,
    handler: (ctx, { body }) => withCode(ctx, body, (tx) => changeContact(tx, body)),
  },
];

export const tasks = [
  { name: 'forget-codes', cron: '*/15 * * * *', run: forgetOldCodes },
  { name: 'forget-sessions', cron: '10 3 * * *', run: forgetOldSessions },
];
