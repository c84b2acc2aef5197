import { z } from 'zod';
import * as field from './fields';

export interface RouteSpec {
  summary: string;
  /** `signedIn` needs a token; `enrolled` also needs a wallet; `administrator` needs an employer's token. */
  access: 'public' | 'signedIn' | 'enrolled' | 'administrator';
  /** Whether the call needs an `Idempotency-Key`. */
  keyed?: true;
  /** Whether the body is a file's bytes. */
  upload?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

/** Routes are named `METHOD /path/{param}`, so that a client needs only the contract's types. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`, RouteSpec>;

export const nothing = z.object({});
export const byId = z.object({ id: field.id });
export const signInRequest = z.object({ email: field.typedEmail, language: field.language.optional() });
export const signInAttempt = z.object({ email: field.typedEmail, code: field.pasted(32, 'signInCode') });
export const byQuote = z.object({ quoteId: field.id });
export const page = {
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: field.id.optional(),
};

export const read = { access: 'enrolled' } as const;
export const write = { access: 'enrolled', keyed: true } as const;
