// People whose screens have something on them.
import { picture, submitId, verify } from '../../backend/test/pictures.js';
import { hours, review } from '../support/finding.js';
import { inDays } from '../support/index.js';

/** A hirer and a cook who have met in every way that two people can. */
export async function busyPair(make) {
  const hirer = await make.hirer();
  const pro = await make.pro({
    name: 'Anita',
    categories: ['house_cook', 'party_cook'],
    maxGuests: 20,
    rateMonthly: 7000,
    cuisines: ['goan'],
    availability: hours([1], '07:00', '12:00'),
  });
  await pro.upload('gallery', await picture());
  await verify(pro, await make.moderator());
  await review(make, hirer, pro, 5, 'Always on time.');
  await hirer.put(`/favourites/${pro.id}`);

  const done = await make.hire(hirer, pro);
  await hirer.post(`/hires/${done.id}/complete`);
  await make.hire(hirer, pro);
  await hirer.post('/offers', { proId: pro.id, category: 'house_cook', startDate: inDays(3) });

  await make.job(hirer, { category: 'chef' });
  const party = await make.job(hirer, { category: 'party_cook', guestCount: 15, title: 'Puja lunch' });
  await hirer.post(`/jobs/${party.id}/invitations`, { proId: pro.id });
  const job = await make.job(hirer, { recurring: true, budget: 7000, meals: ['dinner'] });
  const rival = await make.pro({ name: 'Babu', km: 4, rateMonthly: 6000 });
  for (const cook of [pro, rival])
    await cook.post(`/jobs/${job.id}/applications`, { note: 'I live nearby.' });
  await make.pro({ name: 'Chitra', km: 2 });

  const thread = await hirer.post('/conversations', { userId: pro.id });
  return { hirer, pro, rival, job, party, done, thread };
}

/** A cook who is in each of the moderators' queues. */
export async function queuedCook(make) {
  const pro = await make.pro({ name: 'Zoya Khan' });
  await submitId(pro);
  await (await make.hirer()).post('/reports', { kind: 'user', id: pro.id, reason: 'fraud' });
  const ticket = await pro.post('/support/tickets', { text: 'My photo will not load.' });
  return { pro, ticket };
}
