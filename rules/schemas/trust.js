import * as z from 'zod';
import { ID_TYPES, readIdNumber } from '../id-numbers.js';
import { LIMITS } from '../limits.js';
import { asciiDigits } from '../typed.js';
import { person } from './account.js';
import * as field from './fields.js';

const reason = field.text(LIMITS.reason, { lines: true });

// ID checks

const idType = field.oneOf(ID_TYPES);

/** What the form holds. The number stays on the device: `idSubmission` is what is sent. */
export const idForm = z
  .object({ idType, number: z.string(), file: z.looseObject({}, 'id_file_required') })
  .check(
    field.across((form) => ({
      number: ID_TYPES.includes(form.idType) && readIdNumber(form.idType, form.number).problem,
    })),
  );

export const idSubmission = z.object({
  idType,
  last4: z.preprocess(
    (typed) => (typeof typed === 'string' ? asciiDigits(typed).trim() : typed),
    z.string().regex(/^\d{4}$/, 'bad_last4'),
  ),
  docMediaId: field.id,
});

export const verification = z.object({
  status: z.enum(['none', 'pending', 'verified', 'rejected']),
  idType: z.enum(ID_TYPES).nullish(),
  last4: z.string().nullish(),
  reason: z.string().nullish(),
});

export const pendingIds = field.pageOf(
  z.object({
    id: z.string(),
    proId: z.string(),
    pro: person,
    status: z.literal('pending'),
    idType: z.enum(ID_TYPES),
    last4: z.string(),
    fileUrl: z.string().describe("Needs a moderator's token, and logs the view"),
    fileType: z.string(),
    createdAt: field.moment,
  }),
);

// Moderation

export const reasonInput = z.object({ reason });
export const optionalReasonInput = z.object({ reason: field.optional(reason) });

/** Someone as a moderator sees them. */
const moderatedUser = person.extend({
  role: z.string().nullish(),
  locality: z.string().nullish(),
  suspendedAt: field.moment.nullish(),
  suspensionReason: z.string().nullish(),
});

export const moderatedUsers = field.pageOf(moderatedUser);

export const userQuery = field.pageQuery.extend({
  q: field
    .optional(field.text(254))
    .describe('The start of a name, surname or business name; or a whole phone number or e-mail'),
});

export const MODERATION_ACTIONS = [
  'id_viewed',
  'id_approved',
  'id_rejected',
  'report_dismissed',
  'user_removed',
  'job_removed',
  'review_removed',
  'message_removed',
  'suspended',
  'reinstated',
  'ticket_answered',
  'ticket_closed',
];

export const moderationLog = field.pageOf(
  z.object({
    id: z.string(),
    action: z.enum(MODERATION_ACTIONS),
    moderator: z.string().nullable(),
    user: person,
    reason: z.string().nullable(),
    createdAt: field.moment,
  }),
);

// Reports and blocks

const REPORT_KINDS = ['user', 'job', 'review', 'message'];
export const REPORT_REASONS = ['abuse', 'fraud', 'fake', 'discrimination', 'spam', 'other'];
export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'];

export const reportInput = z
  .object({
    kind: field.oneOf(REPORT_KINDS),
    id: field.id.describe('The id of the user, job, review or message'),
    reason: field.oneOf(REPORT_REASONS),
    details: field.optional(reason),
  })
  .check(
    field.across((report) => ({
      details: report.reason === 'other' && !report.details && { code: 'required' },
    })),
  );

export const reportQuery = field.pageQuery.extend({ status: field.oneOf(REPORT_STATUSES).default('open') });

export const reports = field.pageOf(
  z.object({
    id: z.string(),
    kind: z.enum(REPORT_KINDS),
    reason: z.enum(REPORT_REASONS),
    details: z.string().nullable(),
    status: z.enum(REPORT_STATUSES),
    reporter: person,
    target: moderatedUser,
    content: z
      .object({
        title: z.string().nullish(),
        text: z.string().nullable(),
        stars: z.int().optional(),
        pictureUrls: z.array(z.string()),
      })
      .nullable()
      .describe('What was reported, as it is now; null when nothing of it is left'),
    createdAt: field.moment,
  }),
);

export const blockInput = z.object({ userId: field.id });
export const blockedPeople = field.pageOf(person);

// Support

export const TICKET_STATUSES = ['waiting', 'answered', 'closed'];

export const ticketInput = z.object({ text: field.text(LIMITS.message, { lines: true }) });
export const ticketQuery = field.pageQuery.extend({
  status: field.oneOf(TICKET_STATUSES).default('waiting'),
});

const ticketSummary = z.object({
  id: z.string(),
  status: z.enum(TICKET_STATUSES),
  subject: z.string().describe('How the first message starts'),
  user: moderatedUser,
  createdAt: field.moment,
});

export const tickets = field.pageOf(ticketSummary);

export const ticket = ticketSummary.extend({
  messages: z.array(
    z.object({
      id: z.string(),
      sender: z.enum(['user', 'moderator', 'automatic']),
      text: z.string().nullable().describe('Null in an automatic reply, which the app words'),
      createdAt: field.moment,
    }),
  ),
});
