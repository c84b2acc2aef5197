import assert from 'node:assert/strict';
import type { Transaction } from '@wallet/core/contract';
import { closeCase, closeWallet, setHold } from '@wallet/server/operator';
import type { Group } from '../group';
import { DAY } from '../model/calendar';
import { Purchase } from '../model/card';
import type { Payout, Wallet } from '../model/wallet';
import { refundPurchase } from './card';
import { end, settle } from './payouts';

const USUAL_CASES = 3;

export interface Case {
  id: string;
  subject: Payout | Purchase;
}

async function receiptOf({ caller }: Group, subject: Case['subject']): Promise<Transaction | undefined> {
  const { wallet } = subject;
  if (!(subject instanceof Purchase))
    return caller.read(wallet, 'GET /transactions/{id}', { params: { id: subject.id } });
  const { items } = await caller.read(wallet, 'GET /transactions', { query: { type: 'card', limit: 30 } });
  return items.find((row) => row.externalRef === subject.reference && row.debitAccountId && !row.adjustment);
}

const rowAtOpening = new WeakMap<Case, unknown>();

async function open(group: Group): Promise<void> {
  const { caller, random, cases, weather, stage, purchases } = group;
  const owing = purchases.filter(({ owedMinor }) => owedMinor > 0);
  const payouts = group.anyWallet().payouts.slice(-8);
  const delivered = payouts.filter(({ row }) => row.status === 'completed');
  const subject = random.oneOf<Case['subject']>(
    random.oneOf([owing, owing, purchases, payouts, delivered, delivered]),
  );
  const earlier = cases.find((other) => other.subject === subject);
  if (!subject?.row || (earlier && rowAtOpening.get(earlier) !== subject.row)) return;
  const receipt = await receiptOf(group, subject);
  if (!receipt) return;

  const refusals = {
    CASE_OPEN: !!earlier,
    'LIMIT tooOld': Date.parse(receipt.createdAt) < weather.now - 180 * DAY,
  };
  const body = { transactionId: receipt.id, reason: 'wrongAmount' };
  const isReturnLost =
    !(subject instanceof Purchase) &&
    !Object.values(refusals).includes(true) &&
    subject.atNetwork === 'completed' &&
    weather.networks[subject.network].outcome !== 'down' &&
    random.percent(15);
  if (isReturnLost) await stage.control(`POST /control/payments/${subject.id}/return`, { silent: true });
  const opened = await caller.write(subject.wallet, 'POST /cases', { body }, refusals);
  if (opened) {
    const entered = { id: opened.id, subject };
    cases.push(entered);
    rowAtOpening.set(entered, subject.row);
    if (subject instanceof Purchase) subject.disputed = true;
  }
  if (!isReturnLost) return;
  if (!opened) return settle(group, subject, 'returned');
  caller.note('case: found a lost return', subject.id);
  await end(group, subject, 'returned');
}

/** What has left the wallet for it, and has not come back. */
function creditableMinor(opened: Case): number {
  const { subject } = opened;
  const { row } = subject;
  if (row?.status !== 'completed' || row !== rowAtOpening.get(opened)) return 0;
  return subject instanceof Purchase
    ? Math.max(subject.outMinor, 0)
    : row.amountMinor + row.feeMinor - subject.creditedMinor;
}

async function answer(group: Group, opened: Case): Promise<void> {
  const { caller, random, stage } = group;
  const { id, subject } = opened;
  const { wallet, row } = subject;
  const mostMinor = creditableMinor(opened);
  const creditMinor = random.oneOf([0, mostMinor, mostMinor, Math.floor(mostMinor / 3), mostMinor + 1]);
  const owes = subject instanceof Purchase && subject.owedMinor > 0;
  const writeOff = random.percent(owes ? 60 : 5);
  const reply = { reply: 'We have looked into it.', creditMinor: BigInt(creditMinor), writeOff };
  const VALIDATION = creditMinor > mostMinor || (writeOff && !owes);
  const detail = [wallet.email, 'id' in subject ? subject.id : subject.reference, { creditMinor, writeOff }];
  if (!(await caller.operate('case close', detail, (desk) => closeCase(desk, id, reply), { VALIDATION })))
    return;

  group.cases.splice(group.cases.indexOf(opened), 1);
  if (subject instanceof Purchase) {
    subject.disputed = false;
    subject.outMinor -= creditMinor;
    if (writeOff) subject.writeOff();
  }
  if (writeOff) stage.tally.add('case: written off');
  if (creditMinor === 0 || !row) return;
  stage.tally.add(`case: ${row.type} credited`);
  subject.creditedMinor += creditMinor;
  wallet.credit(subject instanceof Purchase ? wallet.main : subject.account, creditMinor);
  wallet.record(row.type, creditMinor, row.currency);
  group.credited = subject;
}

export async function manageCases(group: Group): Promise<void> {
  const { random, cases, credited } = group;
  if (credited && random.percent(70)) {
    group.credited = undefined;
    if (credited instanceof Purchase) return refundPurchase(group, credited);
    return settle(group, credited, 'returned');
  }
  const opened = random.oneOf(cases);
  return opened && random.between(0, USUAL_CASES) <= cases.length ? answer(group, opened) : open(group);
}

/** Holds are short, or the wallets would do little else. */
export async function holdOrRelease(group: Group): Promise<void> {
  const wallet = group.wallets.find(({ held }) => held) ?? group.anyWallet();
  const { email, held } = wallet;
  await group.caller.operate(held ? 'user release' : 'user hold', email, (desk) =>
    setHold(desk, email, !held),
  );
  wallet.held = !held;
}

/** The last thing that happens to a wallet. */
export async function close({ caller, scheduledRun }: Group, wallet: Wallet): Promise<void> {
  const { email, history, owedMinor } = wallet;
  const PAYMENTS_PENDING =
    owedMinor > 0 ||
    history.some(({ status }) => status === 'pending') ||
    scheduledRun?.wages.some((wage) => wage.wallet === wallet);
  if (!(await caller.operate('user close', email, (desk) => closeWallet(desk, email), { PAYMENTS_PENDING })))
    return;
  const { items } = await caller.read(wallet, 'GET /accounts');
  assert.deepEqual(
    items.filter(({ balanceMinor }) => balanceMinor > 0),
    [],
  );
  assert.deepEqual((await caller.read(wallet, 'GET /plans')).items, []);
}
