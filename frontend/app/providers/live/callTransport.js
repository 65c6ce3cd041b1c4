import { Vibration } from 'react-native';
import { onEvent, sendAudio } from '../../api/socket';
import { CANCELS_ECHO, openMicrophone, openRinger, openSpeaker } from '../../device/audio/hardware';
import { decodeFrame, encodeFrame, loudness, playerOn, ringOn } from '../../device/audio/sound';

// With no echo cancellation, the microphone is turned down while the far side's speech is playing.
const DUCKING = { aboveLoudness: 0.02, gain: 0.1, tailMs: 150 };

/**
 * Opens the microphone and the speaker, and resolves to a CallTransport: voice as audio frames on the socket.
 * It rejects with a NotAllowedError if the microphone is refused. Nothing leaves the phone before `talk()`.
 */
export async function openCallTransport() {
  let talking = false;
  let muted = false;
  let duckedUntil = 0;
  let stopRinging = null;

  const closeMicrophone = await openMicrophone((samples) => {
    if (talking && !muted) sendAudio(encodeFrame(samples, Date.now() < duckedUntil ? DUCKING.gain : 1));
  });
  let speaker;
  try {
    speaker = openSpeaker();
  } catch (error) {
    await closeMicrophone();
    throw error;
  }
  const play = playerOn(speaker);

  const stopListening = onEvent('audio', (bytes) => {
    if (!talking || bytes.length === 0) return;
    const samples = decodeFrame(bytes);
    const waitingSeconds = play(samples);
    if (!CANCELS_ECHO && loudness(samples) > DUCKING.aboveLoudness)
      duckedUntil = Date.now() + waitingSeconds * 1000 + DUCKING.tailMs;
  });

  return {
    ring() {
      stopRinging = ringOn(speaker);
    },
    talk() {
      stopRinging?.();
      talking = true;
    },
    setMuted(value) {
      muted = value;
    },
    async close() {
      talking = false;
      stopListening();
      await Promise.allSettled([speaker.close()]);
      await closeMicrophone();
    },
  };
}

/** Rings for an incoming call, and gives the function that stops it. */
export function startRinging() {
  Vibration.vibrate([0, 600, 1400], true);
  let ringer;
  try {
    ringer = openRinger();
    ringOn(ringer);
  } catch {
    // A build with no audio still shows the call and vibrates.
  }
  return () => {
    Vibration.cancel();
    ringer?.close().catch(() => {});
  };
}
