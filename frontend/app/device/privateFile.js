import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Holds fetched bytes where they can be shown, until `release()`. `open()` offers them to another app.
 * Sign-out empties the folder, which also covers a file left behind when the app was killed.
 */
export function holdFile(bytes, type) {
  const name = `${randomUUID()}.${type === 'application/pdf' ? 'pdf' : 'jpg'}`;
  const file = new File(Paths.cache, 'Downloads', name);
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
  return {
    uri: file.uri,
    open: () => shareAsync(file.uri, { mimeType: type }),
    release() {
      // Deleting throws if sign-out or the system has already emptied the cache.
      if (file.exists) file.delete();
    },
  };
}
