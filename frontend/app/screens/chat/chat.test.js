import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  HIRER,
  perform,
  PRO,
  refuse,
  renderApp,
  screen,
  setOnline,
  tap,
  waitFor,
} from '../../../test';
import { messageAt, THREAD } from '../../../test/replies/chat';
import { socketServer } from '../../../test/socketStandIn';
import { queryClient, signOut } from '../../api';
import { loadOlderMessages } from '../../api/messages';
import { isConnected } from '../../api/socket';
import { goTo, navigationRef } from '../../navigation/goTo';

const MESSAGES = 'GET /conversations/:id/messages';
const OFFLINE = 'You are offline. Connect and try again.';
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** Serves the messages 1 to `history.length`, as the real server pages them. */
const serving =
  (history) =>
  ({ input: { after, before } }) => {
    const all = range(1, history.length).map((position) => messageAt(position));
    const indexOf = (id) => all.findIndex((message) => message.id === id);
    const rest = after ? all.slice(indexOf(after) + 1) : all.slice(0, before && indexOf(before)).reverse();
    return { items: rest.slice(0, 50), nextCursor: rest.length > 50 ? 'more' : null };
  };

async function openThread({ history = { length: 1 }, thread, replies } = {}) {
  const server = await renderApp({
    as: HIRER,
    screen: 'Conversation',
    params: { id: THREAD.id },
    replies: { 'GET /conversations/:id': { ...THREAD, ...thread }, [MESSAGES]: serving(history), ...replies },
  });
  await screen.findByText(history.length ? `Message ${history.length}` : 'No messages yet');
  await waitFor(() => expect(isConnected()).toBe(true));
  return server;
}

const emit = (event, data) => perform(() => socketServer.emit(event, data));
const field = () => screen.getByLabelText('Message');
const shownPositions = () => screen.getByTestId('messages').props.data.map(({ position }) => position);

function acknowledgeAt(position) {
  socketServer.handlers['message.send'] = ({ clientId, text }) =>
    socketServer.emit('message.ack', messageAt(position, { clientId, text, senderId: HIRER.id }));
}

test('the list shows unread counts on the row and on the tab', async () => {
  const items = [{ ...THREAD, unread: 2, lastMessage: messageAt(2) }];
  await renderApp({
    as: HIRER,
    screen: 'Chats',
    replies: { 'GET /conversations': { items, nextCursor: null, unread: 2 } },
  });
  expect(await screen.findByLabelText('Lakshmi Iyer, 2 new. Message 2')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Chats, 2 new' })).toBeOnTheScreen();
});

test('opening a chat with a person starts their thread, or says why not', async () => {
  const server = await renderApp({
    as: PRO,
    screen: 'Conversation',
    params: { userId: HIRER.id },
    replies: { 'POST /conversations': refuse(403, 'chat_not_yet') },
  });
  expect(await screen.findByText(/You can chat once you have applied/)).toBeOnTheScreen();

  server.reply('POST /conversations', THREAD);
  await tap('Back');
  await act(async () => goTo('Conversation', { userId: THREAD.other.id }));
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().params).toEqual({ id: THREAD.id });
});

test('a sent message leaves the field once it is acknowledged', async () => {
  await openThread();
  acknowledgeAt(2);
  fireEvent.changeText(field(), 'Can you start on Monday?');
  await tap('Send');
  expect(await screen.findByText('Can you start on Monday?')).toBeOnTheScreen();
  await waitFor(() => expect(field()).toHaveDisplayValue(''));
  expect(socketServer.sent('typing')).toHaveLength(1);
});

test('offline, Send shows the toast and keeps the draft, which goes only on another tap', async () => {
  await openThread();
  acknowledgeAt(2);
  await setOnline(false);
  fireEvent.changeText(field(), 'Namaste');
  await tap('Send');
  expect(await screen.findByText(OFFLINE)).toBeOnTheScreen();
  expect(screen.getByText('Message 1')).toBeOnTheScreen();

  await setOnline(true);
  await waitFor(() => expect(isConnected()).toBe(true));
  expect(socketServer.sent('message.send')).toEqual([]);
  await tap('Send');
  expect(await screen.findByText('Namaste')).toBeOnTheScreen();
});

