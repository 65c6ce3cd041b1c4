import { sql } from 'kysely';
import { newestFirst } from '../../database/paging.js';
import { afterCommit } from '../../database/transaction.js';
import { publish } from '../../services/realtime.js';
import { personAt, presentPerson } from '../people/people.js';

/** Records what the calling moderator did to a user. `action` is one of MODERATION_ACTIONS. */
export const logAction = (ctx, action, userId, reason) =>
  ctx.db
    .insertInto('moderationLog')
    .values({ action, userId, reason, moderatorId: ctx.user.id, createdAt: ctx.now() })
    .execute();

export function readLog(ctx, page) {
  const entries = ctx.db
    .selectFrom('moderationLog')
    .selectAll()
    .select([
      personAt('moderationLog.userId').as('user'),
      // Moderators need give no name, so they know each other by the contacts in the settings.
      sql`(select coalesce(name, email, phone) from users
           where users.id = moderator_id and status <> 'deleted')`.as('moderator'),
    ]);
  return newestFirst(entries, 'seq', page, (entry) => ({
    ...entry,
    user: presentPerson(entry.user),
    reason: entry.user && entry.reason,
  }));
}

/** Refreshes every open console after the commit. */
export function tellModerators(ctx) {
  afterCommit(ctx, async (committed) => {
    const { moderators } = committed.config;
    const users = await committed.db
      .selectFrom('users')
      .select('id')
      .where(sql`phone = any(${moderators}) or email = any(${moderators})`)
      .execute();
    for (const { id } of users) await publish(committed, id, 'moderation.updated', {});
  });
}
