import { billerObjection, excessMinor } from '@wallet/core/billRules';
import type { AmountDue, Biller, Standing } from '@wallet/core/contract';
import { cleanAccountNumber } from '@wallet/core/identifiers';
import { formatWithMask } from 'react-native-mask-input';
import { searchable } from '../../text/places';
import type { Wording } from '../../text/wording';

const ANY_CHARACTER = /[\da-z]/i;

/** It grows with the text: a number that is too long must be refused, as cutting it could name a stranger's account. */
export function accountNumberMask({ accountMask }: Biller, text = ''): (string | RegExp)[] {
  const mask = [...accountMask].map((mark) => ('#A*'.includes(mark) ? ANY_CHARACTER : mark));
  const extra = cleanAccountNumber(text).length - cleanAccountNumber(accountMask).length;
  return [...mask, ...Array<RegExp>(Math.max(0, extra)).fill(ANY_CHARACTER)];
}

/** A number grouped as on the bill. */
export function groupedNumber(biller: Biller, text: string): string {
  return formatWithMask({ text, mask: accountNumberMask(biller, text) }).masked;
}

/** The billers whose name holds every word searched for, whatever the case and accents. */
export function billersNamed(billers: Biller[], search: string): Biller[] {
  const words = searchable(search).split(/\s+/);
  return billers.filter(({ name }) => words.every((word) => searchable(name).includes(word)));
}

/** Why the biller would not take this amount. */
export function objectionText(
  biller: Biller,
  amountMinor: number,
  due: AmountDue | null,
  { t, money }: Wording,
): string | undefined {
  const objection = billerObjection(biller, amountMinor, due);
  if (!objection) return undefined;
  const { reason, limitMinor } = objection;
  if (limitMinor === 0) return t('bills.nothingDueFullOnly');
  return t(`errors.limits.${reason}`, { limit: money(limitMinor, biller.currency) });
}

/** Points out a payment of more than is left. */
export function excessText(
  { currency }: Biller,
  standing: Standing,
  amountMinor: number,
  { t, money }: Wording,
): string | undefined {
  const overMinor = excessMinor(standing, amountMinor);
  if (overMinor === 0) return undefined;
  if (!standing.leftMinor) return t('bills.excess.nothingLeft');
  return t('bills.excess.over', {
    over: money(overMinor, currency),
    left: money(standing.leftMinor, currency),
  });
}

/** Why the amount offered is not what is left. */
export function suggestionText(
  { name, currency, minMinor, maxMinor }: Biller,
  { suggestion, leftMinor, lastKnown }: Standing,
  { t, money }: Wording,
): string | undefined {
  if (!suggestion || suggestion.reason === 'left') return undefined;
  return t(`bills.suggestion.${suggestion.reason}`, {
    biller: name,
    left: money(leftMinor ?? lastKnown?.leftMinor ?? 0, currency),
    limit: money(suggestion.reason === 'maximum' ? maxMinor : minMinor, currency),
  });
}

/** A first maximum for autopay: a round figure about half as much again as the highest recent bill. */
export function roomyMaximum({ maxMinor }: Biller, recentBillsMinor: number[]): number | undefined {
  const wantedMinor = Math.ceil((Math.max(0, ...recentBillsMinor) * 3) / 2);
  if (wantedMinor === 0) return undefined;
  const step = Math.max(1, 10 ** (String(wantedMinor).length - 1) / 2);
  return Math.min(maxMinor, Math.ceil(wantedMinor / step) * step);
}
