import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { listPolicies } from '@/services/policies/policy-list-service';
import { useToday } from '@/stores/book-store';
import type { Day, Policy } from '@/types/policy-types';
import { BlankState, FindBox, Loaded, PagedList } from '../kit';
import { EmptyBook } from '../policies/EmptyBook';
import { PolicyCard } from '../policies/PolicyCard';

const listMatches = async (search: string, today: Day) => ({
  search,
  ...(await listPolicies({ search, filter: {}, sort: 'name' }, today)),
});

interface Props {
  onPick(policy: Policy): void;
  /** Shown above the search box. */
  children?: ReactNode;
}

export function PolicyPicker({ onPick, children }: Props) {
  const [typed, setTyped] = useState('');
  const matches = useBookQuery(listMatches, typed, useToday());
  return (
    <>
      <View className="gap-3 px-4 pb-1 pt-3">
        {children}
        <FindBox value={typed} onChange={setTyped} />
      </View>
      <Loaded query={matches}>
        {({ search, listing }) => (
          <PagedList
            listing={listing}
            rowHeight={92}
            renderRow={(policy) => <PolicyCard policy={policy} onPress={onPick} />}
            empty={
              search ? (
                <BlankState
                  icon="search-outline"
                  title="No policy matches"
                  hint="Check the spelling."
                />
              ) : (
                <EmptyBook />
              )
            }
          />
        )}
      </Loaded>
    </>
  );
}
