import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
const make = world.patch();

test('onboarding resumes where it stopped', async () => {
  const person = await make.signIn();
  const step = async (changes) => (await person.put('/me', changes)).onboarding;
  assert.equal(await step({ role: 'pro', name: 'Meena' }), 'role');
  assert.equal(await step({ location: make.at() }), 'role');
  await refused(person.get('/jobs/board'), 403, 'onboarding');
  assert.equal(await step({ acceptedTerms: true }), 'profile');
  await person.put('/me/profile', { categories: ['chef'], radiusKm: 5 });
  assert.equal(await step({}), null);
});

test('names are saved unchanged', async () => {
  const hirer = await make.hirer();
  for (const name of ['सुनीता', 'K. Lakshmi', "D'Souza", '<script>', "'; --"]) {
    assert.equal((await hirer.put('/me', { name })).name, name);
  }
});

test('bad input gets a message for each field, and changes nothing', async () => {
  const hirer = await make.hirer();
  const bad = {
    name: 'a\0',
    role: 'moderator',
    acceptedTerms: false,
    location: { ...make.at(), lat: 51.5, lng: 0 },
  };
  const { fields } = await refused(hirer.put('/me', { ...bad, businessName: 'Café' }), 422);
  assert.deepEqual(Object.keys(fields).sort(), Object.keys(bad).sort());
  assert.equal((await hirer.get('/me')).businessName, null);
});

test('the role can change until the first job or application', async () => {
  const here = world.patch();
  const [hirer, pro] = [await here.hirer(), await here.pro()];
  const found = async () =>
    (await hirer.get(`/search?${new URLSearchParams({ ...here.at(), radiusKm: 5 })}`)).items.length;
  await pro.put('/me', { role: 'hirer' });
  assert.equal(await found(), 0);
  await pro.put('/me', { role: 'pro' });
  assert.equal(await found(), 1);

  await pro.post(`/jobs/${(await here.job(hirer)).id}/applications`);
  await refused(pro.put('/me', { role: 'hirer' }), 409, 'role_fixed');
  await refused(hirer.put('/me', { role: 'pro' }), 409, 'role_fixed');
});
