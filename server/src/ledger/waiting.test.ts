import { randomUUID } from 'node:crypto';
import { atOnce, send, signedCall, startRelay, tally, until } from '@wallet/testkit';
import { onPostgres, Scene, scratchSandbox, scratchStorage } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test } from 'vitest';
import { HOOK_PATHS } from '../providers/protocol';

const transfer = (from, to) =>
  from.attempt('POST /transfers', { body: { to: to.email, amountMinor: 1_00, currency: 'USD' } });

onPostgres('waiting for a wallet', () => {
  const scene = new Scene({ engine: 'postgres' });
  const newUser = () => scene.backstage.newUser({ usdMinor: 50_00 });

  async function tillOf(user) {
    const { issuerRef } = await user.call('GET /card');
    const { signingSecret } = scene.services.context.settings.providers.issuer;
    return async () => {
      const question = { reference: randomUUID(), issuerRef, amountMinor: 1_00, merchant: 'Shop' };
      return (await send(scene.sandbox.url, signedCall(HOOK_PATHS.purchaseQuestion, signingSecret, question)))
        .body;
    };
  }

  test("senders to a busy wallet do not hold their own meanwhile, and nobody's turn depends on theirs", async () => {
    const [busy, briefly, bystander] = await atOnce(3, newUser);
    const senders = await atOnce(4, newUser);
    const tills = await Promise.all(senders.map(tillOf));
    const holder = await scene.sandbox.storage.open();
    onTestFinished(() => holder.close());
    const holding = (user, meanwhile) =>
      holder.transaction((tx) =>
        tx.query('select from users where id = $1 for no key update', [user.id]).then(meanwhile),
      );
    const queuing = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

    let sent, later;
    await holding(busy, async () => {
      sent = Promise.all(senders.map((sender) => transfer(sender, busy)));
      await until('some queue for the wallet', async () => (await holder.query(queuing)).length === 2);
      for (const approve of tills) expect(await approve()).toEqual({ approved: true });
      await holding(briefly, async () => {
        later = transfer(bystander, briefly);
        await bystander.balances();
      });
      expect((await later).outcome).toBe('OK');
    });
    expect(tally(await sent)).toEqual({ OK: 4 });
  });

  test('a transaction that its server has left open is ended, and its wallet goes to the next', async () => {
    const user = await newUser();
    const approve = await tillOf(user);
    const frozen = scene.db.transaction(async (tx) => {
      await tx.query('select from users where id = $1 for no key update', [user.id]);
      expect(await approve()).toEqual({ approved: true });
    });
    await expect(frozen).rejects.toThrow('The database is unavailable');
  });

  test('a card is approved while every other connection is taken', async () => {
    const approve = await tillOf(await newUser());
    let answer;
    const taken = atOnce(40, () =>
      scene.db
        .transaction(async (tx) => {
          while (!answer) await tx.query('select pg_sleep(0.05)');
        })
        .catch(() => undefined),
    );
    expect((answer = await approve())).toEqual({ approved: true });
    await taken;
  });

  test('a transfer whose commit is never answered is made once, and answered', async () => {
    const storage = await scratchStorage('employers', 'postgres');
    const relay = await startRelay(storage.databaseUrl);
    onTestFinished(() => relay.close());
    const { backstage } = await scratchSandbox({ storage: { ...storage, databaseUrl: relay.url } });
    const [ana, luis] = [await backstage.newUser({ usdMinor: 5_00 }), await backstage.newUser()];
    const silenced = relay.silenceOn('p2p_out', { afterPassing: true });
    expect((await transfer(ana, luis)).outcome).toBe('OK');
    await silenced;
    expect([await ana.balances(), await luis.balances()]).toEqual([{ USD: 4_00 }, { USD: 1_00 }]);
  });
});
