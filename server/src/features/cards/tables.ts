import type { DeclineReason } from '@wallet/core/contract';
import { defineTable } from '../../db/table';

/** One for each purchase that the issuer has named. Steps change it in place, and so can follow each other. */
export interface PurchaseRow {
  reference: string;
  /** Both null if all that is known of it is a void. */
  userId: string | null;
  cardId: string | null;
  approved: boolean;
  declineReason: DeclineReason | null;
  /** Null if the issuer never asked. */
  askedMinor: bigint | null;
  merchant: string | null;
  /** The holder's row. A settlement that comes after the whole hold was released starts a new one. */
  transactionId: string | null;
  /** What is held still. */
  holdMinor: bigint;
  holdEndsAt: Date | null;
  /** What a purchase that settled has given back of its hold. */
  releasedMinor: bigint;
  /** What has been settled at the holder's cost, whether paid or owed. */
  chargedMinor: bigint;
  owedMinor: bigint;
  /** What the operator bears: settled without approval or written off, and not refunded since. */
  lossMinor: bigint;
  /** What refunds have brought the holder. */
  refundedMinor: bigint;
  createdAt: Date | null;
}

export const purchases = defineTable<PurchaseRow>('card_purchases', {
  reference: 'text',
  userId: 'uuid',
  cardId: 'uuid',
  approved: 'boolean',
  declineReason: 'text',
  askedMinor: 'bigint',
  merchant: 'text',
  transactionId: 'uuid',
  holdMinor: 'bigint',
  holdEndsAt: 'timestamptz',
  releasedMinor: 'bigint',
  chargedMinor: 'bigint',
  owedMinor: 'bigint',
  lossMinor: 'bigint',
  refundedMinor: 'bigint',
  createdAt: 'timestamptz',
});

export const savePurchase = purchases.update('reference', [
  'userId',
  'cardId',
  'merchant',
  'transactionId',
  'holdMinor',
  'holdEndsAt',
  'releasedMinor',
  'chargedMinor',
  'owedMinor',
  'lossMinor',
  'refundedMinor',
]);

export function newPurchase(reference: string, createdAt: Date, known?: Partial<PurchaseRow>): PurchaseRow {
  return {
    reference,
    userId: null,
    cardId: null,
    approved: false,
    declineReason: null,
    askedMinor: null,
    merchant: null,
    transactionId: null,
    holdMinor: 0n,
    holdEndsAt: null,
    releasedMinor: 0n,
    chargedMinor: 0n,
    owedMinor: 0n,
    lossMinor: 0n,
    refundedMinor: 0n,
    createdAt,
    ...known,
  };
}

/** A reference belongs to the first card that it came with. With any other, it names a purchase of its own. */
export function referenceOnCard(reference: string, issuerRef: string): string {
  return `${reference} on ${issuerRef}`;
}

/** The `eventId` of a settlement that says it is the only one. */
export const NO_ID = '';

export interface BookedEvent {
  reference: string;
  type: 'settle' | 'refund';
  eventId: string;
  amountMinor: bigint;
  transactionId: string | null;
  bookedAt: Date;
}

export const bookedEvents = defineTable<BookedEvent>('card_events', {
  reference: 'text',
  type: 'text',
  eventId: 'text',
  amountMinor: 'bigint',
  transactionId: 'uuid',
  bookedAt: 'timestamptz',
});
