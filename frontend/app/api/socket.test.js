import { onlineManager } from '@tanstack/react-query';
import { socketServer } from '../../test/socketStandIn';
import { isConnected, keepConnected, sendEvent } from './socket';

let stop;
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const attempts = () => socketServer.sent('auth').length;

beforeEach(async () => {
  stop = keepConnected('a-token');
  await pass(0);
});

afterEach(() => stop());

test('the token goes in the first frame', () => {
  expect(socketServer.frames).toEqual([{ event: 'auth', data: { token: 'a-token' } }]);
  expect(isConnected()).toBe(true);
});

test('it backs off while the server is away, and still returns soon after it', async () => {
  const { auth } = socketServer.handlers;
  socketServer.handlers.auth = () => socketServer.cut();
  socketServer.cut();
  await pass(1);
  expect(attempts()).toBeGreaterThan(1);
  await pass(120);
  expect(attempts()).toBeLessThan(25);

  socketServer.handlers.auth = auth;
  await pass(15);
  expect(isConnected()).toBe(true);
});

test('a quiet line is kept while it answers pings, and replaced when it does not', async () => {
  await pass(110);
  expect([attempts(), socketServer.sent('ping').length]).toEqual([1, 4]);
  delete socketServer.handlers.ping;
  await pass(41);
  expect(attempts()).toBe(2);
});

test('offline it neither tries nor queues, and it reconnects as soon as the network returns', async () => {
  onlineManager.setOnline(false);
  expect(sendEvent('call.hangup', {})).toBe(false);
  await pass(60);
  onlineManager.setOnline(true);
  await pass(0);
  expect(socketServer.frames.map(({ event }) => event)).toEqual(['auth', 'auth']);
});
