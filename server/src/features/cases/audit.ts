import { type AuditRules, compare, houseHolds } from '../../ledger/auditRules';

const adjusting = (kinds: string): string => `
  select (details ->> 'correctsId')::uuid as id, currency,
    case when debit_account_id is null then amount_minor else -amount_minor end as minor
  from transactions where adjustment in (${kinds})`;
const CREDITS = adjusting(`'credit', 'creditReturned'`);

export const caseAudit: AuditRules = {
  houseLines: [
    `'credits', currency, amount_minor, adjustment in ('credit', 'creditReturned')`,
    `'closed_wallets', currency, amount_minor, adjustment = 'closure'`,
  ],
  checks: {
    'credits equal what the operator has borne': houseHolds(
      'credits',
      `select currency, -minor from (${CREDITS}) as rows`,
    ),

    'receipt shows its credits': compare({
      keys: 'id',
      subject: `'transaction ', id`,
      posted: `select id, minor from (${CREDITS}) as rows`,
      expected: `
        select id, coalesce((details ->> 'creditedMinor')::bigint, 0) from transactions
        where id in (select transaction_id from cases)`,
    }),

    'each credit closed a case': compare({
      keys: 'id',
      subject: `'transaction ', id`,
      posted: `select id, minor from (${adjusting(`'credit'`)}) as rows`,
      expected: 'select transaction_id, credited_minor from cases',
    }),
  },
};
