import { amountDue, type Biller, biller } from '@wallet/core/contract';
import { z } from 'zod';
import { partnerUser, payoutState, UNKNOWN } from './protocol';
import { type ProviderClient, QUICK_TIMEOUT_MS } from './providerClient';
import type { BillerNetwork, PartnerWallet, PayoutNetwork } from './types';

function compiles(pattern: string): boolean {
  try {
    new RegExp(pattern);
    return true;
  } catch {
    return false;
  }
}

const catalog = z.object({ items: z.array(z.unknown()) });
const usableBiller = biller.refine(
  ({ accountPattern, minMinor, maxMinor }) => compiles(accountPattern) && minMinor <= maxMinor,
);
const named = biller.pick({ id: true });

const unknownReference = z.object({ code: z.literal(UNKNOWN.reference), reference: z.string() });
const unknownAccount = z.object({ code: z.literal(UNKNOWN.account) });
const unknownUser = z.object({ code: z.literal(UNKNOWN.user) });

function payoutNetwork(client: ProviderClient): PayoutNetwork {
  const pathOf = (reference: string): string => `/payouts/${encodeURIComponent(reference)}`;
  return {
    submit: (order) =>
      client.ask({
        purpose: 'submitting a payout',
        method: 'POST',
        path: '/payouts',
        body: order,
        reference: order.reference,
        reply: payoutState,
      }),
    poll: (reference) =>
      client.find(
        {
          purpose: 'polling a payout',
          method: 'GET',
          path: pathOf(reference),
          reference,
          reply: payoutState,
        },
        unknownReference,
      ),
    cancel: (reference) =>
      client.ask({
        purpose: 'cancelling a payout',
        method: 'POST',
        path: `${pathOf(reference)}/cancel`,
        reference,
        reply: payoutState,
      }),
  };
}

export function billerNetwork(client: ProviderClient): BillerNetwork {
  return {
    ...payoutNetwork(client),
    async catalog(onLeftOut) {
      const { items } = await client.ask({
        purpose: 'fetching the catalog',
        method: 'GET',
        path: '/catalog',
        reply: catalog,
      });
      const usable = new Map<string, Biller>();
      items.forEach((item, position) => {
        const { data } = usableBiller.safeParse(item);
        if (data && !usable.has(data.id)) usable.set(data.id, data);
        else onLeftOut?.({ position, id: named.safeParse(item).data?.id });
      });
      return [...usable.values()];
    },
    amountDue: (billerId, accountNumber) =>
      client.find(
        {
          purpose: 'looking up an amount due',
          method: 'POST',
          path: '/amount-due',
          body: { billerId, accountNumber },
          reply: amountDue,
          timeoutMs: QUICK_TIMEOUT_MS,
        },
        unknownAccount,
      ),
  };
}

export function partnerWallet(client: ProviderClient): PartnerWallet {
  return {
    ...payoutNetwork(client),
    findUser: (phone) =>
      client.find(
        {
          purpose: 'looking up a user',
          method: 'POST',
          path: '/users/lookup',
          body: { phone },
          reply: partnerUser,
        },
        unknownUser,
      ),
  };
}
