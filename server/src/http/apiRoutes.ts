import { type RouteName, routes, type RouteSpec } from '@wallet/core/contract';
import { MAX_UPLOAD_BYTES } from '@wallet/core/limits';
import type { FastifyInstance, FastifyRequest, HTTPMethods, RouteOptions } from 'fastify';
import type { Sessions } from '../features/auth/sessions';
import type { Handlers } from '../features/handler';
import { isHolder } from '../features/users/users';
import { Reply } from '../ledger/replies';
import { Refusal } from '../refusal';
import { checked, idempotencyOf } from './checkInput';
import { limitForEach } from './openRequests';

/** Of all a user's sessions together, and until the work ends, though the caller may have hung up. */
const RUNNING_FOR_A_USER = 100;

declare module 'fastify' {
  interface FastifyRequest {
    caller: { actorId: string } | null;
  }
}

async function identify(
  sessions: Sessions,
  access: RouteSpec['access'],
  request: FastifyRequest,
): Promise<{ actorId: string } | null> {
  if (access === 'public') return null;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (access === 'administrator') return sessions.administrator(token);
  const caller = await sessions.user(token);
  if (access === 'enrolled' && !isHolder(caller.user)) throw new Refusal('NOT_ENROLLED');
  return caller;
}

function routeOf(
  name: RouteName,
  handlers: Handlers,
  sessions: Sessions,
  withinShare: ReturnType<typeof limitForEach>,
): RouteOptions {
  const spec: RouteSpec = routes[name];
  const handle = handlers[name] as (call: object) => Promise<unknown>;
  const [method, path = ''] = name.split(' ');
  return {
    method: method as HTTPMethods,
    url: path.replace(/\{(\w+)\}/g, ':$1'),
    ...(spec.upload && { bodyLimit: MAX_UPLOAD_BYTES }),
    // Before the body is read, so that a stranger cannot make the server hold a large one.
    onRequest: async (request) => {
      request.caller = await identify(sessions, spec.access, request);
    },
    handler: async (request, reply) => {
      const params = spec.params && checked(spec.params, request.params, 'path');
      const query = spec.query && checked(spec.query, request.query, 'query');
      const body = spec.body && checked(spec.body, request.body ?? {}, 'body');
      const input = {
        ip: request.ip,
        params,
        query,
        body,
        file: spec.upload && (request.body ?? Buffer.alloc(0)),
        idempotency: spec.keyed && idempotencyOf(request.headers['idempotency-key'], [name, params, body]),
      };
      const work = (): Promise<unknown> => handle(Object.assign(input, request.caller));
      const result = await (request.caller ? withinShare(request.caller.actorId, work) : work());
      const answer = result instanceof Reply ? result : Reply.of(result);
      reply.code(answer.status).type('application/json; charset=utf-8');
      return answer.body;
    },
  };
}

/** Serves every route of the contract. */
export async function registerApi(
  app: FastifyInstance,
  handlers: Handlers,
  sessions: Sessions,
): Promise<void> {
  const names = Object.keys(routes) as RouteName[];
  const isUpload = (name: RouteName): boolean => 'upload' in routes[name];
  const withinShare = limitForEach(RUNNING_FOR_A_USER);
  app.decorateRequest('caller', null);

  await app.register((scope, _options, done) => {
    const parseJson = scope.getDefaultJsonParser('error', 'error');
    // Clients send the JSON content type also on calls that have no body.
    scope.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, parsed) =>
      text === '' ? parsed(null, undefined) : parseJson(request, text, parsed),
    );
    for (const name of names)
      if (!isUpload(name)) scope.route(routeOf(name, handlers, sessions, withinShare));
    done();
  });

  await app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, parsed) => parsed(null, bytes));
    for (const name of names.filter(isUpload)) scope.route(routeOf(name, handlers, sessions, withinShare));
    done();
  });
}
