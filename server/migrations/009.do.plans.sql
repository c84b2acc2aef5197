-- A standing instruction. It is its own job: it is looked at again from `wake_at`, and costs nothing before.
create table plans (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null,
  kind text not null check (kind in ('autopay', 'scheduledBill', 'targetRate', 'payday')),
  status text not null check (status in ('active', 'paused', 'ended')),
  payee_id uuid references payees,
  payee json,
  account_id uuid not null,
  to_account_id uuid,
  from_currency text not null,
  to_currency text not null,
  amount_minor bigint check (amount_minor > 0),
  percent integer check (percent between 1 and 100),
  target_rate numeric(18, 8) check (target_rate > 0),
  date date,
  monthly boolean not null,
  due_on date,
  skips_next boolean not null,
  paused_because text,
  ended_because text,
  progress json,
  last_mid_rate numeric(18, 8),
  -- By the server's clock.
  wake_at timestamptz,
  look_up_at timestamptz,
  -- It wakes once a client rate of at least this has held. 0 takes any.
  wants_rate numeric(18, 8),
  -- By real time: a claim's lease, and the back-off after a failure.
  attempts integer not null default 0,
  next_attempt_at timestamptz not null default '-infinity',
  active_since timestamptz not null,
  created_at timestamptz not null,
  check ((kind in ('autopay', 'scheduledBill')) = (payee_id is not null)),
  foreign key (account_id, user_id) references accounts (id, user_id),
  foreign key (to_account_id, user_id) references accounts (id, user_id)
);
create index on plans (user_id, seq) where status <> 'ended' or wake_at is not null;
create unique index on plans (payee_id) where kind = 'autopay' and status <> 'ended';
create index on plans (wake_at) where wake_at is not null and payee_id is not null;
create index on plans (wake_at) where wake_at is not null and payee_id is null;
create index on plans (from_currency, to_currency, wants_rate, id) where wants_rate is not null;

-- What became of an occurrence: a bill, a date, a pay date or a wage.
create table plan_runs (
  id uuid primary key,
  seq bigint generated always as identity,
  plan_id uuid not null references plans,
  occurrence text not null,
  outcome text not null check (outcome in ('paid', 'told', 'skipped', 'missed')),
  reason text,
  transaction_id uuid references transactions,
  created_at timestamptz not null,
  check ((outcome = 'paid') = (transaction_id is not null))
);
create index on plan_runs (plan_id, seq);
create unique index plans_pay_once on plan_runs (plan_id, occurrence) where outcome = 'paid';

-- A wage that payday plans have yet to share. It goes once the last of them has paid or been passed over.
create table paydays (
  id uuid primary key references transactions,
  seq bigint generated always as identity,
  user_id uuid not null,
  pay_date date not null,
  wage_minor bigint not null,
  taken_minor bigint not null check (taken_minor >= 0),
  bills_served boolean not null,
  plan_ids json not null,
  created_at timestamptz not null
);
create index on paydays (user_id);
