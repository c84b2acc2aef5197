import assert from 'node:assert/strict';
import { type Transaction, transactionType } from '@wallet/core/contract';
import { type Answer, type Backstage, bodyOf, type Call, send, until, type User } from '@wallet/testkit';

/** Worked out by hand from the steps below, at MXN 18.00 to the dollar. */
const BALANCES = { USD: 668_01, MXN: 1782_00, Rent: 150_00 };
const READS = ['/me', '/card', '/payees', '/requests', '/alerts', '/transactions', '/plans', '/cases'];

/** What one wallet showed through the API, for a copy of its database to show again. */
export interface KnownWallet {
  recordedAt: string;
  token: string;
  balances: Record<string, number>;
  reads: Record<string, object>;
  storedKeys: { call: Call; answer: Pick<Answer, 'status' | 'text'> }[];
  pendingBill: { id: string; amountMinor: number };
  openRequest: { id: string; amountMinor: number };
}

async function reaches(user: User, id: string, step: Transaction['timeline'][number]['step']): Promise<void> {
  await until(`${id} is ${step}`, async () =>
    (await user.call('GET /transactions/{id}', { params: { id } })).timeline.some(
      (past) => past.step === step,
    ),
  );
}

/** Of four bills of 10.00, one is paid, one fails, one comes back and one stays pending. Gives the last. */
async function payBills(backstage: Backstage, user: User): Promise<string> {
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  const gas = { country: 'MX', category: 'gas', billerId: 'mx-ecogas', accountNumber: '0034567' };
  const { id: payeeId } = await user.call('POST /payees', { body: { ...gas, beneficiaryName: 'Mamá' } });
  const body = { payeeId, accountId: user.mainAccountId, amountMinor: 178_20, allowDuplicate: true };
  const heldBill = async (): Promise<string> => {
    const { id: quoteId } = await user.call('POST /bills/quote', { body });
    const { id } = await user.call('POST /bills/pay', { body: { ...body, quoteId } });
    await reaches(user, id, 'submitted');
    return id;
  };
  for (const ending of ['complete', 'reject', 'return']) {
    const id = await heldBill();
    await backstage.control(`POST /control/payments/${id}/${ending}`);
    await reaches(user, id, ending === 'complete' ? 'completed' : 'refunded');
  }
  return heldBill();
}

/** 30.00 settles for 25.00, of which 5.00 is refunded, and 4.00 stays on hold. */
async function shop(backstage: Backstage, user: User): Promise<void> {
  const { issuerRef } = await user.call('GET /card');
  const buy = (amountMinor: number): Promise<{ reference: string }> =>
    backstage.control('POST /control/purchases', { issuerRef, amountMinor, merchant: 'Corner shop' });
  const { reference } = await buy(30_00);
  await backstage.control(`POST /control/purchases/${reference}/settle`, { amountMinor: 25_00 });
  await backstage.control(`POST /control/purchases/${reference}/refund`, { amountMinor: 5_00 });
  await buy(4_00);
}

async function convertSaveAndRemit(user: User): Promise<void> {
  const conversion = { fromAccountId: user.mainAccountId, toCurrency: 'MXN', amountMinor: 100_00 };
  const { id: quoteId } = await user.call('POST /fx/quote', { body: conversion });
  await user.call('POST /fx/confirm', { body: { quoteId } });

  const { id } = await user.call('POST /sub-accounts', {
    body: { name: 'Rent', currency: 'USD', goalMinor: 900_00 },
  });
  await user.call('POST /sub-accounts/{id}/move', {
    params: { id },
    body: { direction: 'in', amountMinor: 150_00 },
  });

  const { id: recipientId } = await user.call('POST /xborder/lookup', { body: { phone: '55 1234 5678' } });
  const quote = await user.call('POST /xborder/quote', {
    body: { recipientId, amountMinor: 20_00, currency: 'USD' },
  });
  await reaches(
    user,
    (await user.call('POST /xborder/send', { body: { quoteId: quote.id } })).id,
    'completed',
  );
}

/** None of them moves money before the next wage or a far better rate. */
async function planAndReport(user: User): Promise<void> {
  const target = { fromAccountId: user.mainAccountId, amountMinor: 50_00, targetRate: '19.5' };
  await user.call('POST /plans', { body: { kind: 'targetRate', toCurrency: 'MXN', ...target } });
  await user.call('POST /plans', { body: { kind: 'payday', toCurrency: 'MXN', percent: 10 } });
  const [conversion] = await user.transactions('fx');
  await user.call('POST /cases', { body: { transactionId: conversion?.id, reason: 'wrongAmount' } });
}

/** Makes a wallet with every kind of transaction, plans, a case, a pending bill, an open request, a session and stored keys. */
export async function makeKnownWallet(backstage: Backstage): Promise<KnownWallet> {
  const user = await backstage.newUser({ usdMinor: 1000_00, name: 'Inés Núñez' });
  const friend = await backstage.newUser({ usdMinor: 100_00, name: 'Luis Pérez' });
  const { token } = user;
  await convertSaveAndRemit(user);
  await shop(backstage, user);
  await planAndReport(user);
  const pendingBill = { id: await payBills(backstage, user), amountMinor: 10_00 };
  const toUser = { to: user.phone, currency: 'USD', note: "Luis's share" };
  await friend.call('POST /transfers', { body: { ...toUser, amountMinor: 25_00 } });
  const { id, amountMinor } = await friend.call('POST /requests', { body: { ...toUser, amountMinor: 7_00 } });

  const storedKeys = [];
  for (const [key, sentMinor] of Object.entries({ sent: 40_00, refused: 2000_00 })) {
    const body = { to: friend.phone, amountMinor: sentMinor, currency: 'USD' };
    const call = { route: 'POST /transfers', token, key, body };
    const { status, text } = await send(backstage.url, call);
    storedKeys.push({ call, answer: { status, text } });
  }

  assert.deepEqual(await user.balances(), BALANCES);
  assert.deepEqual(
    new Set((await user.transactions()).map(({ type }) => type)),
    new Set(transactionType.options),
  );
  const reads: KnownWallet['reads'] = {};
  for (const path of READS) reads[path] = bodyOf(await send(backstage.url, { route: `GET ${path}`, token }));
  // These follow the network's look-ups and the rate feed, and so are not stored for good.
  for (const [path, field] of Object.entries({ '/payees': 'standing', '/plans': 'estimate' }))
    for (const item of (reads[path] as { items: Record<string, unknown>[] }).items) delete item[field];
  const recordedAt = new Date().toISOString();
  return {
    recordedAt,
    token,
    balances: BALANCES,
    reads,
    storedKeys,
    pendingBill,
    openRequest: { id, amountMinor },
  };
}
