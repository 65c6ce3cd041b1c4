// The editor's own shape of a profile. A shift is one pair of times with all the days that have it.
import { foreignTo, presetOf, RATE_FIELDS } from '@cook/rules';

const BLANK = {
  categories: [],
  radiusKm: 5,
  maxGuests: null,
  bio: null,
  cuisines: [],
  languages: [],
  menuTypes: ['veg'],
  experienceYears: 0,
  rateDaily: null,
  rateMonthly: null,
  ratePerPlate: null,
  venueTypes: [],
  level: null,
  workTypes: [],
  serviceStyles: [],
  fssai: null,
};

const sameTimes = (a, b) => a.startTime === b.startTime && a.endTime === b.endTime;

function shiftsOf(availability) {
  const shifts = [];
  for (const { weekday, startTime, endTime } of availability) {
    const times = { startTime, endTime };
    const shift = shifts.find((other) => sameTimes(other, times));
    const preset = presetOf(startTime, endTime) ?? null;
    if (shift) shift.weekdays.push(weekday);
    else shifts.push({ ...times, preset, weekdays: [weekday] });
  }
  return shifts.sort((a, b) => a.startTime.localeCompare(b.startTime));
}

export function draftOf(profile) {
  const fields = Object.entries(BLANK).map(([name, blank]) => [name, profile?.[name] ?? blank]);
  return { ...Object.fromEntries(fields), availability: shiftsOf(profile?.availability ?? []) };
}

/** What is saved. A rate whose category was unticked is cleared, since its field is no longer shown. */
function profileOf(draft) {
  const clearedRates = foreignTo(draft.categories, 'units').map((unit) => [RATE_FIELDS[unit], null]);
  const availability = draft.availability.flatMap(({ weekdays, startTime, endTime }) =>
    weekdays.map((weekday) => ({ weekday, startTime, endTime })),
  );
  return { ...draft, ...Object.fromEntries(clearedRates), availability };
}

const ALWAYS_SENT = ['categories', 'radiusKm', 'maxGuests'];

/** Only what was edited, so that a form opened on a cached profile cannot undo a newer change. */
export function changesOf(draft, opened) {
  const before = profileOf(opened);
  const isChanged = ([name, value]) =>
    ALWAYS_SENT.includes(name) || JSON.stringify(value) !== JSON.stringify(before[name]);
  return Object.fromEntries(Object.entries(profileOf(draft)).filter(isChanged));
}
