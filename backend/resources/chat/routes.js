import {
  chatMessages,
  chatMessagesQuery,
  conversation,
  conversationInput,
  conversations,
  field,
  readMarkInput,
} from '@cook/rules';
import { markThreadRead, openConversation } from './conversations.js';
import { listMessages } from './messages.js';
import { removeUnsentPictures } from './pictures.js';
import { listConversations, readConversation } from './views.js';

const roles = ['hirer', 'pro'];
const readers = { roles, evenWhen: ['suspended'] };

export const routes = [
  {
    method: 'POST',
    url: '/conversations',
    summary: 'Your one thread with a person, started if there is none. Messages are sent over the socket',
    roles,
    body: conversationInput,
    reply: conversation,
    handler: (ctx, { body }) => openConversation(ctx, body.userId),
  },
  {
    method: 'GET',
    url: '/conversations',
    summary: 'Your threads, the latest first',
    ...readers,
    query: field.pageQuery,
    reply: conversations,
    handler: (ctx, { query }) => listConversations(ctx, query),
  },
  {
    method: 'GET',
    url: '/conversations/:id',
    summary: 'One of your threads',
    ...readers,
    reply: conversation,
    handler: (ctx, { id }) => readConversation(ctx, id),
  },
  {
    method: 'GET',
    url: '/conversations/:id/messages',
    summary: "A thread's messages, newest first; or those `after` a message, oldest first",
    ...readers,
    query: chatMessagesQuery,
    reply: chatMessages,
    handler: (ctx, { id, query }) => listMessages(ctx, id, query),
  },
  {
    method: 'PUT',
    url: '/conversations/:id/read',
    summary: 'Mark a thread as read up to a position',
    ...readers,
    body: readMarkInput,
    handler: (ctx, { id, body }) => markThreadRead(ctx, id, body.position),
  },
];

export const tasks = [{ name: 'remove-unsent-pictures', cron: '20 3 * * *', run: removeUnsentPictures }];
