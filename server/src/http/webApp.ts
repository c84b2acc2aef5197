import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the app's web build at `/app`. */
export async function webApp(scope: FastifyInstance, { root }: { root: string }): Promise<void> {
  await scope.register(helmet, {
    // The sandbox is plain HTTP, also when a phone's browser opens it on the local network.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    strictTransportSecurity: false,
  });
  await scope.register(fastifyStatic, { root, prefix: '/app', redirect: true });
  scope.get('/', (_request, reply) => reply.redirect('/app/'));
}
