import { useState } from 'react';
import { QuoteSheet } from '@/components/due/QuoteSheet';
import { BlankState, HeroAmount, Loaded, Page, PagedList } from '@/components/kit';
import { LapsedCard } from '@/components/reminders/LapsedCard';
import { useBookQuery } from '@/hooks/useBookQuery';
import { listLapsed } from '@/services/lapsed-service';
import { useToday } from '@/stores/book-store';
import { formatMoney, formatPolicies } from '@/utils/format';

export function LapsedScreen() {
  const lapses = useBookQuery(listLapsed, useToday());
  const [invitedId, setInvitedId] = useState<string | null>(null);
  return (
    <Page
      title="Lapsed"
      scrolls={false}
      hero={
        <HeroAmount
          label="Commission lost"
          value={lapses.data ? formatMoney(lapses.data.lostCommission) : '—'}
          note={lapses.data && `On the unpaid premiums of ${formatPolicies(lapses.data.count)}`}
        />
      }>
      <Loaded query={lapses}>
        {({ listing }) => (
          <PagedList
            listing={listing}
            rowHeight={92}
            renderRow={(lapsed) => (
              <LapsedCard lapsed={lapsed} onInvite={() => setInvitedId(lapsed.policy.id)} />
            )}
            empty={
              <BlankState
                icon="shield-checkmark-outline"
                title="No lapsed policies"
                hint="A policy is listed here once its FUP is more than 6 months past."
              />
            }
          />
        )}
      </Loaded>
      {invitedId && <QuoteSheet policyId={invitedId} onClose={() => setInvitedId(null)} />}
    </Page>
  );
}
