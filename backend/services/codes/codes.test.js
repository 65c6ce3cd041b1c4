import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { beforeEach, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { readConfig } from '../../config.js';
import { tempFolder } from '../../test/temp-folder.js';
import { startWorld } from '../../test/world.js';
import { createCodeSender } from './index.js';

const PHONE = { phone: '+919876543210' };
const EMAIL = { email: 'asha@example.com' };

const world = await startWorld();
// Each test has a day, and so a count of SMS, to itself. The clock stands still, so no test meets midnight.
let now = new Date('2027-03-15T12:00+05:30');
const nextDay = () => (now = new Date(+now + 86_400_000));
beforeEach(nextDay);

/** A sender as a newly started production server has it, with nothing but the database carried over. */
function sender(settings) {
  const config = readConfig({ NODE_ENV: 'production', DATA_DIR: `${tempFolder()}/data`, ...settings });
  const codes = createCodeSender(config);
  return (contact) => codes.send(contact, '246810', { db: world.ctx.db, log: world.ctx.log, now: () => now });
}

async function gateway(t, answer = (reply) => reply.end('sent')) {
  const bodies = [];
  const server = createServer(async (request, response) => {
    bodies.push(await text(request));
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const settings = {
    SMS_URL: `http://127.0.0.1:${server.address().port}/`,
    SMS_BODY: '{"to":"{{phone91}}","text":"{{text}}","entity":"{{entityId}}","dlt":"{{templateId}}"}',
    SMS_ENTITY_ID: '1101',
    SMS_TEMPLATE_ID: '1107',
    SMS_SUCCESS: 'sent',
  };
  return { bodies, start: (more) => sender({ ...settings, ...more }) };
}

async function mailServer(t, options) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => new Promise((resolve) => server.close(resolve)));
  return { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`, MAIL_FROM: 'codes@example.com' };
}

test('production needs a way to send codes', () => assert.throws(() => sender({}), /SMS_URL or SMTP_URL/));

test('an SMS follows the template with its values escaped, and a channel with no settings is refused', async (t) => {
  const { bodies, start } = await gateway(t);
  const send = start({ SMS_TEXT: '"{{code}}"' });
  await send(PHONE);
  await assert.rejects(send(EMAIL), { problems: { email: { code: 'email_not_offered' } } });
  assert.deepEqual(bodies.map(JSON.parse), [
    { to: '919876543210', text: '"246810"', entity: '1101', dlt: '1107' },
  ]);
});

test('the daily cap holds for requests at once and across a restart, until the next day', async (t) => {
  const { bodies, start } = await gateway(t);
  const send = start({ SMS_DAILY_CAP: '2' });
  await Promise.allSettled(Array.from({ length: 5 }, () => send(PHONE)));
  assert.equal(bodies.length, 2);

  const restarted = start({ SMS_DAILY_CAP: '2' });
  await assert.rejects(restarted(PHONE), { status: 429, code: 'sms_used_up' });
  nextDay();
  await restarted(PHONE);
  assert.equal(bodies.length, 3);
});

test('an error and a 200 that reports failure are told to the user, and use up none of the cap', async (t) => {
  for (const answer of [(reply) => reply.writeHead(500).end('sent'), (reply) => reply.end('no credit')]) {
    const send = (await gateway(t, answer)).start({ SMS_DAILY_CAP: '1' });
    await assert.rejects(send(PHONE), { status: 503, code: 'phone_not_sent' });
  }
  await (await gateway(t)).start({ SMS_DAILY_CAP: '1' })(PHONE);
});

test('a gateway that never answers is told to the user, and counted, since the SMS may have gone', async (t) => {
  const send = (await gateway(t, () => {})).start({ SMS_DAILY_CAP: '1', CODE_TIMEOUT_MS: '100' });
  await assert.rejects(send(PHONE), { status: 503, code: 'phone_not_sent' });
  await assert.rejects(send(PHONE), { code: 'sms_used_up' });
});

test('an e-mail goes through SMTP, and a refused address is a field message that is not logged', async (t) => {
  const letters = [];
  const settings = await mailServer(t, {
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('nobody') ? new Error(`No ${address}`) : null),
    onData: async (stream, _, done) => done(null, String(letters.push(await text(stream)))),
  });
  const send = sender(settings);
  await send(EMAIL);
  assert.match(letters[0], /To: asha@example.com[^]*246810/);
  await assert.rejects(send({ email: 'nobody@example.com' }), { status: 422 });
  assert.doesNotMatch(world.logged.join(), /example\.com/);
});

test('a mail server that never answers is told to the user', async (t) => {
  const send = sender({ ...(await mailServer(t, { onConnect() {} })), CODE_TIMEOUT_MS: '100' });
  await assert.rejects(send(EMAIL), { status: 503, code: 'email_not_sent' });
});
