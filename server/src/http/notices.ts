import type { FastifyInstance } from 'fastify';
import type { Services } from '../features/services';
import { HOOK_PATHS, payoutState } from '../providers/protocol';
import { hasValidSignature } from '../providers/signatures';
import { Refusal } from '../refusal';
import { checked } from './checkInput';

/** Takes the payout networks' signed notices. A notice is acknowledged only once it is committed. */
export function notices(
  scope: FastifyInstance,
  { services }: { services: Services },
  done: () => void,
): void {
  const parseJson = scope.getDefaultJsonParser('error', 'error');
  const { providers } = services.context.settings;

  for (const network of ['billers', 'partner'] as const) {
    void scope.register((route, _options, registered) => {
      route.removeAllContentTypeParsers();
      route.addContentTypeParser('*', { parseAs: 'string' }, (request, text: string, parsed) => {
        if (hasValidSignature(providers[network].signingSecret, text, request.headers))
          void parseJson(request, text, parsed);
        else parsed(new Refusal('UNAUTHORIZED', 'The signature is missing, wrong or stale.'));
      });
      route.post(HOOK_PATHS[network], async (request) => {
        await services.payouts.takeNotice(network, checked(payoutState, request.body, 'body'));
        return {};
      });
      registered();
    });
  }
  done();
}
