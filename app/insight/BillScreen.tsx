import { useState } from 'react';
import { View } from 'react-native';
import { billFiles } from '@/components/insight/bill-files';
import { BillRowCard } from '@/components/insight/BillRowCard';
import { ExportAction } from '@/components/insight/ExportAction';
import { NoBills } from '@/components/insight/NoBills';
import { BlankState, CountTabs, HeroAmount, Loaded, Page, PagedList } from '@/components/kit';
import { FINDING_LABELS } from '@/constants/insight-labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { billName } from '@/rules/insight/wording';
import { loadBill } from '@/services/insight/bill-service';
import { useToday } from '@/stores/book-store';
import { FINDINGS, type Bill, type Finding } from '@/types/bill-types';
import type { ScreenProps } from '@/types/route-types';
import { formatMoney } from '@/utils/format';

const NOTHING_FOUND: Record<Finding, string> = {
  differences: 'Every row is within ₹1 of your rates',
  reversals: 'Nothing was reversed',
  notInBook: 'Every policy is in your book',
};

const noteFor = ({ premium, tax, net }: Bill) =>
  [tax !== null && `Tax ${formatMoney(tax)}`, net !== null && `Net ${formatMoney(net)}`]
    .filter(Boolean)
    .join(' · ') || `On premium of ${formatMoney(premium)}`;

/** One bill's differences, reversals and policies that are not in the book. */
export function BillScreen({ route }: ScreenProps<'Bill'>) {
  const today = useToday();
  const query = useBookQuery(loadBill, route.params.id);
  const [picked, setPicked] = useState<Finding | null>(null);
  const bill = query.data?.bill;
  const tab = picked ?? FINDINGS.find((finding) => bill?.found[finding].length) ?? 'differences';
  return (
    <Page
      title={bill ? billName(bill) : 'Bill'}
      subtitle={bill?.fileName}
      scrolls={false}
      hero={
        bill && (
          <HeroAmount
            label="Commission"
            value={formatMoney(bill.commission)}
            note={noteFor(bill)}
          />
        )
      }
      actions={<ExportAction files={bill && billFiles(bill, today)} />}>
      <Loaded query={query}>
        {(lists) =>
          lists === null ? (
            <NoBills title="This bill is no longer in the book" />
          ) : (
            <>
              <View className="px-4 pt-2">
                <CountTabs
                  tabs={FINDINGS.map((key) => ({
                    key,
                    label: FINDING_LABELS[key],
                    count: lists[key].count,
                  }))}
                  chosen={tab}
                  onPick={setPicked}
                />
              </View>
              <PagedList
                listing={lists[tab]}
                rowHeight={140}
                renderRow={(row) => <BillRowCard row={row} />}
                empty={<BlankState icon="checkmark-done-outline" title={NOTHING_FOUND[tab]} />}
              />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
