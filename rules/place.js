export const EARTH_RADIUS_KM = 6371.0087714;

/** Cells of 0.0025°, about 275 m. */
const CELLS_PER_DEGREE = 400;

const cellOf = (degrees) => Math.round(degrees * CELLS_PER_DEGREE);

/** The grid point that stands for a home in every distance, filter and pin, so nobody can work the home out. */
export const snap = ({ lat, lng }) => ({
  lat: cellOf(lat) / CELLS_PER_DEGREE,
  lng: cellOf(lng) / CELLS_PER_DEGREE,
});

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Haversine. */
export function distanceKm(from, to) {
  const across = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
  const along = Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  const halfChord = Math.sqrt(across + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * along);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, halfChord));
}

/** The distance to show to someone's home or job: to its grid point, in steps of 10 m. */
export const shownDistanceKm = (from, home) => Math.round(distanceKm(from, snap(home)) * 100) / 100;
