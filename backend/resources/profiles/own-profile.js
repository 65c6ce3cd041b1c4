import { unusedProfileFields } from '@cook/rules';
import { sql } from 'kysely';
import { forbidden, notFound } from '../../refusal.js';
import { endUnfit, unfitAfterProfileChange } from '../applications/unfit.js';
import { presentPicture } from '../media/urls.js';
import { lockCaller } from '../people/people.js';
import { refreshListing } from '../search/listings.js';
import { withStanding } from './cards.js';

/** Selects the ids of a profile's gallery pictures, oldest first. */
export const galleryIds = sql`array(
  select id from media where owner_id = profiles.user_id and kind = 'gallery' order by seq
)`.as('galleryIds');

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
