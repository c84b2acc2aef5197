import { act } from '@testing-library/react-native';

const networkListeners = new Set();
const appStateListeners = new Set();

/** The parts of a phone that a test can change. */
export const phone = {
  keychain: new Map(),
  keychainError: undefined,
  connected: true,
  locale: { languageCode: 'en', decimalSeparator: '.' },

  reset() {
    phone.keychain.clear();
    phone.keychainError = undefined;
    phone.connected = true;
    phone.locale = { languageCode: 'en', decimalSeparator: '.' };
  },

  /** What the phone says of its network. Whether requests succeed is `server.reachable`. */
  async reportNetwork(isConnected) {
    phone.connected = isConnected;
    await act(async () => networkListeners.forEach((listener) => listener({ isConnected })));
  },

  async setAppState(state) {
    await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  },

  addAppStateListener(_event, listener) {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    networkListeners.add(listener);
    listener({ isConnected: phone.connected });
    return () => networkListeners.delete(listener);
  },
};

const unlessBroken = (work) =>
  jest.fn(async (...values) => {
    if (phone.keychainError) throw phone.keychainError;
    return work(...values);
  });

export const secureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: unlessBroken((key) => phone.keychain.get(key) ?? null),
  setItemAsync: unlessBroken((key, value) => void phone.keychain.set(key, value)),
  deleteItemAsync: unlessBroken((key) => void phone.keychain.delete(key)),
};
