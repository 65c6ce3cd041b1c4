import { randomUUID } from 'node:crypto';
import { conflict } from '../../refusal.js';
import { publish } from '../../services/realtime.js';
import { aboutCall, answerCall, dropCall, incomingFor, keepCall, startCall } from './calls.js';

const KEEP_EVERY_MS = 5000;

const audioChannel = (callId, listenerId) => `call:${callId}:${listenerId}`;

/** One socket's end of a call. Audio passes over the bus from socket to socket, and is stored nowhere. */
export class Line {
  #held = null;

  constructor(ctx, wire) {
    this.ctx = ctx;
    this.wire = wire;
  }

  /** Listens before `connect` tells the other side, so that none of its first words or events is lost. */
  async #hold(callId, connect) {
    const { ctx, wire } = this;
    if (this.#held) throw conflict('already_in_call');
    const unsubscribe = await ctx.bus.subscribe(audioChannel(callId, ctx.user.id), (frame) =>
      wire.sendAudio(frame),
    );
    const held = { callId, unsubscribe, call: null, answered: false, muted: false };
    this.#held = held;
    try {
      held.call = await connect();
    } finally {
      if (!held.call) this.#release();
    }
    if (this.#held !== held) return held.call;
    held.peerId = held.call.callerId === ctx.user.id ? held.call.calleeId : held.call.callerId;
    held.timer = setInterval(() => ctx.background.run(() => this.#keep(held)), KEEP_EVERY_MS);
    return held.call;
  }

  async #keep(held) {
    const kept = await keepCall(this.ctx, held.call);
    if (kept || this.#held !== held) return;
    this.#release();
    this.wire.send('call.ended', { ...aboutCall(held.call), reason: 'dropped' });
  }

  #release() {
    clearInterval(this.#held?.timer);
    this.#held?.unsubscribe();
    this.#held = null;
  }

  async offer(conversationId) {
    const id = randomUUID();
    const call = await this.#hold(id, () => startCall(this.ctx, id, conversationId));
    if (call) this.wire.send('call.ringing', aboutCall(call));
    else this.wire.send('call.ended', { callId: id, conversationId, reason: 'busy' });
  }

  async answer(callId) {
    const ringing = await incomingFor(this.ctx, this.ctx.user.id);
    if (!ringing || (callId && callId !== ringing.callId)) throw conflict('no_call');
    await this.#hold(ringing.callId, () => answerCall(this.ctx, ringing.callId));
  }

  async mute(callId, muted) {
    const held = this.#held;
    if (!held || (callId && callId !== held.callId)) throw conflict('no_call');
    held.muted = muted;
    await publish(this.ctx, held.peerId, 'call.muted', { ...aboutCall(held.call), muted });
  }

  /** Passes on a frame of audio, if the call is answered and not muted. */
  speak(frame) {
    const held = this.#held;
    if (!held) throw conflict('no_call');
    if (!held.answered || held.muted || !held.peerId) return;
    // A lost frame is a click in the ear. If the bus stays down, the phone hears silence and ends the call.
    this.ctx.bus.publish(audioChannel(held.callId, held.peerId), frame).catch(() => {});
  }

  /** Follows the events that are on their way to this socket. */
  notice(event, data) {
    if (!this.#held || data?.callId !== this.#held.callId) return;
    if (event === 'call.answered') this.#held.answered = true;
    if (event === 'call.ended') this.#release();
  }

  async close() {
    const callId = this.#held?.callId;
    this.#release();
    if (callId) await dropCall(this.ctx, callId);
  }
}
