import type { Money, Statement, StatementLine } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { dateText } from '../../text/dates';
import { type Detail, dotted, type Wording } from '../../text/wording';
import type { Span } from './spans';

export type StatementAccount = Statement['accounts'][number];

export function spanText({ t }: Wording, { from, to }: Span): string {
  return [from, to].map((date) => dateText(t, date, { withYear: true })).join(' – ');
}

export function signed(format: (amountMinor: number) => string, amountMinor: number): string {
  return `${amountMinor < 0 ? '−' : '+'}${format(Math.abs(amountMinor))}`;
}

/** Who it was with, if anyone, and what kind of movement. */
export function describeLine(
  { t }: Wording,
  line: StatementLine,
): { title: string; kind: string | undefined } {
  const { type, adjustment, givenBack, amountMinor, counterpartyName } = line;
  const isCardRefund = type === 'card' && amountMinor > 0 && !givenBack;
  const kind = adjustment
    ? t(`transaction.adjustment.${adjustment}`)
    : dotted(
        t(isCardRefund ? 'transaction.cardRefund' : `transaction.type.${type}`),
        givenBack && t('statement.givenBack'),
      );
  return counterpartyName ? { title: counterpartyName, kind } : { title: kind, kind: undefined };
}

export function wageLines({ accounts }: Statement): StatementLine[] {
  return accounts.flatMap(({ lines }) => lines.filter(({ type }) => type === 'payroll'));
}

export function totalsOf({ t, money }: Wording, { wagesMinor, fees, spreads }: Statement): Detail[] {
  const sum = (amounts: Money[]): string =>
    amounts
      .filter(({ amountMinor }) => amountMinor !== 0)
      .map(({ amountMinor, currency }) => money(amountMinor, currency))
      .join(' + ') || t('statement.nothing');
  return [
    { label: t('statement.wages'), value: money(wagesMinor, USD.code), strong: true },
    { label: t('statement.fees'), value: sum(fees) },
    { label: t('statement.spreads'), value: sum(spreads) },
  ];
}

export function balancesOf(
  { t, money }: Wording,
  { openingMinor, closingMinor, currency }: StatementAccount,
): Detail[] {
  return [
    { label: t('statement.opening'), value: money(openingMinor, currency) },
    { label: t('statement.closing'), value: money(closingMinor, currency), strong: true },
  ];
}
