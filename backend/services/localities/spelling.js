import { transliterate } from './transliterate.js';

const SAME_WORDS = {
  sector: 'sec sect sektar sekter secter',
  phase: 'ph phej',
  nagar: 'ngr',
  road: 'rd rod',
  layout: 'lyt leaut',
  colony: 'col cly koloni kalani',
  extension: 'ext extn',
  cantonment: 'cantt cant kaint',
  west: 'paschim pashchim pashchima vest',
  east: 'purv purva purba ist',
  block: 'blk bk blok',
  new: 'nai nayi nyu',
  1: 'first',
  2: 'ii iind second',
  3: 'iii iiird third',
  4: 'iv ivth fourth',
};
const USUAL_WORD = new Map(
  Object.entries(SAME_WORDS).flatMap(([usual, others]) => others.split(' ').map((word) => [word, usual])),
);

/** The words of a name or query, in lower-case Latin letters, with short forms spelt out. */
export function toWords(text) {
  const spaced = transliterate(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/(?<=[a-z]{4}[ (-]+)w(?![a-z.])/g, 'west')
    .replace(/(?<=[a-z]{4}[ (-]+)e(?![a-z.])/g, 'east')
    .replace(/(?<=\d)(st|nd|rd|th)\b/g, '')
    .replace(/\b([1-9]\d\d) (\d{3})\b/g, '$1$2');
  return (spaced.match(/[a-z]+|\d+/g) ?? []).map((word) => USUAL_WORD.get(word) ?? word);
}

const SOUND_RULES = [
  [/nge$/, 'nj'],
  [/pore$/, 'pur'],
  [/ayi/g, 'ai'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/zh/g, 'l'],
  [/ph/g, 'f'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/(?<=[bcdgjkprstv])h+/g, ''],
  [/ee|y(?![aeiou])/g, 'i'],
  [/oo/g, 'u'],
  [/([a-z])\1+/g, '$1'],
];

/** One spelling for the many ways a sound is written: Ballygunj and Bali Gunj both give "baligunj". */
export const soundOf = (words) =>
  SOUND_RULES.reduce((sound, [pattern, letter]) => sound.replace(pattern, letter), words.join(''));

// Letters that stand in for each other between scripts: Tamil has one letter for k and g, one for t and d.
const FAMILY_OF = { g: 'k', d: 't', b: 'p', f: 'p', c: 's', m: 'n' };
const FAMILIES = [...'ktpsjnrl'];
const familyOf = (letter) => FAMILY_OF[letter] ?? letter;

/** A sound's firm consonants, which most misspellings keep. The index is sorted by them. */
export const skeletonOf = (sound) => sound.replace(/[aeiouhvy\d]/g, '').replace(/[gdbfcm]/g, familyOf);

/** Every skeleton that is one slip away: a consonant added, dropped, changed, or swapped with the next. */
export function skeletonsNear(skeleton) {
  const near = new Set();
  for (let at = 0; at <= skeleton.length; at += 1) {
    const [head, tail] = [skeleton.slice(0, at), skeleton.slice(at)];
    near.add(head + tail.slice(1));
    near.add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const family of FAMILIES) near.add(head + family + tail).add(head + family + tail.slice(1));
  }
  near.delete(skeleton);
  return [...near];
}

const isVowel = (letter) => 'aeiou'.includes(letter);
const ALIKE_PAIRS = ['bv', 'vb', 'uv', 'vu', 'ov', 'vo', 'iy', 'yi', 'dr', 'rd', 'js', 'sj'];
const CLOSE_VOWELS = ['ao', 'oa', 'au', 'ua', 'ae', 'ea', 'ei', 'ie', 'ou', 'uo'];
const SWAP_COST = 0.5;

function gapCostOf(letter) {
  if (letter === 'a') return 0.3;
  return isVowel(letter) || 'hvy'.includes(letter) ? 0.5 : 1;
}

function changeCostOf(a, b) {
  if (a === b) return 0;
  if (isVowel(a) && isVowel(b)) return CLOSE_VOWELS.includes(a + b) ? 0.35 : 0.5;
  return familyOf(a) === familyOf(b) || ALIKE_PAIRS.includes(a + b) ? 0.55 : 1;
}

// A search weighs thousands of names, so the costs are looked up by character code.
const ASCII = Array.from({ length: 128 }, (_, code) => String.fromCharCode(code));
const GAP_COST = Float32Array.from(ASCII, gapCostOf);
const CHANGE_COST = ASCII.map((a) => Float32Array.from(ASCII, (b) => changeCostOf(a, b)));

const TOO_FAR = { whole: Infinity, start: Infinity };
const LONGEST_SOUND = 60;
const TABLE_ROWS = Array.from({ length: 3 }, () => new Float32Array(LONGEST_SOUND + 1));

/**
 * Edit distance between two sounds, where a vowel or a related consonant costs less than a whole slip.
 * `whole` is the distance to the full name, and `start` to its best beginning, for a name still being typed.
 * It gives up once both must be over `limit`.
 */
export function slipsBetween(typed, name, limit) {
  const width = Math.min(name.length, LONGEST_SOUND);
  let [older, previous, current] = TABLE_ROWS;
  let start = 0;
  current[0] = 0;
  for (let j = 1; j <= width; j += 1) current[j] = current[j - 1] + GAP_COST[name.charCodeAt(j - 1)];

  for (let i = 1; i <= typed.length; i += 1) {
    [older, previous, current] = [previous, current, older];
    const letter = typed.charCodeAt(i - 1);
    current[0] = previous[0] + GAP_COST[letter];
    start = current[0];
    for (let j = 1; j <= width; j += 1) {
      const other = name.charCodeAt(j - 1);
      const swapped =
        i > 1 && j > 1 && letter === name.charCodeAt(j - 2) && other === typed.charCodeAt(i - 2);
      current[j] = Math.min(
        previous[j - 1] + CHANGE_COST[letter][other],
        previous[j] + GAP_COST[letter],
        current[j - 1] + GAP_COST[other],
        swapped ? older[j - 2] + SWAP_COST : Infinity,
      );
      start = Math.min(start, current[j]);
    }
    if (start > limit) return TOO_FAR;
  }
  return { whole: current[width], start };
}
