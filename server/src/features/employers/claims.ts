import type { Queryable } from '../../db/database';
import { tableWriter } from '../../db/table';

const SETTLED_AFTER_PAY_DATES = 3;

/** SQL over `entry`. A dispute stops only a new claim's wages, so that nobody can stop a settled employee's. */
export const WAGES_STOPPED = `
  case when entry.disputed_at is null or entry.claim_kept then false else (
    select count(distinct pay_date) < ${SETTLED_AFTER_PAY_DATES} from paid_rows as paid
    where paid.user_id = entry.claimed_by and paid.employer_id = entry.employer_id
      and paid.employee_key = entry.employee_key) end`;

/** SQL: whether the wallet of an import's row has lost its claim on that row's entry. */
export const wasReleased = (row: string, employerId: string): string => `
  (select true from released_claims as released where released.employer_id = ${employerId}
    and released.employee_key = ${row}.employee_key and released.user_id = ${row}.user_id) is not null`;

export const NO_DISPUTE = 'disputed_at = null, disputed_by = null';
export const UNCLAIMED = `claimed_by = null, claim_kept = false, ${NO_DISPUTE}`;

/** For closing a wallet. Its entries stay on their rosters, free to be claimed. */
export const endClaims = tableWriter<{ userId: string }>(
  'roster_entries',
  `update roster_entries set ${UNCLAIMED} where claimed_by = any ($1::uuid[])`,
  (rows) => [rows.map(({ userId }) => userId)],
);

export interface ReleasedClaim {
  id: string;
  employerId: string;
  employeeKey: string;
  userId: string;
  barred: boolean;
}

export function releasedClaimsOf(db: Queryable, userIds: string[]): Promise<ReleasedClaim[]> {
  return db.query(
    `select id, employer_id as "employerId", employee_key as "employeeKey", user_id as "userId", barred
     from released_claims where user_id = any ($1::uuid[])`,
    [userIds],
  );
}

export const forgetRelease = tableWriter<ReleasedClaim>(
  'released_claims',
  'delete from released_claims where id = any ($1::uuid[])',
  (rows) => [rows.map(({ id }) => id)],
);
