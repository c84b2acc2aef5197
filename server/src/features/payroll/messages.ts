import type { Money } from '@wallet/core/contract';
import type { MessageKind } from '../messages/kinds';

export const wages: MessageKind<Money & { employer: string; payDate: string }> = {
  name: 'wages',
  mail: 'moneyIn',
  words: {
    en: (facts, say) => ({
      title: 'Your pay has arrived',
      body: `${facts.employer} paid ${say.money(facts)} into ${say.account(facts)}, for ${say.day(facts.payDate)}.`,
    }),
    es: (facts, say) => ({
      title: 'Llegó tu pago',
      body: `${facts.employer} depositó ${say.money(facts)} en ${say.account(facts)}, por la nómina del ${say.day(facts.payDate)}.`,
    }),
  },
};
