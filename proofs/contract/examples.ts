import { randomUUID } from 'node:crypto';
import type { RouteName } from '@wallet/core/contract';
import type { Backstage } from '../../e2e/support/backstage';
import { bodyOf, type Input, send } from '../support/http';
import type { User } from '../support/people';
import { until } from '../support/until';

/** Whose things an example names. */
export interface Owner {
  backstage: Backstage;
  user: User;
  friend: User;
  administrator: { email: string; token: string };
}

type Example = Input & { token?: string };
type Named = Promise<{ params: { id: string } }>;

const WATER = { country: 'MX', category: 'water', billerId: 'mx-sacmex', accountNumber: '2134567890124471' };
const ROSTER = 'Employee ID,Date of Birth\nR1,1990-06-15\n';

const none = (): Example => ({});
const named = async (made: Promise<{ id: string }>): Named => ({ params: { id: (await made).id } });
const toFriend = ({ friend }: Owner): Example => ({
  body: { to: friend.phone, amountMinor: 5_00, currency: 'USD', note: 'Lunch' },
});
const subAccount = ({ user }: Owner, currency = 'USD'): Named =>
  named(user.call('POST /sub-accounts', { body: { name: 'Rent', currency } }));
const payee = ({ user }: Owner): Named => named(user.call('POST /payees', { body: WATER }));
const askedByFriend = (owner: Owner): Named =>
  named(owner.friend.call('POST /requests', toFriend({ ...owner, friend: owner.user })));
const askedOfFriend = (owner: Owner): Named => named(owner.user.call('POST /requests', toFriend(owner)));

async function conversion(owner: Owner): Promise<Example> {
  const toAccountId = (await subAccount(owner, 'MXN')).params.id;
  return { body: { fromAccountId: owner.user.mainAccountId, toAccountId, amountMinor: 10_00, side: 'from' } };
}

async function bill(owner: Owner): Promise<{ body: object }> {
  const payeeId = (await payee(owner)).params.id;
  return { body: { payeeId, accountId: owner.user.mainAccountId, amountMinor: 178_20 } };
}

async function quotedBill(owner: Owner): Promise<Example> {
  const { body } = await bill(owner);
  const { id: quoteId } = await owner.user.call('POST /bills/quote', { body });
  return { body: { ...body, quoteId, allowDuplicate: true } };
}

async function pendingBill(owner: Owner): Named {
  await owner.backstage.control('PUT /control/bills', { outcome: 'hold' });
  return named(owner.user.call('POST /bills/pay', await quotedBill(owner)));
}

async function failedBill(owner: Owner): Named {
  const { params } = await pendingBill(owner);
  const reject = { route: 'POST /control/payments/{id}/reject', params };
  await until(
    'the network has the bill',
    async () => (await send(owner.backstage.standInUrl, reject)).status === 200,
  );
  return { params };
}

async function remittance({ user }: Owner): Promise<Example> {
  const { id: recipientId } = await user.call('POST /xborder/lookup', { body: { phone: '55 1234 5678' } });
  return { body: { recipientId, amountMinor: 10_00, currency: 'USD' } };
}

async function attempt({ backstage }: Owner, prefix: '' | '/admin/api', email: string): Promise<Example> {
  await backstage.call(undefined, `POST ${prefix}/auth/request`, { body: { email } });
  return { body: { email, code: await backstage.codeFor(email) } };
}

