import { field, hire, offer, offerInput, offersQuery } from '@cook/rules';
import { moveRoutes } from '../moves.js';
import { expireOffers, listOffers, makeOffer, moveOffer } from './offers.js';

export const routes = [
  {
    method: 'POST',
    url: '/offers',
    summary: 'Offer work to a professional who fits it, with no job posted',
    roles: ['hirer'],
    body: offerInput,
    status: 201,
    reply: offer,
    handler: (ctx, { body }) => makeOffer(ctx, body),
  },
  {
    method: 'GET',
    url: '/offers',
    summary: 'Offers you made or received, newest first',
    roles: ['hirer', 'pro'],
    query: offersQuery,
    reply: field.pageOf(offer),
    handler: (ctx, { query }) => listOffers(ctx, query),
  },
  ...moveRoutes(
    'offer',
    '/offers',
    {
      accept: { summary: 'Accept an offer, which makes it a hire', reply: hire },
      decline: { summary: 'Decline an offer', reply: offer },
      withdraw: { summary: 'Withdraw your offer', reply: offer },
    },
    moveOffer,
  ),
];

export const tasks = [{ name: 'expire-offers', cron: '2 * * * *', run: expireOffers }];
