import { shown, tap } from './support/hiring.js';
import { expect, expectAccessible, inDays, test } from './support/index.js';

for (const theme of ['light', 'dark']) {
  test(`axe finds nothing on the hiring screens (${theme})`, async ({ make, open }) => {
    const hirer = await make.hirer();
    const pro = await make.pro({ categories: ['house_cook', 'party_cook'], maxGuests: 20 });
    const job = await make.job(hirer, { recurring: true, budget: 7000, meals: ['dinner'] });
    const party = await make.job(hirer, { category: 'party_cook', guestCount: 15, title: 'Puja lunch' });
    await make.job(hirer, { category: 'chef' });
    await pro.post(`/jobs/${job.id}/applications`, { note: 'I live nearby.', quotedRate: 7500 });
    await (await make.pro({ name: 'Anil Kumar' })).post(`/jobs/${job.id}/applications`);
    await make.pro({ name: 'Meena Shah' });
    await hirer.post(`/jobs/${party.id}/invitations`, { proId: pro.id });
    await hirer.post('/offers', { proId: pro.id, category: 'house_cook', startDate: inDays(3) });
    const done = await make.hire(hirer, pro);
    await hirer.post(`/hires/${done.id}/complete`);
    await make.hire(hirer, pro);

    const visits = [
      [
        hirer,
        {
          jobs: 'Puja lunch',
          post: 'Meals',
          'post?category=party_cook&guestCount=60': 'Switch to Catering',
          [`jobs/${job.id}/applicants`]: 'Meena Shah',
          [`invite/${pro.id}`]: 'does not take Chef',
          [`offer/${pro.id}`]: 'Send offer',
          [`hires/${done.id}/review`]: 'Post review',
          hires: 'Write a review',
        },
        'Cancel hire',
      ],
      [
        pro,
        {
          [`jobs/${party.id}`]: 'Your application',
          applications: 'Withdraw',
          hires: 'Accept',
          board: 'You are invited',
        },
        'Any date',
      ],
    ];
    for (const [person, screens, overlay] of visits) {
      const page = await open(person, { theme });
      for (const [path, text] of Object.entries(screens)) {
        await page.goto(path);
        await expect(shown(page)).toContainText(text);
        await expectAccessible(page);
      }
      await tap(page, overlay);
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
    }
  });
}
