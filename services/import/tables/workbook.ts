import { IMPORT_LIMITS } from '@/constants/limits';
import type { Table } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import type { Pace } from '@/utils/pacing';
import type { Zip } from '@/utils/zip';
import { tableOf } from './kept-rows';
import { blaming, pastLimit } from './refusals';
import { SheetRows } from './sheet-rows';
import { readSheet, sharedStringsOf } from './xlsx-stream';

const DAMAGED =
  'The workbook is damaged or incomplete. Open it in your spreadsheet app and save it again as .xlsx.';
const LOCKED = 'The workbook needs a password. Open it, remove the password, and save it again.';
const BOOK = 'xl/workbook.xml';

const loadLibrary = () => import('./workbook-library');

export const isXlsx = (zip: Zip) => zip.sizes.has(BOOK);

/** The container of old Office files, and of new ones that have a password. */
export const isXls = (bytes: Uint8Array) =>
  [0xd0, 0xcf, 0x11, 0xe0].every((byte, at) => bytes[at] === byte);

function checkSheets({ length }: unknown[]) {
  if (length > IMPORT_LIMITS.sheets) throw pastLimit(IMPORT_LIMITS.sheets, 'sheets');
}

function tablesOf(
  file: string,
  sheets: { name: string; rows: string[][] }[],
  countsFrom1904: boolean
) {
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  return filled.map(({ name, rows }) =>
    tableOf(file, filled.length > 1 ? name : null, rows, { countsFrom1904 })
  );
}

export async function xlsxTables(
  file: string,
  zip: Zip,
  grow: (bytes: number) => void,
  pace: Pace
): Promise<Table[]> {
  const library = await loadLibrary();
  const still: Pace = () => pace(0);
  const textOf = async (name: string) => new TextDecoder().decode(await zip.read(name, still));
  const elements = (xml: string, rowTag: string) =>
    library.readXml<Record<string, string>>(xml, { rowTag, stripNamespaces: true, attrPrefix: '' })
      .data;

  return blaming(
    () => DAMAGED,
    async () => {
      const book = await textOf(BOOK);
      const listed = elements(book, 'sheet');
      checkSheets(listed);
      const links = elements(await textOf('xl/_rels/workbook.xml.rels'), 'Relationship');
      const read = (link: Record<string, string> | undefined, pace: Pace) =>
        link && zip.read(link.Target!.replace(/^(?:\/xl\/|\.\/)?/, 'xl/'), pace);
      const linked = (type: string) => links.find(({ Type }) => Type?.endsWith(`/${type}`));
      const styles = await read(linked('styles'), still);
      const strings = await sharedStringsOf(
        (await read(linked('sharedStrings'), still)) ?? new Uint8Array(),
        still
      );
      const is1904 = /date1904=["'](?:1|true)/.test(book);

      const sheets = [];
      for (const [index, { name, ...attributes }] of listed.entries()) {
        const id = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
        const paceSheet =
          (from: number, to: number): Pace =>
          (share) =>
            pace((index + from + share * (to - from)) / listed.length);
        const sheet = await read(
          links.find(({ Id }) => Id === id),
          paceSheet(0, 0.2)
        );
        if (!sheet) throw new AgentError(DAMAGED);
        const parts = { sheet, styles, strings, is1904 };
        const rows = await readSheet(library, parts, grow, paceSheet(0.2, 1));
        sheets.push({ name: String(name), rows });
      }
      return tablesOf(file, sheets, is1904);
    }
  );
}

const isAt = (bytes: Uint8Array, at: number, text: string) =>
  [...text].every((char, index) => bytes[at + index] === char.charCodeAt(0));

/** An encrypted package among the container's names, or a password record after a workbook's first. */
function hasPassword(bytes: Uint8Array) {
  for (let at = 512; at < bytes.length; at += 64) {
    if (bytes[at] === 0x45 && isAt(bytes, at, [...'EncryptedPackage'].join('\0'))) return true;
    if (
      bytes[at] === 9 &&
      isAt(bytes, at, '\x09\x08\x10\0') &&
      (isAt(bytes, at + 20, '/\0') || isAt(bytes, at + 20, '\x86\0\0\0/\0'))
    )
      return true;
  }
  return false;
}

/** The library does not say. The record that does comes before any cell. */
function isFrom1904(bytes: Uint8Array) {
  const at = bytes.findIndex((byte, at) => byte === 0x22 && isAt(bytes, at, '"\0\x02\0'));
  return at >= 0 && bytes[at + 4] === 1;
}

export async function xlsTables(file: string, bytes: Uint8Array, pace: Pace): Promise<Table[]> {
  if (hasPassword(bytes)) throw new AgentError(LOCKED);
  const { readXls } = await loadLibrary();
  const workbook = await blaming(
    () => DAMAGED,
    () => readXls(bytes)
  );
  checkSheets(workbook.sheets);
  const sheets = [];
  for (const { name, rows: values, merges } of workbook.sheets) {
    const rows = new SheetRows();
    for (let index = 0; index < values.length; index++) {
      rows.add(index, values[index] ?? []);
      if (index % 300 === 0)
        await pace((sheets.length + index / values.length) / workbook.sheets.length);
    }
    sheets.push({ name, rows: rows.finish(merges) });
  }
  return tablesOf(file, sheets, isFrom1904(bytes));
}
