import sharp from 'sharp';
import { connect } from '../backend/resources/socket/test-socket.js';
import { expect, expectAccessible, test } from './support/index.js';

const OFFLINE = 'You are offline. Connect and try again.';

const composer = (page) => page.getByRole('textbox', { name: 'Message' });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const bubble = (page, text) => page.getByTestId('messages').getByText(text, { exact: true });
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function connected(page) {
  await expect(composer(page)).toBeVisible();
  await expect(page.getByText('Not connected')).toBeHidden();
}

async function send(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** A hirer and a cook with a thread. The cook writes through a bare socket. */
async function pair({ make, server }) {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const { id } = await hirer.post('/conversations', { userId: pro.id });
  const socket = await connect(server.url, pro.token);
  return { hirer, pro, id, path: `chat/${id}`, proSays: (text) => socket.say(id, text) };
}

test('check 5: the hirer gets an alert when a cook applies, and it opens the applicant', async ({
  make,
  open,
}) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const job = await make.job(hirer, { title: 'Dinner for four' });
  const hirerPage = await open(hirer);
  const proPage = await open(pro, { path: `jobs/${job.id}` });
  await expect(hirerPage.getByRole('button', { name: /^Dinner for four/ })).toBeVisible();

  await proPage.getByRole('button', { name: 'Apply' }).click();
  await hirerPage.getByRole('alert').getByText('Sunita Devi applied for “Dinner for four”').click();
  await expect(hirerPage.getByRole('button', { name: /^Shortlist/ })).toBeVisible();
});

test('check 8: Call is disabled with no messages, and enabled on both sides after one', async ({
  make,
  open,
}) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const proPage = await open(pro, { path: 'chats' });
  const page = await open(hirer, { path: `pros/${pro.id}` });
  await expect(proPage.getByText('No chats yet')).toBeVisible();
  await button(page, 'Chat').click();
  await connected(page);
  await expect(button(page, 'Call')).toBeDisabled();

  await send(page, 'Are you free on Monday?');
  await expect(button(page, 'Call')).toBeEnabled();
  await expect(proPage.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await expectAccessible(proPage);
  await proPage.getByRole('button', { name: /^Asha Rao, 1 new/ }).click();
  await expect(button(proPage, 'Call')).toBeEnabled();

  await composer(proPage).fill('हाँ, सुबह 7 बजे से');
  await expect(page.getByText('Typing…')).toBeVisible();
  await button(proPage, 'Send').click();
  await expect(bubble(page, 'हाँ, सुबह 7 बजे से')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(async () => (await hirer.get('/conversations')).unread).toBe(0);
});

test('check 9: offline, Send shows the toast, and the chat and the draft stay', async ({
  make,
  open,
  server,
}) => {
  const { hirer, pro, id, path, proSays } = await pair({ make, server });
  await proSays('I can start on Monday');
  const page = await open(hirer, { path });
  await connected(page);
  await expect(bubble(page, 'I can start on Monday')).toBeVisible();

  await page.context().setOffline(true);
  await send(page, 'Good, see you then');
  await expect(page.getByRole('alert')).toHaveText(new RegExp(OFFLINE));
  await expect(bubble(page, 'I can start on Monday')).toBeVisible();
  await expect(composer(page)).toHaveValue('Good, see you then');

  await proSays('Sent while you were away');
  await page.context().setOffline(false);
  await expect(bubble(page, 'Sent while you were away')).toBeVisible();
  expect((await pro.get(`/conversations/${id}/messages`)).items).toHaveLength(2);
  await button(page, 'Send').click();
  await expect(bubble(page, 'Good, see you then')).toBeVisible();
});

test('chats and searches are readable after a restart with no server', async ({ make, open, server }) => {
  const { hirer, proSays } = await pair({ make, server });
  await proSays('Kept on the phone');
  const page = await open(hirer, { path: 'search' });
  await expect(page.getByText('Sunita Devi')).toBeVisible();
  await page.getByRole('tab', { name: /^Chats/ }).click();
  await page.getByRole('button', { name: /Kept on the phone/ }).click();
  await composer(page).fill('A draft');
  await expect.poll(() => stored(page)).toContain('A draft');

  // A phone has the app installed, so only the app's own files are let through.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.reload();
  await expect(bubble(page, 'Kept on the phone')).toBeVisible();
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText(new RegExp(OFFLINE));
  await expect(composer(page)).toHaveValue('A draft');
  await page.goto('search');
  await expect(page.getByText('Sunita Devi')).toBeVisible();
});

test('an open chat catches up after the server is killed, and scrolls back to its start', async ({
  make,
  open,
  server,
}) => {
  const { hirer, pro, id, path, proSays } = await pair({ make, server });
  for (let n = 1; n <= 70; n++) await proSays(`Line ${n}`);
  const page = await open(hirer, { path });
  await expect(bubble(page, 'Line 70')).toBeInViewport();

  await server.restart('SIGKILL');
  await (await connect(server.url, pro.token)).say(id, 'After the restart');
  await expect(bubble(page, 'After the restart')).toBeInViewport({ timeout: 60_000 });

  await expect(async () => {
    await page.getByTestId('messages').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(bubble(page, 'Line 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a photo reaches the other side, who is offered Report', async ({ make, open, server }) => {
  const { hirer, pro, path } = await pair({ make, server });
  const [page, proPage] = [await open(hirer, { path }), await open(pro, { path })];
  await connected(page);
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();

  await button(page, 'Add a photo').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (await choosing).setFiles({ name: 'kitchen.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByText('Tap Send to share this photo.')).toBeVisible();
  await button(page, 'Send').click();

  await expect(proPage.getByTestId('messages').locator('img')).toHaveJSProperty('naturalWidth', 800);
  await proPage.getByRole('button', { name: /^Asha Rao: Photo/ }).click();
  await expect(button(proPage, 'Report this message')).toBeVisible();
});

test('an idle chat makes no requests', async ({ make, open, server }) => {
  const { hirer, path, proSays } = await pair({ make, server });
  await proSays('Namaste');
  const page = await open(hirer, { path: 'chats' });
  await page.clock.install();
  let unanswered = 0;
  page.on('websocket', (socket) => {
    socket.on('framesent', ({ payload }) => payload.includes('"ping"') && unanswered++);
    socket.on('framereceived', ({ payload }) => payload.includes('"pong"') && unanswered--);
  });
  await page.goto(path);
  await connected(page);
  await expect.poll(async () => (await hirer.get('/conversations')).unread).toBe(0);

  let requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await expect(async () => {
    requests = [];
    await page.waitForTimeout(1000);
    expect(requests, 'still opening').toEqual([]);
  }).toPass();

  // Two minutes pass in steps, between which the server can answer the socket's heartbeat.
  for (let step = 0; step < 24; step++) {
    await page.clock.runFor(5000);
    await expect.poll(() => unanswered).toBe(0);
  }
  expect(requests).toEqual([]);
  await proSays('Still there?');
  await expect(bubble(page, 'Still there?')).toBeVisible();
});

test('notifications list what happened, and open their subject', async ({ make, open }) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  await make.hire(hirer, pro, { title: 'Lunch every day' });
  const page = await open(pro);
  await page.getByRole('button', { name: /^Notifications, \d new/ }).click();
  const hired = page.getByRole('button', { name: /Asha Rao hired you for “Lunch every day”/ });
  await expect(hired).toHaveAccessibleName(/^New:/);
  await expectAccessible(page);
  await hired.click();
  await expect(page).toHaveURL(/hires/);
  await page.goBack();
  await expect(hired).not.toHaveAccessibleName(/^New:/);
});
