import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Holds fetched bytes where they can be shown, until `release()`. A phone shows a PDF in another app. */
export function holdFile(bytes, type) {
  const file = new File(Paths.cache, `${randomUUID()}.${type === 'application/pdf' ? 'pdf' : 'jpg'}`);
  file.create();
  file.write(new Uint8Array(bytes));
  return {
    uri: file.uri,
    open: () => shareAsync(file.uri, { mimeType: type }),
    release: () => file.delete(),
  };
}
