import { sql } from 'kysely';
import { newestFirst, oldestFirst } from '../../database/paging.js';
import { conflict, notFound, throttle } from '../../refusal.js';
import { sendFile } from '../media/media.js';
import { mediaUrl } from '../media/urls.js';
import { logAction, tellModerators } from '../moderation/log.js';
import { suspend } from '../moderation/suspension.js';
import { moderatedAt, presentModerated } from '../moderation/users.js';
import { lockCaller, personAt, presentPerson } from '../people/people.js';
import { SUBJECTS } from './subjects.js';

const REPORTING = { max: 30, seconds: 86_400 };

/** Gives nothing back, since the account behind a review is not the reporter's to know. */
export async function fileReport(ctx, { kind, id: subjectId, reason, details = null }) {
  const targetUserId = await SUBJECTS[kind].authorOf(ctx, subjectId);
  if (targetUserId === ctx.user.id) throw conflict('own_content');
  await lockCaller(ctx, targetUserId);
  await throttle(ctx, 'reports', ctx.user.id, REPORTING);
  await ctx.db
    .insertInto('reports')
    .values({ reporterId: ctx.user.id, targetUserId, kind, subjectId, reason, details, createdAt: ctx.now() })
    .onConflict((again) =>
      again
        .columns(['subjectId', 'reporterId'])
        .where(sql`status = 'open'`)
        .doUpdateSet({ reason, details: sql`coalesce(excluded.details, reports.details)` }),
    )
    .execute();
  tellModerators(ctx);
}

const contentByKind = Object.entries(SUBJECTS).map(
  ([kind, { content }]) => sql`when ${kind} then (${content})`,
);

// Whoever asked for deletion is hidden here too. Their reviews stay on show, so those can still be removed.
const selectReports = (ctx) =>
  ctx.db
    .selectFrom('reports')
    .selectAll()
    .select([
      personAt('reports.reporterId').as('reporter'),
      moderatedAt('reports.targetUserId').as('target'),
      sql`case reports.kind ${sql.join(contentByKind, sql` `)} end`.as('content'),
    ])
    .where(sql`(kind = 'review' or ${personAt('reports.targetUserId')} is not null)`);

const findReport = (ctx, id) => selectReports(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound);

const pictureUrls = (id, { chatPictureId, pictureIds = [] }) =>
  chatPictureId ? [`/moderation/reports/${id}/picture`] : pictureIds.map(mediaUrl);

const present = (report) => ({
  ...report,
  reporter: presentPerson(report.reporter),
  target: presentModerated(report.target),
  content: report.content && { ...report.content, pictureUrls: pictureUrls(report.id, report.content) },
});

export function listReports(ctx, { status, cursor }) {
  const inOrder = status === 'open' ? oldestFirst : newestFirst;
  return inOrder(selectReports(ctx).where('status', '=', status), 'seq', { cursor }, present);
}

/** The one picture of a chat that a moderator may see: the one that was reported. */
export async function sendReportedPicture(ctx, id, reply) {
  const mediaId = (await findReport(ctx, id)).content?.chatPictureId;
  if (!mediaId) throw notFound();
  reply.header('cache-control', 'no-store');
  return sendFile(ctx, { id: mediaId, contentType: 'image/jpeg' }, 'full', reply);
}

async function lockReport(ctx, id) {
  await lockCaller(ctx, (await findReport(ctx, id)).targetUserId);
  return findReport(ctx, id);
}

async function settle(ctx, which, status) {
  tellModerators(ctx);
  return ctx.db
    .updateTable('reports')
    .set({ status })
    .where((eb) => eb.and({ ...which, status: 'open' }))
    .returning('id')
    .executeTakeFirst();
}

export async function dismissReport(ctx, id) {
  const { targetUserId } = await lockReport(ctx, id);
  if (!(await settle(ctx, { id }, 'dismissed'))) throw conflict('report_decided');
  await logAction(ctx, 'report_dismissed', targetUserId);
}

/** Takes the content down, which answers everyone who reported it. */
export async function removeReported(ctx, id) {
  const report = await lockReport(ctx, id);
  if (report.status === 'dismissed' || !report.content) throw conflict('report_decided');
  await SUBJECTS[report.kind].remove(ctx, report);
  await settle(ctx, report.kind === 'user' ? { id } : { subjectId: report.subjectId }, 'actioned');
  await logAction(ctx, `${report.kind}_removed`, report.targetUserId);
}

/** Suspends the author, which also answers the reports about them as a person. */
export async function suspendReported(ctx, id, reason) {
  const { status, target } = await lockReport(ctx, id);
  if (status === 'dismissed' || !target) throw conflict('report_decided');
  await suspend(ctx, target.id, reason);
  await settle(ctx, { id }, 'actioned');
  await settle(ctx, { subjectId: target.id }, 'actioned');
}
