import { viewOf } from '@/utils/byte-source';
import type { Pace } from '@/utils/pacing';

// Given a whole workbook, the library holds the screen until it has read all of it. Given a stream it
// reads a sheet's rows as they come, but first all shared strings at once, and again for each sheet.
// So each sheet goes to it as a workbook of its own, unpacked, with its strings written in place.

const SLICE_BYTES = 16 * 1024;
const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SHARED_STRING = /<(?:\w+:)?si\/>|<(?:\w+:)?si>([^]*?)<\/(?:\w+:)?si>/g;
const SHARED_CELL = / t=["']s["']([^>]*)>\s*<(?:\w+:)?v>(\d+)<\/(?:\w+:)?v>/g;
const MERGE = /mergeCell ref=["'](\w+):(\w+)/g;

/** A part's text, in slices that each end after such an element. */
async function eachSlice(
  part: Uint8Array,
  element: string,
  visit: (xml: string) => void,
  pace: Pace
) {
  const decoder = new TextDecoder();
  let rest = '';
  for (let at = 0; at < part.length; at += SLICE_BYTES) {
    const text = decoder.decode(part.subarray(at, at + SLICE_BYTES), { stream: true });
    const closing = [...text.matchAll(new RegExp(`</(?:\\w+:)?${element}>`, 'g'))].at(-1);
    const end = closing ? closing.index + closing[0].length : 0;
    if (closing) visit(rest + text.slice(0, end));
    rest = closing ? text.slice(end) : rest + text;
    await pace(at / part.length);
  }
  visit(rest);
}

/** Each as the markup that it is written in. */
export async function sharedStringsOf(part: Uint8Array, pace: Pace) {
  const strings: string[] = [];
  const gather = (xml: string) => {
    for (const [, markup = ''] of xml.matchAll(SHARED_STRING)) strings.push(markup);
  };
  await eachSlice(part, 'si', gather, pace);
  return strings;
}

/** A zip's record for a file that is stored as it is. */
function stored(name: string, chunks: Uint8Array[]) {
  const header = new TextEncoder().encode(`PK\x03\x04${'\0'.repeat(26)}${name}`);
  const size = chunks.reduce((sum, { length }) => sum + length, 0);
  const view = viewOf(header);
  view.setUint32(18, size, true);
  view.setUint32(22, size, true);
  view.setUint16(26, name.length, true);
  return [header, ...chunks];
}

export interface SheetParts {
  sheet: Uint8Array;
  styles: Uint8Array | undefined;
  strings: string[];
  is1904: boolean;
}

/** The sheet as a stream for the library, and the corners of its merged cells. `grow` may refuse. */
export async function sheetStream(parts: SheetParts, grow: (bytes: number) => void, pace: Pace) {
  const { sheet, styles, strings, is1904 } = parts;
  // The library would take a sheet that stops short for a whole one.
  if (!/sheet>\s*$/.test(String.fromCharCode(...sheet.subarray(-100))))
    throw new Error('The sheet is cut short');
  const encoder = new TextEncoder();
  const rows: Uint8Array[] = [];
  const merges: [from: string, to: string][] = [];
  const inline = (_: string, attributes: string, index: string) => {
    const markup = strings[Number(index)] ?? '';
    // One long string used in every cell would otherwise fill the memory.
    if (markup.length > 200) grow(markup.length);
    return ` t="inlineStr"${attributes}><is>${markup}</is>`;
  };
  const gather = (xml: string) => {
    rows.push(encoder.encode(xml.replace(SHARED_CELL, inline)));
    if (xml.includes('mergeCell '))
      for (const [, from, to] of xml.matchAll(MERGE)) merges.push([from!, to!]);
  };
  await eachSlice(sheet, 'row', gather, (share) => pace(share * 0.2));

  const part = (name: string, xml: string) => stored(name, [encoder.encode(xml)]);
  const links = (...targets: [type: string, target: string][]) =>
    `<Relationships>${targets.map(([type, target]) => `<Relationship Id="${type}" Type="${OFFICE}/${type}" Target="${target}"/>`).join('')}</Relationships>`;
  const chunks = [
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
    styles ? stored('xl/styles.xml', [styles]) : part('xl/styles.xml', '<styleSheet/>'),
    stored('xl/worksheets/sheet1.xml', rows),
  ].flat();
  let sent = 0;
  const stream = new ReadableStream<Uint8Array>({
    async pull(controller) {
      await pace(0.2 + (0.8 * sent) / chunks.length);
      if (sent < chunks.length) controller.enqueue(chunks[sent++]!);
      else controller.close();
    },
  });
  return { stream, merges };
}
