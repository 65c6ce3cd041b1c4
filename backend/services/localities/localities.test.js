import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { distanceKm, hindiPlaceName, isInIndia } from '@cook/rules';
import * as fc from 'fast-check';
import { findLocalities, nameOfPoint, prepareLocalities } from './index.js';
import { readLargeCities, readTowns } from './sources.js';

const labelOf = (place) => place && `${place.locality}, ${place.city}`;
const firstFor = async (text, near) => labelOf((await findLocalities(text, near))[0]);

const WAYS_TO_TYPE = {
  'case and spacing': {
    '  rajaji   NAGAR ': 'Rajajinagar, Bengaluru',
    'j.p.nagar': 'JP Nagar, Bengaluru',
    jubileehills: 'Jubilee Hills, Hyderabad',
  },
  'loose spelling': {
    thiruvanmyur: 'Thiruvanmiyur, Chennai',
    tollygunj: 'Tollygunge, Kolkata',
    hadpsar: 'Hadapsar, Pune',
    nungambakkan: 'Nungambakkam, Chennai',
  },
  'short forms': { 'goregaon (e)': 'Goregaon East, Mumbai', 'dlf ph 3': 'DLF Phase 3, Gurugram' },
  'old names': {
    Cochin: 'Kochi, Kochi',
    Allahabad: 'Prayagraj, Prayagraj',
    'Colaba, Bombay': 'Colaba, Mumbai',
  },
  'a city or state before or after': {
    'malviya nagar jaipur': 'Malviya Nagar, Jaipur',
    'delhi malviya nagar': 'Malviya Nagar, Delhi',
    'malviya nagar, jai': 'Malviya Nagar, Jaipur',
    'manali himachal pradesh': 'Manali, Manali',
  },
  'a wrong city, which is only a hint': {
    'vashi mumbai': 'Vashi, Navi Mumbai',
    'noida delhi': 'Noida, Noida',
  },
  'a pasted address': {
    'Flat 12, Green View, 4th Cross, Domlur, Bengaluru, Karnataka, India': 'Domlur, Bengaluru',
  },
  'a PIN': { 400076: 'Powai, Mumbai', '400 076': 'Powai, Mumbai', '४०००७६': 'Powai, Mumbai' },
  'Indian scripts': {
    कानपुर: 'Kanpur, Kanpur',
    पीतमपुरा: 'Pitampura, Delhi',
    বেহালা: 'Behala, Kolkata',
    મણિનગર: 'Maninagar, Ahmedabad',
    மயிலாப்பூர்: 'Mylapore, Chennai',
    మాదాపూర్: 'Madhapur, Hyderabad',
    വൈറ്റില: 'Vyttila, Kochi',
    पहाड़गंज: 'Paharganj, Delhi',
    ಜಯನಗರ: 'Jayanagar, Bengaluru',
  },
  'an unfinished name': { yelah: 'Yelahanka, Bengaluru', ghatk: 'Ghatkopar, Mumbai' },
};

describe('the first result is the place meant', () => {
  for (const [way, examples] of Object.entries(WAYS_TO_TYPE)) {
    test(`with ${way}`, async () => {
      for (const [text, place] of Object.entries(examples)) assert.equal(await firstFor(text), place, text);
    });
  }
});

test('of places with one name, the one near the person comes first', async () => {
  assert.equal(await firstFor('civil lines', { lat: 21.15, lng: 79.09 }), 'Civil Lines, Nagpur');
  assert.equal(await firstFor('civil lines', { lat: 26.91, lng: 75.79 }), 'Civil Lines, Jaipur');
});

test('a sector that the data lacks gives the closest number in that city', async () => {
  assert.equal(await firstFor('sector 57 noida'), 'Sector 58, Noida');
});

test('text that names no place finds nothing', async () => {
  for (const text of ['%', '_', "'; --", '999999', 'xkcdxkcdxkcd'])
    assert.deepEqual(await findLocalities(text), []);
});

test('any text gives at most eight places, all in India', async () => {
  const typed = fc.oneof(fc.string({ maxLength: 200 }), fc.string({ unit: 'binary', maxLength: 50 }));
  const givesPlaces = fc.asyncProperty(typed, async (text) => {
    const places = await findLocalities(text);
    return places.length <= 8 && places.every(isInIndia);
  });
  await fc.assert(givesPlaces, { seed: 7, numRuns: 200 });
});

test('every everyday name is found in its own city, near that city', async () => {
  for (const city of readLargeCities()) {
    const [centre] = await findLocalities(city.name);
    for (const { name } of city.neighbourhoods) {
      const [place] = await findLocalities(`${name}, ${city.name}`);
      assert.equal(labelOf(place), `${name}, ${city.name}`);
      assert.ok(distanceKm(place, centre) < 30, name);
    }
  }
});

test('a point is named after its neighbourhood and keeps its coordinates', async () => {
  assert.deepEqual(await nameOfPoint({ lat: 17.4321, lng: 78.4071 }), {
    locality: 'Jubilee Hills',
    city: 'Hyderabad',
    state: 'Telangana',
    lat: 17.4321,
    lng: 78.4071,
  });
});

test('a point far from any town still gets a name', async () => {
  assert.equal((await nameOfPoint({ lat: 35.2, lng: 79.5 })).state, 'Ladakh');
});

test('the outline of India holds every GeoNames town, but for one listed three degrees into Myanmar', () => {
  const outside = readTowns().filter((town) => !isInIndia(town));
  assert.deepEqual(
    outside.map((town) => town.name),
    ['Sarupathar'],
  );
});

test('no place in the index lies outside India', async () => {
  const { spots } = JSON.parse(await readFile(await prepareLocalities(), 'utf8'));
  assert.ok(spots.length > 20_000);
  assert.ok(spots.every(isInIndia));
});

test('every everyday name has a Hindi spelling, and typing that finds it', async () => {
  const missed = [];
  for (const { name: city, neighbourhoods } of readLargeCities()) {
    for (const { name } of neighbourhoods) {
      const typed = `${hindiPlaceName(name)}, ${hindiPlaceName(city)}`;
      assert.doesNotMatch(typed, /[a-z]/i);
      const found = await findLocalities(typed);
      if (!found.some((place) => place.locality === name && place.city === city)) missed.push(typed);
    }
  }
  assert.deepEqual(missed, []);
});
