// A hire with no job starts as an offer. Otherwise anyone could unlock a phone number or leave a review.
import { istDate, LIMITS, snap, unitOf } from '@cook/rules';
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
import { requireOwnProfile } from '../profiles/own-profile.js';
import { requireVisiblePro } from '../profiles/pros.js';
import { presentLocation } from './location.js';

const OFFERING = { max: 100, seconds: 86_400 };

const selectOwnOffers = (ctx) =>
  ctx.db
    .selectFrom('offers')
    .selectAll()
    .select([personAt('offers.hirerId').as('hirer'), personAt('offers.proId').as('pro')])
    .where(ownSide(ctx), '=', ctx.user.id)
    .where(reachableBy(ctx.user.id, `offers.${otherSide(ctx)}`));

const present = (ctx, offer) => ({
  ...offer,
  hirer: presentPerson(offer.hirer),
  pro: presentPerson(offer.pro),
  location: presentLocation(ctx, offer),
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

export async function makeOffer(ctx, { location, ...input }) {
  requireStartDate(ctx, input);
  await lockPair(ctx, input.proId);
  requireFit(await requireVisiblePro(ctx, input.proId), input);
  const waiting = ctx.db.selectFrom('offers').where('hirerId', '=', ctx.user.id).where('status', '=', 'open');
  if (await countOf(waiting.where('proId', '=', input.proId))) throw conflict('offer_waiting');
  if ((await countOf(waiting)) >= LIMITS.openOffers)
    throw conflict('too_many_offers', { max: LIMITS.openOffers });
  await throttle(ctx, 'offering', ctx.user.id, OFFERING);

  const rateUnit = unitOf(input.category, input.rate, input.rateUnit);
  const place = location ?? ctx.user;
  const offer = await ctx.db
    .insertInto('offers')
    .values({
      ...input,
      ...snap(place),
      locality: place.locality,
      rateUnit,
      hirerId: ctx.user.id,
      createdAt: ctx.now(),
    })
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

async function accept(ctx, offer) {
  // It is over with its start date, even before the timer has ended it.
  if (offer.startDate < istDate(ctx.now())) throw conflict();
  requireFit(await requireOwnProfile(ctx), offer);
  return startHire(ctx, offer, { offerId: offer.id });
}

/** Gives the offer, or for `accept`, the hire. */
export async function moveOffer(ctx, id, move) {
  const query = ctx.db.selectFrom('offers').selectAll().where('id', '=', id);
  const offer = await lockDealing(ctx, query, { reachable: true });
  const status = nextStatus(ctx, 'offer', move, offer);
  const hireId = move === 'accept' ? await accept(ctx, offer) : undefined;
  await endOffers(ctx, sql`id = ${id}`, { status, by: ctx.user.role, hireId });
  return hireId ? readHire(ctx, hireId) : readOffer(ctx, id);
}

/** An offer still unanswered after its start date counts as declined. */
export const expireOffers = (ctx) =>
  inTransaction(ctx, (tx) =>
    endOffers(tx, sql`start_date < ${istDate(tx.now())}`, { status: 'declined', by: 'pro' }),
  );
