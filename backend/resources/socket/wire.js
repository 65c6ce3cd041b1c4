// What one socket may cost the server, in either direction.

export const CLOSE = { restart: 1012, suspended: 4403, signedOut: 4401, tooMuch: 4429 };

// A reader this far behind is cut off, and catches up when it reconnects.
const BACKLOG_BYTES = 1_048_576;
// Late audio is of no use, so it is dropped long before that: this is about a second of it.
const AUDIO_BACKLOG_BYTES = 8192;

/** The sending side of a WebSocket. */
export function wireTo(socket) {
  function sendRaw(json) {
    if (socket.bufferedAmount > BACKLOG_BYTES) socket.terminate();
    else socket.send(json, { binary: false });
  }
  return {
    sendRaw,
    send: (event, data) => sendRaw(JSON.stringify({ event, data })),
    sendAudio(frame) {
      if (socket.bufferedAmount < AUDIO_BACKLOG_BYTES) socket.send(frame, { binary: true });
    },
  };
}

/** A token bucket. The function it gives spends `amount` and says whether there was that much. */
export function allowance({ perSecond, burst }) {
  let left = burst;
  let countedAt = performance.now();
  return (amount) => {
    const now = performance.now();
    left = Math.min(burst, left + ((now - countedAt) / 1000) * perSecond);
    countedAt = now;
    if (amount > left) return false;
    left -= amount;
    return true;
  };
}
