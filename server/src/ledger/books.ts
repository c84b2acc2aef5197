import type { WalletStatus } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import type { DbTransaction } from '../db/database';
import { newId } from '../db/ids';
import { SlicedWriter } from '../db/slicedWriter';
import { groupBy, type RowWriter } from '../db/table';
import { found, Refusal } from '../refusal';
import { type AccountRow, accounts, subAccountName } from './accounts';
import type { Announcement } from './announcements';
import { arrivals } from './arrivals';
import { monthOf, openingBalances } from './openingBalances';
import { type EntryLine, type PostingRow, postings, type WalletLine } from './postings';
import { type TransactionRow, transactions } from './transactions';
import { UndoLog } from './undoLog';

export type NewTransaction = Pick<
  TransactionRow,
  'userId' | 'type' | 'amountMinor' | 'currency' | 'idempotencyKey'
> &
  Partial<TransactionRow>;

type QueuedRows = Map<RowWriter<never>, unknown[]>;

const changeAccounts = accounts.update('id', [
  'name',
  'goalMinor',
  'archived',
  'watched',
  'latestMonth',
  'sentDay',
  'sentMinor',
  'balanceMinor',
]);
const changeTransactions = transactions.update('id', ['status', 'creditAccountId', 'amountMinor', 'details']);

function requireFunds(account: Pick<AccountRow, 'balanceMinor' | 'currency'>, neededMinor: bigint): void {
  if (account.balanceMinor >= neededMinor) return;
  const shortMinor = Number(neededMinor - account.balanceMinor);
  throw Refusal.withDetails('INSUFFICIENT_FUNDS', { shortMinor, currency: account.currency });
}

/**
 * The locked wallets of one list of commands, and all that the list will write. Nothing here touches the
 * database before `save`, so `attempt` can take back whatever a refused step wrote.
 */
export class Books {
  readonly announcements: Announcement[] = [];
  readonly undoLog = new UndoLog();

  private readonly month: Date;
  private readonly accountsByUser: Map<string, AccountRow[]>;
  /** Not in the database yet. */
  private readonly unopened = new Set<AccountRow>();
  private readonly opened = new Set<AccountRow>();
  private readonly changed = new Set<AccountRow>();
  private readonly recorded: TransactionRow[] = [];
  private readonly amended = new Map<string, TransactionRow>();
  private readonly posted: PostingRow[] = [];
  private readonly earlyRows: QueuedRows = new Map();
  private readonly otherRows: QueuedRows = new Map();

  constructor(
    readonly now: Date,
    private readonly lockedWallets: ReadonlyMap<string, WalletStatus>,
    openAccounts: AccountRow[],
  ) {
    this.month = monthOf(now);
    this.accountsByUser = groupBy(openAccounts, (account) => account.userId);
  }

  /** Takes one step or several. A refusal is given, not thrown, and leaves no trace of any of them. */
  attempt<Result>(steps: () => Result): Result | Refusal {
    const undo = this.undoLog.checkpoint();
    try {
      return steps();
    } catch (error) {
      return undo(error);
    }
  }

  holds(userId: string): boolean {
    return this.lockedWallets.has(userId);
  }

  statusOf(userId: string): WalletStatus {
    const status = this.lockedWallets.get(userId);
    if (!status) throw new Error('A command used a wallet that it did not lock');
    return status;
  }

  /** For whatever the owner or a plan pays. Settlements, collections and reversals go on regardless. */
  requireOpenWallet(userId: string): void {
    const status = this.statusOf(userId);
    if (status !== 'open') throw new Refusal(status === 'held' ? 'WALLET_HELD' : 'WALLET_CLOSED');
  }

  accountsOf(userId: string): AccountRow[] {
    this.statusOf(userId);
    const held = this.accountsByUser.get(userId) ?? [];
    this.accountsByUser.set(userId, held);
    return held;
  }

  findAccount(userId: string, accountId: string | null): AccountRow | undefined {
    return this.accountsOf(userId).find((account) => account.id === accountId);
  }

  account(userId: string, accountId: string): AccountRow {
    return found(this.findAccount(userId, accountId));
  }

  /** The user's balance in a currency. One that is not held yet opens when first posted to. */
  balanceIn(userId: string, currency: string): AccountRow {
    return (
      this.accountsOf(userId).find((account) => account.kind === 'main' && account.currency === currency) ??
      this.newAccount({
        userId,
        kind: 'main',
        name: currency === USD.code ? 'Main' : currency,
        currency,
        goalMinor: null,
      })
    );
  }

  /** An account that exists only once it is opened or posted to. */
  newAccount(fields: Pick<AccountRow, 'userId' | 'kind' | 'name' | 'currency' | 'goalMinor'>): AccountRow {
    const account = {
      id: newId(),
      ...fields,
      balanceMinor: 0n,
      archived: false,
      watched: false,
      latestMonth: null,
      sentDay: null,
      sentMinor: 0n,
      createdAt: this.now,
    };
    this.undoLog.append(this.accountsOf(fields.userId), [account]);
    this.unopened.add(account);
    return account;
  }

  open(account: AccountRow): AccountRow {
    return this.change(account, {});
  }

