import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterCommit } from '../database/transaction.js';

const PULSE_CHANNEL = 'pulse';
// Shorter than a reconnection to Redis, so that every break swallows a pulse.
const PULSE_MS = 200;

const failedToPublish = new WeakSet();

export const userChannel = (userId) => `user:${userId}`;

export const publish = (ctx, userId, event, data) =>
  ctx.bus.publish(userChannel(userId), Buffer.from(JSON.stringify({ event, data }))).catch((error) => {
    failedToPublish.add(ctx.bus);
    throw error;
  });

/** Sends an event to the user's open sockets, on any server, once the transaction has committed. */
export const emit = (ctx, userId, event, data) => afterCommit(ctx, () => publish(ctx, userId, event, data));

/** `emit` for each `[userId, event, data]` of what may be thousands, without holding up any reply meanwhile. */
export const emitEach = (ctx, events) =>
  afterCommit(ctx, async () => {
    for (const event of events) {
      await nextTurn();
      await publish(ctx, ...event);
    }
  });

/**
 * The bus drops events while it is down. So every server sends numbered pulses over it, and skips a number
 * after a failed publish; `onLoss` runs when a number is missing here. Gives the function that stops this.
 */
export function watchForLostEvents({ bus }, onLoss) {
  const server = randomUUID();
  const lastHeard = new Map();
  let sent = 0;
  let listening = null;

  function hear(pulse) {
    const [from, number] = JSON.parse(pulse);
    if (number > lastHeard.get(from) + 1) onLoss();
    lastHeard.set(from, number);
  }

  function pulse() {
    listening ??= bus.subscribe(PULSE_CHANNEL, hear).catch(() => (listening = null));
    sent += failedToPublish.delete(bus) ? 2 : 1;
    // A pulse that fails is the missing number.
    bus.publish(PULSE_CHANNEL, Buffer.from(JSON.stringify([server, sent]))).catch(() => {});
  }

  pulse();
  const timer = setInterval(pulse, PULSE_MS).unref();
  return () => clearInterval(timer);
}
