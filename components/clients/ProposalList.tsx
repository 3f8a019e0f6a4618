import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { confirmPhones, type PhoneProposals } from '@/services/clients/find-phones-service';
import { showToast } from '@/stores/toast-store';
import type { ContactMatch } from '@/types/contact-types';
import { formatCount, formatCounted } from '@/utils/format';
import { listingOf } from '@/utils/listing';
import { ActionButton, BlankState, CountTabs, DiscardGuard, Notice, PagedList } from '../kit';
import { ProposalCard } from './ProposalCard';

const formatNumbers = (count: number) => formatCounted(count, 'number');

/** The proposals, to be ticked and saved. `onSaved` is given those that are left. */
export function ProposalList(props: {
  found: PhoneProposals;
  onSaved(left: PhoneProposals): void;
}) {
  const { found, onSaved } = props;
  const [tab, setTab] = useState<'sure' | 'unsure'>(found.sure[0] ? 'sure' : 'unsure');
  const [ticks, setTicks] = useState<ReadonlyMap<number, ContactMatch>>(new Map());
  const listing = useMemo(() => listingOf(tab, found[tab]), [tab, found]);
  /** A choice of numbers, or of clients for one number, is ticked only one at a time. */
  const plain = useMemo(
    () => found[tab].filter(({ matches, rivals }) => !matches[1] && rivals === 0),
    [tab, found]
  );
  const isAllTicked = plain.every(({ clientId }) => ticks.has(clientId));
  const tickEach = useCallback(
    (changes: [number, ContactMatch | null][]) =>
      setTicks((now) => {
        const next = new Map(now);
        changes.forEach((one) => (one[1] ? next.set(one[0], one[1]) : next.delete(one[0])));
        return next;
      }),
    []
  );
  const tick = useCallback(
    (clientId: number, match: ContactMatch | null) => tickEach([[clientId, match]]),
    [tickEach]
  );
  const save = useAction(async () => {
    showToast(`Saved ${formatNumbers(await confirmPhones(ticks))}.`);
    const [sure, unsure] = [found.sure, found.unsure].map((proposals) =>
      proposals.filter(({ clientId }) => !ticks.has(clientId))
    );
    tickEach([...ticks.keys()].map((clientId) => [clientId, null]));
    if (sure!.length === 0) setTab('unsure');
    onSaved({ sure: sure!, unsure: unsure! });
  });
  return (
    <>
      <View className="px-4 pt-3">
        <CountTabs
          tabs={[
            { key: 'sure', label: 'Same name', count: found.sure.length },
            { key: 'unsure', label: 'Check first', count: found.unsure.length },
          ]}
          chosen={tab}
          onPick={setTab}
        />
      </View>
      <PagedList
        listing={listing}
        rowHeight={116}
        renderRow={(proposal) => (
          <ProposalCard proposal={proposal} ticked={ticks.get(proposal.clientId)} onTick={tick} />
        )}
        empty={<BlankState icon="checkmark-done-outline" title="Nothing to confirm here" />}
      />
      <View className="gap-2 border-t border-line bg-card px-4 py-3">
        <Notice tone="bad" message={save.error} />
        <View className="flex-row gap-2">
          {plain.length > 0 && (
            <ActionButton
              look="outlined"
              label={isAllTicked ? 'Untick all' : `Tick ${formatCount(plain.length)}`}
              onPress={() =>
                tickEach(plain.map((one) => [one.clientId, isAllTicked ? null : one.matches[0]!]))
              }
            />
          )}
          <ActionButton
            className="flex-1"
            label={ticks.size > 0 ? `Save ${formatNumbers(ticks.size)}` : 'Tick the right ones'}
            disabled={ticks.size === 0}
            isBusy={save.isBusy}
            onPress={save.run}
          />
        </View>
      </View>
      <DiscardGuard isDirty={ticks.size > 0 && !save.isBusy} />
    </>
  );
}
