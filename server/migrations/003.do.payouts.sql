-- Each decision of the operator on a payout, committed with the entries that it made.
create table payout_resolutions (
  id uuid primary key,
  payout_id uuid not null references payouts,
  outcome text not null check (outcome in ('complete', 'refund')),
  effect text not null check (effect in ('completed', 'refunded', 'written_off', 'recovered', 'unchanged')),
  reason text not null,
  resolved_at timestamptz not null
);
create index on payout_resolutions (payout_id);
create trigger resolutions_are_final before update or delete or truncate on payout_resolutions
  for each statement execute function refuse_change();

create index on outgoing_mail (next_attempt_at);
