import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { canvas, PDF, pdf, picture } from '../../test/pictures.js';
import { refused, startWorld } from '../../test/world.js';
import { fileKey } from './storage.js';

const world = await startWorld();
const pro = await world.patch().pro();

test('a camera photo is served upright, small and with no metadata', async () => {
  const photo = canvas(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
  const { url, thumbUrl } = await pro.upload('avatar', await photo.jpeg().toBuffer());
  const { width, height, exif, size } = await sharp(await pro.get(url)).metadata();
  assert.deepEqual([width, height, exif, size <= 512_000], [1200, 1600, undefined, true]);
  assert.equal((await sharp(await pro.get(thumbUrl)).metadata()).width, 256);
});

test('a file is judged by its content, and refused with the cause', async () => {
  const cause = async (kind, bytes) => (await refused(pro.upload(kind, bytes), 422)).problems.file.code;
  assert.equal(await cause('avatar', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')), 'picture_heic');
  assert.equal(await cause('avatar', Buffer.from('<html></html>')), 'picture_type');
  assert.equal(await cause('avatar', await picture(8000, 6300)), 'picture_pixels');
  assert.equal(await cause('id_doc', pdf('/Encrypt 4 0 R')), 'pdf_locked');
  await refused(pro.upload('id_doc', Buffer.concat([PDF], 5_242_881)), 413);
});

test('the gallery holds eight pictures, and a replaced avatar leaves storage', async () => {
  const bytes = await picture();
  for (let count = 0; count < 8; count++) await pro.upload('gallery', bytes);
  await refused(pro.upload('gallery', bytes), 409, 'gallery_full');
  const { id } = await pro.upload('avatar', bytes);
  await pro.upload('avatar', bytes);
  await world.settled();
  for (const size of ['full', 'thumb']) assert.ok(!(await world.ctx.files.get(fileKey(id, size))));
});
