import Fastify, { type FastifyInstance } from 'fastify';
import type { Services } from '../features/services';
import { Refusal } from '../refusal';
import { registerApi } from './apiRoutes';
import { employerPages } from './employerPages';
import { refusalFor, sendRefusal } from './errors';
import { serveLiveEvents } from './liveEvents';
import { notices } from './notices';
import { openApiDocument } from './openApi';
import { webApp } from './webApp';

const MAX_BODY_BYTES = 16 * 1024;
const MAX_REQUESTS_IN_FLIGHT = 2000;

function refuseWhenOverloaded(app: FastifyInstance): void {
  let inFlight = 0;
  const leave = (): void => void (inFlight -= 1);
  app.addHook('onRequest', (_request, reply, next) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    if (inFlight >= MAX_REQUESTS_IN_FLIGHT)
      return next(Refusal.withDetails('UNAVAILABLE', { retryAfterSeconds: 1 }));
    inFlight += 1;
    reply.raw.once('close', leave);
    next();
  });
}

export async function buildHttpServer(services: Services): Promise<FastifyInstance> {
  const { db, log, settings } = services.context;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 300_000,
    trustProxy: settings.proxyHops > 0 && ((_address, hop) => hop < settings.proxyHops),
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: (error, _request, reply) => void sendRefusal(reply, refusalFor(error, log, undefined)),
  });
  app.setErrorHandler((error, request, reply) =>
    sendRefusal(reply, refusalFor(error, log, request.routeOptions.url)),
  );
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, new Refusal('NOT_FOUND')));
  refuseWhenOverloaded(app);

  const openApi = JSON.stringify(openApiDocument(Object.keys(services.handlers)));
  app.get('/openapi.json', (_request, reply) => reply.type('application/json').send(openApi));
  app.get('/health/live', () => ({ status: 'live' }));
  app.get('/health', () => db.query('select').then(() => ({ status: 'ready' })));

  await registerApi(app, services.handlers, services.sessions);
  await app.register(notices, { services });
  await app.register(employerPages, { services });
  if (settings.webAppDir) await app.register(webApp, { root: settings.webAppDir });

  const stopLiveEvents = await serveLiveEvents(app.server, services);
  app.addHook('preClose', (done) => {
    stopLiveEvents();
    done();
  });
  return app;
}