/** A call that succeeds, for every route. A route added to the contract does not compile until it has one. */
export const EXAMPLES: Record<RouteName, (owner: Owner) => Example | Promise<Example>> = {
  'GET /config': none,
  'POST /auth/request': ({ user }) => ({ body: { email: user.email, language: 'es' } }),
  'POST /auth/verify': (owner) => attempt(owner, '', owner.user.email),
  'POST /auth/sign-out': none,
  'POST /enroll': async (owner) => {
    const { email, ...hired } = await owner.backstage.hire();
    const { token } = await owner.backstage.call(
      undefined,
      'POST /auth/verify',
      await attempt(owner, '', email),
    );
    return { token, body: { ...hired, residenceCountry: 'US', residenceState: 'IL' } };
  },
  'GET /me': none,
  'PATCH /me': () => ({ body: { displayCurrency: 'MXN', language: 'es' } }),
  'POST /operations/{key}/discard': () => ({ params: { key: 'never-answered' } }),
  'GET /operations/{key}': async (owner) => {
    const key = randomUUID();
    bodyOf(
      await send(owner.backstage.url, {
        route: 'POST /transfers',
        token: owner.user.token,
        key,
        ...toFriend(owner),
      }),
    );
    return { params: { key } };
  },

  'GET /accounts': none,
  'POST /sub-accounts': () => ({ body: { name: 'Rent', currency: 'USD', goalMinor: 900_00 } }),
  'PATCH /sub-accounts/{id}': async (owner) => ({ ...(await subAccount(owner)), body: { name: 'Trip' } }),
  'DELETE /sub-accounts/{id}': subAccount,
  'POST /sub-accounts/{id}/move': async (owner) => ({
    ...(await subAccount(owner)),
    body: { direction: 'in', amountMinor: 1_00 },
  }),

  'GET /transactions': async (owner) => ({
    query: { accountId: owner.user.mainAccountId, cursor: (await pendingBill(owner)).params.id },
  }),
  'GET /transactions/{id}': pendingBill,
  'GET /messages': (owner) => failedBill(owner).then(none),
  'POST /messages/read': () => ({ body: { ids: [] } }),
  'GET /cases': none,
  'POST /cases': async (owner) => ({
    body: { transactionId: (await pendingBill(owner)).params.id, reason: 'notReceived', note: 'Not there' },
  }),
  'GET /statement': () => ({ query: { from: '2027-01-01', to: '2027-12-31' } }),
  'GET /alerts': (owner) => failedBill(owner).then(none),
  'DELETE /alerts/{id}': failedBill,

  'POST /fx/quote': conversion,
  'POST /fx/confirm': async (owner) => ({
    body: { quoteId: (await owner.user.call('POST /fx/quote', await conversion(owner))).id },
  }),
  'GET /fx/history': () => ({ query: { from: 'USD', to: 'MXN', days: 1 } }),

  'GET /billers': () => ({ query: { country: 'MX' } }),
  'GET /payees': (owner) => payee(owner).then(none),
  'POST /payees': () => ({ body: WATER }),
  'PATCH /payees/{id}': async (owner) => ({ ...(await payee(owner)), body: { beneficiaryName: 'Rosa' } }),
  'DELETE /payees/{id}': payee,
  'GET /payees/{id}/due': payee,
  'POST /bills/quote': bill,
  'POST /bills/pay': quotedBill,
  'POST /bills/{id}/cancel': pendingBill,

  'POST /users/lookup': ({ friend }) => ({ body: { to: friend.email } }),
  'POST /transfers': toFriend,
  'GET /requests': async (owner) => {
    await askedOfFriend(owner);
    return { query: { cursor: (await askedByFriend(owner)).params.id } };
  },
  'POST /requests': toFriend,
  'POST /requests/{id}/pay': askedByFriend,
  'POST /requests/{id}/decline': askedByFriend,
  'POST /requests/{id}/cancel': askedOfFriend,

  'POST /xborder/lookup': () => ({ body: { phone: '55 1234 5678' } }),
  'POST /xborder/quote': remittance,
  'POST /xborder/send': async (owner) => ({
    body: { quoteId: (await owner.user.call('POST /xborder/quote', await remittance(owner))).id },
  }),

  'GET /card': none,
  'PATCH /card': () => ({ body: { status: 'frozen' } }),
  'POST /card/reveal': none,

  'POST /admin/api/auth/request': ({ administrator }) => ({ body: { email: administrator.email } }),
  'POST /admin/api/auth/verify': (owner) => attempt(owner, '/admin/api', owner.administrator.email),
  'POST /admin/api/imports': ({ user }) => ({
    query: { kind: 'payroll', payDate: new Date().toISOString().slice(0, 10) },
    body: `Employee ID,Net Pay\n${user.employeeId},12.34\n`,
  }),
  'POST /admin/api/imports/{id}/commit': ({ backstage, administrator }) =>
    named(
      backstage.call(administrator.token, 'POST /admin/api/imports', {
        query: { kind: 'roster' },
        body: ROSTER,
      }),
    ),
};
