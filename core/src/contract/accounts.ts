import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { tidyPasted } from '../pasted';
import * as field from './fields';
import { byId, read, write, type RouteTable } from './routeSpec';
import { transaction } from './transactions';

export const account = z.object({
  id: field.id,
  userId: field.id,
  kind: z.enum(['main', 'sub']),
  name: z.string().describe('"Main" for the USD balance, the currency code for other balances'),
  currency: field.currencyCode,
  balanceMinor: field.minor,
  goalMinor: field.minor.optional(),
  archived: z.boolean(),
  createdAt: field.instant,
});

export const accountList = z.object({
  items: z.array(account).describe('The main account, then other balances, then sub-accounts'),
  total: field.money
    .nullable()
    .describe('In the display currency; null when a rate is needed and rates are down'),
  asOf: field.instant,
});

export type Account = z.infer<typeof account>;
export type AccountList = z.infer<typeof accountList>;

const accountName = field
  .text(MAX_LENGTH.accountName)
  .refine((name) => tidyPasted(name) !== '', 'Must not be empty');

export const accountRoutes = {
  'GET /accounts': { ...read, summary: 'Balances and their total', reply: accountList },
  'POST /sub-accounts': {
    ...write,
    summary: 'Open a sub-account',
    body: z.object({
      name: accountName,
      currency: field.currencyCode,
      goalMinor: field.positiveMinor.nullish(),
    }),
    reply: account,
  },
  'PATCH /sub-accounts/{id}': {
    ...write,
    summary: 'Rename a sub-account or change its goal (null removes it)',
    params: byId,
    body: z.object({ name: accountName.optional(), goalMinor: field.positiveMinor.nullish() }),
    reply: account,
  },
  'DELETE /sub-accounts/{id}': {
    ...write,
    summary: 'Archive an empty sub-account',
    params: byId,
    reply: account,
  },
  'POST /sub-accounts/{id}/move': {
    ...write,
    summary: 'Move money between a sub-account and the balance of its currency',
    params: byId,
    body: z.object({ direction: z.enum(['in', 'out']), amountMinor: field.positiveMinor }),
    reply: transaction,
  },
} as const satisfies RouteTable;
