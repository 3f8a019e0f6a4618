import { useNavigation } from '@react-navigation/native';
import { strangerCells } from '@/rules/import/sync/strangers';
import { formatPercent } from '@/rules/insight/rate-bands';
import { formatPlanName } from '@/rules/policies/policy-text';
import type { UnbilledRow } from '@/services/insight/unbilled-service';
import type { BillRow, CheckedRow } from '@/types/bill-types';
import { formatDay, formatMoney } from '@/utils/format';
import { CardAction, CardActions } from '../due/CardActions';
import { Txt } from '../kit';
import { AmountLine, PolicyAmountsCard } from './CardParts';

const detailsOf = (policyNo: string, planNo: number | null) =>
  planNo === null ? policyNo : `${policyNo} · ${formatPlanName(planNo)}`;

function AddPolicy({ row }: { row: BillRow }) {
  const navigation = useNavigation();
  return (
    <CardActions>
      <CardAction
        icon="add"
        label="Add this policy"
        onPress={() => navigation.navigate('PolicyForm', { prefill: strangerCells(row) })}
      />
    </CardActions>
  );
}

/** One row of a bill, with the commission expected where it differs. */
export function BillRowCard({ row }: { row: BillRow & Partial<CheckedRow> }) {
  const { policyId, premium, commission, expected, repaidOn } = row;
  const isReversal = premium < 0;
  const planRate = expected?.planRate ?? null;
  const gap = expected && planRate === null ? commission - expected.commission : 0;
  const isBad = gap < 0 || (isReversal && !repaidOn);
  return (
    <PolicyAmountsCard
      testID="bill-row"
      policyId={policyId}
      name={row.holderName ?? row.policyNo}
      tag={isReversal ? 'Reversed' : policyId ? null : 'Not in book'}
      tone={isBad ? 'bad' : expected || isReversal || !policyId ? 'warn' : 'good'}
      details={detailsOf(row.policyNo, row.planNo)}
      footer={!policyId && !isReversal && <AddPolicy row={row} />}>
      <AmountLine name={`Due ${formatDay(row.dueDate)}`} amount={formatMoney(premium)} />
      <AmountLine
        isSum
        name={`Commission, ${formatDay(row.paidOn)}`}
        amount={formatMoney(commission)}
      />
      {expected && (
        <>
          <AmountLine
            name={`Expected at ${formatPercent(expected.basisPoints)}%`}
            amount={formatMoney(expected.commission)}
          />
          {planRate !== null ? (
            <Txt
              kind="small"
              colour="warn">{`Paid at ${formatPercent(planRate)}%, the rate offered for this plan`}</Txt>
          ) : (
            <AmountLine
              isSum
              name={gap < 0 ? 'Short by' : 'Over by'}
              colour={gap < 0 ? 'bad' : 'warn'}
              amount={formatMoney(Math.abs(gap))}
            />
          )}
        </>
      )}
      {isReversal && (
        <Txt kind="small" colour={repaidOn ? 'good' : 'bad'}>
          {repaidOn ? `Paid again on ${formatDay(repaidOn)}` : 'No bill shows it paid again'}
        </Txt>
      )}
    </PolicyAmountsCard>
  );
}

export function UnbilledCard({ row: { policy, ...row } }: { row: UnbilledRow }) {
  return (
    <PolicyAmountsCard
      testID="unbilled"
      policyId={policy.id}
      name={policy.holderName}
      tag={null}
      tone="bad"
      details={detailsOf(policy.policyNo, policy.planNo)}>
      <AmountLine name={`Due ${formatDay(row.dueDate)}`} amount={formatMoney(row.premium)} />
      <AmountLine name="Known paid by" amount={formatDay(row.paidBy)} />
      <AmountLine isSum name="Commission expected" amount={formatMoney(row.commission)} />
    </PolicyAmountsCard>
  );
}
