import { randomUUID } from 'node:crypto';
import { type AmountDue, type Biller, calendarDate, minor } from '@wallet/core/contract';
import { cleanAccountNumber, fitsAccountPattern } from '@wallet/core/identifiers';
import { type Clock, DAY_MS } from '@wallet/server/basics';
import { dueQuestion } from '@wallet/server/providers';
import { z } from 'zod';
import { billerWithId } from './catalog';
import { found, Refusal } from './refusal';
import { scatter } from './scatter';
import type { Store, Table } from './store';

export const dueChange = dueQuestion.extend({
  amountMinor: minor.nullable(),
  dueDate: calendarDate.optional(),
  lagging: z.boolean().optional(),
});

/** One bill to one account. A null amount is one that the network does not know. */
interface Statement {
  id: string;
  amountMinor: number | null;
  dueDate?: string;
  /** The amount stays as set after it is paid, as at a slow biller. */
  lagging?: boolean;
}

const CYCLE_DAYS = 30;

/** Within the next 30 days. Each account has its own day. */
export function usualDueDate(billerId: string, accountNumber: string, now: Date): string {
  const today = Math.floor(now.getTime() / DAY_MS);
  const dueDay =
    today + CYCLE_DAYS - ((today + scatter(`${billerId} ${accountNumber}`, CYCLE_DAYS)) % CYCLE_DAYS);
  return new Date(dueDay * DAY_MS).toISOString().slice(0, 10);
}

function usualAmountMinor(biller: Biller, accountNumber: string, statementId: string): number | null {
  if (biller.partial && accountNumber.endsWith('99')) return null;
  if (biller.partial && accountNumber.endsWith('88')) return 0;
  return biller.currency === 'MXN'
    ? (150 + scatter(statementId, 750)) * 100
    : 2_500 + scatter(statementId, 12_500);
}

/** What each biller account owes: a new bill every 30 days, less what has been paid toward it. */
export class Statements {
  private readonly setByControl: Table<Statement>;
  private readonly paidMinor = new Map<string, bigint>();

  constructor(
    store: Store,
    private readonly clock: Clock,
  ) {
    this.setByControl = store.table('statements');
  }

  set({ billerId, accountNumber: typedNumber, ...statement }: z.infer<typeof dueChange>): void {
    const biller = found(billerWithId(billerId), 'biller');
    const accountNumber = cleanAccountNumber(typedNumber);
    if (!fitsAccountPattern(accountNumber, biller.accountPattern)) {
      throw new Refusal(
        400,
        'VALIDATION',
        `Account numbers at ${biller.name} look like ${biller.accountExample}`,
      );
    }
    this.setByControl.save(`${billerId} ${accountNumber}`, { id: randomUUID(), ...statement });
  }

  current(biller: Biller, accountNumber: string): Statement {
    const account = `${biller.id} ${accountNumber}`;
    const controlled = this.setByControl.rows.get(account);
    if (controlled) return controlled;
    const dueDate = usualDueDate(biller.id, accountNumber, this.clock.now());
    const id = `${account} ${dueDate}`;
    return { id, dueDate, amountMinor: usualAmountMinor(biller, accountNumber, id) };
  }

  amountDue(billerId: string, accountNumber: string): AmountDue | undefined {
    const biller = billerWithId(billerId);
    if (!biller || !fitsAccountPattern(accountNumber, biller.accountPattern)) return undefined;
    const { id, amountMinor, dueDate, lagging } = this.current(biller, accountNumber);
    if (amountMinor === null) return undefined;
    const leftMinor = BigInt(amountMinor) - (lagging ? 0n : (this.paidMinor.get(id) ?? 0n));
    const { currency } = biller;
    return leftMinor > 0n
      ? { amountMinor: Number(leftMinor), currency, dueDate }
      : { amountMinor: 0, currency };
  }

  addPaid(statementId: string, amountMinor: bigint): void {
    this.paidMinor.set(statementId, (this.paidMinor.get(statementId) ?? 0n) + amountMinor);
  }
}
