// The one search that finds professionals, suggestions and jobs. It runs on the pool, so never from
// inside a transaction.
//
// It reads a circle round the point, and widens the circle ring by ring until nobody farther out could
// be among the best. A circle is a run of latitude bands, each with its own span of longitude, which
// one btree serves. Circles are drawn a little large, and the distance decides. Distances are straight
// lines in whole millimetres, so that equal ones tie exactly.
import { badCursor } from '../../database/paging.js';
import { BANDS_PER_DEGREE, chordMm, inSpace } from './columns.js';

const CURSOR = /^(-?\d{1,10})_(\d{1,9})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

// A little short of a real degree, which is what makes the circles large.
const MM_PER_DEGREE = 111.1e6;
const MM_PER_BAND = MM_PER_DEGREE / BANDS_PER_DEGREE;

/**
 * Nearest first. Another order gives its `rank` (lowest first) and `worthLooking`: how far away, in
 * millimetres, someone could be and still rank before `to_beat`.
 */
const NEAREST = { rank: '0', worthLooking: '0' };

/**
 * Conditions can use the `given` values by name, and also `to_beat` (the last rank among the best so
 * far) and `nearest` (how near a new row in this band can be).
 */
function statementFor(search, given) {
  const { table, id, owner, card = 'null', share = 'null', reach = 'null', where, count } = search;
  const { rank, worthLooking } = search.order ?? NEAREST;
  const afterCursor = given.after_id ? `and (rank, mm, ${id}) > (after_rank, after_mm, after_id)` : '';
  const givens = Object.entries(given).map(([name, [type]], index) => `$${index + 1}::${type} as ${name}`);
  // `offset 0` stops the planner from merging a subquery into its parent. Round the given values, it
  // also makes every plan alike, so that PostgreSQL plans once for each connection.
  return `
    select (
      with recursive rings (reached, hits) as (
        select start_mm - 1, '{}'::hit[]
        union all
        select edge, array(
          select (rank, mm, id, share, card)::hit from (
            select * from unnest(hits)
            union all
            select rank, mm, ${id}, ${share}, ${card}
            from generate_series(floor(at_band - edge / ${MM_PER_BAND})::int, floor(at_band + edge / ${MM_PER_BAND})::int) strip,
              lateral (select greatest(0, strip - at_band, at_band - strip - 1) * ${MM_PER_BAND} as gap offset 0) side,
              lateral (select sqrt(abs(edge * edge - gap * gap)) * degrees_per_mm as span, greatest(gap, reached) as nearest) chord,
              lateral (
                select *, round(sqrt((x - at_x) * (x - at_x) + (y - at_y) * (y - at_y) + (z - at_z) * (z - at_z))) as mm
                from ${table}
                where band = strip and lng between at_lng - span and at_lng + span and ${where.filter(Boolean).join(' and ')}
                offset 0
              ) candidate,
              lateral (select (${rank})::float8 as rank) ranked
            where mm > reached and mm <= least(edge, ${reach})
              and ${owner} <> all (hidden) ${afterCursor}
            order by 1, 2, 3 limit ${count}
          ) best)
        from rings,
          lateral (
            select coalesce(hits[${count}].rank, 2e9) as to_beat, cardinality(hits) as got offset 0
          ) so_far,
          lateral (
            select least(max_mm, case when got = ${count} then ${worthLooking} end, start_mm + case
              when reached < start_mm then 600e3
              when got between 1 and ${count - 1} then (reached - start_mm) * greatest(1.4, 1.25 * sqrt(${count}::float8 / got))
              -- Each circle reads the last one again, so a large one might as well be the whole.
              when (reached - start_mm) * 5 > max_mm then max_mm
              else (reached - start_mm) * 3
            end) as edge offset 0
          ) next
        where edge > reached
      )
      select array_to_string(array(
        select concat('[', rank, ',', mm, ',"', id, '",', coalesce(share, 0), ',', coalesce(card, 'null'), ']')
        from unnest((select hits from rings order by reached desc limit 1))), ',')
    ) as found
    from (select ${givens}, array(
      select blocked_id from blocks where blocker_id = $1 union all select blocker_id from blocks where blocked_id = $1
    ) as hidden offset 0) given`;
}

function givenCursor(cursor) {
  const [, rank, mm, id] = CURSOR.exec(cursor) ?? [];
  if (!id) throw badCursor();
  return { after_rank: ['float8', rank], after_mm: ['float8', mm], after_id: ['uuid', id] };
}

export const cursorAfter = ({ rank, mm, id }) => `${rank}_${mm}_${id}`;

// The conditions, the count and the cursor's presence decide a statement's text.
const statements = new Map();

/**
 * The best `search.count` rows within `radiusKm` of `point` that come after `cursor`, leaving out anyone
 * whom the caller blocks or is blocked by. `search.given` holds `name: [type, value]` for its conditions.
 */
export async function searchAround(ctx, { point, radiusKm, cursor }, search) {
  const { x, y, z } = inSpace(point);
  const after = cursor ? givenCursor(cursor) : {};
  const given = {
    viewer: ['uuid', ctx.user?.id],
    at_band: ['float8', point.lat * BANDS_PER_DEGREE],
    at_lng: ['float8', point.lng],
    at_x: ['float8', x],
    at_y: ['float8', y],
    at_z: ['float8', z],
    degrees_per_mm: ['float8', 1 / MM_PER_DEGREE / Math.cos(((point.lat + 0.5) * Math.PI) / 180)],
    start_mm: ['float8', (!search.order && after.after_mm?.[1]) || 0],
    max_mm: ['float8', chordMm(radiusKm)],
    ...after,
    ...search.given,
  };
  const shape = `${search.where}${search.count}${Boolean(cursor)}`;
  if (!statements.has(shape)) {
    statements.set(shape, { name: `search-${statements.size}`, text: statementFor(search, given) });
  }
  const values = Object.values(given).map(([, value]) => value);
  const { rows } = await ctx.database.pool.query({ ...statements.get(shape), values });
  const found = JSON.parse(`[${rows[0].found}]`);
  return found.map(([rank, mm, id, share, card]) => ({ rank, mm, id, share, card }));
}
