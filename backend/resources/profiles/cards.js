import { ratingAverage, shownDistanceKm, snap } from '@cook/rules';
import { thumbUrl } from '../media/urls.js';

/** What a card needs from `users`, beside the whole of `profiles`. */
export const CARD_USER_COLUMNS = ['name', 'avatarId', 'lat', 'lng', 'locality', 'city'].map(
  (c) => `users.${c}`,
);

/** Professionals with a profile, whatever their standing. */
export const selectPros = (ctx) =>
  ctx.db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .selectAll('profiles')
    .select(CARD_USER_COLUMNS)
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
