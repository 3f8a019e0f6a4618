import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import {
  MOST_BANDS,
  tableTitle,
  typedBandOf,
  typedRates,
  type RateTable,
} from '@/rules/insight/rate-bands';
import { planName } from '@/rules/policies/plan-directory';
import { saveRates } from '@/services/insight/rate-service';
import { formatTypedDay } from '@/utils/format';
import {
  ActionButton,
  DayField,
  DiscardSheet,
  FormField,
  IconAction,
  Notice,
  SlideSheet,
  Txt,
} from '../kit';

const COLUMNS = [
  { name: 'fromYear', label: 'From year', keyboardType: 'number-pad' },
  { name: 'toYear', label: 'To year', keyboardType: 'number-pad', placeholder: 'onward' },
  { name: 'percent', label: 'Rate %', keyboardType: 'decimal-pad' },
] as const;

interface Props {
  table: RateTable;
  /** Asks for a plan, whose rates start as a copy of `table`. */
  isNew: boolean;
  onClose(): void;
}

export function RatesSheet({ table, isNew, onClose }: Props) {
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(typedRates),
    defaultValues: {
      planNo: isNew ? '' : (table.planNo?.toString() ?? null),
      soldFrom: isNew || !table.soldFrom ? '' : formatTypedDay(table.soldFrom),
      bands: table.bands.map(typedBandOf),
    },
  });
  const { isDirty, errors } = formState;
  const rows = useFieldArray({ control, name: 'bands' });
  const planNo = useWatch({ control, name: 'planNo' });
  const [isLeaving, setLeaving] = useState(false);
  const save = useAction(() => handleSubmit((rates) => saveRates(rates, isNew).then(onClose))());
  const addRow = () => {
    const lastYear = Number(getValues('bands').at(-1)?.toYear);
    rows.append({ fromYear: lastYear ? String(lastYear + 1) : '', toYear: '', percent: '' });
  };
  return (
    <SlideSheet
      title={isNew ? 'Rates for a plan' : tableTitle(table)}
      onClose={isDirty ? () => setLeaving(true) : onClose}
      footer={
        <>
          <Notice tone="bad" message={save.error} />
          <ActionButton label="Save" isBusy={save.isBusy} onPress={save.run} />
        </>
      }>
      {isNew && (
        <>
          <FormField
            control={control}
            name="planNo"
            label="Plan number"
            keyboardType="number-pad"
            hint={planName(Number(planNo)) ?? undefined}
          />
          <FormField
            control={control}
            name="soldFrom"
            as={DayField}
            label="Sold from"
            hint="Leave it empty unless the plan’s rates changed on a date."
          />
        </>
      )}
      {rows.fields.map(({ id }, index) => {
        const problems = COLUMNS.flatMap(
          ({ name }) => errors.bands?.[index]?.[name]?.message ?? []
        );
        return (
          <View key={id} className="gap-1">
            <View className="flex-row items-end gap-2">
              {COLUMNS.map(({ name, ...field }) => (
                <FormField
                  key={name}
                  control={control}
                  name={`bands.${index}.${name}`}
                  aria-label={`${field.label}, row ${index + 1}`}
                  className="flex-1"
                  maxLength={6}
                  error={null}
                  {...field}
                />
              ))}
              <IconAction
                icon="trash-outline"
                label={`Remove row ${index + 1}`}
                colour="muted"
                disabled={rows.fields.length === 1}
                onPress={() => rows.remove(index)}
              />
            </View>
            <Notice tone="bad" message={problems.join(' ')} />
          </View>
        );
      })}
      <Txt kind="small" colour="muted">
        Every policy year needs exactly one rate. Leave the last “To year” empty.
      </Txt>
      {rows.fields.length < MOST_BANDS && (
        <ActionButton look="plain" icon="add" label="Add a row" onPress={addRow} />
      )}
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}
