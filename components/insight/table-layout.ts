import { isMoney } from '@/rules/insight/measures';
import { formatInUnit, unitFor } from '@/rules/insight/wording';
import { COLUMNS, type Column, type InsightTable } from '@/types/insight-types';
import { formatCount } from '@/utils/format';

// The header, the rows and the totals scroll apart, so their widths are worked out, not measured.

const MONTH_WIDTH = 74;
const ROW_HEIGHT = 44;
const PADDING = 8;
const DIGIT_WIDTH = 8.6;
const MARK_WIDTH = 4;
const COLUMNS_IN_VIEW = 4;

/** The longest word of each heading, which may reach into the padding of the column before it. */
const HEADING_WIDTHS: Record<Column, number> = {
  newPolicies: 52,
  sumAssured: 52,
  renewals: 58,
  renewalPremium: 56,
  firstYearPremium: 63,
  commission: 73,
  unpaidRenewals: 55,
  unpaidRenewalPremium: 55,
};

export interface ColumnLayout {
  column: Column;
  unit: string;
  width: number;
  format(value: number): string;
}

export type TableLayout = ReturnType<typeof layOutTable>;

const widthOf = (columns: ColumnLayout[]) => columns.reduce((sum, { width }) => sum + width, 0);

function stretched(columns: ColumnLayout[], room: number) {
  const spare = Math.max(0, room - widthOf(columns)) / columns.length;
  return columns.map((layout) => ({ ...layout, width: layout.width + spare }));
}

/** Four columns a page, or fewer where long figures or large text would be cut at the edge. */
function paged(columns: ColumnLayout[], room: number) {
  const pages: ColumnLayout[][] = [];
  for (const column of columns) {
    const page = pages.at(-1);
    if (page && page.length < COLUMNS_IN_VIEW && widthOf(page) + column.width <= room)
      page.push(column);
    else pages.push([column]);
  }
  return pages;
}

/** Four columns fill a phone and four more are a swipe away. A total is its column's widest figure. */
export function layOutTable(
  { totals, months }: InsightTable,
  screenWidth: number,
  fontScale: number
) {
  const scale = Math.max(1, fontScale);
  const columns = COLUMNS.map((column): ColumnLayout => {
    const unit = isMoney(column) ? unitFor(totals[column], totals[column] / months.length) : null;
    const format = (value: number) => (unit ? formatInUnit(value, unit) : formatCount(value));
    const widest = format(totals[column]);
    const digits = widest.replace(/\D/g, '').length;
    const figureWidth = digits * DIGIT_WIDTH + (widest.length - digits) * MARK_WIDTH;
    const width = Math.ceil(
      Math.max(HEADING_WIDTHS[column] * scale, figureWidth * scale + PADDING)
    );
    return { column, unit: unit?.name ?? '', width, format };
  });
  const monthWidth = Math.ceil(MONTH_WIDTH * scale);
  const room = screenWidth - monthWidth;
  const pages = widthOf(columns) <= room ? [columns] : paged(columns, room);
  return {
    columns: pages.flatMap((page) => stretched(page, room)),
    monthWidth,
    rowHeight: Math.ceil(ROW_HEIGHT * scale),
    /** The offsets at which only whole columns are in view. */
    pageStarts: pages.map((_, index) => index * room),
  };
}
