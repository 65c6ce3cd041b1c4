// Calls the search functions in the database. They run on the pool, so never from inside a transaction.
import { badCursor } from '../../database/paging.js';
import { chordMm, inSpace } from './columns.js';

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const CURSOR = /^(-?\d{1,10})_(\d{1,9})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** Runs the named function on a circle round `point`, as seen by `viewerId`, as a prepared statement. */
export async function searchAround(ctx, name, { point, radiusKm, viewerId }, rest) {
  const { x, y, z } = inSpace(point);
  const values = [point.lat, point.lng, x, y, z, chordMm(radiusKm), viewerId, ...rest];
  const text = `select ${name}(${values.map((_, index) => `$${index + 1}`)}) as found`;
  const { rows } = await ctx.database.pool.query({ name, text, values });
  return rows[0].found;
}

/** Where the last page ended, as `[rank, mm, id]`. */
export function readCursor(cursor) {
  if (!cursor) return [-Infinity, -1, NIL_ID];
  const match = CURSOR.exec(cursor);
  if (!match) throw badCursor();
  return match.slice(1);
}

export const writeCursor = (rank, mm, id) => `${rank}_${mm}_${id}`;
