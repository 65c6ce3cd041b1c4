import { sql } from 'kysely';
import { notFound } from '../../refusal.js';
import { presentPicture } from '../media/urls.js';
import { blockedWith } from '../people/people.js';
import { presentPro, selectPros } from './cards.js';
import { galleryIds } from './own-profile.js';

const hasDealtWith = (viewerId) => sql`(
  exists (select from applications join jobs on jobs.id = job_id where pro_id = users.id and hirer_id = ${viewerId})
  or exists (select from hires where pro_id = users.id and hirer_id = ${viewerId})
  or exists (select from conversations where pro_id = users.id and hirer_id = ${viewerId})
)`;

/** Professionals whom the caller may see: anyone listed, and the paused too if the two have had dealings. */
export function selectVisiblePros(ctx) {
  const { id, role } = ctx.user;
  if (role === 'moderator')
    return selectPros(ctx).where('users.status', '<>', 'deleted').where('locality', 'is not', null);
  return selectPros(ctx)
    .where('users.status', '=', 'active')
    .where('users.locality', 'is not', null)
    .where('users.name', 'is not', null)
    .where(sql`not ${blockedWith(id, 'users.id')}`)
    .where(
      sql`(users.id = ${id} or exists (select from listings where pro_id = users.id) or ${hasDealtWith(id)})`,
    );
}

export const requireVisiblePro = (ctx, proId) =>
  selectVisiblePros(ctx).where('users.id', '=', proId).executeTakeFirstOrThrow(notFound);

export const originOf = (ctx, query) => (query.lat != null && query.lng != null ? query : ctx.user);

/** Whole profiles in the order of `ids`. Those the caller may not see are left out. */
export async function readPros(ctx, ids, origin) {
  const { id } = ctx.user;
  const pros = await selectVisiblePros(ctx)
    .select([
      galleryIds,
      sql`exists (select from favourites where user_id = ${id} and pro_id = users.id)`.as('favourite'),
      sql`exists (select from conversations where hirer_id = ${id} and pro_id = users.id and last_position > 0)`.as(
        'canCall',
      ),
    ])
    .where(sql`users.id = any(${ids})`)
    .execute();
  return pros
    .map((pro) => ({ ...presentPro(pro, origin), gallery: pro.galleryIds.map(presentPicture) }))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
