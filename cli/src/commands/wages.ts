import { reverseWage } from '@wallet/server/operator';
import { type ChangeOptions, makeChange } from '../desk';
import { dollarsOf } from './employers';

export function reverse(reference: string, options: ChangeOptions & { amount?: string }): Promise<void> {
  const amountMinor = options.amount === undefined ? undefined : dollarsOf(options.amount);
  return makeChange(options, (desk) => reverseWage(desk, reference, amountMinor));
}
