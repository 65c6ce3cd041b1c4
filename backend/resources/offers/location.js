import { shownDistanceKm, snap } from '@cook/rules';

/** Where an offer's work is. A professional also learns how far that is from their own grid point. */
export const presentLocation = ({ user }, { lat, lng, locality }) => ({
  lat,
  lng,
  locality,
  distanceKm: user.role === 'pro' ? shownDistanceKm(snap(user), { lat, lng }) : null,
});
