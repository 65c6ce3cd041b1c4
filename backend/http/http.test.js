import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../resources/index.js';
import { startWorld } from '../test/world.js';

const world = await startWorld();
const hirer = await world.patch().hirer();

async function send(method, route, body, type = 'application/json') {
  const headers = { authorization: `Bearer ${hirer.token}`, 'content-type': type };
  const response = await fetch(world.url + route, { method, headers, body });
  return [response.status, (await response.json()).error?.code];
}

test('a body that cannot be read is refused with its cause', async () => {
  assert.deepEqual(await send('PUT', '/me', '{"name":'), [422, 'bad_request']);
  assert.deepEqual(await send('PUT', '/me', 'name=Asha', 'text/plain'), [422, 'bad_request']);
  assert.deepEqual(await send('PUT', '/me', '{"__proto__":{"role":"moderator"}}'), [422, 'bad_request']);
  assert.deepEqual(await send('PUT', '/me', '[1]'), [422, 'invalid']);
  assert.deepEqual(await send('PUT', '/me', JSON.stringify({ name: 'a'.repeat(66_000) })), [
    413,
    'too_large',
  ]);
});

test('a JSON request with no body counts as an empty one', async () => {
  assert.deepEqual(await send('POST', '/notifications/read'), [200, undefined]);
});

test('an unknown address or a malformed id is not found', async () => {
  for (const route of ['/nowhere', '/jobs/42', '/pros/%00'])
    assert.deepEqual(await send('GET', route), [404, 'not_found']);
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await world.stranger.get('/openapi.json');
  for (const { method, url } of routes) {
    assert.ok(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary, `${method} ${url}`);
  }
  const { required } = paths['/jobs'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(required, ['category', 'title', 'lat', 'lng', 'locality', 'startDate']);
  assert.ok(paths['/search'].get.parameters.some(({ name }) => name === 'radiusKm'));
});
