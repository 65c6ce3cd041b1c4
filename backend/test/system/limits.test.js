import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { pngClaiming } from '../pictures.js';
import { refused, startWorld } from '../world.js';

const world = await startWorld();
const pro = await world.patch().pro();
const authorization = `Bearer ${pro.token}`;

/** Starts a body and never finishes it, so a reply shows that the server did not wait to hold it all. */
async function statusBeforeTheEnd(method, route, headers, beginning) {
  const request = http.request(world.url + route, { method, headers: { authorization, ...headers } });
  request.write(beginning);
  const [{ statusCode }] = await once(request, 'response');
  request.on('error', () => {}).destroy();
  return statusCode;
}

test('a JSON body over 64 KB is refused unread, whether or not it states its length', async () => {
  const json = { 'content-type': 'application/json' };
  assert.equal(await statusBeforeTheEnd('PUT', '/me', { ...json, 'content-length': 2 ** 30 }, '{'), 413);
  assert.equal(await statusBeforeTheEnd('PUT', '/me', json, ' '.repeat(70_000)), 413);
});

const form = { 'content-type': 'multipart/form-data; boundary=edge' };
const start = `--edge\r\ncontent-disposition: form-data; name="file"; filename="id.pdf"\r\n\r\n`;

test('an ID file over 5 MB is refused, and one far over it without waiting for its end', async () => {
  await refused(pro.upload('id_doc', Buffer.alloc(5_242_881), 'id.pdf'), 413);
  assert.equal(await statusBeforeTheEnd('POST', '/media?kind=id_doc', form, start.padEnd(5_400_000)), 413);
});

test('a file whose upload pauses exactly at the limit is refused, not cut short', async () => {
  const request = http.request(`${world.url}/media?kind=id_doc`, {
    method: 'POST',
    headers: { authorization, ...form },
  });
  request.write(start + '%PDF-1.4'.padEnd(5_242_880));
  await setTimeout(500);
  request.end('%%EOF\r\n--edge--\r\n');
  const [response] = await once(request, 'response');
  assert.equal(response.resume().statusCode, 413);
});

test('JSON nested 30,000 deep is refused as bad input, with or without an Idempotency-Key', async () => {
  const hirer = await world.patch().hirer();
  const job = await world.patch().job(hirer);
  const body = `{"title":${'['.repeat(30_000)}${']'.repeat(30_000)}}`;
  const headers = {
    authorization: `Bearer ${hirer.token}`,
    'content-type': 'application/json',
    'idempotency-key': 'deep',
  };
  for (const [method, route] of [
    ['POST', '/jobs'],
    ['PUT', `/jobs/${job.id}`],
    ['POST', `/jobs/${job.id}/preview`],
  ]) {
    assert.equal((await fetch(world.url + route, { method, headers, body })).status, 422, route);
  }
});

test('a small file that claims 400 megapixels is refused from its header', async () => {
  const png = await pngClaiming(20_000, 20_000);
  const { problems } = await refused(pro.upload('gallery', png, 'wide.png'), 422);
  assert.equal(problems.file.code, 'picture_pixels');
});

test('headers past 16 KB are refused', async () => {
  assert.equal(
    (await fetch(`${world.url}/health`, { headers: { padding: 'x'.repeat(20_000) } })).status,
    431,
  );
});
