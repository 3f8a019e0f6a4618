import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { noEvidence } from '@/db/evidence-table';
import { useBookQuery } from '@/hooks/useBookQuery';
import { takesPremiums } from '@/rules/due/dues';
import { installmentNotes } from '@/rules/import/sync/installment-notes';
import { isFupUnknown, unpaidInstallments } from '@/rules/policies/installments';
import { paidPremiums, type PaidPremium } from '@/rules/policies/paid-premiums';
import { loadEvidence } from '@/services/policies/payment-service';
import { useToday } from '@/stores/book-store';
import type { Installment, Policy } from '@/types/policy-types';
import { formatDay, formatMoney } from '@/utils/format';
import { ActionButton, CardLine, CountTabs, Panel, Txt } from '../kit';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 24;

function amountText({ amount, isEstimate }: Partial<PaidPremium>, { installmentPremium }: Policy) {
  if (amount === null) return 'Not known';
  return `${isEstimate ? '≈ ' : ''}${formatMoney(amount ?? installmentPremium)}`;
}

export function InstallmentsPanel({ policy }: { policy: Policy }) {
  const today = useToday();
  const evidence = useBookQuery(loadEvidence, policy.policyNo).data;
  const noteOf = useMemo(() => evidence && installmentNotes(evidence), [evidence]);
  const lists: Record<'coming' | 'paid', (Installment & Partial<PaidPremium>)[]> = {
    coming: takesPremiums(policy) ? unpaidInstallments(policy) : [],
    paid: paidPremiums(policy, evidence ?? noEvidence()).reverse(),
  };
  const [tab, setTab] = useState<keyof typeof lists>(lists.coming.length > 0 ? 'coming' : 'paid');
  const [shown, setShown] = useState(FIRST_SHOWN);
  const rows = lists[tab];
  return (
    <Panel title="Installments">
      <CountTabs
        tabs={[
          { key: 'coming', label: 'To pay', count: lists.coming.length },
          { key: 'paid', label: 'Paid', count: lists.paid.length },
        ]}
        chosen={tab}
        onPick={setTab}
      />
      {rows.slice(0, shown).map((installment) => {
        const { date, policyYear, amount, lastDate } = installment;
        const isLate = tab === 'coming' && date < today;
        const { text, received } = noteOf?.(installment, tab === 'paid') ?? {};
        return (
          <View key={date} testID="installment">
            <CardLine>
              <Txt
                colour={isLate ? 'bad' : 'ink'}
                isFigure
                className="shrink">{`${formatDay(date)} · year ${policyYear}${isLate ? ' · late' : ''}`}</Txt>
              <Txt kind="strong" isFigure>
                {amountText(installment, policy)}
              </Txt>
            </CardLine>
            {amount === null && (
              <Txt kind="small" colour="warn">
                {`The mode changed, and what fell due from then to ${formatDay(lastDate!)} is not on record.`}
              </Txt>
            )}
            {text ? (
              <Txt kind="small" colour={tab === 'paid' ? 'muted' : 'warn'}>
                {text}
              </Txt>
            ) : null}
            {received ? (
              <Txt kind="small" colour={received > 0 ? 'good' : 'bad'} isFigure>
                {`Commission ${received > 0 ? 'received' : 'taken back'}: ${formatMoney(Math.abs(received))}`}
              </Txt>
            ) : null}
          </View>
        );
      })}
      {rows.length === 0 && (
        <Txt colour="muted">
          {tab === 'coming' ? 'No more premiums fall due.' : 'None has been paid yet.'}
        </Txt>
      )}
      {rows.slice(0, shown).some(({ amount, isEstimate }) => amount && isEstimate) && (
        <Txt kind="small" colour="muted">
          ≈ No bill or due list confirms this amount.
        </Txt>
      )}
      {isFupUnknown(policy) && (
        <Txt kind="small" colour="muted">
          Its FUP is not known, so only the first installment counts as paid.
        </Txt>
      )}
      {rows.length > shown && (
        <ActionButton look="plain" label="Show more" onPress={() => setShown(shown + MORE_SHOWN)} />
      )}
    </Panel>
  );
}
