import type { ReactNode } from 'react';
import { useWording } from '../hooks/resources';
import { Chips } from './Chips';

interface CurrencyChipsProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  /** The choices, if not every currency. */
  codes?: string[];
  disabled?: boolean;
  wrap?: boolean;
}

export function CurrencyChips({ codes, ...chips }: CurrencyChipsProps): ReactNode {
  const { currencies } = useWording();
  const offered = codes ?? currencies.map(({ code }) => code);
  return <Chips choices={offered.map((code) => ({ value: code, label: code, flag: code }))} {...chips} />;
}
