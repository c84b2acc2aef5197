// Checks what a user asks of a plan, and turns it into the plan's row.
import type { NewPlan, PlanChanges, PlanKind } from '@wallet/core/contract';
import { MAX_PLANS } from '@wallet/core/limits';
import { USD } from '@wallet/core/money';
import { rateText } from '@wallet/core/rates';
import { addDays } from '../../calendar';
import { operatorDay } from '../../clock';
import { newId } from '../../db/ids';
import type { AccountRow } from '../../ledger/accounts';
import { found, Refusal } from '../../refusal';
import { requireBillerTakes } from '../bills/billRules';
import type { SavedPayee } from '../bills/payees';
import { exchangeAt } from '../fx/pricing';
import { midRateOf, pairAt } from './outlook';
import type { PlanPayee, PlanRow } from './tables';
import { exchanges, positionOf, type WalletPlans } from './walletPlans';

const FURTHEST_DATE_DAYS = 366;

type TermChanges = Omit<PlanChanges, 'status'>;

const FIELDS: Record<PlanKind, (keyof TermChanges)[]> = {
  autopay: ['accountId', 'maxMinor'],
  scheduledBill: ['accountId', 'amountMinor', 'date', 'monthly'],
  targetRate: ['fromAccountId', 'toAccountId', 'toCurrency', 'targetRate', 'amountMinor'],
  payday: ['toAccountId', 'toCurrency', 'amountMinor', 'percent'],
};

export function toPlanPayee({ biller, accountNumber, beneficiaryName }: SavedPayee): PlanPayee {
  return {
    billerName: biller.name,
    category: biller.category,
    accountLast4: accountNumber.slice(-4),
    beneficiaryName: beneficiaryName ?? undefined,
  };
}

const accountOf = ({ accounts }: WalletPlans, accountId: string): AccountRow =>
  found(accounts.find(({ id }) => id === accountId));

function eightDecimals(rate: string): string {
  const [whole, fraction = ''] = rate.split('.');
  return rateText(BigInt(`${whole}${fraction.padEnd(8, '0')}`));
}

function setBillTerms(wallet: WalletPlans, plan: PlanRow, { date, monthly, amountMinor }: TermChanges): void {
  const { payee } = positionOf(wallet, plan);
  plan.payee = toPlanPayee(payee);
  plan.toCurrency = payee.biller.currency;
  if (amountMinor === null) throw Refusal.ofField('amountMinor', 'A scheduled bill needs an amount');
  // Autopay's maximum may be above what the biller takes.
  const least = Number(plan.amountMinor);
  requireBillerTakes(payee, plan.kind === 'autopay' ? Math.min(least, payee.biller.maxMinor) : least, null);

  plan.monthly = monthly ?? plan.monthly;
  if (date === undefined || date === plan.date || date === plan.dueOn) return;
  const today = operatorDay(wallet.now);
  if (date < today || date > addDays(today, FURTHEST_DATE_DAYS))
    throw Refusal.ofField('date', 'Must be from today to a year ahead');
  plan.date = plan.dueOn = date;
}

function setDestination(wallet: WalletPlans, plan: PlanRow, { toAccountId, toCurrency }: TermChanges): void {
  const to = toAccountId === undefined ? undefined : accountOf(wallet, toAccountId);
  if (to && toCurrency && to.currency !== toCurrency)
    throw Refusal.ofField('toCurrency', 'Is not the currency of toAccountId');
  const currency = to?.currency ?? toCurrency;
  if (currency) {
    plan.toCurrency = wallet.currencies.get(currency, 'toCurrency').code;
    plan.toAccountId = to?.id ?? null;
  }
  if (!plan.toCurrency) throw Refusal.ofField('toCurrency', 'Give toAccountId or toCurrency');
  const setsAside = plan.kind === 'payday' && plan.toAccountId && plan.toAccountId !== plan.accountId;
  if (!exchanges(plan) && !setsAside)
    throw Refusal.ofField(
      to ? 'toAccountId' : 'toCurrency',
      'Must be in another currency, or on payday a sub-account',
    );
}

