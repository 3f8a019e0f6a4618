import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type PrintOptions } from 'expo-print';
import { Cancelled } from '@/utils/errors';
import { shareFile } from './file-sharing';

// iOS ignores the document's @page rule and takes its margins from here.
const A4 = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

// Android would otherwise scale a document's text by the phone's font size.
const PAPER = { ...A4, textZoom: 100 };

/** iOS reports a closed print window as a failure. */
export const print = (options: PrintOptions) =>
  printAsync(options).catch((error) => {
    throw error?.code === 'ERR_PRINT_INCOMPLETE' ? new Cancelled() : error;
  });

export const printDocument = (html: string) => print({ html, ...PAPER });

export async function makePdf(html: string): Promise<Uint8Array> {
  const made = new File((await printToFileAsync({ html, ...PAPER })).uri);
  const bytes = await made.bytes();
  made.delete();
  return bytes;
}

/** Hands an A4 PDF to the share sheet. In a browser it opens the print dialog. */
export const sharePdf = async (name: string, html: string) =>
  shareFile(`${name}.pdf`, await makePdf(html), 'application/pdf');
