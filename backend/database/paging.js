import { LIMITS } from '@cook/rules';
import { invalid } from '../refusal.js';

export const badCursor = () => invalid({ cursor: { code: 'bad_cursor' } });

/** One page of `query`, newest first by `column` (a table's `seq`), with each row passed through `present`. */
export async function newestFirst(query, column, { cursor, size = LIMITS.page }, present = (row) => row) {
  if (cursor && !/^\d{1,15}$/.test(cursor)) throw badCursor();
  const rows = await (cursor ? query.where(column, '<', Number(cursor)) : query)
    .select(`${column} as pageSeq`)
    .orderBy(column, 'desc')
    .limit(size + 1)
    .execute();
  return {
    items: rows.slice(0, size).map(present),
    nextCursor: rows.length > size ? String(rows[size - 1].pageSeq) : null,
  };
}

export const wholeList = (items) => ({ items, nextCursor: null });

export async function countOf(query) {
  const { count } = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  return count;
}
