import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { Metrics } from '../metrics';

/** A listener of its own, so that no proxy rule has to keep the metrics from the public. */
export function metricsServer({ registry }: Metrics): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return Fastify({ forceCloseConnections: true }).get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
