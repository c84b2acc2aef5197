import { readFile } from 'node:fs/promises';
import { ledgerFaults } from '@wallet/testkit';
import { scratchDatabase } from '@wallet/testkit/vitest';
import { expect, it } from 'vitest';
import { migrate } from '../../db/migrate';
import { reverseWage } from './operator';
import { Reports } from './reports';

const DUMP = new URL('../../../../proofs/release/dumps/1.0.0.sql', import.meta.url);

/** What release 1.0.0 wrote when a claim was released. */
const RELEASE = `
  with released as (update public.roster_entries set claimed_by = null where employee_id = 'DEMO-2' returning *)
  insert into public.employer_actions (employer_id, administrator_email, description, created_at)
  select employer_id, 'a@b.example', format('Released the claim on %s (%s)', employee_id, name), '2099-01-01' from released`;

it("keeps 1.0.0's runs, funding and releases, and can take back a wage of that release", async () => {
  const db = await scratchDatabase('empty');
  const dump = await readFile(DUMP, 'utf8');
  await db.transaction((tx) => tx.script(`${dump}; ${RELEASE}; reset search_path`));
  await migrate(db);
  expect(
    await db.query('select employee_id, barred from released_claims join users on users.id = user_id'),
  ).toEqual([{ employee_id: 'DEMO-2', barred: true }]);

  const [wage] = await db.query(
    `select id, counterparty_id as "employerId", created_at as "paidAt" from transactions where type = 'payroll' order by seq limit 1`,
  );
  await reverseWage(
    { db, clock: { now: () => wage.paidAt }, operator: 'test', reason: 'A test' },
    wage.id,
    1n,
  );
  const reports = new Reports(db);
  const { paidInMinor, takenMinor } = await reports.fundingTotals(wage);
  expect(paidInMinor - takenMinor).toBe(await reports.funding(wage));
  const [{ createdAt }] = (await reports.fundings(wage, 1)).items;
  expect(Math.abs(createdAt - wage.paidAt)).toBeLessThan(3_600_000);
  expect(await ledgerFaults(db)).toEqual([]);
});
