-- What the network has said of a biller account. It is shared by everyone who pays that account.
create table biller_accounts (
  -- The biller's id and the full number, with a colon between them.
  id text collate "C" primary key,
  lookup text check (lookup in ('known', 'unknown', 'failed')),
  looked_up_at timestamptz,
  -- Since when no look-up has given a dated bill, or said that nothing is due.
  unclear_since timestamptz,
  seen json
) with (fillfactor = 70);

alter table payees
  add column biller_account text collate "C" generated always as (biller_id || ':' || account_number) stored;
create index on payees (biller_account) where not removed;

-- `due_at` is by the server's clock, and `next_attempt_at` in real time.
create table due_lookups (
  id uuid primary key,
  biller_account text collate "C" not null,
  due_at timestamptz not null,
  next_attempt_at timestamptz not null default now()
);
create index on due_lookups (due_at);
create index on due_lookups (biller_account);

-- Something has changed that may call for a reminder, or matter to a plan.
create table payee_reviews (
  id uuid primary key,
  user_id uuid not null,
  biller_account text collate "C" not null,
  attempts integer not null default 0,
  next_attempt_at timestamptz not null default now()
);
create index on payee_reviews (user_id);
create index on payee_reviews (next_attempt_at);

alter table payouts
  add column biller_account text collate "C"
    generated always as ((destination ->> 'billerId') || ':' || (destination ->> 'accountNumber')) stored,
  -- In real time: a call to the network about this payout may be under way until then.
  add column calling_until timestamptz,
  -- By the server's clock: when to ask again about one that has ended.
  add column recheck_at timestamptz;

-- Every completed payout is asked about once more, since a return's notice may have been lost.
update payouts set recheck_at = payouts.created_at + interval '1 day'
from transactions where transactions.id = payouts.id and status = 'completed';

drop index payouts_next_attempt_at_idx;
create index on payouts (network, next_attempt_at) where stage <> 'ended';
create index on payouts (network, recheck_at) where recheck_at is not null;
create index on payouts (biller_account, user_id, created_at) where biller_account is not null;

insert into due_lookups (id, biller_account, due_at)
select distinct on (biller_account) id, biller_account, created_at from payees where not removed;

-- A receipt is a proof of payment, so it names the payer and the whole account number.
update transactions set details = jsonb_strip_nulls(
    jsonb_set(details::jsonb, '{bill,accountNumber}', destination -> 'accountNumber')
    || jsonb_build_object('payerName', users.name)
  )::json
from payouts join users on users.id = payouts.user_id
where payouts.id = transactions.id and network = 'billers';
