import { HIRER, perform, renderApp, screen, tap, waitFor } from '../../../test';
import { fakeCall } from '../../../test/fakeCallTransport';
import { THREAD } from '../../../test/replies/chat';
import { socketServer } from '../../../test/socketStandIn';
import { isConnected } from '../../api/socket';
import { navigationRef } from '../../navigation/goTo';

const CALL = { callId: '00000000-0000-4000-8000-00000000ca11', conversationId: THREAD.id };

const emit = (event, data) => perform(() => socketServer.emit(event, { ...CALL, ...data }));
const expectScreen = (name) => waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));

async function openThread(canCall = true) {
  await renderApp({
    as: HIRER,
    screen: 'Conversation',
    params: { id: THREAD.id },
    replies: { 'GET /conversations/:id': { ...THREAD, canCall } },
  });
  await screen.findByText('No messages yet');
  await waitFor(() => expect(isConnected()).toBe(true));
}

async function ring() {
  await openThread();
  await tap('Call');
  await screen.findByText('Ringing…');
  await emit('call.ringing');
}

test('Call is disabled until the server allows it', async () => {
  await openThread(false);
  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

test('a call rings, connects, mutes and hangs up', async () => {
  await ring();
  expect(socketServer.sent('call.offer')).toEqual([{ conversationId: THREAD.id }]);
  expect(fakeCall.state).toBe('ringing');

  await emit('call.answered');
  await tap('Mute');
  expect(fakeCall).toMatchObject({ state: 'talking', muted: true });
  expect(socketServer.sent('call.mute')).toEqual([{ callId: CALL.callId, muted: true }]);

  await tap('Hang up');
  await expectScreen('Conversation');
  expect([fakeCall.state, socketServer.sent('call.hangup')]).toEqual(['closed', [{ callId: CALL.callId }]]);
});

test.each([
  ['busy', 'They are on another call.'],
  ['declined', 'They cannot talk now.'],
  ['missed', 'No answer. They will see that you called.'],
])('a call that ends as %s says so, and frees the microphone', async (reason, text) => {
  await ring();
  await emit('call.ended', { reason });
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(fakeCall.state).toBe('closed');
});

test('a cut socket drops the call with a message', async () => {
  await ring();
  await emit('call.answered');
  await perform(() => socketServer.cut());
  expect(screen.getByText(/The line dropped/)).toBeOnTheScreen();
  expect(fakeCall.state).toBe('closed');
});

test('Back asks before it ends a call', async () => {
  await ring();
  await emit('call.answered');
  await tap('Back');
  await tap('Cancel');
  expect(fakeCall.state).toBe('talking');
  await expectScreen('Call');
});

test('a refused microphone is explained, and nobody is rung', async () => {
  await openThread();
  fakeCall.failure = { name: 'NotAllowedError' };
  await tap('Call');
  expect(await screen.findByText(/The microphone is not allowed/)).toBeOnTheScreen();
  expect(socketServer.sent('call.offer')).toEqual([]);
});

test('an incoming call rings with the microphone closed until it is answered', async () => {
  await openThread();
  await emit('call.incoming', { from: THREAD.other });
  expect(fakeCall).toMatchObject({ ringing: true, state: 'closed' });
  await tap('Answer');
  expect(socketServer.sent('call.answer')).toEqual([{ callId: CALL.callId }]);
  await emit('call.answered');
  expect(fakeCall).toMatchObject({ ringing: false, state: 'talking' });
});

test.each([
  ['call.ended', { reason: 'cancelled' }],
  ['call.answered', {}],
])('an incoming call stops ringing on %s from elsewhere', async (event, data) => {
  await openThread();
  await emit('call.incoming', { from: THREAD.other });
  await expectScreen('Call');
  await emit(event, data);
  await expectScreen('Conversation');
  expect([fakeCall.ringing, socketServer.sent('call.hangup')]).toEqual([false, []]);
});
