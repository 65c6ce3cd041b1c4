import * as z from 'zod';
import { dateAfter, istDate } from '../calendar.js';
import { CATEGORY_IDS, defaultUnit, foreignTo, guestProblem, isEvent, unitFits } from '../categories.js';
import { MISFITS } from '../fit.js';
import { LIMITS } from '../limits.js';
import * as lists from '../lists.js';
import { END_REASONS, statusesOf } from '../moves.js';
import { defaultEndTime, WEEKDAYS } from '../schedule.js';
import { person } from './account.js';
import * as field from './fields.js';

const DAYS_AHEAD = 730;

export function startDateProblem(date, now) {
  const today = istDate(now);
  if (date < today) return { code: 'date_past' };
  return date > dateAfter(today, DAYS_AHEAD) ? { code: 'date_far' } : null;
}

/** An amount keeps the unit it was given in, so one that the category cannot use is asked for again. */
export const unitProblem = (category, amount, unit) =>
  amount && unit && CATEGORY_IDS.includes(category) && !unitFits(category, unit)
    ? { code: 'unit_unfit' }
    : null;

export const unitOf = (category, amount, unit) => (amount ? (unit ?? defaultUnit(category)) : null);

/** The job fields that the input's category has no use for. */
export function unusedJobFields(input) {
  const category = field.category.safeParse(input.category).data;
  return [...foreignTo([category], 'jobDetails'), ...(isEvent(category) ? [] : ['guestCount'])];
}

/** The days and hours of a job or an offer. */
export const scheduleFields = {
  weekdays: field.optional(field.setOf(field.weekday)),
  startTime: field.optional(field.time),
  endTime: field.optional(field.time),
};

export const hoursProblems = ({ startTime, endTime }) => ({
  startTime: endTime && !startTime && { code: 'required' },
  endTime: endTime && endTime === startTime && { code: 'empty_slot' },
});

export const endTimeOf = ({ startTime, endTime }) =>
  startTime ? (endTime ?? defaultEndTime(startTime)) : null;

export const jobFields = z.object({
  category: field.category,
  title: field.text(LIMITS.title, { noPhone: true }),
  description: field.optional(field.prose(LIMITS.description)),
  ...field.point,
  locality: field.text(LIMITS.locality, { noPhone: true }),
  startDate: field.date,
  recurring: field.flag.optional(),
  ...scheduleFields,
  guestCount: field.typedCount,
  menuType: field.optional(field.oneOf(lists.MENU_TYPES)),
  cuisines: field.optional(field.setOf(field.oneOf(lists.CUISINES), LIMITS.cuisines)),
  budget: field.optional(field.amount),
  budgetUnit: field.optional(field.unit),
  venueType: field.optional(field.oneOf(lists.VENUE_TYPES)),
  level: field.optional(field.oneOf(lists.LEVELS)),
  workType: field.optional(field.oneOf(lists.WORK_TYPES)),
  meals: field.optional(field.setOf(field.oneOf(lists.MEALS))),
  householdSize: field.optional(field.whole(1, 50)),
  occasion: field.optional(field.oneOf(lists.OCCASIONS)),
  serviceStyle: field.optional(field.oneOf(lists.SERVICE_STYLES)),
});

const NO_FIELDS = Object.fromEntries(Object.keys(jobFields.shape).map((name) => [name, null]));

function withDefaults(job) {
  const weekdays = job.weekdays?.length ? [...job.weekdays].sort() : WEEKDAYS;
  return {
    ...NO_FIELDS,
    ...Object.fromEntries(Object.entries(job).filter(([, value]) => value !== undefined)),
    recurring: job.recurring ?? false,
    weekdays: job.recurring ? weekdays : [],
    endTime: endTimeOf(job),
    cuisines: job.cuisines ?? [],
    meals: job.meals ?? [],
    budgetUnit: unitOf(job.category, job.budget, job.budgetUnit),
  };
}

/** A whole job, with every field set. The date is not held against the clock here: see `jobInputAt`. */
export const jobInput = field.dropping(
  unusedJobFields,
  jobFields
    .check(
      field.insideIndia,
      field.across((job) => ({
        guestCount: guestProblem(job.category, job.guestCount),
        budget: unitProblem(job.category, job.budget, job.budgetUnit),
        ...hoursProblems(job),
      })),
    )
    .transform(withDefaults),
);

/** `jobInput` that also refuses a past date, unless it is `keptDate`: the one an edited job already has. */
export const jobInputAt = (now, keptDate) =>
  jobInput.check(
    field.across(({ startDate }) => ({
      startDate: typeof startDate === 'string' && startDate !== keptDate && startDateProblem(startDate, now),
    })),
  );

/** An edit. It is laid over the stored job, and the result is checked as a whole. */
export const jobChanges = z.looseObject({}).describe('Any fields of a job. Those left out keep their value.');

export const myJobsQuery = field.pageQuery.extend({ status: field.optional(field.oneOf(statusesOf('job'))) });

export const boardQuery = field.pageQuery.extend({
  category: field.optional(field.category),
  radiusKm: field.optional(field.whole(1, 50)),
  date: field.optional(field.date),
});

const text = z.string().nullable();

/** The point is exact for the job's owner and for whoever is hired, and the grid point for anyone else. */
export const job = z.object({
  id: z.string(),
  hirerId: text,
  hirer: person,
  status: z.enum(statusesOf('job')),
  category: z.enum(CATEGORY_IDS),
  title: z.string(),
  description: text,
  lat: z.number(),
  lng: z.number(),
  locality: z.string(),
  startDate: z.string(),
  recurring: z.boolean(),
  weekdays: z.array(z.int()),
  startTime: text,
  endTime: text,
  guestCount: z.int().nullable(),
  menuType: text,
  cuisines: z.array(z.string()),
  budget: z.int().nullable(),
  budgetUnit: text,
  venueType: text,
  level: text,
  workType: text,
  meals: z.array(z.string()),
  householdSize: z.int().nullable(),
  occasion: text,
  serviceStyle: text,
  createdAt: field.moment,

  applicantCount: z.int().optional().describe('For the owner: open applications'),
  hireCount: z.int().optional().describe('For the owner: hires that were not cancelled'),
  invitedIds: z.array(z.string()).optional().describe('For the owner: those who were asked to apply'),

  distanceKm: z.number().optional().describe('For a professional, as are the fields below'),
  overlapShare: z.number().optional().describe("The share of the job's time that their schedule covers"),
  misfit: z.enum(MISFITS).nullable().optional(),
  invited: z.boolean().optional(),
  application: z
    .object({
      id: z.string(),
      status: z.enum(statusesOf('application')),
      endReason: z.enum(END_REASONS).nullable(),
    })
    .nullable()
    .optional(),
});

/** A job's title, with the details that a proposed title is made of, so that each reader's app can word it. */
export const jobHeading = job.pick({
  title: true,
  category: true,
  guestCount: true,
  level: true,
  venueType: true,
  meals: true,
  workType: true,
  occasion: true,
});

/** The open applications that a change would end. A hirer is told the applicant's `name`, and a professional the `job`. */
export const changeEffect = z.object({
  ending: z.array(
    z.object({
      applicationId: z.string(),
      name: z.string().optional(),
      job: jobHeading.optional(),
      reason: z.enum(MISFITS),
    }),
  ),
});
