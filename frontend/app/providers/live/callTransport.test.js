// The phones' audio path, against a mock with the audio library's calls. No device has run it.
import { CALL } from '@cook/rules';
import { AudioManager } from 'react-native-audio-api';
import { onEvent, sendAudio } from '../../api/socket';
import { decodeFrame, encodeFrame, loudness } from '../../device/audio/sound';

const { openCallTransport } = jest.requireActual('./callTransport');

const mockPhone = {};

jest.mock('../../api/socket', () => ({ onEvent: jest.fn(() => () => {}), sendAudio: jest.fn() }));
jest.mock('expo-keep-awake');
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    requestRecordingPermissions: jest.fn(async () => 'Granted'),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
  },
  AudioRecorder: class {
    onAudioReady(_format, callback) {
      mockPhone.speak = (samples) => callback({ buffer: { getChannelData: () => samples } });
    }
    clearOnAudioReady() {}
    start = async () => ((mockPhone.recording = true), { status: 'success' });
    stop = async () => (mockPhone.recording = false);
  },
  AudioContext: class {
    currentTime = 0;
    createBuffer = () => ({ copyToChannel() {} });
    createBufferSource = () => ({ connect() {}, start: (when) => mockPhone.starts.push(when) });
    close = async () => {};
  },
}));

const TONE = Float32Array.from({ length: CALL.frameSamples }, (_, index) => 0.5 * Math.sin(index / 2));
const sentLoudness = () => loudness(decodeFrame(sendAudio.mock.lastCall[0]));

async function openTransport() {
  jest.clearAllMocks();
  mockPhone.starts = [];
  const transport = await openCallTransport();
  return { ...transport, hear: onEvent.mock.lastCall[1] };
}

test('a frame keeps its sound at one byte a sample, which is under 80 kbit/s with every header', () => {
  const frame = encodeFrame(TONE);
  expect(loudness(decodeFrame(frame).map((sample, index) => sample - TONE[index]))).toBeLessThan(0.01);
  const headerBytes = { webSocket: 8, tls: 29, tcpOverIpv6: 72 };
  const bytes = Object.values(headerBytes).reduce((sum, size) => sum + size, frame.byteLength);
  expect((bytes * 8 * CALL.sampleRate) / CALL.frameSamples).toBeLessThan(80_000);
});

test('the microphone is sent only while talking and not muted, and stops with the call', async () => {
  const transport = await openTransport();
  mockPhone.speak(TONE);
  transport.talk();
  mockPhone.speak(TONE);
  transport.setMuted(true);
  mockPhone.speak(TONE);
  expect(sendAudio.mock.calls).toEqual([[encodeFrame(TONE)]]);

  await transport.close();
  expect(mockPhone.recording).toBe(false);
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('the microphone is turned down while the far side speaks, and not while it is silent', async () => {
  const transport = await openTransport();
  transport.talk();
  transport.hear(encodeFrame(TONE, 0));
  mockPhone.speak(TONE);
  expect(sentLoudness()).toBeGreaterThan(0.3);

  transport.hear(encodeFrame(TONE));
  mockPhone.speak(TONE);
  expect(sentLoudness()).toBeLessThan(0.05);
});

test('frames play end to end, and a rush of them does not build up a delay', async () => {
  const transport = await openTransport();
  transport.talk();
  for (let frame = 0; frame < 100; frame++) transport.hear(encodeFrame(TONE));
  expect(mockPhone.starts[1] - mockPhone.starts[0]).toBeCloseTo(0.06);
  expect(mockPhone.starts.at(-1)).toBeLessThanOrEqual(0.6);
});

test('a refused microphone is reported as a browser reports it', async () => {
  AudioManager.requestRecordingPermissions.mockResolvedValueOnce('Denied');
  await expect(openCallTransport()).rejects.toMatchObject({ name: 'NotAllowedError' });
});
