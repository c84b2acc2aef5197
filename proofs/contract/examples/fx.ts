import { type Example, type Examples, type Owner, subAccount, toFriend } from './example';

async function conversion(owner: Owner): Promise<Example> {
  const toAccountId = (await subAccount(owner, 'MXN')).params.id;
  return { body: { fromAccountId: owner.user.mainAccountId, toAccountId, amountMinor: 10_00, side: 'from' } };
}

async function remittance({ user }: Owner): Promise<Example> {
  const { id: recipientId } = await user.call('POST /xborder/lookup', { body: { phone: '55 1234 5678' } });
  return { body: { recipientId, amountMinor: 10_00, currency: 'USD' } };
}

export const FX_EXAMPLES = {
  'POST /fx/quote': conversion,
  'POST /fx/confirm': async (owner) => ({
    body: { quoteId: (await owner.user.call('POST /fx/quote', await conversion(owner))).id },
  }),
  'GET /fx/history': () => ({ query: { from: 'USD', to: 'MXN', days: 1 } }),
  'GET /fx/rates': () => ({ query: { from: 'USD' } }),
  'GET /transfers/recipients': () => ({}),
  'GET /xborder/recipients': () => ({}),
  'POST /users/lookup': ({ friend }) => ({ body: { to: friend.email } }),
  'POST /transfers': toFriend,
  'POST /xborder/lookup': () => ({ body: { phone: '55 1234 5678' } }),
  'POST /xborder/quote': remittance,
  'POST /xborder/send': async (owner) => ({
    body: { quoteId: (await owner.user.call('POST /xborder/quote', await remittance(owner))).id },
  }),
} satisfies Examples;
