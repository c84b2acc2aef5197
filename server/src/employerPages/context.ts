import * as field from '@wallet/core/contract/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Payroll } from '../features/payroll/feature';
import type { Actor } from '../features/payroll/tables';
import { found, Refusal } from '../refusal';
import type { ServerSettings } from '../settings';
import type { Html } from './html';
import type { Viewer } from './parts';

export type PageSettings = Pick<
  ServerSettings,
  'secret' | 'https' | 'operator' | 'appUrl' | 'fundingInstructions'
>;

/** One request of a signed-in administrator. */
export interface Visit {
  request: FastifyRequest;
  reply: FastifyReply;
  actor: Actor;
  viewer: Viewer;
  payroll: Payroll;
  settings: PageSettings;
}

/** Pages by method and path under `/admin`. Each gives a page to show, or a reply that it sent itself. */
export type Pages = Record<`${'GET' | 'POST'} /${string}`, (visit: Visit) => Promise<Html | FastifyReply>>;

/** What was typed into a form that is shown again, and why. */
export interface Retry {
  form: string;
  values: Record<string, string | undefined>;
  message: string;
}

/** Reads a form or a query. The schema's messages are shown as they are. */
export function readInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.infer<Schema> {
  const result = schema.safeParse(input ?? {});
  if (!result.success) throw new Refusal('VALIDATION', result.error.issues[0]?.message);
  return result.data;
}

export function idIn({ params }: FastifyRequest): string {
  return found(z.object({ id: field.id }).safeParse(params).data).id;
}

export function pageIn({ query }: FastifyRequest): number {
  return readInput(z.object({ page: z.coerce.number().int().min(1).max(1_000_000).catch(1) }), query).page;
}

export function goTo(reply: FastifyReply, path: string): FastifyReply {
  return reply.redirect(`/admin${path}`, 303);
}

/** Runs a form's action. If it is refused, the form is shown again with the cause and what was typed. */
export async function orRetry(
  { request, reply }: Pick<Visit, 'request' | 'reply'>,
  form: string,
  showAgain: (retry: Retry) => Html | Promise<Html>,
  action: () => Promise<Html | FastifyReply>,
): Promise<Html | FastifyReply> {
  try {
    return await action();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    reply.code(error.status);
    const typed = Object.entries(request.body ?? {}).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    );
    return showAgain({ form, values: Object.fromEntries(typed), message: error.message });
  }
}

export function retryOf(retry: Retry | undefined, form: string): Partial<Retry> & Pick<Retry, 'values'> {
  return retry?.form === form ? retry : { values: {} };
}
