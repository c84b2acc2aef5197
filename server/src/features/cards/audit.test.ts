import { plantFaults, Scene } from '@wallet/testkit/vitest';
import { beforeAll } from 'vitest';
import { newCardholder } from './testing/cardholder';

const scene = new Scene();

beforeAll(async () => {
  const ana = await newCardholder(scene, 20_00);
  const dinner = await ana.buy(20_00);
  await dinner.settle(24_00);
  await dinner.refund(1_00);
  await ana.call('PATCH /card', { body: { status: 'frozen' } });
  await ana.purchase().settle(5_00);
});

plantFaults(scene, [
  ['card debts equal what purchases owe', 'update card_purchases set owed_minor = 0'],
  ['card losses equal what the operator bore', 'update card_purchases set loss_minor = 0'],
  [
    'purchase matches its transactions and events',
    'update card_purchases set charged_minor = charged_minor + 1',
  ],
  ['purchase matches its transactions and events', `delete from card_events where type = 'refund'`],
  ['what is owed waits for money', 'update accounts set watched = false'],
]);
