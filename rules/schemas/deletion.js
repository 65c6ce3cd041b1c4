import * as z from 'zod';
import * as field from './fields.js';

export const deletionInput = z.object({
  removeReviews: field
    .optional(field.flag)
    .describe('Also remove the reviews you wrote, at once and for good'),
});

export const deletionReceipt = z.object({ purgeAt: field.moment });

/** What a request made now would end, erase and leave. */
export const deletionPreview = deletionReceipt.extend({
  openJobs: z.int(),
  openApplications: z.int(),
  openOffers: z.int(),
  activeHires: z.int(),
  chats: z.int(),
  photos: z.int(),
  reviewsWritten: z.int(),
  reviewsReceived: z.int(),
  hires: z.int(),
});
