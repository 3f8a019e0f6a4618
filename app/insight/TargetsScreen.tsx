import { useState } from 'react';
import { MissingSalesLink } from '@/components/insight/MissingSalesLink';
import { TargetCard } from '@/components/insight/TargetCard';
import { TargetsSheet } from '@/components/insight/TargetsSheet';
import { ActionButton, CountTabs, Loaded, Notice, Page, Txt } from '@/components/kit';
import { SampleBanner } from '@/components/policies/SampleBanner';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatEstimated, formatRange } from '@/rules/insight/wording';
import { loadTargets, type TargetYear } from '@/services/insight/target-service';
import { useToday } from '@/stores/book-store';
import { TARGETS } from '@/types/insight-types';

const YEARS = [
  { key: 'thisYear', label: 'Financial year' },
  { key: 'calendarYear', label: 'Calendar year' },
] as const;

export function TargetsScreen() {
  const [kind, setKind] = useState<TargetYear | null>(null);
  const [isEditing, setEditing] = useState(false);
  const query = useBookQuery(loadTargets, kind, useToday());
  const { data, isFresh } = query;
  return (
    <Page
      title="Targets"
      subtitle={data ? formatRange(data.range) : ' '}
      footer={
        <ActionButton
          icon="flag-outline"
          label={data?.targets ? 'Change targets' : 'Set targets'}
          disabled={!isFresh || !data}
          onPress={() => setEditing(true)}
        />
      }>
      <CountTabs tabs={YEARS} chosen={kind ?? data?.kind ?? 'thisYear'} onPick={setKind} />
      <Loaded query={query}>
        {(year) => (
          <>
            {year.hasSamples && <SampleBanner />}
            <Notice
              message={
                !year.targets &&
                'Type your own targets for this year, such as your club’s, to see what each month needs.'
              }
            />
            <MissingSalesLink range={year.range} />
            {TARGETS.map((name) => (
              <TargetCard key={name} name={name} year={year} />
            ))}
            <Txt kind="small" colour="muted">
              {`Lives are clients with a new policy, each counted once. First-year commission: ${formatEstimated(year.estimated, year.done.firstYearCommission).toLowerCase()}.`}
            </Txt>
          </>
        )}
      </Loaded>
      {isEditing && data && <TargetsSheet year={data} onClose={() => setEditing(false)} />}
    </Page>
  );
}
