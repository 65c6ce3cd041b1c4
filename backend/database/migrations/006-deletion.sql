-- All that a purge leaves: when it happened, and nothing of whom. The last two steps happen outside the
-- transaction that erases the rows, so an empty one is work still to do, after a crash too.
create table erasures (
  id uuid primary key default gen_random_uuid(),
  due_at timestamptz not null,
  rows_erased_at timestamptz not null,
  files_removed_at timestamptz,
  scrubbed_at timestamptz,
  receipt_for text
);
create index on erasures (due_at) where files_removed_at is null or scrubbed_at is null;

create index on users (deletion_requested_at) where deletion_requested_at is not null;

-- `receipt_for` is the hash of the ended token that asked: see resources/deletion/receipts.js.
alter table users add receipt_for text check (receipt_for is null or deletion_requested_at is not null);
create index on users (receipt_for) where receipt_for is not null;
create index on erasures (receipt_for) where receipt_for is not null;

-- Work that a committed change still owes to `people`: see database/backlog.js. A row lasts for moments,
-- so `items` is JSON that is neither checked nor compressed.
create table backlog (
  seq bigserial primary key,
  kind text not null,
  people uuid[] not null,
  items text not null
);
alter table backlog alter people set storage external, alter items set storage external;
