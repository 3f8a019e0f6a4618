import { BillRowCard } from '@/components/insight/BillRowCard';
import { ListNote } from '@/components/insight/CardParts';
import { ExportAction, type Exportable } from '@/components/insight/ExportAction';
import { NoBills } from '@/components/insight/NoBills';
import { BlankState, HeroAmount, Loaded, Page, PagedList } from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { hasBill } from '@/rules/insight/receipts';
import {
  figureMeaning,
  figureName,
  formatCover,
  formatScope,
  NO_BILL,
} from '@/rules/insight/wording';
import { rangeFileName } from '@/services/insight/export-service';
import { writeIncomeCsv, incomeAsReport } from '@/services/insight/figure-export-service';
import { listIncome, type Income } from '@/services/insight/income-service';
import { useToday } from '@/stores/book-store';
import type { FigureAddress } from '@/types/insight-types';
import type { ScreenProps } from '@/types/route-types';
import { formatCounted, formatMoney } from '@/utils/format';

const filesOf = (address: FigureAddress, income: Income): Exportable => ({
  fileName: rangeFileName(figureName(address), address.range),
  pdfHint: 'This list, to print',
  csvHint: 'Every row, for a spreadsheet',
  asPdf: (profile) => incomeAsReport(address, income, profile),
  writeCsv: (sink) => writeIncomeCsv(sink, income),
});

const noteFor = ({ bills, listing, reversed }: Income) =>
  [
    formatCover(bills),
    listing.count > 0 && formatCounted(listing.count, 'row'),
    reversed > 0 && `${formatMoney(reversed)} reversed`,
  ]
    .filter(Boolean)
    .join(' · ');

/** The bills' rows behind a figure of commission received. */
export function IncomeScreen({ route: { params } }: ScreenProps<'InsightIncome'>) {
  const query = useBookQuery(listIncome, params, useToday());
  const { data, isFresh } = query;
  return (
    <Page
      title={figureName(params)}
      subtitle={formatScope(params)}
      scrolls={false}
      actions={<ExportAction files={isFresh && !!data?.listing.count && filesOf(params, data)} />}
      hero={
        <HeroAmount
          label="Total"
          value={!data ? '—' : hasBill(data.bills) ? formatMoney(data.total) : NO_BILL}
          note={data ? noteFor(data) : ' '}
        />
      }>
      <Loaded query={query}>
        {({ listing, bills }) => (
          <PagedList
            listing={listing}
            rowHeight={116}
            header={<ListNote>{figureMeaning(params)}</ListNote>}
            renderRow={(row) => <BillRowCard row={row} />}
            empty={
              hasBill(bills) ? (
                <BlankState
                  icon="calendar-clear-outline"
                  title="Nothing in these dates"
                  hint="The bills of these months have no row for them."
                />
              ) : (
                <NoBills title="No bill for these dates" />
              )
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
