import { screen, waitFor } from '@testing-library/react-native';
import { anAutopay, aStanding } from '../../testing/bills';
import { fakeServer } from '../../testing/fakeServer';
import { aBill, aPayee } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';

const PREVIEW = 'POST /plans/preview';
const preview = {
  currency: 'MXN',
  paysAtOnce: false,
  businessDaysBeforeDue: 3,
  terms: ['Stop it at any time.'],
};
const monthly = anAutopay({ kind: 'scheduledBill', amountMinor: 50000, date: '2020-01-31', monthly: true });

/** A server that holds one plan, or none, and changes it as it is told. */
function serverWith(first, replies?) {
  let plan = first;
  const change = (changes) => (plan = { ...plan, ...changes });
  return fakeServer({
    'GET /payees': { items: [aPayee()] },
    'GET /payees/{id}/due': aStanding({ recentBillsMinor: [52000, 47000] }),
    'GET /plans': () => ({ items: plan && plan.status !== 'ended' ? [plan] : [] }),
    [PREVIEW]: preview,
    'GET /plans/{id}': () => plan,
    'GET /plans/{id}/runs': { items: [] },
    'POST /plans': ({ body }) => change(anAutopay(body)),
    'PATCH /plans/{id}': ({ body }) => change(body),
    'POST /plans/{id}/skip': () => change({ skipsNext: true }),
    'DELETE /plans/{id}': () => change({ status: 'ended', endedBecause: 'user' }),
    ...replies,
  });
}

it('turns autopay on, says on the button that it pays at once, and turns it off only after asking', async () => {
  const now = { ...preview, paysAtOnce: true, nextDate: '2099-01-01', nextAmountMinor: 50000 };
  const server = serverWith(undefined, {
    [PREVIEW]: ({ body }) =>
      body.maxMinor < 50000 ? { ...preview, waiting: { reason: 'aboveMaximum' } } : now,
  });
  await renderApp('PayBill', { payeeId: 'payee-cfe' });
  await press('Autopay', 'switch');
  await screen.findByText(/^Recent bills were 470.00 to 520.00/);
  expect(screen.getByLabelText('Pay each bill up to')).toHaveDisplayValue('800.00');
  await type('Pay each bill up to', '400');
  expect(screen.getByRole('button', { name: 'Turn on autopay' })).toBeDisabled();
  await screen.findByText('The bill is above your maximum.');

  await type('Pay each bill up to', '900');
  await screen.findByText('Stop it at any time.');
  await press('Turn on and pay MXN 500.00');
  await screen.findByText('Up to MXN 900.00, from Main');
  expect(server.sent('POST /plans')).toMatchObject([
    { body: { kind: 'autopay', payeeId: 'payee-cfe', accountId: 'account-usd', maxMinor: 90000 } },
  ]);

  await press('Autopay', 'switch');
  expect(server.sent('DELETE /plans/{id}')).toEqual([]);
  await press('Yes, end it');
  expect(await screen.findByRole('switch', { name: 'Autopay', checked: false })).toBeOnTheScreen();
});

it('schedules the amount on screen for Pay by, every month', async () => {
  const payBy = new Date(Date.now() + 9 * 86_400_000).toISOString().slice(0, 10);
  const server = serverWith(undefined, { 'GET /payees/{id}/due': aStanding({ payBy }) });
  await renderApp('PayBill', { payeeId: 'payee-cfe' });
  await type('Amount', '320');
  await press(/^Pay on another day/);
  await press('Every month', 'radio');
  await press('Schedule payment');
  await screen.findByText('MXN 320.00 every month, from Main');
  expect(server.sent('POST /plans')).toMatchObject([
    { body: { kind: 'scheduledBill', date: payBy, monthly: true } },
  ]);
});

it("changes a monthly plan's amount and leaves its day of the month alone", async () => {
  const server = serverWith(monthly);
  await renderApp('Plan', { id: 'plan-1' });
  await press('Change');
  await type('Amount', '600');
  await press('Save changes');
  await screen.findByText('MXN 600.00 every month, from Main');
  expect(server.sent('PATCH /plans/{id}')[0].body).toEqual({
    accountId: 'account-usd',
    amountMinor: 60000,
    monthly: true,
  });
});

it('pauses, resumes, skips and ends a plan', async () => {
  serverWith(anAutopay());
  await renderApp('Plans');
  await press(/^Autopay CFE · Mamá/);
  await screen.findByText('Pays MXN 500.00 on Jan 7, 2099');
  await press(/^Pause/);
  await screen.findByText('It does nothing until you resume it');
  await press(/^Resume/);
  await press('Skip the next one');
  await press('Yes, skip it');
  await screen.findByText('It skips the next one, then goes on');
  await press('End this plan');
  await press('Yes, end it');
  await screen.findByText('You ended this plan');
  await waitFor(() => expect(screen.queryByText('Change')).not.toBeOnTheScreen());
});

it('says why a plan waits, and what each past run did', async () => {
  const waiting = { reason: 'funds', short: { amountMinor: 1200, currency: 'USD' } };
  const items = [
    { id: 'a', outcome: 'missed', reason: 'maybePaid', date: '2020-02-07' },
    { id: 'b', outcome: 'paid', date: '2020-01-07', transaction: aBill({ status: 'completed' }) },
  ];
  serverWith(anAutopay({ waiting }), { 'GET /plans/{id}/runs': { items } });
  await renderApp('Plan', { id: 'plan-1' });
  expect(await screen.findByText(/^The account is USD 12.00 short/)).toBeOnTheScreen();
  expect(await screen.findByText('Feb 7, 2020 · This bill may already be paid.')).toBeOnTheScreen();
  expect(screen.getByLabelText('CFE · Mamá · Jan 7, 2020 · −USD 28.06 · Completed')).toBeOnTheScreen();
});

it('lists plans of all four kinds', async () => {
  const exchange = { status: 'active', currency: 'USD', fromAccountId: 'account-usd', toCurrency: 'MXN' };
  const target = { ...exchange, kind: 'targetRate', targetRate: '18.10000000', endsOn: '2099-02-06' };
  const items = [
    anAutopay(),
    { ...monthly, id: 'monthly', status: 'paused' },
    { ...exchange, id: 'share', kind: 'payday', percent: 25 },
    { ...target, id: 'order', amountMinor: 20000 },
    { ...target, id: 'alert' },
  ];
  fakeServer({ 'GET /plans': { items } });
  await renderApp('Plans');
  for (const label of [
    'Autopay CFE · Mamá · Up to MXN 800.00, from Main · Jan 7, 2099',
    'CFE · Mamá · MXN 500.00 every month, from Main · Paused',
    '25% of pay to MXN · Every payday',
    'USD 200.00 at 18.10 · USD to MXN · 1.6% to go · Until Feb 6, 2099',
    'Tell me at 18.10 · USD to MXN · 1.6% to go · Until Feb 6, 2099',
  ])
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});
