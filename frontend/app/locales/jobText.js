import { formatDate, formatGuests, formatRate, formatTimeRange, formatWeekdays, joinFacts } from './format';
import { term } from './index';

/** "Mon–Sat, 7–9 am", or "Sat 20 Feb, 6–10 pm". */
export function formatWhen({ recurring, weekdays, startDate, startTime, endTime }) {
  const days = recurring ? formatWeekdays(weekdays) : formatDate(startDate);
  return startTime ? `${days}, ${formatTimeRange(startTime, endTime)}` : days;
}

/** "Catering · 120 guests", for a job, an offer or a hire. */
export const formatWork = ({ category, guestCount }) =>
  joinFacts(term('category', category), guestCount && formatGuests(guestCount));

/** "House Cook · Mon–Sat, 7–9 am · ₹7,000 a month". */
export const summarizeJob = (job) =>
  joinFacts(formatWork(job), formatWhen(job), job.budget && formatRate(job.budget, job.budgetUnit));
