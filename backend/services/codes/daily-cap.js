// Each SMS costs money and anyone can ask for one. The count is in the database, so it outlasts a
// restart and all servers share it.
import { istDate } from '@cook/rules';
import { sql } from 'kysely';
import { Refusal } from '../../refusal.js';

/** Counts one SMS against today in India, or refuses. Gives the function that takes it off the count again. */
export async function reserveSms({ db, now, log }, cap) {
  const day = istDate(now());
  const counted = await db
    .insertInto('smsCounts')
    .values({ day, sent: 1 })
    .onConflict((today) =>
      today
        .column('day')
        .doUpdateSet({ sent: sql`sms_counts.sent + 1` })
        .where('smsCounts.sent', '<', cap),
    )
    .returning('sent')
    .executeTakeFirst();
  if (!counted) {
    log.warn('SMS_DAILY_CAP has been reached');
    throw new Refusal(429, 'sms_used_up');
  }
  return () =>
    db
      .updateTable('smsCounts')
      .set({ sent: sql`sent - 1` })
      .where('day', '=', day)
      .execute();
}
