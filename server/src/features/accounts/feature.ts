import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import type { Feature } from '../handler';
import { accountRoutes } from './routes';
import { type OnDeleted, subAccountRoutes } from './subAccountRoutes';

export function createAccounts(
  context: Context,
  { fx }: { fx: Fx },
  onDeleted: OnDeleted,
): Feature<'/accounts' | '/sub-accounts'> {
  return { handlers: { ...accountRoutes(context, fx.rates), ...subAccountRoutes(context, onDeleted) } };
}
