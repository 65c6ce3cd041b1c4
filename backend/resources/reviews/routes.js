import { field, review, reviewInput } from '@cook/rules';
import { deleteOwnReview, editReview, listReviews, writeReview } from './reviews.js';

const ownReview = { url: '/hires/:id/review', roles: ['hirer'] };

export const routes = [
  {
    method: 'GET',
    url: '/pros/:id/reviews',
    summary: "A professional's reviews, newest first",
    query: field.pageQuery,
    reply: field.pageOf(review),
    handler: (ctx, { id, query }) => listReviews(ctx, id, query),
  },
  {
    method: 'POST',
    ...ownReview,
    summary: 'Review a completed hire, once',
    body: reviewInput,
    status: 201,
    reply: review,
    handler: (ctx, { id, body }) => writeReview(ctx, id, body),
  },
  {
    method: 'PUT',
    ...ownReview,
    summary: 'Edit your review, within 7 days of writing it',
    body: reviewInput,
    reply: review,
    handler: (ctx, { id, body }) => editReview(ctx, id, body),
  },
  {
    method: 'DELETE',
    ...ownReview,
    summary: 'Delete your review. The hire cannot be reviewed again',
    handler: (ctx, { id }) => deleteOwnReview(ctx, id),
  },
];
