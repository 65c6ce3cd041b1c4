import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { endSession } from '../app/api';
import { resetFakeCall } from './fakeCallTransport';
import './socketStandIn';
import { resetStores } from './stores';

jest.mock('zustand', () => require('./stores'));
jest.mock('../app/providers/live/callTransport', () => require('./fakeCallTransport'));
beforeEach(resetFakeCall);

// These are on the tests' clock, which moves only while a test waits.
const PATIENCE_MS = 5000;
const BETWEEN_TESTS_MS = 60_000;

configure({ asyncUtilTimeout: PATIENCE_MS });

afterEach(async () => {
  cleanup();
  // What the app left on a timer must happen before the device is wiped. The cache's last write is one:
  // landing later, it would hand this test's replies to the next.
  await jest.advanceTimersByTimeAsync(BETWEEN_TESTS_MS);
  await endSession();
  resetStores();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
