// The parts that schemas are made of. Each issue's message is a code from ../messages.
import * as z from 'zod';
import { CATEGORY_IDS, RATE_FIELDS } from '../categories.js';
import { LIMITS } from '../limits.js';
import { isInIndia } from '../india.js';
import { STEP_MINUTES } from '../schedule.js';
import { asciiDigits, holdsPhone, readNumber, readPhone, textLength } from '../typed.js';

/** Names the code for a value that is present but wrong; a missing one still reads "required". */
const wrong = (code) => ({ error: (issue) => (issue.input == null ? undefined : code) });

const tidied = (tidy, schema) =>
  z.preprocess((value) => (typeof value === 'string' ? tidy(value) : value), schema);

const isBlank = (value) => typeof value === 'string' && !value.trim();

/** May be left out; null or a blank string clears it. */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional();

// Control characters and halves of surrogate pairs: PostgreSQL cannot store them, and nobody can read them.
const UNSTORABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]/u;
// Caps the stored size however many marks are piled on one letter.
const UNITS_PER_CHARACTER = 10;

/** Trimmed text of 1 to `max` characters. `lines` keeps line breaks; `noPhone` refuses a phone number. */
export function text(max, { lines = false, noPhone = false } = {}) {
  const tidy = (value) => (lines ? value : value.replace(/\s+/g, ' ')).trim();
  const fits = (value) =>
    value.length <= max || (value.length <= max * UNITS_PER_CHARACTER && textLength(value) <= max);
  return tidied(
    tidy,
    z
      .string()
      .min(1, 'required')
      .refine(fits, { error: 'too_long', params: { max }, abort: true })
      .refine((value) => !UNSTORABLE.test(value), 'bad_characters')
      .refine((value) => !(noPhone && holdsPhone(value)), 'no_phone')
      .meta({ maxLength: max }),
  );
}

/** Free text that strangers read. */
export const prose = (max) => text(max, { lines: true, noPhone: true });

const ranged = (base, min, max) =>
  z.preprocess(
    readNumber,
    base
      .refine((value) => value >= min && value <= max, { error: 'out_of_range', params: { min, max } })
      .meta({ minimum: min, maximum: max }),
  );

export const decimal = (min, max) => ranged(z.number(wrong('not_a_number')), min, max);

export const whole = (min, max) => ranged(z.int(wrong('whole_number')), min, max);

export const amount = whole(1, LIMITS.amount);

export const flag = tidied(
  (value) => ({ true: true, false: false })[value.toLowerCase()] ?? value,
  z.boolean(),
);

export const oneOf = (values) =>
  tidied(
    (value) =>
      value
        .trim()
        .toLowerCase()
        .replace(/[\s-]+/g, '_'),
    z.enum(values, wrong('not_in_list')),
  );

/** A list with no repeats. A query string may give it as `a,b`. */
export const setOf = (item, max = 64) =>
  tidied(
    (value) => value.split(',').filter(Boolean),
    z
      .array(item)
      .refine((items) => new Set(items).size <= max, { error: 'too_many', params: { max } })
      .overwrite((items) => [...new Set(items)]),
  );

export const id = z.guid(wrong('invalid_value')).toLowerCase();
export const idParams = z.object({ id });

export const category = oneOf(CATEGORY_IDS);
export const unit = oneOf(Object.keys(RATE_FIELDS));
export const weekday = whole(0, 6);

export const date = tidied(
  (value) => asciiDigits(value).trim(),
  z.iso.date(wrong('bad_date')).refine((value) => value >= '2000', 'bad_date'),
);

export const time = tidied(
  (value) =>
    asciiDigits(value)
      .trim()
      .replace(/^\d:/, '0$&')
      .replace(/^(\d\d:\d\d):00$/, '$1')
      .replace('24:00', '00:00'),
  z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'bad_time')
    .refine((value) => Number(value.slice(3)) % STEP_MINUTES === 0, 'bad_time'),
);

export const phone = tidied(
  (value) => readPhone(value) ?? value,
  z.string(wrong('bad_phone')).regex(/^\+91[6-9]\d{9}$/, 'bad_phone'),
);

export const email = tidied(
  (value) => value.trim().toLowerCase(),
  z.email(wrong('bad_email')).max(254, 'bad_email'),
);

export const point = { lat: decimal(-90, 90), lng: decimal(-180, 180) };

/**
 * Rules that span fields: `find(value)` gives `{ field: problem or null }`. They run even when some
 * field has failed, so that a form shows all its problems at once; `find` must expect any value there.
 */
export const across = (find) =>
  z.superRefine(
    (value, context) => {
      for (const [field, problem] of Object.entries(find(value))) {
        if (problem)
          context.addIssue({ code: 'custom', path: [field], message: problem.code, params: problem.params });
      }
    },
    { when: ({ value }) => value !== null && typeof value === 'object' },
  );

export const insideIndia = across(({ lat, lng }) => ({
  lat: Number.isFinite(lat) && Number.isFinite(lng) && !isInIndia({ lat, lng }) && { code: 'outside_india' },
}));

/** A guest count as typed. Its range depends on the category, so `guestProblem` judges it. */
export const typedCount = z.preprocess(readNumber, z.any().meta({ type: 'integer' })).optional();

/** Leaves out of an input the fields that `fieldsToDrop(input)` names, before any of them is checked. */
export const dropping = (fieldsToDrop, schema) =>
  z.preprocess((input) => {
    if (input === null || typeof input !== 'object' || Array.isArray(input)) return input;
    const dropped = fieldsToDrop(input);
    return Object.fromEntries(Object.entries(input).filter(([field]) => !dropped.includes(field)));
  }, schema);

export const cursor = optional(z.string().max(200, 'bad_cursor'));
export const pageQuery = z.object({ cursor });

// For replies.
export const moment = z.string().meta({ format: 'date-time' });
export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export const done = z.object({ ok: z.literal(true) });
