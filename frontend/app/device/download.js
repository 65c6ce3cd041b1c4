import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Fetches a JSON file and offers it in the share sheet, from where it can be saved or sent. The other
 * app may read it after the sheet has closed, so the copy stays in the cache until sign-out.
 */
export async function saveDownload(url, { name, headers, title }) {
  const folder = new Directory(Paths.cache, 'Downloads');
  folder.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(folder, name), { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: title });
}
