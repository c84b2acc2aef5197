import { text } from '@wallet/core/contract';
import { dueQuestion, payoutOrder, UNKNOWN } from '@wallet/server/providers';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { addIssuerRoutes } from './cardsRoutes';
import { CATALOG } from './catalog';
import { partnerUserWith } from './partnerUsers';
import type { Network, Payments } from './payments';
import { Refusal, unavailable } from './refusal';
import type { World } from './world';

export interface ByReference {
  Params: { reference: string };
}

const userQuestion = z.object({ phone: text(40) });
const mail = z.object({ to: z.string(), subject: z.string(), text: z.string() });

function known<Thing>(thing: Thing | undefined, code: string, fields?: object): Thing {
  if (thing === undefined) throw new Refusal(404, code, 'Not known here', fields);
  return thing;
}

function addPayoutRoutes(routes: FastifyInstance, network: Network, payments: Payments): void {
  routes.addHook('onRequest', (_request, _reply, next) => {
    next(payments.behaviours[network].get().outcome === 'down' ? unavailable() : undefined);
  });
  routes.post('/payouts', (request, reply) => {
    const state = payments.submit(network, payoutOrder.parse(request.body));
    if (state) return state;
    reply.hijack();
    request.socket.destroy();
    return undefined;
  });
  routes.get<ByReference>('/payouts/:reference', ({ params: { reference } }) =>
    known(payments.poll(network, reference), UNKNOWN.reference, { reference }),
  );
  routes.post<ByReference>('/payouts/:reference/cancel', ({ params }) =>
    payments.cancel(network, params.reference),
  );
}

/** The calls that the wallet's server makes, as docs/platform/providers.md describes them. */
export function addProviderRoutes(server: FastifyInstance, world: World): void {
  function provider(prefix: string, apiKey: string, addRoutes: (routes: FastifyInstance) => void): void {
    server.register(
      (routes, _options, done) => {
        routes.addHook('onRequest', ({ headers }, _reply, next) => {
          const allowed = headers.authorization === `Bearer ${apiKey}`;
          next(allowed ? undefined : new Refusal(401, 'UNAUTHORIZED', 'The API key is wrong'));
        });
        addRoutes(routes);
        done();
      },
      { prefix },
    );
  }

  provider('/rates', world.secrets.ratesApiKey, (routes) => {
    routes.get('/', (_request, reply) => reply.type('application/json').send(world.rates.feed()));
  });

  provider('/billers', world.secrets.billersApiKey, (routes) => {
    addPayoutRoutes(routes, 'billers', world.payments);
    routes.get('/catalog', () => ({ items: CATALOG }));
    routes.post('/amount-due', ({ body }) => {
      const { billerId, accountNumber } = dueQuestion.parse(body);
      return known(world.statements.amountDue(billerId, accountNumber), UNKNOWN.account);
    });
  });

  provider('/partner', world.secrets.partnerApiKey, (routes) => {
    addPayoutRoutes(routes, 'partner', world.payments);
    routes.post('/users/lookup', ({ body }) =>
      known(partnerUserWith(userQuestion.parse(body).phone), UNKNOWN.user),
    );
  });

  provider('/issuer', world.secrets.issuerApiKey, (routes) => addIssuerRoutes(routes, world));

  provider('/mail', world.secrets.mailApiKey, (routes) => {
    routes.post('/', ({ body }) => {
      world.mailbox.receive(mail.parse(body));
      return {};
    });
  });
}
