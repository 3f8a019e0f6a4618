import { useState } from 'react';
import { useDueSheets } from '@/components/due/useDueSheets';
import { ListNote } from '@/components/insight/CardParts';
import { ContributionCard, InstallmentsSheet } from '@/components/insight/ContributionCard';
import { ExportAction, type Exportable } from '@/components/insight/ExportAction';
import { BlankState, HeroAmount, Loaded, Page, PagedList } from '@/components/kit';
import { SAMPLE_NOTE } from '@/constants/insight-labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { isMoney, isOfStarts, needsOf } from '@/rules/insight/measures';
import {
  figureMeaning,
  figureName,
  formatEstimated,
  formatFigure,
  formatScope,
} from '@/rules/insight/wording';
import { formatPolicies } from '@/rules/policies/policy-text';
import { rangeFileName } from '@/services/insight/export-service';
import { writeFigureCsv, figureAsReport } from '@/services/insight/figure-export-service';
import { listBehindFigure, type BehindFigure } from '@/services/insight/figure-service';
import { useToday } from '@/stores/book-store';
import type { Contribution, FigureAddress, Measure } from '@/types/insight-types';
import type { ScreenProps } from '@/types/route-types';
import { formatCounted, formatMoney } from '@/utils/format';

/** A count is given its money, and money its count. */
function noteFor(measure: Measure, behind: BehindFigure) {
  const policies = formatPolicies(behind.listing.count);
  const money = formatMoney(behind.money);
  if (isOfStarts(measure)) return isMoney(measure) ? policies : `Sum assured ${money}`;
  if (needsOf([measure]).anniversaries) return isMoney(measure) ? policies : `${money} a year`;
  const spread = `${isMoney(measure) ? formatCounted(behind.entries, 'installment') : money} on ${policies}`;
  const { estimated, total } = behind;
  return estimated === null ? spread : `${spread}\n${formatEstimated(estimated, total)}`;
}

const filesOf = (address: FigureAddress, behind: BehindFigure): Exportable => ({
  fileName: rangeFileName(figureName(address), address.range),
  pdfHint: 'This list, to print',
  csvHint: 'Every row, for a spreadsheet',
  asPdf: (profile) => figureAsReport(address, behind, profile),
  writeCsv: (sink) => writeFigureCsv(sink, address, behind),
});

/** The policies and installments behind one figure of the month table. */
export function FigureScreen({ route: { params } }: ScreenProps<'InsightFigure'>) {
  const { measure } = params;
  const query = useBookQuery(listBehindFigure, params, useToday());
  const [listed, setListed] = useState<Contribution | null>(null);
  const { act, sheet } = useDueSheets();
  const { data, isFresh } = query;
  return (
    <Page
      title={figureName(params)}
      subtitle={formatScope(params)}
      scrolls={false}
      actions={<ExportAction files={isFresh && !!data?.entries && filesOf(params, data)} />}
      hero={
        <HeroAmount
          label={data?.hasSamples ? SAMPLE_NOTE : 'Total'}
          value={data ? formatFigure(measure, data.total) : '—'}
          note={data ? noteFor(measure, data) : ' '}
        />
      }>
      <Loaded query={query}>
        {({ listing }) => (
          <PagedList
            listing={listing}
            rowHeight={92}
            header={<ListNote>{figureMeaning(params)}</ListNote>}
            renderRow={(contribution) => (
              <ContributionCard
                measure={measure}
                contribution={contribution}
                onList={setListed}
                onAct={act}
              />
            )}
            empty={
              <BlankState
                icon="calendar-clear-outline"
                title="Nothing in these dates"
                hint="Go back and tap another figure, or choose other dates."
              />
            }
          />
        )}
      </Loaded>
      {listed && (
        <InstallmentsSheet
          measure={measure}
          contribution={listed}
          onClose={() => setListed(null)}
        />
      )}
      {sheet}
    </Page>
  );
}
