import type { AccountList } from '@wallet/core/contract';
import type { Backstage } from '../../e2e/support/backstage';

export type User = Awaited<ReturnType<Backstage['newUser']>>;

/** Gives the token. */
export async function signIn(
  backstage: Backstage,
  email: string,
  prefix: '' | '/admin/api' = '',
): Promise<string> {
  await backstage.call(undefined, `POST ${prefix}/auth/request`, { body: { email } });
  const body = { email, code: await backstage.codeFor(email) };
  return (await backstage.call(undefined, `POST ${prefix}/auth/verify`, { body })).token;
}

/** By currency code or sub-account name. */
export function balancesByName({ items }: AccountList): Record<string, number> {
  return Object.fromEntries(
    items.map(({ kind, name, currency, balanceMinor }) => [kind === 'sub' ? name : currency, balanceMinor]),
  );
}
