// Sound as Web Audio, which phones and browsers both speak.
import { CALL } from '@cook/rules';
import { mulaw } from 'alawmulaw';

const FULL_SCALE = 32_767;
// Frames wait this long, in seconds, so that a late one leaves no gap.
const CUSHION = 0.15;
// After a stall frames come in a rush. Playing them all would leave the rest of the call that far behind.
const MOST_DELAY = 0.6;

export const encodeFrame = (samples, gain = 1) =>
  mulaw.encode(Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample * gain)) * FULL_SCALE));

export const decodeFrame = (bytes) => Float32Array.from(mulaw.decode(bytes), (sample) => sample / FULL_SCALE);

export const loudness = (samples) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

function sourceOf(speaker, samples) {
  const buffer = speaker.createBuffer(1, samples.length, CALL.sampleRate);
  buffer.copyToChannel(samples, 0);
  const source = speaker.createBufferSource();
  source.buffer = buffer;
  source.connect(speaker.destination);
  return source;
}

/** Gives a function that plays frames end to end, and says how many seconds of sound are then waiting. */
export function playerOn(speaker) {
  let endsAt = 0;
  return (samples) => {
    const now = speaker.currentTime;
    // Starting on a whole sample keeps the joins between frames silent.
    if (endsAt <= now) endsAt = Math.round((now + CUSHION) * CALL.sampleRate) / CALL.sampleRate;
    if (endsAt - now <= MOST_DELAY) {
      sourceOf(speaker, samples).start(endsAt);
      endsAt += samples.length / CALL.sampleRate;
    }
    return endsAt - now;
  };
}

/** Plays India's ringing tone, two purrs every three seconds. Gives the function that stops it. */
export function ringOn(speaker) {
  const samples = Float32Array.from({ length: 3 * CALL.sampleRate }, (_, index) => {
    const time = index / CALL.sampleRate;
    const sounding = time < 0.4 || (time >= 0.6 && time < 1);
    return sounding ? 0.4 * Math.sin(2 * Math.PI * 400 * time) * Math.sin(Math.PI * 25 * time) ** 2 : 0;
  });
  const source = sourceOf(speaker, samples);
  source.loop = true;
  source.start();
  return () => source.stop();
}
