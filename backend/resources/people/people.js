// Other people: how they are shown, whether they can be dealt with, and the locks that order those dealings.
import { FORMER_USER } from '@cook/rules';
import { sql } from 'kysely';
import { forbidden, notFound, signedOut } from '../../refusal.js';
import { thumbUrl } from '../media/urls.js';

/** Selects, for `presentPerson`, the user whose id is in the column `ref`. */
export const personAt = (ref) => sql`(
  select json_build_object('id', id, 'name', name, 'businessName', business_name, 'avatarId', avatar_id)
  from users where id = ${sql.ref(ref)} and status <> 'deleted'
)`;

const FORMER = { id: null, name: FORMER_USER, businessName: null, avatarUrl: null, former: true };

export const presentPerson = (user) =>
  user
    ? {
        id: user.id,
        name: user.name ?? '',
        businessName: user.businessName,
        avatarUrl: thumbUrl(user.avatarId),
        former: false,
      }
    : FORMER;

/** True in SQL when either has blocked the other. `ref` is a column that holds a user's id. */
export const blockedWith = (userId, ref) => sql`exists (
  select from blocks
  where (blocker_id, blocked_id) in ((${userId}::uuid, ${sql.ref(ref)}), (${sql.ref(ref)}, ${userId}::uuid))
)`;

/** True in SQL when the user in column `ref` is active, and no block stands between them and `userId`. */
export const reachableBy = (userId, ref) =>
  sql`(exists (select from users reached where reached.id = ${sql.ref(ref)} and reached.status = 'active')
       and not ${blockedWith(userId, ref)})`;

/**
 * Locks users until the transaction ends, and gives their fresh rows by id. Every write first locks the
 * people it concerns, and only then reads what it depends on. That puts hiring, editing, suspension and
 * deletion in one order. Ids are taken in sorted order, so two such calls cannot deadlock.
 */
export async function lockUsers(ctx, ids) {
  const users = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where(sql`id = any(${ids.filter(Boolean)})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id } of users) ctx.locked.add(id);
  return new Map(users.map((user) => [user.id, user]));
}

/** Locks the caller and `otherIds`. Refuses a caller who was suspended or deleted since the request began. */
export async function lockCaller(ctx, ...otherIds) {
  const users = await lockUsers(ctx, [ctx.user.id, ...otherIds]);
  const caller = users.get(ctx.user.id);
  if (caller?.status !== ctx.user.status)
    throw caller?.status === 'suspended' ? forbidden('suspended') : signedOut();
  if (ctx.user.role && ctx.user.role !== 'moderator' && caller.role !== ctx.user.role) throw forbidden();
  return users;
}

/** Locks the caller and someone they are about to deal with, who must be active and not blocked. */
export async function lockPair(ctx, otherId) {
  const users = await lockCaller(ctx, otherId);
  const reachable = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', otherId)
    .where(reachableBy(ctx.user.id, 'users.id'))
    .executeTakeFirst();
  if (!reachable) throw notFound();
  return users.get(otherId);
}
