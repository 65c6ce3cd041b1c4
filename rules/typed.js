// Reads input the way people in India type it.
import { countGraphemes } from 'unicode-segmenter/grapheme';

// Urdu digits, then those of Devanagari through Malayalam. Each run starts at its script's zero.
// prettier-ignore
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];

export const asciiDigits = (text) =>
  text.replace(/[\u0660-\u0d6f]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code < first + 10);
    return zero ? String(code - zero) : character;
  });

// Commas count only where Indian or Western grouping puts them: "1,5" could mean one and a half.
const NUMBER = /^-?(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d+)?$/;

// "7k", "7 हज़ार" and "1.5 lakh".
const SCALES = [
  [/(k|thousand|hazaa?r|ह(\u095b|ज\u093c?)ार)$/i, 1000],
  [/(lakhs?|lacs?|लाख)$/i, 100_000],
];

/** The number meant by `typed`; null when it is blank, and NaN when it is not plainly one number. */
export function readNumber(typed) {
  if (typed == null) return null;
  if (typeof typed !== 'string') return typeof typed === 'number' ? typed : NaN;
  if (!typed.trim()) return null;
  const bare = asciiDigits(typed)
    .trim()
    .replace(/^(₹|rs\.?|inr)\s*|\/-$/gi, '')
    .trim();
  const [word, scale] = SCALES.find(([pattern]) => pattern.test(bare)) ?? [];
  const digits = word ? bare.replace(word, '').trim() : bare;
  if (!NUMBER.test(digits)) return NaN;
  const number = Number(digits.replace(/,/g, ''));
  return scale ? Math.round(number * scale) : number;
}

/** An Indian mobile number as +91 and ten digits, or null. */
export function readPhone(typed) {
  // Numbers pasted from a contacts app come wrapped in invisible direction marks.
  const bare = asciiDigits(typed).replace(/[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g, '');
  const match = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/.exec(bare);
  return match && `+91${match[1]}`;
}

const PHONE_IN_TEXT = /(?<!\d)(?:91[ -]?|0)?[6-9](?:[ .()-]{0,3}\d){9}(?!\d)/g;
const SALARY_RANGE = /^\d{3}00 ?- ?\d{3}00$/;

export const holdsPhone = (text) =>
  (asciiDigits(text).match(PHONE_IN_TEXT) ?? []).some((found) => !SALARY_RANGE.test(found));

/** Counts what a reader sees as one character. Hermes has no Intl.Segmenter, hence the library. */
export const textLength = (text) => countGraphemes(text);
