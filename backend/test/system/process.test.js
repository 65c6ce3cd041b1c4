import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { ROOT } from '../../../scripts/shell.js';
import { reservePort } from '../ports.js';
import { apiClient, newPhone, peopleOn } from '../remote-people.js';
import { eventually, startServer } from '../server-process.js';
import { embeddedStorage } from '../storage.js';
import { refused } from '../world.js';

const server = await startServer({
  env: { ...(await embeddedStorage()), LOG_LEVEL: 'debug', TRUST_PROXY: '' },
});
after(() => server.stop('SIGKILL'));
const hirer = await peopleOn(server).hirer({ name: 'Zubeida Kapoor' });

test('a second server on the same data folder is refused, and the first carries on', async () => {
  const second = startServer({ env: { DATA_DIR: server.settings.DATA_DIR } });
  await assert.rejects(second, /exited with 1:\nAnother server is using the data/);
  assert.equal((await hirer.get('/me')).name, 'Zubeida Kapoor');
});

test('a setting that cannot work is named at start', async () => {
  await assert.rejects(startServer({ env: { PORT: 'eighty' } }), /Bad setting PORT/);
  const DATABASE_URL = `postgres://cook:hunter2@127.0.0.1:${await reservePort()}/cooks`;
  await assert.rejects(startServer({ env: { DATABASE_URL } }), ({ message }) => {
    return message.includes('DATABASE_URL cannot be reached') && !message.includes('hunter2');
  });
});

test('stopping npm stops the server that it started', async () => {
  const underNpm = await startServer({ command: ['npm', 'run', 'api'], cwd: ROOT });
  await underNpm.stop('SIGTERM');
  await assert.rejects(fetch(`${underNpm.url}/health`));
});

test('replies carry security headers', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
  assert.match(headers.get('content-security-policy'), /default-src 'self'.*frame-ancestors 'none'/);
});

test('the most detailed log is JSON, with no name, contact, token or place in it', async () => {
  await hirer.get('/search?lat=12.9351&lng=77.6253&radiusKm=5&q=Zubeida');
  await eventually(
    () => server.output.some((line) => line.includes('"/search"')),
    'the request to be logged',
  );
  const log = server.output.filter((line) => !/^(Sign-in code for|Ready at) /.test(line));
  for (const line of log) assert.ok(JSON.parse(line).msg);
  for (const secret of ['Zubeida', hirer.contact.slice(3), hirer.token, '12.935', '77.625', '127.0.0.1']) {
    assert.ok(!log.join().includes(secret), secret);
  }
});

test('a forwarded address is ignored unless its proxy is trusted', async () => {
  // Each client claims an address of its own. All of them count against the one real address.
  const askForCode = () => apiClient(server.url).post('/auth/otp/request', { phone: newPhone() });
  for (let asked = 1; asked < 300; asked++) await askForCode();
  await refused(askForCode(), 429, 'too_often');
});

test('a stop finishes the request under way, and exits with 0', async () => {
  const request = http.request(`${server.url}/me`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${hirer.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const exited = server.stop('SIGTERM');
  await eventually(
    () =>
      fetch(`${server.url}/health`).then(
        () => false,
        () => true,
      ),
    'the port to close',
  );
  request.end(JSON.stringify({ name: 'Saved in time' }));
  const [response] = await once(request, 'response');
  assert.equal((await json(response)).name, 'Saved in time');
  assert.equal(await exited, 0);

  await server.start();
  assert.equal((await hirer.get('/me')).name, 'Saved in time');
});
