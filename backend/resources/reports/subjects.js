// What can be reported. For each kind:
// - `authorOf(ctx, id)` refuses what the caller cannot see, and gives the user who is answerable for it.
// - `content` is SQL for what a moderator reads; null when nothing is left.
// - `remove(ctx, report)` takes it down. The author is locked.
import { sql } from 'kysely';
import { notFound } from '../../refusal.js';
import { removeMessage } from '../chat/messages.js';
import { includes } from '../chat/threads.js';
import { removeJob } from '../jobs/status.js';
import { readJobAsPro } from '../jobs/views.js';
import { deleteMedia } from '../media/storage.js';
import { notify } from '../notifications/notifications.js';
import { requireAcquaintance } from '../people/acquaintance.js';
import { lockUsers } from '../people/people.js';
import { requireVisiblePro } from '../profiles/pros.js';
import { removeReview } from '../reviews/reviews.js';
import { refreshListing } from '../search/listings.js';

const user = {
  async authorOf(ctx, id) {
    await requireAcquaintance(ctx, id);
    return id;
  },
  content: sql`
    select json_build_object('text', bio, 'pictureIds', pictures) from (
      select (select bio from profiles where user_id = subject_id),
        array(select id from media where owner_id = subject_id and kind in ('avatar', 'gallery') order by seq) as pictures
    ) shown where bio is not null or cardinality(pictures) > 0`,
  async remove(ctx, { subjectId: userId, content }) {
    await ctx.db.updateTable('profiles').set({ bio: null }).where('userId', '=', userId).execute();
    await deleteMedia(ctx, content.pictureIds);
    await refreshListing(ctx, userId);
    await notify(ctx, { userId, type: 'profile.cleared' });
  },
};

const job = {
  async authorOf(ctx, id) {
    if (ctx.user.role !== 'pro') throw notFound();
    return (await readJobAsPro(ctx, id)).hirerId;
  },
  content: sql`
    select json_build_object('title', title, 'text', description)
    from jobs where id = subject_id and deleted_at is null`,
  async remove(ctx, { subjectId: jobId, targetUserId: hirerId }) {
    await removeJob(ctx, hirerId, jobId);
    await notify(ctx, { userId: hirerId, type: 'job.removed', jobId });
  },
};

const findReview = (ctx, id) =>
  ctx.db.selectFrom('reviews').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

const review = {
  async authorOf(ctx, id) {
    const { hirerId, proId } = await findReview(ctx, id);
    await requireVisiblePro(ctx, proId);
    return hirerId;
  },
  content: sql`select json_build_object('stars', stars, 'text', text) from reviews where id = subject_id`,
  async remove(ctx, { subjectId }) {
    const found = await findReview(ctx, subjectId);
    await lockUsers(ctx, [found.proId]);
    await removeReview(ctx, found);
    await notify(ctx, { userId: found.hirerId, type: 'review.removed' });
  },
};

const message = {
  async authorOf(ctx, id) {
    const { senderId } = await ctx.db
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'conversationId')
      .select('senderId')
      .where('messages.id', '=', id)
      .where(includes(ctx.user.id))
      .executeTakeFirstOrThrow(notFound);
    return senderId;
  },
  content: sql`
    select json_build_object('text', text, 'chatPictureId', media_id)
    from messages where id = subject_id and removed_at is null`,
  remove: (ctx, { subjectId }) => removeMessage(ctx, subjectId),
};

export const SUBJECTS = { user, job, review, message };
