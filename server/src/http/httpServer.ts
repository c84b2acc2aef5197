import Fastify, { type FastifyInstance } from 'fastify';
import type { Services } from '../features/services';
import type { Metrics } from '../metrics';
import { Refusal } from '../refusal';
import { registerApi } from './apiRoutes';
import { employerPages } from './employerPages';
import { refusalFor, sendRefusal } from './errors';
import { serveLiveEvents } from './liveEvents';
import { webhooks } from './webhooks';
import { openApiDocument } from './openApi';
import { relaySockets } from './socketRelay';
import { controlTraffic } from './traffic';
import { limitUploads } from './uploadRoom';
import { webApp } from './webApp';

const MAX_BODY_BYTES = 16 * 1024;

export async function buildHttpServer(
  services: Services,
  metrics: Metrics,
  leaving: AbortSignal,
): Promise<FastifyInstance> {
  const { log, settings } = services.context;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 300_000,
    return503OnClosing: false,
    trustProxy: settings.proxyHops > 0 && ((_address, hop) => hop < settings.proxyHops),
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: (error, _request, reply) => void sendRefusal(reply, refusalFor(error, log, undefined)),
  });
  app.setErrorHandler((error, request, reply) =>
    sendRefusal(reply, refusalFor(error, log, request.routeOptions.url)),
  );
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, new Refusal('NOT_FOUND')));
  controlTraffic(app, services.context, metrics, leaving);

  let openApi: string | undefined;
  app.get('/openapi.json', (_request, reply) =>
    reply.type('application/json').send((openApi ??= JSON.stringify(openApiDocument()))),
  );

  limitUploads(app, services.payroll);
  await registerApi(app, services.handlers, services.auth.sessions);
  await app.register(webhooks, { services });
  await app.register(employerPages, { services });
  if (settings.webAppDir) await app.register(webApp, { root: settings.webAppDir });

  const stopLiveEvents = settings.socketsAt
    ? relaySockets(app.server, settings.socketsAt)
    : await serveLiveEvents(app.server, services, metrics);
  app.addHook('preClose', (done) => {
    stopLiveEvents();
    done();
  });
  return app;
}
