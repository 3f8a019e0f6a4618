import { openLink } from './links';

export async function viewPdf(_name: string, bytes: Uint8Array) {
  const address = URL.createObjectURL(new Blob([bytes as BlobPart], { type: 'application/pdf' }));
  await openLink(address, 'The browser blocked the new tab. Allow pop-ups and try again.');
}

/** A browser prints a PDF from its own viewer. */
export const printPdf = viewPdf;
