// The lives of jobs, applications, offers and hires. The server and the buttons both read these tables.
import { daysAfter, istDate } from './calendar.js';
import { MISFITS } from './fit.js';

export const OPEN_APPLICATION = ['applied', 'shortlisted'];

export const MOVES = {
  job: {
    edit: { by: ['hirer'], from: ['open'], to: 'open' },
    close: { by: ['hirer'], from: ['open', 'filled'], to: 'closed' },
    reopen: { by: ['hirer'], from: ['filled', 'closed'], to: 'open' },
    delete: { by: ['hirer'], from: ['open', 'filled', 'closed'], to: 'closed' },
  },
  application: {
    shortlist: { by: ['hirer'], from: ['applied'], to: 'shortlisted' },
    hire: { by: ['hirer'], from: OPEN_APPLICATION, to: 'hired' },
    decline: { by: ['hirer'], from: OPEN_APPLICATION, to: 'declined' },
    withdraw: { by: ['pro'], from: OPEN_APPLICATION, to: 'withdrawn' },
  },
  offer: {
    accept: { by: ['pro'], from: ['open'], to: 'accepted' },
    decline: { by: ['pro'], from: ['open'], to: 'declined' },
    withdraw: { by: ['hirer'], from: ['open'], to: 'withdrawn' },
  },
  hire: {
    complete: { by: ['hirer'], from: ['active'], to: 'completed' },
    cancel: { by: ['hirer', 'pro'], from: ['active'], to: 'cancelled' },
  },
};

export function canMove(kind, move, status, role) {
  const { by, from } = MOVES[kind][move];
  return by.includes(role) && from.includes(status);
}

export const statusesOf = (kind) => [
  ...new Set(Object.values(MOVES[kind]).flatMap(({ from, to }) => [...from, to])),
];

/** Why an application ended without a hire. */
export const END_REASONS = [
  'by_hirer',
  'by_pro',
  'job_filled',
  'job_closed',
  'hire_cancelled',
  'account_closed',
  ...MISFITS,
];

/** An ended application can be sent again, unless the hirer declined it by hand. */
export const canRenew = ({ status, endReason }) =>
  ['declined', 'withdrawn'].includes(status) && endReason !== 'by_hirer';

/** Once the start date has come, a professional who leaves completes the hire, so a review cannot be dodged. */
export const statusAfterCancel = (hire, role, now) =>
  role === 'pro' && hire.startDate <= istDate(now) ? 'completed' : 'cancelled';

export const PHONE_DAYS_AFTER_HIRE = 30;

export const sharesPhone = ({ status, completedAt }, now) =>
  status === 'active' || (status === 'completed' && now < daysAfter(completedAt, PHONE_DAYS_AFTER_HIRE));

export const REVIEW_EDIT_DAYS = 7;

export const canEditReview = ({ createdAt }, now) => now < daysAfter(createdAt, REVIEW_EDIT_DAYS);

/** A recurring job closes after this many days with no activity, and its hirer is warned first. */
export const IDLE_JOB = { closeDays: 30, warningDays: 3 };
