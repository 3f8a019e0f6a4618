import { Problem } from './problem';

const BARE_MOBILE = /^[6-9]\d{9}$/;
const INDIAN_MOBILE = /^(?:\+91|0{0,2}91)?0?([6-9]\d{9})$/;

/** What people type to get past a form: one digit ten times, or the digits in order. */
const STAND_IN = /^(?:(\d)\1{9}|9876543210)$/;
const NO_NUMBER = new Problem('is a stand-in, not a real number');

/** A mobile number in international form. Of several in one cell, the first usable one. */
export function readPhone(cell: string): string | Problem {
  if (BARE_MOBILE.test(cell)) return STAND_IN.test(cell) ? NO_NUMBER : `+91${cell}`;
  for (const part of [...cell.split(/[,;:/|&\n]| or /), ...(cell.match(/\b\d{10}\b/g) ?? [])]) {
    const digits = part.replace(/^(\d{10,12})\.0+$/, '$1').replace(/[\s().–-]/g, '');
    const indian = INDIAN_MOBILE.exec(digits);
    if (indian && !STAND_IN.test(indian[1]!)) return `+91${indian[1]}`;
    if (/^\+(?!91|0)\d{8,15}$/.test(digits)) return digits;
  }
  return new Problem(
    /\de\+?\d/i.test(cell) ? 'was shortened by a spreadsheet' : 'is not a ten-digit mobile number'
  );
}

const EMAIL = /^[\w.%+'-]+@[A-Za-z\d-]+(?:\.[A-Za-z\d-]+)+$/;

export const readEmail = (cell: string): string | Problem =>
  cell.length <= 254 && EMAIL.test(cell) ? cell : new Problem('is not an email address');
