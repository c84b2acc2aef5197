import type { AuditRules } from '../../ledger/auditRules';

export const planAudit: AuditRules = {
  checks: {
    'transaction that names a plan has one run of it': `
      select concat('transaction ', transactions.id) as finding from transactions
      left join plan_runs on transaction_id = transactions.id and plan_runs.plan_id = transactions.plan_id
      where transactions.plan_id is not null group by transactions.id having count(plan_runs.id) <> 1`,

    'run of a plan paid what its kind pays': `
      select concat('run ', plan_runs.id) as finding from plan_runs
      join plans on plans.id = plan_runs.plan_id join transactions on transactions.id = transaction_id
      where transactions.plan_id is distinct from plans.id or transactions.user_id <> plans.user_id
        or case kind
          when 'payday' then type not in ('fx', 'internal')
          when 'targetRate' then type <> 'fx' or rate < target_rate or plans.status <> 'ended'
          else type <> 'bill' or counterparty_id <> payee_id end`,

    'plan pays an occurrence at most once': `
      select concat('plan ', plan_id, ', ', idempotency_key) as finding from transactions
      where plan_id is not null group by plan_id, idempotency_key having count(*) > 1`,

    'plan that can still pay has its payee and accounts': `
      select concat('plan ', plans.id) as finding from plans join users on users.id = user_id
      where status <> 'ended' and (wallet_status = 'closed'
        or exists (select from payees where payees.id = payee_id and removed)
        or exists (select from accounts where accounts.id in (account_id, to_account_id) and archived))`,

    'plan that waits will be woken': `
      select concat('plan ', plans.id) as finding from plans join accounts on accounts.id = account_id
      where status = 'active' and (
        (plans.kind in ('scheduledBill', 'targetRate') and wake_at is null)
        or (not watched and (plans.kind = 'payday' or progress #>> '{waiting,reason}' = 'funds')))`,

    'wage that is being shared has a plan to wake': `
      select concat('wage ', id) as finding from paydays
      where taken_minor > wage_minor
        or not exists (select from plans where user_id = paydays.user_id and kind = 'payday' and wake_at is not null)`,
  },
};
