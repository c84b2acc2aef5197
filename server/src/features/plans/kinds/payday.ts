import { USD } from '@wallet/core/money';
import { rateFromText } from '@wallet/core/rates';
import { DAY_MS, later } from '../../../clock';
import { found } from '../../../refusal';
import { estimateOf } from '../outlook';
import { morningOf } from '../schedule';
import { closePaydays, type OpenPayday, type PlanRow, savePaydays } from '../tables';
import type { Pass, Turn } from '../turn';
import { convertOrMove } from './conversion';

const PAYDAY_LASTS_MS = DAY_MS;

const sumOf = (amounts: bigint[]): bigint => amounts.reduce((sum, amount) => sum + amount, 0n);

function leftOf({ wageMinor, reversedMinor, takenMinor }: OpenPayday): bigint {
  const leftMinor = wageMinor - reversedMinor - takenMinor;
  return leftMinor > 0n ? leftMinor : 0n;
}

/** What a bill whose day has come will take once it has a rate or a look-up. */
function awaitedDebit(pass: Pass, plan: PlanRow): bigint | undefined {
  const { date, amountMinor, waiting } = plan.progress ?? {};
  if (plan.status !== 'active' || !date || !amountMinor || pass.now < morningOf(date)) return undefined;
  if (waiting && !['rate', 'lookupFailed', 'funds', 'walletHeld'].includes(waiting.reason)) return undefined;
  const midRate = plan.lastMidRate === null ? undefined : rateFromText(plan.lastMidRate);
  return estimateOf(pass, plan, BigInt(amountMinor), midRate)?.debitMinor;
}

/** Charges new wages with the bills that only they could pay: those paid in this pass, and those about to be. */
function serveBills(pass: Pass, userId: string, fresh: OpenPayday[]): void {
  const main = pass.books.balanceIn(userId, USD.code);
  const debits = pass.paid
    .filter(({ debitAccountId }) => debitAccountId === main.id)
    .map(({ amountMinor }) => amountMinor);
  let withoutWagesMinor = main.balanceMinor + sumOf(debits) - sumOf(fresh.map(leftOf));

  let freeMinor = main.balanceMinor;
  for (const plan of pass.plans.filter(({ payeeId, accountId }) => payeeId && accountId === main.id)) {
    const debitMinor = awaitedDebit(pass, plan);
    if (debitMinor === undefined || debitMinor > freeMinor) continue;
    freeMinor -= debitMinor;
    debits.push(debitMinor);
  }

  let billsMinor = 0n;
  for (const debitMinor of debits) {
    if (debitMinor <= withoutWagesMinor) withoutWagesMinor -= debitMinor;
    else billsMinor += debitMinor;
  }
  for (const payday of fresh) {
    const takenMinor = billsMinor < leftOf(payday) ? billsMinor : leftOf(payday);
    payday.takenMinor += takenMinor;
    payday.billsServed = true;
    billsMinor -= takenMinor;
  }
}

/** Gives the share that the plan keeps, if it still waits. `laterWages` may yet give it a turn for the same date. */
function takeShare(
  turn: Turn,
  payday: OpenPayday,
  leftMinor: bigint,
  laterWages: boolean,
): bigint | undefined {
  const { pass, plan } = turn;
  if (plan.status !== 'active' || plan.activeSince > payday.createdAt) return undefined;
  const fixed = plan.amountMinor !== null;
  const occurrence = fixed ? payday.payDate : payday.id;
  const doneInThisPass =
    plan.progress?.occurrence === occurrence ||
    turn.runs.some((run) => run.occurrence === occurrence && run.outcome !== 'missed');
  if (fixed && (doneInThisPass || payday.doneWithDate.includes(plan.id))) return undefined;

  const amountMinor = plan.amountMinor ?? (payday.wageMinor * BigInt(found(plan.percent))) / 100n;
  const share = { occurrence, amountMinor: Number(amountMinor) };
  const endsAt = later(payday.createdAt, PAYDAY_LASTS_MS);
  if (plan.skipsNext) {
    turn.record({ occurrence, outcome: 'skipped' });
    plan.skipsNext = false;
  } else if (endsAt <= pass.now) turn.passOver(share, turn.whyMissed(occurrence));
  else if (amountMinor === 0n || amountMinor > leftMinor) {
    if (!(fixed && laterWages)) turn.passOver(share, 'doesNotFit');
  } else {
    const obstacle = convertOrMove(turn, occurrence, amountMinor);
    if (!obstacle) payday.takenMinor += amountMinor;
    else if (obstacle.reason === 'amountRefused') turn.passOver(share, obstacle.reason);
    else {
      turn.wait(share, obstacle);
      turn.wakeBy(endsAt);
      return amountMinor;
    }
  }
  return undefined;
}

/** Shares each wage among the payday plans, from the oldest. The pass must have run the bill plans first. */
export function runPaydays(pass: Pass, turns: Turn[], paydays: OpenPayday[]): void {
  const fresh = paydays.filter(({ billsServed }) => !billsServed);
  if (fresh[0]) serveBills(pass, fresh[0].userId, fresh);

  paydays.forEach((payday, index) => {
    const sameDate = paydays.slice(index + 1).filter(({ payDate }) => payDate === payday.payDate);
    const stillWaiting: string[] = [];
    let keptMinor = 0n;
    for (const turn of turns.filter(({ plan }) => payday.planIds.includes(plan.id))) {
      const laterWages = sameDate.some(({ planIds }) => planIds.includes(turn.plan.id));
      const shareMinor = takeShare(turn, payday, leftOf(payday) - keptMinor, laterWages);
      if (shareMinor === undefined) continue;
      keptMinor += shareMinor;
      stillWaiting.push(turn.plan.id);
    }
    payday.planIds = stillWaiting;
    pass.books.write(stillWaiting.length > 0 ? savePaydays : closePaydays, payday);
  });
}
