import { sql } from 'kysely';
import { notFound } from '../../refusal.js';

/**
 * Refuses unless the caller can have come across this person: they are listed or hiring, or the two have had
 * dealings. A block or a suspension changes nothing here, so nobody escapes a report by blocking first.
 */
export async function requireAcquaintance(ctx, otherId) {
  const me = ctx.user.id;
  const pair = sql`(hirer_id, pro_id) in ((${me}::uuid, users.id), (users.id, ${me}::uuid))`;
  await ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', otherId)
    .where('id', '<>', me)
    .where('status', '<>', 'deleted')
    .where(
      sql`exists (
        select from listings where pro_id = users.id
        union all select from job_points where hirer_id = users.id
        union all select from conversations where ${pair}
        union all select from offers where ${pair}
        union all select from hires where ${pair}
        union all select from applications join jobs on jobs.id = job_id where ${pair}
        union all select from invitations join jobs on jobs.id = job_id where ${pair}
        union all select from blocks where blocker_id = ${me} and blocked_id = users.id
      )`,
    )
    .executeTakeFirstOrThrow(notFound);
}
