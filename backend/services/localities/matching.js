import { decodeRow, rowsStartingWith, rowsWithSkeleton, soundOfRow } from './rows.js';
import { skeletonOf, skeletonsNear, slipsBetween, soundOf } from './spelling.js';

const UNFINISHED_SLIPS = 0.45;
const WRONG_NUMBER_SLIPS = 0.6;

/** Longer words can hold more slips and still be told from others. */
const slipsAllowed = (sound) => Math.min(2, 0.2 * sound.length - 0.15);

const splitNumber = (sound) =>
  /\d/.test(sound)
    ? { letters: sound.replace(/\d/g, ''), number: sound.replace(/\D/g, '') }
    : { letters: sound, number: '' };

/** For a sector the data lacks, the closest number is the best guess, as sectors are mostly laid out in order. */
function numberSlips(typed, found) {
  if (typed === found) return 0;
  if (!typed) return UNFINISHED_SLIPS;
  return found ? WRONG_NUMBER_SLIPS + Math.min(0.4, Math.abs(typed - found) / 100) : Infinity;
}

function rowsToWeigh(lists, sound, { unfinished, loose }) {
  const skeleton = skeletonOf(sound);
  const lookUp = unfinished && skeleton ? rowsStartingWith : rowsWithSkeleton;
  const near = loose && sound.length >= 6 ? skeletonsNear(skeleton) : [];
  return lists.flatMap((rows) => [
    lookUp(rows, skeleton),
    ...near.map((other) => rowsWithSkeleton(rows, other)),
  ]);
}

/**
 * The names in these lists that the words could mean, each with how many `slips` away it is.
 * `unfinished` also takes names that begin with the words; `loose` allows a wrong consonant.
 */
export function matchNames(lists, words, options) {
  const sound = soundOf(words);
  const typed = splitNumber(sound);
  if (typed.letters.length < 2) return [];
  const allowed = slipsAllowed(typed.letters);

  function slipsTo(otherSound) {
    const found = splitNumber(otherSound);
    const { whole, start } = slipsBetween(typed.letters, found.letters, allowed);
    const asWhole = whole <= allowed ? whole : Infinity;
    const asStart = options.unfinished && start <= allowed / 2 ? start + UNFINISHED_SLIPS : Infinity;
    return Math.min(asWhole, asStart) + numberSlips(typed.number, found.number);
  }

  const matches = [];
  for (const rows of rowsToWeigh(lists, sound, options)) {
    for (const row of rows) {
      const slips = slipsTo(soundOfRow(row));
      if (slips < Infinity) matches.push({ ...decodeRow(row), slips });
    }
  }
  return matches;
}
