import { screen } from '@testing-library/react-native';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { accountList, anAccount } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';

const RENT = anAccount({ id: 'account-rent', kind: 'sub', name: 'Rent', balanceMinor: 0 });
const aPaydayPlan = (percent, toAccountId) => ({
  id: `plan-${percent}`,
  kind: 'payday',
  status: 'active',
  currency: 'USD',
  fromAccountId: 'account-usd',
  toCurrency: 'USD',
  toAccountId,
  percent,
  createdAt: RENT.createdAt,
});

it('names the plans that deleting would end', async () => {
  fakeServer({
    'GET /accounts': accountList([anAccount(), RENT]),
    'GET /plans': { items: [aPaydayPlan(25, RENT.id), aPaydayPlan(10, 'account-trip')] },
  });
  await renderApp('SubAccount', { id: RENT.id });
  await press('Delete sub-account');
  expect(await screen.findByText(/25%.*stay in Activity/s)).not.toHaveTextContent(/10%/);
});

it('says beside the name that it is taken, and carries no goal over to another currency', async () => {
  fakeServer({ 'POST /sub-accounts': refusal('NAME_TAKEN', { field: 'name' }) });
  await renderApp('SubAccounts');
  await press('New sub-account');
  await type('Name', 'Main');
  await type('Goal (optional)', 'USD 1,306.68');
  await press('Create');
  expect(screen.getByLabelText('Name').props.accessibilityHint).toMatch(/name/);

  await press('MXN', 'radio');
  expect(screen.getByLabelText('Goal (optional)')).toHaveDisplayValue('');
});
