import { outgoingFile } from './file-sharing';
import { print } from './printing';

export async function printPdf(name: string, bytes: Uint8Array) {
  const file = outgoingFile(name);
  file.write(bytes);
  await print({ uri: file.uri });
}

/** Android's web view cannot draw a PDF. The print preview can, on both platforms. */
export const viewPdf = printPdf;
