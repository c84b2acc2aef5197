-- A code follows from its seed and the server's secret, so the same one can be mailed again without being stored.
-- The row also counts the address's hour: the codes sent in it, and the tries that they have left between them.
alter table sign_in_codes
  add column seed text,
  add column sent_in_hour integer not null default 0,
  add column tries_left_in_hour integer not null default 5,
  add column hour_ends_at timestamptz not null default 'epoch';

alter table sessions
  add column id uuid not null default gen_random_uuid(),
  add column device text,
  add column created_at timestamptz not null default now();
update sessions set created_at = expires_at - interval '720 hours';

-- How many mails were given up: refused for good by the mail server, or not taken after days of trying.
create table mail_given_up (
  reason text primary key check (reason in ('refused', 'undeliverable')),
  mails bigint not null
);
