import { z } from 'zod';
import * as field from './fields';
import { byId, nothing, signInAttempt, signInRequest, type RouteTable } from './routeSpec';

const DEVICE_NAME_LENGTH = 60;

const session = z.object({
  id: field.id,
  device: z.string().optional().describe('As the client named itself'),
  createdAt: field.instant,
  current: z.boolean().describe('Whether it is the one that asks'),
});

export type ListedSession = z.infer<typeof session>;

export const authRoutes = {
  'POST /auth/request': {
    summary: 'E-mail a sign-in code',
    access: 'public',
    body: signInRequest,
    reply: nothing,
  },
  'POST /auth/verify': {
    summary: 'Trade a code for a token',
    access: 'public',
    body: signInAttempt.extend({ device: field.optionalText(DEVICE_NAME_LENGTH).optional() }),
    reply: z.object({ token: z.string(), enrolled: z.boolean(), userId: field.id }),
  },
  'POST /auth/sign-out': { summary: 'Revoke the token', access: 'signedIn', reply: nothing },
  'GET /sessions': {
    summary: 'Where the user is signed in',
    access: 'signedIn',
    reply: field.listOf(session),
  },
  'DELETE /sessions/{id}': {
    summary: 'End a session',
    access: 'signedIn',
    keyed: true,
    params: byId,
    reply: nothing,
  },
} as const satisfies RouteTable;
