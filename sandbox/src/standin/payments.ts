import { isDeepStrictEqual } from 'node:util';
import { fitsAccountPattern } from '@wallet/core/identifiers';
import { DAY_MS } from '@wallet/server/basics';
import { type PayoutOrder, payoutState, type PayoutState } from '@wallet/server/providers';
import { z } from 'zod';
import { billerWithId } from './catalog';
import type { Notifier } from './notifier';
import { conflict, found } from './refusal';
import { scatter } from './scatter';
import type { Statements } from './statements';
import { newestFirst, type Setting, type Store, type Table } from './store';
import type { Timers } from './timers';

export type Network = 'billers' | 'partner';
type Status = PayoutState['status'];
type Verdict = Omit<PayoutState, 'reference'>;

export const behaviour = z.strictObject({
  outcome: z.enum(['complete', 'reject', 'hold', 'silent', 'down']),
  delayMs: z.int().min(0).max(DAY_MS).optional(),
  reason: payoutState.shape.reason,
});

type Behaviour = z.infer<typeof behaviour>;

interface Payment {
  network: Network;
  state: PayoutState;
  /** Missing while only a cancel has been seen. */
  order?: PayoutOrder;
  statementId?: string;
  /** How a pending payment will end by itself, in real time. */
  plan?: { atMs: number; verdict: Verdict; silent: boolean };
}

export type ListedPayment = PayoutOrder & PayoutState & { network: Network };

const USUAL_DELAY_MS: Record<Network, number> = { billers: 2_000, partner: 0 };

const NEXT_STATUSES: Record<Status, Status[]> = {
  pending: ['completed', 'rejected', 'returned', 'cancelled'],
  completed: ['returned'],
  rejected: [],
  returned: [],
  cancelled: [],
};

export function rejection(reason = 'ACCOUNT_NOT_FOUND'): Verdict {
  return { status: 'rejected', reason };
}

function stateOf(reference: string, verdict: Verdict): PayoutState {
  const confirmation = String(10_000_000 + scatter(reference, 90_000_000));
  return { reference, ...verdict, ...(verdict.status === 'completed' && { confirmation }) };
}

/** The payments of the biller network and the partner wallet. */
export class Payments {
  readonly behaviours: Record<Network, Setting<Behaviour>>;
  private readonly table: Table<Payment>;

  constructor(
    store: Store,
    private readonly statements: Statements,
    private readonly notifier: Notifier,
    private readonly timers: Timers,
  ) {
    this.table = store.table('payments');
    this.behaviours = {
      billers: store.setting<Behaviour>('billers', { outcome: 'complete' }),
      partner: store.setting<Behaviour>('partner', { outcome: 'complete' }),
    };
    for (const payment of this.table.rows.values()) this.countAsPaid(payment, 1n);
  }

  resume(): void {
    for (const payment of this.table.rows.values()) this.schedule(payment);
  }

  list(): ListedPayment[] {
    return newestFirst(this.table).flatMap(({ network, order, state }) =>
      order ? [{ ...order, ...state, network }] : [],
    );
  }

  poll(network: Network, reference: string): PayoutState | undefined {
    return this.seenBy(network, reference)?.state;
  }

  /** Undefined when the reply is to be lost. */
  submit(network: Network, order: PayoutOrder): PayoutState | undefined {
    const { reference } = order;
    const known = this.seenBy(network, reference);
    if (known?.order && !isDeepStrictEqual(known.order, order)) {
      throw conflict('That reference was used for another amount or destination');
    }
    if (known) return known.state;

    const { fault, statementId } = this.inspect(network, order);
    const { outcome, reason, delayMs } = this.behaviours[network].get();
    const payment: Payment = { network, order, statementId, state: { reference, status: 'pending' } };
    const silent = outcome === 'silent';
    if (outcome !== 'hold') {
      const verdict: Verdict = fault ?? (outcome === 'reject' ? rejection(reason) : { status: 'completed' });
      const waitMs = delayMs ?? (silent ? 0 : USUAL_DELAY_MS[network]);
      if (waitMs === 0) payment.state = stateOf(reference, verdict);
      else payment.plan = { atMs: Date.now() + waitMs, verdict, silent };
    }
    this.save(payment);
    this.schedule(payment);
    return silent ? undefined : payment.state;
  }

