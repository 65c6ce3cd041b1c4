create function guests_fit(category text, guests integer) returns boolean language sql immutable
return (
  case category when 'party_cook' then guests between 1 and 50
                when 'catering' then guests between 51 and 2000
                else guests is null end
) is true;

create table jobs (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  hirer_id uuid not null references users on delete cascade,
  status text not null default 'open' check (status in ('open', 'filled', 'closed')),
  category category not null,
  title text not null,
  description text,
  lat float8 not null,
  lng float8 not null,
  locality text not null,
  start_date date not null,
  recurring boolean not null,
  weekdays smallint[] not null check (weekdays <@ '{0,1,2,3,4,5,6}'),
  start_time clock_time,
  end_time clock_time,
  guest_count smallint,
  menu_type menu_type,
  cuisines text[] not null check (cardinality(cuisines) <= 15),
  budget rupees,
  budget_unit rate_unit,
  venue_type text,
  level text,
  work_type text,
  meals text[] not null,
  household_size smallint,
  occasion text,
  service_style text,
  created_at timestamptz not null,
  active_at timestamptz not null,
  warned_at timestamptz,
  -- A deleted job keeps its row, so that those who applied still see their outcome.
  deleted_at timestamptz,
  constraint guests_fit_category check (guests_fit(category, guest_count)),
  constraint budget_has_unit check ((budget is null) = (budget_unit is null)),
  constraint recurring_has_days check (recurring = (cardinality(weekdays) > 0)),
  constraint deleted_is_closed check (deleted_at is null or status = 'closed')
);
create index on jobs (hirer_id, seq);
create index on jobs (start_date) where status = 'open' and not recurring;
create index on jobs (active_at) where status = 'open' and recurring;

create table applications (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  job_id uuid not null references jobs on delete cascade,
  pro_id uuid not null references users on delete cascade,
  note text,
  quoted_rate rupees,
  quoted_unit rate_unit,
  status text not null check (status in ('applied', 'shortlisted', 'hired', 'declined', 'withdrawn')),
  end_reason text,
  created_at timestamptz not null,
  unique (job_id, pro_id),
  constraint quote_has_unit check ((quoted_rate is null) = (quoted_unit is null)),
  constraint ended_with_reason check ((status in ('declined', 'withdrawn')) = (end_reason is not null))
-- A job's applications all end at once. With room on their pages, that touches no index.
) with (fillfactor = 50);
create index on applications (pro_id, seq);

create table invitations (
  job_id uuid not null references jobs on delete cascade,
  pro_id uuid not null references users on delete cascade,
  seq bigserial,
  created_at timestamptz not null,
  primary key (job_id, pro_id)
);
create index on invitations (pro_id, seq);

create table offers (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  hirer_id uuid not null references users on delete cascade,
  pro_id uuid not null references users on delete cascade,
  status text not null default 'open' check (status in ('open', 'accepted', 'declined', 'withdrawn')),
  category category not null,
  -- Where the work is: a grid point, never the exact spot.
  lat float8 not null,
  lng float8 not null,
  locality text not null,
  start_date date not null,
  weekdays smallint[] not null default '{}' check (weekdays <@ '{0,1,2,3,4,5,6}'),
  start_time clock_time,
  end_time clock_time,
  guest_count smallint,
  menu_type menu_type,
  rate rupees,
  rate_unit rate_unit,
  note text,
  created_at timestamptz not null,
  constraint guests_fit_category check (guests_fit(category, guest_count)),
  constraint rate_has_unit check ((rate is null) = (rate_unit is null))
);
create index on offers (hirer_id, seq);
create index on offers (pro_id, seq);
create unique index one_open_offer on offers (hirer_id, pro_id) where status = 'open';

-- A hire holds its own copy of the terms: it outlives changes to its job, and the other side's account.
create table hires (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  job_id uuid references jobs on delete set null,
  offer_id uuid unique references offers on delete set null,
  fills_job boolean not null default false,
  hirer_id uuid references users on delete set null,
  pro_id uuid references users on delete set null,
  status text not null default 'active' check (status in ('active', 'completed', 'cancelled')),
  category category not null,
  start_date date not null,
  weekdays smallint[] not null default '{}' check (weekdays <@ '{0,1,2,3,4,5,6}'),
  start_time clock_time,
  end_time clock_time,
  guest_count smallint,
  rate rupees,
  rate_unit rate_unit,
  completed_at timestamptz,
  ended_by text check (ended_by in ('hirer', 'pro')),
  end_reason text,
  -- Stays true when the review is deleted: there is no second one.
  reviewed boolean not null default false,
  created_at timestamptz not null,
  constraint completed_has_time check ((status = 'completed') = (completed_at is not null))
);
create index on hires (hirer_id, seq);
create index on hires (pro_id, seq);
create index on hires (job_id);
create unique index one_hire_fills_a_job on hires (job_id) where fills_job and status <> 'cancelled';
create unique index one_active_hire_each on hires (job_id, pro_id) where status = 'active';

create table reviews (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  hire_id uuid unique references hires on delete set null,
  hirer_id uuid references users on delete set null,
  pro_id uuid references users on delete set null,
  stars smallint not null check (stars between 1 and 5),
  text text,
  created_at timestamptz not null
);
create index on reviews (pro_id, seq);
create index on reviews (hirer_id);

-- `payload` holds ids and codes only.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigserial,
  user_id uuid not null references users on delete cascade,
  type text not null,
  actor_id uuid references users on delete set null,
  job_id uuid references jobs on delete set null,
  payload jsonb not null,
  read_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, seq);
create index on notifications (actor_id) where actor_id is not null;
create index on notifications (job_id) where job_id is not null;
