import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aCard } from '../../testing/people';
import { press, renderApp } from '../../testing/renderApp';

const NUMBER = '4000123456784242';
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

it('asks for the number at each copy, and neither shows nor stores it', async () => {
  const server = fakeServer({ 'GET /card': aCard(), 'POST /card/reveal': { number: NUMBER } });
  await renderApp('Card');
  await press('Copy card number');
  await press(/Copied|Copy card number/);

  await waitFor(() => expect(setStringAsync.mock.calls).toEqual([[NUMBER], [NUMBER]]));
  expect(server.sent('POST /card/reveal')).toHaveLength(2);
  expect(screen.queryByText(/4000/)).not.toBeOnTheScreen();
  await waitFor(async () => expect(await stored()).toContain('issuer-1'));
  expect(await stored()).not.toContain(NUMBER);
});

it('does not show a freeze that failed as done', async () => {
  fakeServer({ 'GET /card': aCard(), 'PATCH /card': refusal('UNAVAILABLE') });
  await renderApp('Card');
  await press('Freeze card', 'switch');
  expect(await screen.findByText(/not available right now/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Freeze card' })).not.toBeChecked();
});

it('offers neither freezing nor the number of a closed card', async () => {
  fakeServer({ 'GET /card': aCard({ status: 'closed' }) });
  await renderApp('Card');
  expect(await screen.findByText('This card is closed.')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  expect(screen.queryByText('Copy card number')).not.toBeOnTheScreen();
});
