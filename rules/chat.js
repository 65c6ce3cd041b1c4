export const CHAT = { newThreadsADay: 20, page: 50 };

/** Voice is G.711 µ-law: one byte a sample, so 64 kbit/s, in frames of 60 ms. */
export const CALL = { ringSeconds: 30, sampleRate: 8000, frameSamples: 480 };

/** A call needs a message first, from either side. */
export const canCall = ({ lastPosition, readOnly }) => lastPosition > 0 && !readOnly;

/**
 * Adds messages to a run of them that has no gaps, oldest first. One that would leave a gap is left out and
 * reported as `missed`, so the run's last id is always a safe place to catch up from.
 */
export function extendRun(run, arrivals) {
  const messages = [...run];
  let missed = false;
  for (const message of [...arrivals].sort((a, b) => a.position - b.position)) {
    const index = message.position - (messages[0]?.position ?? 1);
    if (index > messages.length) missed = true;
    else if (index >= 0 && !messages[index]?.removed) messages[index] = message;
  }
  return { messages, missed };
}
