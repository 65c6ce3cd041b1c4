import { defaultUnit, RATE_FIELDS } from '@cook/rules';
import { findPros } from './search.js';

const SAMPLE = { radiusKm: 25, nearest: 50, fewest: 5 };

/** The middle half of the rates that the nearest professionals list in a category. */
export async function usualRange(ctx, query) {
  const unit = defaultUnit(query.category);
  const hits = await findPros(ctx, { ...query, radiusKm: SAMPLE.radiusKm, withRate: true }, SAMPLE.nearest);
  if (hits.length < SAMPLE.fewest) return null;
  const rates = hits.map(({ card }) => card[RATE_FIELDS[unit]]).sort((a, b) => a - b);
  const quarter = Math.floor(rates.length / 4);
  return { low: rates[quarter], high: rates.at(-1 - quarter), unit, count: rates.length };
}
