import type { AmountDue } from '@wallet/core/contract';
import { DAY_MS, later, operatorDay } from '../../clock';
import { Refusal } from '../../refusal';
import type { SavedPayee } from './payees';

export function requireBillerTakes(
  { biller, listed }: SavedPayee,
  amountMinor: number,
  due: AmountDue | null,
): void {
  if (!listed) throw new Refusal('BILLER_GONE');
  const { name, currency, minMinor, maxMinor, partial } = biller;
  if (amountMinor < minMinor) {
    throw new Refusal('LIMIT', `That is less than ${name} takes.`, {
      reason: 'minimum',
      limitMinor: minMinor,
      currency,
    });
  }
  if (amountMinor > maxMinor) {
    throw new Refusal('LIMIT', `That is more than ${name} takes.`, {
      reason: 'maximum',
      limitMinor: maxMinor,
      currency,
    });
  }
  if (!partial && due && amountMinor !== due.amountMinor) {
    throw new Refusal('LIMIT', `${name} takes only the full amount due.`, {
      reason: 'fullAmountOnly',
      limitMinor: due.amountMinor,
      currency,
    });
  }
}

/** Counts weekdays on from today in Chicago. Public holidays are not known. */
export function arrivalDate(now: Date, businessDays: number): string {
  let day = new Date(operatorDay(now));
  for (let left = businessDays; left > 0;) {
    day = later(day, DAY_MS);
    if (day.getUTCDay() % 6 !== 0) left -= 1;
  }
  return day.toISOString().slice(0, 10);
}
