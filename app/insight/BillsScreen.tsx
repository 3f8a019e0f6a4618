import { useState } from 'react';
import { View } from 'react-native';
import { billFiles } from '@/components/insight/bill-files';
import { BillCard } from '@/components/insight/BillCard';
import { UnbilledCard } from '@/components/insight/BillRowCard';
import { ListNote } from '@/components/insight/CardParts';
import { ExportAction } from '@/components/insight/ExportAction';
import { NoBills } from '@/components/insight/NoBills';
import { OfferCard, TakeOffersButton } from '@/components/insight/OfferCard';
import { Refreshing } from '@/components/insight/Refreshing';
import {
  ActionButton,
  BlankState,
  CountTabs,
  HeroAmount,
  Loaded,
  Notice,
  Page,
  PagedList,
} from '@/components/kit';
import { UNBILLED_MEANING } from '@/constants/insight-labels';
import { useBookQuery, type BookQuery } from '@/hooks/useBookQuery';
import { checkBills, type BillCheck } from '@/services/insight/bill-service';
import { listUnbilled, type Unbilled } from '@/services/insight/unbilled-service';
import { useToday } from '@/stores/book-store';
import type { CheckedBill, RateOffer } from '@/types/bill-types';
import { formatCounted, formatMoney } from '@/utils/format';
import { listingOf } from '@/utils/listing';

function ShortHero({ bills }: BillCheck) {
  const sumOf = (of: (bill: CheckedBill) => number) =>
    bills.reduce((sum, bill) => sum + of(bill), 0);
  const [unexplained, over] = [sumOf((bill) => bill.unexplained), sumOf((bill) => bill.over)];
  const explained = sumOf(({ found }) => found.differences.length) - unexplained;
  const notes = [
    unexplained > 0 && formatCounted(unexplained, 'row differs', 'rows differ'),
    over > 0 && `${formatMoney(over)} over`,
    explained > 0 && `${formatCounted(explained, 'row')} at other rates`,
  ];
  return (
    <HeroAmount
      label="Paid short"
      value={formatMoney(sumOf((bill) => bill.short))}
      note={notes.filter(Boolean).join(' · ') || 'Every row agrees with your rates'}
    />
  );
}

function OfferList({ offers }: { offers: RateOffer[] }) {
  return (
    <PagedList
      listing={listingOf('offers', offers)}
      rowHeight={170}
      header={
        offers.length > 1 ? (
          <View className="px-4 pb-2">
            <TakeOffersButton offers={offers} label={`Use all ${offers.length} rates`} />
          </View>
        ) : undefined
      }
      renderRow={(offer) => <OfferCard key={JSON.stringify(offer)} offer={offer} />}
      empty={
        <BlankState
          icon="checkmark-done-outline"
          title="No other rate to use"
          hint="Where a plan’s rows agree on a rate that is not yours, it is offered here."
        />
      }
    />
  );
}

function UnbilledList({ query }: { query: BookQuery<Unbilled> }) {
  return (
    <Loaded query={query}>
      {({ listing, commission }) => (
        <PagedList
          listing={listing}
          rowHeight={140}
          header={
            <ListNote>{`${commission ? `${formatMoney(commission)} in all. ` : ''}${UNBILLED_MEANING}`}</ListNote>
          }
          renderRow={(row) => <UnbilledCard row={row} />}
          empty={<BlankState icon="checkmark-done-outline" title="None found" />}
        />
      )}
    </Loaded>
  );
}

/** Every imported bill held against the rates, and the commission that no bill has paid. */
export function BillsScreen() {
  const today = useToday();
  const query = useBookQuery(checkBills);
  const unbilled = useBookQuery(listUnbilled, today);
  const [tab, setTab] = useState<'bills' | 'rates' | 'unbilled'>('bills');
  const check = query.data?.bills.length ? query.data : undefined;
  return (
    <Page
      title="Check my bill"
      scrolls={false}
      hero={check && <ShortHero {...check} />}
      actions={<ExportAction files={check && billFiles(null, today)} />}>
      <Loaded query={query}>
        {({ bills, offers }) =>
          bills.length === 0 ? (
            <NoBills title="No bill to check yet" />
          ) : (
            <Refreshing isFresh={query.isFresh}>
              <View className="px-4 pt-2">
                <CountTabs
                  tabs={[
                    { key: 'bills', label: 'Bills', count: bills.length },
                    { key: 'rates', label: 'Other rates', count: offers.length },
                    { key: 'unbilled', label: 'Not received', count: unbilled.data?.listing.count },
                  ]}
                  chosen={tab}
                  onPick={setTab}
                />
              </View>
              {tab === 'rates' && <OfferList offers={offers} />}
              {tab === 'unbilled' && <UnbilledList query={unbilled} />}
              {tab === 'bills' && (
                <PagedList
                  listing={listingOf('bills', bills)}
                  rowHeight={140}
                  header={
                    offers.length > 0 ? (
                      <View className="px-4 pb-2">
                        <Notice message="Some plans are paid at other rates than yours.">
                          <ActionButton
                            look="plain"
                            label="See the rates"
                            onPress={() => setTab('rates')}
                          />
                        </Notice>
                      </View>
                    ) : undefined
                  }
                  renderRow={(bill) => <BillCard bill={bill} />}
                  empty={null}
                />
              )}
            </Refreshing>
          )
        }
      </Loaded>
    </Page>
  );
}
