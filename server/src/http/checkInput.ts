import { hash } from 'node:crypto';
import { idempotencyKey } from '@wallet/core/contract';
import type { z } from 'zod';
import type { Idempotency } from '../ledger/replies';
import { Refusal } from '../refusal';

export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  part: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw Refusal.ofField(issue?.path.join('.') || part, issue?.message ?? 'Is not valid');
}

/** `request` is the route's name and its checked input, whose fields come in the schema's order. */
export function idempotencyOf(key: unknown, request: unknown[]): Idempotency {
  if (!key) throw new Refusal('IDEMPOTENCY_KEY_REQUIRED');
  return {
    key: checked(idempotencyKey, key, 'Idempotency-Key'),
    fingerprint: hash('sha256', JSON.stringify(request), 'base64url'),
  };
}
