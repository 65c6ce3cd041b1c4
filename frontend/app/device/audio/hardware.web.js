import { CALL } from '@cook/rules';

export const CANCELS_ECHO = true;

const WORKLET = '/app/microphone-worklet.js';
const VOICE_TOP_HZ = 3400;

export const openSpeaker = () => new AudioContext({ sampleRate: CALL.sampleRate });

export const openRinger = openSpeaker;

export async function openMicrophone(onSamples) {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { echoCancellation: true } });
  // At the device's own rate, since not every browser resamples a microphone.
  const context = new AudioContext();
  function close() {
    for (const track of stream.getTracks()) track.stop();
    return context.close();
  }

  try {
    await context.audioWorklet.addModule(WORKLET);
    const frames = new AudioWorkletNode(context, 'microphone', { processorOptions: CALL });
    frames.port.onmessage = ({ data }) => onSamples(data);
    context
      .createMediaStreamSource(stream)
      .connect(new BiquadFilterNode(context, { type: 'lowpass', frequency: VOICE_TOP_HZ }))
      .connect(frames)
      .connect(context.destination);
    return close;
  } catch (error) {
    await close();
    throw error;
  }
}
