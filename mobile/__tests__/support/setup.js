const { notifyManager, onlineManager, timeoutManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');
const { NativeModules } = require('react-native');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

// NetInfo and Firebase run their own JavaScript: online, in a build given no Firebase files.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
NativeModules.NativeRNFBTurboApp = {
  NATIVE_FIREBASE_APPS: [],
  addListener() {},
  removeListeners() {},
};

// Hermes has none of these, so the app must do without them here too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;

configure({ asyncUtilTimeout: 30_000 });
notifyManager.setNotifyFunction((notify) => act(notify));
// The cache's five-minute timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  setInterval: (run, delay) => setInterval(run, delay).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(async () => {
  jest.clearAllMocks();
  onlineManager.setOnline(true);
  await standIn.travel(Date.now());
});
