import type { Currencies } from '../../db/currencies';
import type { Queryable } from '../../db/database';
import { groupBy } from '../../db/table';
import type { AccountRow } from '../../ledger/accounts';
import { found } from '../../refusal';
import type { PayeeBook } from '../bills/payeeBook';
import type { Position } from '../bills/position';
import type { RateTable } from '../fx/rateTable';
import { latestRunsOf, livePlansOf, type PlanRow, type RunRow } from './tables';

/** The live plans of a list of users, with their latest runs. */
export class LoadedPlans {
  private readonly byUser: Map<string, PlanRow[]>;
  private readonly runs: Map<string, RunRow[]>;

  private constructor(
    readonly all: PlanRow[],
    runs: RunRow[],
  ) {
    this.byUser = groupBy(all, ({ userId }) => userId);
    this.runs = groupBy(runs, ({ planId }) => planId);
  }

  static async read(db: Queryable, userIds: readonly string[]): Promise<LoadedPlans> {
    return new LoadedPlans(...(await Promise.all([livePlansOf(db, userIds), latestRunsOf(db, userIds)])));
  }

  get payeeIds(): string[] {
    return [...new Set(this.all.flatMap(({ payeeId }) => payeeId ?? []))];
  }

  /** Oldest first. */
  of(userId: string): PlanRow[] {
    return this.byUser.get(userId) ?? [];
  }

  /** Newest first. A run that is put in front is seen by whatever asks later. */
  runsOf({ id }: PlanRow): RunRow[] {
    const runs = this.runs.get(id) ?? [];
    this.runs.set(id, runs);
    return runs;
  }
}

/** All that is needed to tell what one user's plans will do. */
export interface WalletPlans {
  now: Date;
  plans: PlanRow[];
  loaded: LoadedPlans;
  accounts: AccountRow[];
  payees: PayeeBook;
  currencies: Currencies;
  /** For estimates only. */
  rates: RateTable;
}

export function positionOf({ payees, now }: WalletPlans, { userId, payeeId }: PlanRow): Position {
  return payees.position(userId, found(payeeId), now);
}

export function balanceOf({ accounts }: WalletPlans, { accountId }: PlanRow): bigint {
  return accounts.find(({ id }) => id === accountId)?.balanceMinor ?? 0n;
}

export const exchanges = ({ fromCurrency, toCurrency }: PlanRow): boolean => fromCurrency !== toCurrency;
