import { BillRowCard } from '@/components/insight/BillRowCard';
import { ListNote } from '@/components/insight/CardParts';
import { BlankState, Loaded, Page, PagedList } from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatRange } from '@/rules/insight/wording';
import { listMissingSales } from '@/services/insight/missing-sales-service';
import type { ScreenProps } from '@/types/route-types';

/** New policies that only the bills know, each with the offer to add it. */
export function MissingSalesScreen({ route: { params } }: ScreenProps<'MissingSales'>) {
  const query = useBookQuery(listMissingSales, params);
  return (
    <Page title="New, not in your book" subtitle={formatRange(params)} scrolls={false}>
      <Loaded query={query}>
        {(listing) => (
          <PagedList
            listing={listing}
            rowHeight={164}
            header={
              <ListNote>
                A new policy reaches a due list only with its second premium. Add it now, and it
                counts in the table and towards your targets.
              </ListNote>
            }
            renderRow={(row) => <BillRowCard row={row} />}
            empty={<BlankState icon="checkmark-done-outline" title="They are all in your book" />}
          />
        )}
      </Loaded>
    </Page>
  );
}
