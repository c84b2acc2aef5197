-- The last few minutes of fetches by every server. Plans use a rate only once it has held through them.
-- The latest one always stays, for the operator and the metrics.
create table rate_fetches (
  seq bigint generated always as identity primary key,
  at timestamptz not null,
  stamped_at timestamptz,
  -- The accepted rates, as the feed wrote them.
  per_base json not null,
  -- Each currency's rate per USD, accepted or not.
  offered json not null,
  -- Why the whole fetch failed.
  problem text
);
create index on rate_fetches (at);

-- A currency's first rate, or a level that the operator accepted. Its reference starts afresh from here.
create table rate_levels (
  currency text primary key,
  per_usd numeric(18, 8) not null check (per_usd > 0),
  -- Snapshots up to this one no longer count.
  after_slot integer not null
);

-- What a transfer to Mexico from pesos counts for toward the daily cap.
alter table quotes add column worth_usd_minor bigint;
