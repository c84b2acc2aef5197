import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { saveSession } from '../../state/savedSession';
import { fakeServer, noReply, refusal } from '../../testing/fakeServer';
import { aUser } from '../../testing/records';
import { press, startApp, type } from '../../testing/renderApp';

const picker = () => screen.UNSAFE_queryByType('DateTimePicker');

async function openEnrollment(reply) {
  const server = fakeServer({
    'GET /me': refusal('NOT_ENROLLED'),
    'POST /enroll': () => {
      if (typeof reply === 'function') return reply();
      server.replies['GET /me'] = reply;
      return reply;
    },
  });
  await saveSession({ token: 'token-ana', userId: 'user-ana', enrolled: false });
  await startApp();
  return server;
}

async function fillIn(pickedAt = new Date(1988, 3, 19, 12)) {
  await type('Employer code', 'DEMO');
  await type('Employee ID', '00101');
  await press('Date of birth');
  await act(async () =>
    (picker()?.props ?? DateTimePickerAndroid.open.mock.lastCall[0]).onValueChange({}, pickedAt),
  );
  await press('State: Choose');
  await type('Search', 'illi');
  await press('Illinois', 'radio');
  await type('Phone number', '3125550142');
}

afterEach(() => setTimeZone());

it.each([
  ['Pacific/Pago_Pago', -11, 23],
  ['Pacific/Kiritimati', 14, 0],
])('sends the day of birth that was picked in %s', async (zone, utcOffset, hour) => {
  setTimeZone(zone);
  expect(new Date(1998, 3, 19).getTimezoneOffset()).toBe(-utcOffset * 60);
  const server = await openEnrollment(aUser());
  await fillIn(new Date(1998, 3, 19, hour));
  expect(screen.getByText('Apr 19, 1998')).toBeOnTheScreen();
  expect(picker()?.props.value.getDate()).toBe(Platform.OS === 'ios' ? 19 : undefined);
  await press('Open my wallet');

  await screen.findByTestId('balance:USD');
  expect(server.sent('POST /enroll')[0].body).toEqual({
    employerCode: 'DEMO',
    employeeId: '00101',
    dob: '1998-04-19',
    residenceCountry: 'US',
    residenceState: 'IL',
    phone: '(312) 555-0142',
  });
});

it('marks what is missing and sends nothing', async () => {
  const server = await openEnrollment(aUser());
  await press('Open my wallet');
  expect(screen.getByText('Choose your date of birth.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the state where you live.')).toBeOnTheScreen();
  expect(server.sent('POST /enroll')).toEqual([]);
});

it.each([
  ['1 312 555 0142', '13125550142'],
  ['+52 55 1234 5678', '+525512345678'],
])('keeps every digit of the pasted number %s', async (pasted, kept) => {
  await openEnrollment(aUser());
  await type('Phone number', pasted);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(kept);
});

it('repeats the key after no reply, and changes it after a refusal', async () => {
  const server = await openEnrollment(noReply);
  await fillIn();
  await press('Open my wallet');
  server.replies['POST /enroll'] = refusal('NOT_ELIGIBLE');
  await press('Open my wallet');
  expect(await screen.findByText('Not eligible: your employer is not enrolled')).toBeOnTheScreen();
  await press('Open my wallet');

  const [first, second, third] = server.sent('POST /enroll').map(({ key }) => key);
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

it('opens the wallet by itself when the reply was lost', async () => {
  const server = await openEnrollment(() => {
    Object.assign(server.replies, {
      'GET /me': aUser(),
      'POST /enroll': aUser(),
      'GET /operations/{key}': { status: 200 },
    });
    return noReply();
  });
  await fillIn();
  await press('Open my wallet');
  await screen.findByTestId('balance:USD');
  expect(new Set(server.sent('POST /enroll').map(({ key }) => key)).size).toBe(1);
});

it('opens the wallet after a restart, if the server has enrolled the user', async () => {
  fakeServer();
  await saveSession({ token: 'token-ana', userId: 'user-ana', enrolled: false });
  await startApp();
  expect(await screen.findByTestId('balance:USD')).toBeOnTheScreen();
});
