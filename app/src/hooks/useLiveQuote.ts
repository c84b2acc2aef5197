import type { Quote, RouteInput } from '@wallet/core/contract';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { ApiError, hasCode } from '../api/errors';
import { onForeground } from '../device/foreground';
import { startStopwatch } from '../device/stopwatch';
import { useOnline } from '../state/connectivity';
import { useWallet } from '../state/SessionProvider';

const TYPING_PAUSE_MS = 140;
const RETRY_EVERY_MS = 5_000;
const TICK_MS = 250;

type QuoteRoute = 'POST /fx/quote' | 'POST /bills/quote' | 'POST /xborder/quote';

export interface LiveQuote {
  /** `failed` is any failure but rates being down; `error` says which. */
  status: 'idle' | 'offline' | 'loading' | 'live' | 'expired' | 'ratesDown' | 'failed';
  /** Only ever for the present input, and only while `live` or `expired`. */
  quote?: Quote;
  /** The quote that a refresh replaced, to compare with. */
  previous?: Quote;
  error?: unknown;
  secondsLeft: number;
  /** The share of its lifetime that is left, from 1 to 0. */
  shareLeft: number;
  /** The user tried to confirm after the quote had expired. */
  refreshPrompted: boolean;
  /** The quote to confirm. If it has expired, this prompts for a refresh and gives undefined. */
  take: () => Quote | undefined;
  refresh: () => void;
  markExpired: () => void;
}

interface Answer {
  /** Compared by identity, so an answer can never be shown for any other request. */
  request: object;
  quote?: Quote;
  msLeft?: () => number;
  error?: unknown;
  prompted?: boolean;
}

const lifetimeMs = (quote: Quote): number => Date.parse(quote.expiresAt) - Date.parse(quote.serverTime);

function useSecondsLeft(msLeft: (() => number) | undefined): number {
  const subscribe = useCallback(
    (tick: () => void) => {
      const timer = msLeft && setInterval(tick, TICK_MS);
      const stopForeground = onForeground(tick);
      return () => {
        clearInterval(timer);
        stopForeground();
      };
    },
    [msLeft],
  );
  return useSyncExternalStore(subscribe, () => Math.ceil((msLeft?.() ?? 0) / 1000));
}

/** Keeps a quote in step with `body`, or idle without one. An expired quote is never replaced unasked. */
export function useLiveQuote<Name extends QuoteRoute>(
  route: Name,
  body: RouteInput<Name>['body'] | undefined,
): LiveQuote {
  const { api } = useWallet();
  const online = useOnline();
  const bodyText = JSON.stringify(body) as string | undefined;
  // Going offline ends a request too, so that no rate from before comes back.
  const typed = useMemo(() => ({ bodyText, online }), [bodyText, online]);
  const [refreshed, setRefreshed] = useState<{ of: object; previous?: Quote }>();
  const refreshing = refreshed?.of === typed ? refreshed : undefined;
  const request = refreshing ?? typed;
  const [latest, setLatest] = useState<Answer>();
  const answer = latest?.request === request ? latest : undefined;

  const refused = answer?.error instanceof ApiError && answer.error.status < 429;
  const settled = answer?.quote !== undefined || refused;
  const delayMs = answer ? RETRY_EVERY_MS : refreshing ? 0 : TYPING_PAUSE_MS;

  useEffect(() => {
    if (!bodyText || !online || settled) return undefined;
    const controller = new AbortController();
    const ask = async (): Promise<void> => {
      // Timed from the request and by the server's own span, so neither a slow reply nor a wrong clock adds time.
      const elapsedMs = startStopwatch();
      const input = { body: JSON.parse(bodyText) as unknown } as RouteInput<QuoteRoute>;
      const result = await api.call<QuoteRoute>(route, input, controller.signal).then(
        (quote) => ({ quote, msLeft: () => Math.max(0, lifetimeMs(quote) - elapsedMs()) }),
        (error: unknown) => ({ error }),
      );
      if (!controller.signal.aborted) setLatest({ request, ...result });
    };
    const timer = setTimeout(() => void ask(), delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [api, route, bodyText, request, answer, online, settled, delayMs]);

  const secondsLeft = useSecondsLeft(answer?.msLeft);
  const quote = answer?.quote;

  function status(): LiveQuote['status'] {
    if (!online) return 'offline';
    if (!bodyText) return 'idle';
    if (!answer) return 'loading';
    if (quote) return secondsLeft > 0 ? 'live' : 'expired';
    return hasCode(answer.error, 'RATES_UNAVAILABLE') ? 'ratesDown' : 'failed';
  }

  function markExpired(): void {
    if (answer) setLatest({ ...answer, msLeft: () => 0, prompted: true });
  }

  return {
    status: status(),
    quote,
    previous: refreshing?.previous,
    error: answer?.error,
    secondsLeft,
    shareLeft: quote ? Math.min(1, (secondsLeft * 1000) / lifetimeMs(quote)) : 0,
    refreshPrompted: quote !== undefined && answer?.prompted === true,
    markExpired,
    refresh: () => setRefreshed({ of: typed, previous: answer?.quote ?? refreshing?.previous }),
    take() {
      if (quote && answer?.msLeft?.()) return quote;
      if (quote) markExpired();
      return undefined;
    },
  };
}
