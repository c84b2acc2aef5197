import type { AccountList } from '@wallet/core/contract';
import { HOOK_PATHS } from '@wallet/server/providers';
import { balancesByName, bodyOf, send, signedCall } from '@wallet/testkit';
import { expect } from 'vitest';
import type { KnownWallet } from './knownWallet';

async function balancesAt(url: string, token: string): Promise<Record<string, number>> {
  return balancesByName(bodyOf<AccountList>(await send(url, { route: 'GET /accounts', token })));
}

/** The server shows the wallet as it was, perhaps with more fields, and gives each stored key its first reply. */
export async function expectShownAsBefore(url: string, known: KnownWallet): Promise<void> {
  const { token } = known;
  for (const { call, answer } of known.storedKeys) expect(await send(url, call)).toMatchObject(answer);
  for (const [path, shown] of Object.entries(known.reads))
    expect(bodyOf(await send(url, { route: `GET ${path}`, token })), path).toMatchObject(shown);
  expect(await balancesAt(url, token)).toEqual(known.balances);
}

/** It also finishes what was unfinished. */
export async function expectKnownWallet(
  url: string,
  billersSecret: string,
  known: KnownWallet,
): Promise<void> {
  const { token, balances, pendingBill, openRequest } = known;
  await expectShownAsBefore(url, known);

  const rejection = { reference: pendingBill.id, status: 'rejected' };
  bodyOf(await send(url, signedCall(HOOK_PATHS.billers, billersSecret, rejection)));
  bodyOf(await send(url, { route: `POST /requests/${openRequest.id}/pay`, token, key: 'after the copy' }));
  expect(await balancesAt(url, token)).toEqual({
    ...balances,
    USD: Number(balances.USD) + pendingBill.amountMinor - openRequest.amountMinor,
  });
}
