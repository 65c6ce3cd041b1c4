// A deletion ends the token that asked for it, so a lost reply cannot be asked for again. That token's
// later refusals carry the receipt instead.
import { daysAfter, purgeTime } from '@cook/rules';
import { signedOut } from '../../refusal.js';
import { hashOf } from '../auth/sessions.js';

async function receiptFor(ctx, token) {
  const find = (table) =>
    ctx.db.selectFrom(table).selectAll().where('receiptFor', '=', hashOf(token)).executeTakeFirst();
  const user = await find('users');
  if (user) return { purgeAt: purgeTime(user.deletionRequestedAt).toISOString() };
  return (await find('erasures')) && { erased: true };
}

/** The 401 for a token that is missing, unknown or ended. */
export async function refuseToken(ctx, token) {
  const receipt = token && (await receiptFor(ctx, token));
  return Object.assign(signedOut(), receipt && { params: { receipt } });
}

/** After a day, the record of an erasure is dates and nothing else. */
export const forgetOldReceipts = (ctx) =>
  ctx.db
    .updateTable('erasures')
    .set({ receiptFor: null })
    .where('receiptFor', 'is not', null)
    .where('rowsErasedAt', '<', daysAfter(ctx.now(), -1))
    .execute();
