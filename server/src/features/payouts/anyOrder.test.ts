import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { defaultEngine, newPayer } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { ProviderError } from '../../providers/types';
import { PayoutLifecycle } from './lifecycle';
import { ScriptedNetwork } from './testing/scriptedNetwork';

const AMOUNT_MINOR = 1_00;
const STATUS_IN_WALLET = {
  completed: 'completed',
  rejected: 'failed',
  cancelled: 'failed',
  returned: 'reversed',
};

const which = fc.nat(5);
const anyStep = fc.oneof(
  { weight: 2, arbitrary: fc.constant(['work']) },
  { weight: 1, arbitrary: fc.constant(['cancel']) },
  { weight: 5, arbitrary: fc.tuple(fc.constantFrom('arrive', 'arrive', 'answer', 'timeOut'), which) },
  {
    weight: 3,
    arbitrary: fc.tuple(fc.constant('settle'), fc.constantFrom('completed', 'rejected', 'returned')),
  },
  { weight: 3, arbitrary: fc.tuple(fc.constant('notify'), which, which) },
);

describe('notices, polls and a cancel in any order', () => {
  const scene = new Scene();
  let payer;
  beforeAll(async () => {
    payer = await newPayer(scene.backstage, 'us-comed');
    await scene.backstage.payWages(payer, 500_00);
    await scene.services.context.jobs.stop();
  });

  /** Pays a bill, and gives the steps that can befall it. Each ends when all work is done or waits on the network. */
  async function stage() {
    const { context } = scene.services;
    const { id } = await payer.pay(AMOUNT_MINOR, { allowDuplicate: true });
    const network = new ScriptedNetwork(id);
    const [work, faults] = [[], []];
    let running = 0;
    const inBackground = (_name, task) => {
      running += 1;
      void task
        .catch((error) => error instanceof ProviderError || faults.push(error))
        .then(() => (running -= 1));
    };
    const billers = {
      submit: ({ reference }) => network.call('submit', reference),
      poll: (reference) => network.call('poll', reference),
      cancel: (reference) => network.call('cancel', reference),
    };
    const jobs = { inBackground, every: (_everyMs, _name, job) => work.push(job) && { wake() {} } };
    const lifecycle = new PayoutLifecycle({ ...context, jobs, providers: { billers } });

    const pick = (list, index) => list[index % list.length];
    const onExchange = (action) => (index) =>
      network.exchanges.length > 0 && network[action](pick(network.exchanges, index));
    const actions = {
      async work() {
        await context.db.query('update payouts set next_attempt_at = now() where id = $1', [id]);
        await Promise.all(work.map((claim) => claim()));
      },
      cancel() {
        const idempotency = { key: randomUUID(), fingerprint: 'cancel' };
        inBackground('cancel', lifecycle.cancel({ actorId: payer.id, payoutId: id, idempotency }));
      },
      arrive: onExchange('arrive'),
      answer: onExchange('answer'),
      timeOut: onExchange('timeOut'),
      settle: (status) => network.settle(status),
      notify: (...indexes) =>
        network.status &&
        Promise.all(indexes.map((index) => lifecycle.takeNotice('billers', pick(network.history, index)))),
    };

    async function take([action, ...args]) {
      await actions[action](...args);
      while (running > network.callersWaiting) await sleep(1);
      expect(faults).toEqual([]);
    }
    const standing = async () =>
      (
        await context.db.query(
          `select status, details->>'failureReason' as reason, stage,
             array(select amount_minor::integer from postings where transaction_id = $1 order by 1) as moved,
             (select count(*)::integer from payout_conflicts where payout_id = $1) as conflicts
           from transactions join payouts using (id) where id = $1`,
          [id],
        )
      )[0];
    return { id, network, take, standing };
  }

  /** Takes the steps, lets the network behave from then on, and gives how the bill ended. */
  async function play(steps) {
    const { id, network, take, standing } = await stage();
    for (const step of steps) {
      await take(step);
      const mayBePaid = [undefined, 'pending', 'completed'].includes(network.status);
      if (mayBePaid) expect((await standing()).moved).toEqual([-AMOUNT_MINOR]);
    }

    // One round to submit, and one to poll.
    for (let round = 0; round < 2; round += 1) {
      await take(['work']);
      for (let index = 0; index < network.exchanges.length; index += 1) await take(['answer', index]);
      await take(['settle', 'completed']);
    }
    // Only a return after completion is not asked about until a day later.
    if (network.status === 'returned') await take(['notify', network.history.length - 1]);

    const end = await standing();
    expect(end).toMatchObject({
      status: STATUS_IN_WALLET[network.status],
      stage: 'ended',
      moved: network.status === 'completed' ? [-AMOUNT_MINOR] : [-AMOUNT_MINOR, AMOUNT_MINOR],
      conflicts: 0,
    });
    expect(end.reason === 'CANCELLED').toBe(network.status === 'cancelled');
    expect([...network.referencesSeen]).toEqual([id]);
    return network.status;
  }

  test('a cancel that overtakes the submission is final', async () => {
    expect(await play([['work'], ['cancel'], ['answer', 1], ['answer', 0]])).toBe('cancelled');
  });

  test('a cancel that comes too late refunds nothing', async () => {
    expect(await play([['work'], ['arrive', 0], ['cancel'], ['settle', 'completed'], ['answer', 1]])).toBe(
      'completed',
    );
  });

  test.each(['completed', 'rejected', 'returned'])('a notice of %s may beat the reply', async (status) => {
    expect(await play([['work'], ['arrive', 0], ['settle', status], ['notify', 1], ['answer', 0]])).toBe(
      status,
    );
  });

  test(
    'any order ends in agreement with the network, and refunds at most once',
    { timeout: 180_000 },
    async () => {
      const endings = new Set();
      await fc.assert(
        fc.asyncProperty(fc.array(anyStep, { minLength: 4, maxLength: 20, size: 'max' }), async (steps) => {
          endings.add(await play([['work'], ...steps]));
        }),
        { seed: 20270106, numRuns: defaultEngine() === 'embedded' ? 40 : 120 },
      );
      expect([...endings].sort()).toEqual(Object.keys(STATUS_IN_WALLET).sort());
    },
  );
});
