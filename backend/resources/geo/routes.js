import { localitiesReply, localityQuery, localityReply, reverseQuery } from '@cook/rules';
import { findLocalities, nameOfPoint } from '../../services/localities/index.js';

export const routes = [
  {
    method: 'GET',
    url: '/geo/locality',
    summary: 'Places for a typed area, city or PIN, best first',
    public: true,
    query: localityQuery,
    reply: localitiesReply,
    async handler(_ctx, { query: { q, lat, lng } }) {
      const near = lat == null || lng == null ? undefined : { lat, lng };
      return { items: await findLocalities(q, near), nextCursor: null };
    },
  },
  {
    method: 'GET',
    url: '/geo/reverse',
    summary: 'The name of the locality around a point',
    public: true,
    query: reverseQuery,
    reply: localityReply,
    handler: (_ctx, { query }) => nameOfPoint(query),
  },
];
