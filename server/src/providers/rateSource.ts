import { currencyCode } from '@wallet/core/contract';
import { readRatio } from '@wallet/core/rates';
import { parse } from 'lossless-json';
import { z } from 'zod';
import { type ProviderClient, QUICK_TIMEOUT_MS } from './providerClient';
import type { RateFeed, RateSource } from './types';

function isOne(text: string): boolean {
  const ratio = readRatio(text);
  return ratio !== undefined && ratio.numerator === ratio.denominator;
}

const rateFeed = z
  .object({
    base: currencyCode,
    timestamp: z.string().regex(/^\d{1,11}(\.\d+)?$/),
    rates: z.record(z.string(), z.string().nullable()),
  })
  .refine(({ base, rates }) => isOne(rates[base] ?? '1'))
  .transform(({ base, timestamp, rates }): RateFeed => {
    const listed = Object.entries(rates).filter((entry): entry is [string, string] => entry[1] !== null);
    return {
      stampedAt: new Date(Number(timestamp) * 1000),
      perBase: { ...Object.fromEntries(listed), [base]: '1' },
    };
  });

export function rateSource(client: ProviderClient): RateSource {
  return {
    fetchRates: () =>
      client.ask({
        purpose: 'fetching rates',
        method: 'GET',
        reply: rateFeed,
        timeoutMs: QUICK_TIMEOUT_MS,
        // Each number stays the text that the feed wrote, so no rate becomes a float.
        readJson: (text) => parse(text, null, (number) => number),
      }),
  };
}
