import { localServer, replyWith, type Responder } from '@wallet/testkit/vitest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { connectProviders } from './connect';
import { ProviderError, type Providers } from './types';

const API_KEY = 'secret-key';
const ACCOUNT = '123456789012';
const PHONE = '+525512345678';
const order = {
  reference: 'r1',
  amountMinor: 50_000,
  currency: 'MXN',
  destination: { billerId: 'mx-cfe', accountNumber: ACCOUNT },
};

async function connectTo(answer: Responder, path = '') {
  const { url, received } = await localServer(answer);
  const access = { url: url + path, apiKey: API_KEY, signingSecret: '' };
  const providers = connectProviders({ rates: access, billers: access, partner: access, issuer: access });
  onTestFinished(() => providers.close());
  return { ...providers, received };
}

function callEverything({ rates, billers, partner, issuer }: Providers) {
  return Promise.allSettled([
    rates.fetchRates(),
    billers.catalog(),
    billers.amountDue('mx-cfe', ACCOUNT),
    billers.submit(order),
    billers.poll('r1'),
    billers.cancel('r1'),
    partner.findUser(PHONE),
    issuer.linkCard('holder'),
    issuer.revealCard('card'),
  ]);
}

describe('a faulty provider', () => {
  const faults: Record<string, Responder> = {
    'never answers': () => undefined,
    'drips its reply for ever': (response) => {
      const drip = setInterval(() => response.write(' '), 100);
      response.on('close', () => clearInterval(drip));
    },
    'drops the connection': (response) => response.destroy(),
    'stops in mid-reply': (response) =>
      response.writeHead(200, { 'content-length': 99 }).write('{"ref', () => response.destroy()),
    'answers with a page': replyWith('<html>Welcome</html>'),
    'answers with nothing': replyWith(''),
    'answers with null': replyWith('null'),
    'answers with another shape': replyWith({ ok: true }),
    'quotes the request in an error': (response, request) =>
      response.writeHead(500).end(JSON.stringify(request)),
    'quotes the request as a success': (response, { body, headers }) =>
      response.end(headers.authorization + body),
    redirects: (response) => response.writeHead(302, { location: '/elsewhere' }).end(),
    'is behind a proxy that answers 404': replyWith('<h1>Not Found</h1>', 404),
    'is behind a gateway that answers 404 in JSON': replyWith({ code: 'NOT_FOUND' }, 404),
    'says rejected under an error status': replyWith({ reference: 'r1', status: 'rejected' }, 503),
    'makes up a status': replyWith({ reference: 'r1', status: 'failed' }),
    'answers about another reference': replyWith({ reference: 'r2', status: 'rejected' }),
    'does not know another reference': replyWith({ code: 'UNKNOWN_REFERENCE', reference: 'r2' }, 404),
  };

  it.each(Object.entries(faults))(
    'that %s fails every call, with nothing private said',
    async (_, answer) => {
      for (const outcome of await callEverything(await connectTo(answer))) {
        expect(outcome).toEqual({ status: 'rejected', reason: expect.any(ProviderError) });
        const { message, cause } = (outcome as PromiseRejectedResult).reason;
        expect(message).not.toMatch(new RegExp(`${API_KEY}|${ACCOUNT}|${PHONE.slice(3)}`));
        expect(cause).toBeUndefined();
      }
    },
  );

  it('is cut off past 8 MB, even if the reply would be valid', async () => {
    const reply = JSON.stringify({ reference: 'r1', status: 'completed' }).padEnd(8 * 1024 * 1024 + 1);
    const { billers } = await connectTo(replyWith(reply));
    await expect(billers.poll('r1')).rejects.toThrow(/EXCEEDED_MAX_SIZE/);
  });
});

describe('requests', () => {
  it('carry the key in a header, and account numbers and phones only in bodies', async () => {
    const providers = await connectTo(replyWith({}), '/v1/');
    await callEverything(providers);
    expect(providers.received.map(({ path }) => path).sort()).toEqual([
      '/v1/',
      '/v1/amount-due',
      '/v1/cards',
      '/v1/cards/card/number',
      '/v1/catalog',
      '/v1/payouts',
      '/v1/payouts/r1',
      '/v1/payouts/r1/cancel',
      '/v1/users/lookup',
    ]);
    for (const { headers } of providers.received) expect(headers.authorization).toBe(`Bearer ${API_KEY}`);
  });

  it('keep a reference inside its path segment', async () => {
    const reference = 'a/b?c d';
    const { billers, received } = await connectTo(replyWith({ reference, status: 'pending' }));
    await billers.poll(reference);
    expect(received[0].path).toBe('/payouts/a%2Fb%3Fc%20d');
  });
});

describe('the rate feed', () => {
  const feed = (rates: string, base = 'EUR') =>
    replyWith(`{"base":"${base}","timestamp":1767225600,"rates":${rates}}`);

  it('is read digit for digit from its address, with a base that is not listed', async () => {
    const listed = '{"USD":1.08695652173913043478,"MXN":"19.50","BTC":1.1e-5,"XXX":null,"CAD":-1}';
    const { rates, received } = await connectTo(feed(listed), '/latest.json?app_id=1');
    expect(await rates.fetchRates()).toEqual({
      stampedAt: new Date('2026-01-01T00:00:00Z'),
      perBase: { EUR: '1', USD: '1.08695652173913043478', MXN: '19.50', BTC: '1.1e-5', CAD: '-1' },
    });
    expect(received[0].path).toBe('/latest.json?app_id=1');
  });

  it('may list its base', async () => {
    const { rates } = await connectTo(feed('{"USD":1.000,"MXN":18}', 'USD'));
    expect((await rates.fetchRates()).perBase).toEqual({ USD: '1', MXN: '18' });
  });

  it.each([
    ['a base that is not worth 1', feed('{"EUR":0.92,"USD":1}')],
    ['two rates for one currency', feed('{"MXN":18,"MXN":19}')],
    ['rates in a list', feed('[18]')],
    ['no timestamp', replyWith({ base: 'USD', rates: { MXN: 18 } })],
    ['a timestamp in milliseconds', replyWith({ base: 'USD', timestamp: 1767225600000, rates: { MXN: 18 } })],
  ])('is refused with %s', async (_, answer) => {
    const { rates } = await connectTo(answer);
    await expect(rates.fetchRates()).rejects.toThrow(ProviderError);
  });
});
