-- Times come from the server's clock, not the database's, so that tests can move them.
-- `seq` orders a table's rows for paging.

create domain clock_time as text check (value ~ '^([01][0-9]|2[0-3]):(00|15|30|45)$');
create domain rupees as integer check (value between 1 and 10000000);
create domain category as text check (value in ('chef', 'house_cook', 'party_cook', 'catering'));
create domain rate_unit as text check (value in ('month', 'day', 'plate'));
create domain menu_type as text check (value in ('veg', 'non_veg', 'jain', 'mixed'));

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Moderators are named in the settings, never here.
  role text check (role in ('hirer', 'pro')),
  name text,
  phone text unique,
  email text unique,
  business_name text,
  avatar_id uuid,
  lat float8,
  lng float8,
  locality text,
  city text,
  preferences jsonb,
  terms_version text,
  terms_accepted_at timestamptz,
  suspended_at timestamptz,
  suspension_reason text,
  deletion_requested_at timestamptz,
  -- A suspension outlasts a deletion request, so a restored account is suspended still.
  status text not null generated always as (
    case when deletion_requested_at is not null then 'deleted'
         when suspended_at is not null then 'suspended'
         else 'active' end
  ) stored,
  created_at timestamptz not null,
  constraint has_contact check (phone is not null or email is not null),
  constraint whole_location check (num_nulls(lat, lng, locality) in (0, 3))
);
create index on users (avatar_id) where avatar_id is not null;

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on sessions (user_id);

-- The contact and the code are both stored as keyed hashes.
create table sign_in_codes (
  contact_key text primary key,
  code_hash text,
  sent_at timestamptz[] not null default '{}',
  failures smallint not null default 0,
  touched_at timestamptz not null
);

create table idempotency_records (
  user_id uuid not null references users on delete cascade,
  key text not null,
  request_hash text not null,
  reply json,
  -- Everyone the request dealt with, since the reply may name them.
  people uuid[] not null default '{}',
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_records using gin (people);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  seq bigserial,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table media (
  id uuid primary key,
  seq bigserial,
  owner_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('avatar', 'gallery', 'id_doc', 'chat')),
  content_type text not null,
  created_at timestamptz not null
);
create index on media (owner_id, kind, seq);
alter table users add foreign key (avatar_id) references media on delete set null;

-- Files that are to be removed from storage. However a media row goes, its files end up here.
create table file_removals (
  media_id uuid primary key,
  due_at timestamptz not null
);

create function queue_file_removals() returns trigger language plpgsql as $$
begin
  insert into file_removals select id, 'epoch' from removed on conflict (media_id) do update set due_at = 'epoch';
  return null;
end $$;

create trigger media_removed after delete on media
  referencing old table as removed for each statement execute function queue_file_removals();

create table profiles (
  user_id uuid primary key references users on delete cascade,
  categories text[] not null
    check (cardinality(categories) > 0 and categories <@ '{chef,house_cook,party_cook,catering}'),
  radius_km smallint not null check (radius_km between 1 and 50),
  max_guests smallint,
  bio text,
  cuisines text[] not null default '{}' check (cardinality(cuisines) <= 15),
  languages text[] not null default '{}',
  menu_types text[] not null default '{veg}' check (cardinality(menu_types) > 0 and menu_types <@ '{veg,non_veg,jain}'),
  experience_years smallint not null default 0 check (experience_years between 0 and 60),
  rate_daily rupees,
  rate_monthly rupees,
  rate_per_plate rupees,
  venue_types text[] not null default '{}',
  level text,
  work_types text[] not null default '{}',
  service_styles text[] not null default '{}',
  fssai text,
  availability jsonb not null default '[]',
  verification text not null default 'none' check (verification in ('none', 'pending', 'verified', 'rejected')),
  rating_stars integer not null default 0,
  rating_count integer not null default 0,
  visible boolean not null default true,
  constraint max_guests_fit_categories check ((
    case when 'catering' = any (categories) then max_guests between 51 and 2000
         when 'party_cook' = any (categories) then max_guests between 1 and 50
         else max_guests is null end
  ) is true)
);

create table favourites (
  user_id uuid not null references users on delete cascade,
  pro_id uuid not null references users on delete cascade,
  seq bigserial,
  primary key (user_id, pro_id)
);
create index on favourites (pro_id);
