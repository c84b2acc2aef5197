import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { phone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () => require('./phone').netInfo);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://wallet.test' } } }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getLocales: () => [require('./phone').phone.locale] }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-print', () => require('./phone').print);
jest.mock('expo-file-system', () => require('./phone').fileSystem);
jest.mock('expo-screen-capture', () => require('./phone').screenCapture);
jest.mock('expo-contacts/legacy', () => require('./phone').legacyContacts);
jest.mock('../device/modals', () => require('./phone').modals);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-contacts', () => require('./phone').contacts);
jest.mock('expo-local-authentication', () => require('./phone').localAuthentication);
jest.mock('socket.io-client', () => ({ io: require('./fakeServer').fakeIo }));

// The date starts on one morning, so that no test meets a midnight. Timers stay real.
jest.useFakeTimers({
  now: new Date(2027, 0, 6, 9),
  advanceTimers: true,
  doNotFake: [
    ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'clearImmediate'],
    ...['requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback'],
    ...['nextTick', 'queueMicrotask', 'hrtime', 'performance'],
  ],
});

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  phone.reset();
  AppState.addEventListener = phone.addAppStateListener;
  BackHandler.addEventListener = phone.addBackListener;
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

// Tests run the whole app on real timers, so its own timers draw outside `act`. Every other complaint is shown.
const complain = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act')) complain(message, ...rest);
};
