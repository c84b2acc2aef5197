import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import type { Feature } from '../handler';
import { GuessGuard } from '../transfers/guesses';
import { xborderRoutes } from './routes';

/** Each may wait seconds for a slow partner. */
const OPEN_LOOKUPS_PER_USER = 50;

export function createXborder(context: Context, { fx }: { fx: Fx }): Feature<'/xborder'> {
  return { handlers: xborderRoutes(context, fx, new GuessGuard(context, OPEN_LOOKUPS_PER_USER)) };
}
