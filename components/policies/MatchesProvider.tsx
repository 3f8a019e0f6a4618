import { createContext, use, useMemo, type ReactNode } from 'react';
import { useBookQuery, type BookQuery } from '@/hooks/useBookQuery';
import { listPolicies, type PolicyMatches } from '@/services/policies/policy-list-service';
import { useToday } from '@/stores/book-store';
import { usePolicyView } from '@/stores/policy-view-store';

const Matches = createContext<Omit<BookQuery<PolicyMatches>, 'isFresh'> | null>(null);

/** The Policies tab's list. A keystroke draws only what uses it, and only once it has changed. */
export function MatchesProvider({ children }: { children: ReactNode }) {
  const { data, error, retry } = useBookQuery(listPolicies, usePolicyView(), useToday());
  const matches = useMemo(() => ({ data, error, retry }), [data, error, retry]);
  return <Matches value={matches}>{children}</Matches>;
}

export const useMatches = () => use(Matches)!;
