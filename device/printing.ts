import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareFile } from './file-sharing';

// iOS ignores the document's @page rule and takes its margins from here.
const A4 = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

export const printDocument = (html: string) => printAsync({ html, ...A4 });

/** Hands an A4 PDF to the share sheet. In a browser it opens the print dialog. */
export async function sharePdf(name: string, html: string) {
  const made = new File((await printToFileAsync({ html, ...A4 })).uri);
  const bytes = await made.bytes();
  made.delete();
  await shareFile(`${name}.pdf`, bytes, 'application/pdf');
}
