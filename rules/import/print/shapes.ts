import type { Field } from '@/types/import-types';
import { readPaying } from '../cells/codes';
import { Problem } from '../cells/problem';
import { remembering } from '../cells/remembering';
import { meaningOf, type StatementColumn } from '../headings';

// What a value looks like, as bits, since 814 can be a plan, a count or an amount.
export const POLICY_NO = 1;
export const DATE = 2;
const COUNT = 4;
export const AMOUNT = 8;
const PLAN = 16;
const PHONE = 32;
export const MODE = 64;
const FLAG = 128;
export const WORDS = 256;
const EMAIL = 512;
export const ANY = 1023;

/** Tested on a value whose digits are all written as 9, so that a whole list has few to test. */
const SHAPES: [RegExp, number][] = [
  [/^(?:9{9}|999[ -]999[ -]999)$/, POLICY_NO],
  [
    /^(?:[9*xX]{1,4}[-/.][9*xX]{1,2}[-/.][9*xX]{2,4}|99?[-/.]9{4}|9{4}-99|(?:99?[-/ ])?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[-/, ]+9{2,4})$|^fully paid$/i,
    DATE,
  ],
  [/^9{1,6}\.?$/, COUNT],
  [/^(?:₹|rs\.?|inr)? ?(?:[-−(]|\(-\))? ?9[9,]{0,12}(?:\.9+)?(?:[-)]|\/-)?$/i, AMOUNT],
  [/^9{1,4}(?: ?[-/–] ?9{1,3}){0,2}$/, PLAN],
  [/^(?:\+?99[ -]?|9)?9{5}[ -]?9{5}$|^[9*xX]{10}$/, PHONE],
  [/^(?:FY|ST|LP|MT)(?:[,/ ]?(?:LP|MT))?$/, FLAG],
  [/@/, EMAIL],
  [/^[^9]*[^ -@][^9]*$|^[&.]$/, WORDS],
  [/^(?:-+|NA|N\/A|nil)$/i, ANY],
];

const shapeOfPattern = remembering((pattern) => {
  const shape = SHAPES.reduce((bits, [test, bit]) => (test.test(pattern) ? bits | bit : bits), 0);
  if (shape === (FLAG | WORDS)) return FLAG;
  if (shape === ANY || !(shape & WORDS) || readPaying(pattern) instanceof Problem) return shape;
  // An initial can be M or Y, but nobody is called Qly.
  return pattern.length > 2 ? MODE : shape | MODE;
});

const OTHER_DIGITS = /[0-8]/g;

export const shapeOf = (text: string) =>
  text.length > 40 ? WORDS : shapeOfPattern(text.replace(OTHER_DIGITS, '9'));

const EXPECTED: Partial<Record<Field | StatementColumn, number>> = {
  policyNo: POLICY_NO,
  holderName: WORDS,
  dob: DATE,
  phone: PHONE,
  email: EMAIL,
  planNo: PLAN,
  term: COUNT,
  ppt: COUNT,
  mode: MODE,
  sumAssured: AMOUNT,
  installmentPremium: AMOUNT,
  doc: DATE,
  fup: DATE,
  maturityDate: DATE,
  statedStatus: WORDS | DATE,
  serial: COUNT,
  flag: FLAG,
  dueCount: COUNT,
  tax: AMOUNT,
  totalPremium: AMOUNT,
  estimatedCommission: AMOUNT,

  paidOn: DATE,
  commission: AMOUNT,
};
/** A name that wraps can leave the main line of its row empty. */
const OFTEN_EMPTY =
  'holderName dob phone email ppt sumAssured maturityDate statedStatus flag tax'.split(' ');

/** What the values under a heading look like, and whether every row has one. */
export function expectationOf(heading: string) {
  const meaning = meaningOf(heading);
  const shape = (meaning && meaning !== 'other' && EXPECTED[meaning]) || ANY;
  return { shape, isNeeded: shape !== ANY && !OFTEN_EMPTY.includes(meaning!) };
}
