import { USD } from '@wallet/core/money';
import { useState } from 'react';
import { type HeldPocket, isHeld, pick, type Pocket, usePockets } from './pockets';
import { useFigure } from './useFigure';

export type Side = 'from' | 'to';

export interface ConversionForm {
  from: HeldPocket;
  to: Pocket;
  fromChoices: Pocket[];
  toChoices: Pocket[];
  /** The amount that the user typed, on the side that has its currency. The other one comes from the quote. */
  typed: { side: Side; text: string };
  /** Swap was tapped while the target currency is not held yet. */
  swapRefused: boolean;
  choose: (side: Side, value: string) => void;
  type: (side: Side, text: string) => void;
  swap: () => void;
  max: () => void;
}

/** What the user has chosen and typed. Undefined until there are two currencies to convert between. */
export function useConversionForm(): ConversionForm | undefined {
  const pockets = usePockets();
  const figure = useFigure({ currency: USD.code });
  const [chosen, setChosen] = useState<{ from?: string; to?: string; swapRefused?: boolean }>({});

  const fromChoices = pockets.filter(isHeld);
  const from = pick(fromChoices, chosen.from);
  const toChoices = pockets.filter(({ currency }) => currency !== from?.currency);
  const to = pick(toChoices, chosen.to);
  if (!from || !to) return undefined;

  const ends = { from, to };
  const typedSide = figure.currency === to.currency ? 'to' : 'from';
  return {
    from,
    to,
    fromChoices,
    toChoices,
    typed: { side: typedSide, text: figure.textIn(ends[typedSide].currency) },
    swapRefused: chosen.swapRefused === true && !isHeld(to),
    choose: (side, value) => setChosen({ from: from.value, to: to.value, [side]: value }),
    type: (side, text) => figure.type(ends[side].currency, text),
    swap: () => setChosen(isHeld(to) ? { from: to.value, to: from.value } : { ...chosen, swapRefused: true }),
    max: () => figure.fill(from.currency, from.balanceMinor),
  };
}
