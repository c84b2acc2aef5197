import type { Context } from '../context';
import type { Feature } from '../handler';
import { walletChanged } from './messages';
import { userRoutes } from './routes';

export function createUsers(context: Context): Feature<'/me' | '/config'> {
  return { handlers: userRoutes(context), messageKinds: [walletChanged] };
}
