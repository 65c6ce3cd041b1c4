// Users as moderators see them.
import { LIMITS, readPhone } from '@cook/rules';
import { sql } from 'kysely';
import { badCursor } from '../../database/paging.js';
import { presentPerson } from '../people/people.js';

/** Selects, for `presentModerated`, the user whose id is in the column `ref`. */
export const moderatedAt = (ref) => sql`(
  select json_build_object(
    'id', id, 'name', name, 'businessName', business_name, 'avatarId', avatar_id, 'role', role,
    'locality', locality, 'suspendedAt', suspended_at, 'suspensionReason', suspension_reason)
  from users moderated where id = ${sql.ref(ref)} and status <> 'deleted'
)`;

export const presentModerated = (user) => ({ ...user, ...presentPerson(user) });

// Each has an index in this very form, so a search reads no more rows than it shows.
const NAME_KEYS = [sql`name`, sql`split_part(name, ' ', -1)`, sql`business_name`].map(
  (name) => sql`lower(${name}) collate "C"`,
);
const LAST_CHARACTER = '\u{10FFFF}';

/** The ids of people with this contact, or with a name that starts so. Only the first `count` are sure. */
function matching(typed, count) {
  const byName = NAME_KEYS.map(
    (key) => sql`(
      select id, ${key} from users
      where ${key} between lower(${typed}) and lower(${typed + LAST_CHARACTER}) and status <> 'deleted'
      order by 2, id limit ${count})`,
  );
  return sql`
    select id, min(key) as rank from (
      select id, '' as key from users
      where (phone = ${readPhone(typed)} or email = lower(${typed})) and status <> 'deleted'
      union all ${sql.join(byName, sql` union all `)}
    ) matches group by id order by rank, id`;
}

const suspended = sql`
  select id from users where suspended_at is not null and status <> 'deleted'
  order by suspended_at desc, id desc`;

/** Those who match `q`; with no `q`, everyone who is suspended, latest first. */
export async function findUsers(ctx, { q, cursor }) {
  if (cursor && !/^\d{1,6}$/.test(cursor)) throw badCursor();
  const skipped = Number(cursor ?? 0);
  const found = q ? matching(q, skipped + LIMITS.page + 1) : suspended;
  const { rows } = await sql`
    select ${moderatedAt('page.id')} as person
    from (${found} offset ${skipped} limit ${LIMITS.page + 1}) page`.execute(ctx.db);
  return {
    items: rows.slice(0, LIMITS.page).map(({ person }) => presentModerated(person)),
    nextCursor: rows.length > LIMITS.page ? String(skipped + LIMITS.page) : null,
  };
}
