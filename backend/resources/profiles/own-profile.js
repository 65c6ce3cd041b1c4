import { unusedProfileFields } from '@cook/rules';
import { sql } from 'kysely';
import { forbidden, notFound } from '../../refusal.js';
import { endUnfit, unfitAfterProfileChange } from '../applications/unfit.js';
import { presentPicture } from '../media/urls.js';
import { lockCaller } from '../people/people.js';
import { refreshListing } from '../search/listings.js';
import { withStanding } from './cards.js';

/** Selects the ids of the gallery pictures of the user in column `ref`, oldest first. */
const galleryIdsAt = (ref) =>
  sql`array(
  select id from media where owner_id = ${sql.ref(ref)} and kind = 'gallery' order by seq
)`.as('galleryIds');

export const galleryIds = galleryIdsAt('profiles.userId');

/** Pictures can be added during sign-up, before there is a profile to list them. */
export async function readOwnGallery(ctx) {
  const user = await ctx.db
    .selectFrom('users')
    .select(galleryIdsAt('users.id'))
    .where('id', '=', ctx.user.id)
    .executeTakeFirstOrThrow(notFound);
  return user.galleryIds.map(presentPicture);
}

export const findProfile = (ctx, userId) =>
  ctx.db.selectFrom('profiles').selectAll().where('userId', '=', userId).executeTakeFirst();

export async function requireOwnProfile(ctx) {
  const profile = await findProfile(ctx, ctx.user.id);
  if (!profile) throw forbidden('onboarding');
  return profile;
}

export async function readOwnProfile(ctx) {
  const profile = await ctx.db
    .selectFrom('profiles')
    .selectAll()
    .select(galleryIds)
    .where('userId', '=', ctx.user.id)
    .executeTakeFirstOrThrow(notFound);
  return { ...withStanding(profile), gallery: profile.galleryIds.map(presentPicture) };
}

export async function saveProfile(ctx, input) {
  await lockCaller(ctx);
  const columns = {
    ...input,
    ...Object.fromEntries(unusedProfileFields(input.categories).map((name) => [name, sql`default`])),
    ...(input.experienceYears === null && { experienceYears: 0 }),
    ...(input.availability && { availability: JSON.stringify(input.availability) }),
  };
  const profile = await ctx.db
    .insertInto('profiles')
    .values({ userId: ctx.user.id, ...columns })
    .onConflict((existing) => existing.column('userId').doUpdateSet(columns))
    .returningAll()
    .executeTakeFirst();
  await endUnfit(ctx, await unfitAfterProfileChange(ctx, profile), 'pro');
  await refreshListing(ctx, ctx.user.id);
  return readOwnProfile(ctx);
}

export async function previewProfileChange(ctx, input) {
  const stored = await findProfile(ctx, ctx.user.id);
  return { ending: stored ? await unfitAfterProfileChange(ctx, { ...stored, ...input }) : [] };
}
