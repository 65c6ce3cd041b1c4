import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hindiPlaceName } from './hindi-places.js';

for (const [rule, name, hindi] of [
  ['goes word by word', 'Lajpat Nagar', 'लाजपत नगर'],
  ['spells out initials and keeps numbers', 'DLF Phase 3', 'डीएलएफ़ फ़ेज़ 3'],
  ['prefers a name given whole', 'West Bengal', 'पश्चिम बंगाल'],
  ['stays in Latin letters if a word is unknown', 'Nirala Nagar', 'Nirala Nagar'],
  ['does not take a Roman numeral for initials', 'Sector II', 'Sector II'],
]) {
  test(`a place's Hindi name ${rule}`, () => assert.equal(hindiPlaceName(name), hindi));
}
