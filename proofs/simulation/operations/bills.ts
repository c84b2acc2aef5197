import assert from 'node:assert/strict';
import { assertHas } from '../caller';
import type { Group } from '../group';
import { priceOf } from '../model/prices';
import { DAY, type Payee, type Wallet } from '../model/wallet';
import { follow } from './payouts';
import { type Offer, quoteThen } from './quotes';

const BILLERS = [
  { billerId: 'us-comed', country: 'US', category: 'electric', currency: 'USD', digits: 10 },
  { billerId: 'us-chicago-water', country: 'US', category: 'water', currency: 'USD', digits: 12 },
  { billerId: 'mx-sacmex', country: 'MX', category: 'water', currency: 'MXN', digits: 16 },
  { billerId: 'mx-ecogas', country: 'MX', category: 'gas', currency: 'MXN', digits: 7 },
  { billerId: 'ca-rogers', country: 'CA', category: 'cable', currency: 'CAD', digits: 12 },
  { billerId: 'gb-british-gas', country: 'GB', category: 'gas', currency: 'GBP', digits: 12 },
  { billerId: 'es-endesa', country: 'ES', category: 'electric', currency: 'EUR', digits: 12 },
] as const;
const [LEAST_MINOR, MOST_MINOR] = [100, 2_000_000];
const USUAL_PAYEES = 5;

function savedAs(wallet: Wallet, billerId: string, accountNumber: string): Payee | undefined {
  return wallet.payees.find(
    (payee) => !payee.removed && payee.billerId === billerId && payee.accountNumber === accountNumber,
  );
}

async function addPayee({ caller, random }: Group, wallet: Wallet): Promise<void> {
  const { currency, digits, ...biller } = random.oneOf(BILLERS);
  const ACCOUNT_NUMBER_INVALID = random.percent(10);
  // Few enough numbers that one is often saved twice.
  const accountNumber = random.digits(1).padStart(ACCOUNT_NUMBER_INVALID ? digits + 1 : digits, '0');
  const body = { ...biller, accountNumber: `${accountNumber.slice(0, 3)} - ${accountNumber.slice(3)}` };
  const saved = await caller.write(wallet, 'POST /payees', { body }, { ACCOUNT_NUMBER_INVALID });
  if (!saved) return;
  const twin = savedAs(wallet, biller.billerId, accountNumber);
  assertHas(saved, { accountNumber, id: twin?.id ?? saved.id });
  if (!twin) wallet.payees.push({ id: saved.id, billerId: biller.billerId, currency, accountNumber });
}

export async function managePayees(group: Group): Promise<void> {
  const { caller, random } = group;
  const wallet = group.anyWallet();
  const payee = random.oneOf(wallet.payees);
  if (!payee || random.between(0, 2 * USUAL_PAYEES) > wallet.payees.length) return addPayee(group, wallet);

  const [params, NOT_FOUND] = [{ id: payee.id }, payee.removed];
  if (random.percent(60)) {
    if (!(await caller.write(wallet, 'DELETE /payees/{id}', { params }, { NOT_FOUND }))) return;
    wallet.payees = wallet.payees.filter(({ removed }) => !removed);
    payee.removed = true;
    return;
  }
  const accountNumber = payee.accountNumber.slice(0, -1) + random.digits(1);
  const DUPLICATE_PAYEE = (savedAs(wallet, payee.billerId, accountNumber) ?? payee) !== payee;
  const input = { params, body: { accountNumber } };
  if (await caller.write(wallet, 'PATCH /payees/{id}', input, { NOT_FOUND, DUPLICATE_PAYEE }))
    payee.accountNumber = accountNumber;
}

export async function payBill(group: Group): Promise<void> {
  const { caller, random, weather } = group;
  const wallet = group.anyWallet();
  const payee = random.oneOf(wallet.payees);
  if (!payee) return addPayee(group, wallet);
  const { currency, billerId } = payee;
  const account = group.anyAccount(wallet);
  const affordable =
    account.currency === currency
      ? account.balanceMinor
      : priceOf(weather.feed, account.currency, currency, account.balanceMinor, 'debit')?.creditMinor;
  // One amount comes up often, so that payments repeat.
  const amountMinor = random.percent(30) ? 12_34 : group.amountUpTo(Math.min(affordable ?? 500, MOST_MINOR));
  const body = { payeeId: payee.id, accountId: account.id, amountMinor };
  const outOfRange = {
    'LIMIT minimum': amountMinor < LEAST_MINOR,
    'LIMIT maximum': amountMinor > MOST_MINOR,
  };

  const pay = async (offer?: Offer): Promise<void> => {
    const debitMinor = offer?.debitMinor ?? amountMinor;
    const destination = `${billerId} ${payee.accountNumber}`;
    const allowDuplicate = random.percent(20);
    const repeats = wallet
      .payoutsStandingSince(weather.now - DAY)
      .some((earlier) => earlier.destination === destination && earlier.delivers.amountMinor === amountMinor);
    const refusals = {
      ...outOfRange,
      NOT_FOUND: payee.removed || account.deleted,
      INSUFFICIENT_FUNDS: account.balanceMinor < debitMinor,
      DUPLICATE_PAYMENT: repeats && !allowDuplicate,
      ...offer?.refusalsNow(),
    };
    const input = { body: { ...body, quoteId: offer?.id, allowDuplicate } };
    const bill = await caller.write(wallet, 'POST /bills/pay', input, refusals, offer && 'QUOTE_USED');
    if (!bill) return;
    if (offer) offer.used = true;
    assertHas(bill, { status: 'pending', amountMinor: debitMinor, currency: account.currency, feeMinor: 0 });
    assert.equal(bill.externalRef, bill.id);
    const row = wallet.record('bill', debitMinor, account.currency, { status: 'pending' });
    const delivers = { amountMinor, currency };
    await follow(group, { id: bill.id, wallet, network: 'billers', account, row, delivers, destination });
  };

  if (account.currency === currency) return pay();
  const refusals = { ...outOfRange, NOT_FOUND: payee.removed || account.deleted };
  const route = 'POST /bills/quote';
  const order = {
    route,
    body,
    from: account.currency,
    to: currency,
    amountMinor,
    typed: 'exactly',
    refusals,
  } as const;
  await quoteThen(group, wallet, order, pay);
}
