import * as fc from 'fast-check';
import { inDays } from '../remote-people.js';

const AWKWARD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\\',
    '%',
    '_',
    "'; --",
    '<script>',
    '$1',
    '{}',
    '[]',
    'null',
    '__proto__',
  ],
  ...['-1', '1e400', 'NaN', '9'.repeat(30), '५००', '0000-00-00', '9999-12-31', '24:00', 'कि'.repeat(81)],
  `e${'\u0301'.repeat(2000)}`,
];
const asCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Values that fit no schema in particular. */
export const anything = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT),
  fc.constantFrom(null, true, -1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 63, 1e308, -1e308),
  fc.jsonValue({ maxDepth: 2 }),
  fc.array(fc.oneof(fc.constantFrom(...AWKWARD_TEXT), fc.double()), { maxLength: 3 }).map(asCursor),
);

/** Mostly what people would send, so that requests get past the checks and into the logic. */
const mostly = (usual, other) => fc.oneof({ arbitrary: usual, weight: 4 }, other);

function text({ format, pattern, minLength, maxLength = 30 }, known) {
  if (format === 'uuid') return mostly(fc.constantFrom(...known.ids), fc.uuid());
  const byPattern = pattern && fc.stringMatching(new RegExp(pattern));
  if (format === 'date') return mostly(fc.nat(30).map(inDays), byPattern);
  if (byPattern && new RegExp(pattern).test('07:30'))
    return mostly(fc.constantFrom('00:00', '07:30', '23:45'), byPattern);
  return byPattern ?? fc.string({ unit: 'grapheme', minLength, maxLength });
}

/** Values that fit a JSON schema. `known` has the ids of real rows, and usual values by field name. */
function fitting(schema, known) {
  const options =
    schema.anyOf ?? schema.oneOf ?? (Array.isArray(schema.type) && schema.type.map((type) => ({ type })));
  if (options) return fc.oneof(...options.map((option) => fitting(option, known)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const { minimum: min, maximum: max } = schema;
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min: min ?? 1, max: max ?? 2000 });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'string':
      return text(schema, known);
    case 'array':
      return fc.array(fitting(schema.items, known), {
        minLength: schema.minItems,
        maxLength: schema.maxItems ?? 3,
      });
    case 'object':
      return record(schema, known);
    default:
      return anything;
  }
}

function record({ properties = {}, required = [] }, known) {
  const fields = Object.entries(properties).map(([name, schema]) => {
    const any = fitting(schema, known);
    const value = name in known.usual ? mostly(fc.constant(known.usual[name]), any) : any;
    // With many optional fields, giving each half the time would break some rule in every request.
    const seldom = fc.oneof(
      { arbitrary: fc.constant(undefined), weight: Math.ceil(Object.keys(properties).length / 4) },
      value,
    );
    return [name, required.includes(name) ? value : seldom];
  });
  return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
}

/** A fitting object, or one with a single field (or the whole of it) replaced by anything at all. */
export function fittingOrNot(schema, known) {
  const good = fitting(schema, known);
  const names = Object.keys(schema.properties ?? {});
  const field = fc.constantFrom(...(names.length > 0 ? names : Object.keys(known.usual)));
  const spoilt = fc.tuple(good, field, anything).map(([value, name, bad]) => ({ ...value, [name]: bad }));
  return fc.oneof({ arbitrary: good, weight: 5 }, { arbitrary: spoilt, weight: 5 }, anything);
}
