import { knownFigure } from '@/rules/insight/wording';
import { loadInsight } from '@/services/insight/table-service';
import { MEASURES } from '@/types/insight-types';
import type { Day, DayRange } from '@/types/policy-types';
import { toIsoDay } from '@/utils/days';

export async function inspectMonths(range: DayRange, today: Day) {
  const { months } = await loadInsight(range, {}, today);
  return months.map((row) => ({
    month: toIsoDay(row.range.from).slice(0, 7),
    ...Object.fromEntries(MEASURES.map((measure) => [measure, knownFigure(measure, row)])),
  }));
}
