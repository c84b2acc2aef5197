import type { NewPlan } from '@wallet/core/contract';
import { tidyPasted } from '@wallet/core/pasted';
import { rateFromText, rateText, readRate, roughStep, shortRateText } from '@wallet/core/rates';
import { useState } from 'react';
import { deviceDecimalSeparator } from '../../device/locale';
import { type TypedAmountState, useTypedAmount } from '../../hooks/useTypedAmount';
import { destinationOf, type HeldPocket, isHeld, pick, type Pocket, usePockets } from './pockets';
import { useFigure, withDeviceMark } from './useFigure';

export interface TargetStart {
  from: string;
  to: string;
  fromAccountId?: string;
  toAccountId?: string;
  amountMinor?: number;
  targetRate?: string;
}

export interface TargetForm extends TypedAmountState {
  fromChoices: HeldPocket[];
  toChoices: Pocket[];
  from: HeldPocket;
  to: Pocket;
  choose: (side: 'from' | 'to', value: string) => void;
  targetText: string;
  typeTarget: (text: string) => void;
  target: bigint | undefined;
  /** False if the plan only tells. */
  converts: boolean;
  setConverts: (converts: boolean) => void;
  amountText: string;
  typeAmount: (text: string) => void;
  /** Once the form is complete. */
  terms: NewPlan | undefined;
}

/** A round figure about 1% above the rate: somewhere to start from, and no forecast. */
function firstTarget(clientRate: string): string {
  const raised = (rateFromText(clientRate) * 101n) / 100n;
  const step = roughStep(raised);
  return rateText(((raised + step - 1n) / step) * step);
}

const asTyped = (rate: string): string => withDeviceMark(shortRateText(rate));

/** Undefined if the user holds nothing in the currency to sell. */
export function useTargetForm(start: TargetStart, clientRate: string | undefined): TargetForm | undefined {
  const pockets = usePockets();
  const [chosen, setChosen] = useState({ from: start.fromAccountId, to: start.toAccountId });
  const [converts, setConverts] = useState(start.amountMinor !== undefined);
  const figure = useFigure({ currency: start.from, amountMinor: start.amountMinor });
  const amount = useTypedAmount(figure.textIn(start.from), start.from);
  const [targetText, typeTarget] = useState(start.targetRate && asTyped(start.targetRate));
  // Only once, so that the figure does not follow the rate while it is being read.
  if (targetText === undefined && clientRate) typeTarget(asTyped(firstTarget(clientRate)));

  const fromChoices = pockets.filter(isHeld).filter(({ currency }) => currency === start.from);
  const toChoices = pockets.filter(({ currency }) => currency === start.to && currency !== start.from);
  const [from, to] = [pick(fromChoices, chosen.from), pick(toChoices, chosen.to)];
  if (!from || !to) return undefined;

  const target = readRate(tidyPasted(targetText ?? '').replace(deviceDecimalSeparator(), '.'));
  const amountMinor = converts ? amount.amountMinor : undefined;
  const isComplete = target !== undefined && (!converts || amountMinor !== undefined);
  return {
    fromChoices,
    toChoices,
    from,
    to,
    choose: (side, value) => setChosen({ ...chosen, [side]: value }),
    targetText: targetText ?? '',
    typeTarget,
    target,
    converts,
    setConverts,
    amountText: figure.textIn(start.from),
    typeAmount: (text) => figure.type(start.from, text),
    amountMinor,
    problem: amount.problem,
    terms: isComplete
      ? {
          kind: 'targetRate',
          fromAccountId: from.accountId,
          ...destinationOf(to),
          targetRate: rateText(target),
          amountMinor: amountMinor ?? null,
        }
      : undefined,
  };
}
