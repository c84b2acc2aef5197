import type { Money } from '@wallet/core/contract';
import type { MessageKind } from '../messages/kinds';

/** The sender's note is left to the receipt: mail never carries another user's words. */
export const moneyReceived: MessageKind<Money & { from: string }> = {
  name: 'moneyReceived',
  mail: 'moneyIn',
  words: {
    en: (facts, say) => ({
      title: `${facts.from} sent you money`,
      body: `${say.money(facts)} is in ${say.account(facts)}.`,
    }),
    es: (facts, say) => ({
      title: `${facts.from} te envió dinero`,
      body: `Recibiste ${say.money(facts)} en ${say.account(facts)}.`,
    }),
  },
};
