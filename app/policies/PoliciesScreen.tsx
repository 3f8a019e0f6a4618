import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton, BlankState, IconAction, Loaded, Page } from '@/components/kit';
import { BookMenu } from '@/components/policies/BookMenu';
import { EmptyBook } from '@/components/policies/EmptyBook';
import { MatchesProvider, useMatches } from '@/components/policies/MatchesProvider';
import { MatchTotals } from '@/components/policies/MatchTotals';
import { PolicyRows } from '@/components/policies/PolicyRows';
import { PolicySearch } from '@/components/policies/PolicySearch';
import { SampleBanner } from '@/components/policies/SampleBanner';
import { ViewChips } from '@/components/policies/ViewChips';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLastSync, formatPolicies } from '@/rules/policies/policy-text';
import { loadBookSize } from '@/services/policies/policy-list-service';
import { useProfile } from '@/stores/book-store';
import { changeView } from '@/stores/policy-view-store';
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

function Subtitle() {
  const { data } = useMatches();
  const synced = formatLastSync(useProfile().lastSyncAt, (at) => formatDay(fromMoment(at)));
  return data ? `${formatPolicies(data.count)} · ${synced}` : ' ';
}

const Totals = () => <MatchTotals view={useMatches().data?.view} />;

function Rows({ empty }: { empty: ReactNode }) {
  return (
    <Loaded query={useMatches()}>{(found) => <PolicyRows matches={found} empty={empty} />}</Loaded>
  );
}

export function PoliciesScreen() {
  const size = useBookQuery(loadBookSize).data;
  const isEmpty = size?.policies === 0;
  return (
    <MatchesProvider>
      <Page
        title="Policies"
        subtitle={<Subtitle />}
        scrolls={false}
        actions={<BookActions />}
        hero={
          !isEmpty && (
            <View className="gap-1">
              <Totals />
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
        <Rows empty={isEmpty ? EMPTY_BOOK : size && NO_MATCH} />
      </Page>
    </MatchesProvider>
  );
}
