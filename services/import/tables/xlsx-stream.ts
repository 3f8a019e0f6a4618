import { concatBytes } from '@noble/hashes/utils.js';
import { viewOf } from '@/utils/byte-source';
import type { Pace } from '@/utils/pacing';
import { SheetRows, type Merge } from './sheet-rows';

// Given a whole workbook, the library holds the screen until it has read all of it. Given a stream it
// still reads all shared strings at once, and then a megabyte of rows at a time. So each slice of a
// sheet goes to it as a workbook of its own, unpacked, with its strings written in place.

/** On Hermes, each match of a pattern takes longer in a longer text. */
const SLICE_BYTES = { strings: 4 * 1024, rows: 32 * 1024 };
const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SHARED_STRING = /<(?:\w+:)?si\/>|<(?:\w+:)?si>([^]*?)<\/(?:\w+:)?si>/g;
const SHARED_CELL = / t=["']s["']([^>]*)>\s*<(?:\w+:)?v>(\d+)<\/(?:\w+:)?v>/g;
const MERGE = /mergeCell ref=["'](\w+):(\w+)/g;

/** A part's text, in slices that each end after such an element. */
async function eachSlice(
  part: Uint8Array,
  element: string,
  visit: (xml: string) => unknown,
  pace: Pace,
  size: number
) {
  const decoder = new TextDecoder();
  let rest = '';
  for (let at = 0; at < part.length; at += size) {
    const text = decoder.decode(part.subarray(at, at + size), { stream: true });
    const closing = [...text.matchAll(new RegExp(`</(?:\\w+:)?${element}>`, 'g'))].at(-1);
    const end = closing ? closing.index + closing[0].length : 0;
    if (closing) await visit(rest + text.slice(0, end));
    rest = closing ? text.slice(end) : rest + text;
    await pace(at / part.length);
  }
  await visit(rest);
}

/** Each as the markup that it is written in. */
export async function sharedStringsOf(part: Uint8Array, pace: Pace) {
  const strings: string[] = [];
  const gather = (xml: string) => {
    for (const [, markup = ''] of xml.matchAll(SHARED_STRING)) strings.push(markup);
  };
  await eachSlice(part, 'si', gather, pace, SLICE_BYTES.strings);
  return strings;
}

const encoded = (text: string) => new TextEncoder().encode(text);

/** A zip's record for a file that is stored as it is. */
function stored(name: string, content: Uint8Array) {
  const header = encoded(`PK\x03\x04${'\0'.repeat(26)}${name}`);
  const view = viewOf(header);
  view.setUint32(18, content.length, true);
  view.setUint32(22, content.length, true);
  view.setUint16(26, name.length, true);
  return concatBytes(header, content);
}

export interface SheetParts {
  sheet: Uint8Array;
  styles: Uint8Array | undefined;
  strings: string[];
  is1904: boolean;
}

/** All of a workbook but its one sheet. */
function workbookStart({ styles, is1904 }: SheetParts) {
  const part = (name: string, xml: string) => stored(name, encoded(xml));
  const links = (...targets: [type: string, target: string][]) =>
    `<Relationships>${targets.map(([type, target]) => `<Relationship Id="${type}" Type="${OFFICE}/${type}" Target="${target}"/>`).join('')}</Relationships>`;
  return concatBytes(
    part('[Content_Types].xml', '<Types/>'),
    part('_rels/.rels', links(['officeDocument', 'xl/workbook.xml'])),
    part(
      'xl/workbook.xml',
      `<workbook><workbookPr date1904="${is1904}"/><sheets><sheet name="1" r:id="worksheet"/></sheets></workbook>`
    ),
    part(
      'xl/_rels/workbook.xml.rels',
      links(['worksheet', 'worksheets/sheet1.xml'], ['styles', 'styles.xml'])
    ),
    stored('xl/styles.xml', styles ?? encoded('<styleSheet/>'))
  );
}

/** The sheet's cells as text. `grow` may refuse. */
export async function readSheet(
  { parseCellRef, streamXlsxRows }: typeof import('./workbook-library'),
  parts: SheetParts,
  grow: (bytes: number) => void,
  pace: Pace
) {
  const { sheet, strings } = parts;
  // The library would take a sheet that stops short for a whole one.
  if (!/sheet>\s*$/.test(String.fromCharCode(...sheet.subarray(-100))))
    throw new Error('The sheet is cut short');
  const inline = (_: string, attributes: string, index: string) => {
    const markup = strings[Number(index)] ?? '';
    // One long string used in every cell would otherwise fill the memory.
    if (markup.length > 200) grow(markup.length);
    return ` t="inlineStr"${attributes}><is>${markup}</is>`;
  };
  const start = workbookStart(parts);
  const rows = new SheetRows();
  const merges: Merge[] = [];
  let lastRow = 0;

  async function readSlice(xml: string) {
    // A row without a number follows the one before it, so that one is repeated, empty.
    const opening = lastRow > 0 ? `<sheetData><row r="${lastRow}"></row>` : '';
    const content = encoded(opening + xml.replace(SHARED_CELL, inline));
    const stream = new ReadableStream<Uint8Array>({
      start(controller) {
        controller.enqueue(start);
        controller.enqueue(stored('xl/worksheets/sheet1.xml', content));
        controller.close();
      },
    });
    for await (const { index, values } of streamXlsxRows(stream)) {
      rows.add(index, values);
      lastRow = index + 1;
    }
    for (const [, from, to] of xml.includes('mergeCell ') ? xml.matchAll(MERGE) : []) {
      const { row: startRow, col: startCol } = parseCellRef(from!);
      merges.push({ startRow, startCol, endRow: parseCellRef(to!).row });
    }
  }

  // The styles are read again with each slice, which must not take longer than its rows do.
  await eachSlice(sheet, 'row', readSlice, pace, Math.max(SLICE_BYTES.rows, 4 * start.length));
  return rows.finish(merges);
}
