import { useState } from 'react';
import { View } from 'react-native';
import { PRESET_LABELS } from '@/constants/insight-labels';
import { readFullDay, whyNotADay } from '@/rules/import/cells/dates';
import { presetRange, rangeProblem } from '@/rules/insight/periods';
import { periodLabel } from '@/rules/insight/wording';
import { useToday } from '@/stores/book-store';
import { PRESETS, type Period, type Preset } from '@/types/insight-types';
import type { DayRange } from '@/types/policy-types';
import { formatTypedDay } from '@/utils/format';
import { ActionButton, Chip, ChipChoice, DayField, DiscardSheet, SlideSheet } from '../kit';

interface Props {
  period: Period;
  /** The period's dates, once they are known. */
  range: DayRange | undefined;
  onChange(period: Period): void;
}

function PeriodSheet({ period, range, onChange, onClose }: Props & { onClose(): void }) {
  const today = useToday();
  const { from, to } = range ?? (typeof period === 'string' ? presetRange(period, today) : period);
  const [first] = useState({ from: formatTypedDay(from), to: formatTypedDay(to) });
  const [typed, setTyped] = useState(first);
  const [errors, setErrors] = useState<Partial<typeof typed>>({});
  const [isLeaving, setLeaving] = useState(false);
  const choose = (chosen: Period) => {
    onChange(chosen);
    onClose();
  };
  function applyTyped() {
    const [from, to] = [readFullDay(typed.from), readFullDay(typed.to)];
    if (from === null || to === null)
      return setErrors({
        from: from ? undefined : whyNotADay(typed.from),
        to: to ? undefined : whyNotADay(typed.to),
      });
    const problem = rangeProblem({ from, to });
    return problem ? setErrors({ to: problem }) : choose({ from, to });
  }
  const field = (end: keyof typeof typed, label: string) => (
    <DayField
      className="grow basis-[152px]"
      label={label}
      value={typed[end]}
      error={errors[end]}
      onChangeText={(text) => {
        setTyped({ ...typed, [end]: text });
        setErrors({});
      }}
      onSubmitEditing={applyTyped}
    />
  );
  const hasTyping = typed.from !== first.from || typed.to !== first.to;
  return (
    <SlideSheet
      title="Dates"
      onClose={hasTyping ? () => setLeaving(true) : onClose}
      footer={<ActionButton label="Show these dates" onPress={applyTyped} />}>
      <ChipChoice
        label="Period"
        options={PRESETS}
        labelOf={(preset) => PRESET_LABELS[preset]}
        chosen={typeof period === 'string' ? period : null}
        onPick={(preset: Preset) => choose(preset)}
      />
      <View className="flex-row flex-wrap gap-2">
        {field('from', 'From')}
        {field('to', 'To')}
      </View>
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}

/** Names the period, and opens the presets and the date fields. */
export function PeriodChip(props: Props) {
  const [isOpen, setOpen] = useState(false);
  const label = periodLabel(props.period);
  return (
    <>
      <Chip
        isOn
        icon="calendar-outline"
        endIcon="chevron-down"
        label={label}
        spoken={`Dates: ${label}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PeriodSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
