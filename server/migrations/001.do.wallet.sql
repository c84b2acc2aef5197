-- Currencies, employers and people

create table currencies (
  code text primary key check (code ~ '^[A-Z]{3}$'),
  decimals integer not null check (decimals between 0 and 4),
  position integer generated always as identity
);
insert into currencies (code, decimals) values ('USD', 2), ('MXN', 2), ('EUR', 2), ('CAD', 2), ('GBP', 2);

create table employers (
  id uuid primary key,
  name text not null,
  code text not null unique check (code = upper(code)),
  contract_active boolean not null default true
);

create table administrators (
  id uuid primary key,
  employer_id uuid not null references employers,
  email text not null unique
);

-- A row appears at first sign-in; enrollment fills the rest. Locking the row locks the wallet.
create table users (
  id uuid primary key,
  email text not null unique,
  language text not null default 'en' check (language in ('en', 'es')),
  display_currency text not null default 'USD' references currencies,
  kyc_status text not null default 'pending' check (kyc_status in ('pending', 'verified', 'rejected')),
  employer_id uuid references employers,
  employee_id text,
  name text,
  dob date,
  phone text unique,
  residence_country text,
  residence_state text,
  -- Set after too many searches for people that found nobody.
  no_searches_until timestamptz,
  created_at timestamptz not null,
  check (num_nulls(employer_id, employee_id, dob, phone, residence_country) in (0, 5))
);

create table roster_entries (
  id uuid primary key,
  employer_id uuid not null references employers,
  employee_id text not null,
  employee_key text not null,
  name text,
  dob date not null,
  email text,
  phone text,
  residence_country text,
  residence_state text,
  claimed_by uuid references users,
  unique (employer_id, employee_key)
);
create index on roster_entries (claimed_by) where claimed_by is not null;

-- Sign-in

create table sign_in_codes (
  audience text not null check (audience in ('user', 'administrator')),
  email text not null,
  code_hash text not null,
  language text not null,
  tries_left integer not null,
  expires_at timestamptz not null,
  primary key (audience, email)
);

create table sessions (
  token_hash text primary key,
  user_id uuid references users,
  administrator_id uuid references administrators on delete cascade,
  expires_at timestamptz not null,
  check (num_nonnulls(user_id, administrator_id) = 1)
);
create index on sessions (user_id);

-- Unlogged, because every call counts here and must not wait for a disk. A database crash resets the counts.
create unlogged table throttles (
  key text collate "C" primary key,
  hits integer not null,
  resets_at timestamptz not null
) with (fillfactor = 50);

-- The ledger

create table accounts (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null check (kind in ('main', 'sub')),
  name text not null,
  currency text not null references currencies,
  balance_minor bigint not null default 0 check (balance_minor between 0 and 9007199254740991),
  goal_minor bigint check (goal_minor > 0),
  archived boolean not null default false,
  created_at timestamptz not null,
  unique (id, currency),
  unique (id, user_id),
  check (not archived or (kind = 'sub' and balance_minor = 0))
) with (fillfactor = 70);
create index on accounts (user_id) where not archived;
create unique index on accounts (user_id, currency) where kind = 'main';

create table transactions (
  id uuid primary key,
  -- Taken under the wallet's lock, so it orders one user's rows whatever the servers' clocks say.
  seq bigint generated always as identity,
  user_id uuid not null,
  type text collate "C" not null
    check (type in ('payroll', 'card', 'p2p_out', 'p2p_in', 'xborder', 'fx', 'bill', 'internal')),
  status text collate "C" not null check (status in ('pending', 'completed', 'failed', 'reversed')),
  debit_account_id uuid,
  credit_account_id uuid,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  counter_amount_minor bigint check (counter_amount_minor > 0),
  counter_currency text,
  rate numeric(18, 8),
  fee_minor bigint not null check (fee_minor >= 0),
  note text,
  counterparty_id uuid,
  external_ref text,
  idempotency_key text not null,
  quote_id uuid,
  unseen boolean not null,
  details json not null,
  created_at timestamptz not null,
  -- It names at least one account, and only its own user's.
  check (num_nonnulls(debit_account_id, credit_account_id) > 0),
  foreign key (debit_account_id, user_id) references accounts (id, user_id),
  foreign key (credit_account_id, user_id) references accounts (id, user_id)
);
-- One index serves every filter of the activity list; see features/activity/listTransactions.ts.
create index transactions_by_stream on transactions (
  user_id, type, status,
  coalesce(debit_account_id, credit_account_id), coalesce(credit_account_id, debit_account_id), seq
);
create unique index on transactions (quote_id) where quote_id is not null;
create index on transactions (user_id, seq) where unseen;

-- A posting belongs to a user's account or to a house account. House accounts have no row to lock.
create table postings (
  entry_id uuid not null,
  line integer not null,
  account_id uuid,
  transaction_id uuid references transactions,
  house text check (house in (
    'bank', 'employer_funding', 'exchange', 'spread', 'fees', 'in_flight', 'paid_out', 'write_offs',
    'card_holds', 'card_settled'
  )),
  employer_id uuid references employers,
  currency text not null,
  amount_minor bigint not null check (amount_minor <> 0),
  created_at timestamptz not null,
  primary key (entry_id, line),
  foreign key (account_id, currency) references accounts (id, currency),
  check (num_nonnulls(account_id, house) = 1),
  check ((account_id is null) = (transaction_id is null)),
  check ((employer_id is not null) = (house is not distinct from 'employer_funding'))
);
create index on postings (employer_id) include (amount_minor) where employer_id is not null;

