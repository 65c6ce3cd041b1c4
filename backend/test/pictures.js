import { crc32 } from 'node:zlib';
import sharp from 'sharp';

/** A plain picture, still open to sharp's other steps. */
export const canvas = (width, height, background = 'olive') =>
  sharp({ create: { width, height, channels: 3, background }, limitInputPixels: false });

export const picture = (width = 320, height = 200) => canvas(width, height).jpeg().toBuffer();

/** A small PNG whose header gives another size. */
export async function pngClaiming(width, height) {
  const png = await canvas(8, 8).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** A one-page PDF. `trailer` adds entries to its trailer. */
export const pdf = (trailer = '') =>
  Buffer.from(`%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 240 150] >> endobj
trailer << /Root 1 0 R ${trailer} >>
%%EOF`);

export const PDF = pdf();

/** Uploads and submits an ID for a professional, and gives the uploaded file. */
export async function submitId(pro, bytes) {
  const file = await pro.upload('id_doc', bytes ?? (await picture()));
  await pro.post('/me/verification', { idType: 'pan', last4: '7085', docMediaId: file.id });
  return file;
}

/** Has a professional's ID submitted and approved. */
export async function verify(pro, moderator) {
  await submitId(pro);
  let page = await moderator.get('/moderation/verifications');
  const own = () => page.items.find(({ proId }) => proId === pro.id);
  while (!own()) page = await moderator.get(`/moderation/verifications?cursor=${page.nextCursor}`);
  await moderator.post(`/moderation/verifications/${own().id}/approve`);
}
