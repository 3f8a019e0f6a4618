import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { quickPromises, readPromiseDay } from '@/rules/due/promises';
import { promiseWarning } from '@/rules/due/urgency';
import { useToday } from '@/stores/book-store';
import type { Day, Policy } from '@/types/policy-types';
import { AgentError } from '@/utils/errors';
import { formatDay } from '@/utils/format';
import { ActionButton, Chip, ChipWrap, DayField, Notice, Txt } from '../kit';

interface Props {
  policy: Policy;
  onPromise(day: Day): Promise<unknown>;
}

/** The day that a client has promised: one tap for the usual ones, or a date. */
export function PromiseFields({ policy, onPromise }: Props) {
  const today = useToday();
  const [typed, setTyped] = useState('');
  const typedDay = readPromiseDay(typed, today);
  const [tried, setTried] = useState('');
  const save = useAction(async (day: Day | null) => {
    setTried(typed);
    if (day === null)
      throw new AgentError('Enter a date as dd/mm/yyyy, or just its day, such as 15.');
    await onPromise(day);
  });
  return (
    <View role="group" aria-label="Promised to pay" className="gap-1">
      <Txt kind="strong">Promised to pay</Txt>
      <ChipWrap>
        {quickPromises(today).map(({ label, day }) => (
          <Chip key={day} label={label} onPress={() => save.run(day)} />
        ))}
      </ChipWrap>
      <DayField
        label="On another day"
        placeholder="15, or dd/mm/yyyy"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => save.run(typedDay)}
        hint="A promise holds for all that this client owes now."
        error={typed === tried ? save.error : null}
      />
      <Notice tone="warn" message={typedDay !== null && promiseWarning(policy, typedDay, today)} />
      {typed !== '' && (
        <ActionButton
          label={typedDay === null ? 'Save promise' : `Promised for ${formatDay(typedDay)}`}
          isBusy={save.isBusy}
          onPress={() => save.run(typedDay)}
        />
      )}
    </View>
  );
}
