import { sql } from 'kysely';
import { newestFirst } from '../../database/paging.js';
import { endApplications } from '../applications/ending.js';
import { announceThreads } from '../chat/conversations.js';
import { endOffers } from '../offers/offers.js';
import { requireAcquaintance } from '../people/acquaintance.js';
import { lockCaller, personAt, presentPerson } from '../people/people.js';

/** To the other side these look like any decline or withdrawal. A hire goes on until one of them ends it. */
async function endOpenDealings(ctx, otherId) {
  const { id, role } = ctx.user;
  const [hirerId, proId] = role === 'hirer' ? [id, otherId] : [otherId, id];
  const between = sql`hirer_id = ${hirerId} and pro_id = ${proId}`;
  await endApplications(ctx, between, { by: role, reason: `by_${role}` });
  await endOffers(ctx, between, { by: role, status: role === 'hirer' ? 'withdrawn' : 'declined' });
  await sql`delete from invitations using jobs where jobs.id = job_id and ${between}`.execute(ctx.db);
}

export async function block(ctx, blockedId) {
  await lockCaller(ctx, blockedId);
  await requireAcquaintance(ctx, blockedId);
  await ctx.db
    .insertInto('blocks')
    .values({ blockerId: ctx.user.id, blockedId, createdAt: ctx.now() })
    .onConflict((already) => already.doNothing())
    .execute();
  await endOpenDealings(ctx, blockedId);
  await announceThreads(ctx, ctx.user.id, blockedId);
}

export async function unblock(ctx, blockedId) {
  await lockCaller(ctx, blockedId);
  const lifted = await ctx.db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId: ctx.user.id, blockedId }))
    .returning('blockedId')
    .executeTakeFirst();
  if (lifted) await announceThreads(ctx, ctx.user.id, blockedId);
}

export function listBlocked(ctx, page) {
  const blocked = ctx.db
    .selectFrom('blocks')
    .select(personAt('blocks.blockedId').as('person'))
    .where('blockerId', '=', ctx.user.id)
    .where(personAt('blocks.blockedId'), 'is not', null);
  return newestFirst(blocked, 'seq', page, ({ person }) => presentPerson(person));
}
