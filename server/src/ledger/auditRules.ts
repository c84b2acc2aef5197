// Audit rules state the books' rules a second time, in SQL, and share nothing with the code that writes them.
// Amounts are in minor units.

import type { House } from './postings';

/** One feature's part of the audit. */
export interface AuditRules {
  /** By name. Each query gives one `finding` per difference. */
  checks: Record<string, string>;
  /** Rows `(account, currency, minor, applies)` over `transactions`: what each should have posted to its accounts. */
  walletLines?: string[];
  /** Rows `(house or group, currency, minor, applies)` over `MOVED`: the house lines of an entry that debits a wallet. */
  houseLines?: string[];
  /**
   * An entry that only moves money within a group names no transaction, so `houseLines` take each group as one
   * account. The checks of their totals tell its members apart.
   */
  houseGroups?: Record<string, House[]>;
}

export const IS_PAYOUT = `(type in ('bill', 'xborder') and adjustment is null)`;
export const IS_REFUNDED = `status in ('failed', 'reversed')`;
export const DELIVERED_CURRENCY = 'coalesce(counter_currency, transactions.currency)';
export const DELIVERED_MINOR = 'coalesce(counter_amount_minor, transactions.amount_minor)';

/** Each wallet line that has house lines beside it, with its transaction. */
export const MOVED = `
  select entry_id, type, adjustment, transactions.currency, transactions.amount_minor, fee_minor, counter_currency,
    ${DELIVERED_CURRENCY} as delivered_currency, ${DELIVERED_MINOR} as delivered_minor,
    case when counter_currency is not null then (details ->> 'spreadMinor')::bigint end as spread_minor,
    abs(postings.amount_minor) as moved_minor,
    case when postings.amount_minor < 0 then 1 else -1 end as direction
  from postings join transactions on transactions.id = transaction_id
  where type in ('payroll', 'card', 'bill', 'xborder') or adjustment is not null
    or (type = 'fx' and postings.amount_minor < 0)`;

/** Compares two queries that each give the `keys` and an amount. A row that one lacks counts as zero. */
export function compare(sides: { keys: string; subject: string; posted: string; expected: string }): string {
  const { keys, subject, posted, expected } = sides;
  return `
    select concat(${subject}, ': posted ', sum(posted), ', expected ', sum(expected)) as finding from (
      select ${keys}, minor as posted, 0 as expected from (${posted}) as side (${keys}, minor)
      union all select ${keys}, 0, minor from (${expected}) as side (${keys}, minor)
    ) as sides group by ${keys} having sum(posted) <> sum(expected)`;
}

export function houseHolds(house: House, expected: string): string {
  return compare({
    keys: 'currency',
    subject: 'currency',
    posted: `select currency, amount_minor from postings where house = '${house}'`,
    expected,
  });
}
