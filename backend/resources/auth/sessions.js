import { createHash, randomBytes } from 'node:crypto';
import { daysAfter } from '@cook/rules';
import DataLoader from 'dataloader';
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

// Every request runs this, so it is a prepared statement. It gives a user or null for each hash, in order.
const USERS_BY_TOKEN = {
  name: 'users-by-token',
  text: `select array_to_json(array(
           select (
             select to_json(found) from (
               select u.id, role, status, name, phone, email, lat, lng, locality,
                 terms_accepted_at as "termsAcceptedAt", s.created_at as "signedInAt"
               from sessions s join users u on u.id = s.user_id where token_hash = wanted
             ) found
           ) from unnest((select $1::text[])) wanted
         )) as users`,
};

/** Requests that arrive together share one query. Nothing is cached, so an ended token stops at once. */
export const createTokenReader = ({ requests: { pool } }) =>
  new DataLoader(
    async (hashes) => (await pool.query({ ...USERS_BY_TOKEN, values: [hashes] })).rows[0].users,
    { cache: false, batchScheduleFn: setImmediate },
  );

/** The user behind a live token, with its `tokenHash` and `tokenExpiresAt`; or null. Not for use in a transaction. */
export async function userForToken(ctx, token) {
  const tokenHash = hashOf(token);
  const user = await ctx.tokenReader.load(tokenHash);
  if (!user) return null;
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
