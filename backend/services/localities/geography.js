import { distanceKm, isInIndia } from '@cook/rules';

const KM_PER_DEGREE_AT_LEAST = 88; // of longitude, in India's far north
const BANDS_PER_DEGREE = 10;
const DISTRICT_REACH_KM = 40;
const PEOPLE_PER_OFFICE = 50_000;

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Sorts places by latitude, so that those around a point are found without visiting the rest. */
export function nearbyFinder(places) {
  const bands = groupBy(places, ({ lat }) => Math.floor(lat * BANDS_PER_DEGREE));

  /** The places within `km` of a point, nearest first. */
  function within(point, km) {
    const degrees = km / KM_PER_DEGREE_AT_LEAST;
    const found = [];
    const lastBand = (point.lat + degrees) * BANDS_PER_DEGREE;
    for (let band = Math.floor((point.lat - degrees) * BANDS_PER_DEGREE); band <= lastBand; band += 1) {
      for (const place of bands.get(band) ?? []) {
        if (Math.abs(place.lng - point.lng) < degrees) found.push({ place, away: distanceKm(place, point) });
      }
    }
    return found
      .filter(({ away }) => away <= km)
      .sort((a, b) => a.away - b.away)
      .map(({ place }) => place);
  }

  const nearest = (point, km = 5) => within(point, km)[0] ?? nearest(point, km * 4);

  return { within, nearest };
}

const median = (numbers) => numbers.toSorted((a, b) => a - b)[numbers.length >> 1];

const middleOf = (points) => ({
  lat: median(points.map((point) => point.lat)),
  lng: median(points.map((point) => point.lng)),
});

/**
 * Gives each of a district's PIN areas a point. One that has none in India, or one far from all the district's
 * others, takes that of the closest-numbered PIN and is marked `borrowed`.
 */
export function locateAreas(areas) {
  const known = areas.filter(isInIndia);
  if (known.length === 0) return [];

  const middle = middleOf(known);
  const reachKm = DISTRICT_REACH_KM + 3 * median(known.map((area) => distanceKm(area, middle)));
  const trusted = known.filter((area) => distanceKm(area, middle) <= reachKm);

  return areas.map((area) => {
    const gapTo = (other) => Math.abs(other.pin - area.pin);
    const { pin, lat, lng } = trusted.reduce((best, other) => (gapTo(other) < gapTo(best) ? other : best));
    return { ...area, lat, lng, borrowed: pin !== area.pin };
  });
}

/** GeoNames gives some small towns their whole district's population; the post offices around tell better. */
export function crediblePopulation(town, areasAround) {
  const offices = areasAround.within(town, 10).flatMap((area) => area.offices);
  const townOffices = offices.filter((office) => !office.isBranch).length;
  return Math.max(5000, Math.min(town.population, (townOffices + 1) * PEOPLE_PER_OFFICE));
}

/** How far a town's name is used from its centre: about 4 km for a lakh of people, and 10 km for ten lakh. */
export const townRadiusKm = (population) => 1 + Math.sqrt(population) / 110;
