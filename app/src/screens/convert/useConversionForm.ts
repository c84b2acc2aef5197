import type { Account } from '@wallet/core/contract';
import { decimalText } from '@wallet/core/money';
import { useState } from 'react';
import { deviceDecimalSeparator } from '../../device/locale';
import { useWording } from '../../hooks/resources';

export type Side = 'from' | 'to';

/** One end of a conversion: a currency's balance, held yet or not, or a sub-account. */
export interface Pocket {
  value: string;
  label: string;
  currency: string;
  balanceMinor: number;
  accountId?: string;
}

type HeldPocket = Pocket & { accountId: string };

export interface ConversionForm {
  from: HeldPocket;
  to: Pocket;
  fromChoices: Pocket[];
  toChoices: Pocket[];
  /** The amount that the user typed. The other one comes from the quote. */
  typed: { side: Side; text: string };
  /** Swap was tapped while the target currency is not held yet. */
  swapRefused: boolean;
  choose: (side: Side, value: string) => void;
  type: (side: Side, text: string) => void;
  swap: () => void;
  max: () => void;
}

/** Most users move money between these two, so they come first. */
const LEADING_CURRENCIES = ['USD', 'MXN'];

function pocketsOf(accounts: Account[], codes: string[]): Pocket[] {
  const ordered = new Set([...LEADING_CURRENCIES.filter((code) => codes.includes(code)), ...codes]);
  const balances = [...ordered].map((currency): Pocket => {
    const held = accounts.find((account) => account.kind === 'main' && account.currency === currency);
    return {
      value: currency,
      label: currency,
      currency,
      balanceMinor: held?.balanceMinor ?? 0,
      accountId: held?.id,
    };
  });
  const subAccounts = accounts
    .filter(({ kind }) => kind === 'sub')
    .map(({ id, name, currency, balanceMinor }) => ({
      value: id,
      label: name,
      currency,
      balanceMinor,
      accountId: id,
    }));
  return [...balances, ...subAccounts];
}

const isHeld = (pocket: Pocket): pocket is HeldPocket => pocket.accountId !== undefined;

/** What the user has chosen and typed. Undefined until there are two currencies to convert between. */
export function useConversionForm(accounts: Account[]): ConversionForm | undefined {
  const { currencies, currencyOf } = useWording();
  const [chosen, setChosen] = useState<{ from?: string; to?: string; swapRefused?: boolean }>({});
  const [typed, setTyped] = useState<ConversionForm['typed']>({ side: 'from', text: '' });

  const pockets = pocketsOf(
    accounts,
    currencies.map(({ code }) => code),
  );
  const fromChoices = pockets.filter(isHeld);
  const from = fromChoices.find(({ value }) => value === chosen.from) ?? fromChoices[0];
  const toChoices = pockets.filter(({ currency }) => currency !== from?.currency);
  const to = toChoices.find(({ value }) => value === chosen.to) ?? toChoices[0];
  if (!from || !to) return undefined;

  return {
    from,
    to,
    fromChoices,
    toChoices,
    typed,
    swapRefused: chosen.swapRefused === true && !isHeld(to),
    choose: (side, value) => setChosen({ from: from.value, to: to.value, [side]: value }),
    type: (side, text) => setTyped({ side, text }),
    swap() {
      if (!isHeld(to)) return setChosen({ ...chosen, swapRefused: true });
      setChosen({ from: to.value, to: from.value });
      // The typed figure stays with its currency, so 100 dollars never turn into 100 pesos.
      setTyped({ ...typed, side: typed.side === 'from' ? 'to' : 'from' });
    },
    max() {
      const currency = currencyOf(from.currency);
      if (currency)
        setTyped({
          side: 'from',
          text: decimalText(from.balanceMinor, currency.decimals).replace('.', deviceDecimalSeparator()),
        });
    },
  };
}
