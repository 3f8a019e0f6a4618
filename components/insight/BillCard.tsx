import { useNavigation } from '@react-navigation/native';
import { billName } from '@/rules/insight/wording';
import type { CheckedBill } from '@/types/bill-types';
import { formatCounted, formatMoney } from '@/utils/format';
import { CardLine, StripeCard, Tag, Txt } from '../kit';
import { AmountLine } from './CardParts';

export function BillCard({ bill }: { bill: CheckedBill }) {
  const navigation = useNavigation();
  const { differences, reversals, notInBook } = bill.found;
  const tone = bill.short > 0 ? 'bad' : differences.length > 0 ? 'warn' : 'good';
  const counts = [
    bill.month === null && bill.fileName,
    formatCounted(bill.rows, 'row'),
    reversals.length > 0 && formatCounted(reversals.length, 'reversal'),
    notInBook.length > 0 && formatCounted(notInBook.length, 'not in book', 'not in book'),
  ];
  return (
    <StripeCard
      testID="bill"
      tone={tone}
      onPress={() => navigation.navigate('Bill', { id: bill.id })}>
      <CardLine>
        <Txt kind="heading" className="shrink">
          {billName(bill)}
        </Txt>
        <Tag
          label={
            differences.length > 0
              ? formatCounted(differences.length, 'differs', 'differ')
              : 'Agrees'
          }
          tone={tone}
        />
      </CardLine>
      <Txt kind="small" colour="muted">
        {counts.filter(Boolean).join(' · ')}
      </Txt>
      <AmountLine isSum name="Commission" amount={formatMoney(bill.commission)} />
      {bill.tax !== null && <AmountLine name="Tax" amount={formatMoney(bill.tax)} />}
      {bill.net !== null && <AmountLine name="Net" amount={formatMoney(bill.net)} />}
    </StripeCard>
  );
}
