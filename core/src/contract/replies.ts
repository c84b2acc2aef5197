import { z } from 'zod';
import * as field from './fields';
import { write, type RouteTable } from './routeSpec';

export const storedReply = z.object({ status: z.int(), body: z.unknown() });

export type StoredReply = z.infer<typeof storedReply>;

const byKey = z.object({ key: field.idempotencyKey });

export const replyRoutes = {
  'GET /operations/{key}': {
    summary: 'The reply stored for an idempotency key',
    access: 'signedIn',
    params: byKey,
    reply: storedReply,
  },
  'POST /operations/{key}/discard': {
    ...write,
    summary: 'Refuse a write for good unless it has been answered; gives the reply now stored for its key',
    params: byKey,
    reply: storedReply,
  },
} as const satisfies RouteTable;