function setShare(plan: PlanRow, { amountMinor, percent }: TermChanges): void {
  if (percent && !amountMinor) plan.amountMinor = null;
  if (amountMinor) plan.percent = null;
  if (percent !== undefined) plan.percent = percent;
  if ((plan.amountMinor === null) === (plan.percent === null))
    throw Refusal.ofField('amountMinor', 'Give either amountMinor or percent');
}

/** A copy with the changes, checked. */
export function withTerms(wallet: WalletPlans, before: PlanRow, changes: TermChanges): PlanRow {
  const plan = { ...before };
  const [stray] = Object.keys(changes).filter(
    (name) => !FIELDS[plan.kind].includes(name as keyof TermChanges),
  );
  if (stray) throw Refusal.ofField(stray, `Is no field of a plan of kind ${plan.kind}`);

  const amountMinor = changes.maxMinor ?? changes.amountMinor;
  if (amountMinor !== undefined) plan.amountMinor = amountMinor === null ? null : BigInt(amountMinor);
  plan.accountId = changes.accountId ?? changes.fromAccountId ?? plan.accountId;
  plan.fromCurrency = accountOf(wallet, plan.accountId).currency;
  if (plan.payeeId) setBillTerms(wallet, plan, changes);
  else setDestination(wallet, plan, changes);
  if (plan.kind === 'payday') setShare(plan, changes);

  if (changes.targetRate) plan.targetRate = eightDecimals(changes.targetRate);
  // A conversion that waits takes the new amount, so what it had worked out is void.
  if (!plan.payeeId && (plan.amountMinor !== before.amountMinor || plan.percent !== before.percent))
    plan.progress &&= { ...plan.progress, amountMinor: undefined };

  const samePair = plan.fromCurrency === before.fromCurrency && plan.toCurrency === before.toCurrency;
  if (plan.kind === 'targetRate' && !samePair && !changes.targetRate)
    throw Refusal.ofField('targetRate', 'Is needed with other currencies');
  const midRate = midRateOf(wallet, plan);
  plan.lastMidRate = midRate ? rateText(midRate) : samePair ? plan.lastMidRate : null;
  // Refuses an amount that would credit nothing.
  if (midRate && plan.amountMinor && !plan.payeeId)
    exchangeAt(pairAt(wallet, plan, midRate), 'from', plan.amountMinor);
  return plan;
}

/** The fields of a new plan that can be changed later. */
export function termsOf(body: NewPlan): TermChanges {
  return Object.fromEntries(
    Object.entries(body).filter(([name]) => FIELDS[body.kind].includes(name as keyof TermChanges)),
  );
}

export function newPlan(wallet: WalletPlans, userId: string, body: NewPlan): PlanRow {
  const { now, accounts, plans } = wallet;
  const main = found(accounts.find(({ kind, currency }) => kind === 'main' && currency === USD.code));
  const blank: PlanRow = {
    id: newId(),
    userId,
    kind: body.kind,
    status: 'active',
    payeeId: 'payeeId' in body ? body.payeeId : null,
    payee: null,
    accountId: main.id,
    toAccountId: null,
    fromCurrency: '',
    toCurrency: '',
    amountMinor: null,
    percent: null,
    targetRate: null,
    date: null,
    monthly: false,
    dueOn: null,
    skipsNext: false,
    pausedBecause: null,
    endedBecause: null,
    progress: null,
    lastMidRate: null,
    wakeAt: null,
    lookUpAt: null,
    wantsRate: null,
    activeSince: now,
    createdAt: now,
  };
  const plan = withTerms(wallet, blank, termsOf(body));

  const others = plans.filter(({ status }) => status !== 'ended');
  const twin = others.find(({ kind, payeeId }) => kind === 'autopay' && payeeId === plan.payeeId);
  if (twin && plan.kind === 'autopay') throw Refusal.withDetails('DUPLICATE_PLAN', { existingId: twin.id });
  if (others.length >= MAX_PLANS)
    throw new Refusal('LIMIT', `You can have up to ${MAX_PLANS} plans.`, { reason: 'plans' });
  return plan;
}
