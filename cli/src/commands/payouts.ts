import { shortReference } from '@wallet/core/identifiers';
import { moneyText } from '@wallet/core/money';
import { DAY_MS, HOUR_MS, later } from '@wallet/server/basics';
import { Currencies } from '@wallet/server/database';
import { decidePayout, type PayoutForOperator, payoutsNeedingOperator } from '@wallet/server/operator';
import { withDatabase } from '../database';
import { type ChangeOptions, makeChange, printRecords, typed } from '../desk';
import { wholeNumber } from '../environment';

function destinationText({ destination }: PayoutForOperator): string {
  return 'billerId' in destination
    ? `${destination.billerId}, account ending ${destination.accountNumber.slice(-4)}`
    : `partner user ${destination.partnerUserRef}`;
}

export async function list({ olderThan }: { olderThan: string }): Promise<void> {
  const hours = typed('--older-than', wholeNumber(0, 100_000), olderThan);
  const records = await withDatabase(async (db, clock) => {
    const currencies = new Currencies(db);
    await currencies.reload();
    // It lists those a day old at the time given.
    const payouts = await payoutsNeedingOperator(db, later(clock.now(), DAY_MS - hours * HOUR_MS));
    return payouts.map((payout) => ({
      Payout: payout.id,
      Receipt: shortReference(payout.id),
      User: payout.userId,
      Amount: moneyText(payout.amountMinor, currencies.get(payout.currency)),
      To: destinationText(payout),
      Made: payout.createdAt.toISOString(),
      Status: payout.status === 'pending' ? `pending (${payout.stage})` : payout.status,
      'Network says': payout.conflicts.join(', then '),
    }));
  });
  printRecords(records, 'No payout needs a decision.');
}

export function decide(
  reference: string,
  outcome: 'complete' | 'refund',
  options: ChangeOptions,
): Promise<void> {
  return makeChange(options, async (desk) => (await decidePayout(desk, reference, outcome)).description);
}
