import { field, ticket, ticketInput, ticketQuery, tickets } from '@cook/rules';
import {
  closeTicket,
  listOwnTickets,
  listTicketQueue,
  openTicket,
  readTicket,
  writeInTicket,
} from './support.js';

const evenWhen = ['suspended'];

export const routes = [
  {
    method: 'GET',
    url: '/support/tickets',
    summary: 'Your conversations with Support, newest first',
    evenWhen,
    query: field.pageQuery,
    reply: tickets,
    handler: (ctx, { query }) => listOwnTickets(ctx, query),
  },
  {
    method: 'POST',
    url: '/support/tickets',
    summary: 'Write to Support. An automatic reply comes at once',
    evenWhen,
    body: ticketInput,
    status: 201,
    reply: ticket,
    handler: (ctx, { body }) => openTicket(ctx, body.text),
  },
  {
    method: 'GET',
    url: '/support/tickets/:id',
    summary: "A ticket with its messages: your own, or anyone's for a moderator",
    evenWhen,
    reply: ticket,
    handler: (ctx, { id }) => readTicket(ctx, id),
  },
  {
    method: 'POST',
    url: '/support/tickets/:id/messages',
    summary: 'Write in your ticket, or answer one as a moderator',
    evenWhen,
    body: ticketInput,
    status: 201,
    reply: ticket,
    handler: (ctx, { id, body }) => writeInTicket(ctx, id, body.text),
  },
  {
    method: 'GET',
    url: '/moderation/tickets',
    summary: 'Waiting tickets, oldest first; or answered or closed ones, newest first',
    roles: ['moderator'],
    query: ticketQuery,
    reply: tickets,
    handler: (ctx, { query }) => listTicketQueue(ctx, query),
  },
  {
    method: 'POST',
    url: '/moderation/tickets/:id/close',
    summary: 'Close a ticket. Its user can open it again by writing',
    roles: ['moderator'],
    reply: ticket,
    handler: (ctx, { id }) => closeTicket(ctx, id),
  },
];
