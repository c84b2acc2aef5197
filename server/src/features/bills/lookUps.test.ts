import { until } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../clock';
import { groupBy } from '../../db/table';
import { nextLookUp } from './lookUpRecords';
import { billPayer, untilBillsAreQuiet } from './testing/billPayer';

test('daily look-ups are spread over the day, and a failed one is tried again within an hour', () => {
  const now = new Date('2027-01-04T18:00:00Z');
  const hoursUntil = (lookup) =>
    Array.from({ length: 2400 }, (_, n) => Math.ceil((nextLookUp(`cfe:${n}`, lookup, now) - now) / HOUR_MS));
  const perHour = groupBy(hoursUntil('known'), (hours) => hours);
  expect(new Set(perHour.keys())).toEqual(new Set(Array.from({ length: 24 }, (_, hour) => hour + 1)));
  expect(Math.max(...[...perHour.values()].map(({ length }) => length))).toBeLessThan(150);
  expect(new Set(hoursUntil('failed'))).toEqual(new Set([1]));
});

const scene = new Scene();

function watchLookUps() {
  const spy = vi.spyOn(scene.services.context.providers.billers, 'amountDue');
  onTestFinished(() => spy.mockRestore());
  return {
    spy,
    callsFor: ({ payee }) => spy.mock.calls.filter(([, number]) => number === payee.accountNumber).length,
  };
}

async function pass(milliseconds) {
  await scene.backstage.advance(milliseconds);
  await untilBillsAreQuiet(scene);
}

test('one look-up a day serves all who pay an account, until the last removes it', async () => {
  const sister = await billPayer(scene);
  const brother = await billPayer(scene, sister.payee.accountNumber);
  await brother.payAndHold(10_00);
  const { callsFor } = watchLookUps();
  await sister.owes(120_00);
  await sister.call('GET /bills/summary');
  expect([(await sister.remembered()).leftMinor, callsFor(sister)]).toEqual([100_00, 0]);

  await pass(DAY_MS);
  expect(await sister.remembered()).toMatchObject({ leftMinor: 120_00, onItsWayMinor: 0 });
  expect([(await brother.remembered()).leftMinor, callsFor(sister)]).toEqual([110_00, 1]);

  for (const payer of [sister, brother]) await payer.call('DELETE /payees/{id}', { params: payer.payee });
  await pass(DAY_MS);
  const afterRemoving = callsFor(sister);
  await pass(DAY_MS);
  expect(callsFor(sister)).toBe(afterRemoving);
});

test('a payee is looked up within an hour after a payment ends, and after a look-up failed', async () => {
  const payer = await billPayer(scene);
  await payer.payInFull(60_00);
  await scene.backstage.control('PUT /control/bills', { outcome: 'down' });
  await pass(HOUR_MS);
  expect((await payer.remembered()).lookup).toBe('failed');
  await scene.backstage.control('PUT /control/bills', { outcome: 'complete' });
  await pass(HOUR_MS);
  expect((await payer.remembered()).due.amountMinor).toBe(40_00);
});

test("one user's look-ups at a hanging network hold up nobody else's", async () => {
  const [greedy, other] = [await billPayer(scene), await billPayer(scene)];
  let answer;
  const hanging = new Promise((resolve) => (answer = resolve));
  const { spy, callsFor } = watchLookUps();
  spy.mockImplementation(async (_, number) => (number === greedy.payee.accountNumber ? hanging : undefined));

  const target = { billerAccount: `us-comed:${greedy.payee.accountNumber}` };
  const flood = Array.from({ length: 520 }, () => scene.services.bills.lookUps.forUser(greedy.id, target));
  await until('the first are under way', () => callsFor(greedy) > 0);
  expect((await other.lookUp()).lookup).toBe('unknown');
  expect(callsFor(greedy)).toBe(4);
  answer(undefined);
  expect((await Promise.all(flood)).filter((asked) => asked).length).toBeLessThanOrEqual(104);
});
