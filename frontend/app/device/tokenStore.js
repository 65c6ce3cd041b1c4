import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN = 'token';
// The iOS keychain outlives an uninstall. This mark does not, so a token without it is a leftover.
const INSTALL_MARK = 'token-saved';

export async function readToken() {
  return (await AsyncStorage.getItem(INSTALL_MARK)) ? SecureStore.getItemAsync(TOKEN) : null;
}

export async function saveToken(token) {
  await SecureStore.setItemAsync(TOKEN, token);
  await AsyncStorage.setItem(INSTALL_MARK, 'yes');
}

export async function removeToken() {
  await AsyncStorage.removeItem(INSTALL_MARK);
  await SecureStore.deleteItemAsync(TOKEN);
}
