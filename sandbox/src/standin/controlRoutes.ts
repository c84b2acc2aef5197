import { payoutState } from '@wallet/server/providers';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { addCardControls } from './cardsRoutes';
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
const returnTerms = payoutState.pick({ reason: true }).extend({ silent: z.boolean().optional() }).default({});
const strayNotice = payoutState.omit({ reference: true });

export function addControlRoutes(server: FastifyInstance, world: World): void {
  const { clock, mailbox, payments, rates, statements } = world;

  server.get('/control/mail', ({ query }) => ({ items: mailbox.list(mailFilter.parse(query).to) }));
  server.put('/control/rates', ({ body }) => rates.change(rateChange.parse(body)));
  server.post('/control/clock', async ({ body }) => {
    await clock.advance(Math.round(clockMove.parse(body).advanceSeconds * 1000));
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
  server.post<ByReference>('/control/payments/:reference/return', ({ params, body }) => {
    const { silent, ...why } = returnTerms.parse(body);
    return payments.settle(params.reference, { status: 'returned', ...why }, silent);
  });
  server.post<ByReference>('/control/payments/:reference/notice', ({ params, body }) =>
    payments.sendStrayNotice(params.reference, strayNotice.parse(body)),
  );

  addCardControls(server, world);
}
