import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import cases from '../test-data/conversions.json';
import {
  changeText,
  crossRate,
  priceExchange,
  rateFromText,
  rateText,
  readRate,
  readRatio,
  roughRateText,
  shortRateText,
  worthAtMid,
} from './rates';

const seeded = { seed: 20270106, numRuns: 2000 };
const held = fc.record({
  code: fc.constant('XXX'),
  decimals: fc.constantFrom(0, 2, 3),
  perUsd: fc.bigInt(5_000_000n, 200_000_000_000n).map((scaled) => readRatio(rateText(scaled))),
});
const pairOf = (from, to) => ({ from, to, midRate: crossRate(from.perUsd, to.perUsd) });
const amount = fc.bigInt(1n, 10n ** 12n);

describe('pricing', () => {
  it.each(cases)('$from to $to, $amountMinor fixed on the $side side', (example) => {
    const currency = (code) => ({ code, decimals: 2, perUsd: readRatio(example.perUsd[code] ?? '1') });
    const pair = pairOf(currency(example.from), currency(example.to));
    expect(priceExchange(pair, example.side, BigInt(example.amountMinor))).toEqual({
      midRate: rateFromText(example.midRate),
      clientRate: rateFromText(example.clientRate),
      debitMinor: BigInt(example.debitMinor),
      creditMinor: BigInt(example.creditMinor),
      spreadMinor: BigInt(example.spreadMinor),
    });
  });

  it('gives a biller exactly the typed amount and counts the rest as spread', () => {
    const pair = { from: { decimals: 2 }, to: { decimals: 2 }, midRate: rateFromText('18.00000000') };
    expect(priceExchange(pair, 'exactTo', 50000n)).toMatchObject({
      debitMinor: 2806n,
      creditMinor: 50000n,
      spreadMinor: 508n,
    });
  });

  it('never gains money on a round trip through any currencies', () => {
    fc.assert(
      fc.property(held, fc.array(held, { minLength: 1, maxLength: 5 }), amount, (home, stops, start) => {
        let [at, holding] = [home, start];
        for (const next of [...stops, home]) {
          holding = priceExchange(pairOf(at, next), 'from', holding).creditMinor;
          at = next;
        }
        expect(holding).toBeLessThan(start);
      }),
      seeded,
    );
  });

  it('debits the smallest amount that covers a target', () => {
    fc.assert(
      fc.property(held, held, amount, (from, to, target) => {
        const pair = pairOf(from, to);
        const { debitMinor, creditMinor, spreadMinor } = priceExchange(pair, 'to', target);
        expect(creditMinor).toBeGreaterThanOrEqual(target);
        expect(spreadMinor).toBeGreaterThanOrEqual(0n);
        expect(priceExchange(pair, 'from', debitMinor - 1n).creditMinor).toBeLessThan(target);
      }),
      seeded,
    );
  });

  it('rounds worth up for caps and down for totals', () => {
    const pair = { from: { decimals: 2 }, to: { decimals: 2 }, midRate: rateFromText('0.05555556') };
    expect([worthAtMid(100n, pair, 'down'), worthAtMid(100n, pair, 'up')]).toEqual([5n, 6n]);
  });
});

describe('rate text', () => {
  it('reads exponents exactly', () => {
    expect(readRatio('1.5e-3')).toEqual({ numerator: 15n, denominator: 10000n });
    expect(readRatio('2E+2')).toEqual({ numerator: 200n, denominator: 1n });
  });

  it.each(['0', '0.00', '-18', 'NaN', '', '1e999'])('refuses %j', (text) => {
    expect(readRatio(text)).toBeUndefined();
  });

  it.each([
    ['18.00000000', '18.00'],
    ['0.05500000', '0.055'],
    ['0.85010869', '0.85010869'],
    ['100.10000000', '100.10'],
  ])('shortens %s to %s', (text, short) => {
    expect(shortRateText(text)).toBe(short);
  });
});

describe('rates for people', () => {
  it('are cut for a glance, never rounded up', () => {
    const rates = ['17.82999999', '0.05499999', '1234.56780000', '0.91080000'];
    expect(rates.map(roughRateText)).toEqual(['17.82', '0.05499', '1234.56', '0.9108']);
  });

  it('are compared to a tenth of a percent', () => {
    expect([1782n, 1740n, 1761n].map((rate) => changeText(rate, 1761n))).toEqual(['1.2%', '1.2%', '0.0%']);
  });

  it('are read as typed', () => {
    expect(['18', ' 18.1', '.055', '18.'].map(readRate)).toEqual([
      18_00000000n,
      18_10000000n,
      5500000n,
      18_00000000n,
    ]);
    for (const text of ['', '.', '0', '-1', '1e3', '1,800', '1.123456789'])
      expect(readRate(text)).toBeUndefined();
  });
});
