import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MoneyRequest, RouteInput, StoredReply, Transaction } from '@wallet/core/contract';
import { v4 as newKey } from 'uuid';
import type { ApiClient } from './client';
import { ApiError, errorFromReply, hasCode, isFinalRefusal } from './errors';
import { LOOK_UP_EVERY_MS } from './storedReply';

export type MoneyRoute =
  | 'POST /fx/confirm'
  | 'POST /bills/pay'
  | 'POST /transfers'
  | 'POST /xborder/send'
  | 'POST /requests/{id}/pay'
  | 'POST /sub-accounts/{id}/move';

export interface Payment {
  key: string;
  route: MoneyRoute;
  input: RouteInput<MoneyRoute>;
  /** What leaves the account, to name the payment after a restart. */
  amountMinor: number;
  currency: string;
}

type Outcome = { phase: 'paid'; reply: Transaction | MoneyRequest } | { phase: 'refused'; error: unknown };

/**
 * `checking`: the server has not said what became of it. `unrecorded`: the server has no record of it so far.
 * `deciding`: the user's Try again or Discard is on its way.
 */
export type TrackedPayment = { payment: Payment } & (
  { phase: 'sending' | 'deciding' | 'checking' | 'unrecorded' } | Outcome
);

/** The phone could not store the payment's key, so the payment was not sent. */
export class NotSavedError extends Error {}

function outcomeOf({ status, body }: StoredReply): Outcome {
  return status === 200
    ? { phase: 'paid', reply: body as Transaction | MoneyRequest }
    : { phase: 'refused', error: errorFromReply(status, body) };
}

/** Whether the server's answer shows that this very request moved nothing. */
function movedNothing(error: unknown): boolean {
  return error instanceof ApiError && (error.status < 500 || error.code === 'RATES_UNAVAILABLE');
}

/**
 * Follows one user's payment from the tap until its outcome has been shown. There is one at a time: while it is
 * open no other can start, so an unknown outcome cannot turn into a second payment.
 */
export class PaymentTracker {
  private current: TrackedPayment | undefined;
  private readonly listeners = new Set<() => void>();
  private readonly storageKey: string;
  private lookUpTimer: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(
    userId: string,
    private readonly api: ApiClient,
    private readonly onOutcome: (payment: Payment, outcome: Outcome) => void,
  ) {
    this.storageKey = `wallet.payment.${userId}`;
  }

  readonly snapshot = (): TrackedPayment | undefined => this.current;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Picks up a payment that the app was closed on. It is looked up, never sent. */
  async restore(): Promise<void> {
    const saved = await AsyncStorage.getItem(this.storageKey);
    if (saved) this.check(JSON.parse(saved) as Payment);
  }

  async send(payment: Payment): Promise<void> {
    if (this.current) return;
    this.set({ payment, phase: 'sending' });
    try {
      await AsyncStorage.setItem(this.storageKey, JSON.stringify(payment));
    } catch (cause) {
      return this.settle(payment, { phase: 'refused', error: new NotSavedError('Not saved', { cause }) });
    }
    await this.deliver(payment, movedNothing);
  }

  /** Sends the same request under the same key. Only a stored answer also speaks for the earlier try. */
  async tryAgain(): Promise<void> {
    const payment = this.unknownPayment();
    if (!payment) return;
    this.set({ payment, phase: 'deciding' });
    await this.deliver(payment, isFinalRefusal);
  }

  /** Has the server close the key, so that a request still on its way cannot be paid. It may have been paid by now. */
  async discard(): Promise<void> {
    const payment = this.unknownPayment();
    if (!payment) return;
    this.set({ payment, phase: 'deciding' });
    await this.api.write('POST /operations/{key}/discard', { params: { key: payment.key } }, newKey()).then(
      (stored) => this.settle(payment, outcomeOf(stored)),
      () => this.check(payment),
    );
  }

  /** The user has seen the outcome. */
  acknowledge(): void {
    if (this.current?.phase !== 'paid' && this.current?.phase !== 'refused') return;
    // Left behind, the record is only looked up once more at the next start.
    AsyncStorage.removeItem(this.storageKey).catch(() => undefined);
    this.set(undefined);
  }

  /** Ends the look-ups. An open payment stays stored for this user's next session. */
  stop(): void {
    this.stopped = true;
    clearTimeout(this.lookUpTimer);
  }

  private unknownPayment(): Payment | undefined {
    const { phase, payment } = this.current ?? {};
    return phase === 'checking' || phase === 'unrecorded' ? payment : undefined;
  }

  private async deliver(payment: Payment, isConclusive: (error: unknown) => boolean): Promise<void> {
    try {
      const reply = await this.api.write(payment.route, payment.input, payment.key);
      this.settle(payment, { phase: 'paid', reply });
    } catch (error) {
      if (isConclusive(error)) this.settle(payment, { phase: 'refused', error });
      else this.check(payment);
    }
  }

  private check(payment: Payment): void {
    this.set({ payment, phase: 'checking' });
    void this.lookUp(payment);
  }

  private async lookUp(payment: Payment): Promise<void> {
    if (this.stopped) return;
    const found = await this.api
      .call('GET /operations/{key}', { params: { key: payment.key } })
      .then(outcomeOf, (error: unknown) => (hasCode(error, 'NOT_FOUND') ? 'unrecorded' : 'checking'));
    if (this.stopped || this.unknownPayment() !== payment) return;
    if (typeof found === 'object') return this.settle(payment, found);
    // The request may still be on its way, so "no record" is not an outcome.
    this.set({ payment, phase: found });
    this.lookUpTimer = setTimeout(() => void this.lookUp(payment), LOOK_UP_EVERY_MS);
  }

  private settle(payment: Payment, outcome: Outcome): void {
    if (this.stopped) return;
    this.onOutcome(payment, outcome);
    this.set({ payment, ...outcome });
  }

  private set(next: TrackedPayment | undefined): void {
    clearTimeout(this.lookUpTimer);
    this.current = next;
    this.listeners.forEach((listener) => listener());
  }
}
