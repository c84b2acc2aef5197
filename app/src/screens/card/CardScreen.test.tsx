import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aCard } from '../../testing/people';
import { press, renderApp } from '../../testing/renderApp';

const NUMBER = '4000123456784242';
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

it('shows the details only while their sheet is open, copies the number, and stores neither', async () => {
  const details = { number: NUMBER, expiry: '04/31', securityCode: '917' };
  const server = fakeServer({ 'GET /card': aCard(), 'POST /card/reveal': details });
  await renderApp('Card');
  await press(/^Card details/);
  await press('Copy card number');
  expect(setStringAsync.mock.calls).toEqual([[NUMBER]]);
  for (const text of ['4000 1234 5678 4242', '04/31', '917'])
    expect(screen.getByText(text)).toBeOnTheScreen();

  await press('Close');
  expect(screen.queryByText(/4000/)).not.toBeOnTheScreen();
  await press(/^Card details/);
  await waitFor(() => expect(server.sent('POST /card/reveal')).toHaveLength(2));
  await waitFor(async () => expect(await stored()).toContain('issuer-1'));
  expect(await stored()).not.toContain(NUMBER);
});

it('shows what is owed, and why a purchase was declined', async () => {
  const decline = {
    amountMinor: 39900,
    merchant: 'Electronics',
    reason: 'FROZEN',
    at: new Date().toISOString(),
  };
  fakeServer({ 'GET /card': aCard({ owedMinor: 300 }), 'GET /card/declines': { items: [decline] } });
  await renderApp('Card');
  expect(await screen.findByText('You owe USD 3.00')).toBeOnTheScreen();
  expect(await screen.findByText('The card was frozen · Today')).toBeOnTheScreen();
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
  expect(screen.queryByText('Card details')).not.toBeOnTheScreen();
});
