import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readIdNumber } from './id-numbers.js';

test('a number gives its last four digits, however it is typed', () => {
  assert.equal(readIdNumber('aadhaar', '२३४१ २३४१-२३४६').last4, '2346');
  assert.equal(readIdNumber('pan', ' acupa7085r').last4, '7085');
  for (const number of ['J8369854', 'AB123456'])
    assert.equal(readIdNumber('passport', number).unusual, false);
  assert.equal(readIdNumber('aadhaar', '234123412347').problem.code, 'bad_aadhaar');
});

test('an old voter ID is accepted with a warning', () =>
  assert.deepEqual(readIdNumber('voter', 'KA/01/012/123456'), { last4: '3456', unusual: true }));

test('any eleven digits have exactly one Aadhaar check digit', () => {
  const checkDigits = (start) =>
    [...'0123456789'].filter((digit) => readIdNumber('aadhaar', start + digit).last4);
  fc.assert(
    fc.property(fc.stringMatching(/^[2-9]\d{10}$/), (start) => checkDigits(start).length === 1),
    { seed: 1 },
  );
});
