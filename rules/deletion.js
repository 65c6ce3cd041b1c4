import { daysAfter } from './calendar.js';

/** An account can be restored until it is purged. Backups then expire, so nothing is left by `promiseDays`. */
export const DELETION = { graceDays: 14, backupDays: 14, promiseDays: 30 };

export const purgeTime = (requestedAt) => daysAfter(requestedAt, DELETION.graceDays);

export const canRestore = (requestedAt, now) => now < purgeTime(requestedAt);
