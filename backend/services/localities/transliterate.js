// Unicode lays out the nine main Indian scripts alike, 128 code points each from Devanagari to Malayalam,
// so one table of positions within a block reads them all.
const INDIAN_LETTERS = /[\u0900-\u0d7f]+/g;
const TAMIL = /[\u0b80-\u0bff]/;
const BENGALI_Y = /^\u09af(?!\u09bc)/; // heard as j at the start of a word
const VIRAMA = 0x4d;
const NUKTA = 0x3c;

const from = (start, sounds) => sounds.split(' ').map((sound, index) => [start + index, sound]);

const CONSONANTS = new Map(
  from(0x15, 'k kh g gh n ch chh j jh n t th d dh n t th d dh n n p ph b bh m y r r l l zh v sh sh s h'),
);
const VOWEL_SIGNS = new Map(from(0x3e, 'a i i u u ri ri e e e ai o o o au'));
const OTHER_LETTERS = new Map([
  ...from(0x01, 'n n h a a a i i u u ri li e e e ai o o o au'),
  ...from(0x66, '0 1 2 3 4 5 6 7 8 9'),
  [0x4e, 't'], // Bengali's final t
  [0x70, 'n'], // Gurmukhi's nasal mark
  ...from(0x7a, 'n n r l l k'), // Malayalam's final consonants
]);

const SOFTENED = { k: 'g', t: 'd', p: 'b' };

/** Tamil writes k, t and p where g, d and b are heard, and vowels that English spellings leave out. */
const softenTamil = (spoken) =>
  spoken
    .replace(/(?<=[aeiounm])[ktp](?=h?[aeiou])/g, (letter) => SOFTENED[letter])
    .replace(/(?<=[aeiou].+)ai(?=.)/g, 'a')
    .replace(/u$/, '');

function transliterateWord(word) {
  const positions = [...word].map((letter) => letter.codePointAt(0) % 128).filter((at) => at !== NUKTA);
  // Northern scripts leave a word's last built-in "a" unspoken; southern ones, from Tamil on, speak it.
  const speaksLastVowel = word.codePointAt(0) >= 0x0b80;

  const sounds = positions.map((position, index) => {
    if (!CONSONANTS.has(position)) return VOWEL_SIGNS.get(position) ?? OTHER_LETTERS.get(position) ?? '';
    const next = positions[index + 1];
    const silent = next === undefined ? !speaksLastVowel : next === VIRAMA || VOWEL_SIGNS.has(next);
    return CONSONANTS.get(position) + (silent ? '' : 'a');
  });
  const spoken = sounds.join('');
  if (BENGALI_Y.test(word)) return spoken.replace('y', 'j');
  return TAMIL.test(word) ? softenTamil(spoken) : spoken;
}

/** Rewrites Indian letters and digits in Latin ones, roughly as they sound, and drops accents. */
export function transliterate(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\u200c|\u200d/g, '')
    .replace(/\u0921\u093c|\u09a1\u09bc/g, '\u0930') // a dotted d is heard as r
    .replace(/\u0d31\u0d4d\u0d31/g, '\u0d1f') // and Malayalam's double r as t
    .replace(INDIAN_LETTERS, transliterateWord);
}
