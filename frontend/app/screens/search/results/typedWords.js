// What the words in the search box may mean besides a name. The server knows cuisines by their English ids.
import { CATEGORY_IDS, CUISINES, MENU_TYPES } from '@cook/rules';
import { t, term, translations } from '../../../locales';

const MIN_LETTERS = 2;
const OFFERED = 3;

// Hindi is typed with and without the dot under a letter, and with either nasal mark.
const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u093c\u200c\u200d]/g, '')
    .replace(/\u0901/g, '\u0902')
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .trim();

/** The values of a filter, each with its name in every language of the app. */
const valuesOf = (filter, list, ids) =>
  ids.map((id) => ({
    filter,
    list,
    id,
    names: Object.values(translations).map(({ terms }) => plain(terms[list][id])),
  }));

const CUISINE_VALUES = valuesOf('cuisine', 'cuisine', CUISINES);
const VALUES = [
  ...CUISINE_VALUES,
  ...valuesOf('menuType', 'menu', MENU_TYPES),
  ...valuesOf('category', 'category', CATEGORY_IDS),
];

// Four letters in common carry "indain" to Indian and "caterer" to Catering; "vegetarian" starts with Veg.
const STEM_LETTERS = 4;
const isLike = (typed, word) => word.startsWith(typed) || typed.startsWith(word.slice(0, STEM_LETTERS));

/** Those of `values` whose names share the most words with `typed`, and among them the most wholly covered. */
function closest(values, typed) {
  const words = plain(typed ?? '')
    .split(' ')
    .filter((word) => word.length >= MIN_LETTERS);

  function likeness(name) {
    const parts = name.split(' ');
    const shared = parts.filter((part) => words.some((word) => isLike(word, part))).length;
    return shared + shared / parts.length;
  }

  const scores = values.map(({ names }) => Math.max(...names.map(likeness)));
  const best = Math.max(...scores);
  return best > 0 ? values.filter((_value, index) => scores[index] === best) : [];
}

export const cuisinesLike = (typed) => closest(CUISINE_VALUES, typed).map(({ id }) => id);

/** The filters to offer in place of `typed`: each has a `title`, a fuller `name`, and the `changes` that set it. */
export const filtersLike = (typed) =>
  closest(VALUES, typed)
    .slice(0, OFFERED)
    .map(({ filter, list, id }) => ({
      title: term(list, id),
      name: `${t(`search.filters.${filter}`)}: ${term(list, id)}`,
      changes: { [filter]: id, q: null },
    }));

/** The text to send for what was typed: a cuisine's whole name in any language becomes the server's word for it. */
export function searchText(typed) {
  const cuisine = typed && CUISINE_VALUES.find(({ names }) => names.includes(plain(typed)));
  return cuisine ? cuisine.id.replace(/_/g, ' ') : typed;
}
