// A hire with no job starts as an offer. Otherwise anyone could unlock a phone number or leave a review.
import { istDate, LIMITS, unitOf } from '@cook/rules';
import { sql } from 'kysely';
import { countOf, newestFirst } from '../../database/paging.js';
import { inTransaction } from '../../database/transaction.js';
import { conflict, notFound, throttle } from '../../refusal.js';
import { startHire } from '../hires/hires.js';
import { readHire } from '../hires/views.js';
import { requireFit, requireStartDate } from '../jobs/jobs.js';
import { lockDealing, nextStatus, otherSide, ownSide } from '../moves.js';
import { notify, toOtherSide } from '../notifications/notifications.js';
import { lockPair, personAt, presentPerson, reachableBy } from '../people/people.js';
import { locationAt, presentWhereabouts } from '../people/whereabouts.js';
import { requireOwnProfile } from '../profiles/own-profile.js';
import { requireVisiblePro } from '../profiles/pros.js';

const OFFERING = { max: 100, seconds: 86_400 };

const selectOwnOffers = (ctx) =>
  ctx.db
    .selectFrom('offers')
    .selectAll()
    .select([
      personAt('offers.hirerId').as('hirer'),
      personAt('offers.proId').as('pro'),
      locationAt(ctx, 'offers.hirerId').as('hirerPlace'),
    ])
    .where(ownSide(ctx), '=', ctx.user.id)
    .where(reachableBy(ctx.user.id, `offers.${otherSide(ctx)}`));

const present = (ctx, offer) => ({
  ...offer,
  hirer: presentPerson(offer.hirer),
  pro: presentPerson(offer.pro),
  // An old offer must not follow the hirer to a new home.
  hirerPlace: offer.status === 'open' ? presentWhereabouts(ctx, offer.hirerPlace) : null,
});

const readOffer = async (ctx, id) =>
  present(ctx, await selectOwnOffers(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound));

export const listOffers = (ctx, { status, cursor }) =>
  newestFirst(
    selectOwnOffers(ctx).$if(Boolean(status), (query) => query.where('status', '=', status)),
    'seq',
    { cursor },
    (offer) => present(ctx, offer),
  );

const tell = (ctx, offers, by, extra) =>
  notify(
    ctx,
    offers.map((offer) => ({
      ...toOtherSide(offer, by),
      type: offer.status === 'open' ? 'offer.new' : `offer.${offer.status}`,
      offerId: offer.id,
      ...extra,
    })),
  );

export async function makeOffer(ctx, input) {
  requireStartDate(ctx, input);
  await lockPair(ctx, input.proId);
  requireFit(await requireVisiblePro(ctx, input.proId), input);
  const waiting = ctx.db.selectFrom('offers').where('hirerId', '=', ctx.user.id).where('status', '=', 'open');
  if (await countOf(waiting.where('proId', '=', input.proId))) throw conflict('offer_waiting');
  if ((await countOf(waiting)) >= LIMITS.openOffers)
    throw conflict('too_many_offers', { max: LIMITS.openOffers });
  await throttle(ctx, 'offering', ctx.user.id, OFFERING);

  const rateUnit = unitOf(input.category, input.rate, input.rateUnit);
  const offer = await ctx.db
    .insertInto('offers')
    .values({ ...input, rateUnit, hirerId: ctx.user.id, createdAt: ctx.now() })
    .returningAll()
    .executeTakeFirst();
  await tell(ctx, [offer], 'hirer');
  return readOffer(ctx, offer.id);
}

/** Gives the open offers that match `which` a final status on behalf of `by` (a role), and tells the other side. */
export async function endOffers(ctx, which, { status, by, hireId }) {
  const ended = await ctx.db
    .updateTable('offers')
    .set({ status })
    .where('status', '=', 'open')
    .where(which)
    .returningAll()
    .execute();
  await tell(ctx, ended, by, { hireId });
}

/** Gives the offer, or for `accept`, the hire. */
export async function moveOffer(ctx, id, move) {
  const query = ctx.db.selectFrom('offers').selectAll().where('id', '=', id);
  const offer = await lockDealing(ctx, query, { reachable: true });
  const status = nextStatus(ctx, 'offer', move, offer);
  if (move === 'accept') requireFit(await requireOwnProfile(ctx), offer);
  // The hire takes the offer's id, which leads back to its menu and note.
  const hireId = move === 'accept' ? await startHire(ctx, offer, { id }) : undefined;
  await endOffers(ctx, sql`id = ${id}`, { status, by: ctx.user.role, hireId });
  return hireId ? readHire(ctx, hireId) : readOffer(ctx, id);
}

/** An offer still unanswered after its start date counts as declined. */
export const expireOffers = (ctx) =>
  inTransaction(ctx, (tx) =>
    endOffers(tx, sql`start_date < ${istDate(tx.now())}`, { status: 'declined', by: 'pro' }),
  );
