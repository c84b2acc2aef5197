import { screen } from '@testing-library/react-native';
import { fakeServer } from '../testing/fakeServer';
import { aCard } from '../testing/people';
import { aPayee, aUser } from '../testing/records';
import { goTo, renderApp } from '../testing/renderApp';

const payee = aPayee();
const open = (walletStatus, replies = {}) => {
  fakeServer({ 'GET /me': aUser({ walletStatus }), 'GET /payees': { items: [payee] }, ...replies });
  return renderApp();
};

it('tells of a hold wherever a payment starts, and not on Convert, which goes on', async () => {
  const HELD = 'Payments from your wallet are on hold';
  await open('held');
  for (const route of ['Card', 'Move', 'Bills', 'PayBill', 'Send', 'Mexico']) {
    await goTo(route, { payeeId: payee.id });
    expect(await screen.findByText(HELD)).toBeOnTheScreen();
  }
  await goTo('Convert');
  await screen.findByLabelText('Amount to pay');
  expect(screen.queryByText(HELD)).not.toBeOnTheScreen();
});

it('offers a closed wallet no form, and does not say that it still holds money', async () => {
  await open('closed', { 'GET /card': aCard({ status: 'closed' }) });
  for (const route of ['Card', 'Move', 'Bills', 'PayBill', 'Send', 'Request', 'Convert', 'PaydayPlan']) {
    await goTo(route, { payeeId: payee.id });
    expect(await screen.findByText('This wallet is closed')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^(Continue|Confirm|Review|Add payee|New plan)/ }),
    ).toBeNull();
    expect(screen.queryByText(/still in your wallet/)).toBeNull();
  }
});
