import { useState } from 'react';
import { View } from 'react-native';
import { DueCard } from '@/components/due/DueCard';
import { DueExportSheet } from '@/components/due/DueExportSheet';
import { DueNoticeSheet } from '@/components/due/DueNoticeSheet';
import { DueTotalsHero } from '@/components/due/DueTotalsHero';
import { MarkPaidSheet } from '@/components/due/MarkPaidSheet';
import { NoDues } from '@/components/due/NoDues';
import {
  ActionButton,
  CountTabs,
  FindBox,
  IconAction,
  Loaded,
  Page,
  PagedList,
} from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatSyncAge, SEGMENT_LABELS } from '@/rules/due/due-text';
import { listDues } from '@/services/due/due-service';
import { useProfile, useToday } from '@/stores/book-store';
import { roundOf, useRounds } from '@/stores/round-store';
import { DUE_SEGMENTS, type DueView } from '@/types/due-types';
import type { Policy } from '@/types/policy-types';
import type { ScreenProps } from '@/types/route-types';

const ALL_DUES: DueView = { search: '', segment: 'All' };

export function PremiumDueScreen({ navigation }: ScreenProps<'PremiumDue'>) {
  const today = useToday();
  const { leadDays, lastSyncAt } = useProfile();
  const [typed, setTyped] = useState(ALL_DUES);
  const view = { ...typed, search: typed.search.trim() };
  const dues = useBookQuery(listDues, view, today, leadDays);
  const count = dues.data?.totals.count ?? 0;
  const canResume = useRounds((rounds) => roundOf(rounds, view) !== undefined);
  const [quotedId, setQuotedId] = useState<string | null>(null);
  const [paying, setPaying] = useState<Policy | null>(null);
  const [isExporting, setExporting] = useState(false);

  return (
    <Page
      title="Premium Due"
      subtitle={formatSyncAge(lastSyncAt, today)}
      scrolls={false}
      actions={
        <IconAction
          icon="download-outline"
          label="Export this list"
          colour="on-hero"
          disabled={count === 0}
          onPress={() => setExporting(true)}
        />
      }
      hero={
        <>
          <DueTotalsHero totals={dues.data?.totals} segment={dues.data?.view.segment} />
          <FindBox value={typed.search} onChange={(search) => setTyped({ ...typed, search })} />
        </>
      }>
      <View className="px-4 pb-1 pt-3">
        <CountTabs
          tabs={DUE_SEGMENTS.map((key) => ({
            key,
            label: SEGMENT_LABELS[key],
            count: dues.data?.counts[key],
          }))}
          chosen={view.segment}
          onPick={(segment) => setTyped({ ...typed, segment })}
        />
      </View>
      <Loaded query={dues}>
        {({ listing, view: shown }) => (
          <PagedList
            listing={listing}
            rowHeight={116}
            header={
              count > 1 ? (
                <ActionButton
                  className="mx-4 mb-2"
                  icon="paper-plane-outline"
                  label={canResume ? 'Resume sending one by one' : 'Send one by one'}
                  onPress={() => navigation.navigate('DueRound', shown)}
                />
              ) : undefined
            }
            renderRow={(row) => <DueCard row={row} onShare={setQuotedId} onMarkPaid={setPaying} />}
            empty={<NoDues view={shown} onShowAll={() => setTyped(ALL_DUES)} />}
          />
        )}
      </Loaded>
      {quotedId && <DueNoticeSheet policyId={quotedId} onClose={() => setQuotedId(null)} />}
      {paying && <MarkPaidSheet policy={paying} onClose={() => setPaying(null)} />}
      {isExporting && (
        <DueExportSheet view={view} count={count} onClose={() => setExporting(false)} />
      )}
    </Page>
  );
}
