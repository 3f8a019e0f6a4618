import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Parser, type ParseResult } from 'papaparse';
import { IMPORT_LIMITS } from '@/constants/limits';
import { findStart } from '@/rules/import/row-scan';
import type { RowBatch, Table } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import type { Pace } from '@/utils/pacing';
import { cellTooLong, pastLimit } from './refusals';

const DELIMITERS = [',', ';', '\t', '|'];
/** No longer than a cell may be, so that only a row which outgrows its slice needs measuring. */
const SLICE_LENGTH = IMPORT_LIMITS.cellLength;
const LONGEST_ROW = 8 * SLICE_LENGTH;
const OPENING = { length: 64 * 1024, rows: 200 };
/** With the rest of a line from the part before, a part is usually one slice. */
const DECODED_AT_ONCE = 30 * 1024;

const SAVE_AS =
  'Open it in your spreadsheet app, save it as an Excel workbook or CSV UTF-8, and import that.';
const NOT_CSV: [start: RegExp, message: string][] = [
  [/^\s*<(?:[!?]|html|table)/i, `This is a web page, whatever its name says. ${SAVE_AS}`],
  [
    /^(?:\uFFFD{3}|\uFFFDPNG)/,
    'This is a photo or picture, which has no text to read. Download the PDF from the portal.',
  ],
  [/\0/, `This file is damaged, or is not CSV text, a workbook or a PDF. ${SAVE_AS}`],
];

// papaparse's own guesses are slow on Hermes and go wrong under a title row.
const parse = (
  text: string,
  delimiter: string,
  hasMore: boolean,
  preview = 0
): ParseResult<string[]> =>
  new Parser({ delimiter, newline: '\n', preview }).parse(text, 0, hasMore);

/**
 * Quotes each cell whose quotation marks were typed as part of it: "Raju" Kumar, or a ditto. Left as
 * they are, they would swallow the rows below.
 */
function quoteStrays(text: string, delimiter: string) {
  const end = `[${delimiter}\\n]`;
  const dittos = `"${end}(?:[^"]*${end})?"`;
  const cell = new RegExp(
    `(?<=^|${end})(?:(?!${dittos})"[^"]*(?:""[^"]*)*" *(?=${end}|$)|("[^${delimiter}\\n]*))`,
    'g'
  );
  return text.replace(cell, (whole, stray?: string) =>
    stray ? `"${stray.replaceAll('"', '""')}"` : whole
  );
}

/** Two dittos read as one quoted cell, which then begins and ends with a delimiter or line end. */
function hasJoinedDittos(slice: string, rows: string[][], delimiter: string, lastWidth: number) {
  if (!slice.includes('"')) return false;
  if (!slice.includes(`${delimiter}"${delimiter}`) && !slice.includes(`${delimiter}"\n`))
    return false;
  const width = Math.max(lastWidth, ...rows.slice(0, OPENING.rows).map((row) => row.length));
  const isEnd = (mark?: string) => mark === delimiter || mark === '\n';
  return rows.some((row) =>
    row.some(
      (cell) =>
        isEnd(cell[0]) &&
        isEnd(cell.at(-1)) &&
        cell.includes(delimiter) &&
        (row.length < width || cell.includes('\n'))
    )
  );
}

