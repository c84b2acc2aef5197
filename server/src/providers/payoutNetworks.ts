import { amountDue, biller } from '@wallet/core/contract';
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

const catalog = z
  .object({ items: z.array(biller.refine(({ accountPattern }) => compiles(accountPattern))) })
  .transform(({ items }) => items)
  .refine((items) => new Set(items.map(({ id }) => id)).size === items.length);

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
    catalog: () =>
      client.ask({ purpose: 'fetching the catalog', method: 'GET', path: '/catalog', reply: catalog }),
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
