import Fastify, { type FastifyInstance } from 'fastify';
import type { Serving } from './protocol';

/** A listener of its own, so that no proxy rule has to keep the metrics from the public. */
export function metricsServer(serving: Serving): FastifyInstance {
  return Fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) => {
    const registry = await serving.metrics();
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
