import { DAY_MS, hindiPlaceName, istDate, istTime } from '@cook/rules';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { currentLanguage, t } from './index';

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const DATE_LOCALES = { en: enIN, hi };
// Cut short, Hindi months read as other words: जन is "people".
const MONTH_PATTERNS = { en: 'MMM', hi: 'MMMM' };
// Hindi names the part of the day where English says am or pm. Each lasts until the hour given.
const DAY_PARTS = [
  [4, 'night'],
  [12, 'morning'],
  [16, 'afternoon'],
  [20, 'evening'],
  [24, 'late'],
];

const indianNumber = new Intl.NumberFormat('en-IN');

export const formatNumber = (number) => indianNumber.format(number);
export const formatMoney = (amount) => `₹${formatNumber(amount)}`;
export const formatRate = (amount, unit) => t(`common.per.${unit}`, { amount: formatMoney(amount) });
// Two people in one grid cell are not in one place, so nobody is said to be 0 km away.
export const formatDistance = (km) => t('common.km', { distance: Math.max(km, 0.1).toFixed(1) });
export const formatYears = (count) => t('common.years', { count });
export const formatGuests = (count) => t('common.guests', { count, number: formatNumber(count) });
// In Hindi the word for guests changes before "for".
export const formatForGuests = (count) => t('common.forGuests', { count, number: formatNumber(count) });

const dateOf = (value) => (/^\d{4}-\d\d-\d\d$/.test(value) ? value : istDate(value));
const spell = (date, pattern) => format(parseISO(date), pattern, { locale: DATE_LOCALES[currentLanguage()] });

/** "Sat 20 Feb", with the year when it is not this one. Takes `2027-02-20` or an instant. */
export function formatDate(value) {
  const date = dateOf(value);
  const thisYear = date.slice(0, 4) === dateOf(Date.now()).slice(0, 4);
  return spell(date, `EEE d ${MONTH_PATTERNS[currentLanguage()]}${thisYear ? '' : ' yyyy'}`);
}

/** "20 February 2027". */
export const formatLongDate = (value) => spell(dateOf(value), 'd MMMM yyyy');

function readClock(time) {
  const [hour, minute] = time.split(':').map(Number);
  const [, part] = DAY_PARTS.find(([until]) => hour % 24 < until);
  const digits = `${hour % 12 || 12}${minute ? `:${time.slice(3, 5)}` : ''}`;
  return { digits, say: (text) => t(`common.clock.${part}`, { time: text }) };
}

/** "7:30 am" from `07:30`. */
export function formatTime(time) {
  const { digits, say } = readClock(time);
  return say(digits);
}

/** "7–9 am", or "10 am – 2 pm" when the two ends need different words. */
export function formatTimeRange(startTime, endTime) {
  if (!endTime) return formatTime(startTime);
  const [start, end] = [readClock(startTime), readClock(endTime)];
  const sharesWord = startTime < endTime && start.say('') === end.say('');
  return sharesWord
    ? start.say(`${start.digits}–${end.digits}`)
    : `${formatTime(startTime)} – ${formatTime(endTime)}`;
}

export const formatClock = (instant) => formatTime(istTime(instant));
export const formatDateTime = (instant) => `${formatDate(instant)}, ${formatClock(instant)}`;

/** For a list row: the time if it was today, else the day. */
export function formatRecent(instant) {
  const date = dateOf(instant);
  if (date === dateOf(Date.now())) return formatClock(instant);
  return date === dateOf(Date.now() - DAY_MS) ? t('common.yesterday') : formatDate(date);
}

export const formatWeekday = (weekday) => t(`common.weekdays.${weekday}`);

/** "Mon–Wed, Sat": three or more days in a row become a range. */
export function formatWeekdays(weekdays) {
  const runs = [[]];
  for (const day of WEEK_FROM_MONDAY) {
    if (weekdays.includes(day)) runs.at(-1).push(formatWeekday(day));
    else runs.push([]);
  }
  if (runs.length === 1) return t('common.everyDay');
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}

/** A locality, city or state in the reader's script. Places are stored and sent in Latin letters. */
export const placeName = (name) => (name && currentLanguage() === 'hi' ? hindiPlaceName(name) : name);

export const formatPlace = ({ locality, city }) =>
  [...new Set([locality, city].map(placeName))].filter(Boolean).join(', ');

/** "Domlur · 2.3 km", or the locality alone where no distance is given. */
export const formatWhere = ({ locality, distanceKm }) =>
  joinFacts(placeName(locality), distanceKm != null && formatDistance(distanceKm));

/** Joins the facts that are present with a middle dot. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

export const formatPhone = (phone) => phone.replace(/^\+91(\d{5})/, '+91 $1 ');
