import { afterCommit } from '../database/transaction.js';

export const userChannel = (userId) => `user:${userId}`;

export const publish = (ctx, userId, event, data) =>
  ctx.bus.publish(userChannel(userId), Buffer.from(JSON.stringify({ event, data })));

/** Sends an event to the user's open sockets, on any server, once the transaction has committed. */
export const emit = (ctx, userId, event, data) => afterCommit(ctx, () => publish(ctx, userId, event, data));
