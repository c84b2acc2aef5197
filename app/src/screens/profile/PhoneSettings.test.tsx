import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { BackHandler, Linking, Platform } from 'react-native';
import { fakeServer } from '../../testing/fakeServer';
import { phone } from '../../testing/phone';
import { goTo, press, renderApp, startApp, type } from '../../testing/renderApp';

const LOCK = 'Lock the app';
const LOCKED = 'Your wallet is locked';
const CONTACTS = 'Use contacts';
const toggle = (name, checked) => screen.findByRole('switch', { name, checked });

async function turnLockOn() {
  fakeServer({ 'POST /users/lookup': { maskedName: 'Luis M.' } });
  await renderApp('Profile');
  await press(LOCK, 'switch');
  await toggle(LOCK, true);
}

async function restart() {
  screen.unmount();
  await startApp();
}

async function leaveFor(seconds) {
  await phone.setAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + seconds * 1000);
  await phone.setAppState('active');
  clock.mockRestore();
}

describe('the lock', () => {
  it('hides the wallet at the start until the owner unlocks it', async () => {
    await turnLockOn();
    phone.heldByOwner = false;
    await restart();
    await press('Unlock');
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
    await screen.findByTestId('balance:USD', { includeHiddenElements: true });
    expect(screen.queryByTestId('balance:USD')).not.toBeOnTheScreen();

    phone.heldByOwner = true;
    await press('Unlock');
    expect(await screen.findByTestId('balance:USD')).toBeOnTheScreen();
  });

  it('covers the wallet in the background, and asks nothing after a moment away', async () => {
    await turnLockOn();
    await phone.setAppState('background');
    expect(screen.queryByText('Your details')).not.toBeOnTheScreen();
    await leaveFor(0);
    expect(screen.getByText('Your details')).toBeOnTheScreen();
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  });

  it('locks after 30 seconds away, takes down an open sheet, and brings it back on unlocking', async () => {
    await turnLockOn();
    await goTo('Send');
    await type('Phone or e-mail', 'luis@example.com');
    await type('Amount', '40');
    await press('Continue');
    await screen.findByText('Send to Luis M.');

    phone.heldByOwner = false;
    await leaveFor(31);
    await leaveFor(0);
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
    expect(screen.queryByText('Send to Luis M.', { includeHiddenElements: true })).not.toBeOnTheScreen();

    phone.heldByOwner = true;
    await press('Unlock');
    expect(await screen.findByText('Send to Luis M.')).toBeOnTheScreen();
  });

  it('keeps the wallet out of the app switcher for as long as it is on', async () => {
    await turnLockOn();
    expect(phone.hiddenInSwitcher).toBe(true);
    await press(LOCK, 'switch');
    await waitFor(() => expect(phone.hiddenInSwitcher).toBe(false));
  });

  (Platform.OS === 'android' ? it : it.skip)(
    "leaves the app on Android's Back, and keeps the screen under it",
    async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
      await turnLockOn();
      phone.heldByOwner = false;
      await leaveFor(31);
      await phone.pressBack();
      expect(exitApp).toHaveBeenCalled();
      phone.heldByOwner = true;
      await press('Unlock');
      await toggle(LOCK, true);
    },
  );

  it('is turned off only by the owner', async () => {
    await turnLockOn();
    phone.heldByOwner = false;
    await press(LOCK, 'switch');
    expect(authenticateAsync).toHaveBeenCalledTimes(2);
    await toggle(LOCK, true);

    phone.heldByOwner = true;
    await press(LOCK, 'switch');
    await toggle(LOCK, false);
    expect(await AsyncStorage.getItem('wallet.lock.user-ana')).toBeNull();
  });

  it('does not shut the owner out once the phone has no screen lock', async () => {
    await turnLockOn();
    phone.hasScreenLock = false;
    await restart();
    expect(await screen.findByTestId('balance:USD')).toBeOnTheScreen();
  });

  it('can be left by signing out', async () => {
    await turnLockOn();
    phone.heldByOwner = false;
    await restart();
    await press('Sign out');
    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect(phone.keychain.size).toBe(0);
  });
});

describe('the contacts switch', () => {
  it('asks for the permission, and when off takes the picker out of Send', async () => {
    fakeServer();
    await renderApp('Profile');
    await press(CONTACTS, 'switch');
    await toggle(CONTACTS, true);
    await press(CONTACTS, 'switch');
    await toggle(CONTACTS, false);

    await goTo('Send');
    expect(screen.getByLabelText('Phone or e-mail')).toBeOnTheScreen();
    expect(screen.queryByText('Pick a contact')).not.toBeOnTheScreen();
  });

  it("opens the phone's settings after a denial, and follows what is chosen there", async () => {
    phone.contactsPermission = { granted: false, canAskAgain: false };
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    fakeServer();
    await renderApp('Profile');
    await screen.findByText(/Allow contacts in your phone’s settings/);
    await press(CONTACTS, 'switch');
    await waitFor(() => expect(openSettings).toHaveBeenCalled());

    phone.contactsPermission = { granted: true, canAskAgain: true };
    await phone.setAppState('active');
    expect(await toggle(CONTACTS, true)).toBeOnTheScreen();
  });
});
