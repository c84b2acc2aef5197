import { moneyText, USD } from '@wallet/core/money';
import { closeCard, latestCardConflicts } from '@wallet/server/operator';
import { withDatabase } from '../database';
import { type ChangeOptions, makeChange, printRecords, typed } from '../desk';
import { wholeNumber } from '../environment';

export async function showCardConflicts({ last }: { last: string }): Promise<void> {
  const count = typed('--last', wholeNumber(1, 100_000), last);
  const records = (await withDatabase((db) => latestCardConflicts(db, count))).map((conflict) => ({
    Purchase: conflict.reference,
    User: conflict.userId ?? '',
    'Issuer says': conflict.event,
    Amount: conflict.amountMinor > 0n ? moneyText(conflict.amountMinor, USD) : '',
    Received: conflict.receivedAt.toISOString(),
  }));
  printRecords(records, 'The issuer has contradicted no purchase.');
}

export function closeTheirCard(who: string, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) => closeCard(desk, who));
}
