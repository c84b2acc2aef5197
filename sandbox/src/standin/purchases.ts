import { randomUUID } from 'node:crypto';
import {
  purchaseAnswer,
  type PurchaseAnswer,
  type PurchaseEvent,
  type PurchaseQuestion,
} from '@wallet/server/providers';
import type { Notifier } from './notifier';
import { conflict, found } from './refusal';
import { newestFirst, type Store, type Table } from './store';

export interface Purchase extends PurchaseQuestion {
  status: 'asking' | 'declined' | 'approved' | 'settled' | 'voided';
  reason?: PurchaseAnswer['reason'] | 'NO_ANSWER';
  /** In all. */
  settledMinor?: number;
  /** What has settled in parts, by `settlementId`. */
  parts?: [settlementId: string, amountMinor: number][];
  refundedMinor?: number;
}

type Details = Omit<PurchaseQuestion, 'reference'>;
type Step = Purchase & { delivered: boolean };

function answerIn(reply = ''): PurchaseAnswer | undefined {
  try {
    return purchaseAnswer.parse(JSON.parse(reply));
  } catch {
    return undefined;
  }
}

/** Card purchases as the issuer sees them. */
export class Purchases {
  private readonly table: Table<Purchase>;

  constructor(
    store: Store,
    private readonly notifier: Notifier,
  ) {
    this.table = store.table('purchases');
  }

  async resume(): Promise<void> {
    const unanswered = this.list().filter(({ status }) => status === 'asking');
    await Promise.all(unanswered.map((purchase) => this.giveUp(purchase)));
  }

  list(): Purchase[] {
    return newestFirst(this.table);
  }

  async attempt(details: Details): Promise<Purchase & { approved: boolean }> {
    const question = { reference: `purchase-${randomUUID()}`, ...details };
    const asking = this.save({ ...question, status: 'asking' });
    const answer = answerIn(await this.notifier.call('purchaseQuestion', question));
    const purchase = answer
      ? this.save({ ...question, status: answer.approved ? 'approved' : 'declined', reason: answer.reason })
      : await this.giveUp(asking);
    return { approved: purchase.status === 'approved', ...purchase };
  }

  /** Settles without asking, as a merchant that was offline does. */
  async force(details: Details): Promise<Step & { approved: boolean }> {
    const { reference } = this.save({ reference: `purchase-${randomUUID()}`, ...details, status: 'settled' });
    return { approved: true, ...(await this.settle(reference, {})) };
  }

  /**
   * Takes any amount, whatever became of the hold. A new `settlementId` is a further part. A known one, or none for
   * a second time, sends that settlement again, with another amount if one is given.
   */
  settle(reference: string, given: { amountMinor?: number; settlementId?: string }): Promise<Step> {
    const purchase = this.answered(reference);
    const { issuerRef, merchant, settledMinor = 0, parts = [] } = purchase;
    const { settlementId } = given;
    const inPartsMinor = parts.reduce((sum, [, minor]) => sum + minor, 0);
    const earlierMinor = settlementId ? new Map(parts).get(settlementId) : settledMinor - inPartsMinor;
    const restMinor = purchase.amountMinor - settledMinor;
    const amountMinor = given.amountMinor ?? (earlierMinor || restMinor);
    if (amountMinor <= 0) throw conflict('All of that purchase has settled. Give an amount');
    const event = { type: 'settle', reference, amountMinor, settlementId, issuerRef, merchant } as const;
    if (earlierMinor) return this.step(purchase, event);
    return this.step(
      {
        ...purchase,
        status: 'settled',
        settledMinor: settledMinor + amountMinor,
        parts: settlementId ? [...parts, [settlementId, amountMinor]] : purchase.parts,
      },
      event,
    );
  }

  /** After parts have settled, it releases the rest of the hold. */
  void(reference: string): Promise<Step> {
    const purchase = this.answered(reference);
    const { status, parts } = purchase;
    if (status === 'declined' || (status === 'settled' && !parts))
      throw conflict(`A purchase that is ${status} cannot be voided`);
    return this.step({ ...purchase, status: parts ? status : 'voided' }, { type: 'void', reference });
  }

  /** Each call is a refund of its own, of any amount, by default all that has settled and is not refunded yet. */
  refund(reference: string, askedMinor?: number): Promise<Step> {
    const purchase = this.answered(reference);
    const { issuerRef, merchant, settledMinor = 0, refundedMinor = 0 } = purchase;
    const amountMinor = askedMinor ?? settledMinor - refundedMinor;
    if (amountMinor <= 0) throw conflict('Nothing of that purchase is left to refund. Give an amount');
    return this.step(
      { ...purchase, refundedMinor: refundedMinor + amountMinor },
      { type: 'refund', reference, refundId: `refund-${randomUUID()}`, amountMinor, issuerRef, merchant },
    );
  }

  /** The server may have approved it before the answer was lost, so the purchase is voided there. */
  private giveUp(purchase: Purchase): Promise<Step> {
    const { reference } = purchase;
    return this.step({ ...purchase, status: 'voided', reason: 'NO_ANSWER' }, { type: 'void', reference });
  }

  private answered(reference: string): Purchase {
    const purchase = found(this.table.rows.get(reference), 'purchase');
    if (purchase.status === 'asking') throw conflict('The wallet has not answered about that purchase yet');
    return purchase;
  }

  private async step(purchase: Purchase, event: PurchaseEvent): Promise<Step> {
    return { ...this.save(purchase), delivered: await this.notifier.notify('purchaseEvent', event) };
  }

  private save(purchase: Purchase): Purchase {
    this.table.save(purchase.reference, purchase);
    return purchase;
  }
}
