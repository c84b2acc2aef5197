import { randomUUID } from 'node:crypto';
import type { RouteName } from '@wallet/core/contract';
import type { Backstage, Input, User } from '@wallet/testkit';

/** Whose things an example names. */
export interface Owner {
  backstage: Backstage;
  user: User;
  friend: User;
  administrator: { email: string; token: string };
}

export type Example = Input & { token?: string };
export type Examples = Partial<Record<RouteName, (owner: Owner) => Example | Promise<Example>>>;
export type Named = Promise<{ params: { id: string } }>;

export const none = (): Example => ({});
export const named = async (made: Promise<{ id: string }>): Named => ({ params: { id: (await made).id } });
export const toFriend = ({ friend }: Owner): Example => ({
  body: { to: friend.phone, amountMinor: 5_00, currency: 'USD', note: 'Lunch' },
});
export const subAccount = ({ user }: Owner, currency = 'USD'): Named =>
  named(user.call('POST /sub-accounts', { body: { name: `Rent ${randomUUID().slice(0, 8)}`, currency } }));

export async function signInAttempt(
  { backstage }: Owner,
  prefix: '' | '/admin/api',
  email: string,
): Promise<Example> {
  await backstage.call(undefined, `POST ${prefix}/auth/request`, { body: { email } });
  return { body: { email, code: await backstage.codeFor(email) } };
}
