-- Release 1.0.0 stored the invisible characters of pasted text. This is `tidyPasted` as it was when they were dropped.
create function without_invisibles(pasted text) returns text language sql immutable as $$
  select btrim(regexp_replace(pasted,
    '[\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufffb\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff]',
    '', 'g'))
$$;

-- Of the users who would share an address, an enrolled one takes it, and those with no wallet give way.
-- Two enrolled users both stay as they are; `payroll-wallet user shared-addresses` lists them.
create temporary table namesakes on commit drop as
select id, clean, employer_id is not null as enrolled,
  count(employer_id) over (partition by clean) as wallets,
  row_number() over (partition by clean order by employer_id is null, email <> clean, created_at, id) as rank
from users, without_invisibles(email) as clean
where clean in (select without_invisibles(email) from users where email <> without_invisibles(email));

delete from sessions where user_id in (select id from namesakes where not enrolled and rank > 1);
delete from users where id in (select id from namesakes where not enrolled and rank > 1);
update users set email = clean from namesakes where namesakes.id = users.id and rank = 1 and wallets < 2;

update administrators set email = clean from (
  select id, clean, count(*) over (partition by clean) as sharers
  from administrators, without_invisibles(email) as clean
) as tidied
where tidied.id = administrators.id and sharers = 1 and email <> clean;

update roster_entries set email = without_invisibles(email) where email <> without_invisibles(email);

-- Files are now matched by the clean key. Where a roster holds one ID in two forms, the entry that has a wallet is
-- the one to reach, so it takes the key and the other takes a lower-case one, which no file can give.
create temporary table rekeyed on commit drop as
select id, clean, row_number() over (
    partition by employer_id, clean order by claimed_by is null, employee_key <> clean, id
  ) as rank
from roster_entries, regexp_replace(without_invisibles(employee_key), '^0+(?=.)', '') as clean
where employer_id in (select employer_id from roster_entries where employee_key <> without_invisibles(employee_key));

update roster_entries set employee_key = 'twin ' || rekeyed.id
from rekeyed where rekeyed.id = roster_entries.id and rank > 1 and employee_key = clean;
update roster_entries set employee_key = clean
from rekeyed where rekeyed.id = roster_entries.id and rank = 1 and employee_key <> clean;

-- So that a row which an earlier run paid is still known as paid.
update import_rows set employee_key = regexp_replace(without_invisibles(employee_key), '^0+(?=.)', '')
where employee_key <> without_invisibles(employee_key);

drop function without_invisibles;
