import { type AuditRules, compare } from '../../ledger/auditRules';

export const payrollAudit: AuditRules = {
  houseGroups: { funding: ['bank', 'employer_funding'] },
  houseLines: [`'funding', currency, amount_minor, type = 'payroll' and adjustment is null`],
  checks: {
    'funding is not negative': `
    select concat('employer ', employer_id, ' has ', currency, ' ', sum(amount_minor)) as finding
    from postings where employer_id is not null group by employer_id, currency having sum(amount_minor) < 0`,

    'wages come from their employer': compare({
      keys: 'employer, currency',
      subject: `'employer ', employer, ', ', currency`,
      posted: `
      select employer_id, currency, -amount_minor from postings as drawn where employer_id is not null
      and not exists (select from postings where entry_id = drawn.entry_id and house = 'bank')`,
      expected: `select counterparty_id, currency, amount_minor from transactions where type = 'payroll' and adjustment is null`,
    }),
  },
};
