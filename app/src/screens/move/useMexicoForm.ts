import { USD } from '@wallet/core/money';
import { useState } from 'react';
import { type HeldPocket, isHeld, pick, usePockets } from '../convert/pockets';
import { type Figure, useFigure } from '../convert/useFigure';
import type { StackRoutes } from '../routes';

export const PESOS = 'MXN';

export interface MexicoForm {
  /** The main account, and the accounts that hold pesos. */
  choices: HeldPocket[];
  /** Undefined until the accounts are known. */
  from: HeldPocket | undefined;
  choose: (value: string) => void;
  figure: Figure;
  /** The currency whose field was typed in. From pesos there is only one. */
  typedIn: 'USD' | 'MXN';
}

/** It outlives the amount step, so that changing the recipient loses nothing. */
export function useMexicoForm(start: StackRoutes['Mexico'] = {}): MexicoForm {
  const [chosen, choose] = useState(start.accountId);
  const figure = useFigure({ currency: start.currency ?? USD.code, amountMinor: start.amountMinor });
  const choices = usePockets()
    .filter(isHeld)
    .filter(({ value, currency }) => value === USD.code || currency === PESOS);
  const from = pick(choices, chosen);
  return {
    choices,
    from,
    choose,
    figure,
    typedIn: [from?.currency, figure.currency].includes(PESOS) ? PESOS : 'USD',
  };
}
