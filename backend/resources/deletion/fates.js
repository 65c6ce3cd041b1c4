// What deletion does to everything that is stored, and what of it a user can download. A test holds this
// against the live schema, so a new table, reference or kind of file fails until it is declared here.
import { sql } from 'kysely';
import { contactKey } from '../auth/codes.js';

/** The row goes with the row that it refers to. */
export const ERASED = 'erased';
/** The row stays, and the reference is emptied. */
export const UNLINKED = 'unlinked';
/** The database knows of no link, so the table's `purge` has to see to it. */
export const BY_PURGE = 'by purge';
/** An id that leads to nobody. */
export const IMPERSONAL = 'impersonal';

const jobsOf = (me) => sql`(select id from jobs where hirer_id = ${me})`;
const threadsOf = (me) => sql`(select id from conversations where ${me} in (hirer_id, pro_id))`;

/**
 * For each table:
 * - `links`: the fate of every column that holds the id of something else.
 * - `purge(me, user, ctx)`: statements that run before the user's row is deleted, for what links do not cover.
 * - `export(me)`: the user's own rows, less the `withheld` columns; or `notExported`, which says why not.
 */
export const TABLES = {
  users: {
    links: { avatar_id: UNLINKED },
    export: (me) => sql`select * from users where id = ${me}`,
    withheld: ['receiptFor'],
  },
  sessions: {
    links: { user_id: ERASED },
    export: (me) => sql`select created_at from sessions where user_id = ${me}`,
  },
  push_tokens: {
    links: { user_id: ERASED, session_hash: ERASED },
    export: (me) => sql`select platform from push_tokens where user_id = ${me}`,
  },
  sign_in_codes: {
    links: {},
    purge(me, { phone, email }, ctx) {
      const keys = [phone, email].filter(Boolean).map((contact) => contactKey(ctx, contact));
      return [sql`delete from sign_in_codes where contact_key = any(${keys})`];
    },
    notExported: 'Keyed hashes that last an hour',
  },
  idempotency_records: {
    links: { user_id: ERASED, people: BY_PURGE },
    purge: (me) => [
      sql`delete from idempotency_records where people @> array[${me}::uuid] or strpos(reply::text, ${me}) > 0`,
    ],
    notExported: 'Copies of replies, which last a day and may name other people',
  },
  media: {
    links: { owner_id: ERASED },
    export: (me) => sql`select * from media where owner_id = ${me} order by seq`,
  },
  file_removals: {
    links: { media_id: IMPERSONAL },
    notExported: 'Names of files that are about to be removed',
  },
  profiles: {
    links: { user_id: ERASED },
    export: (me) => sql`select * from profiles where user_id = ${me}`,
  },
  favourites: {
    links: { user_id: ERASED, pro_id: ERASED },
    export: (me) => sql`select pro_id from favourites where user_id = ${me} order by seq`,
  },
  blocks: {
    links: { blocker_id: ERASED, blocked_id: ERASED },
    export: (me) => sql`select blocked_id, created_at from blocks where blocker_id = ${me} order by seq`,
  },

  listings: { links: { pro_id: ERASED }, notExported: 'Derived from the profile' },
  job_points: { links: { job_id: ERASED, hirer_id: ERASED }, notExported: 'Derived from the jobs' },

  jobs: {
    links: { hirer_id: ERASED },
    export: (me) => sql`select * from jobs where hirer_id = ${me} order by seq`,
  },
  applications: {
    links: { job_id: ERASED, pro_id: ERASED },
    export: (me) => sql`select * from applications where pro_id = ${me} order by seq`,
  },
  invitations: {
    links: { job_id: ERASED, pro_id: ERASED },
    export: (me) => sql`select * from invitations where pro_id = ${me}
                        union all select * from invitations where job_id in ${jobsOf(me)}`,
  },
  offers: {
    links: { hirer_id: ERASED, pro_id: ERASED },
    export: (me) => sql`select * from offers where ${me} in (hirer_id, pro_id) order by seq`,
  },
  hires: {
    links: { job_id: UNLINKED, offer_id: UNLINKED, hirer_id: UNLINKED, pro_id: UNLINKED },
    // The other side keeps the category, dates and status. Either side's reason for ending it may name the user.
    purge: (me) => [
      sql`delete from hires where (hirer_id = ${me} and pro_id is null) or (pro_id = ${me} and hirer_id is null)`,
      sql`update hires set guest_count = null, rate = null, rate_unit = null, end_reason = null,
                           weekdays = '{}', start_time = null, end_time = null
          where ${me} in (hirer_id, pro_id)`,
    ],
    // The other side's reason is their own words, and may hold their number.
    export: (me) => sql`
      select *, case when ${me} = case ended_by when 'hirer' then hirer_id else pro_id end then end_reason end as own_reason
      from hires where ${me} in (hirer_id, pro_id) order by seq`,
    withheld: ['endReason'],
  },
  reviews: {
    links: { hire_id: UNLINKED, hirer_id: UNLINKED, pro_id: UNLINKED },
    purge: (me) => [
      sql`delete from reviews where (hirer_id = ${me} and pro_id is null) or (pro_id = ${me} and hirer_id is null)`,
      // Reviews by the user stay, cut loose from their hires. Of those about the user, only the stars do.
      sql`update reviews set hire_id = null where hirer_id = ${me}`,
      sql`delete from reports where subject_id in (select id from reviews where pro_id = ${me})`,
      sql`update reviews set text = null where pro_id = ${me}`,
    ],
    export: (me) => sql`
      select id, hirer_id = ${me} is true as written_by_you, pro_id, stars, text, created_at
      from reviews where ${me} in (hirer_id, pro_id) order by seq`,
  },
  notifications: {
    links: { user_id: ERASED, actor_id: UNLINKED, job_id: UNLINKED },
    // Others keep the outcomes that they were told of, from "Former user", and lose what would lead nowhere.
    purge: (me) => [
      sql`delete from notifications where job_id in ${jobsOf(me)} and type in ('job.nearby', 'invitation.new')`,
      sql`delete from notifications where actor_id = ${me} and type in ('message.new', 'call.missed', 'review.new')`,
      sql`update notifications set payload = payload - '{applicationId,offerId,conversationId}'::text[]
          where actor_id = ${me}`,
    ],
    export: (me) => sql`select * from notifications where user_id = ${me} order by seq`,
  },

  conversations: {
    links: { hirer_id: ERASED, pro_id: ERASED },
    export: (me) =>
      sql`select id, hirer_id, pro_id, created_at from conversations where id in ${threadsOf(me)}`,
  },
  messages: {
    links: { conversation_id: ERASED, sender_id: ERASED, media_id: UNLINKED, client_id: IMPERSONAL },
    // A thread goes whole, with the pictures that the other side sent to it.
    purge: (me) => [
      sql`delete from media where id in (select media_id from messages where conversation_id in ${threadsOf(me)})`,
    ],
    // People type their numbers and addresses into chats, so the other side's messages are left out.
    export: (me) => sql`select * from messages where sender_id = ${me} order by conversation_id, position`,
  },
  calls: {
    links: { conversation_id: ERASED, caller_id: ERASED, callee_id: ERASED },
    notExported: 'A row lasts only as long as its call',
  },

  id_verifications: {
    links: { pro_id: ERASED, doc_media_id: UNLINKED, reviewed_by: UNLINKED },
    export: (me) => sql`select * from id_verifications where pro_id = ${me}`,
    withheld: ['reviewedBy'],
  },
  reports: {
    // The subject is the target's own, or else a review about the user: see `reviews`.
    links: { reporter_id: ERASED, target_user_id: ERASED, subject_id: BY_PURGE },
    // Reports about the user would give away who made them, and a review's target is its author.
    export: (me) => sql`select * from reports where reporter_id = ${me} order by seq`,
    withheld: ['targetUserId'],
  },
  tickets: {
    links: { user_id: ERASED },
    export: (me) => sql`select * from tickets where user_id = ${me} order by seq`,
  },
  ticket_messages: {
    links: { ticket_id: ERASED },
    export: (me) => sql`
      select * from ticket_messages where ticket_id in (select id from tickets where user_id = ${me}) order by seq`,
  },
  moderation_log: {
    links: { user_id: ERASED, moderator_id: UNLINKED },
    export: (me) =>
      sql`select action, reason, created_at from moderation_log where user_id = ${me} order by seq`,
  },

  // A purge starts by doing all the work that waits here.
  backlog: { links: { people: BY_PURGE }, notExported: 'Work under way, whose result is exported' },
  erasures: { links: {}, notExported: 'Dates, and for a day the hash of an ended token' },
  sms_counts: { links: {}, notExported: 'A number for each day' },
};

/** Every file has a row in `media`, and leaves storage when that row goes. */
export const FILES = {
  avatar: { goes: 'at the purge, or when it is replaced', exported: true },
  gallery: { goes: 'at the purge, or when it is removed', exported: true },
  chat: { goes: 'at the purge of either person in its thread', exported: true },
  // Not even its owner's token may fetch an ID, since a stolen phone would then give it away.
  id_doc: { goes: 'at the request, or when a moderator decides', exported: false },
};

/** Stores outside the product's tables. None is exported, since none says anything of a person. */
export const OTHER_STORES = {
  pgboss: 'Queued timed work, which carries no data',
  limits: 'Counts under keyed hashes, which lapse within a day',
  deletionLog: 'A hash of the id of each deleted account, so that no backup brings one back',
};
