-- A professional's newest ID submission. Sending another replaces it, under a new id.
create table id_verifications (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  pro_id uuid not null unique references users on delete cascade,
  id_type text not null check (id_type in ('aadhaar', 'pan', 'voter', 'passport', 'driving')),
  last4 text not null check (last4 ~ '^[0-9]{4}$'),
  doc_media_id uuid references media on delete set null,
  status text not null default 'pending' check (status in ('pending', 'verified', 'rejected')),
  reason text,
  reviewed_by uuid references users on delete set null,
  reviewed_at timestamptz,
  created_at timestamptz not null,
  constraint file_goes_on_decision check (status = 'pending' or doc_media_id is null),
  constraint rejected_with_reason check ((status = 'rejected') = (reason is not null))
);
create index on id_verifications (seq) where status = 'pending';
create index on id_verifications (doc_media_id) where doc_media_id is not null;
create index on id_verifications (reviewed_by);

-- A report points at what was said and holds no copy of it, so deleting that leaves nothing here.
create table reports (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  reporter_id uuid not null references users on delete cascade,
  -- Empty only for a review whose author's account has gone.
  target_user_id uuid references users on delete cascade,
  kind text not null check (kind in ('user', 'job', 'review', 'message')),
  subject_id uuid not null,
  reason text not null,
  details text,
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null
);
create index on reports (status, seq);
create index on reports (target_user_id);
create index on reports (reporter_id);
create unique index one_open_report_each on reports (subject_id, reporter_id) where status = 'open';

create table tickets (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  user_id uuid not null references users on delete cascade,
  status text not null default 'waiting' check (status in ('waiting', 'answered', 'closed')),
  created_at timestamptz not null
);
create index on tickets (user_id, seq);
create index on tickets (status, seq);

-- The automatic reply has no text: the app words it in the reader's language.
create table ticket_messages (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  ticket_id uuid not null references tickets on delete cascade,
  sender text not null check (sender in ('user', 'moderator', 'automatic')),
  text text,
  created_at timestamptz not null,
  constraint people_write_text check ((sender = 'automatic') = (text is null))
);
create index on ticket_messages (ticket_id, seq);

-- What moderators did, and each ID that they opened.
create table moderation_log (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  moderator_id uuid references users on delete set null,
  user_id uuid references users on delete cascade,
  action text not null,
  reason text,
  created_at timestamptz not null
);
create index on moderation_log (seq);
create index on moderation_log (user_id);
create index on moderation_log (moderator_id);

create index on users (suspended_at, id) where suspended_at is not null;
-- A moderator finds people by how a name, a surname or a business's name starts.
create index users_by_name on users ((lower(name) collate "C"), id);
create index users_by_surname on users ((lower(split_part(name, ' ', -1)) collate "C"), id);
create index users_by_business on users ((lower(business_name) collate "C"), id) where business_name is not null;

-- How many sign-in codes went by SMS on each day in India, so that the cap outlasts a restart.
create table sms_counts (
  day date primary key,
  sent integer not null
);
