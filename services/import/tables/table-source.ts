import { IMPORT_LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/types/file-types';
import type { OpenedFile, Table } from '@/types/table-types';
import { sourceOf } from '@/utils/byte-source';
import { AgentError } from '@/utils/errors';
import type { Pace } from '@/utils/pacing';
import { isZip, openZip, type Zip } from '@/utils/zip';
import { csvTable } from './csv';
import { isPdf, pdfTable } from './pdf';
import { naming, pastLimit, tooLarge, tooManyTogether } from './refusals';
import { isXls, isXlsx, xlsTables, xlsxTables } from './workbook';

const TABLE_ENTRY = /\.(?:csv|tsv|txt|xls[xm]?|pdf|zip)$/i;
/** What macOS and an open workbook leave beside files. */
const LITTER = /(?:^|\/)(?:__MACOSX\/|\._|~\$)/;
/** A workbook has parts for its pictures and notes too. */
const WORKBOOK_PARTS = 5000;
const OTHER_DOCUMENT =
  'This is an office document, but not an Excel workbook. Save its table as .xlsx or CSV UTF-8, and import that.';

/** Gives each piece of some work its part of the progress, by size. */
async function inTurn<Item>(
  items: Item[],
  sizeOf: (item: Item) => number,
  pace: Pace,
  work: (item: Item, pace: Pace) => Promise<unknown>
) {
  const total = items.reduce((sum, item) => sum + sizeOf(item), 0) || 1;
  let done = 0;
  for (const item of items) {
    await work(item, (share) => pace((done + share * sizeOf(item)) / total));
    await pace((done += sizeOf(item)) / total);
  }
}

/** Opens one picked file. Its format is told by its content, because names are lost in sharing. */
class Opener {
  readonly documents: Table[][] = [];
  private unpacked = 0;

  private readonly grow = (bytes: number) => {
    if ((this.unpacked += bytes) > IMPORT_LIMITS.unpackedBytes)
      throw tooLarge('The file unpacks to', IMPORT_LIMITS.unpackedBytes);
  };

  async open(name: string, bytes: Uint8Array, pace: Pace, depth = 0) {
    const zip = await naming(name, async () => {
      const zip = isZip(bytes) ? await this.unpack(bytes, pace) : undefined;
      if (!zip) this.documents.push(await this.tablesOf(name, bytes, pace));
      else if (isXlsx(zip)) this.documents.push(await xlsxTables(name, zip, this.grow, pace));
      else if (zip.sizes.has('[Content_Types].xml') || zip.sizes.has('mimetype'))
        throw new AgentError(OTHER_DOCUMENT);
      else if (zip.sizes.size > IMPORT_LIMITS.zipEntries)
        throw pastLimit(IMPORT_LIMITS.zipEntries, 'entries');
      else if (depth >= IMPORT_LIMITS.zipDepth)
        throw pastLimit(IMPORT_LIMITS.zipDepth, 'zips inside one another');
      else return zip;
      return undefined;
    });
    if (!zip) return;
    const entries = [...zip.sizes.keys()].filter(
      (entry) => TABLE_ENTRY.test(entry) && !LITTER.test(entry)
    );
    await inTurn(
      entries.sort(),
      (entry) => zip.sizes.get(entry)!,
      pace,
      async (entry, pace) => {
        const content = await naming(name, () => zip.read(entry, () => pace(0)));
        await this.open(depth > 0 ? `${name}/${entry}` : entry, content, pace, depth + 1);
      }
    );
  }

  private async unpack(bytes: Uint8Array, pace: Pace): Promise<Zip> {
    const limits = { entries: WORKBOOK_PARTS, unpackedBytes: IMPORT_LIMITS.unpackedBytes };
    const zip = await openZip(sourceOf(bytes), limits, pace);
    zip.sizes.forEach(this.grow);
    return zip;
  }

  private async tablesOf(name: string, bytes: Uint8Array, pace: Pace) {
    if (isPdf(bytes)) return [await pdfTable(name, bytes, pace)];
    return isXls(bytes) ? xlsTables(name, bytes, pace) : [await csvTable(name, bytes, pace)];
  }
}

/** Refuses too many rows before any of them is checked or kept. */
async function checkRowLimit(tables: Table[], pace: Pace) {
  if (tables.reduce((sum, { rowCount }) => sum + rowCount, 0) <= IMPORT_LIMITS.rows) return;
  let count = 0;
  for (const table of tables) {
    await naming(table.file, async () => {
      // One of each table's rows is its headings.
      count--;
      for (const { rows } of table.batches()) {
        count += rows.filter((row) => row.some(Boolean)).length;
        if (count > IMPORT_LIMITS.rows) {
          throw table.file === tables[0]!.file
            ? pastLimit(IMPORT_LIMITS.rows, 'rows')
            : tooManyTogether();
        }
        await pace(1);
      }
    });
  }
}

/** Picked files as tables of cells. Nothing that reads those needs to know their format. */
export async function openFiles(files: PickedFile[], pace: Pace): Promise<OpenedFile[]> {
  for (const { name, size } of files) {
    await naming(name, () => {
      if (size > IMPORT_LIMITS.fileBytes) throw tooLarge('The file has', IMPORT_LIMITS.fileBytes);
    });
  }
  const opened: OpenedFile[] = [];
  await inTurn(
    files,
    ({ size }) => size,
    pace,
    async (file, pace) => {
      const { name } = file;
      const opener = new Opener();
      await opener.open(name, await file.read(), pace);
      opened.push({ name, documents: opener.documents });
    }
  );
  await checkRowLimit(
    opened.flatMap(({ documents }) => documents.flat()),
    pace
  );
  return opened;
}
