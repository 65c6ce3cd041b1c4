import { LIMITS } from '@cook/rules';
import { countOf } from '../../database/paging.js';
import { conflict, forbidden, invalid, notFound, Refusal, throttle } from '../../refusal.js';
import { isInChatWith } from '../chat/pictures.js';
import { lockCaller } from '../people/people.js';
import { refreshListing } from '../search/listings.js';
import { prepareUpload } from './pictures.js';
import { deleteMedia, fileKey, storeFiles } from './storage.js';
import { presentPicture } from './urls.js';

const MEGABYTE = 1_048_576;
// The app sends at most 500 KB, but a photo may come to the API straight from a camera.
const PICTURE_BYTES = 15 * MEGABYTE;
// What a form may hold beside its file.
const FORM_BYTES = 65_536;
const UPLOADS = { max: 120, seconds: 3600 };

const anyone = () => true;
const nobody = () => false;
const owner = (ctx, media) => ctx.user?.id === media.ownerId;

async function replaceAvatar(ctx, id, user) {
  await ctx.db.updateTable('users').set({ avatarId: id }).where('id', '=', user.id).execute();
  await deleteMedia(ctx, [user.avatarId]);
  await refreshListing(ctx, user.id);
}

async function limitGallery(ctx, _id, user) {
  const pictures = ctx.db.selectFrom('media').where('ownerId', '=', user.id).where('kind', '=', 'gallery');
  if ((await countOf(pictures)) > LIMITS.gallery) throw conflict('gallery_full', { max: LIMITS.gallery });
}

/** For each kind of file: who may upload it, who may fetch it at its address, and what adding one sets off. */
const KINDS = {
  avatar: { roles: ['hirer', 'pro'], readers: anyone, removable: true, added: replaceAvatar },
  gallery: { roles: ['pro'], readers: anyone, removable: true, added: limitGallery },
  chat: { roles: ['hirer', 'pro'], readers: isInChatWith },
  // Moderators see an ID through their own route, which logs each view.
  id_doc: { roles: ['pro'], readers: nobody, isDocument: true },
};

function readUpload(request, maxBytes) {
  const tooLarge = () => new Refusal(413, 'file_too_large', { megabytes: maxBytes / MEGABYTE });
  const noFile = () => invalid({ file: { code: 'file_required' } });
  return new Promise((resolve, reject) => {
    request
      .file({ limits: { fileSize: maxBytes } })
      .then(async (part) => {
        const bytes = await part.toBuffer();
        // `toBuffer` overlooks a cut that falls between two chunks.
        return part.file.truncated ? reject(tooLarge()) : resolve(bytes);
      })
      .catch((error) => reject(error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : noFile()));
    // The parser reports a file that is too large only at the end of the body, however far off that is.
    let room = maxBytes + FORM_BYTES;
    request.raw.on('data', function count(chunk) {
      room -= chunk.length;
      if (room >= 0) return;
      request.raw.off('data', count);
      reject(tooLarge());
    });
  });
}

export async function upload(ctx, kind, request) {
  const { roles, isDocument } = KINDS[kind];
  if (!roles.includes(ctx.user.role)) throw forbidden();
  await throttle(ctx, 'uploads', ctx.user.id, UPLOADS);
  const bytes = await readUpload(request, isDocument ? LIMITS.idFileBytes : PICTURE_BYTES);
  return addMedia(ctx, kind, await prepareUpload(bytes, { isDocument }));
}

export async function addMedia(ctx, kind, { contentType, ...files }) {
  const id = await storeFiles(ctx, files, async (tx, id) => {
    const user = (await lockCaller(tx)).get(tx.user.id);
    await tx.db
      .insertInto('media')
      .values({ id, ownerId: user.id, kind, contentType, createdAt: tx.now() })
      .execute();
    await KINDS[kind].added?.(tx, id, user);
  });
  return presentPicture(id);
}

export async function sendFile(ctx, media, size, reply) {
  const bytes = await ctx.files.get(fileKey(media.id, size));
  if (!bytes) throw notFound();
  return reply.type(media.contentType).send(bytes);
}

export async function sendMedia(ctx, id, size, reply) {
  const media = await ctx.db
    .selectFrom('media')
    .innerJoin('users', 'users.id', 'media.ownerId')
    .selectAll('media')
    .where('media.id', '=', id)
    .where('users.status', '<>', 'deleted')
    .executeTakeFirstOrThrow(notFound);
  const { readers } = KINDS[media.kind];
  if (!(await readers(ctx, media))) throw notFound();
  // Never in a shared cache: the address has to stop working when its owner leaves.
  reply.header('cache-control', readers === anyone ? 'private, max-age=3600' : 'no-store');
  return sendFile(ctx, media, size, reply);
}

export async function removePicture(ctx, id) {
  await lockCaller(ctx);
  const media = await ctx.db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
  if (!media || !owner(ctx, media) || !KINDS[media.kind].removable) throw notFound();
  await deleteMedia(ctx, [id]);
  await refreshListing(ctx, ctx.user.id);
}
