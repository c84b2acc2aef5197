import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from '../api/client';
import { PaymentTracker } from '../api/paymentTracker';
import { listenForEvents } from '../api/socket';
import { onForeground } from '../device/foreground';
import { changedByEvent, changedByWrite } from './changes';
import { probeServer, watchRequest } from './connectivity';
import { persistCache } from './persistedCache';
import { createQueryCache, refetch, takeTransaction } from './queryCache';
import type { Session } from './savedSession';

/** Everything that belongs to one sign-in. The next gets its own, so nothing in flight can reach it. */
export interface Wallet {
  session: Session;
  api: ApiClient;
  queries: QueryClient;
  payments: PaymentTracker;
  close: () => void;
}

function keepCurrent(token: string, queries: QueryClient): (() => void)[] {
  const catchUp = (): void => void refetch(queries);
  return [
    onForeground(catchUp),
    onlineManager.subscribe((online) => online && catchUp()),
    listenForEvents(token, {
      onConnect: catchUp,
      onConnectionLost: probeServer,
      onTurnedAway: () => void refetch(queries, ['/me']),
      onTransaction: (transaction) => takeTransaction(queries, transaction),
      onRequest: () => void refetch(queries, ['/requests', '/messages']),
      onChanged: (part) => void refetch(queries, changedByEvent(part)),
    }),
  ];
}

/** The reply to enrolling may have been lost, or the user may have enrolled on another phone. */
function watchForEnrollment(api: ApiClient, onEnrolled: () => void): (() => void)[] {
  const ask = (): void => void api.call('GET /me', {}).then(onEnrolled, () => undefined);
  ask();
  return [onForeground(ask), onlineManager.subscribe((online) => online && ask())];
}

export async function openWallet(
  session: Session,
  { onUnauthorized, onEnrolled }: Record<'onUnauthorized' | 'onEnrolled', () => void>,
): Promise<Wallet> {
  let open = true;
  const queries = createQueryCache();
  const api = createApiClient({
    token: session.token,
    watchRequest,
    onUnauthorized: () => open && onUnauthorized(),
  });
  const payments = new PaymentTracker(session.userId, api, ({ route }, outcome) => {
    if (outcome.phase === 'paid' && 'timeline' in outcome.reply) takeTransaction(queries, outcome.reply);
    else void refetch(queries, changedByWrite(route));
  });
  const cache = persistCache(queries, session.userId);
  await Promise.allSettled([cache.restored, payments.restore()]);
  await queries.invalidateQueries();
  const stops = session.enrolled
    ? keepCurrent(session.token, queries)
    : watchForEnrollment(api, () => open && onEnrolled());

  function close(): void {
    open = false;
    [...stops, cache.stop].forEach((stop) => stop());
    payments.stop();
    queries.clear();
  }

  return { session, api, queries, payments, close };
}
