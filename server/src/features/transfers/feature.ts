import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import type { Feature } from '../handler';
import { GuessGuard } from './guesses';
import { moneyReceived } from './messages';
import { Recipients } from './recipients';
import { transferRoutes } from './routes';
import { Transfers } from './transfers';

/** Each takes one quick query, and every transfer makes one. */
const OPEN_SEARCHES_PER_USER = 250;

export interface Sending extends Feature<'/users' | '/transfers'> {
  recipients: Recipients;
  transfers: Transfers;
}

export function createSending(context: Context, { fx }: { fx: Fx }): Sending {
  const recipients = new Recipients(context, new GuessGuard(context, OPEN_SEARCHES_PER_USER));
  const transfers = new Transfers(context, fx.rates);
  const handlers = transferRoutes(context, recipients, transfers);
  return { recipients, transfers, handlers, messageKinds: [moneyReceived] };
}
