-- Lower case without Spanish accents, whatever the database's locale, so that "pena" finds "Peña".
create function searchable(text) returns text language sql immutable
  return lower(translate($1, 'ÁÉÍÓÚÜÑáéíóúüñ', 'aeiouunaeiouun'));
alter table roster_entries add column search_name text generated always as (searchable(name)) stored;

-- A file sent through the pages, kept for a day so that it can be read again with other choices.
create table uploads (
  id uuid primary key,
  employer_id uuid not null references employers,
  bytes bytea not null,
  created_at timestamptz not null
);

-- One review of a file. Other choices make another review, so what is posted is what was seen.
-- A payroll review with `committed_at` is a run.
create table imports (
  id uuid primary key,
  employer_id uuid not null references employers,
  kind text not null check (kind in ('roster', 'payroll')),
  file_name text not null,
  upload_id uuid,
  pay_date date,
  -- The same for two files that pay the same people the same amounts.
  fingerprint text,
  reading json not null,
  row_count integer not null,
  total_minor bigint not null,
  problem_count integer not null,
  created_at timestamptz not null,
  committed_at timestamptz,
  committed_by text,
  check ((kind = 'payroll') = (pay_date is not null)),
  check ((committed_at is null) = (committed_by is null))
);
create index on imports (employer_id, committed_at);

create table import_rows (
  import_id uuid not null references imports on delete cascade,
  row_number integer not null,
  outcome text not null check (outcome in (
    'pay', 'alreadyPaid', 'noWallet', 'add', 'update', 'unchanged', 'skipped', 'problem', 'leftOut'
  )),
  employee_id text,
  employee_key text,
  name text,
  message text,
  amount_minor bigint check (amount_minor > 0),
  -- The wallet that held the claim at the review.
  user_id uuid,
  dob date,
  email text,
  phone text,
  country text,
  state text,
  primary key (import_id, row_number),
  check (outcome <> 'pay' or num_nulls(user_id, amount_minor) = 0)
);

-- The address is copied, so that a line outlives its administrator.
create table employer_actions (
  seq bigint generated always as identity,
  employer_id uuid not null references employers,
  administrator_email text not null,
  description text not null,
  import_id uuid references imports,
  created_at timestamptz not null,
  primary key (employer_id, seq)
);
create index on employer_actions (import_id);
