import { screen, waitFor } from '@testing-library/react-native';
import { en } from '../../locales/en';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { accountList, anAccount, aQuote, aTransaction } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';

const TARGET = 'When 1 USD reaches';
const PAIR = { from: 'USD', to: 'MXN' };
const COMMON = {
  id: 'plan-1',
  status: 'active',
  currency: 'USD',
  fromAccountId: 'account-usd',
  createdAt: '2027-01-06T18:00:00.000Z',
};
const TARGET_PLAN = {
  ...COMMON,
  kind: 'targetRate',
  toCurrency: 'MXN',
  targetRate: '18.10000000',
  amountMinor: 20000,
  endsOn: '2027-02-05',
};
const PAYDAY_PLAN = {
  ...COMMON,
  kind: 'payday',
  toCurrency: 'USD',
  toAccountId: 'account-rent',
  percent: 25,
};

function serverWith(plan, replies = {}) {
  const server = fakeServer({
    'GET /accounts': accountList([anAccount(), anAccount({ id: 'account-rent', kind: 'sub', name: 'Rent' })]),
    'GET /transactions': { items: [aTransaction({ type: 'payroll', amountMinor: 91243 })] },
    'POST /plans/preview': { currency: 'USD', paysAtOnce: false, terms: ['The terms.'] },
    'POST /plans': plan,
    'GET /plans/{id}': plan,
    'PATCH /plans/{id}': plan,
    ...replies,
  });
  async function saved(button, route) {
    expect(await screen.findByText('The terms.')).toBeOnTheScreen();
    await press(button);
    await waitFor(() => expect(server.sent(route)).toHaveLength(1));
    return server.sent(route)[0].body;
  }
  return { saved };
}

describe('a target', () => {
  it('starts from the amount in Convert, and says what it would get', async () => {
    const { saved } = serverWith(TARGET_PLAN, { 'POST /fx/quote': aQuote() });
    await renderApp('Convert');
    await type('Amount to pay', '200');
    await press(/^Wait for a better rate/);
    expect(await screen.findByDisplayValue('18.00')).toBeOnTheScreen();
    expect(screen.getByText(en.convert.chart.empty)).toBeOnTheScreen();
    await type(TARGET, '18.1');
    expect(screen.getByText('1.6% above now.')).toBeOnTheScreen();
    expect(screen.getByTestId('line:You get at least')).toHaveTextContent(/MXN 3,620\.00/);
    expect(screen.getByTestId('line:More than today')).toHaveTextContent(/MXN 56\.00/);

    await press('Convert USD 200.00 at 18.10');
    expect(await saved('Start plan', 'POST /plans')).toEqual({
      kind: 'targetRate',
      fromAccountId: 'account-usd',
      toCurrency: 'MXN',
      targetRate: '18.10000000',
      amountMinor: 20000,
    });
  });

  it('is changed to one that only tells', async () => {
    const { saved } = serverWith(TARGET_PLAN);
    await renderApp('Rate', { ...PAIR, planId: 'plan-1' });
    await press('Just tell me', 'radio');
    await press('Tell me at 18.10');
    expect(await saved('Save', 'PATCH /plans/{id}')).toMatchObject({ amountMinor: null });
  });

  it('warns of one that is met already, refuses one that is no rate, and drops a refusal once it changes', async () => {
    serverWith(TARGET_PLAN, { 'POST /plans/preview': refusal('WALLET_HELD') });
    await renderApp('Rate', PAIR);
    await screen.findByDisplayValue('18.00');
    await type(TARGET, '17.82');
    expect(screen.getByText(en.convert.target.met)).toBeOnTheScreen();
    await screen.findByText(en.errors.codes.WALLET_HELD);

    await type(TARGET, '1,800');
    expect(screen.getByText(en.convert.target.invalid)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set a target' })).toBeDisabled();
    expect(screen.queryByText(en.errors.codes.WALLET_HELD)).not.toBeOnTheScreen();
  });
});

describe('a payday plan', () => {
  it('takes a percentage, shown on the last pay and rounded down', async () => {
    const { saved } = serverWith(PAYDAY_PLAN);
    await renderApp('PaydayPlan', { toCurrency: 'MXN' });
    await type('Amount', '1000');
    expect(await screen.findByText(en.convert.payday.tooMuch)).toBeOnTheScreen();
    await press('A percentage', 'radio');
    await type('Percentage of your pay', '101');
    expect(screen.getByRole('button', { name: 'Review plan' })).toBeDisabled();
    await type('Percentage of your pay', '25');
    expect(screen.getByTestId('line:The plan takes')).toHaveTextContent(/USD 228\.10/);
    expect(screen.getByTestId('line:You get about')).toHaveTextContent(/MXN 4,064\.74/);

    await press('Rent · USD', 'radio');
    await press('Review plan');
    expect(await saved('Start plan', 'POST /plans')).toEqual({
      kind: 'payday',
      toAccountId: 'account-rent',
      amountMinor: null,
      percent: 25,
    });
  });

  it('is changed from a percentage to an amount, and keeps its account', async () => {
    const { saved } = serverWith(PAYDAY_PLAN);
    await renderApp('PaydayPlan', { planId: 'plan-1' });
    await press('An amount', 'radio');
    await type('Amount', '300');
    await press('Review plan');
    expect(await saved('Save', 'PATCH /plans/{id}')).toMatchObject({
      toAccountId: 'account-rent',
      amountMinor: 30000,
      percent: null,
    });
  });

  it('that has ended has no form', async () => {
    serverWith({ ...PAYDAY_PLAN, status: 'ended' });
    await renderApp('PaydayPlan', { planId: 'plan-1' });
    expect(await screen.findByText(en.errors.codes.PLAN_ENDED)).toBeOnTheScreen();
  });
});
