import type { Card } from '@wallet/core/contract';
import { batchedLookup } from '../../db/batcher';
import type { Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import type { Books } from '../../ledger/books';
import type { Command, Execute } from '../../ledger/moneyPath';
import { type TransactionRow, transactionsById } from '../../ledger/transactions';
import type { PurchaseAnswer, PurchaseEvent, PurchaseQuestion } from '../../providers/protocol';
import { found, Refusal } from '../../refusal';
import type { Context } from '../context';
import { cards, cardsByUser } from './cards';
import { keepConflicts } from './conflicts';
import {
  answerOf,
  authorize,
  creditRefund,
  type PurchaseRow,
  purchases,
  release,
  settle,
} from './purchaseSteps';

const EXPIRE_EVERY_MS = 2000;
const EXPIRE_AT_ONCE = 500;

type Step = PurchaseEvent | { type: 'expire'; reference: string };
type StepCommand = Command & { transactionId: string; step: Step };

interface Refund {
  refundId: string;
  purchaseId: string;
  amountMinor: bigint;
}

const keepVoid = purchases.upsert('on conflict do nothing');

function purchasesByReference(db: Queryable, references: string[]): Promise<PurchaseRow[]> {
  return db.query(`${purchases.select} where reference = any ($1::text[])`, [references]);
}

function refundsOf(db: Queryable, purchaseIds: string[]): Promise<Refund[]> {
  return db.query(
    `select refund_id as "refundId", purchase_id as "purchaseId", amount_minor as "amountMinor"
     from card_refunds join transactions on transactions.id = transaction_id where purchase_id = any ($1::uuid[])`,
    [purchaseIds],
  );
}

function applyRefund(
  books: Books,
  payment: TransactionRow,
  step: Step & { type: 'refund' },
  made: Refund[],
): boolean {
  // It has overtaken the settlement, and the issuer sends it again.
  if (payment.status === 'pending')
    throw new Refusal('PAYMENTS_PENDING', 'The purchase has not settled yet.');
  const earlier = made.filter(({ purchaseId }) => purchaseId === payment.id);
  if (earlier.some(({ refundId }) => refundId === step.refundId)) return true;
  const totalMinor = earlier.reduce((sum, { amountMinor }) => sum + amountMinor, BigInt(step.amountMinor));
  if (payment.status !== 'completed' || totalMinor > payment.amountMinor) return false;
  creditRefund(books, payment, step.refundId, BigInt(step.amountMinor));
  return true;
}

/** Gives false if the books cannot follow the step, or not for its whole amount. */
function applyStep(books: Books, payment: TransactionRow, step: Step, refunds: Refund[]): boolean {
  const { status, amountMinor } = payment;
  if (step.type === 'refund') return applyRefund(books, payment, step, refunds);
  if (step.type === 'settle') {
    const askedMinor = BigInt(step.amountMinor);
    if (status !== 'pending') return status === 'completed' && askedMinor === amountMinor;
    settle(books, step.reference, payment, askedMinor);
    return askedMinor <= amountMinor;
  }
  if (status === 'pending')
    release(books, step.reference, payment, step.type === 'void' ? 'VOIDED' : 'EXPIRED');
  return status !== 'completed';
}

/** The issuer's side of the card. Its calls may come twice or out of order. */
export class Purchases {
  private readonly findCard = batchedLookup(
    (refs) => this.context.db.query<Card>(`${cards.select} where issuer_ref = any ($1::text[])`, [refs]),
    ({ issuerRef }) => issuerRef,
  );
  private readonly findPurchase = batchedLookup(
    (references) => purchasesByReference(this.context.db, references),
    ({ reference }) => reference,
  );
  private readonly decideQuestion: Execute<Command & { question: PurchaseQuestion }, PurchaseAnswer>;
  private readonly decideStep: Execute<StepCommand, boolean>;

  constructor(private readonly context: Context) {
    const { money, jobs } = context;
    this.decideQuestion = money.define({
      load: (tx, commands: (Command & { question: PurchaseQuestion })[]) =>
        Promise.all([
          cardsByUser(tx, commands),
          purchasesByReference(
            tx,
            commands.map(({ question }) => question.reference),
          ).then((rows) => indexBy(rows, ({ reference }) => reference)),
        ]),
      decide({ actorId, question }, books, [held, answered]) {
        const earlier = answered.get(question.reference);
        return earlier ? answerOf(earlier) : authorize(books, found(held.get(actorId)), question);
      },
    });
    this.decideStep = money.define({
      load: (tx, commands: StepCommand[]) =>
        Promise.all([
          transactionsById(
            tx,
            commands.map(({ transactionId }) => transactionId),
          ).then((rows) => indexBy(rows, ({ id }) => id)),
          refundsOf(
            tx,
            commands.map(({ transactionId }) => transactionId),
          ),
        ]),
      decide: ({ transactionId, step }, books, [payments, refunds]) =>
        applyStep(books, found(payments.get(transactionId)), step, refunds),
    });
    const expiry = jobs.every(EXPIRE_EVERY_MS, 'expire card holds', async () => {
      if ((await this.expireHolds()) === EXPIRE_AT_ONCE) expiry.wake();
    });
  }

  async answer(question: PurchaseQuestion): Promise<PurchaseAnswer> {
    const card = await this.findCard(question.issuerRef);
    if (!card) return { approved: false, reason: 'UNKNOWN_CARD' };
    return (await this.decideQuestion({ actorId: card.userId, question })).unwrap();
  }

  async takeEvent(event: PurchaseEvent): Promise<void> {
    const { reference } = event;
    if (event.type === 'void') {
      // A void can overtake its question, which must then be declined.
      await keepVoid(this.context.db, [
        { reference, userId: null, transactionId: null, declineReason: null, holdEndsAt: null },
      ]);
    }
    await this.take(found(await this.findPurchase(reference)), event);
  }

  private async take({ userId, transactionId }: PurchaseRow, step: Step): Promise<void> {
    const fits =
      userId && transactionId
        ? (await this.decideStep({ actorId: userId, transactionId, step })).unwrap()
        : step.type === 'void';
    if (fits || step.type === 'expire') return;
    const amountMinor = BigInt(step.type === 'void' ? 0 : step.amountMinor);
    const { db, clock } = this.context;
    await keepConflicts(db, [
      { reference: step.reference, userId, event: step.type, amountMinor, receivedAt: clock.now() },
    ]);
  }

  private async expireHolds(): Promise<number> {
    const due = await this.context.db.query<PurchaseRow>(
      `${purchases.select} where hold_ends_at <= $1 order by hold_ends_at limit ${EXPIRE_AT_ONCE}`,
      [this.context.clock.now()],
    );
    await Promise.all(due.map((row) => this.take(row, { type: 'expire', reference: row.reference })));
    return due.length;
  }
}
