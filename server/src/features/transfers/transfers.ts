import { USD } from '@wallet/core/money';
import { worthAtMid } from '@wallet/core/rates';
import { operatorDay } from '../../clock';
import type { Books } from '../../ledger/books';
import type { TransactionRow } from '../../ledger/transactions';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { LiveRates } from '../fx/liveRates';
import { moneyOf } from '../messages/kinds';
import { tell } from '../messages/tell';
import { moneyReceived } from './messages';
import type { Party } from './recipients';
import { requireWithinCap } from './sendingLimits';

export interface Transfer {
  from: Party;
  to: Party;
  amountMinor: bigint;
  currency: string;
  /** What it counts for toward the daily cap. */
  worthUsdMinor: bigint;
  note: string | null;
  idempotencyKey: string;
}

/** Moves money between two users, for Send and for paying a request. */
export class Transfers {
  constructor(
    private readonly context: Context,
    private readonly rates: LiveRates,
  ) {}

  async worthInUsd(amountMinor: bigint, code: string): Promise<bigint> {
    if (code === USD.code) return amountMinor;
    const currency = this.context.currencies.get(code);
    return worthAtMid(amountMinor, (await this.rates.current()).pair(currency, USD), 'up');
  }

  /** Gives the sender's transaction. Both wallets must be locked. */
  post(books: Books, transfer: Transfer): TransactionRow {
    const { from, to, amountMinor, currency, worthUsdMinor, note } = transfer;
    books.requireOpenWallet(from.id);
    if (books.statusOf(to.id) === 'closed') throw new Refusal('RECIPIENT_NOT_FOUND');
    const today = operatorDay(books.now);
    const usage = books.balanceIn(from.id, USD.code);
    // A server whose clock is behind must not reopen a day that another has left.
    const sentDay = usage.sentDay && usage.sentDay > today ? usage.sentDay : today;
    const usedMinor = usage.sentDay === sentDay ? usage.sentMinor : 0n;
    requireWithinCap('p2p', usedMinor, worthUsdMinor);

    const [debited, credited] = [books.balanceIn(from.id, currency), books.balanceIn(to.id, currency)];
    const sent = books.draft({
      userId: from.id,
      type: 'p2p_out',
      debitAccountId: debited.id,
      amountMinor,
      currency,
      note,
      counterpartyId: to.id,
      idempotencyKey: transfer.idempotencyKey,
      details: { counterpartyName: to.maskedName },
    });
    const received = books.draft({
      userId: to.id,
      type: 'p2p_in',
      creditAccountId: credited.id,
      amountMinor,
      currency,
      note,
      counterpartyId: from.id,
      // The sender's key is their own.
      idempotencyKey: sent.id,
      details: { counterpartyName: from.maskedName },
    });
    books.post(
      [
        { account: debited, transactionId: sent.id, amountMinor: -amountMinor },
        { account: credited, transactionId: received.id, amountMinor },
      ],
      [sent, received],
    );
    books.change(usage, { sentDay, sentMinor: usedMinor + worthUsdMinor });
    tell(books, moneyReceived, {
      userId: to.id,
      about: { transactionId: received.id },
      facts: { ...moneyOf(received), from: from.maskedName },
    });
    return sent;
  }
}
