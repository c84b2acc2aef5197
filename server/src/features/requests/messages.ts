import type { Money } from '@wallet/core/contract';
import { DAY_MS } from '../../clock';
import type { MessageKind } from '../messages/kinds';

export const requestTopic = (requestId: string): string => `request:${requestId}`;

export const requestReceived: MessageKind<Money & { from: string; fromUserId: string }> = {
  name: 'request',
  mail: 'always',
  mailCap: { limit: 3, withinMs: DAY_MS, per: ({ fromUserId }) => fromUserId },
  words: {
    en: (facts, say) => ({
      title: `${facts.from} asks for ${say.money(facts)}`,
      body: 'Nothing is paid unless you agree. You can answer it in Activity.',
    }),
    es: (facts, say) => ({
      title: `${facts.from} te pide ${say.money(facts)}`,
      body: 'No se paga nada si no aceptas. Puedes responder en Actividad.',
    }),
  },
};
