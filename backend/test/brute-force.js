// Answers found the slow, obvious way: haversine on everyone, and schedules minute by minute.
// It shares no masks, boxes or stored rows with the search that it checks.
import * as rules from '@cook/rules';

const WEEK = 7 * 1440;
const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function span({ weekday, startTime = '00:00', endTime = '00:00' }) {
  const length = (minutesOf(endTime) - minutesOf(startTime) + 1440) % 1440 || 1440;
  return { start: weekday * 1440 + minutesOf(startTime), length };
}

function coveredMinutes(availability, window) {
  const [slots, { start, length }] = [availability.map(span), span(window)];
  let covered = 0;
  for (let minute = start; minute < start + length; minute += 15) {
    if (slots.some((slot) => (minute - slot.start + WEEK) % WEEK < slot.length)) covered += 15;
  }
  return covered;
}

function worksThen({ availability }, { weekday, weekdays, from, to }) {
  const worksOn = (day) => coveredMinutes(availability, { weekday: day, startTime: from, endTime: to }) > 0;
  const days = weekdays ?? (weekday === undefined ? [] : [weekday]);
  return days.length ? days.every(worksOn) : !from || rules.WEEKDAYS.some(worksOn);
}

const ratingOf = (pro) => rules.ratingAverage(pro.ratingStars, pro.ratingCount);
const offers = (list, wanted) => !wanted || !list.length || list.includes(wanted);

function answersTo(pro, typed) {
  const startsWords = (text) =>
    typed.split(' ').every((word) => text.split(/[ _]/).some((own) => own.startsWith(word)));
  return [pro.name.toLowerCase(), ...pro.cuisines].some(startsWords);
}

const matches = (pro, query) =>
  (!query.category || !rules.misfit(pro, query)) &&
  rules.menusNeeded(query.menuType).every((menu) => pro.menuTypes.includes(menu)) &&
  (!query.cuisine || pro.cuisines.includes(query.cuisine)) &&
  (!query.language || pro.languages.includes(query.language)) &&
  (!query.verifiedOnly || pro.verification === 'verified') &&
  (!query.level || rules.LEVELS.indexOf(pro.level) >= rules.LEVELS.indexOf(query.level)) &&
  offers(pro.venueTypes, query.venueType) &&
  offers(pro.workTypes, query.workType) &&
  offers(pro.serviceStyles, query.serviceStyle) &&
  ratingOf(pro) >= (query.minRating ?? 0) &&
  (!query.q || answersTo(pro, query.q)) &&
  worksThen(pro, query);

function within(things, point, reachOf) {
  const found = [];
  for (const thing of things) {
    if (Math.abs(thing.lat - point.lat) > 0.5) continue;
    const km = rules.distanceKm(point, rules.snap(thing));
    if (km <= reachOf(thing)) found.push({ thing, km, id: thing.userId ?? thing.id });
  }
  return found;
}

// Distances that differ only by rounding are ties.
const differ = (a, b, slack) => (Math.abs(a - b) > slack ? a - b : 0);
const nearestFirst = (a, b) => differ(a.km, b.km, 1e-9) || (a.id < b.id ? -1 : 1);

const RANKS = {
  distance: () => 0,
  rating: (pro) => -ratingOf(pro),
  experience: (pro) => -pro.experienceYears,
  rate: (pro, category) => rules.rateRank(rules.rateFor(pro, category)),
};

const inReach = (pros, point, radiusKm) =>
  within(pros, point, (pro) => (pro.visible ? Math.min(radiusKm, pro.radiusKm) : -1));

/** Everyone a search should find, in order, as `{ id, km }`. */
export function everyMatch(pros, query) {
  const rank = ({ thing }) => RANKS[query.sort ?? 'distance'](thing, query.category);
  return inReach(pros, query, query.radiusKm)
    .filter(({ thing }) => matches(thing, query))
    .sort((a, b) => rank(a) - rank(b) || nearestFirst(a, b));
}

/** The ten that should be suggested for a job with a start time, as `{ id, score }`. */
export function topTen(pros, job) {
  const days = job.recurring ? job.weekdays : [rules.weekdayOf(job.startDate)];
  const windows = days.map((weekday) => ({ weekday, startTime: job.startTime, endTime: job.endTime }));
  const total = (measure) => windows.reduce((sum, window) => sum + measure(window), 0);
  const scored = ({ thing: pro, km, id }) => {
    const share =
      total((window) => coveredMinutes(pro.availability, window)) / total((window) => span(window).length);
    const verified = pro.verification === 'verified' ? 1 : 0;
    return { id, km, score: 0.4 * (1 - km / 10) + 0.3 * (ratingOf(pro) / 5) + 0.2 * share + 0.1 * verified };
  };
  return inReach(pros, rules.snap(job), 10)
    .filter(({ thing }) => !rules.misfit(thing, job))
    .map(scored)
    .sort((a, b) => differ(b.score, a.score, 1e-11) || nearestFirst(a, b))
    .slice(0, 10);
}

/** Every job that a professional's board should show, in order, as `{ id, km }`. */
export function everyJob(jobs, pro, { category, radiusKm = pro.radiusKm, date } = {}) {
  const runsOn = (job) =>
    job.recurring
      ? job.startDate <= date && job.weekdays.includes(rules.weekdayOf(date))
      : job.startDate === date;
  return within(jobs, rules.snap(pro), () => radiusKm)
    .filter(
      ({ thing: job }) =>
        !rules.misfit(pro, job) && (!category || job.category === category) && (!date || runsOn(job)),
    )
    .sort(nearestFirst);
}
