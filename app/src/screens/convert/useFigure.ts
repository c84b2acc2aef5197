import { decimalText } from '@wallet/core/money';
import { useState } from 'react';
import { deviceDecimalSeparator } from '../../device/locale';
import { useWording } from '../../hooks/resources';

/** A typed amount. It belongs to the currency that it was typed in, so no tap turns 100 pesos into 100 dollars. */
export interface Figure {
  currency: string;
  /** Empty for any other currency. */
  textIn: (currency: string) => string;
  type: (currency: string, text: string) => void;
  fill: (currency: string, amountMinor: number) => void;
}

/** A number as the phone's keypad would type it. */
export function withDeviceMark(decimal: string): string {
  return decimal.replace('.', deviceDecimalSeparator());
}

export function useFigure(first: { currency: string; amountMinor?: number }): Figure {
  const { currencyOf } = useWording();
  function figureOf(currency: string, amountMinor: number | undefined): { currency: string; text: string } {
    const known = currencyOf(currency);
    return {
      currency,
      text: known && amountMinor ? withDeviceMark(decimalText(amountMinor, known.decimals)) : '',
    };
  }
  const [typed, setTyped] = useState(() => figureOf(first.currency, first.amountMinor));
  return {
    currency: typed.currency,
    textIn: (currency) => (currency === typed.currency ? typed.text : ''),
    type: (currency, text) => setTyped({ currency, text }),
    fill: (currency, amountMinor) => setTyped(figureOf(currency, amountMinor)),
  };
}
