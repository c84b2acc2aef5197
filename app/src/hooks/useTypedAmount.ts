import { readTypedAmount } from '@wallet/core/typedAmount';
import { deviceDecimalSeparator } from '../device/locale';
import { useWording } from './resources';

export interface TypedAmountState {
  /** Set only when the text is one amount above zero. */
  amountMinor?: number;
  /** Why the text cannot be used. Empty text and zero have no problem and no amount. */
  problem?: string;
}

export function useTypedAmount(text: string, currencyCode: string): TypedAmountState {
  const { t, currencyOf } = useWording();
  const currency = currencyOf(currencyCode);
  // A lone mark is the start of ".50".
  if (!currency || /^[.,]?$/.test(text)) return {};
  const read = readTypedAmount(text, currency, deviceDecimalSeparator());
  if ('amountMinor' in read) return read.amountMinor > 0n ? { amountMinor: Number(read.amountMinor) } : {};
  if (read.problem === 'empty') return {};
  if (read.problem === 'otherCurrency')
    return { problem: t('errors.amount.otherCurrency', { named: read.named, currency: currency.code }) };
  const problem = read.problem === 'tooManyDecimals' && currency.decimals === 0 ? 'noDecimals' : read.problem;
  return { problem: t(`errors.amount.${problem}`, { currency: currency.code, decimals: currency.decimals }) };
}
