create table conversations (
  id uuid primary key default gen_random_uuid(),
  -- Taken anew with each message, so the list of chats pages with the latest first.
  seq bigserial,
  hirer_id uuid not null references users on delete cascade,
  pro_id uuid not null references users on delete cascade,
  opened_by text not null default 'hirer' check (opened_by in ('hirer', 'pro')),
  -- The place of the newest message in the thread, and 0 while there is none.
  last_position integer not null default 0,
  -- How far each side has read.
  hirer_read integer not null default 0,
  pro_read integer not null default 0,
  created_at timestamptz not null,
  unique (hirer_id, pro_id)
);
create index on conversations (pro_id);

create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations on delete cascade,
  -- 1, 2, 3 and so on with no gaps, so a phone can tell that it has missed one.
  position integer not null,
  sender_id uuid not null references users on delete cascade,
  client_id uuid not null,
  text text,
  media_id uuid references media on delete set null,
  -- A message that a moderator removed keeps its place and loses its content.
  removed_at timestamptz,
  created_at timestamptz not null,
  unique (conversation_id, position),
  constraint sent_once unique (sender_id, client_id)
);
create unique index one_message_a_picture on messages (media_id) where media_id is not null;
create index on messages (conversation_id, position) where removed_at is not null;

-- Only calls that are ringing or under way. A row goes when its call ends.
create table calls (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  caller_id uuid not null references users on delete cascade,
  callee_id uuid not null references users on delete cascade,
  answered boolean not null default false,
  -- Each side's server keeps moving its time on. If one dies, the call lapses and nobody stays busy.
  caller_until timestamptz not null,
  -- Before an answer, this is when the ringing stops.
  callee_until timestamptz not null
);

create table push_tokens (
  session_hash text primary key references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  token text not null,
  platform text not null check (platform in ('android', 'ios', 'web'))
);
create index on push_tokens (user_id);
