import { File, Paths } from 'expo-file-system';
import { print } from './printing';

export async function printPdf(name: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, 'outgoing', name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await print({ uri: file.uri });
}

/** Android's web view cannot draw a PDF. The print preview can, on both platforms. */
export const viewPdf = printPdf;
