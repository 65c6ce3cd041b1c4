// ID numbers are read on the device. Only their last 4 digits ever leave it.
import { asciiDigits } from './typed.js';

/** Aadhaar comes last, so that nobody takes it for the expected choice. */
export const ID_TYPES = ['pan', 'voter', 'driving', 'passport', 'aadhaar'];

// Verhoeff's check multiplies the symmetries of a pentagon: 0-4 are its turns and 5-9 its flips.
const VERHOEFF_STEP = [1, 5, 7, 6, 2, 8, 3, 0, 9, 4];

function compose(a, b) {
  const turn = (a < 5 ? a + b : a - b + 10) % 5;
  return a < 5 === b < 5 ? turn : turn + 5;
}

const stepped = (digit, times) => (times === 0 ? digit : stepped(VERHOEFF_STEP[digit], times - 1));

const passesVerhoeff = (digits) =>
  [...digits].reverse().reduce((sum, digit, place) => compose(sum, stepped(Number(digit), place)), 0) === 0;

/** A number that fails a `strict` format is refused. The other formats have changed over the years. */
const FORMATS = {
  aadhaar: { strict: true, pattern: /^[2-9]\d{11}$/, check: passesVerhoeff },
  pan: { strict: true, pattern: /^[A-Z]{5}\d{4}[A-Z]$/ },
  passport: { strict: true, pattern: /^([A-Z]\d{7}|[A-Z]{2}\d{6})$/ },
  voter: { pattern: /^[A-Z]{3}\d{7}$/ },
  driving: { pattern: /^[A-Z]{2}\d{13}$/ },
};

/** Gives `{ last4, unusual }` for a number that can be sent, or else `{ problem }`. */
export function readIdNumber(idType, typed) {
  const number = asciiDigits(typed)
    .replace(/[\s/.\-\u2010-\u2015\u200b-\u200f\u202a-\u202e]/g, '')
    .toUpperCase();
  if (!number) return { problem: { code: 'required' } };

  const { strict, pattern, check = () => true } = FORMATS[idType];
  const usual = pattern.test(number) && check(number);
  if (strict && !usual) return { problem: { code: `bad_${idType}` } };
  const last4 = number.replace(/\D/g, '').slice(-4);
  if (last4.length < 4 || !/^[A-Z\d()]{6,24}$/.test(number)) return { problem: { code: 'bad_id_number' } };
  return { last4, unusual: !usual };
}
