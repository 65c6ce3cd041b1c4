// ID checks, reports, blocks, support and the console share one file, since each file compiles the whole app.
import { Picker } from '@react-native-picker/picker';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform, ScrollView } from 'react-native';
import {
  fireEvent,
  HIRER,
  MODERATOR,
  NO_REPLY,
  pageOf,
  perform,
  PRO,
  renderApp,
  screen,
  tap,
  type,
  waitFor,
  within,
} from '../../../test';
import { socketServer } from '../../../test/socketStandIn';
import { endSession } from '../../api';
import { holdFile } from '../../device/privateFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const ID = '00000000-0000-4000-8000-0000000000a1';
const NOW = '2027-01-05T06:00:00.000Z';
const personOf = (user) => ({ ...user, former: false });
const shown = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const bodies = (server, route) => server.sent(route).map(({ body }) => body);

/** Presses the open dialog's button, which may have the same name as the one that opened it. */
async function agree(name) {
  await screen.findByRole('button', { name: 'Cancel' });
  await perform(() => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}

describe('ID Upload', () => {
  async function chooseType(label) {
    await screen.findByText('Kind of ID');
    if (Platform.OS === 'ios') await tap(/Kind of ID/);
    const { children, onValueChange } = screen.UNSAFE_getByType(Picker).props;
    await perform(() =>
      onValueChange(
        null,
        children.findIndex((item) => item.props.label === label),
      ),
    );
  }

  test('a wrong number is refused on the phone, and of a right one only the last 4 digits leave it', async () => {
    const server = await renderApp({ as: PRO, screen: 'IdUpload' });
    await chooseType('Masked Aadhaar');
    await type('ID number', '2341 2341 2347');
    await tap('Send for checking');
    await shown(/not a valid Aadhaar number/);
    await shown('Add a photo or a PDF of the ID.');

    await type('ID number', '2341 2341 2346');
    await tap('Add the ID');
    launchImageLibraryAsync.mockRejectedValueOnce(new Error('Refused'));
    await tap(/gallery/i);
    getDocumentAsync.mockResolvedValueOnce({
      assets: [{ uri: 'file:///card.pdf', name: 'card.pdf', mimeType: 'application/pdf' }],
    });
    await tap('Choose a file');
    await shown('card.pdf');
    await tap('Send for checking');

    await shown('Waiting for a moderator');
    await shown('Masked Aadhaar · •••• 2346');
    expect(bodies(server, 'POST /me/verification')).toEqual([
      { idType: 'aadhaar', last4: '2346', docMediaId: expect.any(String) },
    ]);
  });

  test('a rejection arrives live, with its reason and the form', async () => {
    const submitted = { idType: 'pan', last4: '7085' };
    const replies = { 'GET /me/verification': { ...submitted, status: 'pending' } };
    const server = await renderApp({ as: PRO, screen: 'IdUpload', replies });
    await shown('Waiting for a moderator');
    server.reply('GET /me/verification', { ...submitted, status: 'rejected', reason: 'Too dark' });
    await perform(() => socketServer.emit('verification.updated', { status: 'rejected' }));
    await shown('Not accepted: Too dark');
    await shown('Send for checking');
  });
});

test('a report for "something else" needs words, and its subject can be blocked afterwards', async () => {
  const params = { kind: 'job', id: ID, userId: HIRER.id };
  const server = await renderApp({ as: PRO, screen: 'Report', params });
  await tap('Something else', 'radio');
  await tap('Send report');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  await type('Tell us more', 'They want a joining fee');
  await tap('Send report');
  await shown(/A moderator will look at it/);
  expect(bodies(server, 'POST /reports')).toEqual([
    { kind: 'job', id: ID, reason: 'other', details: 'They want a joining fee' },
  ]);

  await tap('Block this person');
  await agree('Block');
  await waitFor(() => expect(bodies(server, 'POST /blocks')).toEqual([{ userId: HIRER.id }]));
});

test('someone who is unblocked leaves the list', async () => {
  const blocked = ({ server }) => pageOf(server.sent('DELETE /blocks/:id').length ? [] : [personOf(PRO)]);
  const server = await renderApp({ as: HIRER, screen: 'Blocked', replies: { 'GET /blocks': blocked } });
  await tap('Unblock Lakshmi Iyer');
  await shown('You have not blocked anyone.');
  expect(server.sent('DELETE /blocks/:id')[0].params.id).toBe(PRO.id);
});

test('Support keeps a message that failed, marks its first reply as automatic, and follows the newest', async () => {
  const ticketOf = (...messages) => ({
    id: ID,
    status: 'waiting',
    subject: 'Help me',
    user: personOf(HIRER),
    createdAt: NOW,
    messages: messages.map(([sender, text], index) => ({ id: String(index), sender, text, createdAt: NOW })),
  });
  const opening = [
    ['user', 'Help me'],
    ['automatic', null],
  ];
  const replies = { 'POST /support/tickets': NO_REPLY, 'GET /support/tickets/:id': ticketOf(...opening) };
  const server = await renderApp({ as: HIRER, screen: 'Support', replies });
  await type('Your message', 'Help me');
  await tap('Send');
  await shown(/offline/i);
  server.reply('POST /support/tickets', ticketOf(...opening));
  await tap('Send');
  await shown(/Automatic reply/);
  expect(bodies(server, 'POST /support/tickets')).toEqual(Array(2).fill({ text: 'Help me' }));

  server.reply('GET /support/tickets/:id', ticketOf(...opening, ['moderator', 'How can we help?']));
  await perform(() => socketServer.emit('ticket.updated', { id: ID }));
  const answer = await screen.findByText('How can we help?');
  ScrollView.prototype.scrollToEnd.mockClear();
  fireEvent(answer, 'contentSizeChange', 390, 900);
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});

describe('the Moderator Console', () => {
  test('an ID is fetched only when asked for, and leaves the phone once it is decided', async () => {
    const fileUrl = `/moderation/verifications/${ID}/file`;
    const submission = {
      id: ID,
      proId: PRO.id,
      pro: personOf(PRO),
      status: 'pending',
      idType: 'pan',
      last4: '7085',
      fileUrl,
      fileType: 'application/pdf',
      createdAt: NOW,
    };
    const rejection = 'POST /moderation/verifications/:id/reject';
    const server = await renderApp({
      as: MODERATOR,
      replies: {
        'GET /moderation/verifications': ({ server }) =>
          pageOf(server.sent(rejection).length ? [] : [submission]),
        [`GET ${fileUrl}`]: Uint8Array.of(37, 80, 68, 70).buffer,
      },
    });
    await shown('PAN · •••• 7085');
    expect(server.sent(`GET ${fileUrl}`)).toEqual([]);
    await tap('View the ID');
    await tap('Open the PDF');
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect([mimeType, [...new File(uri).bytesSync()]]).toEqual(['application/pdf', [37, 80, 68, 70]]);

    await tap('Reject');
    await type('Reason, which they will see', 'Too dark');
    await agree('Reject');
    await shown('No IDs are waiting.');
    expect(bodies(server, rejection)).toEqual([{ reason: 'Too dark' }]);
    await waitFor(() => expect(new File(uri).exists).toBe(false));
  });

  test('signing out erases a file that is still held, and letting it go afterwards is harmless', async () => {
    const file = holdFile(new ArrayBuffer(4), 'image/jpeg');
    expect(new File(file.uri).exists).toBe(true);
    await endSession();
    expect(new File(file.uri).exists).toBe(false);
    expect(file.release).not.toThrow();
  });

  test('a report shows what was said, and removing it says first what will go', async () => {
    const report = {
      id: ID,
      kind: 'review',
      reason: 'abuse',
      details: null,
      status: 'open',
      reporter: personOf(PRO),
      target: personOf(HIRER),
      content: { text: 'Rude words', stars: 1, pictureUrls: [] },
      createdAt: NOW,
    };
    const replies = { 'GET /moderation/reports': pageOf([report]) };
    const server = await renderApp({ as: MODERATOR, screen: 'Reports', replies });
    expect(within(await screen.findByTestId('report')).getByText('Rude words')).toBeOnTheScreen();
    await tap('Remove content');
    await shown(/This review by Asha Rao is deleted for good/);
    expect(server.sent('POST /moderation/reports/:id/remove')).toEqual([]);
    await agree('Remove content');
    await waitFor(() => expect(server.sent('POST /moderation/reports/:id/remove')).toHaveLength(1));
  });

  test('someone found by name is suspended only with a reason', async () => {
    const replies = { 'GET /moderation/users': ({ input }) => pageOf(input.q ? [personOf(PRO)] : []) };
    const server = await renderApp({ as: MODERATOR, screen: 'People', replies });
    await shown('Nobody is suspended.');
    await type('Name, phone or e-mail', 'lakshmi');
    await tap('Suspend');
    await agree('Suspend');
    await type('Reason, which they will see', 'Threats');
    await agree('Suspend');
    await waitFor(() =>
      expect(bodies(server, 'POST /moderation/users/:id/suspend')).toEqual([{ reason: 'Threats' }]),
    );
  });
});
