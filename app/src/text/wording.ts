import type { Account } from '@wallet/core/contract';
import { amountText, type Currency, moneyText } from '@wallet/core/money';
import { shortRateText } from '@wallet/core/rates';
import type { TFunction } from 'i18next';
import type { Tone } from '../theme';

type Minor = bigint | number;

/** Turns figures into text, in the user's language and with the server's table of currencies. */
export interface Wording {
  t: TFunction;
  currencies: Currency[];
  currencyOf: (code: string) => Currency | undefined;
  /** `USD 1,234.56` */
  money: (amountMinor: Minor, code: string) => string;
  /** `1,234.56` */
  amount: (amountMinor: Minor, code: string) => string;
  /** `US dollar`, or the code for a currency that has no name here. */
  currencyName: (code: string) => string;
  /** `Main`, `MXN balance`, or a sub-account's own name. */
  accountName: (account: Pick<Account, 'kind' | 'name' | 'currency'>) => string;
}

/** Without a currency's decimals any figure would be a guess, so none is shown until they are known. */
const UNKNOWN_AMOUNT = '…';

export function createWording(t: TFunction, currencies: Currency[]): Wording {
  const currencyOf = (code: string): Currency | undefined => currencies.find((each) => each.code === code);
  const names: Record<string, string> = t('currencies', { returnObjects: true });
  return {
    t,
    currencies,
    currencyOf,
    money(amountMinor, code) {
      const currency = currencyOf(code);
      return currency ? moneyText(amountMinor, currency) : `${code} ${UNKNOWN_AMOUNT}`;
    },
    amount(amountMinor, code) {
      const currency = currencyOf(code);
      return currency ? amountText(amountMinor, currency) : UNKNOWN_AMOUNT;
    },
    currencyName: (code) => names[code] ?? code,
    accountName({ kind, name, currency }) {
      if (kind === 'sub') return name;
      return currency === 'USD' ? t('common.mainAccount') : t('common.balanceIn', { currency });
    },
  };
}

/** `1 USD = 17.82 MXN` */
export function rateLine(from: string, to: string, rate: string): string {
  return `1 ${from} = ${shortRateText(rate)} ${to}`;
}

/** Joins the parts that are there with a middle dot. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One label and value of a quote or a receipt. */
export interface Detail {
  label: string;
  /** Undefined while it is loading. */
  value: string | undefined;
  strong?: boolean;
  tone?: Tone;
  copyable?: boolean;
}
