import { shortReference } from '@wallet/core/identifiers';
import { moneyText, USD } from '@wallet/core/money';
import { Currencies } from '../../db/currencies';
import type { Queryable } from '../../db/database';
import { adjust } from '../../ledger/adjustments';
import type { Books } from '../../ledger/books';
import { type TransactionRow, transactionsById } from '../../ledger/transactions';
import { found, Refusal } from '../../refusal';
import { collectDebts, type Debt, debtsByUser, paidForPurchaseMinor, writeOffDebt } from '../cards/debts';
import { moneyOf } from '../messages/kinds';
import { tell } from '../messages/tell';
import { type Desk, logInBooks, withMoneyPath } from '../operator/desk';
import { rowByReference } from '../operator/references';
import { reviewPayee } from '../payouts/aftermath';
import { billerAccountOf } from '../payouts/payouts';
import { users, type UserRow } from '../users/users';
import { caseAnswered } from './messages';
import { type CaseRow, cases } from './tables';

export interface CaseFile {
  row: CaseRow;
  owner: UserRow;
  payment: TransactionRow | undefined;
  /** What has left the wallet for the payment and has not come back. */
  creditableMinor: bigint;
  /** All of the owner's. */
  debts: Debt[];
}

export interface CaseAnswer {
  reply: string;
  creditMinor?: bigint | undefined;
  writeOff?: boolean | undefined;
}

const saveAnswer = cases.update('id', ['status', 'reply', 'creditedMinor', 'closedAt']);

/** Those due first, and on one day those about someone else's use of the wallet. */
export function openCases(db: Queryable): Promise<(CaseRow & { email: string })[]> {
  return db.query(
    `select ${cases.columns}, email from cases join users on users.id = user_id
     where status = 'open' order by answer_by, reason <> 'notMine', seq`,
  );
}

async function stillOutMinor(db: Queryable, payment: TransactionRow | undefined): Promise<bigint> {
  if (payment?.status !== 'completed' || !payment.debitAccountId) return 0n;
  const { id, type, adjustment, amountMinor, feeMinor, details } = payment;
  // Conversions and moves stay in the wallet, and an adjustment is answered for with what it corrects.
  if (type === 'fx' || type === 'internal' || (adjustment && adjustment !== 'wageReversal')) return 0n;
  const leftMinor = type === 'card' ? await paidForPurchaseMinor(db, id) : amountMinor + feeMinor;
  const outMinor = leftMinor - BigInt(details.creditedMinor ?? 0);
  return outMinor > 0n ? outMinor : 0n;
}

export async function caseFile(db: Queryable, reference: string): Promise<CaseFile> {
  const row = await rowByReference<CaseRow>(
    db,
    { table: 'cases', select: cases.select, noun: 'case' },
    reference,
  );
  const [[owner], [payment], debts] = await Promise.all([
    db.query<UserRow>(`${users.select} where id = $1`, [row.userId]),
    transactionsById(db, row.transactionId ? [row.transactionId] : []),
    debtsByUser(db, [row.userId]),
  ]);
  const creditableMinor = await stillOutMinor(db, payment);
  return { row, owner: found(owner), payment, creditableMinor, debts: debts.get(row.userId) ?? [] };
}

export function debtOf({ row, debts }: CaseFile): Debt | undefined {
  return debts.find(({ payment, disputedIds }) =>
    [payment.id, ...disputedIds].includes(row.transactionId ?? ''),
  );
}

function credit(books: Books, file: CaseFile, amountMinor: bigint, currencies: Currencies): void {
  const { payment, creditableMinor } = file;
  if (!payment) throw Refusal.ofField('--credit', 'This case is about no transaction');
  if (payment.status === 'pending') throw Refusal.ofField('--credit', 'The payment is still pending');
  const { userId, currency, details } = payment;
  if (amountMinor > creditableMinor) {
    const most = moneyText(creditableMinor, currencies.get(currency));
    throw Refusal.ofField('--credit', `Only ${most} has left the wallet and not come back`);
  }
  const account = books.findAccount(userId, payment.debitAccountId) ?? books.balanceIn(userId, currency);
  adjust(books, {
    adjustment: 'credit',
    corrects: payment,
    account,
    amountMinor,
    house: { house: 'credits' },
  });
  const creditedMinor = Number(BigInt(details.creditedMinor ?? 0) + amountMinor);
  books.amend({ ...payment, details: { ...details, creditedMinor } });
  const { billerId, accountNumber } = details.bill ?? {};
  if (billerId && accountNumber)
    reviewPayee(books, { userId, billerAccount: billerAccountOf({ billerId, accountNumber }) });
}

function writeOff(books: Books, file: CaseFile): bigint {
  const debt = debtOf(file);
  if (!debt) throw Refusal.ofField('--write-off', "Nothing is owed on this case's transaction");
  return writeOffDebt(books, debt);
}

/** A case is closed once, so repeating the command credits nothing more. */
export async function closeCase(desk: Desk, reference: string, answer: CaseAnswer): Promise<string> {
  const { id, userId } = (await caseFile(desk.db, reference)).row;
  const currencies = new Currencies(desk.db);
  await currencies.reload();

  function decide(books: Books, file: CaseFile): string {
    const { reply, creditMinor = 0n } = answer;
    const { transactionId, status } = file.row;
    if (status === 'closed') throw new Refusal('VALIDATION', `Case ${shortReference(id)} is already closed.`);
    if (creditMinor > 0n) credit(books, file, creditMinor, currencies);
    const credited =
      creditMinor > 0n
        ? moneyOf({ amountMinor: creditMinor, currency: found(file.payment).currency })
        : undefined;
    const writtenOff = answer.writeOff
      ? moneyOf({ amountMinor: writeOff(books, file), currency: USD.code })
      : undefined;

    books.write(saveAnswer, { id, status: 'closed', reply, creditedMinor: creditMinor, closedAt: books.now });
    books.announce([userId, 'wallet.changed', 'cases']);
    tell(books, caseAnswered, {
      userId,
      about: { caseId: id, transactionId: transactionId ?? undefined },
      facts: { reference: shortReference(id), reply, credited, writtenOff },
    });
    collectDebts(books, file.debts, transactionId ?? undefined);

    const borne = Object.entries({ credited, 'wrote off': writtenOff }).flatMap(([verb, money]) =>
      money ? `, and ${verb} ${moneyText(money.amountMinor, currencies.get(money.currency))}` : [],
    );
    return logInBooks(desk, books, {
      subjectId: userId,
      description: `Closed case ${shortReference(id)}${borne.join('')}`,
    });
  }

  const reply = await withMoneyPath(desk, (money) =>
    money.define({ load: (tx) => caseFile(tx, id), decide: (_command, books, file) => decide(books, file) })({
      actorId: userId,
    }),
  );
  return reply.unwrap();
}
