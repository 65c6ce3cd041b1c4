import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN } from '@cook/rules';
import { inTransaction } from '../../database/transaction.js';
import { invalid, Refusal, tooOften } from '../../refusal.js';

const HOUR_MS = 3_600_000;

const keyed = (ctx, text) => createHmac('sha256', ctx.config.secret).update(text).digest('base64url');

/** How a phone number or an e-mail is known in `sign_in_codes`. */
export const contactKey = (ctx, contact) => keyed(ctx, `contact:${contact}`);

const codeHash = (ctx, key, code) => keyed(ctx, `code:${key}:${code}`);

const save = (ctx, key, changes) =>
  ctx.db
    .updateTable('signInCodes')
    .set({ ...changes, touchedAt: ctx.now() })
    .where('contactKey', '=', key)
    .execute();

/** Locks the contact's record. Failures are forgiven only after an hour with no code sent or tried. */
async function lockRecord(ctx, key) {
  const record = await ctx.db
    .selectFrom('signInCodes')
    .selectAll()
    .where('contactKey', '=', key)
    .forUpdate()
    .executeTakeFirst();
  const msLeft = record ? HOUR_MS - (ctx.now() - new Date(record.touchedAt)) : 0;
  if (msLeft <= 0) return { failures: 0, sentAt: [] };
  if (record.failures >= SIGN_IN.tries) {
    throw new Refusal(429, 'code_locked', { minutes: Math.ceil(msLeft / 60_000) });
  }
  return { ...record, sentAt: record.sentAt.filter((sent) => ctx.now() - sent < HOUR_MS) };
}

function secondsUntilResend(sentAt, now) {
  if (!sentAt.length) return 0;
  const hourFull = sentAt.length >= SIGN_IN.codesPerHour;
  const allowedAt = Math.max(
    +sentAt.at(-1) + SIGN_IN.resendSeconds * 1000,
    hourFull ? +sentAt[0] + HOUR_MS : 0,
  );
  return Math.ceil((allowedAt - now) / 1000);
}

/** Sends a new code to `{ phone }` or `{ email }`, whether or not it has an account. */
export async function sendCode(ctx, contact) {
  const key = contactKey(ctx, contact.phone ?? contact.email);
  const code = ctx.config.demo?.code ?? String(randomInt(1_000_000)).padStart(6, '0');
  const before = await inTransaction(ctx, async (tx) => {
    await tx.db
      .insertInto('signInCodes')
      .values({ contactKey: key, touchedAt: tx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { sentAt, failures, codeHash: earlierHash = null } = await lockRecord(tx, key);
    const wait = secondsUntilResend(sentAt, tx.now());
    if (wait > 0) throw tooOften(wait);
    await save(tx, key, { codeHash: codeHash(tx, key, code), sentAt: [...sentAt, tx.now()], failures });
    return { sentAt, codeHash: earlierHash };
  });
  try {
    await ctx.codes.send(contact, code, ctx);
  } catch (error) {
    // A code that never left must not make the user wait, nor replace one that did.
    await save(ctx, key, before);
    throw error;
  }
}

/** Uses the code up and runs `work(tx)` in one transaction. A wrong code is counted, then refused. */
export async function withCode(ctx, { phone, email, code }, work) {
  const key = contactKey(ctx, phone ?? email);
  const outcome = await inTransaction(ctx, async (tx) => {
    const record = await lockRecord(tx, key);
    const fresh = tx.now() - record.sentAt.at(-1) < SIGN_IN.codeMinutes * 60_000;
    if (!fresh) return null;
    if (record.codeHash !== codeHash(tx, key, code)) {
      await save(tx, key, { failures: record.failures + 1 });
      return null;
    }
    await tx.db.deleteFrom('signInCodes').where('contactKey', '=', key).execute();
    return { result: await work(tx) };
  });
  if (!outcome) throw invalid({ code: { code: 'wrong_code' } });
  return outcome.result;
}

export const forgetOldCodes = (ctx) =>
  ctx.db
    .deleteFrom('signInCodes')
    .where('touchedAt', '<', new Date(ctx.now() - HOUR_MS))
    .execute();
