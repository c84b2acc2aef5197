import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { scratchDatabase } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { simulate } from './simulate';

const SLOW_MACHINE = { timeout: 900_000 };

/** What the run must meet, or it would pass without having shown much. */
const MUST_MEET = [
  ...[
    'sent twice at once',
    'hung up on',
    'reply looked up',
    'two keys raced',
    'old key repeated',
    'session ended',
    'discarded before it arrived',
    'discarded too late',
  ],
  ...[
    'network paid, and its reply was lost',
    'cancel after a lost reply',
    'stray notice',
    'xborder: from pesos',
    'debt collected',
  ],
  ...['completed', 'rejected', 'returned', 'cancelled'].flatMap((end) => [
    `bill: pending, then ${end}`,
    `xborder: pending, then ${end}`,
  ]),
  'bill: completed, then returned',
  ...[
    'within its hold',
    'above its hold',
    'in parts',
    'after its release',
    'with no hold',
    "at the operator's cost",
  ].map((shape) => `purchase: settled ${shape}`),
  ...['voided', 'hold expired', 'refunded', 'refunded while owed', 'event repeated', 'declined, frozen'].map(
    (step) => `purchase: ${step}`,
  ),
  ...['autopay', 'scheduledBill', 'targetRate', 'payday'].flatMap((kind) =>
    ['set up', 'edited', 'paused', 'skipped', 'ended'].map((step) => `${kind}: ${step}`),
  ),
  ...['autopay: made bill', 'scheduledBill: made bill', 'payday: made fx', 'payday: made internal'],
  ...['targetRate: made fx', 'targetRate: told', 'autopay: resumed', 'payday: resumed'],
  ...['case: bill credited', 'case: card credited', 'case: written off', 'case: found a lost return'],
  ...[
    'payout: returned after a credit',
    'purchase: refunded after a credit',
    'purchase: declined, wallet held',
  ],
  ...['wage: credited as scheduled', 'wage: sent back to the funding', 'wage: skipped, disputed'],
  ...['claim: keep', 'claim: release', 'claim: allow'],
  ...Object.entries({
    'POST /admin/api/imports/{id}/cancel': ['OK', 'NOT_CANCELLABLE'],
    'wage reverse': ['OK', 'INSUFFICIENT_FUNDS'],
    'user release': ['OK'],
    'user close': ['OK', 'PAYMENTS_PENDING'],
    'POST /admin/api/imports/{id}/commit': ['OK', 'DUPLICATE_RUN'],
    'POST /fx/quote': ['RATES_UNAVAILABLE'],
    'POST /fx/confirm': ['OK', 'QUOTE_EXPIRED', 'QUOTE_USED', 'INSUFFICIENT_FUNDS'],
    'POST /bills/pay': ['OK', 'DUPLICATE_PAYMENT', 'WALLET_HELD'],
    'POST /bills/{id}/cancel': ['OK', 'NOT_CANCELLABLE'],
    'POST /transfers': ['OK', 'P2P_BLOCKED', 'LIMIT dailyCap'],
    'POST /requests/{id}/pay': ['OK', 'REQUEST_CLOSED'],
    'POST /xborder/send': ['OK', 'LIMIT dailyCap'],
    'POST /sub-accounts/{id}/move': ['OK'],
    'DELETE /sub-accounts/{id}': ['OK', 'BALANCE_NOT_ZERO'],
    'PATCH /payees/{id}': ['OK'],
    'POST /card/replace': ['OK'],
  }).flatMap(([route, outcomes]) => outcomes.map((outcome) => `${route}: ${outcome}`)),
];

test('3,000 operations agree with the model', SLOW_MACHINE, async () => {
  const plan = { seed: '287', operations: 3000, groups: 14, roundLength: 15 };
  const { counts } = await simulate(await scratchDatabase('migrated'), plan);
  expect(MUST_MEET.filter((event) => !counts[event])).toEqual([]);
});

test('150 operations on embedded agree with the model', SLOW_MACHINE, async () => {
  const plan = { seed: 'embedded', operations: 150, groups: 3, roundLength: 10 };
  expect(
    (await simulate(await scratchDatabase('migrated', 'embedded'), plan)).operations,
  ).toBeGreaterThanOrEqual(150);
});

test('a cent that appears in a balance is noticed', SLOW_MACHINE, async () => {
  const db = await scratchDatabase('migrated');
  await db.transaction((tx) =>
    tx.script(`
      create function add_a_cent() returns trigger language plpgsql as
        $$ begin new.balance_minor := new.balance_minor + 1; return new; end $$;
      create trigger fault before insert on accounts for each row when (new.kind = 'main' and new.currency <> 'USD')
        execute function add_a_cent()`),
  );
  const plan = { seed: 'fault', operations: 600, groups: 4, roundLength: 10 };
  await expect(simulate(db, plan)).rejects.toThrow('left the model');
});

test('the model imports nothing of the product', () => {
  const folder = path.join(import.meta.dirname, 'model');
  const sources = readdirSync(folder).map((name) => readFileSync(path.join(folder, name), 'utf8'));
  const imports = new Set(sources.join().match(/(?<=from ')[^']+/g));
  expect([...imports].filter((source) => !source.startsWith('./'))).toEqual(['../../support/random']);
});
