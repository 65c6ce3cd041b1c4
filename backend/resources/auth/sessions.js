import { createHash, randomBytes } from 'node:crypto';
import { daysAfter } from '@cook/rules';
import { emit } from '../../services/realtime.js';

const SESSION_DAYS = 30;
const MODERATOR_SESSION_DAYS = 0.5;

export const hashOf = (token) => createHash('sha256').update(token).digest('base64url');

/** The role in force. Moderators are whoever the settings name right now. */
export const roleOf = (ctx, user) =>
  ctx.config.moderators.some((contact) => contact === user.phone || contact === user.email)
    ? 'moderator'
    : user.role;

export async function startSession(ctx, userId) {
  const token = randomBytes(32).toString('base64url');
  await ctx.db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId, createdAt: ctx.now() })
    .execute();
  return token;
}

// Every request runs this, so it is a prepared statement.
const USER_BY_TOKEN = {
  name: 'user-by-token',
  text: `select json_build_object(
           'id', u.id, 'role', role, 'status', status, 'name', name, 'phone', phone, 'email', email, 'lat', lat,
           'lng', lng, 'locality', locality, 'termsAcceptedAt', terms_accepted_at, 'signedInAt', s.created_at
         ) as user from sessions s join users u on u.id = s.user_id where token_hash = $1`,
};

/** The user behind a live token, with its `tokenHash` and `tokenExpiresAt`; or null. Not for use in a transaction. */
export async function userForToken(ctx, token) {
  const tokenHash = hashOf(token);
  const { rows } = await ctx.database.pool.query({ ...USER_BY_TOKEN, values: [tokenHash] });
  if (!rows.length) return null;
  const { user } = rows[0];
  const role = roleOf(ctx, user);
  const tokenExpiresAt = daysAfter(
    user.signedInAt,
    role === 'moderator' ? MODERATOR_SESSION_DAYS : SESSION_DAYS,
  );
  return ctx.now() < tokenExpiresAt ? { ...user, role, tokenHash, tokenExpiresAt } : null;
}

/** Ends one of the user's tokens, or all of them. Sockets close on the event. */
export async function endSessions(ctx, userId, tokenHash) {
  await ctx.db
    .deleteFrom('sessions')
    .where((eb) => eb.and({ userId, ...(tokenHash && { tokenHash }) }))
    .execute();
  emit(ctx, userId, 'session.ended', { tokenHash });
}

export const forgetOldSessions = (ctx) =>
  ctx.db.deleteFrom('sessions').where('createdAt', '<', daysAfter(ctx.now(), -SESSION_DAYS)).execute();
