import * as z from 'zod';
import { CATEGORY_IDS, guestProblem } from '../categories.js';
import { LIMITS } from '../limits.js';
import { MENU_TYPES } from '../lists.js';
import { END_REASONS, statusesOf } from '../moves.js';
import { locationInput, person } from './account.js';
import * as field from './fields.js';
import {
  endTimeOf,
  hoursProblems,
  job,
  jobHeading,
  scheduleFields,
  unitProblem,
  unusedJobFields,
} from './job.js';
import { proCard } from './profile.js';

const text = z.string().nullable();
const note = field.optional(field.prose(LIMITS.note));

export const applicationInput = z.object({
  note,
  quotedRate: field.optional(field.amount),
  quotedUnit: field.optional(field.unit),
});

export const application = z.object({
  id: z.string(),
  jobId: z.string(),
  proId: z.string(),
  note: text,
  quotedRate: z.int().nullable(),
  quotedUnit: text,
  status: z.enum(statusesOf('application')),
  endReason: z.enum(END_REASONS).nullable(),
  createdAt: field.moment,
});

/** An application as the hirer sees it. Distance and schedule label an applicant; they bar nobody. */
export const applicant = application.extend({ pro: proCard, overlapShare: z.number() });

/** An application as its professional sees it. `job` is null once the job or its hirer is gone. */
export const ownApplication = application.extend({ job: job.nullable(), category: z.enum(CATEGORY_IDS) });

export const invitationInput = z.object({ proId: field.id });
export const invitation = z.object({ jobId: z.string(), proId: z.string() });

export const offerFields = z.object({
  proId: field.id,
  category: field.category,
  location: field.optional(locationInput).describe("Where the work is. By default, the hirer's location"),
  startDate: field.date,
  ...scheduleFields,
  guestCount: field.typedCount,
  menuType: field.optional(field.oneOf(MENU_TYPES)),
  rate: field.optional(field.amount),
  rateUnit: field.optional(field.unit),
  note,
});

export const offerInput = field.dropping(
  unusedJobFields,
  offerFields
    .check(
      field.across((offer) => ({
        guestCount: guestProblem(offer.category, offer.guestCount),
        rate: unitProblem(offer.category, offer.rate, offer.rateUnit),
        ...hoursProblems(offer),
      })),
    )
    .transform((offer) => ({
      ...offer,
      weekdays: [...(offer.weekdays ?? [])].sort(),
      endTime: endTimeOf(offer),
    })),
);

const terms = {
  id: z.string(),
  hirerId: text,
  proId: text,
  hirer: person,
  pro: person,
  category: z.enum(CATEGORY_IDS),
  startDate: z.string(),
  weekdays: z.array(z.int()).describe('Empty unless the work recurs'),
  startTime: text,
  endTime: text,
  guestCount: z.int().nullable(),
  rate: z.int().nullable(),
  rateUnit: text,
  menuType: text.describe('From the offer, as are the note and the location'),
  note: text,
  location: z
    .object({
      lat: z.number(),
      lng: z.number(),
      locality: z.string(),
      distanceKm: z.number().nullable().describe('For the professional'),
    })
    .nullable()
    .describe('A grid point, never the exact spot'),
  createdAt: field.moment,
};

export const offer = z.object({ ...terms, status: z.enum(statusesOf('offer')) });

export const offersQuery = field.pageQuery.extend({
  status: field.optional(field.oneOf(statusesOf('offer'))),
});

export const reviewInput = z.object({
  stars: field.whole(1, 5),
  text: field.optional(field.prose(LIMITS.review)),
});

/** As anyone sees it: nothing here leads back to the author's account or to the hire. */
export const review = z.object({
  id: z.string(),
  stars: z.int(),
  text,
  authorName: z.string(),
  former: z.boolean(),
  createdAt: field.moment,
});

export const cancellationInput = z.object({
  reason: field.optional(field.text(LIMITS.reason, { lines: true })),
});

const party = person.extend({
  phone: z.string().optional().describe('Only while the hire is active, and for 30 days after it completes'),
});

export const hiredJob = jobHeading.extend(job.pick({ status: true, recurring: true, locality: true }).shape);

export const hire = z.object({
  ...terms,
  hirer: party,
  pro: party,
  jobId: text,
  job: hiredJob.nullable(),
  status: z.enum(statusesOf('hire')),
  completedAt: field.moment.nullable(),
  endedBy: z.enum(['hirer', 'pro']).nullable(),
  endReason: text,
  review: review.pick({ id: true, stars: true, text: true, createdAt: true }).nullable(),
  canReview: z.boolean(),
});
