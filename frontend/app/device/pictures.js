import { LIMITS } from '@cook/rules';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { localFile } from './localFile';

const PDF = 'application/pdf';
const QUALITIES = [0.8, 0.6, 0.4];

/** A file that cannot be sent. `code` and `params` name the reason, as the server's errors do. */
export class FileProblem extends Error {
  constructor(code, params) {
    super(code);
    Object.assign(this, { code, params });
  }
}

export async function pickFromGallery(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return assets ?? [];
}

export async function pickFromFiles(limit, { pdf }) {
  const { assets } = await getDocumentAsync({
    type: pdf ? ['image/*', PDF] : 'image/*',
    multiple: limit > 1,
  });
  return assets ?? [];
}

async function render(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** The best JPEG of `image` within the byte limit, or null if even the roughest is over it. */
async function compress(image) {
  for (const quality of QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const file = await localFile(uri, { name: 'picture.jpg', type: 'image/jpeg' });
    if (file.size <= LIMITS.imageBytes) return file;
  }
  return null;
}

async function shrink(original, side) {
  const resized = await render(
    original,
    original.width > original.height ? { width: side } : { height: side },
  );
  const file = await compress(resized).finally(() => resized.release());
  return file ?? shrink(original, Math.round(side * 0.75));
}

// Decoding goes by content and applies the orientation, so a HEIC of any name comes out as an upright JPEG.
async function preparePicture(uri) {
  const original = await render(uri).catch(() => Promise.reject(new FileProblem('picture_type')));
  const side = Math.min(LIMITS.imageSide, Math.max(original.width, original.height));
  return shrink(original, side).finally(() => original.release());
}

async function preparePdf({ uri, name }) {
  const file = await localFile(uri, { name, type: PDF });
  if (file.size > LIMITS.idFileBytes)
    throw new FileProblem('file_too_large', { megabytes: LIMITS.idFileBytes / 2 ** 20 });
  return file;
}

/** Turns what a picker gave into a file for `uploadFile`: a JPEG within the limits or, if allowed, a PDF. */
export function prepareFile(asset, { pdf }) {
  return pdf && asset.mimeType === PDF ? preparePdf(asset) : preparePicture(asset.uri);
}
