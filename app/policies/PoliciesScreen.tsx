import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { ActionButton, BlankState, IconAction, Loaded, Page } from '@/components/kit';
import { BookMenu } from '@/components/policies/BookMenu';
import { EmptyBook } from '@/components/policies/EmptyBook';
import { MatchTotals } from '@/components/policies/MatchTotals';
import { PolicyRows } from '@/components/policies/PolicyRows';
import { PolicySearch } from '@/components/policies/PolicySearch';
import { SampleBanner } from '@/components/policies/SampleBanner';
import { ViewChips } from '@/components/policies/ViewChips';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLastSync, formatPolicies } from '@/rules/policies/policy-text';
import { listPolicies, loadBookSize } from '@/services/policies/policy-list-service';
import { useProfile, useToday } from '@/stores/book-store';
import { changeView, usePolicyView } from '@/stores/policy-view-store';
import { fromMoment } from '@/utils/days';
import { formatDay } from '@/utils/format';

const EMPTY_BOOK = <EmptyBook />;

const NO_MATCH = (
  <BlankState
    icon="search-outline"
    title="No policy matches"
    hint="Check the spelling, or take off a filter.">
    <ActionButton
      look="outlined"
      label="Clear search and filters"
      onPress={() => changeView({ search: '', filter: {} })}
    />
  </BlankState>
);

const BookActions = memo(function BookActions() {
  const navigation = useNavigation();
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <>
      <IconAction
        icon="people-outline"
        label="Clients"
        colour="on-hero"
        onPress={() => navigation.navigate('Clients')}
      />
      <IconAction
        icon="add"
        label="Add a policy"
        colour="on-hero"
        onPress={() => navigation.navigate('PolicyForm')}
      />
      <IconAction
        icon="ellipsis-vertical"
        label="Import and export"
        colour="on-hero"
        onPress={() => setMenuOpen(true)}
      />
      {isMenuOpen && <BookMenu onClose={() => setMenuOpen(false)} />}
    </>
  );
});

export function PoliciesScreen() {
  const { lastSyncAt } = useProfile();
  const size = useBookQuery(loadBookSize).data;
  const matches = useBookQuery(listPolicies, usePolicyView(), useToday());
  const isEmpty = size?.policies === 0;
  const synced = formatLastSync(lastSyncAt, (at) => formatDay(fromMoment(at)));

  return (
    <Page
      title="Policies"
      subtitle={matches.data && `${formatPolicies(matches.data.count)} · ${synced}`}
      scrolls={false}
      actions={<BookActions />}
      hero={
        !isEmpty && (
          <View className="gap-1">
            <MatchTotals view={matches.data?.view} />
            <PolicySearch />
          </View>
        )
      }>
      {!isEmpty && <ViewChips />}
      {Boolean(size?.samples) && (
        <View className="px-4">
          <SampleBanner />
        </View>
      )}
      <Loaded query={matches}>
        {(found) => <PolicyRows matches={found} empty={isEmpty ? EMPTY_BOOK : size && NO_MATCH} />}
      </Loaded>
    </Page>
  );
}
