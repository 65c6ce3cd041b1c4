import { canCall, sharesPhone } from '@cook/rules';
import { sql } from 'kysely';
import { newestFirst } from '../../database/paging.js';
import { notFound } from '../../refusal.js';
import { mediaUrl } from '../media/urls.js';
import { personAt, presentPerson } from '../people/people.js';
import { includes, selectOwnThreads } from './threads.js';

export const presentMessage = ({ removedAt, ...message }) => ({
  ...message,
  mediaUrl: mediaUrl(message.mediaId),
  removed: Boolean(removedAt),
  createdAt: new Date(message.createdAt).toISOString(),
});

const otherColumn = (ctx) => `conversations.${ctx.user.role === 'hirer' ? 'proId' : 'hirerId'}`;
const unreadCount = (ctx) => sql`last_position - ${sql.ref(`${ctx.user.role}Read`)}`;

const selectConversations = (ctx) =>
  selectOwnThreads(ctx).select([
    personAt(otherColumn(ctx)).as('other'),
    unreadCount(ctx).as('unread'),
    sql`(select phone from users where id = ${sql.ref(otherColumn(ctx))})`.as('otherPhone'),
    sql`array(select json_build_object('status', status, 'completedAt', completed_at) from hires
              where (hirer_id, pro_id) = (conversations.hirer_id, conversations.pro_id))`.as('hires'),
    sql`array(select position from messages
              where conversation_id = conversations.id and removed_at is not null)`.as('removedPositions'),
    sql`(select json_build_object(
           'id', id, 'conversationId', conversation_id, 'position', position, 'senderId', sender_id,
           'clientId', client_id, 'text', text, 'mediaId', media_id, 'removedAt', removed_at, 'createdAt', created_at)
         from messages where conversation_id = conversations.id and position = last_position)`.as(
      'lastMessage',
    ),
  ]);

function present(ctx, row) {
  const other = presentPerson(row.other);
  const hired = !row.readOnly && row.hires.some((hire) => sharesPhone(hire, ctx.now()));
  return {
    ...row,
    [ctx.user.role === 'hirer' ? 'proId' : 'hirerId']: other.id,
    other,
    externalThreadId: row.id,
    phone: hired ? row.otherPhone : null,
    lastMessage: row.lastMessage && presentMessage(row.lastMessage),
    canCall: canCall(row),
  };
}

export const readConversation = async (ctx, id) =>
  present(ctx, await selectConversations(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound));

export async function listConversations(ctx, page) {
  // Until its first message, a thread shows only to the one who opened it.
  const shown = selectConversations(ctx).where(sql`(last_position > 0 or opened_by = ${ctx.user.role})`);
  const { unread } = await ctx.db
    .selectFrom('conversations')
    .select(sql`coalesce(sum(${unreadCount(ctx)}), 0)`.as('unread'))
    .where(includes(ctx.user.id))
    .executeTakeFirst();
  return { ...(await newestFirst(shown, 'seq', page, (row) => present(ctx, row))), unread };
}
