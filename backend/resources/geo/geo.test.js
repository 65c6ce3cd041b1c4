import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
const { stranger } = world;

const search = (query) => stranger.get(`/geo/locality?${new URLSearchParams(query)}`);

test('a found locality needs no token, and can be saved as it comes', async () => {
  const { items, nextCursor } = await search({ q: 'कोथरूड' });
  const hirer = await world.patch().hirer({ location: items[0] });

  assert.equal(nextCursor, null);
  assert.deepEqual(hirer.location, {
    lat: items[0].lat,
    lng: items[0].lng,
    locality: 'Kothrud',
    city: 'Pune',
  });
});

test('a point favours the places near it, and half a point is ignored', async () => {
  const cityFor = async (point) => (await search({ q: 'indira nagar', ...point })).items[0].city;

  assert.equal(await cityFor({ lat: 26.85, lng: 80.95 }), 'Lucknow');
  assert.equal(await cityFor({ lat: 26.85 }), 'Bengaluru');
});

test('a missing, overlong or unreadable query gets a field message', async () => {
  for (const query of [{}, { q: ' ' }, { q: 'a'.repeat(201) }, { q: 'po\0wai' }]) {
    assert.ok((await refused(search(query), 422)).fields.q);
  }
});

test('a point in India is named, and one abroad is refused', async () => {
  const place = await stranger.get('/geo/reverse?lat=12.9323&lng=77.625');
  assert.equal(`${place.locality}, ${place.city}`, 'Koramangala, Bengaluru');

  const { problems } = await refused(stranger.get('/geo/reverse?lat=27.72&lng=85.32'), 422);
  assert.equal(problems.lat.code, 'outside_india');
});
