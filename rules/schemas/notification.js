import * as z from 'zod';
import { person } from './account.js';
import * as field from './fields.js';
import { jobHeading } from './job.js';

export const NOTIFICATION_TYPES = [
  'application.new',
  'application.shortlisted',
  'application.hired',
  'application.declined',
  'application.withdrawn',
  'invitation.new',
  'job.nearby',
  'job.idle',
  'job.expired',
  'job.removed',
  'offer.new',
  'offer.accepted',
  'offer.declined',
  'offer.withdrawn',
  'hire.completed',
  'hire.cancelled',
  'review.new',
  'review.removed',
  'profile.cleared',
  'message.new',
  'call.missed',
  'verification.verified',
  'verification.rejected',
  'support.reply',
  'account.suspended',
  'account.reinstated',
  'person.left',
];

/** Only ids and codes are stored. Names and titles are looked up on reading, so deletion leaves none behind. */
export const notification = z.object({
  id: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  payload: z.record(z.string(), z.string().nullable()),
  actor: person.nullable(),
  job: jobHeading.nullable(),
  readAt: field.moment.nullable(),
  createdAt: field.moment,
});

export const notifications = field.pageOf(notification).extend({ unread: z.int() });

export const readInput = z.object({
  ids: field.setOf(field.id).optional().describe('Leave out to mark all'),
});

export const pushTokenInput = z.object({
  token: field.text(500),
  platform: field.oneOf(['android', 'ios', 'web']),
});
