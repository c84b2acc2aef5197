import { z } from 'zod';
import * as field from './fields';
import { read, write, type RouteTable } from './routeSpec';

export const card = z.object({
  id: field.id,
  userId: field.id,
  accountId: field.id,
  last4: z.string(),
  status: z.enum(['active', 'frozen', 'closed']),
  issuerRef: z.string(),
});

export type Card = z.infer<typeof card>;

export const cardRoutes = {
  'GET /card': { ...read, summary: 'The payroll card', reply: card },
  'PATCH /card': {
    ...write,
    summary: 'Freeze or unfreeze the card',
    body: z.object({ status: z.enum(['active', 'frozen']) }),
    reply: card,
  },
  'POST /card/reveal': {
    ...read,
    summary: 'The card number, passed through from the issuer',
    reply: z.object({ number: z.string() }),
  },
} as const satisfies RouteTable;
