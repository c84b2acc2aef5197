// What plans will do next, and whether their accounts cover it. Pure.
import { type FixedSide, type Pair, priceExchange, rateFromText, worthAtMid } from '@wallet/core/rates';
import { morningOf, nextBill, repeatsRecentPayment, waitingOn } from './schedule';
import type { Obstacle, PlanRow } from './tables';
import { balanceOf, exchanges, positionOf, type WalletPlans } from './walletPlans';

export interface Estimate {
  debitMinor: bigint;
  creditMinor: bigint;
  clientRate?: bigint;
}

export interface Outlook {
  date?: string | undefined;
  amountMinor?: number | undefined;
  estimate?: Estimate | undefined;
  /** 0 if the account covers it. Left out if that cannot be told. */
  shortMinor?: bigint | undefined;
  waiting?: Obstacle | undefined;
}

export const fixedSideOf = ({ payeeId }: PlanRow): FixedSide => (payeeId ? 'exactTo' : 'from');

export function pairAt({ currencies }: WalletPlans, plan: PlanRow, midRate: bigint): Pair {
  return { from: currencies.get(plan.fromCurrency), to: currencies.get(plan.toCurrency), midRate };
}

export const midRateOf = ({ rates }: WalletPlans, plan: PlanRow): bigint | undefined =>
  exchanges(plan) ? rates.midRate(plan.fromCurrency, plan.toCurrency) : undefined;

export function estimateOf(
  wallet: WalletPlans,
  plan: PlanRow,
  amountMinor: bigint,
  midRate = midRateOf(wallet, plan),
): Estimate | undefined {
  if (!exchanges(plan)) return { debitMinor: amountMinor, creditMinor: amountMinor };
  if (plan.targetRate) {
    const clientRate = rateFromText(plan.targetRate);
    const creditMinor = worthAtMid(amountMinor, pairAt(wallet, plan, clientRate), 'down');
    return { debitMinor: amountMinor, creditMinor, clientRate };
  }
  return midRate ? priceExchange(pairAt(wallet, plan, midRate), fixedSideOf(plan), amountMinor) : undefined;
}

function billOutlook(wallet: WalletPlans, plan: PlanRow): Outlook {
  const [runs, position] = [wallet.loaded.runsOf(plan), positionOf(wallet, plan)];
  const next = nextBill(plan, runs, position, wallet.now);
  if (!next) {
    const paid = runs.find(
      ({ occurrence, outcome }) => occurrence === position.bill?.id && outcome === 'paid',
    );
    const refunded = paid && !position.payments.some(({ id }) => id === paid.transactionId);
    return refunded && position.leftMinor ? { waiting: { reason: 'paymentFailed' } } : {};
  }
  const { date, amountMinor, obstacle } = next;
  const repeats =
    date &&
    amountMinor &&
    morningOf(date) <= wallet.now &&
    repeatsRecentPayment(position, amountMinor, wallet.now);
  return {
    date,
    amountMinor,
    waiting: obstacle ?? (repeats ? { reason: 'repeat' } : waitingOn(plan, next.occurrence)),
  };
}

function ownOutlook(wallet: WalletPlans, plan: PlanRow, lastWageMinor: bigint | undefined): Outlook {
  if (plan.payeeId) return billOutlook(wallet, plan);
  const share = plan.percent && lastWageMinor ? (lastWageMinor * BigInt(plan.percent)) / 100n : null;
  const amountMinor = plan.progress?.amountMinor ?? plan.amountMinor ?? share;
  return { amountMinor: amountMinor ? Number(amountMinor) : undefined, waiting: plan.progress?.waiting };
}

const mayStillPay = ({ waiting }: Outlook): boolean =>
  !waiting || ['funds', 'rate', 'walletHeld', 'lookupFailed'].includes(waiting.reason);

/** By plan id, for the active ones. A percentage is estimated from `lastWageMinor`. */
export function outlooksOf(wallet: WalletPlans, lastWageMinor?: bigint): Map<string, Outlook> {
  const soonestFirst = wallet.plans
    .filter(({ status }) => status === 'active')
    .map((plan) => ({ plan, outlook: ownOutlook(wallet, plan, lastWageMinor) }))
    .sort((a, b) => (a.outlook.date ?? '').localeCompare(b.outlook.date ?? ''));

  const billedMinor = new Map<string, bigint>();
  for (const { plan, outlook } of soonestFirst) {
    if (!outlook.amountMinor) continue;
    outlook.estimate = estimateOf(wallet, plan, BigInt(outlook.amountMinor));
    if (!outlook.estimate || plan.kind === 'payday' || !mayStillPay(outlook)) continue;
    const neededMinor = (billedMinor.get(plan.accountId) ?? 0n) + outlook.estimate.debitMinor;
    const shortMinor = neededMinor - balanceOf(wallet, plan);
    outlook.shortMinor = shortMinor > 0n ? shortMinor : 0n;
    // A target may never be reached, and a bill that is short takes nothing.
    if (plan.payeeId && shortMinor <= 0n) billedMinor.set(plan.accountId, neededMinor);
    if (outlook.waiting?.reason === 'funds')
      outlook.waiting = shortMinor > 0n ? { reason: 'funds', shortMinor: Number(shortMinor) } : undefined;
  }
  return new Map(soonestFirst.map(({ plan, outlook }) => [plan.id, outlook]));
}
