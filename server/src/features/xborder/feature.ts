import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import type { Feature } from '../handler';
import type { Sending } from '../transfers/feature';
import { xborderRoutes } from './routes';

export function createXborder(
  context: Context,
  { fx, sending }: { fx: Fx; sending: Sending },
): Feature<'/xborder'> {
  return { handlers: xborderRoutes(context, fx.quoter, sending.guard) };
}
