import { account, accountInput, roleStanding } from '@cook/rules';
import { canChangeRole, readAccount, updateAccount } from './account.js';

export const routes = [
  {
    method: 'GET',
    url: '/me',
    summary: 'The signed-in user',
    evenWhen: ['suspended', 'deleted'],
    reply: account,
    handler: (ctx) => readAccount(ctx, ctx.user.id),
  },
  {
    method: 'PUT',
    url: '/me',
    summary: 'Set up or change the account',
    body: accountInput,
    reply: account,
    handler: (ctx, { body }) => updateAccount(ctx, body),
  },
  {
    method: 'GET',
    url: '/me/role',
    summary: 'Whether the role can still change',
    roles: ['hirer', 'pro'],
    reply: roleStanding,
    handler: async (ctx) => ({ canChange: await canChangeRole(ctx) }),
  },
];
