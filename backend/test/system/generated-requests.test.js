import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { describeTables } from '../../backup/tables.js';
import { newAddress, peopleOn } from '../remote-people.js';
import { startWorld } from '../world.js';
import { anything, fittingOrNot } from './json-values.js';
import { tryEveryFeature } from './every-feature.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUESTS_EACH = Number(process.env.FUZZ_REQUESTS ?? 40);

const world = await startWorld();
const { pool } = world.ctx.database;
const { paths } = await world.stranger.get('/openapi.json');
const tables = (await describeTables(pool)).filter(({ columns }) => columns.id === 'uuid');
const seen = new Set();

/** New people with one of everything, and the ids of the rows that this made, by table. */
async function newScene() {
  world.advance({ minutes: 1 }); // a moderator's next code
  const make = peopleOn(world);
  const { hirer, pro, moderator } = await tryEveryFeature(make, world.url);
  const rows = [];
  for (const { name } of tables) {
    const found = (await pool.query(`SELECT id FROM ${name}`)).rows.filter(({ id }) => !seen.has(id));
    rows.push(...found.map(({ id }) => ({ table: name, id })));
  }
  for (const { id } of rows) seen.add(id);
  const usual = {
    ...make.at(),
    category: 'house_cook',
    categories: ['house_cook'],
    proId: pro.id,
    userId: pro.id,
  };
  return {
    tokens: [hirer.token, pro.token, moderator.token],
    rows,
    known: { ids: rows.map(({ id }) => id), usual },
  };
}

function requestsFor(path, { parameters = [], requestBody }, { tokens, rows, known }) {
  const resource = path.match(/(\w+)\/\{/)?.[1];
  const table = tables.find(({ name }) => name.endsWith(resource))?.name ?? 'users';
  const likely = rows.filter((row) => row.table === table).map(({ id }) => id);
  const inQuery = parameters.filter((parameter) => parameter.in === 'query');
  const querySchema = {
    type: 'object',
    properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
    required: inQuery.filter(({ required }) => required).map(({ name }) => name),
  };
  return fc.record({
    token: fc.constantFrom(...tokens),
    id: fc.oneof({ arbitrary: fc.constantFrom(...likely, ...likely, known.ids[0]), weight: 8 }, anything),
    query: inQuery.length > 0 ? fittingOrNot(querySchema, known) : fc.constant({}),
    body: fittingOrNot(requestBody?.content['application/json']?.schema ?? { type: 'object' }, known),
    key: fc.constantFrom(undefined, 'once', 'twice'),
  });
}

const asText = (value) =>
  Array.isArray(value)
    ? value.map(asText).join()
    : typeof value === 'string'
      ? value.toWellFormed()
      : JSON.stringify(value);

function send(method, path, { token, id, query, body, key }) {
  const given = Object.entries(query ?? {}).filter(([, value]) => value !== undefined && value !== null);
  const search = new URLSearchParams(given.map(([name, value]) => [name, asText(value)]));
  return world.app.inject({
    method,
    url: `${path.replace(/\{\w+\}/g, encodeURIComponent(asText(id)))}?${search}`,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'x-forwarded-for': newAddress(),
      ...(key && { 'idempotency-key': key }),
    },
    payload: method === 'get' ? undefined : JSON.stringify(body),
  });
}

const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, operation })),
);
const succeeded = new Set();
let scene;

// Reads go first and share one scene. Each write gets its own, as it may delete or sign out its people.
for (const { path, method, operation } of operations.toSorted(
  (a, b) => (b.method === 'get') - (a.method === 'get'),
)) {
  test(`${method.toUpperCase()} ${path} never fails with a 5xx`, async () => {
    if (!scene || method !== 'get') scene = await newScene();
    for (const request of fc.sample(requestsFor(path, operation, scene), {
      seed: SEED,
      numRuns: REQUESTS_EACH,
    })) {
      const { statusCode } = await send(method, path, request);
      assert.ok(
        statusCode < 500,
        `${statusCode} for ${JSON.stringify(request).slice(0, 1000)}\n${world.logged.at(-1)}`,
      );
      if (statusCode < 300) succeeded.add(operation);
    }
  });
}

test('most operations were reached, not only refused', (t) => {
  t.diagnostic(`${succeeded.size} of ${operations.length} operations succeeded at least once`);
  assert.ok(succeeded.size > operations.length * 0.7);
});
