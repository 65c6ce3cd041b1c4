import { sql } from 'kysely';
import { newestFirst, oldestFirst } from '../../database/paging.js';
import { conflict, notFound, throttle } from '../../refusal.js';
import { emit } from '../../services/realtime.js';
import { logAction, tellModerators } from '../moderation/log.js';
import { moderatedAt, presentModerated } from '../moderation/users.js';
import { notify } from '../notifications/notifications.js';
import { lockCaller } from '../people/people.js';

const WRITING = { max: 60, seconds: 3600 };
const OPENING = { max: 10, seconds: 86_400 };
// A ticket is read whole.
const MESSAGES_A_TICKET = 200;

const isModerator = (ctx) => ctx.user.role === 'moderator';

/** The caller's own tickets, or for a moderator those of everyone who has not asked for deletion. */
const selectTickets = (ctx) =>
  ctx.db
    .selectFrom('tickets')
    .selectAll()
    .select([
      moderatedAt('tickets.userId').as('user'),
      sql`(select left(text, 200) from ticket_messages where ticket_id = tickets.id order by seq limit 1)`.as(
        'subject',
      ),
    ])
    .where(
      isModerator(ctx) ? sql`${moderatedAt('tickets.userId')} is not null` : sql`user_id = ${ctx.user.id}`,
    );

const present = (ticket) => ({ ...ticket, user: presentModerated(ticket.user) });

export const listOwnTickets = (ctx, page) =>
  newestFirst(selectTickets(ctx).where('userId', '=', ctx.user.id), 'seq', page, present);

export function listTicketQueue(ctx, { status, cursor }) {
  const inOrder = status === 'waiting' ? oldestFirst : newestFirst;
  return inOrder(selectTickets(ctx).where('status', '=', status), 'seq', { cursor }, present);
}

export async function readTicket(ctx, id) {
  const ticket = await selectTickets(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  const messages = ctx.db.selectFrom('ticketMessages').selectAll().where('ticketId', '=', id).orderBy('seq');
  return { ...present(ticket), messages: await messages.execute() };
}

async function lockTicket(ctx, id) {
  await lockCaller(ctx, (await readTicket(ctx, id)).userId);
  return readTicket(ctx, id);
}

const addMessage = (ctx, ticketId, sender, text) =>
  ctx.db.insertInto('ticketMessages').values({ ticketId, sender, text, createdAt: ctx.now() }).execute();

async function setStatus(ctx, { id, userId }, status) {
  await ctx.db.updateTable('tickets').set({ status }).where('id', '=', id).execute();
  emit(ctx, userId, 'ticket.updated', { id });
  tellModerators(ctx);
  return readTicket(ctx, id);
}

async function writeAsUser(ctx, ticket, text, { acknowledge }) {
  await throttle(ctx, 'support', ctx.user.id, WRITING);
  await addMessage(ctx, ticket.id, 'user', text);
  if (acknowledge) await addMessage(ctx, ticket.id, 'automatic');
  return setStatus(ctx, ticket, 'waiting');
}

export async function openTicket(ctx, text) {
  await lockCaller(ctx);
  await throttle(ctx, 'tickets', ctx.user.id, OPENING);
  const ticket = await ctx.db
    .insertInto('tickets')
    .values({ userId: ctx.user.id, createdAt: ctx.now() })
    .returningAll()
    .executeTakeFirst();
  return writeAsUser(ctx, ticket, text, { acknowledge: true });
}

/** A user who writes in a closed ticket opens it again. */
export async function writeInTicket(ctx, id, text) {
  const ticket = await lockTicket(ctx, id);
  if (!isModerator(ctx)) {
    if (ticket.messages.length >= MESSAGES_A_TICKET) throw conflict('ticket_full');
    return writeAsUser(ctx, ticket, text, { acknowledge: ticket.status === 'closed' });
  }
  await addMessage(ctx, id, 'moderator', text);
  await notify(ctx, { userId: ticket.userId, type: 'support.reply', ticketId: id });
  await logAction(ctx, 'ticket_answered', ticket.userId);
  return setStatus(ctx, ticket, 'answered');
}

export async function closeTicket(ctx, id) {
  const ticket = await lockTicket(ctx, id);
  if (ticket.status === 'closed') throw conflict();
  await logAction(ctx, 'ticket_closed', ticket.userId);
  return setStatus(ctx, ticket, 'closed');
}
