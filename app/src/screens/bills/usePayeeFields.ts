import type { Biller, Payee } from '@wallet/core/contract';
import { cleanAccountNumber, fitsAccountPattern } from '@wallet/core/identifiers';
import { useState } from 'react';

export interface PayeeFields {
  typed: Typed;
  change: (changes: Partial<Typed>) => void;
  /** Problems are shown from the first try to save. */
  wrongNumber: boolean;
  nameMissing: boolean;
  edited: boolean;
  /** What to save, or undefined if there is a problem. */
  check: () => { accountNumber: string; beneficiaryName: string | null } | undefined;
}

interface Typed {
  number: string;
  owner: 'mine' | 'someoneElse';
  name: string;
}

/** The account number and whose it is, starting empty or from what was `saved`. */
export function usePayeeFields(
  biller: Biller | undefined,
  saved?: Partial<Pick<Payee, 'accountNumber' | 'beneficiaryName'>>,
): PayeeFields {
  const [typed, setTyped] = useState<Typed>({
    number: saved?.accountNumber ?? '',
    owner: saved?.beneficiaryName ? 'someoneElse' : 'mine',
    name: saved?.beneficiaryName ?? '',
  });
  const [checked, setChecked] = useState(false);
  const accountNumber = cleanAccountNumber(typed.number);
  const beneficiaryName = typed.owner === 'someoneElse' ? typed.name.trim() : null;
  const numberFits = biller !== undefined && fitsAccountPattern(accountNumber, biller.accountPattern);

  return {
    typed,
    change: (changes) => setTyped((before) => ({ ...before, ...changes })),
    wrongNumber: checked && !numberFits,
    nameMissing: checked && beneficiaryName === '',
    edited:
      accountNumber !== (saved?.accountNumber ?? '') ||
      (beneficiaryName ?? '') !== (saved?.beneficiaryName ?? ''),
    check() {
      setChecked(true);
      return numberFits && beneficiaryName !== '' ? { accountNumber, beneficiaryName } : undefined;
    },
  };
}
