import type { Context } from '../context';
import type { Feature } from '../handler';
import { debtCollector } from './debts';
import { cardChanged, cardCollected, cardDeclined, cardOwed, cardReady, cardRefunded } from './messages';
import { fillCardOrders } from './orders';
import { Purchases } from './purchases';
import { cardRoutes } from './routes';

export interface Cards extends Feature<'/card'> {
  purchases: Purchases;
}

export function createCards(context: Context): Cards {
  fillCardOrders(context);
  return {
    purchases: new Purchases(context),
    handlers: cardRoutes(context),
    follower: debtCollector,
    messageKinds: [cardDeclined, cardOwed, cardCollected, cardRefunded, cardReady, cardChanged],
  };
}