create function refuse_unbalanced_entries() returns trigger language plpgsql as $$
begin
  if exists (select from added group by entry_id, currency having sum(amount_minor) <> 0) then
    raise exception 'A ledger entry must sum to zero in each currency' using errcode = 'check_violation';
  end if;
  return null;
end $$;
create trigger entries_balance after insert on postings referencing new table as added
  for each statement execute function refuse_unbalanced_entries();

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'Table % is append-only', tg_table_name using errcode = 'restrict_violation';
end $$;
create trigger postings_are_final before update or delete or truncate on postings
  for each statement execute function refuse_change();

-- The reply to each keyed write, committed with its entries. The actor is a user or an administrator.
create table operations (
  actor_id uuid not null,
  key text collate "C" not null,
  fingerprint text not null,
  status integer not null,
  body text not null,
  created_at timestamptz not null,
  primary key (actor_id, key)
);

-- Rates

create table rate_snapshots (
  slot integer primary key,
  at timestamptz not null,
  per_base json not null
);

create table quotes (
  id uuid primary key,
  user_id uuid not null references users,
  purpose text not null check (purpose in ('fx', 'bill', 'xborder')),
  from_account_id uuid not null references accounts,
  -- The account, payee or recipient that is paid. Null for a balance, which may not be open yet.
  target_id uuid,
  from_currency text not null,
  to_currency text not null,
  mid_rate numeric(18, 8) not null,
  client_rate numeric(18, 8) not null,
  debit_minor bigint not null check (debit_minor > 0),
  credit_minor bigint not null check (credit_minor > 0),
  spread_minor bigint not null check (spread_minor >= 0),
  fee_minor bigint not null,
  expires_at timestamptz not null
);

-- Bills and transfers to Mexico

create table billers (
  id text primary key,
  listed boolean not null,
  position integer not null,
  record json not null
);

create table payees (
  id uuid primary key,
  user_id uuid not null references users,
  biller_id text not null references billers,
  account_number text not null,
  beneficiary_name text,
  removed boolean not null,
  created_at timestamptz not null
);
create unique index on payees (user_id, biller_id, account_number) where not removed;

create table xborder_recipients (
  id uuid primary key,
  user_id uuid not null references users,
  phone text not null,
  partner_user_ref text not null,
  masked_name text not null,
  unique (user_id, phone, partner_user_ref)
);

-- A payout is its own job: it has a next attempt for as long as its transaction is pending.
create table payouts (
  id uuid primary key references transactions,
  user_id uuid not null references users,
  network text not null check (network in ('billers', 'partner')),
  destination jsonb not null,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  stage text not null check (stage in ('submitting', 'submitted', 'cancelling', 'ended')),
  attempts integer not null default 0,
  next_attempt_at timestamptz not null default now(),
  created_at timestamptz not null
) with (fillfactor = 80);
create index on payouts (next_attempt_at) where stage <> 'ended';
create index on payouts (user_id, created_at);

create table payout_conflicts (
  payout_id uuid not null references payouts,
  reported_status text not null,
  received_at timestamptz not null,
  resolved boolean not null default false,
  primary key (payout_id, reported_status)
);

create table outgoing_mail (
  id uuid primary key,
  recipient text not null,
  subject text not null,
  body text not null,
  attempts integer not null default 0,
  next_attempt_at timestamptz not null default now()
);

-- Sending and requesting

-- What each user has sent to other users on their latest day of sending, in USD.
create table daily_usage (
  user_id uuid primary key references users,
  day date not null,
  used_minor bigint not null check (used_minor >= 0)
) with (fillfactor = 70);

create table money_requests (
  id uuid primary key,
  seq bigint generated always as identity,
  from_user_id uuid not null references users,
  to_user_id uuid not null references users,
  from_name text not null,
  to_name text not null,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null references currencies,
  note text,
  -- An open request past its expiry reads as expired.
  status text not null check (status in ('open', 'paid', 'declined', 'cancelled')),
  transaction_id uuid unique references transactions,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  check (from_user_id <> to_user_id),
  check ((status = 'paid') = (transaction_id is not null))
);
create index on money_requests (from_user_id, seq);
create index on money_requests (to_user_id, seq);
create index on money_requests (from_user_id, expires_at) where status = 'open';

-- Cards

create table cards (
  id uuid primary key,
  user_id uuid not null unique references users,
  account_id uuid not null references accounts,
  last4 text not null,
  status text not null check (status in ('active', 'frozen', 'closed')),
  issuer_ref text not null unique
);

-- One row for each purchase that the issuer named. Without a transaction, it was declined or voided unseen.
create table card_purchases (
  reference text primary key,
  user_id uuid references users,
  transaction_id uuid references transactions,
  decline_reason text,
  hold_ends_at timestamptz
);
create index on card_purchases (hold_ends_at) where hold_ends_at is not null;

create table card_refunds (
  refund_id text primary key,
  purchase_id uuid not null references transactions,
  transaction_id uuid not null references transactions
);
create index on card_refunds (purchase_id);

-- What the issuer reported and the wallet did not book, or not in full.
create table card_conflicts (
  reference text not null references card_purchases,
  user_id uuid references users,
  event text not null check (event in ('settle', 'void', 'refund')),
  amount_minor bigint not null,
  received_at timestamptz not null,
  primary key (reference, event, amount_minor)
);

