import {
  CATEGORIES,
  eventEstimate,
  LEVELS,
  overlapShare,
  rateFor,
  STEP_MINUTES,
  stepCount,
  wantedWeek,
  weekOf,
} from '@cook/rules';
import { t, term } from '../../../locales';
import { formatDistance, formatMoney, formatNumber, formatYears } from '../../../locales/format';
import { factWords, workingDays } from '../proFacts';

const CUISINES_SHOWN = 4;

const listed = (field) => ({ cell: (pro) => ({ text: factWords(pro, field).join(', ') }) });

const money = (amount, unit) =>
  amount ? { text: formatMoney(amount), note: unit && term('unit', unit), merit: -amount, unit } : {};

function freeCell(pro, { windows }) {
  if (pro.availability.length === 0) return { text: t('search.compare.noSchedule') };
  const share = overlapShare(weekOf(pro.availability), windows);
  if (share === 0) return { text: t('search.compare.busy'), merit: 0 };
  if (share === 1) return { text: t('search.compare.free'), icon: 'check', merit: 1 };
  const wanted = (stepCount(wantedWeek(windows)) * STEP_MINUTES) / 60;
  const hours = { free: formatNumber(share * wanted), wanted: formatNumber(wanted) };
  return { text: t('search.compare.partly', hours), merit: share };
}

/**
 * Every row that Compare can show. `cell(pro, need)` gives its `text`, and a `merit` where more is better.
 * A row with `when` is shown only if that holds for the need.
 */
const ROWS = {
  rating: {
    cell: ({ ratingAvg, ratingCount }) =>
      ratingCount
        ? { text: `${ratingAvg.toFixed(1)} (${ratingCount})`, merit: ratingAvg }
        : { text: t('common.unrated'), merit: 0 },
  },
  experience: {
    cell: ({ experienceYears: years }) => ({ text: years > 0 && formatYears(years), merit: years }),
  },
  rate: {
    cell(pro, { category, quotes }) {
      const rate = rateFor(pro, category);
      const cell = money(rate?.amount, rate?.unit);
      // Whoever has quoted is paid the quote, so their listed rate cannot be the best price.
      return quotes?.[pro.id] ? { ...cell, merit: undefined } : cell;
    },
  },
  quote: {
    when: (need) => need.job,
    cell: (pro, { quotes }) => money(quotes[pro.id]?.amount, quotes[pro.id]?.unit),
  },
  estimate: {
    when: (need) => need.guestCount,
    cell: (pro, { category, guestCount, quotes }) =>
      money(eventEstimate(quotes?.[pro.id] ?? rateFor(pro, category), guestCount)),
  },
  distance: {
    cell: ({ distanceKm }) => ({
      text: formatDistance(distanceKm),
      merit: -Math.max(distanceKm, 0.1).toFixed(1),
    }),
  },
  free: { when: (need) => need.windows.length > 0, cell: freeCell },
  days: { when: (need) => need.windows.length === 0, cell: (pro) => ({ text: workingDays(pro) }) },
  maxGuests: {
    cell: ({ maxGuests }) => (maxGuests ? { text: formatNumber(maxGuests), merit: maxGuests } : {}),
  },
  cuisines: {
    cell(pro) {
      const names = factWords(pro, 'cuisines');
      const more = names.length - CUISINES_SHOWN;
      return {
        text: names.slice(0, CUISINES_SHOWN).join(', '),
        note: more > 0 && t('search.compare.more', { more }),
      };
    },
  },
  level: { cell: ({ level }) => (level ? { text: term('level', level), merit: LEVELS.indexOf(level) } : {}) },
  verified: {
    cell: ({ verified }) =>
      verified
        ? { text: t('search.compare.yes'), icon: 'verified', merit: 1 }
        : { text: t('search.compare.notYet'), merit: 0 },
  },
};

/** The merit to mark, or null: a best needs a worse beside it, and rates in different units have none. */
function bestMerit(cells) {
  const ranked = cells.filter((cell) => cell.merit !== undefined);
  const merits = new Set(ranked.map((cell) => cell.merit));
  const units = new Set(ranked.map((cell) => cell.unit));
  return merits.size > 1 && units.size === 1 ? Math.max(...merits) : null;
}

function rowNames({ category }) {
  const own = CATEGORIES[category]?.compareRows ?? ['menuTypes'];
  const ranked = own.filter((name) => name in ROWS);
  const first = ['rating', 'experience', 'rate', 'quote', ...ranked, 'maxGuests', 'distance', 'free', 'days'];
  return [...new Set([...first, 'cuisines', ...own, 'languages', 'verified'])];
}

/**
 * Compare's rows as `{ name, label, cells }`, with the best cells marked.
 * `need` is `{ category, guestCount, windows, when }`, with `job` and `quotes` for applicants.
 */
export function compareRows(pros, need) {
  const words = { guests: formatNumber(need.guestCount ?? 0), when: need.when };
  return rowNames(need).flatMap((name) => {
    const row = ROWS[name] ?? listed(name);
    if (row.when && !row.when(need)) return [];
    const cells = pros.map((pro) => row.cell(pro, need));
    const best = bestMerit(cells);
    // A unit that everyone shares is said once, in the label.
    const units = new Set(cells.map((cell) => cell.unit).filter(Boolean));
    const [unit] = units.size === 1 ? units : [];
    return {
      name,
      label: [t(`search.facts.${name}`, words), unit && term('unit', unit)].filter(Boolean).join(' '),
      cells: cells.map((cell) => ({ ...cell, ...(unit && { note: null }), best: cell.merit === best })),
    };
  });
}
