-- A held wallet makes no payments. A closed one has been paid out.
alter table users
  add column wallet_status text not null default 'open' check (wallet_status in ('open', 'held', 'closed'));

alter table transactions
  add column plan_id uuid,
  add column adjustment text
    check (adjustment in ('credit', 'creditReturned', 'collection', 'wageReversal', 'closure'));

alter table postings drop constraint postings_house_check, add constraint postings_house_check check (house in (
  'bank', 'employer_funding', 'exchange', 'spread', 'fees', 'in_flight', 'paid_out', 'write_offs',
  'card_holds', 'card_settled', 'card_owed', 'card_losses', 'wages_due', 'credits', 'closed_wallets'
));

-- Set while something waits for money to reach the account. Only then is an arrival recorded.
alter table accounts add column watched boolean not null default false;

create table arrivals (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null,
  account_id uuid not null,
  transaction_id uuid not null references transactions,
  amount_minor bigint not null check (amount_minor > 0),
  created_at timestamptz not null,
  attempts integer not null default 0,
  next_attempt_at timestamptz not null default now(),
  foreign key (account_id, user_id) references accounts (id, user_id)
);
create index on arrivals (user_id);
create index on arrivals (next_attempt_at);

-- Receipts keep the names of their sub-accounts. For earlier ones, today's name is the nearest that is known.
update transactions set details = jsonb_strip_nulls(
    details::jsonb
    || jsonb_build_object('debitAccountName', named.debited)
    || case when details::jsonb ? 'refund'
         then jsonb_build_object('refund', details::jsonb -> 'refund' || jsonb_build_object('accountName', named.credited))
         else jsonb_build_object('creditAccountName', named.credited) end
  )::json
from (
  select transactions.id, debited.name as debited, credited.name as credited from transactions
  left join accounts as debited on debited.id = debit_account_id and debited.kind = 'sub'
  left join accounts as credited on credited.id = credit_account_id and credited.kind = 'sub'
  where debited.id is not null or credited.id is not null
) as named
where named.id = transactions.id;
