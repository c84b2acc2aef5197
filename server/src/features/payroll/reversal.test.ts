import { runCli } from '@wallet/testkit';
import { onPostgres, Scene } from '@wallet/testkit/vitest';
import { describe, expect, it } from 'vitest';
import { addBusinessDays, addDays, atHour } from '../../calendar';
import { reverseWage } from './operator';
import { ApiEmployer } from './testing/apiEmployer';

const FILE = 'ID,Net\n101,900.00';

async function paid(scene: Scene) {
  const employer = await ApiEmployer.join(scene.sandbox, {
    withoutWallet: ['00102', '00103', '00104', 'A-205'],
  });
  await employer.post(FILE);
  const worker = employer.wallets.get('00101');
  return { employer, worker, wage: (await worker.transactions())[0] };
}

describe('taking a wage back', () => {
  const scene = new Scene();

  it('returns it to the funding in parts, tells the worker why, and frees the row only when all is back', async () => {
    const { employer, worker, wage } = await paid(scene);
    await reverseWage(scene.desk, wage.reference, 300_00n);
    const [reversal] = await worker.transactions();
    expect(reversal).toMatchObject({
      type: 'payroll',
      adjustment: 'wageReversal',
      correctsId: wage.id,
      amountMinor: 300_00,
    });
    expect((await worker.call('GET /messages')).items[0]).toMatchObject({
      kind: 'wageReversed',
      body: expect.stringContaining(scene.desk.reason),
    });
    expect(await employer.post(FILE)).toMatchObject({ code: 'DUPLICATE_RUN' });
    await expect(reverseWage(scene.desk, wage.id, 600_01n)).rejects.toThrow('Up to USD 600.00');
    await expect(reverseWage(scene.desk, reversal.id)).rejects.toThrow('not a wage');

    const raced = await Promise.allSettled([
      reverseWage(scene.desk, wage.id),
      reverseWage(scene.desk, wage.id),
    ]);
    expect(raced.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect([await employer.balances(), await employer.funding()]).toEqual([{}, 100_000_000n]);
    expect(await employer.post(FILE)).toMatchObject({ count: 1 });
  });

  it("takes no more than the main account's balance, and nothing after five business days", async () => {
    const { employer, worker, wage } = await paid(scene);
    const { id } = await worker.call('POST /sub-accounts', { body: { name: 'Rent', currency: 'USD' } });
    await worker.call('POST /sub-accounts/{id}/move', {
      params: { id },
      body: { direction: 'in', amountMinor: 800_00 },
    });
    await expect(reverseWage(scene.desk, wage.id)).rejects.toThrow('only USD 100.00');
    const end = atHour(addDays(addBusinessDays(employer.day(0), 5), 1), 0).getTime();
    scene.stopClockAt(end - 1);
    await reverseWage(scene.desk, wage.id, 1n);
    scene.stopClockAt(end);
    await expect(reverseWage(scene.desk, wage.id, 1n)).rejects.toThrow('five business days');
  });
});

onPostgres('wage reverse', () => {
  const scene = new Scene({ engine: 'postgres' });

  it('takes a reference, an amount and a reason', async () => {
    const { employer, wage } = await paid(scene);
    await runCli(['wage', 'reverse', wage.reference, '--amount', 'USD 100', '--reason', 'Overpaid'], {
      DATABASE_URL: scene.sandbox.storage.databaseUrl,
    });
    expect(await employer.balances()).toEqual({ '00101': 800_00 });
  });
});
