import assert from 'node:assert/strict';
import { assertHas } from '../caller';
import type { Group } from '../group';
import { type BillerAccount, LEAST_MINOR, MOST_MINOR } from '../model/bills';
import { priceOf } from '../model/prices';
import type { Account, Payee, Wallet } from '../model/wallet';
import { anyBillerAccount, BILLERS, lookUp } from './billers';
import { follow } from './payouts';
import { type Offer, quoteThen } from './quotes';

const USUAL_PAYEES = 5;

function savedAs(wallet: Wallet, billerAccount: BillerAccount): Payee | undefined {
  return wallet.payees.find((payee) => !payee.removed && payee.billerAccount === billerAccount);
}

export async function addPayee(group: Group, wallet: Wallet): Promise<void> {
  const { caller, random } = group;
  const biller = random.percent(30) ? BILLERS[0] : random.oneOf(BILLERS);
  const billerAccount = await anyBillerAccount(group, biller);
  const [{ billerId, country, category }, { accountNumber }] = [biller, billerAccount];
  const ACCOUNT_NUMBER_INVALID = random.percent(10);
  const typed = `${accountNumber.slice(0, 3)} - ${accountNumber.slice(3)}${ACCOUNT_NUMBER_INVALID ? 0 : ''}`;
  const body = { billerId, country, category, accountNumber: typed };
  const saved = await caller.write(wallet, 'POST /payees', { body }, { ACCOUNT_NUMBER_INVALID });
  await lookUp(group, billerAccount);
  if (!saved) return;
  const twin = savedAs(wallet, billerAccount);
  assertHas(saved, { accountNumber, id: twin?.id ?? saved.id });
  if (!twin) wallet.payees.push({ id: saved.id, billerAccount });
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
  const billerAccount = await anyBillerAccount(group, payee.billerAccount.biller);
  const DUPLICATE_PAYEE = (savedAs(wallet, billerAccount) ?? payee) !== payee;
  const input = { params, body: { accountNumber: billerAccount.accountNumber } };
  const changed = await caller.write(wallet, 'PATCH /payees/{id}', input, { NOT_FOUND, DUPLICATE_PAYEE });
  await lookUp(group, billerAccount);
  if (changed) payee.billerAccount = billerAccount;
}

/** Enters a payment that a tap or a plan has made. */
export function billPayout(
  { billerAccount }: Payee,
  paid: { id: string; wallet: Wallet; account: Account },
  { debitMinor, creditMinor }: { debitMinor: number; creditMinor: number },
): Parameters<typeof follow>[1] {
  const { wallet, account } = paid;
  return {
    ...paid,
    network: 'billers',
    row: wallet.record('bill', debitMinor, account.currency, { status: 'pending' }),
    delivers: { amountMinor: creditMinor, currency: billerAccount.biller.currency },
    bill: { account: billerAccount, charge: billerAccount.charge },
  };
}

export async function payBill(group: Group): Promise<void> {
  const { caller, random, weather } = group;
  const wallet = group.anyWallet();
  const payee = random.oneOf(wallet.payees);
  if (!payee) return addPayee(group, wallet);
  const { currency } = payee.billerAccount.biller;
  const account = group.anyAccount(wallet);
  const affordable =
    account.currency === currency
      ? account.balanceMinor
      : priceOf(weather.feed, account.currency, currency, account.balanceMinor, 'debit')?.creditMinor;
  // One amount comes up often, so that payments repeat.
  const leftMinor = payee.billerAccount.leftFor(wallet, weather.now);
  const amountMinor = random.weighted([
    [2, 12_34],
    [leftMinor > 0 ? 5 : 0, group.amountUpTo(leftMinor)],
    [4, group.amountUpTo(Math.min(affordable ?? 500, MOST_MINOR))],
  ]);
  const body = { payeeId: payee.id, accountId: account.id, amountMinor };
  const outOfRange = {
    'LIMIT minimum': amountMinor < LEAST_MINOR,
    'LIMIT maximum': amountMinor > MOST_MINOR,
  };

  const pay = async (offer?: Offer): Promise<void> => {
    const debitMinor = offer?.debitMinor ?? amountMinor;
    const allowDuplicate = random.percent(30);
    const repeats = payee.billerAccount.needsSecondConfirmation(wallet, amountMinor, weather.now);
    const refusals = {
      ...outOfRange,
      NOT_FOUND: payee.removed || account.deleted,
      INSUFFICIENT_FUNDS: account.balanceMinor < debitMinor,
      WALLET_HELD: wallet.held,
      DUPLICATE_PAYMENT: repeats && !allowDuplicate,
      ...offer?.refusalsNow(),
    };
    const input = { body: { ...body, quoteId: offer?.id, allowDuplicate } };
    const bill = await caller.write(wallet, 'POST /bills/pay', input, refusals, offer && 'QUOTE_USED');
    if (!bill) return;
    if (offer) offer.used = true;
    assertHas(bill, { status: 'pending', amountMinor: debitMinor, currency: account.currency, feeMinor: 0 });
    assert.equal(bill.externalRef, bill.id);
    await follow(
      group,
      billPayout(payee, { id: bill.id, wallet, account }, { debitMinor, creditMinor: amountMinor }),
    );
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
