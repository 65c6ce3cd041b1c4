import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { inDays, peopleOn } from '../remote-people.js';
import { picture } from '../pictures.js';

const LONGEST_OUTAGE_MS = 200_000;

const isOutage = (error) => error instanceof TypeError || error.status === 503; // fetch fails with a TypeError

/** Tries again through an outage, as a person would. Any other failure is the test's. */
export async function persist(call, outages = []) {
  for (const deadline = Date.now() + LONGEST_OUTAGE_MS; ;) {
    try {
      return await call();
    } catch (error) {
      if (!isOutage(error) || Date.now() > deadline) throw error;
      outages.push(error);
      // A try that reaches the server counts against the person's rate limits.
      await sleep(error.status ? 2000 : 100);
    }
  }
}

async function everyItem(person, route) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(cursor ? `${route}?cursor=${cursor}` : route);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** A hirer and two cooks who go from a job to a review over and over, and remember what they were told. */
async function newTeam(make, outages) {
  const [hirer, cook, rival] = [await make.hirer(), await make.pro(), await make.pro()];
  const { lat, lng, locality } = make.at();
  const photo = await picture();
  const rounds = [];
  let avatar;

  function post(person, route, body = {}) {
    const headers = { 'idempotency-key': randomUUID() };
    return persist(() => person.post(route, body, headers), outages);
  }

  async function playRound() {
    const title = 'Cook for dinner';
    const job = await post(hirer, '/jobs', {
      category: 'house_cook',
      title,
      lat,
      lng,
      locality,
      startDate: inDays(2),
    });
    const application = await post(cook, `/jobs/${job.id}/applications`);
    await post(rival, `/jobs/${job.id}/applications`);
    const hire = await post(hirer, `/applications/${application.id}/hire`);
    await post(hirer, `/hires/${hire.id}/complete`);
    await post(hirer, `/hires/${hire.id}/review`, { stars: 4 });
    if (rounds.length % 3 === 0) avatar = await persist(() => cook.upload('avatar', photo), outages);
    rounds.push({ jobId: job.id, hireId: hire.id });
  }

  /** Everything acknowledged is there, once, and whole. */
  async function check() {
    const sorted = (items, read) => items.map(read).sort();
    const jobs = await everyItem(hirer, '/jobs/mine');
    assert.deepEqual(
      sorted(jobs, (job) => `${job.id} ${job.status}`),
      sorted(rounds, ({ jobId }) => `${jobId} filled`),
    );
    const hires = await everyItem(hirer, '/hires');
    assert.deepEqual(
      sorted(hires, (hire) => `${hire.id} ${hire.status}`),
      sorted(rounds, ({ hireId }) => `${hireId} completed`),
    );
    for (const [person, outcome] of [
      [cook, 'hired'],
      [rival, 'declined'],
    ]) {
      assert.deepEqual(
        sorted(await everyItem(person, '/applications'), ({ status }) => status),
        rounds.map(() => outcome),
      );
    }
    assert.equal((await hirer.get(`/pros/${cook.id}`)).ratingCount, rounds.length);
    assert.ok((await persist(() => cook.get(avatar.url))).length > 0);
  }

  return { playRound, check, rounds };
}

/** Keeps mixed writes going against a server until `finish()`, which then checks that none was lost. */
export async function startWriting(server, teamCount) {
  const outages = [];
  const teams = [];
  while (teams.length < teamCount) teams.push(await newTeam(peopleOn(server), outages));
  const rounds = () => teams.reduce((sum, team) => sum + team.rounds.length, 0);
  let writing = true;

  // A few at a time take turns, so that nobody reaches a daily limit on posting or uploading.
  const waiting = [...teams];
  const working = Promise.all(
    Array.from({ length: 3 }, async () => {
      while (writing) {
        const team = waiting.shift();
        await team.playRound();
        waiting.push(team);
      }
    }),
  );
  working.catch(() => (writing = false));

  return {
    outages,
    /** Resolves once another round has been played to its end. */
    async progress() {
      for (const before = rounds(); rounds() === before;) await Promise.race([working, sleep(10)]);
    },
    async finish() {
      writing = false;
      await working;
      for (const team of teams) if (team.rounds.length > 0) await team.check();
      return rounds();
    },
  };
}
