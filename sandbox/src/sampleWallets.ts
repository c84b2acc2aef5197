import type { RouteName, RouteReply, Transaction, TransactionType } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { type RouteParts, routeTarget } from '@wallet/core/routeTarget';
import { found, operatorDay } from '@wallet/server/basics';
import { newId } from '@wallet/server/database';
import type { WalletServer } from '@wallet/server';
import type { AdministratorRow } from '@wallet/server/operator';
import type { InjectOptions } from 'fastify';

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

type Caller = <Name extends RouteName>(
  route: Name,
  input?: RouteParts & { body?: object },
) => Promise<RouteReply<Name>>;

async function signedIn({ services, http }: WalletServer, email: string): Promise<Caller> {
  const { db, clock } = services.context;
  const [user] = await db.query<{ id: string }>(
    `insert into users (id, email, created_at) values ($1, $2, $3)
     on conflict (email) do update set email = excluded.email returning id`,
    [newId(), email, clock.now()],
  );
  const token = await services.auth.sessions.start(db, 'user', found(user).id);
  return async (route, input = {}) => {
    const { method, url } = routeTarget(route, input);
    const headers = { authorization: `Bearer ${token}`, 'idempotency-key': newId() };
    const reply = await http.inject({
      method: method as InjectOptions['method'],
      url,
      headers,
      body: input.body,
    });
    if (reply.statusCode !== 200) throw new Error(`Sample data: ${route} answered ${reply.body}`);
    return reply.json();
  };
}

async function newestOf(call: Caller, type: TransactionType): Promise<Transaction | undefined> {
  return (await call('GET /transactions', { query: { type } })).items[0];
}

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

/** A conversion, payees at home and abroad, and a bill that was turned down and refunded. */
async function addHistory({ services }: WalletServer, call: Caller): Promise<void> {
  const accountId = (await call('GET /accounts')).items.find(({ currency }) => currency === USD.code)?.id;
  if (!(await newestOf(call, 'fx'))) {
    const quote = await call('POST /fx/quote', {
      body: { fromAccountId: accountId, toCurrency: 'MXN', amountMinor: 100_00 },
    });
    await call('POST /fx/confirm', { body: { quoteId: quote.id } });
  }
  await call('POST /payees', {
    body: { country: 'US', category: 'gas', billerId: 'us-peoples-gas', accountNumber: '0612345670188' },
  });
  const payee = await call('POST /payees', {
    body: {
      country: 'MX',
      category: 'water',
      billerId: 'mx-sacmex',
      accountNumber: '2134567890124471',
      beneficiaryName: 'Mamá',
    },
  });
  let bill = await newestOf(call, 'bill');
  if (!bill) {
    const body = { payeeId: payee.id, accountId, amountMinor: 420_00 };
    const quote = await call('POST /bills/quote', { body });
    bill = await call('POST /bills/pay', { body: { ...body, quoteId: quote.id } });
  }
  // No job runs yet, so the bill never reaches the stand-in, whose list of payments starts empty.
  await services.payouts.lifecycle.takeNotice('billers', { reference: bill.id, status: 'rejected' });
  await call('DELETE /alerts/{id}', { params: { id: bill.id } });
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

  const posted = await context.db.query<{ kind: string }>(
    'select kind from imports where committed_at is not null',
  );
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
  for (const call of callers) {
    await setRentAside(call);
    await addHistory(server, call);
    await call('POST /auth/sign-out');
  }
}
