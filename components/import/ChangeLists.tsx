import { useBookQuery } from '@/hooks/useBookQuery';
import {
  listChanges,
  listRejects,
  listStrangers,
  type ChangeKind,
} from '@/services/import/changes-service';
import { useToday } from '@/stores/book-store';
import { BlankState, Loaded, PagedList, Txt } from '../kit';
import { PolicyCard } from '../policies/PolicyCard';
import { NoteCard } from './NoteCard';
import { PLAN_GROUPS } from './plan-groups';
import { StrangerCard } from './StrangerCard';

const EMPTY = (
  <BlankState
    icon="sync-outline"
    title="Nothing here"
    hint="Policies that a sync adds, or finds paid, are listed here until the next sync."
  />
);

const hint = (text: string) => (
  <Txt kind="small" colour="muted" className="px-4 pb-2">
    {text}
  </Txt>
);

export function ChangedPolicies({ kind }: { kind: ChangeKind }) {
  return (
    <Loaded query={useBookQuery(listChanges, kind, useToday())}>
      {(listing) => (
        <PagedList
          listing={listing}
          rowHeight={92}
          renderRow={(policy) => <PolicyCard policy={policy} showsChange />}
          empty={EMPTY}
        />
      )}
    </Loaded>
  );
}

export function Strangers() {
  return (
    <Loaded query={useBookQuery(listStrangers)}>
      {(listing) => (
        <PagedList
          listing={listing}
          header={hint(`Your bills name these policies. ${PLAN_GROUPS.notInBook.meaning}`)}
          renderRow={(stranger) => <StrangerCard stranger={stranger} />}
          empty={EMPTY}
        />
      )}
    </Loaded>
  );
}

export function KeptRejects() {
  return (
    <Loaded query={useBookQuery(listRejects)}>
      {(listing) => (
        <PagedList
          listing={listing}
          header={hint(
            'These rows were not imported. Mend and import them, and they join this sync.'
          )}
          renderRow={(reject) => <NoteCard tone="bad" note={reject} />}
          empty={EMPTY}
        />
      )}
    </Loaded>
  );
}
