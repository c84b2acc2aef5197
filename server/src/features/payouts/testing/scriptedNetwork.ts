import type { PayoutState } from '../../../providers/protocol';
import { type PayoutNetwork, ProviderError } from '../../../providers/types';

type Status = PayoutState['status'];

interface Exchange {
  kind: keyof PayoutNetwork;
  /** Set once the request has reached the network. */
  answer?: { state: PayoutState | undefined };
  /** Unset once the caller has had its answer or given up. */
  caller?: { resolve(state: PayoutState | undefined): void; reject(error: Error): void };
}

/** A network that holds one payout, and on which nothing arrives, answers or settles until a test says so. */
export class ScriptedNetwork {
  /** Every state that the payout has had, each of which may be sent as a notice at any later time. */
  readonly history: PayoutState[] = [];
  readonly exchanges: Exchange[] = [];
  readonly referencesSeen = new Set<string>();

  constructor(private readonly reference: string) {}

  get status(): Status | undefined {
    return this.history.at(-1)?.status;
  }

  get callersWaiting(): number {
    return this.exchanges.filter(({ caller }) => caller).length;
  }

  call(kind: Exchange['kind'], reference: string): Promise<PayoutState | undefined> {
    this.referencesSeen.add(reference);
    return new Promise((resolve, reject) => this.exchanges.push({ kind, caller: { resolve, reject } }));
  }

  arrive(exchange: Exchange): void {
    if (exchange.answer) return;
    if (exchange.kind === 'submit' && !this.status) this.become('pending');
    if (exchange.kind === 'cancel' && (this.status ?? 'pending') === 'pending') this.become('cancelled');
    exchange.answer = { state: this.history.at(-1) };
  }

  answer(exchange: Exchange): void {
    this.arrive(exchange);
    exchange.caller?.resolve(exchange.answer?.state);
    exchange.caller = undefined;
  }

  /** The request may still arrive afterwards. */
  timeOut(exchange: Exchange): void {
    exchange.caller?.reject(new ProviderError('timed out'));
    exchange.caller = undefined;
  }

  settle(status: 'completed' | 'rejected' | 'returned'): void {
    if (this.status === 'pending' || (this.status === 'completed' && status === 'returned'))
      this.become(status);
  }

  private become(status: Status): void {
    this.history.push({ reference: this.reference, status });
  }
}
