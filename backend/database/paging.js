import { LIMITS } from '@cook/rules';
import { invalid } from '../refusal.js';

export const badCursor = () => invalid({ cursor: { code: 'bad_cursor' } });

async function pageInOrder(direction, query, column, { cursor, size = LIMITS.page }, present = (row) => row) {
  if (cursor && !/^\d{1,15}$/.test(cursor)) throw badCursor();
  const beyond = direction === 'desc' ? '<' : '>';
  const rows = await (cursor ? query.where(column, beyond, Number(cursor)) : query)
    .select(`${column} as pageSeq`)
    .orderBy(column, direction)
    .limit(size + 1)
    .execute();
  return {
    items: rows.slice(0, size).map(present),
    nextCursor: rows.length > size ? String(rows[size - 1].pageSeq) : null,
  };
}

/** One page of `query`, newest first by `column` (a table's `seq`), with each row passed through `present`. */
export const newestFirst = (query, column, page, present) =>
  pageInOrder('desc', query, column, page, present);

/** The same for a queue, where whoever has waited longest comes first. */
export const oldestFirst = (query, column, page, present) => pageInOrder('asc', query, column, page, present);

export const wholeList = (items) => ({ items, nextCursor: null });

export async function countOf(query) {
  const { count } = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  return count;
}
