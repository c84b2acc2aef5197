import type { Account, Plan } from '@wallet/core/contract';
import { shortRateText } from '@wallet/core/rates';
import type { Tint } from '../theme';
import { BILL_ICONS, type IconName } from '../theme/icons';
import { dateText } from './dates';
import { billName } from './transactionSummary';
import { type Detail, rateLine, type Wording } from './wording';

export type BillPlan = Extract<Plan, { payeeId: string }>;
type ConversionPlan = Exclude<Plan, BillPlan>;

interface PlanWording extends Wording {
  accounts: Account[] | undefined;
}

interface PlanSummary {
  icon: IconName;
  tint?: Tint;
  title: string;
  subtitle: string;
}

/** An ended plan's account may be gone. */
export function listedAccountName(id: string, { accounts, accountName, t }: PlanWording): string {
  const account = accounts?.find((each) => each.id === id);
  return account ? accountName(account) : t('receipt.yourWallet');
}

function targetName({ toAccountId, toCurrency }: ConversionPlan, { accounts }: PlanWording): string {
  return accounts?.find(({ id, kind }) => id === toAccountId && kind === 'sub')?.name ?? toCurrency;
}

function billSummary(plan: BillPlan, wording: PlanWording): PlanSummary {
  const { t, money } = wording;
  const { billerName, beneficiaryName, category } = plan.payee;
  const name = billName(billerName, beneficiaryName);
  const account = listedAccountName(plan.accountId, wording);
  const mark = { icon: BILL_ICONS[category], tint: category };
  if (plan.kind === 'autopay') {
    const subtitle = t('plans.row.upTo', { amount: money(plan.maxMinor, plan.currency), account });
    return { ...mark, title: t('plans.row.autopay', { name }), subtitle };
  }
  const amount = money(plan.amountMinor, plan.currency);
  return {
    ...mark,
    title: name,
    subtitle: t(plan.monthly ? 'plans.row.monthly' : 'plans.row.once', { amount, account }),
  };
}

export function summarizePlan(plan: Plan, wording: PlanWording): PlanSummary {
  if ('payeeId' in plan) return billSummary(plan, wording);
  const { t, money } = wording;
  const { amountMinor, currency, toCurrency } = plan;
  const amount = amountMinor === undefined ? undefined : money(amountMinor, currency);
  if (plan.kind === 'targetRate') {
    const rate = shortRateText(plan.targetRate);
    return {
      icon: 'target',
      title: amount ? t('plans.row.target', { amount, rate }) : t('plans.row.alert', { rate }),
      subtitle: t('transaction.pair', { from: currency, to: toCurrency }),
    };
  }
  const from = amount ?? t('plans.row.share', { percent: plan.percent });
  return {
    ...(currency === toCurrency ? { icon: 'layers' } : { icon: 'briefcase', tint: 'positive' }),
    title: t('transaction.pair', { from, to: targetName(plan, wording) }),
    subtitle: t('plans.row.everyPayday'),
  };
}

export function obstacleText({ reason, short }: NonNullable<Plan['waiting']>, { t, money }: Wording): string {
  return short
    ? t('plans.shortBy', { amount: money(short.amountMinor, short.currency) })
    : t(`plans.reasons.${reason}`);
}

/** The answer to "what will it do next?". */
export function outlookText(plan: Plan, { t, money }: Wording): string {
  const { status, nextDate, nextAmountMinor, currency } = plan;
  if (status === 'ended') return t(`plans.endings.${plan.endedBecause ?? 'user'}`);
  if (status === 'paused')
    return t(plan.pausedBecause ? 'plans.outlook.accountNotFound' : 'plans.outlook.paused');
  if (plan.waiting) return t('plans.outlook.waiting');
  if (plan.skipsNext) return t('plans.outlook.skipsNext');
  if (plan.kind === 'targetRate')
    return t('plans.outlook.targetRate', { rate: rateLine(currency, plan.toCurrency, plan.targetRate) });
  if (plan.kind === 'payday') return t('plans.outlook.payday');
  if (!nextDate || nextAmountMinor === undefined) return t('plans.outlook.nextBill');
  return t('plans.outlook.pays', { amount: money(nextAmountMinor, currency), date: dateText(t, nextDate) });
}

/** What the row leaves out. */
export function planDetails(plan: Plan, wording: PlanWording): Detail[] {
  const { t, money } = wording;
  const { estimate } = plan;
  const exchanged = estimate?.clientRate === undefined ? undefined : estimate;
  const lines: (Detail | false | undefined)[] =
    'payeeId' in plan
      ? [
          { label: t('receipt.accountNumber'), value: `••${plan.payee.accountLast4}` },
          exchanged && {
            label: t('plans.form.estimate'),
            value: money(exchanged.debit.amountMinor, exchanged.debit.currency),
          },
        ]
      : [
          plan.kind === 'payday' || plan.amountMinor !== undefined
            ? { label: t('receipt.from'), value: listedAccountName(plan.fromAccountId, wording) }
            : undefined,
          exchanged && {
            label: t(plan.kind === 'targetRate' ? 'plans.getsAtLeast' : 'plans.getsAbout'),
            value: money(exchanged.credit.amountMinor, exchanged.credit.currency),
          },
          plan.kind === 'targetRate' &&
            plan.status !== 'ended' && { label: t('plans.ends'), value: dateText(t, plan.endsOn) },
        ];
  return [...lines, { label: t('plans.since'), value: dateText(t, plan.createdAt) }].filter((line) => !!line);
}
