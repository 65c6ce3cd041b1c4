import * as rules from '@cook/rules';
import { usualRange } from './rates.js';
import { searchHelp, searchPage } from './search.js';
import { suggest } from './suggestions.js';

export const routes = [
  {
    method: 'GET',
    url: '/search',
    summary: 'Listed professionals within the radius and within their own reach, nearest first by default',
    query: rules.searchQuery,
    reply: rules.field.pageOf(rules.proCard),
    handler: (ctx, { query }) => searchPage(ctx, query),
  },
  {
    method: 'GET',
    url: '/search/help',
    summary: 'What the same search would find with a wider radius or one filter less',
    query: rules.searchQuery,
    reply: rules.searchHelp,
    handler: (ctx, { query }) => searchHelp(ctx, query),
  },
  {
    method: 'GET',
    url: '/suggestions',
    summary: 'The ten best professionals for a job, or for your location and preferences',
    roles: ['hirer'],
    query: rules.suggestionsQuery,
    reply: rules.suggestions,
    handler: (ctx, { query }) => suggest(ctx, query.jobId),
  },
  {
    method: 'GET',
    url: '/rates',
    summary: 'The usual range of rates nearby, for information only',
    query: rules.ratesQuery,
    reply: rules.usualRates,
    handler: async (ctx, { query }) => ({ range: await usualRange(ctx, query) }),
  },
];
