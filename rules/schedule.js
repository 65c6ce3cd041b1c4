// A week is a BigInt with one bit for each quarter of an hour, from Sunday 00:00 IST.
import { weekdayOf } from './calendar.js';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const STEP_MINUTES = 15;
const DAY_STEPS = 96;
export const WEEK_STEPS = 7 * DAY_STEPS;
const DEFAULT_JOB_STEPS = 8;

export const TIME_PRESETS = {
  morning: { startTime: '06:00', endTime: '10:00' },
  midday: { startTime: '10:00', endTime: '14:00' },
  afternoon: { startTime: '14:00', endTime: '17:00' },
  evening: { startTime: '17:00', endTime: '21:00' },
  night: { startTime: '21:00', endTime: '01:00' },
};

/** The name of the preset that runs between these times, if one does. */
export const presetOf = (startTime, endTime) =>
  Object.keys(TIME_PRESETS).find(
    (id) => TIME_PRESETS[id].startTime === startTime && TIME_PRESETS[id].endTime === endTime,
  );

export const MEAL_PRESETS = { breakfast: 'morning', lunch: 'midday', dinner: 'evening' };

const stepOf = (time) => (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) / STEP_MINUTES;

const twoDigits = (number) => String(number).padStart(2, '0');

export function timeOfStep(step) {
  const minutes = (step % DAY_STEPS) * STEP_MINUTES;
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export const defaultEndTime = (startTime) => timeOfStep(stepOf(startTime) + DEFAULT_JOB_STEPS);

/** With no times, a slot takes its whole day. One that ends at or before its start runs into the next day. */
function slotBits({ weekday, startTime, endTime }) {
  const start = startTime ? stepOf(startTime) : 0;
  const end = startTime ? stepOf(endTime ?? defaultEndTime(startTime)) : 0;
  const length = end > start ? end - start : end - start + DAY_STEPS;
  const bits = ((1n << BigInt(length)) - 1n) << BigInt(weekday * DAY_STEPS + start);
  // Saturday night wraps round to Sunday morning.
  return BigInt.asUintN(WEEK_STEPS, bits) | (bits >> BigInt(WEEK_STEPS));
}

const union = (weeks) => weeks.reduce((all, week) => all | week, 0n);

/** The week covered by slots of `{ weekday, startTime, endTime }`. */
export const weekOf = (slots) => union(slots.map(slotBits));

export const stepCount = (week) => week.toString(2).replace(/0/g, '').length;

/**
 * The windows that a hirer wants, each as a week. A professional matches when they overlap every one.
 * With times but no days, any day will do; with neither there are no windows.
 */
export function wantedWindows({ weekdays = [], startTime, endTime, meals = [] }) {
  const times = startTime ? [{ startTime, endTime }] : meals.map((meal) => TIME_PRESETS[MEAL_PRESETS[meal]]);
  if (!weekdays.length) return times.map((time) => weekOf(WEEKDAYS.map((weekday) => ({ weekday, ...time }))));
  return weekdays.flatMap((weekday) =>
    (times.length ? times : [{}]).map((time) => slotBits({ weekday, ...time })),
  );
}

export const jobWindows = ({ recurring, weekdays, startDate, startTime, endTime, meals }) =>
  wantedWindows({ weekdays: recurring ? weekdays : [weekdayOf(startDate)], startTime, endTime, meals });

export const wantedWeek = union;

export const overlapsAll = (week, windows) => windows.every((window) => (week & window) !== 0n);

/** Covered minutes ÷ wanted minutes, and 0 when no times are wanted. */
export function overlapShare(week, windows) {
  const wanted = wantedWeek(windows);
  return wanted ? stepCount(week & wanted) / stepCount(wanted) : 0;
}
