import { fork } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { connectProviders } from '@wallet/server/providers';
import { replyWith, scratchFolder } from '@wallet/testkit/vitest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { Store } from './store';
import { billOrder, CFE, connectedStandIn } from './testing/connectedStandIn';

describe('rates', () => {
  it('can be set, added, dropped and taken down', async () => {
    const { rates, control } = await connectedStandIn();
    expect((await rates.fetchRates()).perBase).toEqual({
      USD: '1',
      MXN: '18.00',
      EUR: '0.92',
      CAD: '1.36',
      GBP: '0.79',
    });
    await control('PUT /rates', { rates: { MXN: '17.00', JPY: '150', EUR: null, CAD: '0' } });
    expect((await rates.fetchRates()).perBase).toEqual({
      USD: '1',
      MXN: '17.00',
      JPY: '150',
      CAD: '0',
      GBP: '0.79',
    });
    await control('PUT /rates', { down: true });
    await expect(rates.fetchRates()).rejects.toThrow('status 503');
  });

  it('wander within 0.3%, stamped by the moved clock', async () => {
    const { rates, control } = await connectedStandIn();
    await control('PUT /rates', { drift: true });
    const seen = new Set<string>();
    for (let hours = 1; hours <= 30; hours++) {
      const earliest = Date.now() + hours * 3_600_000 - 1_000;
      await control('POST /clock', { advanceSeconds: 3_600 });
      const { perBase, stampedAt } = await rates.fetchRates();
      expect(stampedAt.getTime()).toBeGreaterThanOrEqual(earliest);
      expect(perBase.MXN >= '17.94600000' && perBase.MXN <= '18.05400000').toBe(true);
      seen.add(perBase.MXN);
    }
    expect(seen.size).toBeGreaterThan(20);
  });
});

it('lists mail newest first with its code, and shows it as text in the console', async () => {
  const { standIn, control } = await connectedStandIn();
  await standIn.mailer.send({ to: 'ana@example.com', subject: 'Code', text: 'Your code is 01234567.' });
  await standIn.mailer.send({ to: 'luis@example.com', subject: '<b>Bill</b>', text: 'Account 123456789012' });
  await standIn.mailer.send({ to: 'ana@example.com', subject: 'Code', text: '76543210' });
  expect(await control('GET /mail?to=Ana@example.com')).toMatchObject({
    items: [{ code: '76543210' }, { code: '01234567' }],
  });
  expect(await control('GET /mail?to=luis@example.com')).not.toHaveProperty('items.0.code');
  const page = await (await fetch(standIn.url)).text();
  expect(page).toContain('76543210');
  expect(page).toContain('&#60;b&#62;Bill');
});

describe('refuses', () => {
  it.each([{ origin: 'https://site.example' }, { origin: 'null' }, { host: 'site.example' }])(
    'a control call with %j',
    async (headers) => {
      const { control, rates } = await connectedStandIn();
      expect((await control('PUT /rates', { down: true }, headers)).httpStatus).toBe(403);
      expect((await control('GET /mail', undefined, headers)).httpStatus).toBe(403);
      expect((await rates.fetchRates()).perBase.MXN).toBe('18.00');
    },
  );

  it.each([
    ['PUT /rates', { rates: { MXN: '17,00' } }, 400],
    ['PUT /rates', { rates: { USD: '2' } }, 400],
    ['PUT /bills', { outcome: 'explode' }, 400],
    ['PUT /due', { ...CFE, accountNumber: '1', amountMinor: 100 }, 400],
    ['POST /clock', { advanceSeconds: -1 }, 400],
    ['POST /clock', { advanceSeconds: 1e300 }, 409],
    ['POST /payments/none/complete', undefined, 404],
  ])('%s with %j', async (call, body, httpStatus) => {
    const { control } = await connectedStandIn();
    expect(await control(call, body)).toMatchObject({ httpStatus, message: expect.any(String) });
  });

  it("another provider's key", async () => {
    const { providers: settings } = (await connectedStandIn()).standIn;
    const providers = connectProviders({
      ...settings,
      billers: { ...settings.billers, apiKey: settings.partner.apiKey },
    });
    onTestFinished(() => providers.close());
    await expect(providers.billers.catalog()).rejects.toThrow('status 401');
  });
});

describe('saved state', () => {
  it('survives a restart, with the notices that were still owed', async () => {
    const stateDir = scratchFolder();
    const before = await connectedStandIn({ stateDir, wallet: replyWith({}, 503) });
    await before.control('PUT /rates', { rates: { MXN: '17.00' } });
    await before.control('POST /clock', { advanceSeconds: 86_400 });
    await before.control('PUT /bills', { outcome: 'hold' });
    await before.control('PUT /due', { ...CFE, amountMinor: 32_000 });
    await before.standIn.mailer.send({ to: 'ana@example.com', subject: 'Code', text: '01234567' });
    const card = await before.issuer.linkCard('ana');
    await before.billers.submit(billOrder('paid'));
    await before.control('POST /payments/paid/complete');
    await before.billers.cancel('unseen');
    await before.stop();

    const earliest = Date.now() + 86_400_000;
    const { rates, billers, control, standIn, notices } = await connectedStandIn({ stateDir });
    expect(standIn.clock.now().getTime()).toBeGreaterThanOrEqual(earliest);
    expect((await rates.fetchRates()).perBase.MXN).toBe('17.00');
    expect((await billers.amountDue(CFE.billerId, CFE.accountNumber))?.amountMinor).toBe(22_000);
    expect((await billers.submit(billOrder('unseen'))).status).toBe('cancelled');
    expect(await control('GET /cards')).toMatchObject({ items: [card] });
    expect(await control('GET /mail')).toMatchObject({ items: [{ code: '01234567' }] });
    await vi.waitFor(
      () => expect(notices()).toMatchObject([{ reference: 'paid', status: 'completed' }]),
      20_000,
    );
  });

  it('survives a kill, and pending payments still complete', async () => {
    const stateDir = scratchFolder();
    const child = fork(new URL('testing/standInProcess.ts', import.meta.url), [stateDir], {
      execArgv: ['--import', 'tsx'],
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    const [{ providers: settings }] = await once(child, 'message');
    const providers = connectProviders(settings);
    const references = Array.from({ length: 50 }, (_, index) => `bill-${index}`);
    await Promise.all(references.map((reference) => providers.billers.submit(billOrder(reference))));
    child.kill('SIGKILL');
    await Promise.all([once(child, 'exit'), providers.close()]);

    const { notices } = await connectedStandIn({ stateDir });
    const completions = references.map((reference) =>
      expect.objectContaining({ reference, status: 'completed' }),
    );
    await vi.waitFor(() => expect(notices()).toEqual(expect.arrayContaining(completions)), 20_000);
  });

  it('loses only the line that a kill cut short, and does not grow without end', () => {
    const folder = scratchFolder();
    const journal = join(folder, 'standin.jsonl');
    const reopened = (use: (store: Store) => void) => {
      const store = new Store(folder);
      use(store);
      store.close();
    };
    reopened((store) => store.table('rows').save('first', 1));
    appendFileSync(journal, '\n["rows","torn",{"amou');
    reopened((store) => store.table('rows').save('second', 2));
    reopened((store) => {
      for (let count = 1; count <= 25_000; count++) store.table('rows').save('count', count);
    });
    reopened((store) =>
      expect(Object.fromEntries(store.table('rows').rows)).toEqual({ first: 1, second: 2, count: 25_000 }),
    );
    expect(readFileSync(journal, 'utf8').split('\n').length).toBeLessThan(11_000);
  });
});
