import type { Paise } from '@/types/policy-types';
import type { AmountStyle } from '@/types/table-types';
import { Problem } from './problem';

/** ₹100 crore, which keeps every product and sum of amounts an exact integer. */
const LARGEST: Paise = 100_00_00_000_00;

const NOT_AN_AMOUNT = new Problem('is not an amount');
const PLAIN = /^\d{1,9}(?:\.\d\d?)?$/;
const GROUPED = /^\d{1,3}(?:[, '’]\d{2,3})*[, '’]\d{3}(?:\.\d+)?$/;
const DECIMAL_COMMA = /^(?:\d+|\d{1,3}(?:[. ]\d{2,3})+),\d\d?$/;
const DOT_GROUPED = /^[1-9]\d{0,2}(?:\.\d{2,3})*\.\d{3}$/;
const UNIT = / ?(?:(l|lacs?|lakhs?)|cr|crores?)\.?$/i;

const withoutCurrency = (text: string) =>
  text.replace(/^(?:₹|rs\.?|inr|रु\.?) ?| ?(?:₹|rs\.?|inr|\/[-=])$/gi, '');

export const hasDecimalComma = (text: string) => DECIMAL_COMMA.test(withoutCurrency(text));

function plainDigits(text: string, style: AmountStyle): string | Problem {
  if (GROUPED.test(text)) return text.replace(/[^\d.]/g, '');
  if (DECIMAL_COMMA.test(text)) {
    if (style !== 'decimalPoint') return text.replace(/[. ]/g, '').replace(',', '.');
    return new Problem('has a comma in an odd place: write paise after a full stop');
  }
  if (DOT_GROUPED.test(text)) {
    if (style === 'decimalComma') return text.replaceAll('.', '');
    return new Problem(
      'could be thousands or a decimal: write it without the full stop, or with two decimals'
    );
  }
  if (/^[\d.,]+e\+?\d+$/i.test(text))
    return new Problem('was shortened by a spreadsheet: format the column as a number');
  if (/^[-−(]|-$/.test(text) && /\d/.test(text)) return new Problem('is below zero');
  return /^\d+(?:\.\d*)?$/.test(text) ? text : NOT_AN_AMOUNT;
}

/** Rupees, however they are written, as paise. Zero is an amount. */
export function readAmount(cell: string, style: AmountStyle = 'decimalPoint'): Paise | Problem {
  if (PLAIN.test(cell)) return Math.round(Number(cell) * 100);
  const text = withoutCurrency(cell);
  const unit = UNIT.exec(text);
  const digits = plainDigits(text.slice(0, unit?.index), style);
  if (digits instanceof Problem) return digits;
  const exact = Number(digits) * 100 * (unit ? (unit[1] ? 1e5 : 1e7) : 1);
  if (exact > LARGEST) return new Problem('is more than ₹100 crore');
  // A spreadsheet's 17009.650000000001 is whole paise; 17009.655 is not.
  return Math.abs(exact - Math.round(exact)) < 0.001
    ? Math.round(exact)
    : new Problem('has more than two decimals');
}

const NEGATIVE = /^(?:(?:₹|rs\.?|inr) ?)?(?:[-−–]|\(-\)) ?(.+)$|^\((.+)\)$|^(.*\d) ?(?:-|dr\.?)$/i;

/** As `readAmount`, but it may be below zero: -172.50, (172.50) or 172.50-. */
export function readSignedAmount(cell: string, style?: AmountStyle): Paise | Problem {
  const negative = NEGATIVE.exec(cell);
  if (!negative) return readAmount(cell, style);
  const size = readAmount(negative[1] ?? negative[2] ?? negative[3]!, style);
  return size instanceof Problem ? size : 0 - size;
}
