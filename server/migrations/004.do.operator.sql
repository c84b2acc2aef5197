-- Each change made with the operator's commands, committed with the change itself.
create table operator_actions (
  seq bigint generated always as identity primary key,
  operator text not null,
  subject_id uuid not null,
  description text not null,
  reason text,
  created_at timestamptz not null
);
create trigger operator_actions_are_final before update or delete or truncate on operator_actions
  for each statement execute function refuse_change();

-- A payment from an employer, or back to it if negative, by the bank's reference.
-- A reference is free again once its record is reversed.
create table fundings (
  id uuid primary key,
  reference text not null,
  employer_id uuid not null references employers,
  amount_minor bigint not null check (amount_minor <> 0),
  reversed boolean not null
);
create unique index on fundings (reference) where not reversed;
