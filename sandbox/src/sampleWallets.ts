import type { Account, Quote, RouteName } from '@wallet/core/contract';
import { routeTarget } from '@wallet/core/routeTarget';
import type { InjectOptions } from 'fastify';
import { newId } from '../../server/src/db/ids';
import type { AdministratorRow } from '../../server/src/features/employers/employers';
import type { WalletServer } from '../../server/src/server';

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

/** Made through the server's own routes, so the samples obey every rule. */
export async function addSampleWallets(
  { services, http }: WalletServer,
  actor: AdministratorRow,
): Promise<void> {
  const { payroll, sessions, context } = services;
  const { db, clock } = context;

  async function post(kind: 'roster' | 'payroll', lines: string[]): Promise<void> {
    const payDate = kind === 'payroll' ? clock.now().toISOString().slice(0, 10) : undefined;
    const bytes = Buffer.from(lines.join('\n'));
    const { summary } = await payroll.reviews.review(actor, {
      kind,
      bytes,
      fileName: `sample-${kind}.csv`,
      payDate,
    });
    (await payroll.commit({ actor, importId: summary.id })).unwrap();
  }

  async function call<Result>(token: string, route: RouteName, body?: object): Promise<Result> {
    const { method, url } = routeTarget(route, {});
    const headers = { authorization: `Bearer ${token}`, 'idempotency-key': newId() };
    const reply = await http.inject({ method: method as InjectOptions['method'], url, headers, body });
    if (reply.statusCode !== 200) throw new Error(`Sample data: ${route} answered ${reply.body}`);
    return reply.json<Result>();
  }

  const people = [...SAMPLE_HOLDERS, ...UNCLAIMED_SAMPLES];
  await post('roster', [
    'Employee ID,Name,Date of Birth',
    ...people.map(({ employeeId, name, dob }) => `${employeeId},${name},${dob}`),
  ]);

  const tokens: string[] = [];
  for (const holder of SAMPLE_HOLDERS) {
    const id = newId();
    await db.query('insert into users (id, email, created_at) values ($1, $2, $3)', [
      id,
      holder.email,
      clock.now(),
    ]);
    const token = await sessions.start(db, 'user', id);
    await call(token, 'POST /enroll', { ...holder, employerCode: 'DEMO', residenceCountry: 'US' });
    tokens.push(token);
  }
  await post('payroll', ['Employee ID,Net Pay', 'DEMO-1,1412.40', 'DEMO-2,1180.25', 'DEMO-3,968.00']);

  for (const token of tokens) {
    const { items } = await call<{ items: Account[] }>(token, 'GET /accounts');
    const quote = await call<Quote>(token, 'POST /fx/quote', {
      fromAccountId: items[0]?.id,
      toCurrency: 'MXN',
      amountMinor: 100_00,
    });
    await call(token, 'POST /fx/confirm', { quoteId: quote.id });
    await call(token, 'POST /payees', {
      country: 'MX',
      category: 'water',
      billerId: 'mx-sacmex',
      accountNumber: '2134567890124471',
      beneficiaryName: 'Mamá',
    });
    await call(token, 'POST /auth/sign-out');
  }
}
