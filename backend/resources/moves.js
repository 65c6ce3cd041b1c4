import { canMove, MOVES } from '@cook/rules';
import { conflict, notFound } from '../refusal.js';
import { lockCaller, lockPair } from './people/people.js';

/** Refuses, with `code` if given, a move that the rules do not allow the caller from here. */
export function requireMove(ctx, kind, move, { status }, code) {
  if (!canMove(kind, move, status, ctx.user.role)) throw conflict(code);
}

/** The status that the caller's move leads to, if it is allowed. */
export function nextStatus(ctx, kind, move, row) {
  requireMove(ctx, kind, move, row);
  return MOVES[kind][move].to;
}

/** The column that holds the caller's id in a row about a hirer and a professional. */
export const ownSide = (ctx) => `${ctx.user.role}Id`;

export const otherRole = (ctx) => (ctx.user.role === 'hirer' ? 'pro' : 'hirer');

export const otherSide = (ctx) => `${otherRole(ctx)}Id`;

/**
 * Runs `query` for one row with `hirerId` and `proId`, which must be the caller's own; locks both people;
 * and reads it again, now that it cannot change. With `reachable`, the other must be active and not blocked.
 */
export async function lockDealing(ctx, query, { reachable = false } = {}) {
  const read = () => query.where(ownSide(ctx), '=', ctx.user.id).executeTakeFirstOrThrow(notFound);
  await (reachable ? lockPair : lockCaller)(ctx, (await read())[otherSide(ctx)]);
  return read();
}

/** One POST route for each of a kind's `moves`, open to the roles that the rules let make it. */
export const moveRoutes = (kind, url, moves, handle) =>
  Object.entries(moves).map(([move, route]) => ({
    method: 'POST',
    url: `${url}/:id/${move}`,
    roles: MOVES[kind][move].by,
    handler: (ctx, { id, body }) => handle(ctx, id, move, body),
    ...route,
  }));
