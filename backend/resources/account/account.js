import { TERMS_VERSION } from '@cook/rules';
import { sql } from 'kysely';
import { conflict, forbidden, signedOut } from '../../refusal.js';
import { hasOnboarded } from '../auth/access.js';
import { roleOf } from '../auth/sessions.js';
import { thumbUrl } from '../media/urls.js';
import { lockCaller } from '../people/people.js';
import { refreshListing } from '../search/listings.js';
import { dropBadge, withdrawPendingId } from '../verification/verification.js';

export async function readAccount(ctx, userId) {
  const row = await ctx.db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .selectAll('users')
    .select('profiles.userId as profileId')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
  const user = { ...row, role: roleOf(ctx, row) };
  const needsProfile = user.role === 'pro' && !user.profileId;
  return {
    ...user,
    avatarUrl: thumbUrl(user.avatarId),
    location: user.locality && { lat: user.lat, lng: user.lng, locality: user.locality, city: user.city },
    acceptedTerms: Boolean(user.termsAcceptedAt),
    onboarding: hasOnboarded(user) ? (needsProfile ? 'profile' : null) : 'role',
  };
}

const columnAndValue = ({ phone, email }) => (phone ? ['phone', phone] : ['email', email]);

export async function findOrCreateUser(ctx, contact) {
  const [column, value] = columnAndValue(contact);
  const { id } = await ctx.db
    .insertInto('users')
    .values({ [column]: value, createdAt: ctx.now() })
    .onConflict((taken) => taken.column(column).doUpdateSet({ [column]: value }))
    .returning('id')
    .executeTakeFirst();
  return id;
}

const updateCaller = (ctx, changes) =>
  ctx.db.updateTable('users').set(changes).where('id', '=', ctx.user.id).execute();

export async function changeContact(ctx, contact) {
  const [column, value] = columnAndValue(contact);
  await lockCaller(ctx);
  const holder = await ctx.db.selectFrom('users').select('id').where(column, '=', value).executeTakeFirst();
  if (holder && holder.id !== ctx.user.id) throw conflict('contact_taken');
  await updateCaller(ctx, { [column]: value });
  return readAccount(ctx, ctx.user.id);
}

export async function canChangeRole(ctx) {
  const { id } = ctx.user;
  const { rows } = await sql`
    select 1 from jobs where hirer_id = ${id}
    union all select 1 from applications where pro_id = ${id}
    union all select 1 from offers where ${id} in (hirer_id, pro_id)
    union all select 1 from hires where ${id} in (hirer_id, pro_id)
    union all select 1 from conversations where ${id} in (hirer_id, pro_id)
    limit 1`.execute(ctx.db);
  return rows.length === 0;
}

async function leaveRole(ctx) {
  if (!(await canChangeRole(ctx))) throw conflict('role_fixed');
  await ctx.db.deleteFrom('invitations').where('proId', '=', ctx.user.id).execute();
  await withdrawPendingId(ctx, ctx.user.id);
}

export async function updateAccount(ctx, { acceptedTerms, location, ...changes }) {
  const before = (await lockCaller(ctx)).get(ctx.user.id);
  if (changes.role && ctx.user.role === 'moderator') throw forbidden();
  if (changes.role && before.role && changes.role !== before.role) await leaveRole(ctx);
  if (changes.name && changes.name !== before.name) await dropBadge(ctx, ctx.user.id);

  await updateCaller(ctx, {
    name: before.name,
    ...changes,
    ...(location && { city: null, ...location }),
    ...(acceptedTerms &&
      before.termsVersion !== TERMS_VERSION && { termsVersion: TERMS_VERSION, termsAcceptedAt: ctx.now() }),
  });
  await refreshListing(ctx, ctx.user.id);
  return readAccount(ctx, ctx.user.id);
}
