import { expect, test } from 'vitest';
import { addDays } from '../../calendar';
import { HOUR_MS } from '../../clock';
import { PlanScene } from './testing/planScene';

const scene = new PlanScene();

const chicago = new Intl.DateTimeFormat('sv', {
  timeZone: 'America/Chicago',
  dateStyle: 'short',
  hour12: false,
});
const chicagoHour = new Intl.DateTimeFormat('en', {
  timeZone: 'America/Chicago',
  hour: '2-digit',
  hourCycle: 'h23',
});
const whenOf = ({ createdAt }) =>
  `${chicago.format(new Date(createdAt))} ${chicagoHour.format(new Date(createdAt))}`;

/**
 * The bill's due date, autopay's day as counted on a calendar, the month's last day, and what happens. The years are
 * far off because the clock only moves forward.
 */
const MONTHS = [
  ['2059-01-22', '2059-01-16', '2059-01-31', 'a holiday'],
  ['2059-02-23', '2059-02-18', '2059-02-28', 'a slow biller'],
  ['2059-03-20', '2059-03-17', '2059-03-31', 'the due date moves'],
  ['2059-04-24', '2059-04-21', '2059-04-30', 'a sibling pays'],
  ['2059-05-28', '2059-05-22', '2059-05-31', 'short funds'],
  ['2059-06-24', '2059-06-18', '2059-06-30', 'rates are down'],
  ['2059-07-24', '2059-07-21', '2059-07-31', 'a return'],
  ['2059-08-25', '2059-08-20', '2059-08-31', 'an outage'],
  ['2059-09-24', '2059-09-19', '2059-09-30', 'above the maximum'],
  ['2059-10-24', '2059-10-21', '2059-10-31', 'a restart while it waits'],
  ['2059-11-28', '2059-11-24', '2059-11-30', 'a holiday'],
  ['2059-12-26', '2059-12-22', '2059-12-31', 'a holiday'],
  ['2060-01-23', '2060-01-20', '2060-01-31', 'a slow biller'],
  ['2060-02-24', '2060-02-19', '2060-02-29', 'nothing'],
];

test(
  'over 14 months each bill is paid once and in time, or the user is told why not',
  { timeout: 280_000 },
  async () => {
    await scene.goTo('2059-01-02');
    await scene.sandbox.anotherServer();
    const [ana, luis] = [await scene.planner(2000_00), await scene.planner(100_00)];
    const [light, cable] = [
      await ana.addPayee('mx-cfe', undefined, 'Mamá'),
      await ana.addPayee('us-xfinity'),
    ];
    const hisLight = await luis.samePayee(light);
    await scene.bill(light, 0);

    const savings = await ana.subAccount('Savings');
    const autopay = await ana.autopay(light, 900_00);
    const monthly = await ana.schedule(cable, 45_00, '2059-01-31', true);

    const move = (direction, amountMinor) =>
      ana.user.call('POST /sub-accounts/{id}/move', {
        params: { id: savings },
        body: { direction, amountMinor },
      });
    const restart = () => scene.sandbox.restart().then(() => scene.sandbox.anotherServer());
    const expected = [];

    for (const [index, [dueDate, payDay, lastDay, event]] of MONTHS.entries()) {
      const amountMinor = (event === 'above the maximum' ? 950_00 : 600_00) + index * 7_00;
      const lagging = ['a slow biller', 'a sibling pays'].includes(event);
      await scene.bill(
        light,
        amountMinor,
        event === 'the due date moves' ? addDays(dueDate, 6) : dueDate,
        lagging,
      );
      await scene.goTo(addDays(payDay, -8));
      if (event === 'the due date moves') await scene.bill(light, amountMinor, dueDate);
      if (event === 'a sibling pays') {
        const body = { payeeId: hisLight.id, accountId: luis.main, amountMinor };
        const { id: quoteId } = await luis.user.call('POST /bills/quote', { body });
        await luis.user.call('POST /bills/pay', { body: { ...body, quoteId } });
      }
      await scene.goTo(payDay, 8);

      const savedMinor = event === 'short funds' ? (await ana.user.balances()).USD - 5_00 : 0;
      if (savedMinor) await move('in', savedMinor);
      if (event === 'rates are down') await scene.rates({ down: true });
      if (event === 'an outage') await restart();
      await scene.goTo(event === 'an outage' ? addDays(payDay, 1) : payDay);
      if (event === 'a restart while it waits') await restart();
      await scene.letRateHold();

      if (event === 'rates are down') {
        await scene.advance(3 * HOUR_MS);
        await scene.rates({ down: false });
        await scene.letRateHold();
      }
      if (savedMinor) {
        await scene.goTo(addDays(payDay, 1));
        await move('out', savedMinor);
        await scene.letRateHold();
      }
      if (event === 'a return') {
        const [{ id }] = await ana.user.transactions('bill');
        await scene.backstage.control(`POST /control/payments/${id}/return`);
        await expect
          .poll(async () => (await ana.user.receipt(id)).status, { timeout: 30_000 })
          .toBe('reversed');
      }
      if (event === 'a sibling pays') await scene.bill(light, 0);

      const paidAt = {
        'short funds': `${addDays(payDay, 1)} 09`,
        'an outage': `${addDays(payDay, 1)} 09`,
        'rates are down': `${payDay} 12`,
      };
      if (!['a sibling pays', 'above the maximum'].includes(event))
        expected.push([
          paidAt[event] ?? `${payDay} 09`,
          amountMinor,
          event === 'a return' ? 'reversed' : 'completed',
          dueDate,
        ]);
      await scene.goTo(lastDay, 8);
      await scene.goTo(lastDay);
    }

    const paid = (await ana.runs(autopay)).flatMap(({ transaction }) => transaction ?? []);
    expect(paid.map((each) => [whenOf(each), each.counterAmountMinor, each.status])).toEqual(
      expected.map((row) => row.slice(0, 3)),
    );
    expect(paid.filter(({ dateAvailable }, index) => dateAvailable > expected[index][3])).toEqual([]);
    const cablePaid = (await ana.runs(monthly)).map(({ transaction }) => transaction);
    expect(cablePaid.map(whenOf)).toEqual(MONTHS.map(([, , lastDay]) => `${lastDay} 09`));

    expect(
      (await ana.told('planBlocked')).map(({ createdAt, body }) => [createdAt.slice(0, 7), body]),
    ).toEqual([
      ['2059-04', expect.stringContaining('may already be paid')],
      ['2059-05', expect.stringContaining('short')],
      ['2059-06', expect.stringContaining('exchange rate')],
      ['2059-09', expect.stringContaining('above your maximum')],
    ]);
    expect(await ana.told('paymentFailed')).toHaveLength(1);
    // Messages are kept for 13 months, so the first month's two are left out.
    const done = (await ana.told('planDone')).filter(({ createdAt }) => createdAt >= '2059-02');
    expect(done).toHaveLength(expected.length + MONTHS.length - 2);

    // The network took Ana's payments and her brother's one, and no other.
    expect(await scene.backstage.payments()).toHaveLength(expected.length + MONTHS.length + 1);
    const spentMinor = expected
      .filter(([, , status]) => status === 'completed')
      .reduce((sum, [, amountMinor]) => sum + Math.ceil((amountMinor * 100) / 1782), MONTHS.length * 45_00);
    expect(await ana.user.balances()).toEqual({ USD: 2000_00 - spentMinor, Savings: 0 });
  },
);
