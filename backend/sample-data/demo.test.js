import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { CATEGORY_IDS } from '@cook/rules';
import { copyEmptyDatabase } from '../test/empty-database.js';
import { apiClient } from '../test/remote-people.js';
import { entryFile, startServer } from '../test/server-process.js';
import { tempFolder } from '../test/temp-folder.js';
import { CITIES } from './cities.js';

const realFolder = path.join(tempFolder(), 'data');
await copyEmptyDatabase(path.join(`${realFolder}-demo`, 'database'));
const server = await startServer({
  command: [process.execPath, entryFile('demo')],
  env: {
    DATA_DIR: realFolder,
    HOST: '127.0.0.2',
    DATABASE_URL: 'not even an address',
    NODE_ENV: 'production',
  },
});
after(() => server.stop());

const stranger = apiClient(server.url);
const { demo } = await stranger.get('/config');

async function signIn({ phone }) {
  await stranger.post('/auth/otp/request', { phone });
  const { token, user } = await stranger.post('/auth/otp/verify', { phone, code: '123456' });
  return { ...user, ...apiClient(server.url, token) };
}

const people = await Promise.all(demo.accounts.map(signIn));
const [hirer] = people;
const itemsAt = async (person, route) => (await person.get(route)).items;

test('the demo ignores the real settings, leaves the real folder alone and prints no codes', () => {
  assert.equal(existsSync(realFolder), false);
  assert.ok(!server.output.some((line) => line.startsWith('Sign-in code')));
});

test('the code 123456 opens a sample account of each role, ready to use', () => {
  assert.deepEqual(new Set(people.map(({ role }) => role)), new Set(['hirer', 'pro', 'moderator']));
  assert.ok(people.every(({ onboarding }) => onboarding === null));
});

test('each of six cities has professionals to compare in every category', async () => {
  assert.ok(CITIES.length >= 6);
  for (const city of CITIES) {
    const [{ lat, lng }] = await itemsAt(stranger, `/geo/locality?q=${city.localities[0]}, ${city.name}`);
    for (const category of CATEGORY_IDS) {
      const cards = await itemsAt(hirer, `/search?lat=${lat}&lng=${lng}&radiusKm=10&category=${category}`);
      assert.ok(cards.length >= 2, `${category} in ${city.name}`);
      assert.ok(cards.some(({ ratingCount }) => ratingCount > 0));
    }
  }
});

test('the sample hirer has applicants, a hire to complete and one to review', async () => {
  const hires = await itemsAt(hirer, '/hires');
  assert.ok((await itemsAt(hirer, '/jobs/mine')).every(({ applicantCount }) => applicantCount >= 2));
  assert.ok(hires.some(({ status }) => status === 'active'));
  assert.ok(hires.some(({ canReview }) => canReview));
});

test('each sample professional is marked as one, and has a job to apply to', async () => {
  for (const cook of people.filter(({ role }) => role === 'pro')) {
    assert.match((await cook.get('/me/profile')).bio, /\(Sample\)$/);
    assert.ok(
      (await itemsAt(cook, '/jobs/board')).some(({ application }) => !application),
      cook.name,
    );
  }
});

test('the sample hirer has chats to carry on', async () => {
  const threads = await itemsAt(hirer, '/conversations');
  assert.ok(threads.length >= 2 && threads.every(({ canCall }) => canCall));
});

test('some professionals have the badge, and one ID waits for the moderator', async () => {
  const moderator = people.find(({ role }) => role === 'moderator');
  assert.equal((await itemsAt(moderator, '/moderation/verifications')).length, 1);
  assert.ok((await itemsAt(hirer, '/suggestions')).some(({ verified }) => verified));
});

test('a restart keeps the data and adds no more', async () => {
  const before = await itemsAt(hirer, '/jobs/mine');
  await server.restart();
  assert.deepEqual(await itemsAt(hirer, '/jobs/mine'), before);
});
