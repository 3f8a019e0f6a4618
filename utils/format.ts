import type { Day, Month, Paise } from '@/types/policy-types';
import { dateOf, fromDate, monthOf, yearOf } from './days';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' '
  );

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** 12,34,567. Written out because Intl's Indian grouping cannot be relied on across phones. */
export const formatCount = (value: number) =>
  String(value).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');

/** 1234567.00, for spreadsheets and form fields. */
export const formatDecimal = (amount: Paise) =>
  `${Math.floor(amount / 100)}.${twoDigits(amount % 100)}`;

/** ₹12,34,567.00 */
export function formatMoney(amount: Paise, symbol = '₹'): string {
  const size = Math.abs(amount);
  return `${amount < 0 ? '-' : ''}${symbol}${formatCount(Math.floor(size / 100))}.${twoDigits(size % 100)}`;
}

/** Jan 2027 */
export const formatMonth = (month: Month) =>
  `${MONTH_NAMES[month % 12]!.slice(0, 3)} ${Math.floor(month / 12)}`;

/** 06 Jan 2027 */
export const formatDay = (day: Day) => `${twoDigits(dateOf(day))} ${formatMonth(monthOf(day))}`;

/** 06/01/2027, for spreadsheets and form fields. */
export const formatTypedDay = (day: Day) =>
  `${twoDigits(dateOf(day))}/${twoDigits((monthOf(day) % 12) + 1)}/${yearOf(day)}`;

/** 06 Jan 2027, 09:30 on the phone's clock. */
export function formatMoment(milliseconds: number): string {
  const date = new Date(milliseconds);
  return `${formatDay(fromDate(date))}, ${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** 90000 12345 for an Indian number; others keep their country code. */
export const formatPhone = (phone: string) => phone.replace(/^\+91(\d{5})(\d{5})$/, '$1 $2');

export const formatCounted = (count: number, one: string, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;
