import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import type { Feature } from '../handler';
import { GuessGuard } from '../transfers/guesses';
import { xborderRoutes } from './routes';

/** Each may wait seconds for a slow partner. It is below a session's share of requests, which leaves room for its others. */
const OPEN_LOOKUPS_PER_USER = 20;

export function createXborder(context: Context, { fx }: { fx: Fx }): Feature<'/xborder'> {
  return { handlers: xborderRoutes(context, fx, new GuessGuard(context, OPEN_LOOKUPS_PER_USER)) };
}
