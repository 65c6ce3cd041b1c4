import * as rules from '@cook/rules';
import fs from 'node:fs';
import path from 'node:path';
import { translations } from './index';

function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const en = new Map(flatten(translations.en));
const hi = new Map(flatten(translations.hi));

const appFolder = path.join(__dirname, '..');
const source = fs
  .readdirSync(appFolder, { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
  .map((file) => fs.readFileSync(path.join(appFolder, file), 'utf8'))
  .join('\n');

test('English and Hindi have the same keys', () => {
  expect([...hi.keys()].sort()).toEqual([...en.keys()].sort());
});

test('a translation keeps the placeholders of its English text', () => {
  const placeholders = (text) => String([...new Set(text?.match(/%\{\w+\}/g))].sort());
  const differing = [...en.keys()].filter(
    (key) => !key.endsWith('.one') && placeholders(en.get(key)) !== placeholders(hi.get(key)),
  );
  expect(differing).toEqual([]);
});

test('every key written out in the code has a text', () => {
  const used = [...source.matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key);
  expect(used.filter((key) => !en.has(key) && !en.has(`${key}.other`))).toEqual([]);
});

test.each([
  ['category', rules.CATEGORY_IDS],
  ['categoryFor', rules.CATEGORY_IDS],
  ['unit', Object.keys(rules.RATE_FIELDS)],
  ['cuisine', rules.CUISINES],
  ['language', rules.LANGUAGES],
  ['menu', rules.MENU_TYPES],
  ['venue', rules.VENUE_TYPES],
  ['level', rules.LEVELS],
  ['workType', rules.WORK_TYPES],
  ['meal', rules.MEALS],
  ['occasion', rules.OCCASIONS],
  ['service', rules.SERVICE_STYLES],
  ['time', Object.keys(rules.TIME_PRESETS)],
])('every %s in the rules has a name', (list, ids) => {
  expect(Object.keys(translations.en.terms[list]).sort()).toEqual([...ids].sort());
});
