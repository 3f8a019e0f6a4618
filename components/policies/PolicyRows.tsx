import { memo, type ReactNode } from 'react';
import type { PolicyMatches } from '@/services/policies/policy-list-service';
import { PagedList } from '../kit';
import { PolicyCard } from './PolicyCard';

/** Give it an `empty` that keeps its identity, so that a keystroke draws no row until one changes. */
export const PolicyRows = memo(function PolicyRows(props: {
  matches: PolicyMatches;
  empty: ReactNode;
}) {
  const { listing, fields } = props.matches;
  return (
    <PagedList
      listing={listing}
      rowHeight={fields.length > 0 ? 112 : 92}
      renderRow={(policy) => <PolicyCard policy={policy} fields={fields} />}
      empty={props.empty}
    />
  );
});
