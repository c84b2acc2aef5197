import { act } from '@testing-library/react-native';

const networkListeners = new Set();
const appStateListeners = new Set();
const backListeners = new Set();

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
  hiddenInSwitcher: false,
  files: new Set(),
  /** As a list, it holds what waits for a closed sheet to be gone. */
  dismissals: undefined,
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

  /** Android's Back. Says whether the app took it. */
  async pressBack() {
    let taken;
    await act(async () => void (taken = [...backListeners].reverse().some((listener) => listener())));
    return taken;
  },

  addBackListener(_event, listener) {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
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
};

export const legacyContacts = {
  presentContactPickerAsync: jest.fn(
    async () =>
      phone.pickedContact && {
        phoneNumbers: phone.pickedContact.phones.map((number) => ({ number })),
        emails: phone.pickedContact.emails.map((email) => ({ email })),
      },
  ),
};

export const print = {
  printToFileAsync: jest.fn(async () => {
    const uri = 'file:///cache/Print/0a1b2c3d.pdf';
    phone.files.add(uri);
    return { uri };
  }),
};

class Path {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get exists() {
    return [...phone.files].some((uri) => uri.startsWith(this.uri));
  }
  delete() {
    phone.files = new Set([...phone.files].filter((uri) => !uri.startsWith(this.uri)));
  }
  async move({ uri }) {
    this.delete();
    phone.files.add((this.uri = uri));
  }
}

export const fileSystem = { File: Path, Directory: Path, Paths: { cache: 'file:///cache' } };

export const screenCapture = {
  enableAppSwitcherProtectionAsync: jest.fn(async () => void (phone.hiddenInSwitcher = true)),
  disableAppSwitcherProtectionAsync: jest.fn(async () => void (phone.hiddenInSwitcher = false)),
  preventScreenCaptureAsync: jest.fn(async () => void (phone.hiddenInSwitcher = true)),
  allowScreenCaptureAsync: jest.fn(async () => void (phone.hiddenInSwitcher = false)),
};

export const modals = {
  afterDismissal: (proceed) => (phone.dismissals ? phone.dismissals.push(proceed) : proceed()),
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
