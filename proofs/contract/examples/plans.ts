import { payee } from './bills';
import { type Example, type Examples, type Named, named, none, type Owner, subAccount } from './example';

async function autopay(owner: Owner): Promise<Example> {
  const payeeId = (await payee(owner)).params.id;
  return { body: { kind: 'autopay', payeeId, accountId: owner.user.mainAccountId, maxMinor: 1_00 } };
}

async function payday(owner: Owner): Promise<Example> {
  return { body: { kind: 'payday', toAccountId: (await subAccount(owner, 'MXN')).params.id, percent: 10 } };
}

const plan = ({ user }: Owner): Named =>
  named(user.call('POST /plans', { body: { kind: 'payday', toCurrency: 'MXN', percent: 10 } }));

export const PLAN_EXAMPLES = {
  'GET /plans': (owner) => plan(owner).then(none),
  'GET /plans/{id}': plan,
  'GET /plans/{id}/runs': plan,
  'POST /plans/preview': autopay,
  'POST /plans': payday,
  'PATCH /plans/{id}': async (owner) => ({ ...(await plan(owner)), body: { status: 'paused', percent: 20 } }),
  'POST /plans/{id}/skip': plan,
  'DELETE /plans/{id}': plan,
} satisfies Examples;
