import { distanceKm, hindiPlaceName } from '@cook/rules';
import { matchNames } from './matching.js';
import { readQuery } from './query.js';
import { skeletonOf, soundOf, toWords } from './spelling.js';

const MAX_RESULTS = 8;
const SAME_PLACE_KM = 12;

// Scores are in powers of ten of population: one point is worth a city ten times the size.
const KIND_POINTS = {
  everyday: 1.6,
  city: 1.8,
  town: 0.7,
  suburb: 0.6,
  alias: 0.2,
  office: 0,
  branch: -0.5,
  part: -0.8,
};
const CITY_POPULATION = 100_000;
const SLIP_POINTS = 15;
const EXACT_SPELLING_POINTS = 0.8;
const OTHER_CITY_POINTS = -6;
const LAST_RESORT_POINTS = -2;
const SAME_STATE_POINTS = 4;
const SAME_PIN_POINTS = 5;
const NEARBY_POINTS = 4;
const NEARBY_KM = 40;
// Results this far behind the best are noise.
const WIDEST_GAP = 6;

export const toLocality = ({ city, state, lat, lng }, locality) => ({ locality, city, state, lat, lng });

function spotPoints(spot, { state, pin, near }) {
  const nearness = near ? 1 / (1 + (distanceKm(spot, near) / NEARBY_KM) ** 2) : 0;
  return (
    Math.log10(spot.population) +
    NEARBY_POINTS * nearness +
    (spot.state === state ? SAME_STATE_POINTS : 0) +
    (pin && spot.pin === pin ? SAME_PIN_POINTS : 0)
  );
}

/** A typed city is a hint, not a filter: a place elsewhere loses points and is still listed. */
function readingPoints({ doubt, slipsToCity }, spot) {
  if (!slipsToCity) return -doubt;
  return Math.max(OTHER_CITY_POINTS, 1 - 3 * slipsToCity(spot)) - doubt;
}

export const isWholeCity = (spot, name) => name === spot.city && spot.population >= CITY_POPULATION;

function kindPoints({ name, kind }, spot, { doubt, followsCity }) {
  if (!isWholeCity(spot, name)) return KIND_POINTS[kind];
  // A city is what "Salem" means, but only a last resort for "Fairlands, Salem".
  if (doubt >= 1 || followsCity) return LAST_RESORT_POINTS;
  return KIND_POINTS[kind === 'town' ? 'city' : kind];
}

const lettersOf = (name) => name.toLowerCase().replace(/\W/g, '');

function scoreReading(index, reading, context) {
  const { words, doubt, isLast } = reading;
  const typed = words.join('');
  const unfinished = doubt === 0 && isLast;
  const matches = [
    ...matchNames([index.towns, index.urban], words, { unfinished, loose: doubt < 2 }),
    // There are too many villages to guess at: their consonants must be right, and most of them typed.
    ...matchNames([index.rural], words, { unfinished: unfinished && skeletonOf(soundOf(words)).length >= 4 }),
  ];
  // A slip in a long name casts less doubt than one in a short name.
  const pointsPerSlip = SLIP_POINTS / Math.sqrt(Math.max(typed.length, 6));

  return matches.map(({ name, kind, slips, spot: spotAt }) => {
    const spot = index.spots[spotAt];
    const isExact =
      lettersOf(name).startsWith(typed) || (slips === 0 && toWords(hindiPlaceName(name)).join('') === typed);
    const spellingPoints = (isExact ? EXACT_SPELLING_POINTS : 0) - pointsPerSlip * slips;
    const score =
      spellingPoints +
      kindPoints({ name, kind }, spot, reading) +
      spotPoints(spot, context) +
      readingPoints(reading, spot);
    return { name, spot, score };
  });
}

/** The area of a whole PIN, or the first areas of a PIN still being typed. */
function scorePins(index, text, context) {
  const typed = context.pin ?? toWords(text).join('');
  if (!/^\d{3,6}$/.test(typed)) return [];
  return index.spots
    .filter((spot) => spot.pin?.startsWith(typed))
    .map((spot) => ({ name: spot.label, spot, score: spotPoints(spot, context) }));
}

const isSamePlace = (a, b) =>
  lettersOf(a.name) === lettersOf(b.name) && distanceKm(a.spot, b.spot) < SAME_PLACE_KM;

/** The places that `text` most likely means, best first. `near` is an optional point to favour. */
export function searchLocalities(index, text, near) {
  const { readings, ...hints } = readQuery(index, text);
  const context = { ...hints, near };
  const named = readings.flatMap((reading) => scoreReading(index, reading, context));
  const ranked = [...named, ...scorePins(index, text, context)].sort(
    (a, b) => b.score - a.score || a.name.length - b.name.length,
  );

  const results = [];
  for (const found of ranked) {
    if (results.length === MAX_RESULTS || found.score < ranked[0].score - WIDEST_GAP) break;
    if (!results.some((other) => isSamePlace(found, other))) results.push(found);
  }
  return results.map(({ spot, name }) => toLocality(spot, name));
}
