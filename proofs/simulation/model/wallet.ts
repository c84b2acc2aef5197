import type { BillerAccount, Charge } from './bills';
import type { Card, Purchase } from './card';
import type { Payday } from './payday';
import type { Plan } from './plans';
import type { Code } from './prices';
import type { Wage } from './wages';

export interface Actor {
  email: string;
  /** Where its sign-in routes are. */
  prefix: '' | '/admin/api';
  token?: string;
  sessionEndsAt: number;
}

export interface Account {
  /** Unknown for a balance that someone else's payment has just opened. */
  id?: string;
  kind: 'main' | 'sub';
  currency: Code;
  balanceMinor: number;
  deleted?: boolean;
}

/** A line of Activity. */
export interface Row {
  type: string;
  status: 'pending' | 'completed' | 'failed' | 'reversed';
  amountMinor: number;
  currency: Code;
  feeMinor: number;
  refundedMinor?: number;
}

export interface Payee {
  id: string;
  billerAccount: BillerAccount;
  removed?: boolean;
}

export interface Payout {
  id: string;
  wallet: Wallet;
  network: 'billers' | 'partner';
  account: Account;
  row: Row;
  delivers: { amountMinor: number; currency: Code };
  /** Of a bill, with the charge that it goes toward. */
  bill?: { account: BillerAccount; charge: Charge | undefined; counted?: boolean };
  /** Of a transfer to Mexico, toward the daily cap. */
  worthUsdMinor?: number;
  /** What the operator has credited for it. */
  creditedMinor: number;
  at: number;
  day: string;
  atNetwork: 'unsent' | 'pending' | 'completed' | 'rejected' | 'returned' | 'cancelled';
  cancelAsked?: boolean;
  plan?: Plan;
}

export interface Request {
  id: string;
  asker: Wallet;
  payer: Wallet;
  amountMinor: number;
  currency: Code;
  expiresAt: number;
  answered?: boolean;
}

/** What the rules say that one person's wallet holds. */
export class Wallet implements Actor {
  readonly prefix = '';
  token?: string;
  sessionEndsAt = 0;
  id = '';
  /** What its holder enrolled with. */
  application: object = {};
  claim: { disputed?: boolean; kept?: boolean; released?: boolean; allowed?: boolean } = {};
  readonly wages: Wage[] = [];
  /** Oldest first. */
  plans: Plan[] = [];
  paydays: Payday[] = [];
  held = false;
  card: Card = { issuerRef: '', status: 'active' };
  oldCard?: Card;
  readonly newCardsAt: number[] = [];
  /** Oldest first. */
  readonly debts = new Set<Purchase>();
  readonly main: Account = { kind: 'main', currency: 'USD', balanceMinor: 0 };
  accounts = [this.main];
  payees: Payee[] = [];
  readonly history: Row[] = [];
  readonly payouts: Payout[] = [];
  private sent = { day: '', usdMinor: 0 };

  constructor(
    readonly email: string,
    readonly phone: string,
    readonly employeeId: string,
    readonly gated: boolean,
  ) {}

  heldIn(currency: Code): number {
    return this.findBalance(currency)?.balanceMinor ?? 0;
  }

  /** Opens it if need be, so call this only for a movement that has happened. */
  balanceIn(currency: Code): Account {
    const held = this.findBalance(currency);
    if (held) return held;
    const opened: Account = { kind: 'main', currency, balanceMinor: 0 };
    this.accounts.push(opened);
    return opened;
  }

  record(type: string, amountMinor: number, currency: Code, rest: Partial<Row> = {}): Row {
    const row: Row = { type, status: 'completed', amountMinor, currency, feeMinor: 0, ...rest };
    this.history.push(row);
    return row;
  }

  refund(row: Row, account: Account, status: 'failed' | 'reversed'): void {
    row.status = status;
    row.refundedMinor = row.amountMinor + row.feeMinor;
    this.credit(account, row.refundedMinor);
  }

  credit(account: Account, amountMinor: number): void {
    (account.deleted ? this.balanceIn(account.currency) : account).balanceMinor += amountMinor;
  }

  get owedMinor(): number {
    return [...this.debts].reduce((sum, { owedMinor }) => sum + owedMinor, 0);
  }

  /** Gives how much. */
  collectDebts(): number {
    return [...this.debts].reduce((sum, debt) => sum + debt.collect(), 0);
  }

  sentOn(day: string): number {
    return this.sent.day === day ? this.sent.usdMinor : 0;
  }

  countSent(day: string, usdMinor: number): void {
    this.sent = { day, usdMinor: this.sentOn(day) + usdMinor };
  }

  /** Those made after `time` that have not come back. */
  payoutsStandingSince(time: number): Payout[] {
    return this.payouts
      .slice(this.payouts.findLastIndex(({ at }) => at <= time) + 1)
      .filter(({ row }) => row.refundedMinor === undefined);
  }

  private findBalance(currency: Code): Account | undefined {
    return this.accounts.find((account) => account.kind === 'main' && account.currency === currency);
  }
}
