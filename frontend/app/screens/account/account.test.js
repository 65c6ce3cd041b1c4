import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import {
  fireEvent,
  HIRER,
  NO_REPLY,
  PRO,
  PROFILE,
  refuse,
  renderApp,
  screen,
  setOnline,
  waitFor,
} from '../../../test';
import { readToken } from '../../device/tokenStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// A press gives back its handler's promise, which may be waiting for the next press.
const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const leaving = (user) => ({ ...user, status: 'deleted', deletionRequestedAt: new Date().toISOString() });

describe('deleting the account', () => {
  async function confirmDeletion() {
    await sees('2 open jobs close.');
    await press('Delete my account');
    await press('Yes, delete it');
  }

  test("says what happens with the user's own counts, and leaves out those that are 0", async () => {
    await renderApp({ as: HIRER, screen: 'DeleteAccount' });
    for (const line of ['1 hire is cancelled.', 'On 20 January 2027', '4 chats are erased for both sides.'])
      await sees(line);
    expect(screen.queryByText(/application|photo/)).toBeNull();
  });

  test('shows a receipt, and leaves no token, replies or pictures on the device', async () => {
    const server = await renderApp({ as: HIRER, screen: 'DeleteAccount' });
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Remove my reviews too' }));
    Image.clearDiskCache.mockClear();
    await confirmDeletion();

    await sees('Your account is now hidden');
    expect(server.sent('POST /me/deletion').map(({ body }) => body)).toEqual([{ removeReviews: true }]);
    expect(await readToken()).toBeNull();
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
      HIRER.name,
    );
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test('sends nothing unless it is confirmed', async () => {
    const server = await renderApp({ as: HIRER, screen: 'DeleteAccount' });
    await sees('2 open jobs close.');
    await press('Delete my account');
    await press('Cancel');
    expect(server.sent('POST /me/deletion')).toEqual([]);
  });

  test('gives no receipt when the server did not answer', async () => {
    await renderApp({ as: HIRER, screen: 'DeleteAccount', replies: { 'POST /me/deletion': NO_REPLY } });
    await confirmDeletion();
    await sees('You are offline. Connect and try again.');
    expect(await readToken()).toBe('stand-in');
  });

  test('shows the receipt that comes with the refusal of a second try, and then Welcome', async () => {
    const receipt = { purgeAt: '2027-01-20T06:00:00.000Z' };
    const replies = { 'POST /me/deletion': refuse(401, 'signed_out', { params: { receipt } }) };
    await renderApp({ as: HIRER, screen: 'DeleteAccount', replies });
    await confirmDeletion();
    await sees('Your account is now hidden');
    await press('Done');
    await sees('Send code');
  });
});

describe('signing in to an account that is being deleted', () => {
  test('restores nothing until Restore is pressed', async () => {
    const server = await renderApp({ as: leaving(HIRER) });
    await sees('Your account is being deleted');
    expect(server.sent('POST /me/deletion/restore')).toEqual([]);
    await press('Restore my account');
    expect(await screen.findByLabelText('Account')).toBeOnTheScreen();
  });

  test('can erase it now', async () => {
    await renderApp({ as: leaving(PRO) });
    await press('Erase now');
    await press('Yes, erase it');
    await sees('Your account has been erased');
  });

  test('offers no Restore once its date has passed', async () => {
    await renderApp({ as: { ...leaving(PRO), deletionRequestedAt: '2020-01-01T06:00:00.000Z' } });
    await sees('Do not want to wait?');
    expect(screen.queryByText('Restore my account')).toBeNull();
  });
});

describe('Download my data', () => {
  test('fetches the file with the token and opens the share sheet', async () => {
    const download = jest
      .spyOn(File, 'downloadFileAsync')
      .mockResolvedValue({ uri: 'file:///cache/data.json' });
    await renderApp({ as: HIRER, screen: 'Settings' });
    await press(/Download my data/);

    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith('file:///cache/data.json', expect.anything()),
    );
    const [url, , { headers }] = download.mock.calls[0];
    expect([url, headers]).toEqual([
      expect.stringMatching(/\/me\/export$/),
      { Authorization: 'Bearer stand-in' },
    ]);
  });

  test('says so when it fails, or when the phone is offline', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('UnableToDownload'));
    await renderApp({ as: HIRER, screen: 'Settings' });
    await press(/Download my data/);
    await sees(/could not be downloaded/);
    await setOnline(false);
    await press(/Download my data/);
    await sees('You are offline. Connect and try again.');
  });
});

test('a verified professional is warned before a new name costs the badge', async () => {
  const verified = { ...PROFILE, verified: true, verification: 'verified' };
  const server = await renderApp({
    as: PRO,
    screen: 'EditAccount',
    replies: { 'GET /me/profile': verified },
  });
  await sees(/removes your “ID checked” badge/);
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Lakshmi K. Iyer');
  await press('Save');
  await sees('Change your name?');
  expect(server.sent('PUT /me')).toEqual([]);

  await press('Change name');
  await waitFor(() => expect(server.user.name).toBe('Lakshmi K. Iyer'));
});

test('an e-mail that belongs to another account is refused', async () => {
  const replies = { 'PUT /me/contact': refuse(409, 'contact_taken') };
  await renderApp({ as: HIRER, screen: 'ChangeContact', params: { channel: 'email' }, replies });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'asha@example.com');
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await press('Save');
  await sees('This belongs to another account.');
});

test('a suspended user is told why', async () => {
  await renderApp({ as: { ...PRO, status: 'suspended', suspensionReason: 'Abusive messages' } });
  await sees('Abusive messages');
  await sees('Write to Support');
});
