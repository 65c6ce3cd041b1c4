import { blockedPeople, blockInput, field } from '@cook/rules';
import { block, listBlocked, unblock } from './blocks.js';

const roles = ['hirer', 'pro'];

export const routes = [
  {
    method: 'GET',
    url: '/blocks',
    summary: 'The people you have blocked',
    roles,
    query: field.pageQuery,
    reply: blockedPeople,
    handler: (ctx, { query }) => listBlocked(ctx, query),
  },
  {
    method: 'POST',
    url: '/blocks',
    summary: 'Block someone. This ends the open applications, invitations and offers between you',
    roles,
    body: blockInput,
    handler: (ctx, { body }) => block(ctx, body.userId),
  },
  {
    method: 'DELETE',
    url: '/blocks/:id',
    summary: 'Unblock the user with this id',
    roles,
    handler: (ctx, { id }) => unblock(ctx, id),
  },
];
