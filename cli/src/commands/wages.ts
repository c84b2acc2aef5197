import { USD } from '@wallet/core/money';
import { reverseWage } from '@wallet/server/operator';
import { type ChangeOptions, makeChange } from '../desk';
import { typedAmount } from '../typedAmount';

export function reverse(reference: string, options: ChangeOptions & { amount?: string }): Promise<void> {
  const amountMinor = options.amount === undefined ? undefined : typedAmount('--amount', options.amount, USD);
  return makeChange(options, (desk) => reverseWage(desk, reference, amountMinor));
}
