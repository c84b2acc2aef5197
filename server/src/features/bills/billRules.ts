import { billerObjection, excessMinor, type Objection } from '@wallet/core/billRules';
import type { AmountDue, ErrorDetails } from '@wallet/core/contract';
import { DAY_MS, later } from '../../clock';
import { Refusal } from '../../refusal';
import type { SavedPayee } from './payees';
import type { BillPayment } from './payments';
import { isPending, type Position } from './position';

type Duplicate = NonNullable<ErrorDetails['duplicate']>;

const OBJECTIONS: Record<Objection['reason'], (biller: string) => string> = {
  minimum: (biller) => `That is less than ${biller} takes.`,
  maximum: (biller) => `That is more than ${biller} takes.`,
  fullAmountOnly: (biller) => `${biller} takes only the full amount due.`,
};

const DUPLICATES: Record<Duplicate, string> = {
  onItsWay: 'The same amount is already on its way to this account.',
  cancelling: 'A payment of the same amount to this account is being cancelled, and may still arrive.',
  justPaid: 'You paid the same amount to this account in the last 24 hours.',
  moreThanLeft: 'You have already paid toward this bill, and this is more than is left.',
};

const REPEATS: Record<BillPayment['status'], Duplicate> = {
  pending: 'onItsWay',
  cancelling: 'cancelling',
  completed: 'justPaid',
};

export function requireBillerTakes(
  { biller, listed }: SavedPayee,
  amountMinor: number,
  due: AmountDue | null,
): void {
  if (!listed) throw new Refusal('BILLER_GONE');
  const objection = billerObjection(biller, amountMinor, due);
  if (objection)
    throw new Refusal('LIMIT', OBJECTIONS[objection.reason](biller.name), {
      ...objection,
      currency: biller.currency,
    });
}

/** Refuses a payment that needs the second confirmation. */
export function requireNoDuplicate(position: Position, amountMinor: number, now: Date): void {
  const { payee, payments, toward, leftMinor, suggestion } = position;
  if (suggestion?.reason === 'minimum' && amountMinor === suggestion.amountMinor) return;
  const same = payments.find(
    (payment) =>
      payment.amountMinor === amountMinor && (isPending(payment) || payment.createdAt > later(now, -DAY_MS)),
  );
  const earlier = same ?? (excessMinor(position, amountMinor) > 0 ? toward[0] : undefined);
  if (!earlier) return;
  const duplicate = same ? REPEATS[same.status] : 'moreThanLeft';
  throw new Refusal('DUPLICATE_PAYMENT', DUPLICATES[duplicate], {
    duplicate,
    existingId: earlier.id,
    at: earlier.createdAt.toISOString(),
    earlierMinor: earlier.amountMinor,
    remainingMinor: leftMinor ?? undefined,
    currency: payee.biller.currency,
  });
}
