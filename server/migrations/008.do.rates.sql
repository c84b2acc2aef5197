-- The last few minutes of fetches by every server, with the accepted rates of each. Plans use a rate only once it has held.
create table rate_fetches (
  at timestamptz not null,
  per_base json not null
);
create index rate_fetches_by_time on rate_fetches (at);
