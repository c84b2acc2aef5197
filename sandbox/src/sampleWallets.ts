import { USD } from '@wallet/core/money';
import { found, operatorDay } from '@wallet/server/basics';
import type { WalletServer } from '@wallet/server';
import type { AdministratorRow } from '@wallet/server/operator';
import { addSampleBills } from './sampleBills';
import { type Caller, newestOf, signedIn } from './sampleCaller';

export const SAMPLE_HOLDERS = [
  {
    email: 'maria@demo.example',
    employeeId: 'DEMO-1',
    name: 'María López',
    dob: '1990-03-14',
    phone: '+13122010101',
    residenceState: 'IL',
  },
  {
    email: 'james@demo.example',
    employeeId: 'DEMO-2',
    name: 'James Carter',
    dob: '1985-07-22',
    phone: '+13122010102',
    residenceState: 'IL',
  },
  {
    email: 'rosa@demo.example',
    employeeId: 'DEMO-3',
    name: 'Rosa Vega',
    dob: '1978-11-05',
    phone: '+12142010103',
    residenceState: 'TX',
  },
] as const;

export const UNCLAIMED_SAMPLES = [
  { employeeId: 'DEMO-4', name: 'Alex Kim', dob: '1995-01-15' },
  { employeeId: 'DEMO-5', name: 'Lucía Ramos', dob: '2000-06-30' },
] as const;

async function setRentAside(call: Caller): Promise<void> {
  const { items } = await call('GET /accounts');
  const { id, balanceMinor } =
    items.find(({ kind }) => kind === 'sub') ??
    (await call('POST /sub-accounts', { body: { name: 'Rent', currency: USD.code, goalMinor: 1200_00 } }));
  if (balanceMinor > 0) return;
  await call('POST /sub-accounts/{id}/move', {
    params: { id },
    body: { direction: 'in', amountMinor: 300_00 },
  });
}

async function convertOnce(call: Caller, fromAccountId: string): Promise<void> {
  if (await newestOf(call, 'fx')) return;
  const quote = await call('POST /fx/quote', {
    body: { fromAccountId, toCurrency: 'MXN', amountMinor: 100_00 },
  });
  await call('POST /fx/confirm', { body: { quoteId: quote.id } });
}

/** Made through the server's own routes, so the samples obey every rule. Adds only what is missing. */
export async function addSampleWallets(server: WalletServer, actor: AdministratorRow): Promise<void> {
  const { payroll, context } = server.services;

  async function post(kind: 'roster' | 'payroll', lines: string[]): Promise<void> {
    const payDate = kind === 'payroll' ? operatorDay(context.clock.now()) : undefined;
    const bytes = Buffer.from(lines.join('\n'));
    const { summary } = await payroll.reviews.review(actor, {
      kind,
      bytes,
      fileName: `sample-${kind}.csv`,
      payDate,
    });
    (await payroll.commit({ actor, importId: summary.id })).unwrap();
  }

  const posted = await context.db.query<{ id: string; kind: string }>(
    'select id, kind from imports where committed_at is not null',
  );
  for (const { id } of posted) await payroll.finish(id);
  const isPosted = (wanted: string): boolean => posted.some(({ kind }) => kind === wanted);

  if (!isPosted('roster')) {
    const people = [...SAMPLE_HOLDERS, ...UNCLAIMED_SAMPLES];
    await post('roster', [
      'Employee ID,Name,Date of Birth',
      ...people.map(({ employeeId, name, dob }) => `${employeeId},${name},${dob}`),
    ]);
  }
  const callers: Caller[] = [];
  for (const holder of SAMPLE_HOLDERS) {
    const call = await signedIn(server, holder.email);
    await call('POST /enroll', { body: { ...holder, employerCode: 'DEMO', residenceCountry: 'US' } });
    callers.push(call);
  }
  if (!isPosted('payroll')) {
    await post('payroll', ['Employee ID,Net Pay', 'DEMO-1,1412.40', 'DEMO-2,1180.25', 'DEMO-3,968.00']);
  }
  for (const [holder, call] of callers.entries()) {
    const { items } = await call('GET /accounts');
    const main = found(items.find(({ kind, currency }) => kind === 'main' && currency === USD.code));
    await setRentAside(call);
    await convertOnce(call, main.id);
    await addSampleBills(server, call, { holder, accountId: main.id });
    await call('POST /auth/sign-out');
  }
}
