import type { RouteInput, TransactionStatus, TransactionType } from '@wallet/core/contract';
import { calendarDateOf } from '../../text/dates';

export const PERIODS = ['thisMonth', 'lastMonth', 'chosen'] as const;

export interface ActivityFilter {
  accountId?: string;
  payeeId?: string;
  type?: TransactionType;
  status?: TransactionStatus | 'refunded';
  period?: (typeof PERIODS)[number];
  /** Of the period `chosen`. */
  from?: string;
  to?: string;
}

export function countOf({ accountId, payeeId, type, status, period }: ActivityFilter): number {
  return [accountId, payeeId, type, status, period].filter(Boolean).length;
}

function datesOf({ period, from, to }: ActivityFilter): Pick<ActivityFilter, 'from' | 'to'> {
  const today = new Date();
  const dayOf = (monthsAhead: number, day: number): string =>
    calendarDateOf(new Date(today.getFullYear(), today.getMonth() + monthsAhead, day, 12));
  if (period === 'thisMonth') return { from: dayOf(0, 1) };
  if (period === 'lastMonth') return { from: dayOf(-1, 1), to: dayOf(0, 0) };
  return period ? { from: from || undefined, to: to || undefined } : {};
}

export function queryOf(filter: ActivityFilter, words: string): RouteInput<'GET /transactions'>['query'] {
  const { accountId, payeeId, type, status } = filter;
  return {
    accountId,
    payeeId,
    type,
    ...(status === 'refunded' ? { refunded: 'true' } : { status }),
    ...datesOf(filter),
    q: words || undefined,
  };
}
