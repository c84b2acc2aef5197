import { expect, test } from 'vitest';
import { addDays } from '../../calendar';
import { PlanScene } from './testing/planScene';

const scene = new PlanScene();

/** Every other week: the wage in cents, and the mid rate in centavos. */
const PAYDAYS = [
  [912_43n, 1800n],
  [887_19n, 1785n],
  [1040_01n, 1811n],
  [912_43n, 1795n],
  [640_55n, 1768n],
  [1203_99n, 1802n],
  [912_43n, 1790n],
];
const TARGET = { afterPayday: 1, usdMinor: 200_00n, midRate: 1845n };

const pesosFor = (usdMinor, midRate) => (usdMinor * midRate * 99n) / 10_000n;
const setRate = (midRate) => scene.rates({ rates: { MXN: String(midRate).replace(/\d\d$/, '.$&') } });

test(
  'for three months with the app closed, wages set rent aside and buy the pesos that pay the bills',
  { timeout: 200_000 },
  async () => {
    const ana = await scene.planner(10_00);
    const { creditAccountId: pesos } = (await ana.user.confirm(await ana.user.quote(10_00))).body;
    const family = [
      await ana.addPayee('mx-cfe', undefined, 'Mamá'),
      await ana.addPayee('mx-sacmex', undefined, 'Mamá'),
    ];
    await ana.make({ kind: 'payday', toAccountId: await ana.subAccount('Rent'), percent: 35 });
    await ana.make({ kind: 'payday', toAccountId: pesos, amountMinor: 40_00 });
    for (const payee of family) {
      await scene.bill(payee, 0);
      await ana.autopay(payee, 1200_00, pesos);
    }
    const body = {
      fromAccountId: ana.main,
      toAccountId: pesos,
      targetRate: '18.20',
      amountMinor: Number(TARGET.usdMinor),
    };
    const target = await ana.make({ kind: 'targetRate', ...body });

    const sums = { USD: 0n, MXN: 178_20n, Rent: 0n };
    const first = scene.inDays(1);
    for (const [index, [wageMinor, midRate]] of PAYDAYS.entries()) {
      const payDate = addDays(first, 14 * index);
      await setRate(midRate);
      await scene.goTo(payDate, 5);
      await ana.earn(Number(wageMinor));
      await scene.letRateHold();
      const rentMinor = (wageMinor * 35n) / 100n;
      sums.Rent += rentMinor;
      sums.USD += wageMinor - rentMinor - 40_00n;
      sums.MXN += pesosFor(40_00n, midRate);

      // The first bills are more than the pesos held, so one of them waits for the next payday.
      if (index % 2 === 0 && index < 6)
        for (const [place, payee] of family.entries()) {
          const amountMinor = 520_50 + 110_00 * place + 13_00 * index;
          await scene.bill(payee, amountMinor, addDays(payDate, 15 + place));
          sums.MXN -= BigInt(amountMinor);
        }
      await scene.goTo(addDays(payDate, 12));

      // The rate is high twice, and the target fills the first time.
      if (index === TARGET.afterPayday || index === TARGET.afterPayday + 1) {
        await setRate(TARGET.midRate);
        await scene.letRateHold();
      }
    }
    sums.USD -= TARGET.usdMinor;
    sums.MXN += pesosFor(TARGET.usdMinor, TARGET.midRate);

    expect(await ana.user.balances()).toEqual({
      USD: Number(sums.USD),
      MXN: Number(sums.MXN),
      Rent: Number(sums.Rent),
    });
    expect(await ana.outcomes(target)).toEqual(['paid']);
    expect((await scene.backstage.payments()).map(({ status }) => status)).toEqual(
      Array(6).fill('completed'),
    );
    expect(await ana.told('planDone')).toHaveLength(2 * PAYDAYS.length + 6 + 1);
  },
);
