import { daysAfter, isEvent, SEARCH_RADII_KM, snap } from '@cook/rules';
import { sql } from 'kysely';
import { notify } from '../notifications/notifications.js';
import { findPros } from '../search/search.js';

const NEAREST = 50;
const MOST_IN_A_DAY = 3;

/** Tells the nearest professionals who fit a job, except those who know of it or have heard enough for one day. */
export async function announceJob(ctx, job) {
  const { category, guestCount, menuType } = job;
  const query = {
    ...snap(job),
    radiusKm: SEARCH_RADII_KM.at(-1),
    category,
    ...(isEvent(category) && { guestCount, menuType }),
  };
  const ids = (await findPros(ctx, query, NEAREST)).map(({ id }) => id);
  const { rows } = await sql`
    select id from unnest(${ids}::uuid[]) pro (id)
    where (select count(*) from notifications
           where user_id = pro.id and type = 'job.nearby' and created_at > ${daysAfter(ctx.now(), -1)}
          ) < ${MOST_IN_A_DAY}
      and not exists (select from notifications where user_id = pro.id and job_id = ${job.id})
      and not exists (select from applications where pro_id = pro.id and job_id = ${job.id})`.execute(ctx.db);
  await notify(
    ctx,
    rows.map(({ id }) => ({ userId: id, type: 'job.nearby', jobId: job.id })),
  );
}
