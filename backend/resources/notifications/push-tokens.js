import { sql } from 'kysely';

/** Does nothing if the sign-in has ended since the request began. */
export const savePushToken = (ctx, { token, platform }) =>
  sql`
    insert into push_tokens (session_hash, user_id, token, platform)
    select token_hash, user_id, ${token}, ${platform} from sessions where token_hash = ${ctx.user.tokenHash} for share
    on conflict (session_hash) do update set token = excluded.token, platform = excluded.platform`.execute(
    ctx.db,
  );

export const forgetPushToken = (ctx) =>
  ctx.db.deleteFrom('pushTokens').where('sessionHash', '=', ctx.user.tokenHash).execute();
