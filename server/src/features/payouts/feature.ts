import type { Context } from '../context';
import type { Feature } from '../handler';
import { PayoutLifecycle } from './lifecycle';
import { cancelTooLate, paymentFailed } from './messages';

export interface Payouts extends Feature<never> {
  lifecycle: PayoutLifecycle;
}

export function createPayouts(context: Context): Payouts {
  return {
    lifecycle: new PayoutLifecycle(context),
    handlers: {},
    messageKinds: [paymentFailed, cancelTooLate],
  };
}
