import { setTimeout as sleep } from 'node:timers/promises';
import {
  atOnce,
  type Backstage,
  bodyOf,
  newPayer,
  type Payer,
  send,
  until,
  type User,
} from '@wallet/testkit';
import { timeMs, type Trouble, waitsDuring } from './figures';
import { startNetwork } from './network';
import { transfer, WAGES } from './site';

const SUBMISSIONS = 'POST /billers/payouts';
const IN_MEXICO = { phone: '+525512345678' };
/** Under a user's 600 calls a minute. */
const BILLS_EACH = 500;

async function newPayers(backstage: Backstage, count: number): Promise<Payer[]> {
  const payers: Payer[] = [];
  while (payers.length < count)
    payers.push(
      await newPayer(backstage, 'us-comed', String(1_000_000_000 + payers.length * 100), WAGES.usdMinor),
    );
  return payers;
}

async function payBills(payer: Payer, count: number): Promise<void> {
  for (let paid = 0; paid < count; paid += 1) await payer.pay(1_00, { allowDuplicate: true });
}

const slowLookUps: Trouble = {
  alone: true,
  async run(site, sized) {
    const network = await startNetwork(site);
    const server = await network.serve();
    const newUser = (): Promise<User> => server.backstage.newUser(WAGES);
    const [ana, luis] = [await newUser(), await newUser()];
    const flooders = [await newUser(), await newUser(), await newUser(), await newUser()];
    const acts = {
      'An approval': await site.tillFor(ana, server),
      "Another's transfer": transfer(luis, ana),
    };
    return waitsDuring(acts, 1000, () => {
      const slowUntilMs = performance.now() + 6000;
      network.interfere('POST /partner/users/lookup', (_response, pass) =>
        setTimeout(pass, performance.now() < slowUntilMs ? 1500 : 0),
      );
      // Spread over a second, or this process's own work in sending them would count as the server's.
      const flood = (user: User): Promise<unknown> =>
        atOnce(sized(520), (turn) =>
          sleep(2 * turn).then(() => user.attempt('POST /xborder/lookup', { body: IN_MEXICO })),
        );
      return Promise.all(flooders.map(flood));
    });
  },
};

const hangingNetwork: Trouble = {
  alone: true,
  async run(site, sized) {
    const network = await startNetwork(site);
    const { backstage } = await network.serve();
    await backstage.control('PUT /control/partner', { outcome: 'complete', delayMs: 0 });
    const sender = await newPayer(backstage, 'us-comed', undefined, WAGES.usdMinor);
    const { id: recipientId } = await sender.call('POST /xborder/lookup', { body: IN_MEXICO });
    async function sendToMexico(): Promise<void> {
      const body = { recipientId, amountMinor: 10_00, currency: 'USD' };
      const { id: quoteId } = await sender.call('POST /xborder/quote', { body });
      await sender.once((await sender.call('POST /xborder/send', { body: { quoteId } })).id, 'completed');
    }
    const slowestMs = async (): Promise<number> =>
      Math.max(await timeMs(sendToMexico), await timeMs(sendToMexico), await timeMs(sendToMexico));
    await sendToMexico();
    const calmMs = await slowestMs();

    const payers = await newPayers(backstage, Math.ceil(sized(20_000) / BILLS_EACH));
    network.interfere(SUBMISSIONS, () => undefined);
    await Promise.all(payers.map((payer) => payBills(payer, BILLS_EACH)));
    const what = `A transfer to Mexico beside ${await site.count(`payouts where stage <> 'ended'`)} bills, ms`;
    return [{ what, undisturbed: calmMs, troubled: await slowestMs(), must: 2 * calmMs + 500 }];
  },
};

const retryAfter: Trouble = {
  async run(site, sized) {
    const network = await startNetwork(site);
    const [payer] = (await newPayers((await network.serve()).backstage, 1)) as [Payer];
    let [calls, isRefusing] = [0, false];
    network.interfere(SUBMISSIONS, (response, pass) => {
      calls += 1;
      if (isRefusing) response.writeHead(429, { 'retry-after': '60' }).end();
      else pass();
    });
    const bills = sized(200);
    await payBills(payer, bills);
    await until('every bill is submitted', () => calls >= bills);
    const calmCalls = calls;

    [calls, isRefusing] = [0, true];
    await payBills(payer, 1);
    await until('the network has refused', () => calls > 0);
    await Promise.all([payBills(payer, bills - 1), sleep(10_000)]);
    return [
      { what: `Calls for ${bills} bills, within 10 s`, undisturbed: calmCalls, troubled: calls, must: 3 },
    ];
  },
};

const slowAnswer: Trouble = {
  async run(site) {
    const network = await startNetwork(site);
    const [{ backstage }] = await Promise.all([network.serve(), network.serve()]);
    const [payer] = (await newPayers(backstage, 1)) as [Payer];
    async function mostCallsAtOnce(delayMs: number): Promise<number> {
      let [open, most] = [0, 0];
      for (const start of [SUBMISSIONS, 'GET /billers/payouts']) {
        network.interfere(start, (response, pass) => {
          most = Math.max(most, (open += 1));
          response.once('close', () => (open -= 1));
          setTimeout(pass, delayMs);
        });
      }
      await payer.once((await payer.pay(1_00, { allowDuplicate: true })).id, 'completed');
      return most;
    }
    const what = 'Most calls at once for one bill, from two servers';
    return [{ what, undisturbed: await mostCallsAtOnce(0), troubled: await mostCallsAtOnce(4800), must: 1 }];
  },
};

const badBiller: Trouble = {
  async run(site) {
    const network = await startNetwork(site);
    const { url, apiKey } = site.deployment.options.providers.billers;
    const whole = await send(new URL(url).origin, { route: 'GET /billers/catalog', token: apiKey });
    const [first, ...rest] = bodyOf<{ items: object[] }>(whole).items;
    await network.serve();
    const calmCount = await site.count('billers where listed');

    await site.db.query('delete from billers');
    network.interfere('GET /billers/catalog', (response) =>
      response.end(JSON.stringify({ items: [{ ...first, minMinor: 'some' }, ...rest] })),
    );
    const { output } = await network.serve();
    const logged = output.filter((line) => line.includes('is left out')).length;
    const listed = String(await site.count('billers where listed'));
    return [
      { what: 'Billers listed', undisturbed: calmCount, troubled: listed, must: String(calmCount - 1) },
      { what: 'Lines logged about it', undisturbed: 0, troubled: String(logged), must: '1' },
    ];
  },
};

export const PROVIDERS: Record<string, Trouble> = {
  'slow-look-ups': slowLookUps,
  'hanging-network': hangingNetwork,
  'retry-after': retryAfter,
  'slow-answer': slowAnswer,
  'bad-biller': badBiller,
};
