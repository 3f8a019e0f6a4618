import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { TARGET_LABELS } from '@/constants/insight-labels';
import { useAction } from '@/hooks/useAction';
import { isMoney } from '@/rules/insight/measures';
import { TARGET_MEASURES, typedTargets, typedTargetsOf } from '@/rules/insight/targets';
import { formatRange } from '@/rules/insight/wording';
import { saveTargets, type YearTargets } from '@/services/insight/target-service';
import { TARGETS } from '@/types/insight-types';
import { ActionButton, DiscardSheet, FormField, Notice, SlideSheet, Txt } from '../kit';

export function TargetsSheet({ year, onClose }: { year: YearTargets; onClose(): void }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedTargets),
    defaultValues: typedTargetsOf(year.targets),
  });
  const [isLeaving, setLeaving] = useState(false);
  const save = useAction(() =>
    handleSubmit((targets) => saveTargets(year.range, targets).then(onClose))()
  );
  return (
    <SlideSheet
      title="Your targets"
      onClose={formState.isDirty ? () => setLeaving(true) : onClose}
      footer={
        <>
          <Notice tone="bad" message={save.error} />
          <ActionButton label="Save" isBusy={save.isBusy} onPress={save.run} />
        </>
      }>
      <Txt colour="muted">{`For ${formatRange(year.range)}. Leave any of them empty.`}</Txt>
      {TARGETS.map((name) => {
        const isAmount = isMoney(TARGET_MEASURES[name]);
        return (
          <FormField
            key={name}
            control={control}
            name={name}
            label={TARGET_LABELS[name] + (isAmount ? ' (₹)' : '')}
            keyboardType={isAmount ? 'decimal-pad' : 'number-pad'}
            maxLength={20}
          />
        );
      })}
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}
