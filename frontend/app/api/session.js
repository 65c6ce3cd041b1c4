import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { create } from 'zustand';
import { removeLocalCopies } from '../device/localFile';
import { PREFERENCES_KEY } from '../device/preferences';
import { readToken, removeToken, saveToken } from '../device/tokenStore';
import { queryClient } from './queryClient';

export const ME_KEY = ['/me'];

const useSession = create(() => ({ token: null, receipt: null }));

export const useToken = () => useSession((session) => session.token);
export const getToken = () => useSession.getState().token;

/** `{ purgeAt }` or `{ erased }`, after a session that ended in a deletion. It is held in memory only. */
export const useReceipt = () => useSession((session) => session.receipt);
export const forgetReceipt = () => useSession.setState({ receipt: null });

async function clearStorage() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== PREFERENCES_KEY));
}

/** One store failing must not stop the others from being emptied. */
function forgetUser() {
  queryClient.clear();
  return Promise.allSettled([
    removeToken(),
    clearStorage(),
    removeLocalCopies(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

export async function restoreSession() {
  const token = await readToken().catch(() => null);
  if (!token) await forgetUser();
  useSession.setState({ token });
}

export async function startSession({ token, user }) {
  await forgetUser();
  // If the secure store fails, the sign-in still holds until the app is closed.
  await saveToken(token).catch(() => {});
  queryClient.setQueryData(ME_KEY, user);
  useSession.setState({ token });
}

/** Shows `receipt` or else Welcome, and leaves nothing of the user on the device. It does not call the server. */
export async function endSession(receipt = null) {
  if (getToken()) useSession.setState({ token: null, receipt });
  await forgetUser();
}
