import { type AuditRules, compare } from '../../ledger/auditRules';

export const statementAudit: AuditRules = {
  checks: {
    'opening balance equals earlier postings': compare({
      keys: 'id, month',
      subject: `'account ', id, ' at ', month`,
      posted: `
        select account_id, month, sum(moved) over (partition by account_id order by month) - moved from (
          select account_id, date_trunc('month', created_at, 'UTC') as month, sum(amount_minor) as moved
          from postings where account_id is not null group by 1, 2) as months`,
      expected: 'select account_id, month, balance_minor from opening_balances',
    }),
  },
};
