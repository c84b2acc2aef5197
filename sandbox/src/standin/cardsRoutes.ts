import { positiveMinor, text } from '@wallet/core/contract';
import { purchaseQuestion } from '@wallet/server/providers';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ByReference } from './providerRoutes';
import { unavailable } from './refusal';
import type { World } from './world';

const cardRequest = z.object({ holderId: text(100) });
const replacementRequest = z.object({ replacementId: text(100) });
const outage = z.object({ down: z.boolean() });
const purchaseDetails = purchaseQuestion.omit({ reference: true }).extend({ forced: z.boolean().optional() });
const stepTerms = z
  .strictObject({ amountMinor: positiveMinor.optional(), settlementId: text(128).optional() })
  .default({});

/** The calls that the wallet's server makes to the issuer. */
export function addIssuerRoutes(routes: FastifyInstance, { cards }: World): void {
  routes.addHook('onRequest', (_request, _reply, next) => next(cards.down ? unavailable() : undefined));
  routes.post('/cards', ({ body }) => cards.link(cardRequest.parse(body).holderId));
  routes.post<ByReference>('/cards/:reference/number', ({ params }) => cards.reveal(params.reference));
  routes.post<ByReference>('/cards/:reference/close', ({ params }) => {
    cards.close(params.reference);
    return {};
  });
  routes.post<ByReference>('/cards/:reference/replacement', ({ params, body }) =>
    cards.replace(params.reference, replacementRequest.parse(body).replacementId),
  );
}

export function addCardControls(server: FastifyInstance, { cards, purchases }: World): void {
  server.put('/control/issuer', ({ body }) => {
    cards.down = outage.parse(body).down;
    return { down: cards.down };
  });
  server.get('/control/cards', () => ({ items: cards.list() }));
  server.get('/control/purchases', () => ({ items: purchases.list() }));
  server.post('/control/purchases', ({ body }) => {
    const { forced, ...details } = purchaseDetails.parse(body);
    return forced ? purchases.force(details) : purchases.attempt(details);
  });
  server.post<ByReference>('/control/purchases/:reference/settle', ({ params, body }) =>
    purchases.settle(params.reference, stepTerms.parse(body)),
  );
  server.post<ByReference>('/control/purchases/:reference/void', ({ params }) =>
    purchases.void(params.reference),
  );
  server.post<ByReference>('/control/purchases/:reference/refund', ({ params, body }) =>
    purchases.refund(params.reference, stepTerms.parse(body).amountMinor),
  );
}
