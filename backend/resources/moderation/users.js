// Users as moderators see them.
import { LIMITS, readPhone } from '@cook/rules';
import { sql } from 'kysely';
import { badCursor } from '../../database/paging.js';
import { presentPerson } from '../people/people.js';

/** Selects, for `presentModerated`, the user whose id is in the column `ref`. */
export const moderatedAt = (ref) => sql`(
  select json_build_object(
    'id', id, 'name', name, 'businessName', business_name, 'avatarId', avatar_id, 'role', role,
    'locality', locality, 'suspendedAt', suspended_at, 'suspensionReason', suspension_reason)
  from users moderated where id = ${sql.ref(ref)} and status <> 'deleted'
)`;

export const presentModerated = (user) => ({ ...user, ...presentPerson(user) });

const matching = (typed) => sql`(
  phone = ${readPhone(typed)} or email = lower(${typed})
  or strpos(lower(concat_ws(' ', name, business_name)), lower(${typed})) > 0
)`;

/** Those who match `q`; with no `q`, everyone who is suspended, latest first. */
export async function findUsers(ctx, { q, cursor }) {
  if (cursor && !/^\d{1,6}$/.test(cursor)) throw badCursor();
  const skipped = Number(cursor ?? 0);
  const rows = await ctx.db
    .selectFrom('users')
    .select(moderatedAt('users.id').as('user'))
    .where('status', '<>', 'deleted')
    .where(q ? matching(q) : sql`suspended_at is not null`)
    .orderBy('suspendedAt', (order) => order.desc().nullsLast())
    .orderBy('id')
    .offset(skipped)
    .limit(LIMITS.page + 1)
    .execute();
  return {
    items: rows.slice(0, LIMITS.page).map(({ user }) => presentModerated(user)),
    nextCursor: rows.length > LIMITS.page ? String(skipped + LIMITS.page) : null,
  };
}