/** Parses a slice at a time, so that memory stays bounded and the screen can draw in between. */
function* rowBatches(parts: readonly string[], delimiter: string): Generator<RowBatch> {
  let [text, taken, hasQuotedStrays, lastWidth] = ['', 0, false, 0];
  for (
    let start = 0, firstRow = 1, length = SLICE_LENGTH;
    start < text.length || taken < parts.length;
  ) {
    const isLastSlice = start + length >= text.length;
    const hasMore = !isLastSlice || taken < parts.length;
    const slice = text.slice(start, start + length);
    const { data: rows, errors, meta } = parse(slice, delimiter, hasMore);
    const isStuck = rows.length === 0;
    if (isStuck && isLastSlice && hasMore) {
      [text, start] = [text.slice(start) + parts[taken++], 0];
      continue;
    }
    if (isStuck && length < LONGEST_ROW) {
      length = LONGEST_ROW;
      continue;
    }
    const hasStray =
      isStuck ||
      errors.some(({ row = 0 }) => row < rows.length) ||
      hasJoinedDittos(slice, rows, delimiter, lastWidth);
    if (hasStray && !hasQuotedStrays) {
      const rest = [text.slice(start), ...parts.slice(taken)].join('');
      [text, start, taken, hasQuotedStrays] = [quoteStrays(rest, delimiter), 0, parts.length, true];
      continue;
    }
    if (isStuck) throw cellTooLong(firstRow);
    if (length > SLICE_LENGTH) {
      const long = rows.findIndex((row) =>
        row.some((cell) => cell.length > IMPORT_LIMITS.cellLength)
      );
      if (long >= 0) throw cellTooLong(firstRow + long);
    }
    start = hasMore ? start + meta.cursor : text.length;
    yield { firstRow, rows };
    firstRow += rows.length;
    lastWidth = rows.at(-1)!.length;
    length = SLICE_LENGTH;
  }
}

/** The one under which a row of known headings shows, or else the one that parts the most rows. */
function findDelimiter(parts: readonly string[]) {
  let opening = '';
  for (const part of parts)
    if (opening.length < OPENING.length) opening += part.slice(0, OPENING.length - opening.length);
  const scored = DELIMITERS.filter((delimiter) => opening.includes(delimiter)).map((delimiter) => {
    const rows = parse(opening, delimiter, false, OPENING.rows).data;
    return {
      delimiter,
      score: findStart(rows).score,
      parted: rows.filter((row) => row.length > 1).length,
    };
  });
  return scored.sort((a, b) => b.score - a.score || b.parted - a.parted)[0]?.delimiter ?? ',';
}

function countLineEnds(text: string) {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/**
 * The file's text with plain line ends, decoded a part at a time so that the screen can draw. It stays
 * in parts that end with a line, because joining them would hold it twice.
 */
async function readText(bytes: Uint8Array, pace: Pace) {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
  const parts: string[] = [];
  let [lines, endsInReturn, openLine] = [1, false, ''];
  for (let start = 0; start < bytes.length; start += DECODED_AT_ONCE) {
    const end = start + DECODED_AT_ONCE;
    const decoded = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    const refusal = start === 0 && NOT_CSV.find(([mark]) => mark.test(decoded.slice(0, 1000)));
    if (refusal) throw new AgentError(refusal[1]);
    const rest = endsInReturn && decoded.startsWith('\n') ? decoded.slice(1) : decoded;
    const part = rest.includes('\r') ? rest.replace(/\r\n?/g, '\n') : rest;
    endsInReturn = decoded.endsWith('\r');
    if ((lines += countLineEnds(part)) > IMPORT_LIMITS.lines)
      throw pastLimit(IMPORT_LIMITS.lines, 'lines');
    const cut = part.lastIndexOf('\n') + 1;
    if (cut > 0) parts.push(openLine + part.slice(0, cut));
    openLine = cut > 0 ? part.slice(cut) : openLine + part;
    await pace(end / bytes.length);
  }
  if (openLine) parts.push(openLine);
  return { parts, lines };
}

export async function csvTable(file: string, bytes: Uint8Array, pace: Pace): Promise<Table> {
  const { parts, lines } = await readText(bytes, pace);
  const delimiter = findDelimiter(parts);
  return {
    file,
    sheet: null,
    rowCount: lines,
    delimiter,
    endsMidLine: !parts.at(-1)?.endsWith('\n'),
    isPrinted: false,
    countsFrom1904: false,
    batches: () => rowBatches(parts, delimiter),
  };
}
