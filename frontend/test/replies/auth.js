import {
  account,
  accountInput,
  codeAnswer,
  codeRequest,
  codeSent,
  field,
  serverConfig,
  session,
} from '@cook/rules';
import { NEWCOMER } from '../people';
import { refuse } from '../standIn';

function signIn({ input, server }) {
  if (input.code !== '123456')
    return refuse(422, 'wrong_code', { problems: { code: { code: 'wrong_code' } } });
  server.user ??= NEWCOMER;
  return { token: 'stand-in', user: server.user };
}

function updateAccount({ input, server }) {
  const user = { ...server.user, ...input };
  if (user.onboarding === 'role') user.onboarding = user.role === 'pro' ? 'profile' : null;
  server.user = user;
  return user;
}

export default {
  'GET /config': {
    gives: serverConfig,
    reply: { channels: ['phone', 'email'], mapboxToken: null, demo: null },
  },
  'POST /auth/otp/request': { takes: codeRequest, gives: codeSent, reply: { resendSeconds: 30 } },
  'POST /auth/otp/verify': { takes: codeAnswer, gives: session, reply: signIn },
  'POST /auth/logout': { gives: field.done, reply: { ok: true } },
  'GET /me': { gives: account, reply: ({ server }) => server.user ?? refuse(401, 'signed_out') },
  'PUT /me': { takes: accountInput, gives: account, reply: updateAccount },
};
