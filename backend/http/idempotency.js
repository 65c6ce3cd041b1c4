import { createHash } from 'node:crypto';
import { daysAfter } from '@cook/rules';
import { Refusal } from '../refusal.js';

const hash = (text) => createHash('sha256').update(text).digest('base64url');

/**
 * Runs `work` once for an Idempotency-Key, and gives a repeat the first result. The record is written in
 * the request's own transaction, so a repeat waits for the first try and a failed try leaves no record.
 */
export async function onceFor(ctx, request, work) {
  const header = request.headers['idempotency-key'];
  if (!header || request.method !== 'POST' || !ctx.user) return work();

  const record = { userId: ctx.user.id, key: hash(header) };
  const requestHash = hash(request.url + JSON.stringify(request.body));
  const matches = (eb) => eb.and(record);
  const claimed = await ctx.db
    .insertInto('idempotencyRecords')
    .values({ ...record, requestHash, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!claimed) {
    const first = await ctx.db.selectFrom('idempotencyRecords').selectAll().where(matches).executeTakeFirst();
    if (first?.requestHash !== requestHash) throw new Refusal(422, 'idempotency_mismatch');
    return first.reply;
  }
  const reply = await work();
  await ctx.db
    .updateTable('idempotencyRecords')
    .set({ reply: JSON.stringify(reply), people: [...ctx.locked] })
    .where(matches)
    .execute();
  return reply;
}

export const forgetOldReplies = (ctx) =>
  ctx.db.deleteFrom('idempotencyRecords').where('createdAt', '<', daysAfter(ctx.now(), -1)).execute();
