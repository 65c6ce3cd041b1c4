// Works out what the words of a query could be: a name, with a PIN, state or city beside it.
import { distanceKm } from '@cook/rules';
import { matchNames } from './matching.js';
import { soundOf, toWords } from './spelling.js';

const MAX_WORDS = 12;
const MAX_NAME_WORDS = 4;
const MAX_HINT_WORDS = 2;
const CITY_REACH_KM = 35;
const NEXT_CITY_SLIPS = 1.4;

// Words of an address that can be left unmatched at little cost, and that name no place by themselves.
const MINOR_WORDS = new Set(
  `block stage phase sector part pocket main cross road street lane marg layout colony extension nagar east west
   north south near opp opposite behind at in the of no flat house floor plot metro station area city town village
   district dist po new old`.split(/\s+/),
);
const isMinor = (word) => word.length === 1 || MINOR_WORDS.has(word) || /^\d/.test(word);
const isPin = (word) => /^[1-9]\d{5}$/.test(word);

/** How much it counts against a reading that it leaves these words unexplained. */
const doubtOf = (words) => words.reduce((sum, word) => sum + (isMinor(word) ? 0.6 : 5), 0);

function takeState(words, states) {
  for (let size = Math.min(words.length - 1, 4); size > 0; size -= 1) {
    const state = states.get(soundOf(words.slice(-size)));
    if (state) return { state, words: words.slice(0, -size) };
  }
  return { words };
}

/** If the words name a city or district, says how well, and gives a test of whether a spot lies in it. */
function asCityHint(index, words, unfinished) {
  if (words.every(isMinor)) return null;
  const towns = matchNames([index.towns], words, { unfinished, loose: true })
    .map(({ spot, slips }) => ({ ...index.spots[spot], slips }))
    .filter(({ slips, population }) => slips === 0 || (slips <= 1 && population >= 500_000));
  const district = index.districts.get(soundOf(words));
  if (towns.length === 0 && !district) return null;

  return (spot) => {
    const slips = towns
      .filter((town) => distanceKm(town, spot) <= CITY_REACH_KM || town.city === spot.city)
      .map((town) => town.slips + (town.city === spot.city ? 0 : NEXT_CITY_SLIPS));
    return Math.min(spot.district === district ? 0.3 : Infinity, ...slips);
  };
}

/** The ways to split off a city, which people put last or first. The first way splits off nothing. */
function citySplits(index, words) {
  const splits = [{ words }];
  for (let size = 1; size <= Math.min(MAX_HINT_WORDS, words.length - 1); size += 1) {
    splits.push(
      { words: words.slice(0, -size), slipsToCity: asCityHint(index, words.slice(-size), true) },
      {
        words: words.slice(size),
        slipsToCity: asCityHint(index, words.slice(0, size), false),
        followsCity: true,
      },
    );
  }
  return splits.filter((split) => split.slipsToCity !== null);
}

/** Each run of words that could be the place's name, as in a pasted address. */
function nameRuns(words) {
  const runs = [{ words, doubt: 0 }];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= Math.min(words.length, start + MAX_NAME_WORDS); end += 1) {
      const run = words.slice(start, end);
      const isName = !run.every(isMinor) || (run.length === 2 && run[0] === 'sector');
      if (isName && run.length < words.length) {
        runs.push({ words: run, doubt: doubtOf(words.slice(0, start)) + doubtOf(words.slice(end)) });
      }
    }
  }
  return runs;
}

/** Gives `{ pin?, state?, readings }`, where a reading is `{ words, doubt, isLast, slipsToCity?, followsCity? }`. */
export function readQuery(index, text) {
  const all = toWords(text).slice(-MAX_WORDS);
  const plain = all.filter(
    (word, at) => !isPin(word) && !(at > 0 && word === 'india' && all[at - 1] !== 'of'),
  );
  const { state, words } = takeState(plain, index.states);
  const readings = citySplits(index, words).flatMap((split) =>
    nameRuns(split.words).map((run) => ({
      ...split,
      ...run,
      isLast: run.words.at(-1) === split.words.at(-1),
    })),
  );
  return { pin: all.find(isPin), state, readings };
}
