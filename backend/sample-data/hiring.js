import { CATEGORIES, CATEGORY_IDS, misfit, rateFor } from '@cook/rules';
import { marked } from './people.js';
import { FRESH_JOBS, JOBS, NOTES, REVIEWS } from './work.js';

/** Offers a professional their usual work and has them accept. Gives the hire. */
async function hireDirectly({ stage }, hirer, cook) {
  const [category] = cook.profile.categories;
  const { amount, unit } = rateFor(cook.profile, category);
  const { guestCount, weekdays, startTime, endTime } = JOBS[category];
  const terms = { category, startDate: stage.dateIn(1), guestCount, weekdays, startTime, endTime };
  const offer = await hirer.call('POST /offers', { ...terms, proId: cook.id, rate: amount, rateUnit: unit });
  return cook.call('POST /offers/:id/accept', { id: offer.id });
}

/** Past hires with their reviews. Some professionals have none, and so show as new. */
export async function addPastHires(tools, { households, business, cooks }) {
  const { stage, dice } = tools;
  for (const cook of cooks.filter((_, at) => at % 6 !== 5)) {
    const { need } = CATEGORIES[cook.profile.categories[0]];
    const hirers = need === 'business' ? [business] : dice.some(households, dice.between(2, 4));
    const reviews = dice.some(REVIEWS[need], hirers.length);

    for (const [at, hirer] of hirers.entries()) {
      const daysAgo = 160 - 35 * at - dice.between(0, 20);
      stage.goBack(daysAgo);
      const { id } = await hireDirectly(tools, hirer, cook);
      stage.goBack(daysAgo - (need === 'event' ? 2 : 25));
      await hirer.call('POST /hires/:id/complete', { id });
      const [stars, text] = reviews[at];
      await hirer.call('POST /hires/:id/review', { id, stars, text: text && marked(text) });
    }
  }
}

function postJob({ stage, dice }, hirer, job) {
  const { lat, lng, locality } = hirer.location;
  const startDate = stage.dateIn(dice.between(12, 28));
  return hirer.call('POST /jobs', {
    ...job,
    lat,
    lng,
    locality,
    startDate,
    description: marked(job.description),
  });
}

function apply({ dice }, cook, job) {
  const { amount, unit } = rateFor(cook.profile, job.category);
  const application = { note: dice.pick(NOTES), quotedRate: amount, quotedUnit: unit };
  return cook.call('POST /jobs/:id/applications', { id: job.id, ...application });
}

/** An open job with applicants in each category, and a few that nobody has seen yet. */
export async function addOpenJobs(tools, { households, business, cooks }) {
  const posters = {
    chef: business,
    house_cook: households[0],
    party_cook: households[1],
    catering: households[0],
  };
  for (const category of CATEGORY_IDS) {
    tools.stage.goBack(3);
    const job = await postJob(tools, posters[category], { ...JOBS[category], category });

    tools.stage.goBack(2);
    const applications = [];
    for (const cook of cooks.filter(({ profile }) => !misfit(profile, job)).slice(0, 3)) {
      applications.push(await apply(tools, cook, job));
    }
    await posters[category].call('POST /applications/:id/shortlist', { id: applications[0].id });
  }

  tools.stage.goBack(0.2);
  for (const job of FRESH_JOBS) {
    await postJob(tools, job.category === 'chef' ? business : tools.dice.pick(households.slice(1)), job);
  }
}

/** Gives a hirer one hire to complete and one to review, and a professional an offer to answer. */
export async function addThingsToDo(tools, { households: [hirer, neighbour], cooks }) {
  const { stage } = tools;
  const partyCook = cooks.find(({ profile }) => profile.categories[0] === 'party_cook');
  stage.goBack(6);
  const party = await hireDirectly(tools, hirer, partyCook);
  await hireDirectly(tools, hirer, cooks.at(-1));
  stage.goBack(4);
  await hirer.call('POST /hires/:id/complete', { id: party.id });

  stage.goBack(0.5);
  await neighbour.call('POST /offers', {
    proId: cooks[0].id,
    category: 'house_cook',
    startDate: stage.dateIn(10),
    weekdays: [1, 2, 3, 4, 5],
    startTime: '18:00',
    rate: 6000,
    note: marked('Could you cook dinner for us on weekdays?'),
  });
}
