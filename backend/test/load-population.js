import { sql } from 'kysely';
import { jobPoint } from '../resources/search/job-points.js';
import { listingRows } from '../resources/search/listings.js';
import { sampleJob, samplePro } from './population.js';

const BATCH = 2000;

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const bigIntsAsText = (_, value) => (typeof value === 'bigint' ? String(value) : value);

/** Inserts rows that share their keys in one statement, which is many times quicker than parameters. */
async function insertMany(db, table, rows) {
  if (!rows.length) return;
  const keys = Object.keys(rows[0]);
  const names = keys.map(snakeCase);
  const records = rows.map((row) => Object.fromEntries(keys.map((key, index) => [names[index], row[key]])));
  const columns = sql.raw(names.join());
  await sql`insert into ${sql.table(table)} (${columns}) select ${columns}
            from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records, bigIntsAsText)})`.execute(
    db,
  );
}

const userRow = (id, role, { name = 'Sample Hirer', lat, lng, locality }, createdAt) => ({
  id,
  role,
  name,
  email: `${id}@example.com`,
  lat,
  lng,
  locality,
  termsAcceptedAt: createdAt,
  createdAt,
});

export async function insertPros(db, pros, now = new Date()) {
  await insertMany(
    db,
    'users',
    pros.map((pro) => userRow(pro.userId, 'pro', pro, now)),
  );
  await insertMany(
    db,
    'profiles',
    pros.map(({ name, avatarId, lat, lng, locality, ...profile }) => profile),
  );
  await insertMany(db, 'listings', pros.filter((pro) => pro.visible).flatMap(listingRows));
}

export async function insertJobs(db, jobs, now = new Date()) {
  await insertMany(
    db,
    'users',
    jobs.map((job) => userRow(job.hirerId, 'hirer', job, now)),
  );
  await insertMany(
    db,
    'jobs',
    jobs.map((job) => ({ ...job, createdAt: now, activeAt: now })),
  );
  await insertMany(db, 'jobPoints', jobs.map(jobPoint));
}

async function inBatches(count, make, insert) {
  let pending;
  for (let first = 0; first < count; first += BATCH) {
    // The next batch is made while the database stores the last.
    const batch = Array.from({ length: Math.min(BATCH, count - first) }, (_, offset) => make(first + offset));
    await pending;
    pending = insert(batch);
  }
  await pending;
}

/** Fills an empty, migrated database with `pros` professionals and `jobs` open jobs, as the product would store them. */
export async function loadPopulation(db, { pros, jobs = 0, towns }) {
  await inBatches(
    pros,
    (index) => samplePro(index, towns),
    (batch) => insertPros(db, batch),
  );
  await inBatches(
    jobs,
    (index) => sampleJob(index, towns),
    (batch) => insertJobs(db, batch),
  );
  await sql`vacuum analyze`.execute(db);
}
