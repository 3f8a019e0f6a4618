import { Problem } from './problem';

const INDIAN_MOBILE = /^(?:\+91|0{0,2}91)?0?([6-9]\d{9})$/;

/** A mobile number in international form. Of several in one cell, the first usable one. */
export function readPhone(cell: string): string | Problem {
  if (/^[6-9]\d{9}$/.test(cell)) return `+91${cell}`;
  for (const part of cell.split(/[,;/\n]/)) {
    const digits = part.replace(/^(\d{10,12})\.0+$/, '$1').replace(/[\s().–-]/g, '');
    const indian = INDIAN_MOBILE.exec(digits);
    if (indian) return `+91${indian[1]}`;
    if (/^\+(?!91|0)\d{8,15}$/.test(digits)) return digits;
  }
  return new Problem(
    /\de\+?\d/i.test(cell) ? 'was shortened by a spreadsheet' : 'is not a ten-digit mobile number'
  );
}

export const readEmail = (cell: string): string | Problem =>
  cell.length <= 254 && /^[\w.%+'-]+@[a-z\d-]+(?:\.[a-z\d-]+)+$/i.test(cell)
    ? cell
    : new Problem('is not an email address');
