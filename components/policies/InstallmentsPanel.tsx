import { useState } from 'react';
import { takesPremiums } from '@/rules/due/dues';
import { paidInstallments, unpaidInstallments } from '@/rules/policies/installments';
import { useToday } from '@/stores/book-store';
import type { Policy } from '@/types/policy-types';
import { formatDay, formatMoney } from '@/utils/format';
import { ActionButton, CardLine, CountTabs, Panel, Txt } from '../kit';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 24;

export function InstallmentsPanel({ policy }: { policy: Policy }) {
  const today = useToday();
  const lists = {
    coming: takesPremiums(policy) ? unpaidInstallments(policy) : [],
    paid: paidInstallments(policy).reverse(),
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
      {rows.slice(0, shown).map(({ date, policyYear }) => {
        const isLate = tab === 'coming' && date < today;
        return (
          <CardLine key={date}>
            <Txt
              colour={isLate ? 'bad' : 'ink'}
              isFigure
              className="shrink">{`${formatDay(date)} · year ${policyYear}${isLate ? ' · late' : ''}`}</Txt>
            <Txt kind="strong" isFigure>
              {formatMoney(policy.installmentPremium)}
            </Txt>
          </CardLine>
        );
      })}
      {rows.length === 0 && (
        <Txt colour="muted">
          {tab === 'coming' ? 'No more premiums fall due.' : 'None has been paid yet.'}
        </Txt>
      )}
      {rows.length > shown && (
        <ActionButton look="plain" label="Show more" onPress={() => setShown(shown + MORE_SHOWN)} />
      )}
    </Panel>
  );
}
