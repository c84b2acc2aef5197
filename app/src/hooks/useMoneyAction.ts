import { useIsFocused } from '@react-navigation/native';
import type { RouteInput, RouteReply } from '@wallet/core/contract';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { v4 as newKey } from 'uuid';
import { hasCode, isFinalRefusal } from '../api/errors';
import type { MoneyRoute, Payment, TrackedPayment } from '../api/paymentTracker';
import { useOnline } from '../state/connectivity';
import { useWallet } from '../state/SessionProvider';
import type { LiveQuote } from './useLiveQuote';

export interface MoneyActionState {
  /** This screen's payment is on its way. */
  busy: boolean;
  /** A payment, from any screen, is on its way or its outcome is unknown or unseen. Lock the form while it is. */
  locked: boolean;
  /** Locked or offline. */
  disabled: boolean;
  /** The server's definite refusal, until there is another quote. */
  error: unknown;
  clearError: () => void;
}

export interface MoneyAction<Name extends MoneyRoute> extends MoneyActionState {
  submit: (input: RouteInput<Name>, leaving: Pick<Payment, 'amountMinor' | 'currency'>) => void;
}

interface MoneyActionOptions<Name extends MoneyRoute> {
  /** Whether the confirm step is showing. Each opening makes a key and allows one payment. */
  open?: boolean;
  /** The quote being paid on, which is marked expired if the server says so. */
  quote?: LiveQuote;
  onDone: (reply: RouteReply<Name>) => void;
}

export function useTrackedPayment(): TrackedPayment | undefined {
  const { payments } = useWallet();
  return useSyncExternalStore(payments.subscribe, payments.snapshot);
}

/** The one way that a screen moves money. Show it with `MoneyButton`. */
export function useMoneyAction<Name extends MoneyRoute>(
  route: Name,
  { open = true, quote, onDone }: MoneyActionOptions<Name>,
): MoneyAction<Name> {
  const { payments } = useWallet();
  const tracked = useTrackedPayment();
  const online = useOnline();
  const focused = useIsFocused();
  /** Undefined once it has paid, so that a late second tap sends nothing. */
  const key = useRef<string>(undefined);
  const lastSent = useRef<{ key: string; request: string }>(undefined);
  const [sentKey, setSentKey] = useState<string>();
  const [refusal, setRefusal] = useState<{ error: unknown; quoteId: string | undefined }>();
  const quoteId = quote?.quote?.id;

  useEffect(() => {
    if (!open) return undefined;
    key.current = newKey();
    return () => setRefusal(undefined);
  }, [open]);

  // An outcome that arrives while the user is elsewhere is left for the notice there.
  const takeOutcome = useEffectEvent(() => {
    const latest = payments.snapshot();
    if (!focused || !latest || latest.payment.key !== lastSent.current?.key) return;
    if (latest.phase === 'paid') {
      key.current = undefined;
      payments.acknowledge();
      onDone(latest.reply as RouteReply<Name>);
    } else if (latest.phase === 'refused' && open) {
      if (isFinalRefusal(latest.error)) key.current = newKey();
      payments.acknowledge();
      if (quote && hasCode(latest.error, 'QUOTE_EXPIRED')) quote.markExpired();
      else setRefusal({ error: latest.error, quoteId });
    }
  });
  useEffect(() => payments.subscribe(() => takeOutcome()), [payments]);

  function submit(
    input: RouteInput<Name>,
    { amountMinor, currency }: Pick<Payment, 'amountMinor' | 'currency'>,
  ): void {
    if (!key.current || !online || payments.snapshot()) return;
    // The last outcome may have been shown on another screen, and a different request cannot share its key.
    const request = JSON.stringify(input);
    if (lastSent.current?.key === key.current && lastSent.current.request !== request) key.current = newKey();
    lastSent.current = { key: key.current, request };
    const payment = { key: key.current, route, input, amountMinor, currency };
    setRefusal(undefined);
    setSentKey(payment.key);
    void payments.send(payment);
  }

  return {
    submit,
    busy: tracked?.phase === 'sending' && tracked.payment.key === sentKey,
    locked: tracked !== undefined,
    disabled: tracked !== undefined || !online,
    error: refusal?.quoteId === quoteId ? refusal?.error : undefined,
    clearError: () => setRefusal(undefined),
  };
}
