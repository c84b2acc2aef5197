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

export const wageReversed: MessageKind<Money & { employer: string; paidAt: string; reason: string }> = {
  name: 'wageReversed',
  mail: 'always',
  words: {
    en: (facts, say) => ({
      title: `${say.money(facts)} of your pay was taken back`,
      body: `It was paid on ${say.day(facts.paidAt)}, and has gone from ${say.account(facts)} back to ${facts.employer}. The reason: ${facts.reason}`,
    }),
    es: (facts, say) => ({
      title: `Se retiraron ${say.money(facts)} de tu pago`,
      body: `Se depositó el ${say.day(facts.paidAt)} y volvió de ${say.account(facts)} a ${facts.employer}. El motivo: ${facts.reason}`,
    }),
  },
};
