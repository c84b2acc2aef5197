alter table users
  add column mail_money_in boolean not null default true,
  add column mail_reminders boolean not null default true;

-- What a user must know of. It is put into words when it is read or mailed, from its kind and facts.
create table messages (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  about json not null,
  facts json not null,
  -- Among one user's messages, a key is told once.
  once text,
  -- What would settle it. Null once settled, or if it asks for nothing.
  topics jsonb,
  needs_action_until timestamptz,
  read boolean not null default false,
  mail text not null check (mail in ('urgent', 'waiting', 'queued', 'skipped')),
  created_at timestamptz not null
);
create index on messages (user_id, seq);
create unique index on messages (user_id, once) where once is not null;
create index on messages (user_id) where topics is not null;
create index on messages (mail, seq) where mail in ('urgent', 'waiting');
create index on messages using brin (created_at);

-- Failures that their owners have not seen become messages. Their mail has been queued already.
insert into messages (id, user_id, kind, about, facts, topics, needs_action_until, mail, created_at)
select id, transactions.user_id, 'paymentFailed',
  json_strip_nulls(json_build_object(
    'transactionId', id,
    'payeeId', case when type = 'bill' then counterparty_id end,
    'category', details #> '{bill,category}')),
  json_strip_nulls(json_build_object(
    'returned', status = 'reversed',
    'reason', details -> 'failureReason',
    'recipient', details -> 'counterpartyName',
    'bill', details -> 'bill',
    'sent', json_build_object('amountMinor', payouts.amount_minor, 'currency', payouts.currency),
    'refund', details -> 'refund')),
  jsonb_build_array(
    'paid:' || counterparty_id,
    'paid:' || coalesce(destination ->> 'partnerUserRef', (destination ->> 'billerId') || ':' || (destination ->> 'accountNumber'))),
  (details #>> '{refund,at}')::timestamptz + interval '45 days', 'queued', (details #>> '{refund,at}')::timestamptz
from transactions join payouts using (id) where unseen order by seq;

alter table transactions drop column unseen;
