import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import type { Feature } from '../handler';
import { GuessGuard } from './guesses';
import { moneyReceived } from './messages';
import { Recipients } from './recipients';
import { transferRoutes } from './routes';
import { Transfers } from './transfers';

export interface Sending extends Feature<'/users' | '/transfers'> {
  guard: GuessGuard;
  recipients: Recipients;
  transfers: Transfers;
}

export function createSending(context: Context, { fx }: { fx: Fx }): Sending {
  const guard = new GuessGuard(context);
  const recipients = new Recipients(context, guard);
  const transfers = new Transfers(context, fx.rates);
  const handlers = transferRoutes(context, recipients, transfers);
  return { guard, recipients, transfers, handlers, messageKinds: [moneyReceived] };
}
