import { CALL } from '@cook/rules';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The audio library has no echo cancellation. */
export const CANCELS_ECHO = false;

// Importing it throws where its native code is absent, as in Expo Go, so only a call loads it.
const audioLibrary = () => require('react-native-audio-api');

export function openSpeaker() {
  const { AudioContext } = audioLibrary();
  return new AudioContext({ sampleRate: CALL.sampleRate });
}

/** A speaker that obeys an iPhone's silent switch. */
export function openRinger() {
  audioLibrary().AudioManager.setAudioSessionOptions({ iosCategory: 'ambient' });
  return openSpeaker();
}

/** Calls `onSamples` with each frame of the microphone. Resolves to the function that closes it. */
export async function openMicrophone(onSamples) {
  const { AudioManager, AudioRecorder } = audioLibrary();
  if ((await AudioManager.requestRecordingPermissions()) !== 'Granted')
    throw Object.assign(new Error('The microphone was refused'), { name: 'NotAllowedError' });

  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'voiceChat',
    iosOptions: ['allowBluetoothHFP'],
  });
  await AudioManager.setAudioSessionActivity(true);
  // Android silences the microphone of an app whose screen has gone off.
  await activateKeepAwakeAsync('call');

  const recorder = new AudioRecorder();
  async function close() {
    recorder.clearOnAudioReady();
    await Promise.allSettled([recorder.stop(), deactivateKeepAwake('call')]);
    await AudioManager.setAudioSessionActivity(false).catch(() => {});
  }

  const format = { sampleRate: CALL.sampleRate, bufferLength: CALL.frameSamples, channelCount: 1 };
  recorder.onAudioReady(format, ({ buffer }) => onSamples(buffer.getChannelData(0)));
  const { status, message } = await recorder.start();
  if (status === 'success') return close;
  await close();
  throw new Error(message);
}
