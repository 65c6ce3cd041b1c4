import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as z from 'zod';
import * as rules from '../index.js';

const placeholders = (texts) =>
  Object.fromEntries(Object.entries(texts).map(([code, text]) => [code, text.match(/%\{\w+\}/g)?.sort()]));

test('every message is in both languages, with the same placeholders', () => {
  assert.deepEqual(placeholders(rules.messages.hi), placeholders(rules.messages.en));
});

test('whatever is sent, an input schema answers with data or with messages that exist', () => {
  const schemas = Object.entries(rules).filter(([name]) => /(Input|Query|Request|Answer)$/.test(name));
  for (const [name, schema] of schemas) {
    const fields = Object.keys(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties);
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.constantFrom('catering', ['party_cook'], '07:30', 60),
    );
    const input = fc.record(Object.fromEntries(fields.map((field) => [field, value])), { requiredKeys: [] });
    fc.assert(
      fc.property(fc.oneof(input, value), (values) => {
        for (const problem of Object.values(rules.validate(schema, values).problems ?? {})) {
          assert.ok(problem.code in rules.messages.en, `${name}: ${problem.code}`);
          assert.doesNotMatch(rules.englishMessage(problem), /undefined/);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  }
});
