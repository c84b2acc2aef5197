import { randomUUID } from 'node:crypto';
import { pendingBill } from './bills';
import { type Examples, type Named, named, none, type Owner, subAccount, toFriend } from './example';

const askedByFriend = (owner: Owner): Named =>
  named(owner.friend.call('POST /requests', toFriend({ ...owner, friend: owner.user })));
const askedOfFriend = (owner: Owner): Named => named(owner.user.call('POST /requests', toFriend(owner)));

export const ACTIVITY_EXAMPLES = {
  'GET /config': none,
  'GET /me': none,
  'PATCH /me': () => ({ body: { displayCurrency: 'MXN', language: 'es' } }),
  'POST /operations/{key}/discard': () => ({ params: { key: 'never-answered' } }),
  'GET /operations/{key}': async (owner) => {
    const key = randomUUID();
    await owner.user.call('POST /transfers', { key, ...toFriend(owner) });
    return { params: { key } };
  },
  'GET /accounts': none,
  'POST /sub-accounts': () => ({ body: { name: 'Rent', currency: 'USD', goalMinor: 900_00 } }),
  'PATCH /sub-accounts/{id}': async (owner) => ({ ...(await subAccount(owner)), body: { name: 'Trip' } }),
  'DELETE /sub-accounts/{id}': subAccount,
  'POST /sub-accounts/{id}/move': async (owner) => ({
    ...(await subAccount(owner)),
    body: { direction: 'in', amountMinor: 1_00 },
  }),
  'GET /transactions': async (owner) => ({
    query: { accountId: owner.user.mainAccountId, cursor: (await pendingBill(owner)).params.id },
  }),
  'GET /transactions/{id}': pendingBill,
  'GET /requests': async (owner) => {
    await askedOfFriend(owner);
    return { query: { cursor: (await askedByFriend(owner)).params.id } };
  },
  'POST /requests': toFriend,
  'POST /requests/{id}/pay': askedByFriend,
  'POST /requests/{id}/decline': askedByFriend,
  'POST /requests/{id}/cancel': askedOfFriend,
} satisfies Examples;
