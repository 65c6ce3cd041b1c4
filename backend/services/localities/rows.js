// A name is held as one short string, skeleton first, so 160,000 of them are small and sort into an index.
import { skeletonOf } from './spelling.js';

const KINDS = ['everyday', 'town', 'suburb', 'alias', 'office', 'branch', 'part'];

export const encodeRow = (sound, { name, kind, spot }) =>
  [skeletonOf(sound), sound, name, KINDS.indexOf(kind), spot].join('\t');

export function soundOfRow(row) {
  const start = row.indexOf('\t') + 1;
  return row.slice(start, row.indexOf('\t', start));
}

export function decodeRow(row) {
  const [name, kind, spot] = row.split('\t').slice(2);
  return { name, kind: KINDS[kind], spot: Number(spot) };
}

function firstAtOrAfter(rows, text) {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (rows[middle] < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const rowsStartingWith = (rows, skeleton) =>
  rows.slice(firstAtOrAfter(rows, skeleton), firstAtOrAfter(rows, `${skeleton}~`));

export const rowsWithSkeleton = (rows, skeleton) => rowsStartingWith(rows, `${skeleton}\t`);
