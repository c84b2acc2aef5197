import type { FastifyError, FastifyReply } from 'fastify';
import { DatabaseUnavailable } from '../db/database';
import type { Log } from '../log';
import { ProviderError } from '../providers/types';
import { Refusal } from '../refusal';

/** What the caller is told of any error. Only what is not the caller's doing is logged. */
export function refusalFor(err: unknown, log: Log, route: string | undefined): Refusal {
  if (err instanceof Refusal) return err;
  if (err instanceof DatabaseUnavailable || err instanceof ProviderError) {
    log.warn({ err, route }, 'request could not be served');
    return new Refusal('UNAVAILABLE');
  }
  const { statusCode = 500, message } = err as FastifyError;
  if (statusCode === 413) return new Refusal('TOO_LARGE');
  if (statusCode < 500) return new Refusal('VALIDATION', message);
  log.error({ err, route }, 'request failed');
  return new Refusal('INTERNAL');
}

export function sendRefusal(reply: FastifyReply, refusal: Refusal): FastifyReply {
  if (refusal.details?.retryAfterSeconds) reply.header('retry-after', refusal.details.retryAfterSeconds);
  return reply.code(refusal.status).send(refusal.body);
}
