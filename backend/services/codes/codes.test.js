import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { readConfig } from '../../config.js';
import { tempFolder } from '../../test/temp-folder.js';
import { createLimits } from '../limits.js';
import { createCodeSender } from './index.js';

const PHONE = { phone: '+919876543210' };

function sender(settings) {
  const config = readConfig({ NODE_ENV: 'production', DATA_DIR: `${tempFolder()}/data`, ...settings });
  const [codes, ctx] = [
    createCodeSender(config),
    { limits: createLimits(config), log: { warn() {}, error() {} } },
  ];
  return (contact) => codes.send(contact, '246810', ctx);
}

async function gateway(t, answer, settings) {
  const bodies = [];
  const server = createServer(async (request, response) => {
    bodies.push(await text(request));
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const SMS_BODY = '{"to":"{{phone91}}","text":"{{text}}","dlt":"{{templateId}}"}';
  const SMS_URL = `http://127.0.0.1:${server.address().port}/`;
  return { bodies, send: sender({ SMS_URL, SMS_BODY, SMS_TEMPLATE_ID: '1107', ...settings }) };
}

test('production needs a way to send codes', () => assert.throws(() => sender({}), /SMS_URL or SMTP_URL/));

test('an SMS follows the template, with its values escaped, up to the daily cap', async (t) => {
  const { bodies, send } = await gateway(t, (reply) => reply.end(), {
    SMS_TEXT: '"{{code}}"',
    SMS_DAILY_CAP: '1',
  });
  await send(PHONE);
  await assert.rejects(send(PHONE), { code: 'sms_used_up' });
  await assert.rejects(send({ email: 'asha@example.com' }), { status: 422 });
  assert.deepEqual(bodies.map(JSON.parse), [{ to: '919876543210', text: '"246810"', dlt: '1107' }]);
});

test('an error, a 200 that reports failure and a timeout are each told to the user', async (t) => {
  for (const answer of [
    (reply) => reply.writeHead(500).end('sent'),
    (reply) => reply.end('no credit'),
    () => {},
  ]) {
    const { send } = await gateway(t, answer, { SMS_SUCCESS: 'sent', CODE_TIMEOUT_MS: '300' });
    await assert.rejects(send(PHONE), { status: 503, code: 'phone_not_sent' });
  }
});

test('an e-mail goes through SMTP, and a refused address is a field message', async (t) => {
  const letters = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) => done(address.startsWith('nobody') ? new Error('No such user') : null),
    onData: async (stream, _, done) => done(null, String(letters.push(await text(stream)))),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => new Promise((resolve) => server.close(resolve)));
  const send = sender({
    SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
    MAIL_FROM: 'codes@example.com',
  });
  await send({ email: 'asha@example.com' });
  assert.match(letters[0], /To: asha@example.com[^]*246810/);
  await assert.rejects(send({ email: 'nobody@example.com' }), { status: 422 });
});
