import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { field, holdsPhone, readNumber, readPhone, textLength, validate } from './index.js';

const inDevanagari = (text) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);

test('a mobile number is the same however it is typed', () => {
  for (const typed of [
    '9876543210',
    '09876543210',
    '+91 98765-43210',
    '९८७६५४३२१०',
    '\u202a+91 98765 43210\u202c',
  ]) {
    assert.equal(readPhone(typed), '+919876543210');
  }
  assert.equal(readPhone('9123456789'), '+919123456789');
  for (const typed of ['5876543210', '987654321', '+1 9876543210', '']) assert.equal(readPhone(typed), null);
});

test('an amount is the number meant', () => {
  const cases = { '1,20,000': 120_000, '₹ 500': 500, '५००': 500, ' 60 ': 60, 'Rs. 7,500/-': 7500, '௫௦': 50 };
  for (const [typed, number] of Object.entries(cases)) assert.equal(readNumber(typed), number);
  fc.assert(
    fc.property(fc.nat(1e7), fc.constantFrom('en-IN', 'en-US'), (number, locale) => {
      assert.equal(readNumber(inDevanagari(number.toLocaleString(locale))), number);
    }),
    { seed: 1 },
  );
});

test('thousands and lakhs may be said in words', () => {
  const cases = {
    '7k': 7000,
    '₹7.5 K': 7500,
    '८ हज़ार': 8000,
    '8 हजार': 8000,
    '1.1 lakh': 110_000,
    '2 लाख': 200_000,
  };
  for (const [typed, number] of Object.entries(cases)) assert.equal(readNumber(typed), number);
});

test('what is not plainly one number is not guessed at', () => {
  for (const typed of ['50-60', '1,5', '5 0', 'sixty', 'k', '5-6k', '1e3', '0x10', true, []])
    assert.ok(Number.isNaN(readNumber(typed)));
});

test('phone numbers are noticed in text, and salaries and licence numbers are not', () => {
  for (const text of ['Call 98765 43210', 'ph:+919876543210', 'फ़ोन ९८७६५-४३२१०', '9 8 7 6 5 4 3 2 1 0']) {
    assert.ok(holdsPhone(text), text);
  }
  for (const text of [
    '₹60000-70000 a month',
    'FSSAI 10019043002598',
    'From 2027-03-15, 7 to 9',
    'PIN 600040',
  ]) {
    assert.ok(!holdsPhone(text), text);
  }
});

test('length counts what a reader sees as one character', () => {
  assert.equal(textLength('कि'.repeat(80)), 80);
  assert.ok(validate(field.text(80), 'कि'.repeat(80)).data);
  assert.equal(validate(field.text(80), 'कि'.repeat(81)).problems._.code, 'too_long');
  assert.equal(validate(field.text(80), `a${'\u0301'.repeat(5000)}`).problems._.code, 'too_long');
});

test('text that cannot be stored is refused, and emoji are kept', () => {
  for (const text of ['a\0b', 'a\ud800'])
    assert.equal(validate(field.text(80), text).problems._.code, 'bad_characters');
  assert.equal(validate(field.text(80), ' 👩‍🍳  cook ').data, '👩‍🍳 cook');
});
