import { z } from 'zod';
import * as field from './fields';
import { nothing, signInAttempt, signInRequest, type RouteTable } from './routeSpec';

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
    body: signInAttempt,
    reply: z.object({ token: z.string(), enrolled: z.boolean(), userId: field.id }),
  },
  'POST /auth/sign-out': { summary: 'Revoke the token', access: 'signedIn', reply: nothing },
} as const satisfies RouteTable;
