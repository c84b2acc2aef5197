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
  settledMinor?: number;
  refundedMinor?: number;
}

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

  async attempt(details: Omit<PurchaseQuestion, 'reference'>): Promise<Purchase & { approved: boolean }> {
    const question = { reference: `purchase-${randomUUID()}`, ...details };
    const asking = this.save({ ...question, status: 'asking' });
    const answer = answerIn(await this.notifier.call('purchaseQuestion', question));
    const purchase = answer
      ? this.save({ ...question, status: answer.approved ? 'approved' : 'declined', reason: answer.reason })
      : await this.giveUp(asking);
    return { approved: purchase.status === 'approved', ...purchase };
  }

  /** Settling again repeats the event. */
  settle(reference: string, askedMinor?: number): Promise<Step> {
    const purchase = this.inStatus(reference, ['approved', 'settled'], 'settled');
    const amountMinor = askedMinor ?? purchase.settledMinor ?? purchase.amountMinor;
    if (amountMinor > purchase.amountMinor)
      throw conflict('A purchase settles for at most the approved amount');
    if (amountMinor !== (purchase.settledMinor ?? amountMinor)) {
      throw conflict('That purchase has settled for another amount');
    }
    return this.step(
      { ...purchase, status: 'settled', settledMinor: amountMinor },
      { type: 'settle', reference, amountMinor },
    );
  }

  void(reference: string): Promise<Step> {
    const purchase = this.inStatus(reference, ['approved', 'voided'], 'voided');
    return this.step({ ...purchase, status: 'voided' }, { type: 'void', reference });
  }

  /** Each call is a refund of its own, by default of all that is left. */
  refund(reference: string, askedMinor?: number): Promise<Step> {
    const purchase = this.inStatus(reference, ['settled'], 'refunded');
    const { settledMinor = 0, refundedMinor = 0 } = purchase;
    const amountMinor = askedMinor ?? settledMinor - refundedMinor;
    if (amountMinor === 0 || refundedMinor + amountMinor > settledMinor) {
      throw conflict('Refunds add up to at most the settled amount');
    }
    return this.step(
      { ...purchase, refundedMinor: refundedMinor + amountMinor },
      { type: 'refund', reference, refundId: `refund-${randomUUID()}`, amountMinor },
    );
  }

  /** The server may have approved it before the answer was lost, so the purchase is voided there. */
  private giveUp(purchase: Purchase): Promise<Step> {
    const { reference } = purchase;
    return this.step({ ...purchase, status: 'voided', reason: 'NO_ANSWER' }, { type: 'void', reference });
  }

  private inStatus(reference: string, allowed: Purchase['status'][], action: string): Purchase {
    const purchase = found(this.table.rows.get(reference), 'purchase');
    if (!allowed.includes(purchase.status)) {
      throw conflict(`A purchase that is ${purchase.status} cannot be ${action}`);
    }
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
