create table conversations (
  id uuid primary key default gen_random_uuid(),
  hirer_id uuid not null references users on delete cascade,
  pro_id uuid not null references users on delete cascade,
  -- The place of the newest message in the thread, and 0 while there is none.
  last_position integer not null default 0,
  created_at timestamptz not null,
  unique (hirer_id, pro_id)
);
create index on conversations (pro_id);
