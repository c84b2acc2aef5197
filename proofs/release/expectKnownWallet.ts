import type { AccountList } from '@wallet/core/contract';
import { HOOK_PATHS } from '@wallet/server/providers';
import { balancesByName, bodyOf, send, signedCall } from '@wallet/testkit';
import { expect } from 'vitest';
import type { KnownWallet } from './knownWallet';

/** The server shows the wallet as it was, perhaps with more fields, and can finish what was unfinished. */
export async function expectKnownWallet(
  url: string,
  billersSecret: string,
  known: KnownWallet,
): Promise<void> {
  const { token, balances, pendingBill, openRequest } = known;
  const read = async <Body>(path: string): Promise<Body> =>
    bodyOf(await send(url, { route: `GET ${path}`, token }));

  for (const { call, answer } of known.storedKeys) expect(await send(url, call)).toMatchObject(answer);
  for (const [path, shown] of Object.entries(known.reads))
    expect(await read(path), path).toMatchObject(shown);
  expect(balancesByName(await read<AccountList>('/accounts'))).toEqual(balances);

  const rejection = { reference: pendingBill.id, status: 'rejected' };
  bodyOf(await send(url, signedCall(HOOK_PATHS.billers, billersSecret, rejection)));
  bodyOf(await send(url, { route: `POST /requests/${openRequest.id}/pay`, token, key: 'after the copy' }));
  expect(balancesByName(await read<AccountList>('/accounts'))).toEqual({
    ...balances,
    USD: Number(balances.USD) + pendingBill.amountMinor - openRequest.amountMinor,
  });
}
