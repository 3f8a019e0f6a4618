import { MEASURE_LABELS } from '@/constants/insight-labels';
import { NOT_KNOWN } from '@/constants/labels';
import { useOpenFigure } from '@/hooks/useOpenFigure';
import { collectedPercent, persistency } from '@/rules/insight/comparison';
import {
  changeOf,
  formatCover,
  formatEstimated,
  formatFigure,
  formatShare,
  knownFigure,
} from '@/rules/insight/wording';
import type { ViewTable } from '@/services/insight/table-service';
import type { Measure } from '@/types/insight-types';
import type { DayRange } from '@/types/policy-types';
import { formatCount, formatCounted, formatMoney } from '@/utils/format';
import { FigureTile, HeroAmount, Tap, TileGrid } from '../kit';

interface Summary {
  label: string;
  value: string;
  note?: string;
  opens: [Measure, DayRange];
}

const totalOf = (measure: Measure, { total }: ViewTable, note?: string): Summary => ({
  label: MEASURE_LABELS[measure],
  value: formatFigure(measure, knownFigure(measure, total)),
  note,
  opens: [measure, total.range],
});

function growthOf(measure: Measure, table: ViewTable) {
  const change = changeOf(measure, table)?.change;
  return change ? `${change} on a year earlier` : undefined;
}

/** A view's one large figure, then its tiles. */
function summariesOf(table: ViewTable): Summary[] {
  const { figures, bills, range } = table.total;
  if (table.view === 'business') {
    const isSumUnknown = figures.withoutSumAssured > 0 && figures.sumAssured === 0;
    const sold = formatCounted(figures.newPolicies, 'new policy', 'new policies');
    return [
      totalOf('firstYearPremium', table, growthOf('firstYearPremium', table)),
      { ...totalOf('sumAssured', table, sold), ...(isSumUnknown && { value: NOT_KNOWN }) },
      totalOf('renewalPremium', table, formatCounted(figures.renewals, 'renewal')),
    ];
  }
  if (table.view === 'commission')
    return [
      totalOf(
        'commission',
        table,
        formatEstimated(figures.estimatedCommission, figures.commission)
      ),
      { ...totalOf('commissionReceived', table, formatCover(bills!)), label: 'Received' },
      { ...totalOf('expectedCommission', table, 'An estimate'), label: 'Still expected' },
    ];
  const { soFar } = table;
  const { byCount, byPremium } = persistency(figures);
  const due = figures.paidAnniversaries + figures.unpaidAnniversaries;
  return [
    {
      label: 'Renewal premium collected',
      value: formatShare(soFar && collectedPercent(soFar.figures)),
      note: soFar ? `${formatMoney(soFar.figures.unpaidRenewalPremium)} is not in yet` : undefined,
      opens: ['unpaidRenewalPremium', soFar?.range ?? range],
    },
    {
      label: 'Persistency by count',
      value: formatShare(byCount),
      note: `${formatCount(figures.unpaidAnniversaries)} of ${formatCount(due)} unpaid`,
      opens: ['unpaidAnniversaries', range],
    },
    {
      label: 'By premium',
      value: formatShare(byPremium),
      note: `${formatMoney(figures.unpaidAnniversaryPremium)} unpaid`,
      opens: ['unpaidAnniversaryPremium', range],
    },
  ];
}

export function ViewHero({ table }: { table: ViewTable }) {
  const open = useOpenFigure(table.filter);
  const { opens, note = ' ', ...amount } = summariesOf(table)[0]!;
  return (
    <Tap
      testID="insight-hero"
      role="button"
      onPress={() => open(...opens)}
      className="active:opacity-60">
      <HeroAmount {...amount} note={note} />
    </Tap>
  );
}

/** With `hasHero`, the header already shows the first figure. */
export function ViewTiles({ table, hasHero }: { table: ViewTable; hasHero: boolean }) {
  const open = useOpenFigure(table.filter);
  return (
    <TileGrid>
      {summariesOf(table)
        .slice(hasHero ? 1 : 0)
        .map(({ opens, ...tile }) => (
          <FigureTile key={tile.label} {...tile} onPress={() => open(...opens)} />
        ))}
    </TileGrid>
  );
}
