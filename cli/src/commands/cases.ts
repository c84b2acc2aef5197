import { text } from '@wallet/core/contract';
import { shortReference } from '@wallet/core/identifiers';
import { USD } from '@wallet/core/money';
import { operatorDay } from '@wallet/server/basics';
import { Currencies } from '@wallet/server/database';
import { caseFile, type CaseFile, closeCase, debtOf, openCases } from '@wallet/server/operator';
import { withDatabase } from '../database';
import { type ChangeOptions, makeChange, printRecords, typed } from '../desk';
import { typedAmount } from '../typedAmount';
import { detailsOf, moneyTextFor } from './transactions';

function summaryOf(row: CaseFile['row'], email: string, now: Date): Record<string, string> {
  const overdue = row.status === 'open' && row.answerBy < operatorDay(now);
  return {
    Case: shortReference(row.id),
    'Answer by': `${row.answerBy}${overdue ? ' (overdue)' : ''}`,
    Reason: row.reason,
    User: email,
    Receipt: row.transactionId ? shortReference(row.transactionId) : '',
    Note: row.note ?? '',
  };
}

export async function list(): Promise<void> {
  const records = await withDatabase(async (db, clock) =>
    (await openCases(db)).map((row) => summaryOf(row, row.email, clock.now())),
  );
  printRecords(records, 'No case is open.');
}

export async function show(reference: string): Promise<void> {
  const records = await withDatabase(async (db, clock) => {
    const [file, money] = [await caseFile(db, reference), await moneyTextFor(db)];
    const { row, owner, payment } = file;
    const debt = debtOf(file);
    const summary = {
      ...summaryOf(row, owner.email, clock.now()),
      Language: owner.language,
      Opened: row.createdAt.toISOString(),
      Status: row.status,
      Reply: row.reply ?? '',
      'Can be credited': payment ? money(file.creditableMinor, payment.currency) : '',
      Owed: debt ? money(debt.purchase.owedMinor, USD.code) : '',
    };
    return payment ? [summary, detailsOf(payment, money)] : [summary];
  });
  printRecords(records);
}

export function close(
  reference: string,
  options: ChangeOptions & { reply: string; credit?: string; writeOff?: boolean },
): Promise<void> {
  const { credit, writeOff } = options;
  const reply = typed('--reply', text(1000), options.reply);
  return makeChange({ reason: reply, ...options }, async (desk) => {
    const currencies = new Currencies(desk.db);
    const [{ payment }] = await Promise.all([caseFile(desk.db, reference), currencies.reload()]);
    const currency = currencies.get(payment?.currency ?? USD.code);
    const creditMinor = credit === undefined ? undefined : typedAmount('--credit', credit, currency);
    return closeCase(desk, reference, { reply, creditMinor, writeOff });
  });
}
