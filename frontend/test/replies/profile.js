import { changeEffect, field, ownProfile, picture, profileInput } from '@cook/rules';
import { PROFILE } from '../people';

function saveProfile({ input, server }) {
  server.user = { ...server.user, onboarding: null };
  server.profile = { ...PROFILE, ...server.profile, ...input };
  return server.profile;
}

export default {
  'GET /me/profile': { gives: ownProfile, reply: ({ server }) => server.profile ?? PROFILE },
  'PUT /me/profile': { takes: profileInput, gives: ownProfile, reply: saveProfile },
  'POST /me/profile/preview': { takes: profileInput, gives: changeEffect, reply: { ending: [] } },
  'GET /me/gallery': { gives: field.pageOf(picture), reply: { items: [], nextCursor: null } },
  'POST /media': {
    gives: picture,
    reply: { id: '00000000-0000-4000-8000-0000000000f1', url: '/media/1', thumbUrl: '/media/1?size=thumb' },
  },
  'DELETE /media/:id': { gives: field.done, reply: { ok: true } },
};
