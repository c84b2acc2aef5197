import { Cards } from './cards';
import { Mailbox } from './mailbox';
import { type MovableClock, movableClock } from './movableClock';
import { Notifier } from './notifier';
import { Payments } from './payments';
import { Purchases } from './purchases';
import { Rates } from './rates';
import type { Secrets } from './secrets';
import { Statements } from './statements';
import { Store } from './store';
import { Timers } from './timers';

/** Everything outside the wallet, without its HTTP front. */
export interface World {
  secrets: Secrets;
  clock: MovableClock;
  notifier: Notifier;
  rates: Rates;
  statements: Statements;
  payments: Payments;
  cards: Cards;
  purchases: Purchases;
  mailbox: Mailbox;
  /** Takes up what the last run left unfinished. */
  resume(): Promise<void>;
  close(): Promise<void>;
}

export function openWorld(secrets: Secrets, stateDir?: string): World {
  const store = new Store(stateDir);
  const timers = new Timers();
  const clock = movableClock(store);
  const notifier = new Notifier(store, timers, secrets);
  const statements = new Statements(store, clock);
  const payments = new Payments(store, statements, notifier, timers);
  const purchases = new Purchases(store, notifier);
  return {
    secrets,
    clock,
    notifier,
    statements,
    payments,
    purchases,
    rates: new Rates(store, clock),
    cards: new Cards(store),
    mailbox: new Mailbox(store, clock),
    async resume() {
      notifier.resume();
      payments.resume();
      await purchases.resume();
    },
    async close() {
      timers.stop();
      store.close();
      await notifier.close();
    },
  };
}
