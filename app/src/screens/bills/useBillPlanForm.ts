import type { Account, NewPlan, Payee } from '@wallet/core/contract';
import { useState } from 'react';
import { useAccounts, useWording } from '../../hooks/resources';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { calendarDateOf } from '../../text/dates';
import type { BillPlan } from '../../text/plans';
import { objectionText, roomyMaximum } from './billRules';
import { usePayingAccount } from './usePayingAccount';

/** A year ahead, less a day for a phone that is east of the server. */
const LAST_DAY_AHEAD = 364;

/** What Pay bill shows when a new plan is started from it. */
export interface PlanStart {
  amountMinor: number | undefined;
  accountId: string | undefined;
}

export interface BillPlanSource {
  kind: BillPlan['kind'];
  payee: Payee;
  start?: PlanStart;
  /** The plan being changed. */
  plan?: BillPlan;
}

interface Typed {
  text: string;
  accountId: string | undefined;
  /** Undefined while it is the saved plan's. */
  date: string | undefined;
  monthly: boolean;
}

export interface BillPlanForm extends Typed {
  change: (changes: Partial<Typed>) => void;
  account: Account | undefined;
  days: { min: string; max: string };
  amountError: string | undefined;
  dateError: string | undefined;
  /** Undefined while anything is missing or wrong. */
  terms: Extract<NewPlan, { payeeId: string }> | undefined;
}

function daysAfter(instant: string | undefined, days: number): string {
  const moment = instant ? new Date(instant) : new Date();
  moment.setDate(moment.getDate() + days);
  return calendarDateOf(moment);
}

function firstAmountMinor({ kind, payee, start, plan }: BillPlanSource): number | undefined {
  if (plan) return plan.kind === 'autopay' ? plan.maxMinor : plan.amountMinor;
  return kind === 'autopay'
    ? roomyMaximum(payee.biller, payee.standing.recentBillsMinor)
    : start?.amountMinor;
}

export function useBillPlanForm(source: BillPlanSource): BillPlanForm {
  const { kind, payee, start, plan } = source;
  const { id: payeeId, biller, standing } = payee;
  const wording = useWording();
  // By the server's clock, since the phone's may be wrong.
  const now = useAccounts().data?.asOf;
  const days = { min: daysAfter(now, 1), max: daysAfter(now, LAST_DAY_AHEAD) };
  const saved = plan?.kind === 'scheduledBill' ? plan : undefined;
  const [typed, setTyped] = useState<Typed>(() => {
    const firstMinor = firstAmountMinor(source);
    return {
      text: firstMinor ? wording.amount(firstMinor, biller.currency) : '',
      accountId: (plan ?? start)?.accountId,
      date: saved ? undefined : standing.payBy && standing.payBy > days.min ? standing.payBy : days.min,
      monthly: saved?.monthly ?? false,
    };
  });

  const { amountMinor, problem } = useTypedAmount(typed.text, biller.currency);
  const account = usePayingAccount(biller, typed.accountId, amountMinor);
  // What will be due on the day is not known yet, so only the biller's limits apply.
  const amountError = amountMinor === undefined ? problem : objectionText(biller, amountMinor, null, wording);
  const outOfRange =
    kind === 'scheduledBill' && typed.date !== undefined && (typed.date < days.min || typed.date > days.max);
  const dateError = outOfRange ? wording.t('plans.form.dateOutOfRange') : undefined;

  function terms(): BillPlanForm['terms'] {
    if (amountMinor === undefined || !account || amountError || dateError) return undefined;
    const accounts = { payeeId, accountId: account.id };
    if (kind === 'autopay') return { kind, ...accounts, maxMinor: amountMinor };
    const date = typed.date ?? saved?.date;
    return date ? { kind, ...accounts, amountMinor, date, monthly: typed.monthly } : undefined;
  }

  return {
    ...typed,
    change: (changes) => setTyped((before) => ({ ...before, ...changes })),
    account,
    days,
    amountError,
    dateError,
    terms: terms(),
  };
}
