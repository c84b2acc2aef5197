import { randomUUID } from 'node:crypto';
import { createServer } from '@wallet/server';
import { Backstage, send } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../clock';
import { checkedClock } from './checkedClock';

const scene = new Scene();

test.each([9 * DAY_MS, -2 * MINUTE_MS])(
  'a server whose clock is off by %i ms for a moment moves no money, runs no job and says why',
  async (offByMs) => {
    const ana = await scene.backstage.newUser({ usdMinor: 10_00 });
    const luis = await scene.backstage.newUser();
    const { db, mailer, log, settings } = scene.services.context;
    const told = { error: vi.fn(), info: vi.fn() };
    let skewMs = 20_000;
    const clock = await checkedClock(db, told, () => Date.now() + skewMs);
    const server = await createServer({ db, clock, mailer, log, settings });
    onTestFinished(() => server.close());
    const work = vi.fn(async () => undefined);
    const job = server.services.context.jobs.every(DAY_MS, 'test', work);
    const there = new Backstage(`http://127.0.0.1:${await server.listen()}`, '');
    const input = { key: randomUUID(), body: { to: luis.email, amountMinor: 1_00, currency: 'USD' } };

    skewMs = offByMs;
    work.mockClear();
    job.wake();
    expect(Math.abs(clock.now().getTime() - Date.now())).toBeLessThan(MINUTE_MS);
    const why = { status: 503, body: { message: expect.stringMatching(/clock is \d+ s (ahead of|behind)/) } };
    expect(await there.attempt(ana.token, 'POST /transfers', input)).toMatchObject(why);
    expect(await send(there.url, { route: 'GET /health' })).toMatchObject(why);
    expect((await there.attempt(ana.token, 'GET /accounts')).outcome).toBe('OK');
    expect(work).not.toHaveBeenCalled();
    expect(told.error).toHaveBeenCalledOnce();

    skewMs = 0;
    job.wake();
    expect(work).toHaveBeenCalled();
    await there.call(ana.token, 'POST /transfers', input);
    expect(await ana.balances()).toEqual({ USD: 9_00 });
  },
);
