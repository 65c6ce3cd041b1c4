import { notification } from '@cook/rules';
import { sql } from 'kysely';
import { createBacklog } from '../../database/backlog.js';
import { countOf, newestFirst } from '../../database/paging.js';
import { afterCommit } from '../../database/transaction.js';
import { publish } from '../../services/realtime.js';
import { headingOfJob } from '../jobs/heading.js';
import { personAt, presentPerson } from '../people/people.js';

const selectNotifications = (ctx) =>
  ctx.db
    .selectFrom('notifications')
    .selectAll()
    .select([
      personAt('notifications.actorId').as('actor'),
      sql`(select ${headingOfJob} from jobs join users on users.id = hirer_id
           where jobs.id = job_id and users.status <> 'deleted')`.as('job'),
    ]);

const present = (row) => ({
  ...row,
  actor: row.actorId || row.payload.by ? presentPerson(row.actor) : null,
  payload: { ...row.payload, jobId: row.job && row.jobId },
});

async function announce(ctx, ids) {
  const rows = await selectNotifications(ctx)
    .where(sql`id = any(${ids})`)
    .orderBy('seq')
    .execute();
  for (const row of rows)
    await publish(ctx, row.userId, 'notification.new', notification.parse(present(row)));
}

const rowOf = ({ userId, type, actorId, jobId, ...payload }) => ({
  user_id: userId,
  type,
  actor_id: actorId,
  job_id: jobId,
  // `by` outlives the actor's account, and then reads as "Former user".
  payload: actorId ? { ...payload, by: 'person' } : payload,
});

async function store(ctx, notices, shared) {
  const rows = notices.map((notice) => rowOf({ ...shared, ...notice }));
  const added = await sql`
    insert into notifications (user_id, type, actor_id, job_id, payload, created_at)
    select user_id, type, actor_id, job_id, payload, ${ctx.now()}
    from jsonb_populate_recordset(null::notifications, ${JSON.stringify(rows)}) notice
    where (select status from users where id = notice.user_id) <> 'deleted'
    returning id`.execute(ctx.db);
  const ids = added.rows.map(({ id }) => id);
  afterCommit(ctx, (committed) => announce(committed, ids));
}

/** Whatever reads someone's notifications clears their part of this first, so nobody can tell that it is there. */
export const noticeBacklog = createBacklog('notifications', {
  slice: 250,
  personOf: (notice) => notice.userId,
  work: store,
});

/**
 * Tells people of something, as `{ userId, type, actorId?, jobId?, ...payload }` each: a stored row, and a
 * socket event after the commit. The payload takes ids and codes only, never a name or anyone's words.
 * `shared` holds what all of them have in common.
 */
export const notify = (ctx, notices, shared) => noticeBacklog.add(ctx, [notices].flat(), shared);

/** A notice's `userId` and `actorId`, when `by` (a role) has done something to a hirer and professional's dealing. */
export const toOtherSide = ({ hirerId, proId }, by) =>
  by === 'hirer' ? { userId: proId, actorId: hirerId } : { userId: hirerId, actorId: proId };

const fromPerson = (userId, type, actorId) => (eb) => eb.and({ userId, type, actorId });

/** For what comes in bursts, such as messages: one row for each person, renewed only once it has been read. */
export async function notifyOnce(ctx, notice) {
  const same = fromPerson(notice.userId, notice.type, notice.actorId);
  const waiting = await ctx.db
    .with('cleared', (db) => db.deleteFrom('notifications').where(same).where('readAt', 'is not', null))
    .selectFrom('notifications')
    .select('id')
    .where(same)
    .where('readAt', 'is', null)
    .executeTakeFirst();
  if (!waiting) await notify(ctx, notice);
}

export const markReadFrom = (ctx, type, actorId) =>
  ctx.db
    .updateTable('notifications')
    .set({ readAt: ctx.now() })
    .where(fromPerson(ctx.user.id, type, actorId))
    .where('readAt', 'is', null)
    .execute();

export async function listNotifications(ctx, page) {
  await noticeBacklog.clear(ctx, ctx.user.id);
  const mine = (query) => query.where('userId', '=', ctx.user.id);
  return {
    ...(await newestFirst(mine(selectNotifications(ctx)), 'seq', page, present)),
    unread: await countOf(mine(ctx.db.selectFrom('notifications')).where('readAt', 'is', null)),
  };
}

export const markRead = (ctx, ids) =>
  ctx.db
    .updateTable('notifications')
    .set({ readAt: ctx.now() })
    .where('userId', '=', ctx.user.id)
    .where('readAt', 'is', null)
    .$if(Boolean(ids), (query) => query.where(sql`id = any(${ids})`))
    .execute();
