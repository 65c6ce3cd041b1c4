import {
  account,
  canRestore,
  codeAnswer,
  deletionInput,
  deletionPreview,
  deletionReceipt,
  session,
} from '@cook/rules';
import { forLongWork } from '../../database/connect.js';
import { conflict, forbidden, invalid, signedOut } from '../../refusal.js';
import { readAccount } from '../account/account.js';
import { withCode } from '../auth/codes.js';
import { startSession } from '../auth/sessions.js';
import { lockUsers } from '../people/people.js';
import { sendExport } from './export.js';
import { clearBacklogs, purgeAccount, purgeDueAccounts } from './purge.js';
import { forgetOldReceipts } from './receipts.js';
import { previewDeletion, requestDeletion, restoreAccount } from './request.js';

function requireRequested(user) {
  if (!user) throw signedOut();
  if (!user.deletionRequestedAt) throw conflict('no_deletion_request');
}

async function request(ctx, { body }) {
  const receipt = await requestDeletion(ctx, ctx.user.id, { removeReviews: Boolean(body.removeReviews) });
  if (!receipt) throw signedOut();
  return receipt;
}

async function restore(ctx) {
  const user = (await lockUsers(ctx, [ctx.user.id])).get(ctx.user.id);
  requireRequested(user);
  if (!canRestore(user.deletionRequestedAt, ctx.now())) throw conflict('restore_too_late');
  await restoreAccount(ctx, user.id);
  return readAccount(ctx, user.id);
}

/** Otherwise a suspended user could erase the account and sign up afresh within a minute. */
const eraseNow = (ctx) =>
  purgeAccount(forLongWork(ctx), ctx.user.id, (user) => {
    requireRequested(user);
    if (user.suspendedAt && canRestore(user.deletionRequestedAt, ctx.now()))
      throw forbidden('erase_suspended');
    return true;
  });

/** Someone who came to delete an account must not be given a new one by a mistaken number. */
async function signInIfKnown(ctx, { body }) {
  const channel = body.phone ? 'phone' : 'email';
  const signedIn = await withCode(ctx, body, async (tx) => {
    const user = await tx.db
      .selectFrom('users')
      .select('id')
      .where(channel, '=', body[channel])
      .forNoKeyUpdate()
      .executeTakeFirst();
    return user && { token: await startSession(tx, user.id), user: await readAccount(tx, user.id) };
  });
  if (!signedIn) throw invalid({ [channel]: { code: 'no_account' } });
  return signedIn;
}

const evenWhen = ['suspended', 'deleted'];

export const routes = [
  {
    method: 'GET',
    url: '/me/deletion',
    summary: 'What deleting your account now would end, erase and leave',
    evenWhen: ['suspended'],
    reply: deletionPreview,
    handler: previewDeletion,
  },
  {
    method: 'POST',
    url: '/me/deletion',
    summary: 'Hide your account and end every token now, and have it erased at `purgeAt`',
    evenWhen,
    body: deletionInput,
    reply: deletionReceipt,
    handler: request,
  },
  {
    method: 'POST',
    url: '/me/deletion/restore',
    summary: 'Take a deletion request back, with a token from a new sign-in',
    evenWhen,
    reply: account,
    handler: restore,
  },
  {
    method: 'POST',
    url: '/me/deletion/erase',
    summary: 'Have the purge now, with a token from a new sign-in',
    evenWhen,
    transaction: false,
    handler: eraseNow,
  },
  {
    method: 'GET',
    url: '/me/export',
    summary: 'All that is held about you, as JSON, with your files in base64',
    evenWhen: ['suspended'],
    raw: true,
    handler: (ctx, { reply }) => sendExport(ctx, reply),
  },
  {
    method: 'POST',
    url: '/auth/otp/verify-existing',
    summary: 'Trade a code for a token, only if the account exists',
    public: true,
    transaction: false,
    body: codeAnswer,
    reply: session,
    handler: signInIfKnown,
  },
];

export const tasks = [
  { name: 'purge-accounts', cron: '*/5 * * * *', run: purgeDueAccounts },
  { name: 'clear-backlogs', cron: '*/5 * * * *', run: clearBacklogs },
  { name: 'forget-receipts', cron: '7 * * * *', run: forgetOldReceipts },
];

/** The address that app stores are given. The web build has the page. */
async function deletionPage(app) {
  app.get('/delete-account', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/delete-account'));
}

export const plugins = [deletionPage];
