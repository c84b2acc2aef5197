import { until } from '@wallet/testkit';
import { type Example, type Examples, type Named, named, none, type Owner } from './example';

const WATER = { country: 'MX', category: 'water', billerId: 'mx-sacmex', accountNumber: '2134567890124471' };

export const payee = ({ user }: Owner): Named => named(user.call('POST /payees', { body: WATER }));

async function bill(owner: Owner): Promise<{ body: object }> {
  const payeeId = (await payee(owner)).params.id;
  return { body: { payeeId, accountId: owner.user.mainAccountId, amountMinor: 178_20 } };
}

async function quotedBill(owner: Owner): Promise<Example> {
  const { body } = await bill(owner);
  const { id: quoteId } = await owner.user.call('POST /bills/quote', { body });
  return { body: { ...body, quoteId, allowDuplicate: true } };
}

export async function pendingBill(owner: Owner): Named {
  await owner.backstage.control('PUT /control/bills', { outcome: 'hold' });
  return named(owner.user.call('POST /bills/pay', await quotedBill(owner)));
}

export async function failedBill(owner: Owner): Named {
  const { params } = await pendingBill(owner);
  await until('the network has the bill', () => owner.backstage.payments(params.id).then(([taken]) => taken));
  await owner.backstage.control(`POST /control/payments/${params.id}/reject`);
  return { params };
}

export const BILL_EXAMPLES = {
  'GET /billers': () => ({ query: { country: 'MX' } }),
  'GET /payees': (owner) => payee(owner).then(none),
  'POST /payees': () => ({ body: WATER }),
  'PATCH /payees/{id}': async (owner) => ({ ...(await payee(owner)), body: { beneficiaryName: 'Rosa' } }),
  'DELETE /payees/{id}': payee,
  'GET /payees/{id}/due': payee,
  'GET /bills/summary': (owner) => payee(owner).then(none),
  'POST /bills/quote': bill,
  'POST /bills/pay': quotedBill,
  'POST /bills/{id}/cancel': pendingBill,
} satisfies Examples;
