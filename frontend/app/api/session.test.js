import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import { act, NO_REPLY, PRO, refuse, renderApp, screen, waitFor } from '../../test';
import { startStandIn } from '../../test/standIn';
import { saveToken } from '../device/tokenStore';
import { api, getToken, queryClient, refreshAll } from './index';
import { persistOptions, serializeCache } from './queryClient';
import { restoreSession } from './session';

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

describe('at start-up', () => {
  test('a secure store that throws leads to Welcome', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
    await renderApp({ as: PRO });
    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  });

  test('a token left in the keychain by an earlier install is dropped', async () => {
    await saveToken('old');
    await AsyncStorage.clear();
    await restoreSession();

    expect(getToken()).toBeNull();
    expect(await SecureStore.getItemAsync('token')).toBeNull();
  });
});

test('a 401 returns to Welcome and leaves nothing of the user on the device', async () => {
  const server = await renderApp({ as: PRO, screen: 'Profile' });
  await waitFor(async () => expect(await everythingStored()).toContain(PRO.name));
  Image.clearDiskCache.mockClear();

  server.reply('GET /me', refuse(401, 'signed_out'));
  await act(async () => refreshAll());

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  await waitFor(async () => expect(await everythingStored()).not.toContain(PRO.name));
  expect(queryClient.getQueryData(['/me/profile'])).toBeUndefined();
  expect(await SecureStore.getItemAsync('token')).toBeNull();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

describe('the idempotency key', () => {
  async function keysOf(attempts) {
    const server = startStandIn();
    for (const [body, reply] of attempts) {
      server.reply('POST /things', reply);
      await api.post('/things', body).catch(() => {});
    }
    return server.requests.map(({ headers }) => headers['Idempotency-Key']);
  }

  test('stays the same until the request gets an answer', async () => {
    const same = { title: 'Dinner' };
    const [lost, failed, answered, later] = await keysOf([
      [same, NO_REPLY],
      [same, refuse(503, 'unavailable')],
      [same, {}],
      [same, {}],
    ]);
    expect([failed, answered]).toEqual([lost, lost]);
    expect(later).not.toBe(lost);
  });

  test('changes with the request', async () => {
    const [first, second] = await keysOf([
      [{ title: 'Dinner' }, NO_REPLY],
      [{ title: 'Lunch' }, {}],
    ]);
    expect(second).not.toBe(first);
  });
});

describe('the stored cache', () => {
  const stored = (queries) => serializeCache({ clientState: { queries } });

  test('is written once after a burst of changes, and not while the tap is being answered', async () => {
    for (const timestamp of [1, 2, 3])
      persistOptions.persister.persistClient({ timestamp, clientState: { queries: [] } });
    await jest.advanceTimersByTimeAsync(100);
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1000);
    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
    expect(await persistOptions.persister.restoreClient()).toMatchObject({ timestamp: 3 });
  });

  test('holds the first four pages of a list', () => {
    const pages = Array.from({ length: 100 }, (_, page) => ({ items: [page] }));
    const { queries } = JSON.parse(stored([{ state: { data: { pages, pageParams: pages } } }])).clientState;
    expect(queries[0].state.data.pages).toEqual(pages.slice(0, 4));
  });

  test('keeps the newest replies within what Android can read back', () => {
    const replies = Array.from({ length: 50 }, (_, age) => ({
      queryKey: [age],
      state: { dataUpdatedAt: -age, data: 'क'.repeat(100_000) },
    }));
    const text = stored(replies.reverse());
    expect(new TextEncoder().encode(text).length).toBeLessThan(2_000_000);
    expect(JSON.parse(text).clientState.queries[0].queryKey).toEqual([0]);
  });
});
