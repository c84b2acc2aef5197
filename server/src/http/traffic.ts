import type { FastifyInstance } from 'fastify';
import { batched } from '../db/batcher';
import type { Context } from '../features/context';
import type { Metrics } from '../metrics';
import { Refusal } from '../refusal';

const MAX_REQUESTS_IN_FLIGHT = 2000;
const PROBES = { live: '/health/live', ready: '/health' };
const FINISH_WITHIN_MS = 20_000;
const IDLE_SWEEP_MS = 50;

const tryElsewhere = (): Refusal => Refusal.withDetails('UNAVAILABLE', { retryAfterSeconds: 1 });

/** Measures each request, refuses those past the limit at once, and answers the health probes. */
export function controlTraffic(
  app: FastifyInstance,
  { db, log, settings }: Context,
  metrics: Metrics,
  leaving: AbortSignal,
): void {
  const limit = settings.maxRequestsInFlight ?? MAX_REQUESTS_IN_FLIGHT;
  let inFlight = 0;
  metrics.gauge('http_requests_in_flight', 'Requests under way', () => inFlight);

  app.addHook('onRequest', (request, reply, next) => {
    const startedAtMs = performance.now();
    // The route's pattern and never the URL, which may hold ids and keys.
    const { url } = request.routeOptions;
    const route = url === undefined ? 'unknown' : `${request.method} ${url}`;
    // A busy server is still alive, and taking it out of service would only load the others.
    const admitted = inFlight < limit || url === PROBES.live || url === PROBES.ready;
    if (admitted) inFlight += 1;
    reply.raw.once('close', () => {
      if (admitted) inFlight -= 1;
      const durationMs = performance.now() - startedAtMs;
      const status = reply.raw.writableEnded ? reply.statusCode : 'abandoned';
      metrics.requestSeconds.observe({ route, status }, durationMs / 1000);
      log.debug({ route, status, durationMs: Math.round(durationMs) }, 'request');
    });
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    if (leaving.aborted) reply.header('connection', 'close');
    next(admitted ? undefined : tryElsewhere());
  });

  const askDatabase = batched<void, never>(() => db.query('select'));
  app.get(PROBES.live, () => ({ status: 'live' }));
  app.get(PROBES.ready, async () => {
    if (leaving.aborted) throw tryElsewhere();
    await askDatabase();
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
