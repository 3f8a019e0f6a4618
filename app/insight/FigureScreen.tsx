import { useState } from 'react';
import { DueNoticeSheet } from '@/components/due/DueNoticeSheet';
import { ContributionCard, InstallmentsSheet } from '@/components/insight/ContributionCard';
import { BlankState, HeroAmount, Loaded, Page, PagedList, Txt } from '@/components/kit';
import { MEASURE_LABELS, MEASURE_MEANINGS } from '@/constants/insight-labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { isMoney, isOfStarts } from '@/rules/insight/measures';
import { formatFigure, formatScope } from '@/rules/insight/wording';
import { formatPolicies } from '@/rules/policies/policy-text';
import { listBehindFigure } from '@/services/insight/figure-service';
import { useToday } from '@/stores/book-store';
import type { Contribution, Measure } from '@/types/insight-types';
import type { ScreenProps } from '@/types/route-types';
import { formatCounted, formatMoney } from '@/utils/format';

/** A count is given its money, and money its count. */
function noteFor(measure: Measure, behind: Awaited<ReturnType<typeof listBehindFigure>>) {
  const policies = formatPolicies(behind.listing.count);
  const money = formatMoney(behind.money);
  if (isOfStarts(measure)) return isMoney(measure) ? policies : `Sum assured ${money}`;
  return `${isMoney(measure) ? formatCounted(behind.entries, 'installment') : money} on ${policies}`;
}

/** The policies and installments behind one figure of the month table. */
export function FigureScreen({ route: { params } }: ScreenProps<'InsightFigure'>) {
  const { measure } = params;
  const query = useBookQuery(listBehindFigure, params, useToday());
  const [listed, setListed] = useState<Contribution | null>(null);
  const [quotedId, setQuotedId] = useState<string | null>(null);
  const { data } = query;
  return (
    <Page
      title={MEASURE_LABELS[measure]}
      subtitle={formatScope(params)}
      scrolls={false}
      hero={
        <HeroAmount
          label="Total"
          value={data ? formatFigure(measure, data.total) : '—'}
          note={data ? noteFor(measure, data) : ' '}
        />
      }>
      <Loaded query={query}>
        {({ listing }) => (
          <PagedList
            listing={listing}
            rowHeight={92}
            header={
              <Txt kind="small" colour="muted" className="px-4 pb-2">
                {MEASURE_MEANINGS[measure]}
              </Txt>
            }
            renderRow={(contribution) => (
              <ContributionCard
                figure={params}
                contribution={contribution}
                onList={setListed}
                onQuote={setQuotedId}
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
      {listed && <InstallmentsSheet contribution={listed} onClose={() => setListed(null)} />}
      {quotedId && <DueNoticeSheet policyId={quotedId} onClose={() => setQuotedId(null)} />}
    </Page>
  );
}
