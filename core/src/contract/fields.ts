import { z } from 'zod';
import { readEmail } from '../identifiers';
import { MAX_LENGTH } from '../limits';
import { MAX_AMOUNT_MINOR } from '../money';
import { type PastedKind, tidyPasted } from '../pasted';

/** In characters: for the name around an address, and invisible marks. */
const ROOM_FOR_WRAPPING = 100;

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime();
export const calendarDate = z.iso.date().refine((date) => date >= '1900', 'Must be in 1900 or later');
export const currencyCode = z.string().regex(/^[A-Z]{3}$/, 'Must be an ISO 4217 code');
export const regionCode = z
  .string()
  .overwrite(tidyPasted)
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Must be a two-letter code');
export const rate = z.string().regex(/^\d+\.\d{8}$/);
export const minor = z.int().nonnegative();
export const positiveMinor = z.int().positive().max(Number(MAX_AMOUNT_MINOR));
export const money = z.object({ amountMinor: minor, currency: currencyCode });
export const language = z.enum(['en', 'es']);
export const billCategory = z.enum(['gas', 'electric', 'water', 'cable']);
export const transactionStatus = z.enum(['pending', 'completed', 'failed', 'reversed']);
export const transactionType = z.enum([
  'payroll',
  'card',
  'p2p_out',
  'p2p_in',
  'xborder',
  'fx',
  'bill',
  'internal',
]);
export const requestStatus = z.enum(['open', 'paid', 'declined', 'cancelled', 'expired']);
export const walletStatus = z.enum(['open', 'held', 'closed']);
export const kycStatus = z.enum(['pending', 'verified', 'rejected']);

/** Trimmed text that PostgreSQL can store: no NUL and no half of a surrogate pair. */
export function optionalText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'Holds a character that is not text');
}

export function text(maxLength: number): z.ZodString {
  return optionalText(maxLength).min(1, 'Must not be empty');
}

/** An identifier or a code, which may have been pasted. */
export function pasted(maxLength: number, kind?: PastedKind): z.ZodString {
  return text(maxLength + ROOM_FOR_WRAPPING)
    .overwrite((value) => tidyPasted(value, kind))
    .refine((value) => value !== '', 'Must not be empty')
    .refine((value) => value.length <= maxLength, `Must have at most ${maxLength} characters`);
}

export const email = pasted(MAX_LENGTH.email, 'email').refine(
  (value) => readEmail(value) !== undefined,
  'Must be an e-mail address',
);

/** For signing in, where an account stored under the very text comes before one under the tidied address. */
export const typedEmail = text(MAX_LENGTH.email + ROOM_FOR_WRAPPING)
  .toLowerCase()
  .refine((value) => email.safeParse(value).success, 'Must be an e-mail address');

export const idempotencyKey = z.string().regex(/^[\x20-\x7e]{1,200}$/, 'Must be 1 to 200 ASCII characters');

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export type Money = z.infer<typeof money>;
export type WalletStatus = z.infer<typeof walletStatus>;
export type Language = z.infer<typeof language>;
export type BillCategory = z.infer<typeof billCategory>;
export type TransactionStatus = z.infer<typeof transactionStatus>;
export type TransactionType = z.infer<typeof transactionType>;
export type KycStatus = z.infer<typeof kycStatus>;
