import * as rules from '@cook/rules';
import { wholeList } from '../../database/paging.js';
import { notFound } from '../../refusal.js';
import { addFavourite, listFavourites, removeFavourite } from './favourites.js';
import { previewProfileChange, readOwnGallery, readOwnProfile, saveProfile } from './own-profile.js';
import { originOf, readPros } from './pros.js';

const own = { roles: ['pro'], evenWhen: ['onboarding'] };

export const routes = [
  {
    method: 'GET',
    url: '/me/profile',
    summary: 'Your profile',
    ...own,
    reply: rules.ownProfile,
    handler: readOwnProfile,
  },
  {
    method: 'PUT',
    url: '/me/profile',
    summary: 'Save your profile. Open applications that it no longer fits are ended',
    ...own,
    body: rules.profileInput,
    reply: rules.ownProfile,
    handler: (ctx, { body }) => saveProfile(ctx, body),
  },
  {
    method: 'POST',
    url: '/me/profile/preview',
    summary: 'The open applications that saving this profile would end. Changes nothing',
    ...own,
    transaction: false,
    body: rules.profileInput,
    reply: rules.changeEffect,
    handler: (ctx, { body }) => previewProfileChange(ctx, body),
  },
  {
    method: 'GET',
    url: '/me/gallery',
    summary: 'Your gallery pictures, even before your profile is first saved',
    ...own,
    reply: rules.field.pageOf(rules.picture),
    handler: async (ctx) => wholeList(await readOwnGallery(ctx)),
  },
  {
    method: 'GET',
    url: '/pros',
    summary: 'Several whole profiles, in the order asked for. Any that are no longer visible are left out',
    query: rules.prosQuery,
    reply: rules.field.pageOf(rules.proDetail),
    handler: async (ctx, { query }) => wholeList(await readPros(ctx, query.ids, originOf(ctx, query))),
  },
  {
    method: 'GET',
    url: '/pros/:id',
    summary: "A professional's profile",
    query: rules.originQuery,
    reply: rules.proDetail,
    async handler(ctx, { id, query }) {
      const [pro] = await readPros(ctx, [id], originOf(ctx, query));
      if (!pro) throw notFound();
      return pro;
    },
  },
  {
    method: 'GET',
    url: '/favourites',
    summary: 'Your favourite professionals',
    roles: ['hirer'],
    query: rules.field.pageQuery,
    reply: rules.field.pageOf(rules.proCard),
    handler: (ctx, { query }) => listFavourites(ctx, query),
  },
  {
    method: 'PUT',
    url: '/favourites/:id',
    summary: 'Keep a professional as a favourite',
    roles: ['hirer'],
    handler: (ctx, { id }) => addFavourite(ctx, id),
  },
  {
    method: 'DELETE',
    url: '/favourites/:id',
    summary: 'Remove a favourite',
    roles: ['hirer'],
    handler: (ctx, { id }) => removeFavourite(ctx, id),
  },
];
