import { LIMITS } from '@cook/rules';
import { ImageManipulator } from 'expo-image-manipulator';
import { prepareFile } from './pictures';

// A stand-in file's address says what it holds.
jest.mock('./localFile', () => ({
  localFile: async (uri, details) => ({ ...details, ...JSON.parse(uri) }),
  removeLocalCopies: async () => {},
}));

/** Makes the resizer open a photo that takes `bytesPerPixel` at full quality. */
function photo(width, height, bytesPerPixel) {
  const image = (size) => ({
    ...size,
    release() {},
    saveAsync: async ({ compress, format }) => ({
      uri: JSON.stringify({ ...size, format, size: size.width * size.height * bytesPerPixel * compress }),
    }),
  });
  const context = (size) => ({
    release() {},
    renderAsync: async () => image(size),
    resize(wanted) {
      const scale = wanted.width ? wanted.width / width : wanted.height / height;
      return context({ width: width * scale, height: height * scale });
    },
  });
  ImageManipulator.manipulate.mockReturnValue(context({ width, height }));
  return { uri: 'file:///a.jpg', mimeType: 'image/heic' };
}

test('a large photo of any format becomes a JPEG of 1600 pixels', async () => {
  expect(await prepareFile(photo(3000, 4000, 0.2), {})).toMatchObject({
    width: 1200,
    height: 1600,
    format: 'jpeg',
    type: 'image/jpeg',
  });
});

test('a small photo is not enlarged', async () => {
  expect(await prepareFile(photo(800, 600, 0.2), {})).toMatchObject({ width: 800, height: 600 });
});

test('a photo that compresses badly is made smaller until it fits', async () => {
  const file = await prepareFile(photo(4000, 4000, 3), {});
  expect(file.size).toBeLessThanOrEqual(LIMITS.imageBytes);
  expect(file.width).toBeLessThan(LIMITS.imageSide);
});

test('a file that is no picture is refused with the cause', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('Could not load')),
    release() {},
  });
  await expect(prepareFile({ uri: 'file:///a.png' }, {})).rejects.toMatchObject({ code: 'picture_type' });
});

test('a PDF goes as it is, up to 5 MB', async () => {
  const pdf = (size) =>
    prepareFile({ uri: JSON.stringify({ size }), mimeType: 'application/pdf' }, { pdf: true });
  await expect(pdf(LIMITS.idFileBytes)).resolves.toMatchObject({ type: 'application/pdf' });
  await expect(pdf(LIMITS.idFileBytes + 1)).rejects.toMatchObject({
    code: 'file_too_large',
    params: { megabytes: 5 },
  });
});
