import { tidyPasted } from '@wallet/core/pasted';
import type { Queryable } from '../../db/database';
import { type UserRow, users } from './users';

/** Wallets whose addresses differ only in invisible characters, as release 1.0.0 allowed. Each pair is side by side. */
export async function walletsSharingAddresses(db: Queryable): Promise<UserRow[]> {
  const cleanOf = ({ email }: UserRow): string => tidyPasted(email);
  const unusual = await db.query<UserRow>(
    `${users.select} where email ~ '[^ -~]' and employer_id is not null`,
  );
  const hidden = unusual.filter((user) => user.email !== cleanOf(user));
  const plain = await db.query<UserRow>(`${users.select} where email = any ($1::text[])`, [
    hidden.map(cleanOf),
  ]);
  return [...plain, ...hidden].sort((one, other) => cleanOf(one).localeCompare(cleanOf(other)));
}
