import { sql } from 'kysely';
import { afterCommit, inTransaction } from './transaction.js';

/**
 * For a change that can concern thousands of other people, which would hold up the reply and lock them all.
 * `work(tx, items, shared)` is done at once for up to `slice` items. More than that are stored, in the caller's
 * transaction so that none is lost, and worked through a slice at a time straight after its commit.
 */
export function createBacklog(kind, { slice, personOf, work }) {
  async function add(ctx, items, shared = {}) {
    if (items.length <= slice) return items.length && work(ctx, items, shared);
    const rows = [];
    for (let first = 0; first < items.length; first += slice) {
      const part = items.slice(first, first + slice);
      rows.push({ kind, people: `{${part.map(personOf)}}`, items: JSON.stringify([part, shared]) });
    }
    await ctx.db.insertInto('backlog').values(rows).execute();
    afterCommit(ctx, clear);
  }

  /** Does all that is waiting, or only the slices that concern `userId`. Waits for any that are under way. */
  async function clear(ctx, userId) {
    const waiting = await ctx.db
      .selectFrom('backlog')
      .select('seq')
      .where('kind', '=', kind)
      .$if(Boolean(userId), (query) => query.where(sql`${userId} = any(people)`))
      .orderBy('seq')
      .execute();
    for (const { seq } of waiting) {
      await inTransaction(ctx, async (tx) => {
        const taken = await tx.db
          .deleteFrom('backlog')
          .where('seq', '=', seq)
          .returning('items')
          .executeTakeFirst();
        if (taken) await work(tx, ...JSON.parse(taken.items));
      });
    }
  }

  return { add, clear };
}
