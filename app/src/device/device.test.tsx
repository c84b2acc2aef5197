import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { phone } from '../testing/phone';
import { announce } from './announce';
import { addressBook } from './contacts';
import { DateInput } from './DateInput';
import { onBackground, onForeground } from './foreground';
import { GestureRoot } from './GestureRoot';
import { deviceDecimalSeparator, deviceLanguage } from './locale';
import { screenLock } from './screenLock';
import { sharePdf } from './sharePdf';
import { startStopwatch } from './stopwatch';
import { tokenStore } from './tokenStore';

const onIos = Platform.OS === 'ios';

it('announce speaks on iOS only, as Android reads live regions', () => {
  announce('Copied');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(onIos ? [['Copied']] : []);
});

it.each([
  [true, 'granted'],
  [false, 'blocked'],
])('contacts can be asked for, and a user who allows them: %s', async (allows, access) => {
  phone.allowsContacts = allows;
  expect(await addressBook.access()).toBe('askable');
  expect(await addressBook.askForAccess()).toBe(access);
  expect(await addressBook.access()).toBe(access);
});

it('contacts gives the filled-in details of the one picked, or nothing', async () => {
  expect(await addressBook.pick()).toBeUndefined();
  phone.pickedContact = { phones: ['312 555 0101', undefined], emails: ['', 'luis@example.com'] };
  expect(await addressBook.pick()).toEqual({ phones: ['312 555 0101'], emails: ['luis@example.com'] });
});

it('DateInput gives a calendar date, from a dialog that Android opens by a call', async () => {
  const onChange = jest.fn();
  render(
    <DateInput label="Born" value="1988-04-19" valueText="" language="en" onChange={onChange} style={{}} />,
  );
  const picker = () => screen.UNSAFE_queryByType('DateTimePicker');
  fireEvent.press(screen.getByRole('button', { name: 'Born' }));
  await act(async () =>
    (onIos ? picker().props : DateTimePickerAndroid.open.mock.calls[0][0]).onValueChange(
      {},
      new Date(1990, 11, 31, 23, 30),
    ),
  );
  expect(onChange.mock.calls).toEqual([['1990-12-31']]);
  expect(picker() !== null).toBe(onIos);
});

it('foreground tells leaving from returning, ignores a system prompt, and stops', async () => {
  const seen = [];
  const stops = [onForeground(() => seen.push('back')), onBackground(() => seen.push('left'))];
  for (const state of ['inactive', 'background', 'active']) await phone.setAppState(state);
  stops.forEach((stop) => stop());
  await phone.setAppState('background');
  expect(seen).toEqual(['left', 'back']);
});

it("GestureRoot is the gesture library's root", () => {
  expect(GestureRoot).toBe(GestureHandlerRootView);
});

it.each([
  ['es', ',', 'es', ','],
  ['fr', '٫', 'en', '.'],
])('locale reads a phone set to %s', (languageCode, decimalSeparator, ...expected) => {
  phone.locale = { languageCode, decimalSeparator };
  expect([deviceLanguage(), deviceDecimalSeparator()]).toEqual(expected);
});

it('screenLock counts a passcode, leaves it as the fallback, and takes a cancel as a no', async () => {
  expect(await screenLock.isSet()).toBe(true);
  expect(await screenLock.confirmOwner('Unlock', 'Cancel')).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', cancelLabel: 'Cancel' });
  phone.heldByOwner = false;
  expect(await screenLock.confirmOwner('Unlock', 'Cancel')).toBe(false);
  phone.hasScreenLock = false;
  expect(await screenLock.isSet()).toBe(false);
});

it('sharePdf shares the printed page under a name that people can read', async () => {
  await sharePdf('<p>Paid</p>', 'Receipt 7K4Q/92MD');
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Paid</p>' });
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Print/Receipt 7K4Q 92MD.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('stopwatch counts a sleep, and is not wound back with the clock', () => {
  const steady = jest.spyOn(performance, 'now').mockReturnValue(0);
  const wall = jest.spyOn(Date, 'now').mockReturnValue(0);
  const elapsedMs = startStopwatch();
  const readings = [
    [1_000, 60_000],
    [2_000, -60_000],
    [90_000, -60_000],
  ].map(([steadyMs, wallMs]) => {
    steady.mockReturnValue(steadyMs);
    wall.mockReturnValue(wallMs);
    return elapsedMs();
  });
  [steady, wall].forEach((clock) => clock.mockRestore());
  expect(readings).toEqual([60_000, 60_000, 90_000]);
});

it('tokenStore keeps the token in the keychain until it is removed', async () => {
  await tokenStore.save('token-ana');
  expect([...phone.keychain.values(), await tokenStore.read()]).toEqual(['token-ana', 'token-ana']);
  await tokenStore.remove();
  expect(await tokenStore.read()).toBeNull();
});
