import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { APP_BASE } from '@wallet/core/appPaths';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';
import { sendRefusal } from './errors';

/** The script, fonts and images carry a hash in their names, so a browser need never ask for them again. */
const NAMED_BY_CONTENT = /^[^?]*[.-][0-9a-f]{32}[.@]/;

const FILE_NAME = /^[^?]*\./;

/** Any address that is not a file's is a screen's, which the app itself reads. */
async function filesAndScreens(scope: FastifyInstance, { root }: { root: string }): Promise<void> {
  await scope.register(fastifyStatic, { root, preCompressed: true });
  scope.setNotFoundHandler((request, reply) =>
    ['GET', 'HEAD'].includes(request.method) && !FILE_NAME.test(request.url)
      ? reply.sendFile('index.html')
      : sendRefusal(reply, new Refusal('NOT_FOUND')),
  );
}

/** Serves the app's web build at `/app`. */
export async function webApp(scope: FastifyInstance, { root }: { root: string }): Promise<void> {
  await scope.register(helmet, {
    // The sandbox is plain HTTP, also when a phone's browser opens it on the local network.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    strictTransportSecurity: false,
  });
  scope.addHook('onSend', async (request, reply) => {
    if (reply.statusCode < 400 && NAMED_BY_CONTENT.test(request.url))
      reply.header('cache-control', 'public, max-age=31536000, immutable');
  });
  await scope.register(filesAndScreens, { root, prefix: APP_BASE });
  for (const path of ['/', APP_BASE]) scope.get(path, (_request, reply) => reply.redirect(`${APP_BASE}/`));
}
