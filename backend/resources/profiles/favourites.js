import { countOf, newestFirst } from '../../database/paging.js';
import { conflict } from '../../refusal.js';
import { lockPair } from '../people/people.js';
import { presentPro } from './cards.js';
import { requireVisiblePro, selectVisiblePros } from './pros.js';

const MAX_FAVOURITES = 200;

export const listFavourites = (ctx, page) =>
  newestFirst(
    selectVisiblePros(ctx)
      .innerJoin('favourites', 'favourites.proId', 'users.id')
      .where('favourites.userId', '=', ctx.user.id),
    'favourites.seq',
    page,
    (pro) => presentPro(pro, ctx.user),
  );

export async function addFavourite(ctx, proId) {
  await lockPair(ctx, proId);
  await requireVisiblePro(ctx, proId);
  await ctx.db
    .insertInto('favourites')
    .values({ userId: ctx.user.id, proId })
    .onConflict((kept) => kept.doNothing())
    .execute();
  if ((await countOf(ctx.db.selectFrom('favourites').where('userId', '=', ctx.user.id))) > MAX_FAVOURITES) {
    throw conflict('too_many_favourites', { max: MAX_FAVOURITES });
  }
}

export const removeFavourite = (ctx, proId) =>
  ctx.db.deleteFrom('favourites').where('userId', '=', ctx.user.id).where('proId', '=', proId).execute();
