import { cancellationInput, field, hire } from '@cook/rules';
import { moveRoutes } from '../moves.js';
import { moveHire } from './hires.js';
import { listHires, readHire } from './views.js';

export const routes = [
  {
    method: 'GET',
    url: '/hires',
    summary: 'Your hires, newest first',
    roles: ['hirer', 'pro'],
    query: field.pageQuery,
    reply: field.pageOf(hire),
    handler: (ctx, { query }) => listHires(ctx, query),
  },
  {
    method: 'GET',
    url: '/hires/:id',
    summary: 'One of your hires',
    roles: ['hirer', 'pro'],
    reply: hire,
    handler: (ctx, { id }) => readHire(ctx, id),
  },
  ...moveRoutes(
    'hire',
    '/hires',
    {
      complete: { summary: 'Mark a hire completed', reply: hire },
      cancel: {
        summary: 'Cancel a hire. A professional who leaves on or after its start date completes it instead',
        body: cancellationInput,
        reply: hire,
      },
    },
    moveHire,
  ),
];
