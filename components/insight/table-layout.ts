import { isMoney } from '@/rules/insight/measures';
import { formatInUnit, unitFor } from '@/rules/insight/wording';
import { COLUMNS, type Column, type Figures } from '@/types/insight-types';
import { formatCount } from '@/utils/format';

// The header, the rows and the totals scroll apart, so their widths are worked out, not measured.

const MONTH_WIDTH = 76;
const ROW_HEIGHT = 44;
const PADDING = 8;
const DIGIT_WIDTH = 8.6;
const MARK_WIDTH = 4;
const COLUMNS_IN_VIEW = 4;

/** The longest word of each heading. */
const HEADING_WIDTHS: Record<Column, number> = {
  newPolicies: 46,
  sumAssured: 49,
  renewals: 58,
  renewalPremium: 56,
  firstYearPremium: 58,
  commission: 74,
  unpaidRenewals: 56,
  unpaidRenewalPremium: 56,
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

/** Four columns fill a phone and four more are a swipe away. A total is its column's widest figure. */
export function layOutTable(totals: Figures, screenWidth: number, fontScale: number) {
  const scale = Math.max(1, fontScale);
  const columns = COLUMNS.map((column): ColumnLayout => {
    const unit = isMoney(column) ? unitFor(totals[column]) : null;
    const format = (value: number) => (unit ? formatInUnit(value, unit) : formatCount(value));
    const widest = format(totals[column]);
    const digits = widest.replace(/\D/g, '').length;
    const figureWidth = digits * DIGIT_WIDTH + (widest.length - digits) * MARK_WIDTH;
    const width = Math.ceil(Math.max(HEADING_WIDTHS[column], figureWidth) * scale) + PADDING;
    return { column, unit: unit?.name ?? '', width, format };
  });
  const monthWidth = Math.ceil(MONTH_WIDTH * scale);
  const room = screenWidth - monthWidth;
  const fits = widthOf(columns) <= room;
  const groups = fits
    ? [columns]
    : [columns.slice(0, COLUMNS_IN_VIEW), columns.slice(COLUMNS_IN_VIEW)];
  const laidOut = groups.flatMap((group) => stretched(group, room));
  return {
    columns: laidOut,
    monthWidth,
    rowHeight: Math.ceil(ROW_HEIGHT * scale),
    /** Where the second four columns start, or null when all are in view. */
    moreAt: fits ? null : widthOf(laidOut.slice(0, COLUMNS_IN_VIEW)),
  };
}
