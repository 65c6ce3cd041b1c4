// The server knows cuisines by their English ids. Here they are matched in each of the app's languages.
import { CUISINES } from '@cook/rules';
import { translations } from '../../../locales';

const MIN_LETTERS = 2;

// Hindi is typed with and without the dot under a letter, and with either nasal mark.
const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u093c\u200c\u200d]/g, '')
    .replace(/\u0901/g, '\u0902')
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .trim();

const NAMES = CUISINES.map((id) => ({
  id,
  names: Object.values(translations).map(({ terms }) => plain(terms.cuisine[id])),
}));

/** The cuisines with a word that starts as `typed` does. */
export function cuisinesLike(typed) {
  const start = plain(typed);
  if (start.length < MIN_LETTERS) return [];
  return NAMES.filter(({ names }) => names.some((name) => ` ${name}`.includes(` ${start}`))).map(
    ({ id }) => id,
  );
}

/** The text to send for what was typed: a cuisine's whole name in any language becomes the server's word for it. */
export function searchText(typed) {
  const cuisine = typed && NAMES.find(({ names }) => names.includes(plain(typed)));
  return cuisine ? cuisine.id.replace(/_/g, ' ') : typed;
}
