import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { endSession } from '../app/api';
import { useQuestion } from '../app/components/confirm';
import { hideToast } from '../app/components/toast';
import { usePreferences } from '../app/device/preferences';
import { resetFakeCall } from './fakeCallTransport';
import './socketStandIn';

jest.mock('../app/providers/live/callTransport', () => require('./fakeCallTransport'));
beforeEach(resetFakeCall);

configure({ asyncUtilTimeout: 15_000 });

// The cache's week-long timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

afterEach(async () => {
  // Signing out first empties the cache while the app can still store that.
  await act(endSession);
  cleanup();
  hideToast();
  useQuestion.setState({ question: null });
  usePreferences.setState({ theme: 'system', language: 'en' });
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