test('when the acknowledgement is lost, the next tap repeats the client id', async () => {
  await openThread();
  socketServer.handlers['message.send'] = () => socketServer.cut();
  fireEvent.changeText(field(), 'Namaste');
  await tap('Send');
  await screen.findByText(OFFLINE);

  acknowledgeAt(2);
  await waitFor(() => expect(isConnected()).toBe(true));
  await tap('Send');
  await screen.findByText('Namaste');
  const [first, second] = socketServer.sent('message.send');
  expect(second).toEqual(first);
});

test('120 missed messages and one arriving meanwhile all show, in order and once each', async () => {
  const history = { length: 1 };
  const server = await openThread({ history });
  await setOnline(false);
  history.length = 121;
  server.reply(MESSAGES, (request) => {
    const page = serving(history)(request);
    if (!page.nextCursor && history.length === 121)
      socketServer.emit('message.new', messageAt(++history.length));
    return page;
  });
  await setOnline(true);
  await waitFor(() => expect(shownPositions()).toEqual(range(1, 122).reverse()));
});

test('a message that skips a place fetches the one that was missed', async () => {
  const history = { length: 1 };
  await openThread({ history });
  history.length = 3;
  await emit('message.new', messageAt(3));
  await waitFor(() => expect(shownPositions()).toEqual([3, 2, 1]));
});

test('of a thread of 5,000 messages, the last 200 are stored', async () => {
  await openThread({ history: { length: 5000 } });
  for (let page = 0; page < 5; page++) await act(() => loadOlderMessages(THREAD.id));
  await waitFor(() => expect(shownPositions().length).toBeGreaterThanOrEqual(300));

  await waitFor(async () => {
    const stored = await AsyncStorage.getItem('REACT_QUERY_OFFLINE_CACHE');
    const positions = [...stored.matchAll(/"position":(\d+)/g)].map(([, position]) => Number(position));
    expect(positions).toEqual(range(4801, 5000).reverse());
  });
});

test('an open thread shows typing, and marks what arrives as read', async () => {
  const server = await openThread();
  await emit('typing', { conversationId: THREAD.id });
  expect(screen.getByText('Typing…')).toBeOnTheScreen();
  await emit('message.new', messageAt(2));
  expect(screen.queryByText('Typing…')).toBeNull();
  await waitFor(() =>
    expect(server.sent('PUT /conversations/:id/read').at(-1).body).toEqual({ position: 2 }),
  );
});

test('a removed message goes from the copy on the phone', async () => {
  const server = await openThread();
  server.reply('GET /conversations/:id', { ...THREAD, removedPositions: [1] });
  await emit('conversation.updated', { conversationId: THREAD.id });
  expect(await screen.findByText('This message was removed.')).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).toBeNull();
});

test('a thread with a deleted person is read-only, under "Former user"', async () => {
  await openThread({ thread: { readOnly: true, other: { ...THREAD.other, id: null, former: true } } });
  expect(screen.getByRole('heading', { name: 'Former user' })).toBeOnTheScreen();
  expect(screen.getByText('This chat is closed. You can still read it.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('dialling is offered only when the server gives the number', async () => {
  const server = await openThread();
  await tap('More');
  expect(screen.queryByText(/Dial/)).toBeNull();
  server.reply('GET /conversations/:id', { ...THREAD, phone: '+919876543210' });
  await emit('conversation.updated', { conversationId: THREAD.id });
  expect(await screen.findByText('Dial +91 98765 43210')).toBeOnTheScreen();
});

test('once they have talked, the hirer can offer work without opening the menu', async () => {
  await openThread({ thread: { canCall: true } });
  await tap('Offer work');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Offer', params: { proId: PRO.id } });
});

test('a draft waits in its thread, and goes at sign-out', async () => {
  await openThread();
  fireEvent.changeText(field(), 'Half a thought');
  await tap('Back');
  await act(async () => goTo('Conversation', { id: THREAD.id }));
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();

  await act(signOut);
  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toMatch(/Half a thought|Message 1/);
  expect(isConnected()).toBe(false);
});

test('a message from the other side leads to Report', async () => {
  await openThread();
  await tap(/^Lakshmi Iyer: Message 1/);
  await tap('Report this message');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Report',
    params: { kind: 'message', id: messageAt(1).id, userId: PRO.id },
  });
});
