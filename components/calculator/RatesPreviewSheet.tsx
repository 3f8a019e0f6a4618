import { useState } from 'react';
import { View } from 'react-native';
import { MODE_LABELS } from '@/constants/labels';
import { useAction } from '@/hooks/useAction';
import { SAMPLE_COVER } from '@/rules/calculator/premium';
import { planTitle } from '@/rules/calculator/quote-wording';
import { rateChange, type RateChange } from '@/rules/calculator/rate-change';
import { rateDoubt } from '@/rules/calculator/rate-text';
import { savePlanRates } from '@/services/calculator/plan-service';
import { showToast } from '@/stores/toast-store';
import type { Plan, PlanRate, RateLoading } from '@/types/quote-types';
import { formatCount, formatCounted, formatMoney } from '@/utils/format';
import { ActionButton, FactLine, Notice, SlideSheet, ToggleRow, Txt } from '../kit';

const COUNTS = [
  ['added', 'New rates'],
  ['changed', 'Yours that change'],
  ['kept', 'Yours that stay'],
  ['removed', 'Yours that are removed'],
  ['notOffered', 'Marked as not offered'],
] as const;

function Samples({ samples }: Pick<RateChange, 'samples'>) {
  const rows = [
    { cells: ['Age, term', 'Now', 'With this file'], isFar: false },
    ...samples.map(({ age, term, before, after, isFar }) => ({
      cells: [`${age}, ${term}`, before === null ? '—' : formatMoney(before), formatMoney(after)],
      isFar,
    })),
  ];
  return (
    <View role="table" aria-label="Sample premiums">
      {rows.map(({ cells, isFar }, index) => (
        <View key={index} role="row" className="flex-row border-b border-line py-1.5">
          {cells.map((cell, column) => (
            <Txt
              key={column}
              role={index === 0 ? 'columnheader' : 'cell'}
              kind={index === 0 ? 'label' : column === 2 ? 'strong' : 'body'}
              colour={index === 0 ? 'muted' : column === 2 && isFar ? 'bad' : 'ink'}
              isFigure
              className={column === 0 ? 'w-16' : 'flex-1 text-right'}>
              {cell}
            </Txt>
          ))}
        </View>
      ))}
    </View>
  );
}

interface Props {
  plan: Plan;
  rates: PlanRate[];
  onClose(): void;
}

/** What a file's rates would change, before they are saved. */
export function RatesPreviewSheet({ plan, rates, onClose }: Props) {
  const [loading, setLoading] = useState<RateLoading>('add');
  const [isChecked, setChecked] = useState(false);
  const change = rateChange(plan, rates, loading);
  const { verdict } = change;
  const save = useAction(async () => {
    await savePlanRates(plan.planNo, rates, loading);
    onClose();
    showToast(`Plan ${plan.planNo} now uses your rates.`);
  });
  const footer = (
    <>
      <Notice tone="bad" message={save.error} />
      {verdict === 'ask' && (
        <ToggleRow
          label={`I have checked that these are plan ${plan.planNo}’s rates`}
          value={isChecked}
          onChange={setChecked}
        />
      )}
      <ActionButton
        label={`Save ${formatCounted(change.count, 'rate')}`}
        disabled={verdict === 'ask' && !isChecked}
        isBusy={save.isBusy}
        onPress={save.run}
      />
    </>
  );
  return (
    <SlideSheet
      title={`Rates for ${planTitle(plan)}`}
      onClose={onClose}
      footer={
        verdict === 'refuse' ? (
          <ActionButton label="Keep my rates as they are" onPress={onClose} />
        ) : (
          footer
        )
      }>
      <Notice tone={verdict === 'refuse' ? 'bad' : 'warn'} message={rateDoubt(plan, change)} />
      <Txt kind="strong">
        {`${MODE_LABELS[plan.modes[0]!.mode]} premium for a sum assured of ${formatMoney(SAMPLE_COVER)}`}
      </Txt>
      <Samples samples={change.samples} />
      {verdict !== 'refuse' &&
        COUNTS.filter(([key]) => change[key] > 0).map(([key, label]) => (
          <FactLine key={key} label={label} value={formatCount(change[key])} />
        ))}
      {verdict !== 'refuse' && change.kept + change.removed > 0 && (
        <ToggleRow
          label="Remove my rates that this file leaves out"
          value={loading === 'replace'}
          onChange={(replaces) => setLoading(replaces ? 'replace' : 'add')}
        />
      )}
    </SlideSheet>
  );
}
