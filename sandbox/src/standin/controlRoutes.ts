import { positiveMinor } from '@wallet/core/contract';
import { payoutState, purchaseQuestion } from '@wallet/server/providers';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { behaviour, type Network, rejection } from './payments';
import type { ByReference } from './providerRoutes';
import { rateChange } from './rates';
import { dueChange } from './statements';
import type { World } from './world';

export const NETWORK_CONTROLS: Record<Network, string> = {
  billers: '/control/bills',
  partner: '/control/partner',
};

const mailFilter = z.object({ to: z.string().optional() });
const clockMove = z.object({ advanceSeconds: z.number().nonnegative() });
const optionalReason = payoutState.pick({ reason: true }).default({});
const strayNotice = payoutState.omit({ reference: true });
const purchaseDetails = purchaseQuestion.omit({ reference: true });
const optionalAmount = z.strictObject({ amountMinor: positiveMinor.optional() }).default({});

export function addControlRoutes(server: FastifyInstance, world: World): void {
  const { cards, clock, mailbox, payments, purchases, rates, statements } = world;

  server.get('/control/mail', ({ query }) => ({ items: mailbox.list(mailFilter.parse(query).to) }));
  server.put('/control/rates', ({ body }) => rates.change(rateChange.parse(body)));
  server.post('/control/clock', ({ body }) => {
    clock.advance(Math.round(clockMove.parse(body).advanceSeconds * 1000));
    return { now: clock.now() };
  });
  server.put('/control/due', ({ body }) => {
    statements.set(dueChange.parse(body));
    return {};
  });

  for (const network of ['billers', 'partner'] as const) {
    server.put(NETWORK_CONTROLS[network], ({ body }) => {
      payments.behaviours[network].set(behaviour.parse(body));
      return payments.behaviours[network].get();
    });
  }
  server.get('/control/payments', () => ({ items: payments.list() }));
  server.post<ByReference>('/control/payments/:reference/complete', ({ params }) =>
    payments.settle(params.reference, { status: 'completed' }),
  );
  server.post<ByReference>('/control/payments/:reference/reject', ({ params, body }) =>
    payments.settle(params.reference, rejection(optionalReason.parse(body).reason)),
  );
  server.post<ByReference>('/control/payments/:reference/return', ({ params, body }) =>
    payments.settle(params.reference, { status: 'returned', ...optionalReason.parse(body) }),
  );
  server.post<ByReference>('/control/payments/:reference/notice', ({ params, body }) =>
    payments.sendStrayNotice(params.reference, strayNotice.parse(body)),
  );

  server.get('/control/cards', () => ({ items: cards.list() }));
  server.get('/control/purchases', () => ({ items: purchases.list() }));
  server.post('/control/purchases', ({ body }) => purchases.attempt(purchaseDetails.parse(body)));
  for (const step of ['settle', 'void', 'refund'] as const) {
    server.post<ByReference>(`/control/purchases/:reference/${step}`, ({ params, body }) =>
      purchases[step](params.reference, optionalAmount.parse(body).amountMinor),
    );
  }
}
