import { HINDI_PLACE_WORDS } from './hindi-place-words.js';

const SPELLINGS = new Map(
  HINDI_PLACE_WORDS.split(/,\s/).map((entry) => entry.split(/ (?=[\u0900-\u097f])(.*)/, 2)),
);

const LETTERS = 'ए बी सी डी ई एफ़ जी एच आई जे के एल एम एन ओ पी क्यू आर एस टी यू वी डब्ल्यू एक्स वाई ज़ेड'.split(' ');
const spellOut = (initials) => initials.replace(/./g, (letter) => LETTERS[letter.charCodeAt(0) - 65]);

const isInitials = (word) => /^[A-Z]{1,4}$/.test(word) && !/^[IVX]+$/.test(word);

function hindiWord(word) {
  if (/^\d+$/.test(word)) return word;
  return SPELLINGS.get(word) ?? (isInitials(word) ? spellOut(word) : null);
}

/** A locality, city or state in Devanagari. With a word that is not known it stays as it is, and is not guessed at. */
export function hindiPlaceName(name) {
  const words = name.split(' ').map(hindiWord);
  return SPELLINGS.get(name) ?? (words.includes(null) ? name : words.join(' '));
}
