import { USD } from '@wallet/core/money';
import type { DbTransaction } from '../db/database';
import { newId } from '../db/ids';
import { SlicedWriter } from '../db/slicedWriter';
import { groupBy, type RowWriter } from '../db/table';
import { found, Refusal } from '../refusal';
import { type AccountRow, accounts } from './accounts';
import type { Announcement } from './announcements';
import { type Line, type PostingRow, postings } from './postings';
import { type TransactionRow, transactions } from './transactions';

type NewTransaction = Pick<
  TransactionRow,
  'userId' | 'type' | 'amountMinor' | 'currency' | 'idempotencyKey'
> &
  Partial<TransactionRow>;

const changeAccounts = accounts.update('id', ['name', 'goalMinor', 'archived', 'balanceMinor']);
const changeTransactions = transactions.update('id', [
  'status',
  'creditAccountId',
  'amountMinor',
  'unseen',
  'details',
]);

function requireFunds(account: Pick<AccountRow, 'balanceMinor' | 'currency'>, neededMinor: bigint): void {
  if (account.balanceMinor >= neededMinor) return;
  const shortMinor = Number(neededMinor - account.balanceMinor);
  throw Refusal.withDetails('INSUFFICIENT_FUNDS', { shortMinor, currency: account.currency });
}

/**
 * The locked wallets of one list of commands, and all that the list will write. Nothing here touches the
 * database before `save`. A command must refuse before its first write; `post` refuses before it changes anything.
 */
export class Books {
  readonly announcements: Announcement[] = [];
  /** Counts writes, so that a refusal after one can be caught. */
  writeCount = 0;

  private readonly accountsByUser: Map<string, AccountRow[]>;
  private readonly unopened = new Set<AccountRow>();
  private readonly opened = new Set<AccountRow>();
  private readonly changed = new Set<AccountRow>();
  private readonly recorded: TransactionRow[] = [];
  private readonly amended = new Map<string, TransactionRow>();
  private readonly posted: PostingRow[] = [];
  private readonly otherRows = new Map<RowWriter<never>, unknown[]>();

  constructor(
    readonly now: Date,
    private readonly lockedWallets: ReadonlySet<string>,
    openAccounts: AccountRow[],
  ) {
    this.accountsByUser = groupBy(openAccounts, (account) => account.userId);
  }

  accountsOf(userId: string): AccountRow[] {
    if (!this.lockedWallets.has(userId)) throw new Error('A command used a wallet that it did not lock');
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
    const account = { id: newId(), ...fields, balanceMinor: 0n, archived: false, createdAt: this.now };
    this.accountsOf(fields.userId).push(account);
    this.unopened.add(account);
    return account;
  }

  open(account: AccountRow): AccountRow {
    return this.change(account, {});
  }

  change(
    account: AccountRow,
    changes: Partial<Pick<AccountRow, 'name' | 'goalMinor' | 'archived'>>,
  ): AccountRow {
    if (this.unopened.delete(account)) this.opened.add(account);
    if (!this.opened.has(account)) this.changed.add(account);
    this.writeCount += 1;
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
      unseen: false,
      details: {},
      createdAt: this.now,
      ...fields,
    };
  }

  /** Makes one ledger entry, and records the new transactions that it belongs to. */
  post(lines: Line[], newTransactions: TransactionRow[] = []): void {
    const moving = lines.filter((line) => line.amountMinor !== 0n);
    for (const line of moving) {
      if ('account' in line && line.amountMinor < 0n) requireFunds(line.account, -line.amountMinor);
    }
    const entryId = newId();
    moving.forEach((line, index) => {
      const wallet = 'account' in line;
      if (wallet) this.open(line.account).balanceMinor += line.amountMinor;
      this.posted.push({
        entryId,
        line: index,
        accountId: wallet ? line.account.id : null,
        transactionId: wallet ? line.transactionId : null,
        house: wallet ? null : line.house,
        employerId: wallet ? null : (line.employerId ?? null),
        currency: wallet ? line.account.currency : line.currency,
        amountMinor: line.amountMinor,
        createdAt: this.now,
      });
    });
    for (const transaction of newTransactions) {
      this.recorded.push(transaction);
      this.announce([transaction.userId, 'transaction.updated', transaction.id]);
    }
    this.writeCount += 1;
  }

  /** Keeps a later state of a stored transaction. */
  amend(transaction: TransactionRow): TransactionRow {
    if (!this.amended.has(transaction.id))
      this.announce([transaction.userId, 'transaction.updated', transaction.id]);
    this.amended.set(transaction.id, transaction);
    return transaction;
  }

  /** Queues a row of a feature's own table. These are written after the ledger's, in order of first use. */
  write<Row>(writer: RowWriter<Row>, row: Row): void {
    const rows = this.otherRows.get(writer) ?? [];
    rows.push(row);
    this.otherRows.set(writer, rows);
    this.writeCount += 1;
  }

  announce(announcement: Announcement): void {
    this.announcements.push(announcement);
    this.writeCount += 1;
  }

  async save(tx: DbTransaction): Promise<void> {
    const writer = new SlicedWriter(tx);
    await writer.write(accounts.insert, [...this.opened]);
    await writer.write(changeAccounts, [...this.changed]);
    await writer.write(transactions.insert, this.recorded);
    await writer.write(changeTransactions, [...this.amended.values()]);
    // The database checks that each statement's entries sum to zero, so no entry may be cut.
    await writer.write(postings.insert, this.posted, ({ line }) => line === 0);
    for (const [write, rows] of this.otherRows) await writer.write(write, rows as never[]);
    await writer.finish();
  }
}
