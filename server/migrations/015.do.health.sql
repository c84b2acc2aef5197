-- /health writes to any row that is free, so that servers never wait for each other.
create table health_checks (
  slot integer primary key,
  checked_at timestamptz
);
insert into health_checks (slot) select generate_series(1, 32);
