import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** A new, empty file for another app to take. */
export function outgoingFile(name: string) {
  const file = new File(Paths.cache, 'outgoing', name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Hands a file to the share sheet. In a browser it downloads. */
export async function shareFile(name: string, content: string | Uint8Array, mimeType: string) {
  const file = outgoingFile(name);
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Deletes the copies of client data that picking, printing and sharing leave in the cache. */
export function clearFileCopies() {
  for (const name of ['incoming', 'outgoing', 'DocumentPicker', 'Print', 'Camera']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
