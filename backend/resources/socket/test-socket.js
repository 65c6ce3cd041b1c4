// An app's end of the socket, for tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import WebSocket from 'ws';

const PATIENCE_MS = 60_000;

/** Opens the socket without signing in. Audio arrives as the event `audio`. */
export async function openSocket(url) {
  const raw = new WebSocket(`${url.replace('http', 'ws')}/socket`);
  const arrivals = new EventEmitter().setMaxListeners(0);
  /** What has arrived and not been taken by `next`. */
  const frames = [];
  let isClosed = false;

  raw.on('message', (bytes, isBinary) => {
    frames.push(isBinary ? { event: 'audio', data: bytes } : JSON.parse(bytes));
    arrivals.emit('change');
  });
  const closed = new Promise((resolve) => raw.on('close', resolve));
  closed.then(() => {
    isClosed = true;
    arrivals.emit('change');
  });
  await once(raw, 'open');
  // A broken socket goes on to close, which is what callers wait for.
  raw.on('error', () => {});

  async function take(matches, what) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const index = frames.findIndex(matches);
      if (index >= 0) return frames.splice(index, 1)[0];
      if (isClosed) throw new Error(`The socket closed before ${what}`);
      await once(arrivals, 'change', { signal }).catch(() => {
        throw new Error(`Gave up waiting for ${what}, after ${JSON.stringify(frames.slice(-5))}`);
      });
    }
  }

  const send = (event, data) => raw.send(JSON.stringify({ event, data }));

  /** Takes the oldest `event` whose data passes `test`, waiting for it if need be. */
  const next = async (event, test = () => true) =>
    (await take((frame) => frame.event === event && test(frame.data), event)).data;

  /** Sends a message and gives it as stored. A refusal throws, with its `code`. */
  async function say(conversationId, text, { clientId = randomUUID(), mediaId } = {}) {
    send('message.send', { conversationId, clientId, text, mediaId });
    const { event, data } = await take(
      (frame) => ['message.ack', 'error'].includes(frame.event) && frame.data.clientId === clientId,
      'an acknowledgement',
    );
    if (event === 'error') throw Object.assign(new Error(data.message), data);
    return data;
  }

  /** All that has arrived once the server has answered a ping. */
  async function heard(event) {
    send('ping');
    await next('pong');
    return frames.filter((frame) => frame.event === event).map((frame) => frame.data);
  }

  function close() {
    raw.close();
    return closed;
  }

  return { raw, frames, closed, send, next, say, heard, close };
}

export async function connect(url, token) {
  const socket = await openSocket(url);
  socket.send('auth', { token });
  await socket.next('ready');
  return socket;
}
