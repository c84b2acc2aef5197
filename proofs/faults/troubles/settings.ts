import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, later, operatorDay } from '@wallet/server/basics';
import { newPayer, send, until } from '@wallet/testkit';
import type { Trouble } from './figures';
import { type Server, statusOf } from './site';

/** Longer than the jobs for card holds and plans take to come round. */
const AHEAD_FOR_MS = 3000;

const clockJump: Trouble = {
  async run(site) {
    const server = await site.serve({
      NODE_OPTIONS: `--import=${new URL('jumpingClock.js', import.meta.url)}`,
    });
    const [ana, luis] = [await newPayer(server.backstage, 'us-comed'), await server.backstage.newUser()];
    await (
      await site.tillFor(ana, server)
    )();
    const date = operatorDay(later(new Date(), 5 * DAY_MS));
    await ana.call('POST /plans', {
      body: { kind: 'scheduledBill', ...ana.order, amountMinor: 20_00, date },
    });
    const body = { to: luis.email, amountMinor: 1_00, currency: 'USD' };
    const sendOne = async (): Promise<string> => (await ana.attempt('POST /transfers', { body })).outcome;
    const state = async (): Promise<string> =>
      `${await site.count('card_purchases where hold_ends_at is not null')}, ${await site.count('plan_runs')}`;
    const jump = async (status: string): Promise<void> => {
      process.kill(server.pid, 'SIGUSR2');
      await until('the clock has jumped', async () => (await statusOf(server.url, '/health')) === status, {
        withinMs: 10_000,
      });
    };
    const [calmOutcome, calmState] = [await sendOne(), await state()];

    await jump('503');
    const { outcome, body: refusal } = await ana.attempt('POST /transfers', { body });
    await Promise.all([luis.balances(), sleep(AHEAD_FOR_MS)]);
    await jump('200');
    const saysWhy = [refusal.message, server.output.join()].every((text) =>
      text?.includes('ahead of the database'),
    );
    const shut = await site.count(`throttles where resets_at > now() + interval '2 days'`);
    return [
      { what: 'A transfer meanwhile', undisturbed: calmOutcome, troubled: outcome, must: 'UNAVAILABLE' },
      {
        what: 'The reply and the log say why',
        undisturbed: 'false',
        troubled: String(saysWhy),
        must: 'true',
      },
      {
        what: 'Card holds, and runs of plans',
        undisturbed: calmState,
        troubled: await state(),
        must: calmState,
      },
      { what: 'Limits shut for days', undisturbed: 0, troubled: shut, must: 0 },
      { what: 'A transfer afterwards', undisturbed: calmOutcome, troubled: await sendOne(), must: 'OK' },
    ];
  },
};

const proxyHops: Trouble = {
  async run(site) {
    /** How many limits two users behind one proxy are counted against. */
    async function limitsOn({ url }: Server): Promise<string> {
      await site.db.query('delete from throttles');
      for (const address of ['192.0.2.1', '192.0.2.2']) {
        const body = { email: `${address}@example.com` };
        await send(url, { route: 'POST /auth/request', body, headers: { 'x-forwarded-for': address } });
      }
      return String(await site.count(`throttles where key ~ ':[0-9.]+$'`));
    }
    const unset = await site.serve({ HTTPS: 'true' }).then(
      () => 'starts',
      (error: Error) => (error.message.includes('PROXY_HOPS is missing') ? 'refused by name' : error.message),
    );
    const [right, wrong] = await Promise.all([
      site.serve({ PROXY_HOPS: '1' }),
      site.serve({ PROXY_HOPS: '0' }),
    ]);
    const limits = { undisturbed: await limitsOn(right), troubled: await limitsOn(wrong) };
    const warned = ({ output }: Server): string => String(output.join().includes('PROXY_HOPS is 0'));
    return [
      { what: 'Unset, behind HTTPS', undisturbed: 'starts', troubled: unset, must: 'refused by name' },
      { what: 'Set to 0: limits for two users', ...limits },
      { what: 'Set to 0: the log warns', undisturbed: warned(right), troubled: warned(wrong), must: 'true' },
    ];
  },
};

export const SETTINGS: Record<string, Trouble> = { 'clock-jump': clockJump, 'proxy-hops': proxyHops };
