import type { Clock } from '../clock';
import type { Currencies } from '../db/currencies';
import type { Database } from '../db/database';
import type { Throttles } from '../db/throttles';
import type { Jobs } from '../jobs';
import type { AccountReader } from '../ledger/accountReader';
import type { Announcement } from '../ledger/announcements';
import type { MoneyPath } from '../ledger/moneyPath';
import type { Log } from '../log';
import type { Mailer, Providers } from '../providers/types';
import type { ServerSettings } from '../settings';

/** What every feature is built on. */
export interface Context {
  db: Database;
  clock: Clock;
  settings: ServerSettings;
  providers: Providers;
  mailer: Mailer;
  log: Log;
  jobs: Jobs;
  money: MoneyPath;
  accounts: AccountReader;
  currencies: Currencies;
  throttles: Throttles;
  /** Tells every server of a committed change. The money path does this by itself. */
  announce(announcements: Announcement[]): void;
}
