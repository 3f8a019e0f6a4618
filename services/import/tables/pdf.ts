import type { PDF, PDFPage } from '@libpdf/core';
import { concatBytes } from '@noble/hashes/utils.js';
import { Unzlib } from 'fflate';
import { IMPORT_LIMITS } from '@/constants/limits';
import type { Glyph } from '@/rules/import/print/lines';
import { PrintedRows } from '@/rules/import/print/page-rows';
import type { Table } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import type { Pace } from '@/utils/pacing';
import { tableOf } from './kept-rows';
import { blaming, pastLimit, tooLarge } from './refusals';

const AGAIN = 'Download the PDF from the portal again.';
const DAMAGED = `The PDF is damaged or incomplete. ${AGAIN}`;
const SCAN =
  'This PDF is a scan or photo, with no text to read. Download the original PDF from the portal.';
const LOCKED = 'This PDF needs a password. Open it, print it to a new PDF, and import that.';

/** A scanner's watermark is text too. */
const SCAN_TEST = { pages: 3, glyphsEach: 40 };
/** A page's drawing turned by each quarter, anticlockwise. */
const TURNS = ['', '0 1 -1 0 0 0 cm ', '-1 0 0 -1 0 0 cm ', '0 -1 1 0 0 0 cm '];

type Library = typeof import('@libpdf/core');

export function loadPdfLibrary() {
  // The library asks for this on loading, only to tidy a cache. Hermes has none.
  globalThis.FinalizationRegistry ??= class {
    register() {}
  } as never;
  return import('@libpdf/core');
}

const textAt = (bytes: Uint8Array, start: number, end?: number) =>
  String.fromCharCode(...bytes.subarray(start, end));

export const isPdf = (bytes: Uint8Array) => /(?:^|[\r\n\s]|\xbf)%PDF-/.test(textAt(bytes, 0, 1024));

/** The library unpacks without a limit, and takes a damaged page for an empty one. */
function unpack(packed: Uint8Array) {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const unpacker = new Unzlib((chunk) => {
    if ((size += chunk.length) > IMPORT_LIMITS.pageBytes)
      throw tooLarge('A page unpacks to', IMPORT_LIMITS.pageBytes);
    chunks.push(chunk);
  });
  for (let at = 0; at < packed.length; at += 4096) unpacker.push(packed.subarray(at, at + 4096));
  return concatBytes(...chunks);
}

/** The streams that draw a page, unpacked where that is all they need. */
function contentsOf({ PdfArray, PdfName, PdfRef, PdfStream }: Library, pdf: PDF, page: PDFPage) {
  const resolve = (item: unknown) => (item instanceof PdfRef ? pdf.getObject(item) : item);
  const contents = resolve(page.dict.get('Contents'));
  const parts =
    contents instanceof PdfArray ? [...contents].map(resolve) : contents ? [contents] : [];
  if (page.dict.has('Contents') && !contents) throw new AgentError(DAMAGED);
  return parts.map((stream) => {
    if (!(stream instanceof PdfStream)) throw new AgentError(DAMAGED);
    const filter = stream.get('Filter');
    const filters = filter instanceof PdfArray ? [...filter] : [filter];
    if (filters[0] !== PdfName.of('FlateDecode')) return { stream, size: stream.data.length };
    const data = unpack(stream.data);
    const isReady = filters.length === 1 && !stream.has('DecodeParms');
    return { stream: isReady ? new PdfStream([], data) : stream, size: data.length };
  });
}

/** In the order they were drawn, without the spaces that the library guesses. */
function glyphsOf(page: PDFPage) {
  const drawn: (Glyph & { bbox: { y: number } })[] = [];
  for (const { spans } of page.extractText().lines) {
    for (const { chars } of spans)
      for (const glyph of chars)
        if (Number.isInteger(glyph.sequenceIndex)) drawn[glyph.sequenceIndex!] = glyph;
  }
  return drawn.filter(Boolean);
}

/** How many more quarter turns make most of the text run from left to right. */
function turnsToUpright(glyphs: ReturnType<typeof glyphsOf>) {
  const votes = [0, 0, 0, 0];
  for (let index = 1; index < glyphs.length; index += 3) {
    const [from, to] = [glyphs[index - 1]!, glyphs[index]!];
    const [right, up] = [to.bbox.x - from.bbox.x, to.baseline - from.baseline];
    if (Math.abs(up) < 0.01) votes[right > 0 ? 0 : 2]!++;
    else if (Math.abs(right) < 0.01) votes[up > 0 ? 3 : 1]!++;
  }
  return votes.indexOf(Math.max(...votes));
}

async function readRows(library: Library, bytes: Uint8Array, pace: Pace) {
  const pdf = await library.PDF.load(bytes);
  if (pdf.isEncrypted && !pdf.isAuthenticated) throw new AgentError(LOCKED);
  const count = pdf.getPageCount();
  if (count > IMPORT_LIMITS.pages) throw pastLimit(IMPORT_LIMITS.pages, 'pages');
  const printed = new PrintedRows();
  let [glyphCount, unpacked, turns] = [0, 0, 0];
  for (let index = 0; index < count; index++) {
    const page = pdf.getPage(index)!;
    const contents = contentsOf(library, pdf, page);
    unpacked += contents.reduce((sum, { size }) => sum + size, 0);
    if (unpacked > IMPORT_LIMITS.unpackedBytes)
      throw tooLarge('The PDF unpacks to', IMPORT_LIMITS.unpackedBytes);
    const turned = () => {
      const turn = new library.PdfStream(
        [],
        Uint8Array.from(TURNS[turns]!, (char) => char.charCodeAt(0))
      );
      page.dict.set(
        'Contents',
        new library.PdfArray([turn, ...contents.map(({ stream }) => stream)])
      );
      return glyphsOf(page);
    };
    // A page most likely lies as the one before it did.
    let glyphs = turned();
    const more = turnsToUpright(glyphs);
    if (more > 0) {
      turns = (turns + more) % 4;
      glyphs = turned();
    }
    glyphCount += glyphs.length;
    const isTested = index + 1 === Math.min(count, SCAN_TEST.pages);
    if (isTested && glyphCount < SCAN_TEST.glyphsEach * (index + 1)) throw new AgentError(SCAN);
    // The document would otherwise keep every unpacked page.
    page.dict.delete('Contents');
    printed.addPage(glyphs);
    await pace((index + 1) / count);
  }
  if (count === 0) throw new AgentError(DAMAGED);
  return printed.rows;
}

export async function pdfTable(file: string, bytes: Uint8Array, pace: Pace): Promise<Table> {
  // The library would mend a download that stopped early, and say nothing of the pages it lost.
  if (!textAt(bytes, -4096).includes('%%EOF')) throw new AgentError(DAMAGED);
  const library = await loadPdfLibrary();
  const rows = await blaming(
    (error) => (/password|encrypt/i.test(String(error)) ? LOCKED : DAMAGED),
    () => readRows(library, bytes, pace)
  );
  return tableOf(file, null, rows, { isPrinted: true });
}
