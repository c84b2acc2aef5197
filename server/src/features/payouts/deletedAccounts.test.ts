import { Scene } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';

const scene = new Scene();

test('a sub-account stays while a transfer to Mexico from it is pending', async () => {
  const ana = await scene.backstage.newUser({ usdMinor: 10_00 });
  const { id } = await ana.call('POST /sub-accounts', { body: { name: 'Mamá', currency: 'MXN' } });
  const buying = { fromAccountId: ana.mainAccountId, toAccountId: id, amountMinor: 10_00 };
  await ana.confirm(await ana.call('POST /fx/quote', { body: buying }));
  const recipient = await ana.call('POST /xborder/lookup', { body: { phone: '55 1234 5678' } });
  const sending = { recipientId: recipient.id, accountId: id, currency: 'MXN', amountMinor: 124_38 };
  const quote = await ana.call('POST /xborder/quote', { body: sending });
  await scene.backstage.control('PUT /control/partner', { outcome: 'hold' });
  await ana.call('POST /xborder/send', { body: { quoteId: quote.id } });

  expect((await ana.attempt('DELETE /sub-accounts/{id}', { params: { id } })).outcome).toBe(
    'PAYMENTS_PENDING',
  );
});
