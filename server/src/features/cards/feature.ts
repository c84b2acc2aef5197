import type { Context } from '../context';
import type { Feature } from '../handler';
import { Purchases } from './purchases';
import { cardRoutes } from './routes';

export interface Cards extends Feature<'/card'> {
  purchases: Purchases;
}

export function createCards(context: Context): Cards {
  return { purchases: new Purchases(context), handlers: cardRoutes(context) };
}