  change(
    account: AccountRow,
    changes: Partial<
      Pick<AccountRow, 'name' | 'goalMinor' | 'archived' | 'watched' | 'sentDay' | 'sentMinor'>
    >,
  ): AccountRow {
    const before = { ...account };
    const toSave = this.unopened.has(account) ? this.opened : this.changed;
    const wasToSave = toSave.has(account);
    toSave.add(account);
    this.undoLog.add(() => {
      Object.assign(account, before);
      if (!wasToSave) toSave.delete(account);
    });
    return Object.assign(account, changes);
  }

  /** A transaction, completed unless said otherwise, that `post` can then keep. */
  draft(fields: NewTransaction): TransactionRow {
    return {
      id: newId(),
      status: 'completed',
      debitAccountId: null,
      creditAccountId: null,
      counterAmountMinor: null,
      counterCurrency: null,
      rate: null,
      feeMinor: 0n,
      note: null,
      counterpartyId: null,
      externalRef: null,
      quoteId: null,
      planId: null,
      adjustment: null,
      details: {},
      createdAt: this.now,
      ...fields,
    };
  }

  /** Makes one ledger entry, and records the new transactions that it belongs to. */
  post(lines: EntryLine[], newTransactions: TransactionRow[] = []): void {
    const moving = lines.filter((line) => line.amountMinor !== 0n);
    for (const line of moving) {
      if ('account' in line && line.amountMinor < 0n) requireFunds(line.account, -line.amountMinor);
    }
    const entryId = newId();
    const rows = moving.map((line, index): PostingRow => {
      const wallet = 'account' in line;
      return {
        entryId,
        line: index,
        accountId: wallet ? line.account.id : null,
        transactionId: wallet ? line.transactionId : null,
        house: wallet ? null : line.house,
        employerId: wallet ? null : (line.employerId ?? null),
        currency: wallet ? line.account.currency : line.currency,
        amountMinor: line.amountMinor,
        createdAt: wallet ? this.moveBalance(line) : this.now,
      };
    });
    this.undoLog.append(this.posted, rows);
    this.undoLog.append(this.recorded, newTransactions);
    for (const transaction of newTransactions) {
      this.keepAccountNames(transaction);
      this.announce([transaction.userId, 'transaction.updated', transaction.id]);
    }
  }

  /** Keeps a later state of a stored transaction. */
  amend(transaction: TransactionRow): TransactionRow {
    const { id, userId } = transaction;
    const before = this.amended.get(id);
    if (!before) this.announce([userId, 'transaction.updated', id]);
    this.amended.set(id, transaction);
    this.undoLog.add(() => (before ? this.amended.set(id, before) : this.amended.delete(id)));
    return transaction;
  }

  /** Queues a row of a feature's own table. These are written after the ledger's, in order of first use. */
  write<Row>(writer: RowWriter<Row>, row: Row): void {
    this.queue(this.otherRows, writer, row);
  }

  /** The same for a write that must touch only rows of earlier commits, and so goes before the others. */
  writeEarly<Row>(writer: RowWriter<Row>, row: Row): void {
    this.queue(this.earlyRows, writer, row);
  }

  hasWritten(writer: RowWriter<never>): boolean {
    return Boolean(this.otherRows.get(writer)?.length);
  }

  announce(announcement: Announcement): void {
    this.undoLog.append(this.announcements, [announcement]);
  }

  async save(tx: DbTransaction): Promise<void> {
    const writer = new SlicedWriter(tx);
    await writer.write(accounts.insert, [...this.opened]);
    await writer.write(changeAccounts, [...this.changed]);
    await writer.write(transactions.insert, this.recorded);
    await writer.write(changeTransactions, [...this.amended.values()]);
    // The database checks that each statement's entries sum to zero, so no entry may be cut.
    await writer.write(postings.insert, this.posted, ({ line }) => line === 0);
    for (const [write, rows] of [...this.earlyRows, ...this.otherRows])
      await writer.write(write, rows as never[]);
    await writer.finish();
  }

  /** Gives the time of the posting. */
  private moveBalance({ account, transactionId, amountMinor }: WalletLine): Date {
    this.open(account);
    if (!account.latestMonth || account.latestMonth < this.month) {
      account.latestMonth = this.month;
      this.write(openingBalances.insert, {
        accountId: account.id,
        month: this.month,
        balanceMinor: account.balanceMinor,
      });
    }
    account.balanceMinor += amountMinor;
    const { id: accountId, userId, watched } = account;
    if (amountMinor > 0n && (watched || this.statusOf(userId) === 'closed'))
      this.write(arrivals.insert, {
        id: newId(),
        userId,
        accountId,
        transactionId,
        amountMinor,
        createdAt: this.now,
      });
    // A server whose clock is behind must not add to a month that another has left.
    return account.latestMonth > this.now ? account.latestMonth : this.now;
  }

  private keepAccountNames(transaction: TransactionRow): void {
    const [debitAccountName, creditAccountName] = [transaction.debitAccountId, transaction.creditAccountId]
      .map((id) => this.findAccount(transaction.userId, id))
      .map((account) => account && subAccountName(account));
    if (debitAccountName ?? creditAccountName)
      transaction.details = { ...transaction.details, debitAccountName, creditAccountName };
  }

  private queue<Row>(queued: QueuedRows, writer: RowWriter<Row>, row: Row): void {
    const rows = queued.get(writer) ?? [];
    queued.set(writer, rows);
    this.undoLog.append(rows, [row]);
  }
}
