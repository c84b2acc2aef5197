import type { FastifyInstance } from 'fastify';
import type { Context } from '../features/context';
import type { Metrics } from '../metrics';
import { HOOK_PATHS } from '../providers/protocol';
import { Refusal } from '../refusal';
import { OpenRequests, tooManyOpen } from './openRequests';

const MAX_REQUESTS_IN_FLIGHT = 2000;
const RUNNING_FOR_A_SESSION = 32;
const WAITING_FOR_ALL_SESSIONS = 10_000;
const PROBES = { live: '/health/live', ready: '/health' };
const FINISH_WITHIN_MS = 20_000;
const IDLE_SWEEP_MS = 50;

interface Share {
  inFlight: number;
  limit: number;
}

const tryElsewhere = (why?: string): Refusal => new Refusal('UNAVAILABLE', why, { retryAfterSeconds: 1 });

/** Measures each request, keeps it within its share of the server, and answers the health probes. */
export function controlTraffic(
  app: FastifyInstance,
  { clock, log, settings }: Context,
  metrics: Metrics,
  leaving: AbortSignal,
): void {
  const limit = settings.maxRequestsInFlight ?? MAX_REQUESTS_IN_FLIGHT;
  const ofPeople: Share = { inFlight: 0, limit };
  const ownShares = new Map<string | undefined, Share>([
    // So neither people nor a flood of one provider's notices can crowd out a card's approval.
    ...Object.values(HOOK_PATHS).map((path) => [path, { inFlight: 0, limit }] as const),
    // A busy server is still alive, and taking it out of service would only load the others.
    ...Object.values(PROBES).map((path) => [path, { inFlight: 0, limit: Infinity }] as const),
  ]);
  const sessions = new OpenRequests(RUNNING_FOR_A_SESSION, WAITING_FOR_ALL_SESSIONS);
  metrics.gauge('http_requests_in_flight', "People's requests under way", () => ofPeople.inFlight);
  let expectsNoProxy = settings.proxyHops === 0;

  app.addHook('onRequest', (request, reply, next) => {
    const startedAtMs = performance.now();
    const { headers } = request;
    // The route's pattern and never the URL, which may hold ids and keys.
    const { url } = request.routeOptions;
    const route = url === undefined ? 'unknown' : `${request.method} ${url}`;
    if (expectsNoProxy && headers['x-forwarded-for']) {
      expectsNoProxy = false;
      log.warn(
        'a request came through a proxy, but PROXY_HOPS is 0, so all its users share one sign-in limit',
      );
    }
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    if (leaving.aborted) reply.header('connection', 'close');

    const share = ownShares.get(url) ?? ofPeople;
    let admitted = false;
    const admit = (): void => {
      admitted = share.inFlight < share.limit;
      if (admitted) share.inFlight += 1;
      next(admitted ? undefined : tryElsewhere());
    };
    // By the token as it is sent, so that a caller's excess waits before it has cost a query or a place.
    const session =
      share === ofPeople && (headers.authorization ?? (url?.startsWith('/admin') && headers.cookie));
    const leave = session ? sessions.enter(session, admit, () => next(tooManyOpen())) : admit();
    reply.raw.once('close', () => {
      if (admitted) share.inFlight -= 1;
      leave?.();
      const durationMs = performance.now() - startedAtMs;
      const status = reply.raw.writableEnded ? reply.statusCode : 'abandoned';
      metrics.requestSeconds.observe({ route, status }, durationMs / 1000);
      log.debug({ route, status, durationMs: Math.round(durationMs) }, 'request');
    });
  });

  app.get(PROBES.live, () => ({ status: 'live' }));
  app.get(PROBES.ready, async () => {
    const clockFault = clock.fault?.();
    if (leaving.aborted || clockFault) throw tryElsewhere(clockFault);
    await metrics.checkWrites();
    return { status: 'ready' };
  });
}

/** Lets the requests under way finish, for a bounded time. */
export async function closeGently(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle at this moment; a busy one would be kept alive afterwards.
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), FINISH_WITHIN_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
