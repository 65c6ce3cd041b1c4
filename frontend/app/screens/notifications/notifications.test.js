import { jobHeading, NOTIFICATION_TYPES } from '@cook/rules';
import { act, fireEvent, HIRER, NO_REPLY, refuse, renderApp, screen, waitFor } from '../../../test';
import { PARTY_JOB } from '../../../test/jobs';
import { THREAD } from '../../../test/replies/chat';
import { socketServer } from '../../../test/socketStandIn';
import { getToken } from '../../api';
import { pushGateway } from '../../api/notifications';
import { isConnected } from '../../api/socket';
import { setLanguage } from '../../locales';
import { navigationRef } from '../../navigation/goTo';
import { ROUTES } from '../../navigation/routes';
import { describeNotification, SUBJECTS } from './subjects';

const NOTICE = {
  id: '00000000-0000-4000-8000-0000000000a1',
  type: 'message.new',
  payload: { conversationId: THREAD.id },
  actor: THREAD.other,
  job: null,
  readAt: null,
  createdAt: '2027-01-05T06:00:00.000Z',
};
const ONE_UNREAD = { items: [NOTICE], nextCursor: null, unread: 1 };
const WORDS = 'New message from Lakshmi Iyer';

async function start(options) {
  const server = await renderApp({ as: HIRER, screen: 'Notifications', ...options });
  await waitFor(() => expect(isConnected()).toBe(true));
  return server;
}

test.each(NOTIFICATION_TYPES)('%s has words in both languages, and opens a screen that exists', (type) => {
  for (const language of ['en', 'hi']) {
    setLanguage(language);
    expect(describeNotification({ ...NOTICE, type }).text).not.toMatch(/missing/);
  }
  for (const payload of [{}, { jobId: 'job', ticketId: 'ticket', conversationId: 'thread' }])
    expect(ROUTES.map(({ name }) => name)).toContain(SUBJECTS[type].opens(payload)[0]);
});

test.each([
  ['Party Cook for 40 guests: Birthday', '“40 मेहमानों के लिए पार्टी कुक: जन्मदिन”'],
  ['Riya turns five', '“Riya turns five”'],
])('a Hindi reader is told of the job “%s” as %s', (title, words) => {
  setLanguage('hi');
  const job = jobHeading.parse({ ...PARTY_JOB, title });
  expect(describeNotification({ ...NOTICE, type: 'job.nearby', job }).text).toContain(words);
});

test('a row opens its subject and is marked as read', async () => {
  const server = await start({ replies: { 'GET /notifications': ONE_UNREAD } });
  fireEvent.press(await screen.findByText(WORDS));
  await waitFor(() => expect(server.sent('POST /notifications/read')[0].body).toEqual({ ids: [NOTICE.id] }));
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Conversation', params: { id: THREAD.id } });
});

test('a new one shows an alert and joins the open list, even if the push token was not registered', async () => {
  const server = await start({ replies: { 'PUT /me/push-token': NO_REPLY } });
  await screen.findByText('Nothing new');
  server.reply('GET /notifications', ONE_UNREAD);
  await act(async () => socketServer.emit('notification.new', NOTICE));
  await waitFor(() => expect(screen.getAllByText(WORDS)).toHaveLength(2));
});

test('a message in the open thread shows no alert', async () => {
  await start({ screen: 'Conversation', params: { id: THREAD.id } });
  await act(async () => socketServer.emit('notification.new', NOTICE));
  expect(screen.queryByText(WORDS)).toBeNull();
});

test('the push gateway registers the device, and can forget it', async () => {
  const server = await start();
  await pushGateway.unregister();
  expect(server.requests.map(({ route }) => route).filter((route) => route.endsWith('push-token'))).toEqual([
    'PUT /me/push-token',
    'DELETE /me/push-token',
  ]);
});

test('a socket closed for its token signs the user out', async () => {
  const server = await start();
  server.reply('GET /me', refuse(401, 'signed_out'));
  await act(async () => socketServer.cut(4401));
  await waitFor(() => expect(getToken()).toBeNull());
});
