import { z } from 'zod';
import { issuedCard } from './protocol';
import type { ProviderClient } from './providerClient';
import type { CardIssuer } from './types';

const cardNumber = z.object({ number: z.string().regex(/^\d{12,19}$/) }).transform(({ number }) => number);

export function cardIssuer(client: ProviderClient): CardIssuer {
  return {
    linkCard: (holderId) =>
      client.ask({
        purpose: 'linking a card',
        method: 'POST',
        path: '/cards',
        body: { holderId },
        reply: issuedCard,
      }),
    revealNumber: (issuerRef) =>
      client.ask({
        purpose: 'revealing a card number',
        method: 'POST',
        path: `/cards/${encodeURIComponent(issuerRef)}/number`,
        reply: cardNumber,
      }),
  };
}
