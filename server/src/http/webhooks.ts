import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import type { Services } from '../features/services';
import { HOOK_PATHS, payoutState, purchaseEvent, purchaseQuestion } from '../providers/protocol';
import { hasValidSignature } from '../providers/signatures';
import type { NotifyingProviderAccess } from '../providers/types';
import { Refusal } from '../refusal';
import { checked } from './checkInput';

/** Takes the providers' signed calls. Each is answered only once what it did is committed. */
export function webhooks(
  scope: FastifyInstance,
  { services }: { services: Services },
  done: () => void,
): void {
  const {
    payouts,
    cards: { purchases },
  } = services;
  const { billers, partner, issuer } = services.context.settings.providers;
  const parseJson = scope.getDefaultJsonParser('error', 'error');

  function hook<Schema extends z.ZodType>(
    path: string,
    { signingSecret }: NotifyingProviderAccess,
    schema: Schema,
    take: (body: z.output<Schema>) => Promise<object | void>,
  ): void {
    void scope.register((route, _options, registered) => {
      route.removeAllContentTypeParsers();
      route.addContentTypeParser('*', { parseAs: 'string' }, (request, text: string, parsed) => {
        if (hasValidSignature(signingSecret, text, request.headers)) void parseJson(request, text, parsed);
        else parsed(new Refusal('UNAUTHORIZED', 'The signature is missing, wrong or stale.'));
      });
      route.post(path, async (request) => (await take(checked(schema, request.body, 'body'))) ?? {});
      registered();
    });
  }

  hook(HOOK_PATHS.billers, billers, payoutState, (report) => payouts.lifecycle.takeNotice('billers', report));
  hook(HOOK_PATHS.partner, partner, payoutState, (report) => payouts.lifecycle.takeNotice('partner', report));
  hook(HOOK_PATHS.purchaseQuestion, issuer, purchaseQuestion, (question) => purchases.answer(question));
  hook(HOOK_PATHS.purchaseEvent, issuer, purchaseEvent, (event) => purchases.takeEvent(event));
  done();
}
