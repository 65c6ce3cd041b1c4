import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storedFiles } from '../../test/leaving.js';
import { KEPT_REVIEW, liveMarkedLives, MARKER } from '../../test/marked-lives.js';
import { bytesFound } from '../../test/temp-folder.js';
import { startWorld } from '../../test/world.js';
import { contactKey } from '../auth/codes.js';
import { TABLES } from './fates.js';

const world = await startWorld({ LOG_LEVEL: 'debug' });
const { ctx } = world;
const select = async (text) => (await ctx.database.pool.query(text)).rows;

/** Every row of every table, as JSON text by table. */
async function everyRow() {
  const tables = await select(`select format('%I.%I', schemaname, tablename) as name, tablename from pg_tables
                               where schemaname not in ('pg_catalog', 'information_schema')`);
  const rows = {};
  for (const { name, tablename } of tables) {
    rows[tablename] = (await select(`select to_json(t)::text as row from ${name} t`)).map(({ row }) => row);
  }
  return rows;
}

const mentioning = (needles) => (row) => needles.some((needle) => row.includes(needle));

const { make, leavers, others, moderator } = await liveMarkedLives(world);
const gone = Object.values(leavers);
const goneIds = gone.map(({ id }) => id);
const needles = [
  MARKER,
  ...gone.flatMap(({ id, phone, email, location }) => [
    id,
    phone.slice(3),
    email,
    contactKey(ctx, email),
    String(location.lat),
  ]),
];
const before = await everyRow();

/** The ids of the leavers and of all that hangs on them, found by following ids from row to row. */
function idsOfTheirThings() {
  const idsIn = (table, ids, column = 'id') =>
    before[table]
      .filter(mentioning(ids))
      .map((row) => JSON.parse(row)[column])
      .filter(Boolean);
  const threads = idsIn('conversations', goneIds);
  const owned = ['jobs', 'tickets', 'reviews'].flatMap((table) => idsIn(table, goneIds));
  return [...goneIds, ...threads, ...owned, ...idsIn('messages', threads, 'media_id')];
}

test('the two have left their mark in every table that can hold one', async () => {
  const theirs = mentioning([...needles, ...idsOfTheirThings()]);
  const untouched = Object.keys(TABLES).filter((table) => !before[table].some(theirs));
  assert.deepEqual(untouched.sort(), ['backlog', 'calls', 'erasures', 'file_removals', 'sms_counts']);
  // With a database server and an object store, the data folder holds none of it to begin with.
  assert.equal(bytesFound(ctx.config.dataDir, [MARKER]).length > 0, !ctx.config.databaseUrl);
});

test("each can download all that they wrote, with their pictures, and nobody else's contact details", async () => {
  for (const person of gone) {
    const data = await person.get('/me/export');
    const text = JSON.stringify(data);
    const own = [...person.written, person.phone, person.email, String(person.location.lat)];
    assert.deepEqual(
      own.filter((needle) => !text.includes(needle)),
      [],
    );

    for (const other of [...gone, ...Object.values(others)].filter(({ id }) => id !== person.id)) {
      for (const detail of [other.phone.slice(3), other.email, String(other.location.lat)])
        assert.ok(!text.includes(detail), detail);
    }
    const pictures = data.files.filter(({ kind }) => kind !== 'id_doc');
    assert.equal(pictures.length, person.role === 'pro' ? 4 : 3);
    for (const { id, base64 } of pictures)
      assert.equal(base64, (await person.get(`/media/${id}`)).toString('base64'));
    assert.deepEqual(
      data.files.filter(({ kind, base64 }) => kind === 'id_doc' && base64),
      [],
    );
  }
});

test('from the request on, nothing that the others can read names them', async () => {
  for (const person of gone) await person.post('/me/deletion');
  await world.settled();
  assert.deepEqual(bytesFound(ctx.config.dataDir, [`${leavers.pro.name} on an ID`]), []);
  const reads = [
    [others.hirer, ['/suggestions', '/favourites', '/offers', '/hires', '/jobs/mine', '/notifications']],
    [others.pro, ['/jobs/board', '/jobs/invited', '/applications', '/offers', '/hires', '/notifications']],
    [moderator, ['/moderation/verifications']],
  ];
  for (const [reader, routes] of reads) {
    for (const route of routes) {
      // What the reader wrote themselves is theirs until the purge.
      const text = JSON.stringify(await reader.get(route)).replaceAll(`About ${leavers.pro.name}`, '');
      assert.deepEqual(
        needles.filter((needle) => text.includes(needle)),
        [],
        route,
      );
    }
  }
});

test('after the purge, no table, byte on disk or log line holds anything of them', async () => {
  await (await make.signIn(leavers.hirer.contact)).post('/me/deletion/erase');
  world.advance({ days: 14 });
  await world.runTask('purge-accounts');
  await world.settled();

  const after = await everyRow();
  assert.deepEqual(Object.values(after).flat().filter(mentioning(needles)), []);
  assert.deepEqual(world.logged.filter(mentioning(needles)), []);
  const binaryIds = goneIds.map((id) => Buffer.from(id.replaceAll('-', ''), 'hex'));
  assert.deepEqual(bytesFound(ctx.config.dataDir, [...needles, ...binaryIds]), []);

  const mediaIds = after.media.map((row) => JSON.parse(row).id);
  const fileIds = new Set((await storedFiles(ctx.files)).map((key) => key.slice(0, 36)));
  assert.deepEqual([...fileIds].sort(), mediaIds.sort());
  assert.equal(after.reviews.filter(mentioning([KEPT_REVIEW])).length, 2);
});

test("everyone else's data is as it was, but for the bare record of their dealings with the two", async () => {
  const after = await everyRow();
  const theirs = mentioning([...needles, ...idsOfTheirThings()]);
  const lost = Object.keys(TABLES).flatMap((table) =>
    before[table].filter((row) => !theirs(row) && !after[table].includes(row)),
  );
  assert.deepEqual(lost, []);

  const changed = Object.keys(TABLES).filter((table) =>
    after[table].some((row) => !before[table].includes(row)),
  );
  assert.deepEqual(changed.sort(), ['erasures', 'hires', 'notifications', 'reviews']);
  for (const person of Object.values(others)) {
    const count = (rows) => rows.hires.filter(mentioning([person.id])).length;
    assert.equal(count(after), count(before));
  }
});
