import type { Quote } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { SPREAD_PERCENT } from '@wallet/core/rates';
import { type Detail, rateLine, type Wording } from './wording';

/** A quote, or the like of one for a payment that needs no exchange. */
export type PaymentTerms = Pick<Quote, 'from' | 'to' | 'debitMinor' | 'creditMinor' | 'feeMinor'> &
  Partial<Pick<Quote, 'clientRate' | 'spreadMinor' | 'feeUsdMinor'>>;

/** A fee that is set in dollars and paid in pesos is shown in both. */
function feeText({ feeMinor, feeUsdMinor, from }: PaymentTerms, money: Wording['money']): string {
  const fee = money(feeMinor, from);
  return feeUsdMinor === undefined ? fee : `${fee} (${money(feeUsdMinor, USD.code)})`;
}

/** The figures that US remittance rules ask for, under their names. Without terms each is still loading. */
export function disclosureLines(
  terms: PaymentTerms | undefined,
  { t, money }: Wording,
  creditLabel: string = t('receipt.recipientGets'),
): { cost: Detail[]; delivery: Detail[] } {
  const exchange: Detail[] = [
    { label: t('quote.rate'), value: terms?.clientRate && rateLine(terms.from, terms.to, terms.clientRate) },
    {
      label: t('quote.spread', { percent: SPREAD_PERCENT }),
      value: terms?.spreadMinor === undefined ? undefined : money(terms.spreadMinor, terms.to),
    },
  ];
  return {
    cost: [
      { label: t('quote.transferAmount'), value: terms && money(terms.debitMinor, terms.from) },
      { label: t('quote.transferFees'), value: terms && feeText(terms, money) },
      {
        label: t('common.total'),
        value: terms && money(BigInt(terms.debitMinor) + BigInt(terms.feeMinor), terms.from),
        strong: true,
      },
    ],
    delivery: [
      ...(terms ? exchange.filter(({ value }) => value && terms.from !== terms.to) : exchange),
      { label: creditLabel, value: terms && money(terms.creditMinor, terms.to), strong: true },
    ],
  };
}
