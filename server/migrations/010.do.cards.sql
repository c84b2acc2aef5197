-- A wallet keeps its closed cards, and has at most one that is open. The latest is the one shown.
alter table cards drop constraint cards_user_id_key, add column seq bigint generated always as identity;
create index on cards (user_id, seq);
create unique index on cards (user_id) where status <> 'closed';

-- An order is its own job: close the card at the issuer and, with `new_card`, link another under the order's id.
create table card_orders (
  id uuid primary key,
  card_id uuid not null references cards,
  user_id uuid not null references users,
  reason text not null check (reason in ('lost', 'stolen', 'damaged', 'operator')),
  new_card boolean not null,
  done boolean not null,
  attempts integer not null default 0,
  next_attempt_at timestamptz not null default now(),
  created_at timestamptz not null
);
create index on card_orders (user_id, created_at);
create index on card_orders (next_attempt_at) where not done;
create unique index on card_orders (user_id) where new_card and not done;

-- A settlement that finds the account empty takes nothing from it.
alter table transactions drop constraint transactions_amount_minor_check,
  add constraint transactions_amount_minor_check check (amount_minor > 0 or (amount_minor = 0 and type = 'card'));

-- features/cards/tables.ts says what each amount is.
alter table card_purchases
  add column card_id uuid references cards,
  add column approved boolean not null default false,
  add column asked_minor bigint,
  add column merchant text,
  add column hold_minor bigint not null default 0 check (hold_minor >= 0),
  add column released_minor bigint not null default 0 check (released_minor >= 0),
  add column charged_minor bigint not null default 0,
  add column owed_minor bigint not null default 0 check (owed_minor >= 0),
  add column loss_minor bigint not null default 0 check (loss_minor >= 0),
  add column refunded_minor bigint not null default 0 check (refunded_minor >= 0),
  add column created_at timestamptz,
  add check (owed_minor <= charged_minor);

-- Each event that has been booked. An only settlement has the id ''.
create table card_events (
  reference text not null,
  type text not null check (type in ('settle', 'refund')),
  event_id text not null,
  amount_minor bigint not null check (amount_minor > 0),
  -- A refund's own row, unless all of it went to the operator.
  transaction_id uuid references transactions,
  booked_at timestamptz not null,
  primary key (reference, type, event_id)
);

update card_purchases set card_id = cards.id from cards where cards.user_id = card_purchases.user_id;

update card_purchases set
  approved = true,
  asked_minor = coalesce((details ->> 'heldMinor')::bigint, amount_minor),
  merchant = details ->> 'counterpartyName',
  hold_minor = case status when 'pending' then amount_minor else 0 end,
  released_minor = coalesce((details ->> 'heldMinor')::bigint - amount_minor, 0),
  charged_minor = case status when 'completed' then amount_minor else 0 end,
  refunded_minor = (
    select coalesce(sum(credit.amount_minor), 0)
    from card_refunds join transactions as credit on credit.id = card_refunds.transaction_id
    where purchase_id = transactions.id),
  created_at = transactions.created_at
from transactions where transactions.id = card_purchases.transaction_id;

insert into card_events
select reference, 'settle', '', charged_minor, null, created_at from card_purchases where charged_minor > 0
union all
select reference, 'refund', refund_id, credit.amount_minor, credit.id, credit.created_at
from card_refunds
join card_purchases on card_purchases.transaction_id = purchase_id
join transactions as credit on credit.id = card_refunds.transaction_id;

drop table card_refunds;

create unique index on card_purchases (transaction_id) where transaction_id is not null;
create index on card_purchases (user_id) where owed_minor > 0;
create index on card_purchases (user_id, created_at) where decline_reason is not null;

-- An event may now name a purchase that is not known. Those listed earlier have no id and no reason.
alter table card_conflicts
  drop constraint card_conflicts_reference_fkey,
  drop constraint card_conflicts_pkey,
  add column event_id text not null default '',
  add column issuer_ref text,
  add column reason text,
  add column resolved boolean not null default false,
  add primary key (reference, event, amount_minor, event_id);
