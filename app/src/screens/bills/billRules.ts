import type { Account, AmountDue, Biller, Payee } from '@wallet/core/contract';
import { cleanAccountNumber } from '@wallet/core/identifiers';
import type { TFunction } from 'i18next';
import { dateText, daysFromToday } from '../../text/dates';
import { dotted, type Wording } from '../../text/wording';
import type { Tone } from '../../theme';

const ANY_CHARACTER = /[\da-z]/i;
const SOON_DAYS = 3;

/** It grows with the text: a number that is too long must be refused, as cutting it could name a stranger's account. */
export function accountNumberMask({ accountMask }: Biller, text = ''): (string | RegExp)[] {
  const mask = [...accountMask].map((mark) => ('#A*'.includes(mark) ? ANY_CHARACTER : mark));
  const extra = cleanAccountNumber(text).length - cleanAccountNumber(accountMask).length;
  return [...mask, ...Array<RegExp>(Math.max(0, extra)).fill(ANY_CHARACTER)];
}

/** Money already in the biller's currency needs no exchange. Sub-accounts are savings, so the user must pick those. */
export function suggestedAccount(accounts: Account[], biller: Biller, amountMinor = 1): Account | undefined {
  const balances = accounts.filter(({ kind }) => kind === 'main');
  return (
    balances.find(
      ({ currency, balanceMinor }) => currency === biller.currency && balanceMinor >= amountMinor,
    ) ??
    balances.find(({ balanceMinor }) => balanceMinor > 0) ??
    balances[0]
  );
}

/** Why the biller would not take this amount. An unknown amount due stops nothing. */
export function billerObjection(
  { currency, minMinor, maxMinor, partial }: Biller,
  amountMinor: number,
  due: AmountDue | undefined,
  { t, money }: Wording,
): string | undefined {
  if (!partial && due && amountMinor !== due.amountMinor) {
    return due.amountMinor === 0
      ? t('bills.nothingDueFullOnly')
      : t('errors.limits.fullAmountOnly', { limit: money(due.amountMinor, currency) });
  }
  if (amountMinor < minMinor) return t('errors.limits.minimum', { limit: money(minMinor, currency) });
  if (amountMinor > maxMinor) return t('errors.limits.maximum', { limit: money(maxMinor, currency) });
  return undefined;
}

/** `Due Jan 18`, or in days and in colour as it gets near. */
export function dueWords(t: TFunction, { amountMinor, dueDate }: AmountDue): { text: string; tone: Tone } {
  if (amountMinor === 0) return { text: t('bills.due.nothing'), tone: 'muted' };
  if (!dueDate) return { text: t('bills.due.undated'), tone: 'muted' };
  const days = daysFromToday(dueDate);
  const date = dateText(t, dueDate);
  if (days < 0) return { text: t('bills.due.past', { date }), tone: 'negative' };
  if (days > SOON_DAYS) return { text: t('bills.due.on', { date }), tone: 'muted' };
  const soon = days === 0 ? 'today' : days === 1 ? 'tomorrow' : 'inDays';
  return { text: t(`bills.due.${soon}`, { days }), tone: 'warning' };
}

/** `For Mamá · ••4471` */
export function payeeDetail(t: TFunction, { beneficiaryName, category, accountNumber }: Payee): string {
  return dotted(
    beneficiaryName ? t('bills.forName', { name: beneficiaryName }) : t(`bills.categories.${category}`),
    `••${accountNumber.slice(-4)}`,
  );
}
