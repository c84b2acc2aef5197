import { newPayer, payeeAt } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { expect, it } from 'vitest';
import { addDays, atHour } from '../../calendar';
import { operatorDay } from '../../clock';

const scene = new Scene();

const idsFound = async (user, query) =>
  (await user.call('GET /transactions', { query })).items.map(({ id }) => id);
const send = (from, to, note?) =>
  from.call('POST /transfers', { body: { to: to.email, amountMinor: 1_00, currency: 'USD', note } });

it("finds a name, a note or a reference, whatever its case and accents, among the user's own rows", async () => {
  const ana = await scene.backstage.newUser({ usdMinor: 100_00 });
  const jose = await scene.backstage.newUser({ name: 'José Peña' });
  const party = await send(ana, jose, 'PIÑATA for Mamá');
  const rent = await send(ana, jose, '50% of rent');

  for (const [q, expected] of [
    ['jose', [rent, party]],
    ['mama piñata', [party]],
    ['JOSÉ rent', [rent]],
    ['%', [rent]],
    ['_', []],
    [`\u202a${party.reference.toLowerCase()}\u202c`, [party]],
    [party.id, [party]],
    ['nobody', []],
  ])
    expect(await idsFound(ana, { q }), q).toEqual(expected.map(({ id }) => id));
  expect(await idsFound(jose, { q: party.reference })).toEqual([]);
  expect(await idsFound(ana, { q: ' ' })).toHaveLength(3);

  const first = await ana.call('GET /transactions', { query: { q: 'jose', limit: 1 } });
  expect(await idsFound(ana, { q: 'jose', cursor: first.nextCursor })).toEqual([party.id]);
});

it("includes both days, by Chicago's midnights", async () => {
  const ana = await scene.backstage.newUser({ usdMinor: 100_00 });
  const luis = await scene.backstage.newUser();
  const day = addDays(operatorDay(scene.now()), 2);
  const midnight = atHour(addDays(day, 1), 0).getTime();
  scene.stopClockAt(midnight - 1);
  const late = await send(ana, luis);
  scene.stopClockAt(midnight);
  const early = await send(ana, luis);

  expect(await idsFound(ana, { from: day, to: day })).toEqual([late.id]);
  expect(await idsFound(ana, { from: addDays(day, 1), to: '9999-12-31' })).toEqual([early.id]);
  expect(await idsFound(ana, { to: day, type: 'p2p_out' })).toEqual([late.id]);
});

it("gives what was refunded, and the payments to a payee's account even after it was saved anew", async () => {
  const ana = await newPayer(scene.backstage);
  const cancelled = await ana.payAndHold(100_00);
  await ana.cancel(cancelled);
  await ana.once(cancelled, 'failed');
  await scene.backstage.control('PUT /control/bills', { outcome: 'complete' });
  const paid = await ana.once((await ana.pay(200_00)).id, 'completed');
  expect(await idsFound(ana, { refunded: true })).toEqual([cancelled]);

  await ana.call('DELETE /payees/{id}', { params: { id: ana.payee.id } });
  const again = await ana.call('POST /payees', { body: payeeAt('mx-sacmex') });
  const other = await ana.call('POST /payees', { body: payeeAt('mx-cfe') });
  const relative = await newPayer(scene.backstage);
  expect(await idsFound(ana, { payeeId: again.id })).toEqual([paid.id, cancelled]);
  expect(await idsFound(ana, { payeeId: other.id })).toEqual([]);
  expect(await idsFound(ana, { payeeId: relative.payee.id })).toEqual([]);
});
