import { connect } from '../backend/resources/socket/test-socket.js';
import { expect, expectAccessible, test as base } from './support/index.js';
import { openPhone } from './support/phone.js';
import { pitchPlaying, tapSpeaker, writeTone } from './support/voice.js';

const test = base.extend({
  /** A fake microphone belongs to a whole browser, so each speaker gets one. */
  async openSpeaking({ playwright, launchOptions, server }, provide, testInfo) {
    const [browsers, faults] = [[], []];
    await provide(async (person, hertz, path) => {
      const file = testInfo.outputPath(`${hertz}.wav`);
      writeTone(file, hertz);
      const args = [...launchOptions.args, `--use-file-for-fake-audio-capture=${file}`];
      const browser = await playwright.chromium.launch({ ...launchOptions, args });
      browsers.push(browser);
      const page = await openPhone({ browser, server, faults, person, path, permissions: ['microphone'] });
      await tapSpeaker(page);
      return page;
    });
    for (const browser of browsers) await browser.close();
    expect(faults).toEqual([]);
  },

  async thread({ make, server }, provide) {
    const [hirer, pro] = [await make.hirer(), await make.pro()];
    const { id } = await hirer.post('/conversations', { userId: pro.id });
    const proSocket = await connect(server.url, pro.token);
    await proSocket.say(id, 'Call me');
    await provide({ hirer, pro, proSocket, path: `chat/${id}` });
    await proSocket.close();
  },
});

const button = (page, name) => page.getByRole('button', { name, exact: true });
const expectPitch = (page, hertz) => expect.poll(() => pitchPlaying(page)).toBe(hertz);

async function dial(page) {
  await expect(page.getByText('Call me')).toBeVisible();
  await expect(page.getByText('Not connected')).toBeHidden();
  await button(page, 'Call').click();
}

test('two browsers hold a call: each plays the other’s tone, and mute silences it', async ({
  thread,
  openSpeaking,
}) => {
  const { hirer, pro, path } = thread;
  const callee = await openSpeaking(pro, 1000, 'chats');
  const caller = await openSpeaking(hirer, 600, path);
  await dial(caller);
  await expect(caller.getByText('Ringing…')).toBeVisible();
  await expect(callee.getByText('is calling you')).toBeVisible();
  await expectAccessible(callee);
  await button(callee, 'Answer').click();

  await expectPitch(caller, 1000);
  await expectPitch(callee, 600);
  await expectAccessible(caller);

  await button(caller, 'Mute').click();
  await expect(callee.getByText('Asha Rao has turned their microphone off.')).toBeVisible();
  await expectPitch(callee, null);
  await expectPitch(caller, 1000);
  await button(caller, 'Unmute').click();
  await expectPitch(callee, 600);

  await button(callee, 'Hang up').click();
  await expect(callee).toHaveURL(/chats$/);
  await expect(caller.getByText('The call has ended.')).toBeVisible();
  await button(caller, 'Close').click();
  await expect(caller.getByText('Call me')).toBeVisible();
});

test('voice goes as 60 ms frames of 480 bytes, and a dead line ends the call', async ({ thread, open }) => {
  const { hirer, proSocket, path } = thread;
  const page = await open(hirer, { path, permissions: ['microphone'] });
  await dial(page);
  proSocket.send('call.answer', await proSocket.next('call.incoming'));
  expect(await proSocket.next('audio')).toHaveLength(480);
  proSocket.raw.terminate();
  await expect(page.getByText(/The line dropped/)).toBeVisible();
});

test('a refused microphone is explained, and nobody is rung', async ({ thread, open }) => {
  const page = await open(thread.hirer, { path: thread.path, permissions: [] });
  await dial(page);
  await expect(page.getByText(/The microphone is not allowed/)).toBeVisible();
  expect(await thread.proSocket.heard('call.incoming')).toEqual([]);
});
