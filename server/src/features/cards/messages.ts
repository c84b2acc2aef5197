import type { DeclineReason, Language, Money } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { HOUR_MS } from '../../clock';
import { type MessageKind, moneyOf } from '../messages/kinds';

interface PurchaseFacts {
  amount: Money;
  merchant: string | null;
}

export const inUsd = (amountMinor: bigint): Money => moneyOf({ amountMinor, currency: USD.code });

const at = (merchant: string | null): string => (merchant ? ` at ${merchant}` : '');
const en = (merchant: string | null): string => (merchant ? ` en ${merchant}` : '');

const DECLINES: Record<Language, Record<DeclineReason, (last4: string) => string>> = {
  en: {
    FROZEN: () => 'The card was frozen.',
    CLOSED: (last4) => `The card ending in ${last4} is closed.`,
    WALLET_HELD: () => 'Payments from your wallet are on hold.',
    INSUFFICIENT_FUNDS: () => 'There was not enough in your main account.',
    REFERENCE_REUSED: () => 'The merchant repeated an earlier request. Ask them to try again.',
  },
  es: {
    FROZEN: () => 'La tarjeta estaba congelada.',
    CLOSED: (last4) => `La tarjeta con terminación ${last4} está cancelada.`,
    WALLET_HELD: () => 'Los pagos de tu billetera están suspendidos.',
    INSUFFICIENT_FUNDS: () => 'No había suficiente en tu cuenta principal.',
    REFERENCE_REUSED: () => 'El comercio repitió una solicitud anterior. Pide que lo intente de nuevo.',
  },
};

export const cardDeclined: MessageKind<PurchaseFacts & { reason: DeclineReason; last4: string }> = {
  name: 'cardDeclined',
  mail: 'always',
  mailCap: { limit: 1, withinMs: HOUR_MS },
  words: {
    en: ({ amount, merchant, reason, last4 }, say) => ({
      title: 'A purchase was declined',
      body: `${say.money(amount)}${at(merchant)}. ${DECLINES.en[reason](last4)}`,
    }),
    es: ({ amount, merchant, reason, last4 }, say) => ({
      title: 'Se rechazó una compra',
      body: `${say.money(amount)}${en(merchant)}. ${DECLINES.es[reason](last4)}`,
    }),
  },
};

export const cardOwed: MessageKind<PurchaseFacts> = {
  name: 'cardOwed',
  mail: 'always',
  words: {
    en: ({ amount, merchant }, say) => ({
      title: `You owe ${say.money(amount)} on your card`,
      body: `A purchase${at(merchant)} came to more than your main account could cover. We will take the rest when money next reaches it. There is no fee.`,
    }),
    es: ({ amount, merchant }, say) => ({
      title: `Debes ${say.money(amount)} en tu tarjeta`,
      body: `Una compra${en(merchant)} superó lo que había en tu cuenta principal. Cobraremos el resto cuando le llegue dinero. No hay comisión.`,
    }),
  },
};

export const cardCollected: MessageKind<PurchaseFacts & { paidOff: boolean }> = {
  name: 'cardCollected',
  mail: 'always',
  words: {
    en: ({ amount, merchant, paidOff }, say) => ({
      title: `We took ${say.money(amount)} that you owed on your card`,
      body: `It was for a purchase${at(merchant)}. ${paidOff ? 'That purchase is now paid.' : 'We will take the rest when more money arrives.'}`,
    }),
    es: ({ amount, merchant, paidOff }, say) => ({
      title: `Cobramos ${say.money(amount)} que debías en tu tarjeta`,
      body: `Era de una compra${en(merchant)}. ${paidOff ? 'Esa compra ya está pagada.' : 'Cobraremos el resto cuando llegue más dinero.'}`,
    }),
  },
};

export const cardRefunded: MessageKind<PurchaseFacts> = {
  name: 'cardRefunded',
  mail: 'moneyIn',
  words: {
    en: ({ amount, merchant }, say) => ({
      title: `${merchant ?? 'A merchant'} refunded ${say.money(amount)}`,
      body: 'It went to your main account.',
    }),
    es: ({ amount, merchant }, say) => ({
      title: `${merchant ?? 'Un comercio'} te reembolsó ${say.money(amount)}`,
      body: 'Llegó a tu cuenta principal.',
    }),
  },
};

export const cardReady: MessageKind<{ last4: string; closedLast4: string }> = {
  name: 'cardReady',
  mail: 'always',
  words: {
    en: ({ last4, closedLast4 }) => ({
      title: `Your new card ends in ${last4}`,
      body: `It replaces the one ending in ${closedLast4}. Give the new number to anyone who charges you regularly.`,
    }),
    es: ({ last4, closedLast4 }) => ({
      title: `Tu nueva tarjeta termina en ${last4}`,
      body: `Reemplaza la que termina en ${closedLast4}. Da el nuevo número a quien te haga cargos periódicos.`,
    }),
  },
};

export type CardChange =
  { change: 'closed' | 'replaced'; last4: string } | ({ change: 'settle' } & PurchaseFacts);

/** What the operator did. */
export const cardChanged: MessageKind<CardChange> = {
  name: 'cardChanged',
  mail: 'always',
  words: {
    en(facts, say) {
      if ('last4' in facts)
        return {
          title: `We closed your card ending in ${facts.last4}`,
          body:
            facts.change === 'replaced'
              ? 'We have ordered a new one for you.'
              : 'Contact us if you need a new one.',
        };
      return {
        title: 'We corrected a card purchase',
        body: `A charge of ${say.money(facts.amount)}${at(facts.merchant)} had not been taken. Now it has.`,
      };
    },
    es(facts, say) {
      if ('last4' in facts)
        return {
          title: `Cancelamos tu tarjeta con terminación ${facts.last4}`,
          body:
            facts.change === 'replaced'
              ? 'Ya pedimos una nueva para ti.'
              : 'Contáctanos si necesitas una nueva.',
        };
      return {
        title: 'Corregimos una compra con tarjeta',
        body: `Faltaba aplicar un cargo de ${say.money(facts.amount)}${en(facts.merchant)}. Ya se aplicó.`,
      };
    },
  },
};
