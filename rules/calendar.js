// Dates are 'YYYY-MM-DD' in IST, whatever zone the device or the server is in.

export const DAY_MS = 86_400_000;
const IST_OFFSET_MS = 330 * 60_000;

const istStamp = (moment) => new Date(new Date(moment).getTime() + IST_OFFSET_MS).toISOString();

export const istDate = (moment) => istStamp(moment).slice(0, 10);

export const istTime = (moment) => istStamp(moment).slice(11, 16);

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(`${date}T00:00Z`).getUTCDay();

export const daysAfter = (moment, days) => new Date(new Date(moment).getTime() + days * DAY_MS);

export const dateAfter = (date, days) => daysAfter(`${date}T00:00Z`, days).toISOString().slice(0, 10);
