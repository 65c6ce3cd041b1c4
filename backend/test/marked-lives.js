// A hirer and a professional who use every part of the product, with a marker in all that they write.
import { randomUUID } from 'node:crypto';
import { connect } from '../resources/socket/test-socket.js';
import { photo } from './leaving.js';
import { inDays, newPhone } from './remote-people.js';

export const MARKER = 'zqxvjk';
export const KEPT_REVIEW = 'A review that is meant to stay';

const pdf = (text) => Buffer.from(`%PDF-1.4\n% ${text}\n%%EOF\n`);

/** Like the app, sends a key with every POST, so that its reply is stored too. */
function asInTheApp(person, label) {
  const written = [];
  return {
    ...person,
    post: (route, body) => person.post(route, body, { 'idempotency-key': randomUUID() }),
    written,
    /** Marked text for a field, which is noted in `written`. */
    mark(field) {
      const text = label ? `${MARKER}${label}${field}` : `Plain ${field}`;
      written.push(text);
      return text;
    },
  };
}

async function addEmail(world, person, email) {
  await world.stranger.post('/auth/otp/request', { email });
  await person.put('/me/contact', { email, code: world.codeFor(email) });
  // A code that is never used leaves its record behind.
  await world.stranger.post('/auth/otp/request', { email });
  person.email = email;
}

async function join(world, make, role, label) {
  const person = asInTheApp(await make[role]({ contact: newPhone() }), label);
  const { mark } = person;
  person.location = { ...make.at(1 + Math.random()), locality: mark('locality'), city: mark('city') };
  person.name = mark('name');
  await person.put('/me', { name: person.name, location: person.location });
  await addEmail(world, person, `${label ? MARKER : 'plain'}.${role}@example.com`);
  await person.put('/me/push-token', {
    token: `${label ? MARKER : 'plain'}-${role}-push`,
    platform: 'android',
  });
  await person.upload('avatar', await photo(10));
  await person.upload('avatar', await photo(20));
  if (role === 'hirer') await person.put('/me', { businessName: mark('business') });
  else {
    await person.put('/me/profile', { categories: ['house_cook'], radiusKm: 10, bio: mark('bio') });
    await person.upload('gallery', await photo(30));
  }
  await person.post('/support/tickets', { text: mark('ticket') });
  return person;
}

async function chat(world, hirer, pro) {
  const { id } = await hirer.post('/conversations', { userId: pro.id });
  const said = [];
  for (const [person, other] of [
    [hirer, pro],
    [pro, hirer],
  ]) {
    const socket = await connect(world.url, person.token);
    said.push(await socket.say(id, `${person.mark('message')} Call me on ${person.phone}`));
    const picture = await person.upload('chat', await photo(40));
    await socket.say(id, `For ${other.name}`, { mediaId: picture.id });
    await socket.close();
  }
  return said;
}

const report = (reporter, kind, { id }, about) =>
  reporter.post('/reports', {
    kind,
    id,
    reason: 'other',
    details: `${reporter.mark('report')} about ${about.name}`,
  });

async function deal(world, make, hirer, pro) {
  const post = () =>
    make.job(hirer, {
      title: hirer.mark('title'),
      description: hirer.mark('description'),
      locality: hirer.mark('place'),
    });
  const apply = async () =>
    pro.post(`/jobs/${(await post()).id}/applications`, { note: pro.mark('note'), quotedRate: 7000 });
  const hire = async () => hirer.post(`/applications/${(await apply()).id}/hire`);
  const [hirerName, proName] = [hirer.name, pro.name];

  const reviewed = await hire();
  await hirer.post(`/hires/${reviewed.id}/complete`);
  // Text about a professional goes with them. Text by a hirer stays, so it holds no marker of theirs.
  const text = proName.includes(MARKER) ? `About ${proName}` : KEPT_REVIEW;
  const review = await hirer.post(`/hires/${reviewed.id}/review`, { stars: 4, text });
  for (const [person, otherName] of [
    [hirer, proName],
    [pro, hirerName],
  ]) {
    const reason = `${person.mark('reason')} Sorry ${otherName}, ring ${person.phone}`;
    await person.post(`/hires/${(await hire()).id}/cancel`, { reason });
  }
  await hire();
  await apply();
  const job = await post();
  await hirer.post(`/jobs/${job.id}/invitations`, { proId: pro.id });
  await hirer.post('/offers', {
    proId: pro.id,
    category: 'house_cook',
    startDate: inDays(3),
    note: hirer.mark('offer'),
    location: { ...hirer.location, locality: hirer.mark('venue') },
  });
  await hirer.put(`/favourites/${pro.id}`);

  const [, fromPro] = await chat(world, hirer, pro);
  await report(hirer, 'user', pro, pro);
  await report(hirer, 'message', fromPro, pro);
  await report(pro, 'job', job, hirer);
  await report(pro, 'review', review, hirer);
  return review;
}

async function submitId(pro) {
  const { id } = await pro.upload('id_doc', pdf(`${pro.name} on an ID`), 'id.pdf');
  await pro.post('/me/verification', { idType: 'pan', last4: '7085', docMediaId: id });
}

/** Rejects every ID, dismisses every report and answers every ticket, by name where it can. */
async function moderate(moderator) {
  async function each(queue, act) {
    for (let cursor = ''; cursor !== null;) {
      const page = await moderator.get(`/moderation/${queue}${cursor && `?cursor=${cursor}`}`);
      for (const item of page.items) await act(item);
      cursor = page.nextCursor;
    }
  }
  await each('verifications', async ({ id, pro, fileUrl }) => {
    await moderator.get(fileUrl);
    await moderator.post(`/moderation/verifications/${id}/reject`, { reason: `This is not ${pro.name}` });
  });
  await each('reports', ({ id }) => moderator.post(`/moderation/reports/${id}/dismiss`));
  await each('tickets', ({ id, user }) =>
    moderator.post(`/support/tickets/${id}/messages`, { text: `Thank you, ${user.name}` }),
  );
}

/** Gives the two who will leave, and a hirer and a professional who dealt with them and with each other. */
export async function liveMarkedLives(world) {
  const make = world.patch();
  const leavers = { hirer: await join(world, make, 'hirer', 'h'), pro: await join(world, make, 'pro', 'p') };
  const others = { hirer: await join(world, make, 'hirer'), pro: await join(world, make, 'pro') };
  const moderator = await make.moderator();

  const aboutLeaver = await deal(world, make, others.hirer, leavers.pro);
  await deal(world, make, leavers.hirer, others.pro);
  await deal(world, make, leavers.hirer, leavers.pro);
  await deal(world, make, others.hirer, others.pro);

  const onlooker = asInTheApp(await make.hirer());
  await report(onlooker, 'review', aboutLeaver, leavers.pro);
  await onlooker.post('/conversations', { userId: leavers.pro.id });
  await leavers.pro.post('/blocks', { userId: onlooker.id });

  const pros = [leavers.pro, others.pro];
  for (const pro of pros) await submitId(pro);
  await moderate(moderator);
  // These are still waiting at the request.
  for (const pro of pros) await submitId(pro);
  await world.settled();
  return { make, leavers, others, moderator };
}
