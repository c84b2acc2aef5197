import type { Account } from '@wallet/core/contract';
import type { Choice } from '../../components/Chips';
import { useAccounts, useWording } from '../../hooks/resources';
import { dotted } from '../../text/wording';

/** One end of a conversion: a currency's balance, held yet or not, or a sub-account. It serves as a chip. */
export interface Pocket extends Choice<string> {
  /** For a sentence: "Main", "MXN balance" or a sub-account's name. */
  name: string;
  currency: string;
  balanceMinor: number;
  accountId?: string;
}

export type HeldPocket = Pocket & { accountId: string };

/** Most users move money between these two, so they come first. */
const LEADING_CURRENCIES = ['USD', 'MXN'];
/** A longer name would push its currency out of the chip. */
const LONGEST_CHIP_NAME = 16;

function chipName(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST_CHIP_NAME ? `${letters.slice(0, LONGEST_CHIP_NAME - 1).join('')}…` : name;
}

function subAccountPocket({ id, name, currency, balanceMinor }: Account): Pocket {
  return { value: id, label: dotted(chipName(name), currency), name, currency, balanceMinor, accountId: id };
}

/** Every currency's balance, then the sub-accounts. None until the accounts are known. */
export function usePockets(): Pocket[] {
  const { currencies, accountName } = useWording();
  const accounts = useAccounts().data?.items;
  if (!accounts) return [];
  const codes = currencies.map(({ code }) => code);
  const ordered = new Set([...LEADING_CURRENCIES.filter((code) => codes.includes(code)), ...codes]);
  const balances = [...ordered].map((currency): Pocket => {
    const held = accounts.find((account) => account.kind === 'main' && account.currency === currency);
    return {
      value: currency,
      label: currency,
      flag: currency,
      name: accountName({ kind: 'main', name: currency, currency }),
      currency,
      balanceMinor: held?.balanceMinor ?? 0,
      accountId: held?.id,
    };
  });
  return [...balances, ...accounts.filter(({ kind }) => kind === 'sub').map(subAccountPocket)];
}

export const isHeld = (pocket: Pocket): pocket is HeldPocket => pocket.accountId !== undefined;

/** The pocket with this value or account id, or else the first. */
export function pick<Among extends Pocket>(pockets: Among[], wanted: string | undefined): Among | undefined {
  return (
    pockets.find(({ value, accountId }) => wanted && (value === wanted || accountId === wanted)) ?? pockets[0]
  );
}

/** How the API names the pocket that receives. */
export function destinationOf({ value, currency }: Pocket): { toCurrency: string } | { toAccountId: string } {
  return value === currency ? { toCurrency: currency } : { toAccountId: value };
}
