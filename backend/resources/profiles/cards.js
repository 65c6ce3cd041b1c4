import { ratingAverage, shownDistanceKm, snap } from '@cook/rules';
import { thumbUrl } from '../media/urls.js';

/** Professionals with a profile, whatever their standing. */
export const selectPros = (ctx) =>
  ctx.db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .selectAll('profiles')
    .select(['users.name', 'users.avatarId', 'users.lat', 'users.lng', 'users.locality', 'users.city'])
    .where('users.role', '=', 'pro');

export const withStanding = (profile) => ({
  ...profile,
  ratingAvg: ratingAverage(profile.ratingStars, profile.ratingCount),
  verified: profile.verification === 'verified',
});

/** A row of `selectPros` as others see it, at its grid point. The distance is from `origin`, if there is one. */
export const presentPro = (pro, origin) => ({
  ...withStanding(pro),
  ...snap(pro),
  id: pro.userId,
  avatarUrl: thumbUrl(pro.avatarId),
  distanceKm: origin?.lat == null ? null : shownDistanceKm(origin, pro),
});
