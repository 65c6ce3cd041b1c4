import { readNumber, unusedJobFields } from '@cook/rules';
import { detailText } from '../../components';
import { APP_LANGUAGES, inLanguage, t, term } from '../../locales';
import { formatForGuests } from '../../locales/format';

/** The detail that says most about a job, for its title: the first of these that it has. */
const TITLE_DETAILS = ['venueType', 'meals', 'workType', 'occasion'];

function titleDetail(job) {
  const detail = TITLE_DETAILS.find((name) => job[name]?.length && job[name] !== 'other');
  return detail && detailText(detail, job[detail]);
}

/** "Sous chef: Café", "House Cook: Breakfast, Lunch" or "Party Cook for 40 guests: Birthday". */
export function proposeTitle(draft) {
  const unused = unusedJobFields(draft);
  const job = Object.fromEntries(Object.entries(draft).filter(([name]) => !unused.includes(name)));
  const role = job.level ? term('level', job.level) : term('category', job.category);
  const guests = readNumber(job.guestCount);
  const wanted =
    Number.isInteger(guests) && guests > 0
      ? t('jobs.form.titleFor', { role, forGuests: formatForGuests(guests) })
      : role;
  const detail = titleDetail(job);
  if (detail) return `${wanted}: ${detail}`;
  return wanted === role ? t('jobs.form.titleWanted', { role }) : wanted;
}

/** Whether the hirer kept the proposed title, in whichever language they use the app. */
export const hasProposedTitle = (job) =>
  APP_LANGUAGES.some(({ value }) => inLanguage(value, () => proposeTitle(job)) === job.title);

/** A title that the app proposed reads in the reader's language. One that the hirer typed stays as typed. */
export const titleOf = (job) => (hasProposedTitle(job) ? proposeTitle(job) : job.title);
