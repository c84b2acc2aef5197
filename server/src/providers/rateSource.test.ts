import { localServer, replyWith } from '@wallet/testkit/vitest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { ProviderClient } from './providerClient';
import { rateSource } from './rateSource';

const KEY = 'secret/key&1';

// The replies are shaped as in the docs of Fixer and of Open Exchange Rates.
const FIXER = `{"success":true,"timestamp":1767225600,"base":"EUR","date":"2026-01-01",
  "rates":{"EUR":1,"USD":1.086957,"MXN":19.565217,"VEF":false,"ZWL":null,"XXX":{}}}`;
const OPEN_EXCHANGE = `{"disclaimer":"…","license":"…","timestamp":1767225600,"base":"USD","rates":{"MXN":18.0001}}`;
const OVER_QUOTA = {
  success: false,
  error: { code: 104, info: `The monthly volume of ${KEY} has been reached.` },
};
const NOT_ALLOWED = { error: true, status: 429, message: 'not_allowed', description: KEY };

async function feedOf(firstAnswer, keyIn?: string) {
  const feed = { answer: firstAnswer, skippedMs: 0 };
  const { url, received } = await localServer((response, request) => feed.answer(response, request));
  const client = new ProviderClient('Rate source', { url: `${url}/latest?symbols=MXN`, apiKey: KEY, keyIn });
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => feed.skippedMs);
  onTestFinished(() => (clock.mockRestore(), client.close()));
  const source = rateSource(client);
  /** Whether the feed is asked after so many seconds more. */
  async function asksAfter(seconds: number) {
    feed.skippedMs += seconds * 1000;
    const before = received.length;
    await source.fetchRates().catch(() => undefined);
    return received.length > before;
  }
  return { feed, source, received, asksAfter };
}

describe('a commercial rate feed', () => {
  test.each([
    ['query:access_key', '&access_key=secret%2Fkey%261', {}],
    ['header:apikey', '', { apikey: KEY }],
    ['token', '', { authorization: `Token ${KEY}` }],
    [undefined, '', { authorization: `Bearer ${KEY}` }],
  ])('gets its key by %s, and nowhere else', async (keyIn, query, keyHeaders) => {
    const { source, received } = await feedOf(replyWith(OPEN_EXCHANGE), keyIn);
    expect((await source.fetchRates()).perBase).toEqual({ USD: '1', MXN: '18.0001' });
    const [{ path, headers }] = received;
    expect(path).toBe(`/latest?symbols=MXN${query}`);
    expect({ authorization: headers.authorization, apikey: headers.apikey }).toEqual(keyHeaders);
  });

  test('loses only the entries that are no numbers', async () => {
    const { source } = await feedOf(replyWith(FIXER));
    expect(await source.fetchRates()).toEqual({
      stampedAt: new Date('2026-01-01T00:00:00Z'),
      perBase: { EUR: '1', USD: '1.086957', MXN: '19.565217' },
    });
  });

  test.each([
    ['error 104', replyWith(OVER_QUOTA)],
    ['error 429', replyWith(NOT_ALLOWED)],
    ['status 429', replyWith(NOT_ALLOWED, 429)],
    ['status 401', replyWith({ error: true, status: 401, message: 'invalid_app_id' }, 401)],
  ])(
    'that answers %s is left alone, twice as long each time, until it serves again',
    async (cause, answer) => {
      const { feed, source, asksAfter } = await feedOf(answer);
      await expect(source.fetchRates()).rejects.toThrow(
        new RegExp(`^Rate source: fetching rates got ${cause}$`),
      );
      await expect(source.fetchRates()).rejects.toThrow(`backing off after ${cause}`);
      expect([await asksAfter(2), await asksAfter(3), await asksAfter(1)]).toEqual([true, false, true]);
      feed.answer = replyWith(FIXER);
      expect([await asksAfter(8), await asksAfter(0)]).toEqual([true, true]);
    },
  );

  test.each([
    ['90', 90],
    ['9999999', 3600],
    ['soon', 2],
  ])('is given a Retry-After of %s as %i s', async (retryAfter, seconds) => {
    const { asksAfter } = await feedOf((response) =>
      response.writeHead(429, { 'retry-after': retryAfter }).end(),
    );
    expect([await asksAfter(0), await asksAfter(seconds - 1), await asksAfter(1)]).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('that is merely down is asked again at once', async () => {
    const { asksAfter } = await feedOf(replyWith('', 503));
    expect([await asksAfter(0), await asksAfter(0)]).toEqual([true, true]);
  });
});
