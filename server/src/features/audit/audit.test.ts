import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { payWaterBill } from '@wallet/testkit';
import { eventually, onBothEngines, plantFaults, Scene } from '@wallet/testkit/vitest';
import { beforeAll, expect, test } from 'vitest';
import { AUDIT_CHECKS } from './audit';

const one = (which) => `(select id from transactions where ${which} order by id desc limit 1)`;
const alter = (which, changes) => `update transactions set ${changes} where id = ${one(which)}`;
const lineOf = (which, changes, line) =>
  `update postings set ${changes} where ${line} and entry_id in (
     select entry_id from postings where transaction_id = ${one(which)})`;
const shift = (from, to, currency, amountMinor = 1) =>
  `insert into postings (entry_id, line, house, employer_id, currency, amount_minor, created_at)
   select entry, line, house, case house when 'employer_funding' then (select id from employers where code = 'OTHER') end,
     '${currency}', minor, now()
   from gen_random_uuid() as entry,
     (values (0, '${from}', -${amountMinor}), (1, '${to}', ${amountMinor})) as lines (line, house, minor)`;

const FAILED_BILL = `type = 'bill' and status = 'failed'`;
const WALLET_LINES = 'transaction matches its wallet lines';
const HOUSE_LINES = 'entry has the house lines of its transactions';

const PLANTED = [
  ['currency sums to zero', lineOf(`type = 'fx'`, 'amount_minor = amount_minor + 1', `house = 'spread'`)],
  ['entry sums to zero', lineOf(`type = 'internal'`, 'entry_id = gen_random_uuid()', 'line = 0')],
  ['balance equals its postings', `update accounts set balance_minor = balance_minor + 1 where kind = 'sub'`],
  ['money in flight equals pending payouts', shift('in_flight', 'paid_out', 'MXN')],
  ['money paid out equals completed and written-off payouts', shift('write_offs', 'paid_out', 'MXN')],
  ['card holds equal pending purchases', shift('card_holds', 'card_settled', 'USD')],
  ['card settlements equal purchases less refunds', shift('card_settled', 'fees', 'USD')],
  ['funding is not negative', shift('employer_funding', 'bank', 'USD', 100_000_000_01)],
  ['wages come from their employer', alter(`type = 'payroll'`, 'counterparty_id = gen_random_uuid()')],
  ...['payroll', 'card', 'p2p_out', 'p2p_in', 'xborder', 'fx', 'bill', 'internal'].map((type) => [
    WALLET_LINES,
    alter(`type = '${type}'`, 'amount_minor = amount_minor + 1'),
  ]),
  [WALLET_LINES, alter(`type = 'p2p_in'`, `currency = 'MXN'`)],
  [WALLET_LINES, alter(`type = 'p2p_in'`, 'user_id = counterparty_id')],
  [WALLET_LINES, alter(`type = 'xborder'`, 'fee_minor = 0')],
  [WALLET_LINES, 'update card_purchases set released_minor = 0'],
  [WALLET_LINES, alter(`type = 'bill' and status = 'completed'`, `status = 'reversed'`)],
  [WALLET_LINES, alter(FAILED_BILL, `status = 'completed'`)],
  [WALLET_LINES, `delete from postings where transaction_id = ${one(FAILED_BILL)}`],
  [HOUSE_LINES, lineOf(`type = 'xborder'`, `house = 'spread'`, `house = 'fees'`)],
  [HOUSE_LINES, lineOf(FAILED_BILL, `house = 'exchange'`, `house = 'spread'`)],
  [HOUSE_LINES, shift('exchange', 'spread', 'MXN')],
  [HOUSE_LINES, shift('fees', 'bank', 'USD')],
  ['status fits the type', alter(`type = 'p2p_out'`, `status = 'pending'`)],
  [
    'receipt shows the refund that was made',
    alter(FAILED_BILL, `details = jsonb_set(details::jsonb, '{refund,amountMinor}', '1')`),
  ],
  ['exchange follows its rate', alter(`type = 'fx'`, 'rate = rate + 0.01')],
  ['exchange follows its rate', alter(`type = 'xborder'`, 'rate = rate - 0.01')],
  ['payout matches its transaction', `update payouts set stage = 'ended'`],
  ['payout matches its transaction', `delete from payouts where id = ${one(FAILED_BILL)}`],
  ['paid request matches its transfer', 'update money_requests set amount_minor = amount_minor + 1'],
];

test('a fault is planted for every check, here or in its feature', () => {
  const features = path.dirname(import.meta.dirname);
  const planting = readdirSync(features, { recursive: true })
    .filter((name) => name.endsWith('.test.ts'))
    .map((name) => readFileSync(path.join(features, name), 'utf8'))
    .filter((source) => source.includes('plantFaults('))
    .join();
  expect(AUDIT_CHECKS.map(([name]) => name).filter((name) => !planting.includes(name))).toEqual([]);
});

onBothEngines('the audit', (engine) => {
  const scene = new Scene({ engine });

  async function payBills(user) {
    const { backstage } = scene;
    for (const [steps, status] of [
      [[], 'pending'],
      [['complete'], 'completed'],
      [['reject'], 'failed'],
      [['complete', 'return'], 'reversed'],
    ]) {
      const id = await payWaterBill(user);
      for (const step of steps)
        await eventually(() => backstage.control(`POST /control/payments/${id}/${step}`));
      await eventually(async () =>
        expect(await user.call('GET /transactions/{id}', { params: { id } })).toMatchObject({ status }),
      );
    }
  }

  async function shop(user) {
    const { backstage } = scene;
    const { issuerRef } = await user.call('GET /card');
    for (const steps of [
      [],
      [['void']],
      [['settle']],
      [
        ['settle', 7_00],
        ['refund', 2_00],
      ],
    ]) {
      const purchase = { issuerRef, amountMinor: 10_00, merchant: 'Corner store' };
      const { reference } = await backstage.control('POST /control/purchases', purchase);
      for (const [step, amountMinor] of steps)
        await backstage.control(`POST /control/purchases/${reference}/${step}`, { amountMinor });
    }
    await eventually(async () => expect(await user.transactions('card')).toHaveLength(5));
  }

  beforeAll(async () => {
    const { backstage } = scene;
    const [ana, luis] = [await backstage.newUser({ usdMinor: 500_00 }), await backstage.newUser()];
    const post = (user, path, body, params?) => user.call(`POST ${path}`, { body, params });
    await backstage.control('PUT /control/bills', { outcome: 'hold' });
    await backstage.control('PUT /control/partner', { outcome: 'complete', delayMs: 0 });
    await Promise.all([payBills(ana), shop(ana)]);

    await ana.confirm(await ana.quote(33_33));
    const { id } = await post(ana, '/sub-accounts', { name: 'Rent', currency: 'USD' });
    await post(ana, '/sub-accounts/{id}/move', { direction: 'in', amountMinor: 20_00 }, { id });
    const request = await post(luis, '/requests', { to: ana.email, amountMinor: 25_00, currency: 'USD' });
    await post(ana, '/requests/{id}/pay', {}, { id: request.id });
    const { id: recipientId } = await post(ana, '/xborder/lookup', { phone: '+525512345678' });
    const quote = await post(ana, '/xborder/quote', { recipientId, amountMinor: 500_00, currency: 'MXN' });
    await post(ana, '/xborder/send', { quoteId: quote.id });
    await eventually(async () => expect((await ana.transactions('xborder'))[0].status).toBe('completed'));
  });

  plantFaults(scene, PLANTED);
});
