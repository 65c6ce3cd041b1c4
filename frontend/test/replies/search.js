import * as rules from '@cook/rules';
import { COOKS } from '../pros';
import { pageOf, refuse } from '../standIn';

const { field } = rules;
const done = { gives: field.done, reply: { ok: true } };
const cookWith = (id) => COOKS.find((cook) => cook.id === id);

export default {
  'GET /search': { takes: rules.searchQuery, gives: field.pageOf(rules.proCard), reply: () => pageOf(COOKS) },
  'GET /search/help': { takes: rules.searchQuery, gives: rules.searchHelp, reply: { widen: null, drop: [] } },
  'GET /suggestions': {
    takes: rules.suggestionsQuery,
    gives: rules.suggestions,
    reply: () => ({ ...pageOf([]), jobId: null, category: null }),
  },
  'GET /pros': {
    takes: rules.prosQuery,
    gives: field.pageOf(rules.proDetail),
    reply: ({ input }) => pageOf(input.ids.map(cookWith).filter(Boolean)),
  },
  'GET /pros/:id': {
    gives: rules.proDetail,
    reply: ({ params }) => cookWith(params.id) ?? refuse(404, 'not_found'),
  },
  'GET /pros/:id/reviews': { gives: field.pageOf(rules.review), reply: () => pageOf([]) },
  'GET /favourites': { gives: field.pageOf(rules.proCard), reply: () => pageOf([]) },
  'PUT /favourites/:id': done,
  'DELETE /favourites/:id': done,
};
