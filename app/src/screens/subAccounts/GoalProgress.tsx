import type { Account } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import type { Wording } from '../../text/wording';

/** Rounded down, so that 100% is never said a cent early. */
const percentOf = (balanceMinor: number, goalMinor: number): bigint =>
  (BigInt(balanceMinor) * BigInt(100)) / BigInt(goalMinor);

/** `30% of USD 1,000.00`, or nothing without a goal. */
export function goalText(
  { t, money }: Wording,
  { balanceMinor, goalMinor, currency }: Account,
): string | undefined {
  if (!goalMinor) return undefined;
  return t('subAccounts.progress', {
    percent: String(percentOf(balanceMinor, goalMinor)),
    goal: money(goalMinor, currency),
  });
}

export function GoalBar({ account: { balanceMinor, goalMinor } }: { account: Account }): ReactNode {
  if (!goalMinor) return null;
  const percent = Number(percentOf(balanceMinor, goalMinor));
  return <ProgressBar share={percent / 100} tone={percent >= 100 ? 'positive' : 'link'} />;
}
