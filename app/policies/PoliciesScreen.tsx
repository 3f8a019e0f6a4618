import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  BlankState,
  FindBox,
  IconAction,
  Loaded,
  Page,
  PagedList,
} from '@/components/kit';
import { BookMenu } from '@/components/policies/BookMenu';
import { EmptyBook } from '@/components/policies/EmptyBook';
import { MatchTotals } from '@/components/policies/MatchTotals';
import { PolicyCard } from '@/components/policies/PolicyCard';
import { SampleBanner } from '@/components/policies/SampleBanner';
import { ViewChips } from '@/components/policies/ViewChips';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useVoiceSearch } from '@/hooks/useVoiceSearch';
import { formatLastSync, formatPolicies } from '@/rules/policies/policy-text';
import { listPolicies, loadBookSize } from '@/services/policies/policy-list-service';
import { useProfile, useToday } from '@/stores/book-store';
import { changeView, usePolicyView } from '@/stores/policy-view-store';
import { fromDate } from '@/utils/days';
import { formatDay } from '@/utils/format';

const setSearch = (search: string) => changeView({ search });

export function PoliciesScreen() {
  const navigation = useNavigation();
  const view = usePolicyView();
  const { lastSyncAt } = useProfile();
  const matches = useBookQuery(listPolicies, view, useToday());
  const size = useBookQuery(loadBookSize).data;
  const voice = useVoiceSearch(setSearch);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const isEmpty = size?.policies === 0;
  const synced = formatLastSync(lastSyncAt, (at) => formatDay(fromDate(new Date(at))));

  return (
    <Page
      title="Policies"
      subtitle={matches.data && `${formatPolicies(matches.data.count)} · ${synced}`}
      scrolls={false}
      actions={
        <>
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
        </>
      }
      hero={
        !isEmpty && (
          <View className="gap-2">
            <MatchTotals sumAssured={matches.data?.sumAssured} premium={matches.data?.premium} />
            <FindBox value={view.search} onChange={setSearch}>
              <IconAction
                icon={voice.isListening ? 'stop-circle' : 'mic-outline'}
                colour={voice.isListening ? 'bad' : 'brand'}
                label={voice.isListening ? 'Stop listening' : 'Search by voice'}
                onPress={voice.toggle}
              />
            </FindBox>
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
        {({ listing }) => (
          <PagedList
            listing={listing}
            rowHeight={92}
            renderRow={(policy) => <PolicyCard policy={policy} sort={view.sort} />}
            empty={
              isEmpty ? (
                <EmptyBook />
              ) : (
                size && (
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
                )
              )
            }
          />
        )}
      </Loaded>
      {isMenuOpen && (
        <BookMenu matches={matches.data?.count ?? 0} onClose={() => setMenuOpen(false)} />
      )}
    </Page>
  );
}
