import { LIMITS } from '@cook/rules';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { invalid } from '../../refusal.js';

// Its cache would keep people's pictures in memory after they are deleted.
sharp.cache(false);

const THUMB_SIDE = 256;
const QUALITIES = [82, 70, 55, 40, 25, 10, 1];

const refuse = (code) => invalid({ file: { code } });

const open = (bytes) => sharp(bytes, { limitInputPixels: LIMITS.imagePixels, autoOrient: true });

/** Upright, within the size limits, and with no metadata: sharp writes none unless asked. */
async function reencode(bytes) {
  const { data, info } = await open(bytes)
    .resize(LIMITS.imageSide, LIMITS.imageSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = () =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  let full;
  for (const quality of QUALITIES) {
    full = await pixels().jpeg({ quality }).toBuffer();
    if (full.length <= LIMITS.imageBytes) break;
  }
  const thumb = await pixels().resize(THUMB_SIDE, THUMB_SIDE).jpeg({ quality: 72 }).toBuffer();
  return { contentType: 'image/jpeg', full, thumb };
}

/** Checks an upload by its content, whatever it is named. Gives `{ contentType, full, thumb? }`. */
export async function prepareUpload(bytes, { isDocument }) {
  const type = (await fileTypeFromBuffer(bytes).catch(() => null))?.ext;
  if (type === 'heic') throw refuse('picture_heic');
  if (isDocument && type === 'pdf') {
    // The entry that marks an encrypted PDF is itself never encrypted or compressed.
    if (/\/Encrypt\s*(\d+\s+\d+\s+R|<<)/.test(bytes.toString('latin1'))) throw refuse('pdf_locked');
    return { contentType: 'application/pdf', full: bytes };
  }
  if (!['jpg', 'png', !isDocument && 'webp'].includes(type)) {
    throw refuse(isDocument ? 'id_file_type' : 'picture_type');
  }
  return reencode(bytes).catch((error) => {
    throw refuse(/pixel limit/.test(error.message) ? 'picture_pixels' : 'picture_broken');
  });
}
