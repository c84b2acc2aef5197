create table cases (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  transaction_id uuid references transactions,
  reason text not null
    check (reason in ('notReceived', 'wrongAmount', 'notMine', 'other', 'closeWallet', 'moneyAfterClosing')),
  note text,
  status text not null check (status in ('open', 'closed')),
  answer_by date not null,
  reply text,
  -- What the operator bore when closing it, in the transaction's currency.
  credited_minor bigint not null check (credited_minor >= 0),
  created_at timestamptz not null,
  closed_at timestamptz,
  check ((status = 'closed') = (reply is not null and closed_at is not null))
);
create index on cases (user_id, seq);
create unique index on cases (transaction_id) where status = 'open';
create unique index on cases (user_id, reason) where status = 'open' and reason in ('closeWallet', 'moneyAfterClosing');
create index on cases (answer_by, seq) where status = 'open';

-- Statements

create index on postings (account_id, created_at) where account_id is not null;

-- An account's balance at the start of each month (in UTC) in which it has postings. So the balance at any
-- moment takes one of these and at most a month of postings, however long the account's history.
create table opening_balances (
  account_id uuid not null references accounts,
  month timestamptz not null,
  balance_minor bigint not null,
  primary key (account_id, month)
);
create trigger opening_balances_are_final before update or delete or truncate on opening_balances
  for each statement execute function refuse_change();

insert into opening_balances
select account_id, month, sum(moved) over (partition by account_id order by month) - moved
from (
  select account_id, date_trunc('month', created_at, 'UTC') as month, sum(amount_minor) as moved
  from postings where account_id is not null group by 1, 2
) as months;

-- The month of its latest opening balance.
alter table accounts add column latest_month timestamptz;
update accounts set latest_month = opened.month
from (select account_id, max(month) as month from opening_balances group by account_id) as opened
where opened.account_id = accounts.id;
