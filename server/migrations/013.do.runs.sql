-- Runs

alter table imports
  -- Set for a scheduled run.
  add column credit_at timestamptz,
  add column cancelled_at timestamptz,
  add column cancelled_by text,
  -- What has gone back to the funding: by a cancel, rows sent back, or reversals.
  add column returned_minor bigint not null default 0,
  add check (returned_minor between 0 and total_minor);
create index on imports (employer_id, pay_date) where committed_at is not null;
create index on imports (created_at) where committed_at is null;

alter table import_rows
  add column reversed_minor bigint not null default 0,
  -- Of the roster entry, or of its removal, at the review.
  add column entry_revision bigint,
  drop constraint import_rows_outcome_check,
  add constraint import_rows_outcome_check check (outcome in (
    'pay', 'returned', 'reversed', 'alreadyPaid', 'noWallet', 'disputed', 'add', 'update', 'unchanged', 'skipped',
    'problem', 'leftOut'
  ));
create index on import_rows (user_id, import_id) where outcome in ('pay', 'returned', 'reversed');

-- The rows that count as paid, credited yet or not. `limit` keeps the planner to one probe for each row.
create view paid_rows as
select import_id, row_number, employee_key, user_id, amount_minor, reversed_minor, employer_id, pay_date
from import_rows, lateral (
  select employer_id, pay_date from imports
  where id = import_id and committed_at is not null and cancelled_at is null limit 1
) as run
where outcome = 'pay';

-- Rows of a committed import that are still to be credited, or merged into the roster. They leave with that write.
create table import_slices (
  id uuid primary key,
  import_id uuid not null references imports,
  row_numbers integer[] not null,
  -- By the server's clock. The lease is in real time.
  due_at timestamptz not null,
  next_attempt_at timestamptz not null default now()
);
create index on import_slices (due_at);
create index on import_slices (import_id);

alter table fundings add column created_at timestamptz;
-- An id starts with the millisecond in which it was made.
update fundings
set created_at = to_timestamp(('x' || left(replace(id::text, '-', ''), 12))::bit(48)::bigint / 1000.0);
alter table fundings alter column created_at set not null;
create index on fundings (employer_id, created_at);

-- The roster

create sequence roster_revisions;

alter table roster_entries drop column search_name;
-- Lower case without accents or punctuation, whatever the database's locale, so that "obrien" finds "O’Brien".
create or replace function searchable(text) returns text language sql immutable
  return lower(translate(
    regexp_replace(normalize($1, nfd), '[\u0300-\u036f''’‘ʼ`´.-]', '', 'g'), 'ØøŁłĐđı', 'oollddi'));

alter table roster_entries
  add column search_name text generated always as (searchable(name)) stored,
  -- New with each change of the details.
  add column revision bigint not null default 0,
  add column disputed_at timestamptz,
  -- The masked address of whoever gave the right details last.
  add column disputed_by text,
  -- An administrator has confirmed the present holder.
  add column claim_kept boolean not null default false;
alter table roster_entries alter column revision set default nextval('roster_revisions');
create index on roster_entries (employer_id) where disputed_at is not null;

-- So that an old review cannot bring a leaver back, and an old file of names can still be matched.
create table roster_removals (
  employer_id uuid not null references employers,
  employee_key text not null,
  employee_id text not null,
  name text,
  revision bigint not null default nextval('roster_revisions'),
  removed_at timestamptz not null,
  primary key (employer_id, employee_key)
);

-- It outlives the entry, and ends only when that wallet claims the entry again.
create table released_claims (
  employer_id uuid not null references employers,
  employee_key text not null,
  user_id uuid not null references users,
  id uuid not null unique default gen_random_uuid(),
  barred boolean not null default true,
  released_at timestamptz not null,
  primary key (employer_id, employee_key, user_id)
);

create index on released_claims (user_id);

-- Earlier releases are known from the log. Their wallets are those enrolled or paid under that ID before.
with releases as (
  select entry.employer_id, employee_key, employee_id, claimed_by, max(created_at) as released_at
  from employer_actions as action join roster_entries as entry on entry.employer_id = action.employer_id
    and employee_id = split_part(substr(description, length('Released the claim on ') + 1), ' (', 1)
  where starts_with(description, 'Released the claim on ')
  group by entry.id
), holders as (
  select releases.*, user_id from releases join paid_rows using (employer_id, employee_key)
  join imports on imports.id = import_id where committed_at <= released_at
  union
  select releases.*, users.id from releases join users using (employer_id, employee_id)
  where created_at <= released_at
)
insert into released_claims (employer_id, employee_key, user_id, released_at)
select employer_id, employee_key, user_id, released_at from holders where user_id is distinct from claimed_by;
