import { type AuditRules, compare, houseHolds } from '../../ledger/auditRules';

const IS_WAGE_OR_REVERSAL = `type = 'payroll' and (adjustment is null or adjustment = 'wageReversal')`;

const NET_WAGES = `
  select counterparty_id, currency, case when adjustment is null then amount_minor else -amount_minor end
  from transactions where ${IS_WAGE_OR_REVERSAL}`;

const WAGES_DUE = `
  select employer_id, 'USD' as currency, (
    select sum(amount_minor) from import_rows where import_id = slice.import_id and row_number = any (row_numbers)
  ) as minor
  from import_slices as slice join imports on imports.id = import_id where kind = 'payroll'`;

const DRAWN = `
  select employer_id, currency, -amount_minor from postings as drawn where employer_id is not null
  and not exists (select from postings where entry_id = drawn.entry_id and house = 'bank')`;

const byEmployer = (expected: string): string =>
  compare({
    keys: 'employer, currency',
    subject: `'employer ', employer, ', ', currency`,
    posted: DRAWN,
    expected,
  });

export const payrollAudit: AuditRules = {
  houseGroups: { funding: ['bank', 'employer_funding', 'wages_due'] },
  houseLines: [`'funding', currency, amount_minor, ${IS_WAGE_OR_REVERSAL}`],
  checks: {
    'funding is not negative': `
    select concat('employer ', employer_id, ' has ', currency, ' ', sum(amount_minor)) as finding
    from postings where employer_id is not null group by employer_id, currency having sum(amount_minor) < 0`,

    'wages come from their employer': byEmployer(`${NET_WAGES} union all ${WAGES_DUE}`),

    'wages due are the rows not yet credited': houseHolds(
      'wages_due',
      `select currency, minor from (${WAGES_DUE}) as due`,
    ),
  },
};
