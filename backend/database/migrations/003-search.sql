-- What search reads. These rows are derived, and rewritten in the transaction that changes their source.
-- Each index holds whole rows, so a search never visits the table. The keys after `lng` order nothing:
-- they are keys so that the index itself can pass over the rows that fail a test on them.

-- One row for each listed professional and category, and one more for "any category".
create table listings (
  -- The grid point: its longitude, and its place in space in millimetres from the Earth's centre.
  lng float8 not null,
  x float8 not null,
  y float8 not null,
  z float8 not null,
  reach_mm float8 not null,
  -- Bit masks, and the packed result card: see resources/search/columns.js.
  cuisines int8 not null,
  traits int8 not null,
  pro_id uuid not null references users on delete cascade,
  rate int4 not null,
  category int2 not null,
  band int2 not null,
  rating int2 not null,
  experience int2 not null,
  max_guests int2 not null,
  verified bool not null,
  week bit(672) not null,
  words text not null,
  card text not null,
  primary key (pro_id, category)
);
create index listings_near on listings (category, band, lng, reach_mm, rate, rating, experience, max_guests, verified)
  include (x, y, z, cuisines, traits, pro_id, week, words, card);

-- One row for each open job of an active hirer.
create table job_points (
  lng float8 not null,
  x float8 not null,
  y float8 not null,
  z float8 not null,
  job_id uuid primary key references jobs on delete cascade,
  hirer_id uuid not null references users on delete cascade,
  first_day date not null,
  last_day date not null,
  menus int4 not null,
  category int2 not null,
  band int2 not null,
  guests int2 not null,
  weekdays int2 not null
);
create index on job_points (hirer_id);
create index job_points_near on job_points (category, band, lng, guests, last_day)
  include (x, y, z, job_id, hirer_id, first_day, menus, weekdays);

-- Something that a search has found.
create type hit as (rank float8, mm float8, id uuid, share float8, card text);
