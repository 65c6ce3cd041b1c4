import { SOCKET_INPUTS } from '@cook/rules';
import { refusalFor } from '../../http/errors.js';
import { parse, Refusal, signedOut, throttle, tooOften } from '../../refusal.js';
import { userChannel } from '../../services/realtime.js';
import { checkAccess } from '../auth/access.js';
import { userForToken } from '../auth/sessions.js';
import { incomingFor } from '../calls/calls.js';
import { Line } from '../calls/line.js';
import { badFrame, HANDLERS, readFrame } from './frames.js';
import { allowance, CLOSE, wireTo } from './wire.js';

const SIGN_IN_WITHIN_MS = 10_000;
// Long enough for the notice of a suspension, and the refusal of a message on its way, to arrive.
const SUSPENDED_CLOSE_MS = 2000;

// These two count for a user across all their sockets, and the rest for each socket.
const CONNECTING = { max: 120, seconds: 60 };
const EVENTS = { max: 1200, seconds: 60 };
const ANY_FRAMES = { perSecond: 500, burst: 1000 };
const AUDIO_BYTES = { perSecond: 10_000, burst: 20_000 };
const AUDIO_FRAME_BYTES = 2048;
const WAITING_BYTES = 262_144;
const LEAST_FRAME_COST = 1024;

/** One app's socket, from its `auth` frame until it closes. */
export class Connection {
  #turn = Promise.resolve();
  #waitingBytes = 0;
  #answeredPing = true;
  #takeFrame = allowance(ANY_FRAMES);
  #takeAudio = allowance(AUDIO_BYTES);
  #unsubscribe;
  #closing;

  constructor(ctx, socket) {
    Object.assign(this, { ctx, socket, wire: wireTo(socket), line: null });
    this.#closeIn(SIGN_IN_WITHIN_MS, CLOSE.signedOut);
    socket.on('pong', () => (this.#answeredPing = true));
    socket.on('message', (bytes, isBinary) => this.#receive(bytes, isBinary));
    socket.on('close', () => this.#inTurn(() => this.#leave()));
  }

  /** Called on a timer: cuts a socket that has gone quiet, or whose token has run out. */
  beat() {
    if (!this.#answeredPing) return this.socket.terminate();
    if (this.#hasExpired()) return this.socket.close(CLOSE.signedOut);
    this.#answeredPing = false;
    return this.socket.ping();
  }

  #isOpen = () => this.socket.readyState === this.socket.OPEN;
  #hasExpired = () => Boolean(this.ctx.user) && this.ctx.now() >= this.ctx.user.tokenExpiresAt;

  #closeIn(ms, code) {
    clearTimeout(this.#closing);
    this.#closing = setTimeout(() => this.socket.close(code), ms);
  }

  /** A socket's events are handled one at a time, so its messages keep their order. */
  #inTurn(work) {
    const before = this.#turn;
    this.#turn = this.ctx.background.run(() => before.then(work));
  }

  #receive(bytes, isBinary) {
    if (!this.#isOpen()) return;
    if (!this.#takeFrame(1)) return this.socket.close(CLOSE.tooMuch);
    let frame;
    try {
      if (isBinary) return this.#relay(bytes);
      frame = readFrame(bytes);
      this.#enqueue(frame, Math.max(bytes.length, LEAST_FRAME_COST));
    } catch (error) {
      this.#refuse(error, frame);
    }
  }

  #relay(audio) {
    if (!this.line) throw signedOut();
    if (audio.length > AUDIO_FRAME_BYTES) throw new Refusal(413, 'too_large');
    if (this.#takeAudio(audio.length)) this.line.speak(audio);
  }

  #enqueue(frame, cost) {
    if (this.#waitingBytes + cost > WAITING_BYTES) throw tooOften(1);
    this.#waitingBytes += cost;
    this.#inTurn(async () => {
      await this.#handle(frame).catch((error) => this.#refuse(error, frame));
      this.#waitingBytes -= cost;
    });
  }

  async #handle({ event, data }) {
    if (!this.#isOpen()) return;
    if (this.#hasExpired() || (!this.line && event !== 'auth')) throw signedOut();
    if (!this.line) return this.#signIn(parse(SOCKET_INPUTS.auth, data ?? {}).token);
    await throttle(this.ctx, 'socket-events', this.ctx.user.id, EVENTS);
    if (!HANDLERS[event]) throw badFrame();
    await HANDLERS[event](this, parse(SOCKET_INPUTS[event], data ?? {}));
  }

  #refuse(error, { event, data } = {}) {
    const refusal = refusalFor(this.ctx, error, `socket ${event}`);
    const clientId = typeof data?.clientId === 'string' ? data.clientId.slice(0, 64) : undefined;
    this.wire.send('error', { ...refusal.toJSON(), event, clientId });
    if (refusal.status === 401) this.socket.close(CLOSE.signedOut);
    else if (event === 'auth' && !this.line) this.socket.close(CLOSE.restart);
  }

  async #signIn(token) {
    // From here on any wait is the server's, and closing would only bring the app back to queue again.
    clearTimeout(this.#closing);
    const user = await userForToken(this.ctx, token);
    if (!user) throw signedOut();
    checkAccess(user, { evenWhen: ['suspended'] });
    await throttle(this.ctx, 'sockets', user.id, CONNECTING);

    this.ctx = { ...this.ctx, user };
    this.#unsubscribe = await this.ctx.bus.subscribe(userChannel(user.id), (json) => this.#deliver(json));
    // A logout just before the subscription began would otherwise go unheard.
    if (!(await userForToken(this.ctx, token))) throw signedOut();
    const incoming = await incomingFor(this.ctx, user.id);

    this.line = new Line(this.ctx, this.wire);
    this.wire.send('ready', { userId: user.id });
    if (incoming) this.wire.send('call.incoming', incoming);
  }

  #deliver(json) {
    const { event, data } = JSON.parse(json);
    if (event === 'session.ended') {
      if (!data?.tokenHash || data.tokenHash === this.ctx.user.tokenHash) this.#end();
      return;
    }
    if (this.#hasExpired()) return this.#end();
    if (!this.line) return;
    if (event === 'account.suspended') this.#closeIn(SUSPENDED_CLOSE_MS, CLOSE.suspended);
    this.line.notice(event, data);
    this.wire.sendRaw(json);
  }

  /** The call ends now, whether or not the other end answers the close. */
  #end() {
    this.socket.close(CLOSE.signedOut);
    this.#inTurn(() => this.line?.close());
  }

  async #leave() {
    clearTimeout(this.#closing);
    this.#unsubscribe?.();
    await this.line?.close();
  }
}
