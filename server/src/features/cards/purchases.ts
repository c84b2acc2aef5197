import type { Execute } from '../../ledger/moneyPath';
import type { PurchaseAnswer, PurchaseEvent, PurchaseQuestion } from '../../providers/protocol';
import type { Context } from '../context';
import { purchaseApprover } from './approvals';
import { type AboutPurchase, loadHistories, reportRouter, takeReport } from './booking';
import { keepConflicts, type Report } from './conflicts';
import { release } from './steps';
import { newPurchase, NO_ID, purchases, referenceOnCard } from './tables';

const EXPIRE_EVERY_MS = 2000;
const EXPIRE_AT_ONCE = 500;

const keepVoid = purchases.upsert('on conflict do nothing');

function reportOf(event: PurchaseEvent): Report {
  const issuerRef = event.issuerRef ?? null;
  if (event.type === 'void')
    return { reference: event.reference, event: 'void', eventId: NO_ID, amountMinor: 0n, issuerRef };
  const terms = {
    event: event.type,
    amountMinor: BigInt(event.amountMinor),
    issuerRef,
    merchant: event.merchant,
  };
  if (event.type === 'settle')
    return { ...terms, reference: event.reference, eventId: event.settlementId ?? NO_ID };
  const reference = event.reference ?? referenceOnCard(event.refundId, issuerRef ?? 'no card');
  return { ...terms, reference, eventId: event.refundId };
}

/** The issuer's side of the card. Its calls may come twice or out of order. */
export class Purchases {
  readonly answer: (question: PurchaseQuestion) => Promise<PurchaseAnswer>;
  private readonly route: (report: Report) => Promise<AboutPurchase | undefined>;
  private readonly book: Execute<AboutPurchase & { report: Report }, void>;
  private readonly expire: Execute<AboutPurchase, void>;

  constructor(private readonly context: Context) {
    const { db, money, jobs } = context;
    this.answer = purchaseApprover(db, money);
    this.route = reportRouter(db);
    this.book = money.define({
      load: (tx, commands: (AboutPurchase & { report: Report })[]) => loadHistories(tx, commands),
      decide: (command, books, historyOf) =>
        takeReport(books, historyOf(books, command, command.report.merchant), command.report),
    });
    this.expire = money.define({
      load: loadHistories,
      decide: (command: AboutPurchase, books, historyOf) =>
        release(books, historyOf(books, command), 'EXPIRED'),
    });
    const expiry = jobs.every(EXPIRE_EVERY_MS, 'expire card holds', async () => {
      if ((await this.expireHolds()) === EXPIRE_AT_ONCE) expiry.wake();
    });
  }

  async takeEvent(event: PurchaseEvent): Promise<void> {
    const { db, clock } = this.context;
    const report = reportOf(event);
    // A void can overtake its question, which must then be declined.
    if (report.event === 'void') await keepVoid(db, [newPurchase(report.reference, clock.now())]);
    const about = await this.route(report);
    if (about) (await this.book({ ...about, report })).unwrap();
    else if (report.event !== 'void')
      await keepConflicts(db, [
        { ...report, userId: null, reason: 'unknownPurchase', receivedAt: clock.now() },
      ]);
  }

  private async expireHolds(): Promise<number> {
    const due = await this.context.db.query<AboutPurchase>(
      `select cards.user_id as "actorId", card_id as "cardId", issuer_ref as "issuerRef", reference
       from card_purchases join cards on cards.id = card_id
       where hold_ends_at <= $1 order by hold_ends_at limit ${EXPIRE_AT_ONCE}`,
      [this.context.clock.now()],
    );
    await this.context.jobs.finishRound(
      'expire card holds',
      due.map(async (about) => (await this.expire(about)).unwrap()),
    );
    return due.length;
  }
}
