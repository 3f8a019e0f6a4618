import { IMPORT_LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/types/file-types';
import type { OpenedFile, Table } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import type { Pace } from '@/utils/pacing';
import { isZip, unzip } from '@/utils/zip';
import { csvTable } from './csv';
import { naming, pastLimit } from './refusals';

const MB = 2 ** 20;

async function openFile(file: PickedFile, pace: Pace): Promise<Table[][]> {
  const bytes = await naming(file.name, () => file.read());
  if (!isZip(bytes)) return [[await naming(file.name, () => csvTable(file.name, bytes))]];
  const entries = await naming(file.name, () => unzip(bytes, IMPORT_LIMITS.zip, pace));
  const names = [...entries.keys()].filter(
    (name) => /\.csv$/i.test(name) && !/(?:^|\/)(?:__MACOSX\/|\._)/.test(name)
  );
  const documents: Table[][] = [];
  for (const name of names.sort())
    documents.push([await naming(name, () => csvTable(name, entries.get(name)!))]);
  return documents;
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
        if (count > IMPORT_LIMITS.rows) throw pastLimit(IMPORT_LIMITS.rows, 'rows');
        await pace(1);
      }
    });
  }
}

/** Picked files as tables of cells. Nothing that reads those needs to know their format. */
export async function openFiles(files: PickedFile[], pace: Pace): Promise<OpenedFile[]> {
  const tooLarge = files.find(({ size }) => size > IMPORT_LIMITS.fileBytes);
  if (tooLarge) {
    throw new AgentError(
      `${tooLarge.name}: The file is larger than ${IMPORT_LIMITS.fileBytes / MB} MB, which is the limit. Split it and import each part.`
    );
  }
  const opened: OpenedFile[] = [];
  for (const [index, file] of files.entries()) {
    const documents = await openFile(file, (share) => pace((index + share) / files.length));
    opened.push({ name: file.name, documents });
    await pace((index + 1) / files.length);
  }
  await checkRowLimit(
    opened.flatMap(({ documents }) => documents.flat()),
    pace
  );
  return opened;
}
