import { currencyCode } from '@wallet/core/contract';
import { readRatio } from '@wallet/core/rates';
import { parse } from 'lossless-json';
import { z } from 'zod';
import { type ProviderClient, QUICK_TIMEOUT_MS } from './providerClient';
import { BackOff } from './rateSourceBackOff';
import { ProviderError, type RateFeed, type RateSource } from './types';

/** The key or the quota was refused, so asking again at once would only use up more. */
const REFUSING_STATUSES = [401, 403, 429];

function isOne(text: unknown): boolean {
  const ratio = typeof text === 'string' ? readRatio(text) : undefined;
  return ratio !== undefined && ratio.numerator === ratio.denominator;
}

const rateFeed = z
  .object({
    success: z.literal(true).optional(),
    base: currencyCode,
    timestamp: z.string().regex(/^\d{1,11}(\.\d+)?$/),
    // An entry that is no number, such as `false` for a withdrawn currency, costs only that currency.
    rates: z.record(z.string(), z.unknown()),
  })
  .refine(({ base, rates }) => isOne(rates[base] ?? '1'))
  .transform(({ base, timestamp, rates }): RateFeed => {
    const listed = Object.entries(rates).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    );
    return {
      stampedAt: new Date(Number(timestamp) * 1000),
      perBase: { ...Object.fromEntries(listed), [base]: '1' },
    };
  });

/** Only a short number is repeated from an error, since its text may quote the key. */
const errorCode = z
  .string()
  .regex(/^\d{1,4}$/)
  .catch('unknown');

/** An error inside a 200: Fixer's form, then that of Open Exchange Rates. */
const feedError = z.union([
  z
    .object({ success: z.literal(false), error: z.object({ code: errorCode }).catch({ code: 'unknown' }) })
    .transform(({ error }) => ({ errorCode: error.code })),
  z.object({ error: z.literal(true), status: errorCode }).transform(({ status }) => ({ errorCode: status })),
]);

export function rateSource(client: ProviderClient): RateSource {
  const backOff = new BackOff();
  return {
    async fetchRates() {
      backOff.requireOver();
      const reply = await client.ask({
        purpose: 'fetching rates',
        method: 'GET',
        reply: z.union([feedError, rateFeed]),
        timeoutMs: QUICK_TIMEOUT_MS,
        // Each number stays the text that the feed wrote, so no rate becomes a float.
        readJson: (text) => parse(text, null, (number) => number),
        onStatus(status) {
          if (REFUSING_STATUSES.includes(status)) backOff.start(`status ${status}`);
        },
      });
      if ('errorCode' in reply) {
        backOff.start(`error ${reply.errorCode}`);
        throw new ProviderError(`Rate source: fetching rates got error ${reply.errorCode}`);
      }
      backOff.reset();
      return reply;
    },
  };
}
