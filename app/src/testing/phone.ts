import { act } from '@testing-library/react-native';

const networkListeners = new Set();
const appStateListeners = new Set();

const asNew = () => ({
  keychain: new Map(),
  keychainError: undefined,
  connected: true,
  locale: { languageCode: 'en', decimalSeparator: '.' },
  contactsPermission: { granted: false, canAskAgain: true },
  /** What the user answers when asked for contacts. */
  allowsContacts: true,
  /** Who is chosen in the picker: `{ phones, emails }`, or null to close it. */
  pickedContact: null,
  hasScreenLock: true,
  /** Whether the face, finger or passcode given is the owner's. */
  heldByOwner: true,
});

/** The parts of a phone that a test can change. */
export const phone = {
  ...asNew(),

  reset() {
    Object.assign(phone, asNew());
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

export const contacts = {
  getPermissionsAsync: jest.fn(async () => phone.contactsPermission),
  requestPermissionsAsync: jest.fn(async () => {
    const { granted, canAskAgain } = phone.contactsPermission;
    if (!granted && canAskAgain)
      phone.contactsPermission = { granted: phone.allowsContacts, canAskAgain: false };
    return phone.contactsPermission;
  }),
  Contact: {
    presentPicker: jest.fn(
      async () =>
        phone.pickedContact && {
          getPhones: async () => phone.pickedContact.phones.map((number) => ({ id: 'phone', number })),
          getEmails: async () => phone.pickedContact.emails.map((address) => ({ id: 'email', address })),
        },
    ),
  },
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => (phone.hasScreenLock ? 1 : 0)),
  authenticateAsync: jest.fn(async () =>
    phone.hasScreenLock && phone.heldByOwner
      ? { success: true }
      : { success: false, error: phone.hasScreenLock ? 'user_cancel' : 'not_enrolled' },
  ),
};
