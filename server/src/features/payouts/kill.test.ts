import { Backstage, newPayer, startSandboxProcess } from '@wallet/testkit';
import { onBothEngines, PATIENTLY, scratchStorage } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test } from 'vitest';

onBothEngines('a sandbox that is killed', (engine) => {
  test(
    'after the commit or the submission neither pays twice nor leaves a bill pending',
    { timeout: 180_000 },
    async () => {
      const [storage, backstage] = [await scratchStorage('employers', engine), new Backstage('', '')];
      let running = await startSandboxProcess(storage, backstage);
      onTestFinished(() => running.kill());
      const payer = await newPayer(backstage, 'us-comed');
      const behave = (behaviour) => backstage.control('PUT /control/bills', behaviour);

      const acknowledged = await payer.payAndHold(10_00);
      // The reply is lost, so the server does not know that this one was submitted.
      await behave({ outcome: 'silent', delayMs: 3_600_000 });
      const { id: submitted } = await payer.pay(20_00);
      await expect.poll(() => backstage.payments(submitted), PATIENTLY).toHaveLength(1);
      await behave({ outcome: 'down' });
      const { id: committed } = await payer.pay(30_00);
      await running.kill();

      running = await startSandboxProcess(storage, backstage);
      const read = async (route) => (await backstage.call(payer.token, route)).items;
      const bills = async () =>
        Object.fromEntries(
          (await read('GET /transactions'))
            .filter(({ type }) => type === 'bill')
            .map(({ id, status }) => [id, status]),
        );
      expect(await bills()).toEqual({
        [acknowledged]: 'pending',
        [submitted]: 'pending',
        [committed]: 'pending',
      });

      await backstage.control('PUT /control/bills', { outcome: 'complete', delayMs: 0 });
      await backstage.control(`POST /control/payments/${acknowledged}/reject`);
      await backstage.control(`POST /control/payments/${submitted}/complete`);
      // The killed server's claim and the back-off run on real time.
      await expect
        .poll(bills, { ...PATIENTLY, timeout: 60_000, interval: 250 })
        .toEqual({ [acknowledged]: 'failed', [submitted]: 'completed', [committed]: 'completed' });
      expect((await backstage.control('GET /control/payments')).items).toMatchObject([
        { reference: committed, amountMinor: 30_00, status: 'completed' },
        { reference: submitted, amountMinor: 20_00, status: 'completed' },
        { reference: acknowledged, amountMinor: 10_00, status: 'rejected' },
      ]);
      expect(await read('GET /accounts')).toMatchObject([{ balanceMinor: 50_00 }]);
    },
  );
});
