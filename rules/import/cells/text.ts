import { unguardCell } from '@/utils/csv';
import { Problem } from './problem';

const UNTIDY = /[^!-~ ]|^[ '=]| $| {2}/;
const INVISIBLE =
  /[\0-\x08\x0b-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\u061c\u0080-\u009f\ufeff]/g;
/** Every Indian script keeps its ten digits at the same place in its block of 128 characters. */
const INDIAN_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const NO_VALUE =
  /^(?:-+|[–—]|[\d/.+ -]*(?:\*\*|xx)[\dx*/.+ -]*|#?n\.?\/?a\.?|null|nil|none|nan|not available|0+[-/.]0+[-/.]0+)$/i;

/** Takes off stray spaces, invisible marks and the wrappers that spreadsheets put around text. */
export function tidyCell(cell: string): string {
  if (!UNTIDY.test(cell)) return cell;
  const spaced = cell
    .replace(INVISIBLE, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  const text = unguardCell(spaced.replace(/^="(.*)"$/, '$1').replace(/^'(?=\d)/, ''));
  const inLatin = text.replace(INDIAN_DIGIT, (digit) => String((digit.charCodeAt(0) % 128) - 0x66));
  return /^[ -@₹]*$/.test(inLatin) ? inLatin : text;
}

/** Whether a tidy cell is blank, or is masked (14/09/****), or holds a way of writing "nothing". */
export const isBlank = (cell: string) => cell === '' || (cell.length < 30 && NO_VALUE.test(cell));

/** Lower-case letters and digits only, for matching words however they are punctuated. */
export const wordKey = (text: string) => text.toLowerCase().replace(/[^a-z0-9\u0900-\u0dff]/g, '');

const DITTO =
  /^(?:[-–—" ]*(?:do|ditto)[-–—." ]*|[-– ]*(?:["“”„〃]{1,2}|''|, ?,)[-– ]*|(?:same )?as above)$/i;

/** Whether a tidy cell says "the same as above". */
export const isDitto = (cell: string) => cell.length < 14 && DITTO.test(cell);

/** Printable ASCII, but for the space and the "',=Dd that an untidy cell or a ditto needs. */
const ORDINARY = '[!#-&(-+\\--<>-CE-ce-~]*';
/** Where those are harmless, with cells parted by |, and the letters of Indian scripts. */
const HARMLESS = [
  '(?<=[^|]) (?![| ]|$|[aA][bB][oO][vV])',
  '[dD](?![oO]\\b|[iI][tT][tT])',
  "\\b[',]",
  `(?!${INDIAN_DIGIT.source})[\u0900-\u0dff]`,
];
const PLAIN_ROW = new RegExp(`^${ORDINARY}(?:(?:${HARMLESS.join('|')})${ORDINARY})*$`);
const LONGEST_PLAIN_ROW = 2000;

/**
 * Whether a row surely needs no tidying and has no ditto, as most do not. On Hermes, one pattern
 * over the row takes a sixth of the time of those tests of each cell.
 */
export function isPlainRow(row: string[]) {
  const joined = row.join('|');
  return joined.length < LONGEST_PLAIN_ROW && PLAIN_ROW.test(joined);
}

export const SAVE_AS_UTF8 = 'save the file as CSV UTF-8';

export function readName(text: string): string | Problem {
  // Excel's plain CSV writes a question mark for each letter of an Indian script.
  if (text.includes('??')) return new Problem(`has lost its letters: ${SAVE_AS_UTF8}`);
  if (text.length === 4 && /same|self/i.test(text)) return new Problem('is not a name');
  if (text.length > 120) return new Problem('is longer than 120 characters');
  return text.includes('\n') ? text.replace(/\s+/g, ' ') : text;
}
