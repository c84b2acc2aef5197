import type { IncomingHttpHeaders } from 'node:http';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { addConsoleRoutes } from './console/consoleRoutes';
import { addControlRoutes } from './controlRoutes';
import { addProviderRoutes } from './providerRoutes';
import { Refusal } from './refusal';
import type { World } from './world';

/** Another site's page gives itself away by its Origin, or, if its name points at this machine, by the Host. */
function isFromThisMachine({ host = '', origin }: IncomingHttpHeaders): boolean {
  const isLoopback = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/.test(host);
  return isLoopback && (origin === undefined || origin === `http://${host}`);
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof z.ZodError) return new Refusal(400, 'VALIDATION', z.prettifyError(error));
  const { statusCode = 500, message } = error;
  return new Refusal(statusCode, statusCode < 500 ? 'VALIDATION' : 'INTERNAL', message);
}

export function standInServer(world: World): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 400 } });

  // Many clients label a POST as JSON even when it has no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
  server.addHook('onRequest', ({ headers }, _reply, next) => {
    next(isFromThisMachine(headers) ? undefined : new Refusal(403, 'FORBIDDEN', 'Only for this machine'));
  });
  server.setErrorHandler<FastifyError>((error, _request, reply) => {
    const { statusCode, code, message, fields } = refusalFor(error);
    return reply.code(statusCode).send({ code, message, ...fields });
  });

  addProviderRoutes(server, world);
  addControlRoutes(server, world);
  addConsoleRoutes(server, world);
  return server;
}
