import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import type { Feature } from '../handler';
import { accountRoutes } from './routes';
import { subAccountRoutes } from './subAccountRoutes';

export function createAccounts(context: Context, { fx }: { fx: Fx }): Feature<'/accounts' | '/sub-accounts'> {
  return { handlers: { ...accountRoutes(context, fx.rates), ...subAccountRoutes(context) } };
}
