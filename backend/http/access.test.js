import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../resources/index.js';
import { picture } from '../test/pictures.js';
import { inDays } from '../test/remote-people.js';
import { refused, startWorld } from '../test/world.js';

const world = await startWorld();
const make = world.patch();
const [hirer, pro] = [await make.hirer(), await make.pro()];
const outsiders = { hirer: await make.hirer(), pro: await make.pro(), moderator: await make.moderator() };

const job = await make.job(hirer);
/** Something of the hirer's and the professional's, for each kind of address that takes an id. */
const OWNED = {
  '/jobs': job,
  '/applications': await pro.post(`/jobs/${job.id}/applications`),
  '/hires': await make.hire(hirer, pro),
  '/offers': await hirer.post('/offers', { proId: pro.id, category: 'house_cook', startDate: inDays(3) }),
  '/conversations': await hirer.post('/conversations', { userId: pro.id }),
  '/media': await pro.upload('gallery', await picture()),
  '/support/tickets': await hirer.post('/support/tickets', { text: 'Hello' }),
};

// Here the id names a listed person, or the caller's own list; or the role alone decides.
const UNOWNED = ['/pros', '/favourites', '/blocks', '/moderation'];
const OPEN_BY_DESIGN = {
  pro: ['GET /jobs/:id', 'POST /jobs/:id/applications'],
  moderator: ['GET /support/tickets/:id', 'POST /support/tickets/:id/messages'],
};

// Valid for every route that takes an id, so that a refusal is never just about the input.
const BODY = { stars: 5, text: 'Hello', reason: 'Because', position: 0, proId: outsiders.pro.id };

const nameOf = ({ method, url }) => `${method} ${url}`;
const call = (person, { method, url }, id = job.id) =>
  person[method.toLowerCase()](url.replace(':id', id), BODY);
const closed = routes.filter((route) => !route.public);

test('only these routes are public', () => {
  assert.deepEqual(
    routes
      .filter((route) => route.public)
      .map(nameOf)
      .sort(),
    [
      'GET /config',
      'GET /geo/locality',
      'GET /geo/reverse',
      'GET /health',
      'GET /media/:id',
      'POST /auth/otp/request',
      'POST /auth/otp/verify',
      'POST /auth/otp/verify-existing',
    ],
  );
});

test('every other route refuses a stranger', async () => {
  for (const route of closed) await refused(call(world.stranger, route), 401);
});

test('every route refuses the wrong role, and moderation is for moderators alone', async () => {
  for (const route of closed) {
    if (route.url.startsWith('/moderation')) assert.deepEqual(route.roles, ['moderator']);
    for (const [role, person] of Object.entries(outsiders)) {
      if (route.roles && !route.roles.includes(role)) await refused(call(person, route), 403);
    }
  }
});

test("every route that takes an id answers 404 for what is someone else's", async () => {
  for (const route of closed.filter(({ url }) => url.includes(':id'))) {
    if (UNOWNED.some((start) => route.url.startsWith(start))) continue;
    const owned = OWNED[route.url.split('/:id')[0]];
    assert.ok(owned, `Add something for ${nameOf(route)} to OWNED`);
    for (const [role, person] of Object.entries(outsiders)) {
      if (route.roles?.includes(role) === false || OPEN_BY_DESIGN[role]?.includes(nameOf(route))) continue;
      await refused(call(person, route, owned.id), 404);
    }
  }
});