  cancel(network: Network, reference: string): PayoutState {
    const payment = this.seenBy(network, reference) ?? { network, state: { reference, status: 'pending' } };
    return payment.state.status === 'pending' ? this.move(payment, { status: 'cancelled' }) : payment.state;
  }

  /** Settles a payment and sends the notice, unless `silent`. Asking for its present status only repeats the notice. */
  async settle(
    reference: string,
    verdict: Verdict,
    silent = false,
  ): Promise<PayoutState & { delivered?: boolean }> {
    const payment = found(this.table.rows.get(reference), 'payment');
    const state = payment.state.status === verdict.status ? payment.state : this.move(payment, verdict);
    return silent ? state : { ...state, delivered: await this.notifier.notify(payment.network, state) };
  }

  /** A late or faulty notice: it says `verdict`, and the payment stays as it is. */
  async sendStrayNotice(reference: string, verdict: Verdict): Promise<{ delivered: boolean }> {
    const { network } = found(this.table.rows.get(reference), 'payment');
    return { delivered: await this.notifier.notify(network, { reference, ...verdict }) };
  }

  private seenBy(network: Network, reference: string): Payment | undefined {
    const payment = this.table.rows.get(reference);
    if (payment && payment.network !== network) throw conflict('That reference belongs to the other network');
    return payment;
  }

  /** Why the network itself would turn the order down, or the bill that it goes toward. */
  private inspect(
    network: Network,
    { destination, amountMinor, currency }: PayoutOrder,
  ): { fault?: Verdict; statementId?: string } {
    const wrongAccount = { fault: rejection() };
    const wrongAmount = { fault: rejection('AMOUNT_REFUSED') };
    if ('partnerUserRef' in destination) {
      if (network !== 'partner') return wrongAccount;
      return currency === 'MXN' ? {} : wrongAmount;
    }
    const { billerId, accountNumber } = destination;
    const biller = network === 'billers' ? billerWithId(billerId) : undefined;
    if (!biller || !fitsAccountPattern(accountNumber, biller.accountPattern)) return wrongAccount;
    if (currency !== biller.currency || amountMinor < biller.minMinor || amountMinor > biller.maxMinor) {
      return wrongAmount;
    }
    const required = biller.partial ? undefined : this.statements.amountDue(billerId, accountNumber);
    if (required && required.amountMinor !== amountMinor) return wrongAmount;
    return { statementId: this.statements.current(biller, accountNumber).id };
  }

  private schedule({ plan, state: { reference } }: Payment): void {
    if (!plan) return;
    this.timers.after(plan.atMs - Date.now(), async () => {
      const payment = this.table.rows.get(reference);
      if (!payment?.plan) return;
      const state = this.move(payment, plan.verdict);
      if (!plan.silent) await this.notifier.notify(payment.network, state);
    });
  }

  private move(payment: Payment, verdict: Verdict): PayoutState {
    const { reference, status } = payment.state;
    if (!NEXT_STATUSES[status].includes(verdict.status)) {
      throw conflict(`A ${status} payment cannot become ${verdict.status}`);
    }
    const state = stateOf(reference, verdict);
    this.save({ ...payment, state, plan: undefined });
    this.countAsPaid(payment, -1n);
    return state;
  }

  private save(payment: Payment): void {
    this.table.save(payment.state.reference, payment);
    this.countAsPaid(payment, 1n);
  }

  private countAsPaid({ state, order, statementId }: Payment, sign: bigint): void {
    if (state.status === 'completed' && order && statementId) {
      this.statements.addPaid(statementId, sign * BigInt(order.amountMinor));
    }
  }
}
