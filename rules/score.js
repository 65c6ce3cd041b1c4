export const SUGGESTIONS = {
  radiusKm: 10,
  count: 10,
  weights: { near: 0.4, rated: 0.3, free: 0.2, verified: 0.1 },
};

const merits = ({ distanceKm, ratingAvg, overlapShare, verified }, radiusKm) => ({
  near: 1 - distanceKm / radiusKm,
  rated: ratingAvg / 5,
  free: overlapShare,
  verified: verified ? 1 : 0,
});

export const suggestionScore = (candidate, radiusKm = SUGGESTIONS.radiusKm) =>
  Object.entries(merits(candidate, radiusKm)).reduce(
    (score, [merit, value]) => score + SUGGESTIONS.weights[merit] * value,
    0,
  );

// The most telling first, each with how much of the merit it takes to claim it.
const REASONS = [
  ['free', 1],
  ['rated', 0.9],
  ['near', 0.8],
  ['verified', 1],
];

/** The part of the score that best says why: 'free', 'rated', 'near', 'verified' or just 'in_reach'. */
export function suggestionReason(candidate) {
  const values = merits(candidate, SUGGESTIONS.radiusKm);
  return REASONS.find(([merit, enough]) => values[merit] >= enough)?.[0] ?? 'in_reach';
}

/** To one decimal, rounded half up in integers so that 87 ÷ 20 gives 4.4. The unrated have 0. */
export const ratingAverage = (stars, count) =>
  count ? Math.floor((20 * stars + count) / (2 * count)) / 10 : 0;
