import type { Account, Biller, Payee } from '@wallet/core/contract';
import { cleanAccountNumber } from '@wallet/core/identifiers';
import type { TFunction } from 'i18next';
import { dotted } from '../../text/wording';

const ANY_CHARACTER = /[\da-z]/i;

/** It grows with the text: a number that is too long must be refused, as cutting it could name a stranger's account. */
export function accountNumberMask({ accountMask }: Biller, text = ''): (string | RegExp)[] {
  const mask = [...accountMask].map((mark) => ('#A*'.includes(mark) ? ANY_CHARACTER : mark));
  const extra = cleanAccountNumber(text).length - cleanAccountNumber(accountMask).length;
  return [...mask, ...Array<RegExp>(Math.max(0, extra)).fill(ANY_CHARACTER)];
}

/** Money already in the biller's currency needs no exchange. Sub-accounts are savings, so the user must pick those. */
export function suggestedAccount(accounts: Account[], biller: Biller, amountMinor = 1): Account | undefined {
  const covering = accounts.find(
    ({ kind, currency, balanceMinor }) =>
      kind === 'main' && currency === biller.currency && balanceMinor >= amountMinor,
  );
  return covering ?? accounts[0];
}

/** `For Mamá · ••4471` */
export function payeeDetail(t: TFunction, { beneficiaryName, category, accountNumber }: Payee): string {
  return dotted(
    beneficiaryName ? t('bills.forName', { name: beneficiaryName }) : t(`bills.categories.${category}`),
    `••${accountNumber.slice(-4)}`,
  );
}
