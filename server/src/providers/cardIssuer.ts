import { z } from 'zod';
import { cardSecrets, issuedCard } from './protocol';
import type { ProviderClient } from './providerClient';
import type { CardIssuer } from './types';

const anyReply = z.unknown().transform(() => undefined);

const pathOf = (issuerRef: string, action: string): string =>
  `/cards/${encodeURIComponent(issuerRef)}/${action}`;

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
    revealCard: (issuerRef) =>
      client.ask({
        purpose: 'revealing a card number',
        method: 'POST',
        path: pathOf(issuerRef, 'number'),
        reply: cardSecrets,
      }),
    closeCard: (issuerRef) =>
      client.ask({
        purpose: 'closing a card',
        method: 'POST',
        path: pathOf(issuerRef, 'close'),
        reply: anyReply,
      }),
    replaceCard: (issuerRef, replacementId) =>
      client.ask({
        purpose: 'replacing a card',
        method: 'POST',
        path: pathOf(issuerRef, 'replacement'),
        body: { replacementId },
        reply: issuedCard,
      }),
  };
}
