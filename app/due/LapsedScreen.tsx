import { useState } from 'react';
import { DueNoticeSheet } from '@/components/due/DueNoticeSheet';
import { LapsedCard } from '@/components/due/LapsedCard';
import { BlankState, HeroAmount, Loaded, Page, PagedList } from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatPolicies } from '@/rules/policies/policy-text';
import { listLapsed } from '@/services/due/lapsed-service';
import { useToday } from '@/stores/book-store';
import { formatMoney } from '@/utils/format';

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
      {invitedId && <DueNoticeSheet policyId={invitedId} onClose={() => setInvitedId(null)} />}
    </Page>
  );
}
