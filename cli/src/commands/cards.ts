import { moneyText, USD } from '@wallet/core/money';
import {
  bookCardEvents,
  closeCard,
  type ConflictReason,
  latestCardConflicts,
  replaceCard,
} from '@wallet/server/operator';
import { withDatabase } from '../database';
import { type ChangeOptions, makeChange, printRecords, typed } from '../desk';
import { wholeNumber } from '../environment';

const REASONS: Record<ConflictReason, string> = {
  unknownPurchase: 'It names no known card or purchase. Not booked',
  otherAmount: 'It was booked earlier with another amount',
  voidAfterSettlement: 'The purchase had settled, and stands',
  operatorsLoss: 'Never approved, on a frozen or closed card. Booked to the operator',
  maybeBooked: 'A listed refund of this amount was booked earlier. Not booked',
};

export async function showCardConflicts({ last }: { last: string }): Promise<void> {
  const count = typed('--last', wholeNumber(1, 100_000), last);
  const records = (await withDatabase((db) => latestCardConflicts(db, count))).map((conflict) => ({
    Purchase: conflict.reference,
    User: conflict.userId ?? '',
    Card: conflict.issuerRef ?? '',
    'Issuer says': conflict.event,
    Id: conflict.eventId,
    Amount: conflict.amountMinor > 0n ? moneyText(conflict.amountMinor, USD) : '',
    Why: conflict.reason ? REASONS[conflict.reason] : 'Release 1.0.0 did not book it, or not in full',
    Received: conflict.receivedAt.toISOString(),
  }));
  printRecords(records, 'The issuer has contradicted no purchase.');
}

export function closeTheirCard(who: string, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) => closeCard(desk, who));
}

export function replaceTheirCard(who: string, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) => replaceCard(desk, who));
}

export function bookListedEvents(reference: string, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) => bookCardEvents(desk, reference));
}
