import type { Biller } from '@wallet/core/contract';
import { DAY_MS } from '../../../clock';
import type { SavedPayee } from '../payees';
import type { BillPayment } from '../payments';
import { type Position, positionOf } from '../position';
import { afterLookUp, type Answer, NEVER_SEEN } from '../sightings';

/** Day 0 is Monday 4 January 2027, at noon in Chicago. */
export const onDay = (day: number): Date => new Date(Date.parse('2027-01-04T18:00:00Z') + day * DAY_MS);

/** One user's dealings with one payee, told in order. */
export class History {
  payee: SavedPayee;
  readonly payments: BillPayment[] = [];

  constructor(terms: Partial<Biller> = {}) {
    const biller = {
      currency: 'USD',
      minMinor: 1_00,
      maxMinor: 20_000_00,
      partial: true,
      deliveryBusinessDays: 1,
      ...terms,
    };
    this.payee = { ...NEVER_SEEN, id: biller.currency, createdAt: onDay(-100), biller } as SavedPayee;
  }

  shows(day: number, amount: number | 'unknown' | 'failed', dueDate?: string): this {
    const { currency } = this.payee.biller;
    const answer: Answer = typeof amount === 'number' ? { amountMinor: amount, currency, dueDate } : amount;
    this.payee = { ...this.payee, ...afterLookUp(this.payee, answer, onDay(day)) };
    return this;
  }

  pays(day: number, amountMinor: number, status: BillPayment['status'] = 'completed'): this {
    const id = `payment ${this.payments.length + 1}`;
    this.payments.unshift({ id, userId: '', billerAccount: '', amountMinor, status, createdAt: onDay(day) });
    return this;
  }

  on(day: number): Position {
    return positionOf(this.payee, this.payments, onDay(day));
  }
}
