import { useState } from 'react';
import { View } from 'react-native';
import { BlankState, FindBox, Loaded, Page } from '@/components/kit';
import { MatchTotals } from '@/components/policies/MatchTotals';
import { PolicyRows } from '@/components/policies/PolicyRows';
import { useBookQuery } from '@/hooks/useBookQuery';
import { filterParts } from '@/rules/policies/filter-draft';
import { formatPolicies } from '@/rules/policies/policy-text';
import { listPolicies } from '@/services/policies/policy-list-service';
import { useToday } from '@/stores/book-store';
import type { ScreenProps } from '@/types/route-types';

const NONE = (
  <BlankState
    icon="documents-outline"
    title="No policy here"
    hint="A policy shows once it is imported or added on the Policies tab."
  />
);

export function PolicyListScreen({ route }: ScreenProps<'PolicyList'>) {
  const { title, filter, sort = 'name' } = route.params;
  const [search, setSearch] = useState('');
  const matches = useBookQuery(listPolicies, { search, filter, sort }, useToday());
  const parts = filterParts(filter).map(({ label }) => label);
  return (
    <Page
      title={title}
      subtitle={matches.data && [formatPolicies(matches.data.count), ...parts].join(' · ')}
      scrolls={false}
      hero={
        <View className="gap-1">
          <MatchTotals view={matches.data?.view} />
          <FindBox value={search} onChange={setSearch} />
        </View>
      }>
      <Loaded query={matches}>{(found) => <PolicyRows matches={found} empty={NONE} />}</Loaded>
    </Page>
  );
}
