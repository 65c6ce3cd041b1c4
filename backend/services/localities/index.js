import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { HINDI_PLACE_WORDS } from '@cook/rules';
import { nearbyFinder } from './geography.js';
import { isWholeCity, searchLocalities, toLocality } from './search.js';
import { soundOf, toWords } from './spelling.js';

const FOLDER = fileURLToPath(new URL('.', import.meta.url));
const CACHE_FOLDER = path.join(FOLDER, '../../../.cache/localities');

/** Named after the code that builds it, so a change here never meets a stale index. */
function cacheFile() {
  const hash = createHash('sha256');
  const sources = readdirSync(FOLDER).filter((name) => !name.endsWith('.test.js'));
  for (const name of sources.sort()) hash.update(readFileSync(path.join(FOLDER, name)));
  hash.update(HINDI_PLACE_WORDS);
  return path.join(CACHE_FOLDER, `${hash.digest('hex').slice(0, 16)}.json`);
}

/** Builds the index unless it is there. A separate process does it, as the sources take 300 MB to read. */
export async function prepareLocalities() {
  const file = cacheFile();
  if (!existsSync(file)) await promisify(execFile)(process.execPath, [path.join(FOLDER, 'build.js'), file]);
  return file;
}

const bySound = (names) => new Map([...new Set(names)].map((name) => [soundOf(toWords(name)), name]));

async function readIndex() {
  const { spots, ...names } = JSON.parse(await readFile(await prepareLocalities(), 'utf8'));
  const states = bySound(spots.map((spot) => spot.state));
  // These are cities first, and are matched as such.
  for (const city of ['Delhi', 'Chandigarh', 'Puducherry']) states.delete(soundOf(toWords(city)));
  return {
    ...names,
    spots,
    states,
    districts: bySound(spots.map((spot) => spot.district)),
    spotsAround: nearbyFinder(spots.filter((spot) => !spot.borrowed && !isWholeCity(spot, spot.label))),
  };
}

let loading;

function loadIndex() {
  loading ??= readIndex().catch((error) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

/** Places for typed text, best first, as `{ locality, city, state, lat, lng }`. */
export async function findLocalities(text, near) {
  return searchLocalities(await loadIndex(), text, near);
}

/** Names a point after the closest PIN area or town. The point itself is returned unchanged. */
export async function nameOfPoint(point) {
  const spot = (await loadIndex()).spotsAround.nearest(point);
  return { ...toLocality(spot, spot.label), lat: point.lat, lng: point.lng };
}
