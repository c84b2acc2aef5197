import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../testing/fakeServer';
import { aUser } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

it('shows the phone number in groups', async () => {
  fakeServer({ 'GET /me': aUser({ phone: '+13122010101' }) });
  await renderApp('Profile');
  expect(await screen.findByText('+1 312 201 0101')).toBeOnTheScreen();
});
