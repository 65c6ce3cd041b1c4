// A call is a row while it rings or runs, so every server agrees on who is busy.
import { CALL, canCall } from '@cook/rules';
import { sql } from 'kysely';
import { inTransaction } from '../../database/transaction.js';
import { conflict, forbidden, throttle } from '../../refusal.js';
import { emit } from '../../services/realtime.js';
import { lockThread, otherIn, requireWritable } from '../chat/threads.js';
import { notifyOnce } from '../notifications/notifications.js';
import { personAt, presentPerson } from '../people/people.js';

const CALLING = { max: 60, seconds: 3600 };
const LEASE_SECONDS = 20;

const inSeconds = (ctx, seconds) => new Date(ctx.now().getTime() + seconds * 1000);
const lapsed = (ctx) => sql`least(caller_until, callee_until) <= ${ctx.now()}`;

export const involving = (userId) => sql`${userId}::uuid in (caller_id, callee_id)`;

/** What every event about a call carries. */
export const aboutCall = (call) => ({ callId: call.id, conversationId: call.conversationId });

function tellBoth(ctx, call, event, details) {
  for (const userId of [call.callerId, call.calleeId])
    emit(ctx, userId, event, { ...aboutCall(call), ...details });
}

const noteMissed = (ctx, { callerId, calleeId, conversationId }) =>
  notifyOnce(ctx, { userId: calleeId, type: 'call.missed', actorId: callerId, conversationId });

/** Ends the calls that match `which`. `why` is the reason, or gives it from the call. */
export const endCalls = (outer, which, why) =>
  inTransaction(outer, async (ctx) => {
    for (const call of await ctx.db.deleteFrom('calls').where(which).returningAll().execute()) {
      const reason = typeof why === 'function' ? why(call) : why;
      tellBoth(ctx, call, 'call.ended', { reason });
      if (reason === 'missed' || reason === 'cancelled') await noteMissed(ctx, call);
    }
  });

export const endLapsedCalls = (ctx, which = sql`true`) =>
  endCalls(ctx, sql`${which} and ${lapsed(ctx)}`, (call) => (call.answered ? 'dropped' : 'missed'));

const hasCall = async (ctx, userId) =>
  Boolean(await ctx.db.selectFrom('calls').select('id').where(involving(userId)).executeTakeFirst());

/** The `call.incoming` event of the call that is ringing for a user, if there is one. */
export async function incomingFor(ctx, userId) {
  const call = await ctx.db
    .selectFrom('calls')
    .selectAll()
    .select(personAt('calls.callerId').as('caller'))
    .where('calleeId', '=', userId)
    .where(sql`not answered and not ${lapsed(ctx)}`)
    .executeTakeFirst();
  return call && { ...aboutCall(call), from: presentPerson(call.caller) };
}

/** Rings the other person in a thread. Gives the call, or null if they are busy. */
export const startCall = (outer, id, conversationId) =>
  inTransaction(outer, async (ctx) => {
    const thread = requireWritable(await lockThread(ctx, conversationId));
    if (!canCall(thread)) throw forbidden('call_needs_message');
    const call = { id, conversationId, callerId: ctx.user.id, calleeId: otherIn(thread, ctx.user.id) };

    await endLapsedCalls(ctx, sql`(${involving(call.callerId)} or ${involving(call.calleeId)})`);
    if (await hasCall(ctx, call.callerId)) throw conflict('already_in_call');
    await throttle(ctx, 'calling', call.callerId, CALLING);
    if (await hasCall(ctx, call.calleeId)) {
      await noteMissed(ctx, call);
      return null;
    }

    const times = {
      callerUntil: inSeconds(ctx, LEASE_SECONDS),
      calleeUntil: inSeconds(ctx, CALL.ringSeconds),
    };
    await ctx.db
      .insertInto('calls')
      .values({ ...call, ...times })
      .execute();
    emit(ctx, call.calleeId, 'call.incoming', await incomingFor(ctx, call.calleeId));
    return call;
  });

/** Of several phones that answer, only the first gets the call. */
export async function answerCall(ctx, id) {
  const call = await ctx.db
    .updateTable('calls')
    .set({ answered: true, calleeUntil: inSeconds(ctx, LEASE_SECONDS) })
    .where((eb) => eb.and({ id, calleeId: ctx.user.id, answered: false }))
    .returningAll()
    .executeTakeFirstOrThrow(() => conflict('no_call'));
  tellBoth(ctx, call, 'call.answered');
  return call;
}

export function hangUp(ctx, callId) {
  const which = sql`${involving(ctx.user.id)} and id = coalesce(${callId ?? null}, id)`;
  return endCalls(ctx, which, ({ answered, callerId }) => {
    if (answered) return 'hangup';
    return callerId === ctx.user.id ? 'cancelled' : 'declined';
  });
}

export const dropCall = (ctx, id) =>
  endCalls(ctx, sql`id = ${id}`, (call) => (call.answered ? 'dropped' : 'cancelled'));

/** Shows that this side is still there, and ends the call if the other is not. Gives false if it was gone. */
export async function keepCall(ctx, call) {
  const side = call.callerId === ctx.user.id ? 'callerUntil' : 'calleeUntil';
  const kept = await ctx.db
    .updateTable('calls')
    .set(side, inSeconds(ctx, LEASE_SECONDS))
    .where('id', '=', call.id)
    .returning(lapsed(ctx).as('lapsed'))
    .executeTakeFirst();
  if (kept?.lapsed) await endLapsedCalls(ctx, sql`id = ${call.id}`);
  return Boolean(kept);
}
