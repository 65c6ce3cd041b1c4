import { localitiesReply, localityQuery, localityReply, reverseQuery } from '@cook/rules';
import { pageOf } from '../standIn';

const KORAMANGALA = {
  locality: 'Koramangala',
  city: 'Bengaluru',
  state: 'Karnataka',
  lat: 12.93,
  lng: 77.62,
};

export default {
  'GET /geo/locality': { takes: localityQuery, gives: localitiesReply, reply: () => pageOf([KORAMANGALA]) },
  'GET /geo/reverse': {
    takes: reverseQuery,
    gives: localityReply,
    reply: ({ input }) => ({ ...KORAMANGALA, ...input }),
  },
};
