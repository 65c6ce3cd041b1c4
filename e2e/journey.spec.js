import {
  button,
  card,
  expectScreen,
  expectToast,
  openTab,
  pick,
  shown,
  tap,
  textbox,
} from './support/controls.js';
import { expect, newPhone, test } from './support/index.js';
import { introduce, signIn } from './support/sign-up.js';

// Far from every other test's people.
const LOCALITY = 'Gangtok';

test('a hirer and a cook go from sign-up to a review, and it is all there after a restart', async ({
  open,
  server,
}) => {
  test.slow();

  async function signUp(role, name) {
    const page = await open(null);
    await signIn(page, server, newPhone());
    await introduce(page, { role, name, locality: LOCALITY });
    return page;
  }

  async function signUpCook(name, rate) {
    const page = await signUp('I am a cook', name);
    await pick(page, 'House Cook', 'Evening');
    await textbox(page, 'Rate a month').fill(rate);
    await tap(page, 'Find work');
    await expect(shown(page)).toContainText('No jobs nearby yet');
    return page;
  }

  await (await signUpCook('Ramesh Yadav', '9,000')).close();
  const cook = await signUpCook('Lakshmi Iyer', '7,500');
  const hirer = await signUp('I need a cook', 'Asha Rao');

  await test.step('search and compare', async () => {
    await hirer.getByRole('button', { name: /^House Cook/ }).click();
    await pick(hirer, 'Dinner');
    await tap(hirer, 'Show results');
    await pick(hirer, 'Compare Lakshmi Iyer', 'Compare Ramesh Yadav');
    await tap(hirer, 'Compare');
    await expectScreen(hirer, 'Compare');
    await expect(shown(hirer)).toContainText(/₹7,500.*₹9,000/);
  });

  await test.step('post', async () => {
    await tap(hirer, 'Invite Lakshmi Iyer', 'Post a job and invite');
    await tap(hirer, 'Publish');
    await expect(card(hirer, 'job-card', 'House Cook: Dinner')).toBeVisible();
  });

  await test.step('apply', async () => {
    await card(cook, 'job-card', 'House Cook: Dinner').click();
    await expect(shown(cook)).toContainText('Asha Rao has invited you to apply.');
    await textbox(cook, 'Your rate (optional)').fill('7,000');
    await tap(cook, 'Apply');
    await expect(button(cook, 'Withdraw')).toBeVisible();
  });

  await test.step('hire, complete and review', async () => {
    await card(hirer, 'job-card', '1 applicant').click();
    await tap(
      hirer,
      'Hire: Lakshmi Iyer',
      'Yes, hire',
      'Yes, close it',
      'Mark completed',
      'Yes, it is completed',
    );
    await pick(hirer, '4 stars');
    await textbox(hirer, 'A few words (optional)').fill('Always on time.');
    await tap(hirer, 'Post review');
    await expectToast(hirer, 'Your review is posted.');
  });

  await server.restart();

  for (const page of [hirer, cook]) {
    // Only the sign-in is kept, so that what shows comes from the server and not from the device.
    await page.addInitScript(() => {
      for (const key of Object.keys(localStorage)) if (key !== 'token') localStorage.removeItem(key);
    });
    await page.goto('hires');
    await expect(card(page, 'hire-card')).toContainText(/Completed.*₹7,000 a month.*Always on time\./);
    await tap(page, 'Back');
  }
  await openTab(hirer, 'Search');
  await expect(card(hirer, 'pro-card', 'Lakshmi Iyer')).toContainText('4.0(1)');
  await openTab(cook, 'Applications');
  await expect(card(cook, 'application-card')).toContainText('You got the job.');
});
