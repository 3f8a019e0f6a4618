import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { IMPORT_LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/types/file-types';
import { AgentError } from '@/utils/errors';
import type { Pace } from '@/utils/pacing';
import { isZip, unzip } from '@/utils/zip';

export interface CsvText {
  /** Null unless it came from a zip. */
  name: string | null;
  /** Every line ends in \n. */
  text: string;
}

const SAVE_AS = 'Open it in your spreadsheet app, choose Save As, CSV UTF-8, and import that file.';
const WORKBOOK = `This is an Excel workbook or another office document, not a CSV file. ${SAVE_AS}`;

const NOT_CSV: [start: RegExp, message: string][] = [
  [
    /^\s*%PDF/,
    'This is a PDF, which cannot be imported. Download the list from the portal as CSV, or convert it to CSV first.',
  ],
  [/^[^]{0,8}\x11[^]{0,4}\x1a/, WORKBOOK],
  [
    /^\s*<(?:[!?]|html|table)/i,
    `This is a web page or an Excel export, not a CSV file. ${SAVE_AS}`,
  ],
  [/\0/, `This file is damaged, or is not CSV text. ${SAVE_AS}`],
];

/** Bytes as CSV text, or a refusal that names what they are instead. */
export function csvText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, 'utf-8');
  const refusal = NOT_CSV.find(([start]) => start.test(text.slice(0, 1000)));
  if (refusal) throw new AgentError(refusal[1]);
  return text.replace(/\r\n?/g, '\n');
}

export async function readCsvTexts(file: PickedFile, pace: Pace): Promise<CsvText[]> {
  if (file.size > IMPORT_LIMITS.fileBytes) {
    throw new AgentError(
      `The file is larger than ${IMPORT_LIMITS.fileBytes / 2 ** 20} MB, which is the limit. Split it and import each part.`
    );
  }
  const bytes = await file.read();
  if (!isZip(bytes)) return [{ name: null, text: csvText(bytes) }];

  const entries = await unzip(bytes, IMPORT_LIMITS.zip, pace);
  if (entries.has('[Content_Types].xml') || entries.has('mimetype')) throw new AgentError(WORKBOOK);
  const names = [...entries.keys()].filter(
    (name) => /\.csv$/i.test(name) && !/(?:^|\/)(?:__MACOSX\/|\._)/.test(name)
  );
  if (names.length === 0)
    throw new AgentError(
      'The zip holds no CSV file. Download the policy list from the portal as CSV.'
    );
  return names.sort().map((name) => ({ name, text: csvText(entries.get(name)!) }));
}
