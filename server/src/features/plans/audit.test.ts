import { until } from '@wallet/testkit';
import { plantFaults, Scene } from '@wallet/testkit/vitest';
import { beforeAll } from 'vitest';

const scene = new Scene();

beforeAll(async () => {
  const user = await scene.backstage.newUser();
  const rent = await user.call('POST /sub-accounts', { body: { name: 'Rent', currency: 'USD' } });
  for (const percent of [10, 20])
    await user.call('POST /plans', { body: { kind: 'payday', toAccountId: rent.id, percent } });
  await scene.backstage.payWages(user, 100_00);
  await until('the wage is shared', async () => (await user.balances()).Rent === 30_00);
});

plantFaults(scene, [
  ['transaction that names a plan has one run of it', 'delete from plan_runs'],
  ['run of a plan paid what its kind pays', `update plans set kind = 'targetRate'`],
  [
    'plan pays an occurrence at most once',
    `update transactions set plan_id = (select id from plans limit 1), idempotency_key = 'once' where plan_id is not null`,
  ],
  [
    'plan that can still pay has its payee and accounts',
    `update accounts set archived = true, balance_minor = 0 where kind = 'sub'`,
  ],
  ['plan that waits will be woken', 'update accounts set watched = false'],
  [
    'wage that is being shared has a plan to wake',
    `insert into paydays (id, user_id, pay_date, wage_minor, taken_minor, bills_served, plan_ids, created_at)
     select id, user_id, current_date, amount_minor, 0, false, '[]', now() from transactions where type = 'payroll'`,
  ],
]);
