import { connect } from '../../resources/socket/test-socket.js';
import { picture, submitId } from '../pictures.js';
import { inDays } from '../remote-people.js';

/** A hirer and a professional go once through each part of the product. */
export async function tryEveryFeature(make, url) {
  const [hirer, pro, moderator] = [
    await make.hirer(),
    await make.pro({ name: 'सुनीता D’Souza' }),
    await make.moderator(),
  ];
  await pro.put('/me/profile', {
    categories: ['house_cook'],
    radiusKm: 10,
    bio: 'Dal, "roti" \\ sabzi.\nSecond line.',
    availability: [{ weekday: 6, startTime: '22:00', endTime: '02:00' }],
  });
  await pro.upload('avatar', await picture());
  await hirer.put(`/favourites/${pro.id}`, {});

  const reviewed = await make.hire(hirer, pro, { startDate: inDays(1) });
  await hirer.post(`/hires/${reviewed.id}/complete`);
  await hirer.post(`/hires/${reviewed.id}/review`, { stars: 4, text: 'Soft rotis' });
  await make.hire(hirer, pro);

  const job = await make.job(hirer);
  await hirer.post(`/jobs/${job.id}/invitations`, { proId: pro.id });
  await pro.post(`/jobs/${job.id}/applications`, {}, { 'idempotency-key': 'apply' });
  await hirer.post('/offers', { proId: pro.id, category: 'house_cook', startDate: inDays(3) });

  const thread = await hirer.post('/conversations', { userId: pro.id });
  const socket = await connect(url, hirer.token);
  await socket.say(thread.id, 'नमस्ते 🙏');
  await socket.close();

  await submitId(pro);
  await pro.post('/support/tickets', { text: 'When will my ID be checked?' });
  await pro.post('/reports', { kind: 'job', id: job.id, reason: 'abuse' });
  await hirer.post('/blocks', { userId: (await make.pro()).id });
  return { hirer, pro, moderator };
}
