import { View } from 'react-native';
import { Tap, Txt } from '../kit';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  chosen: Value;
  onPick(option: NoInfer<Value>): void;
  /** Two to a row, where they would otherwise share one. */
  isPaired?: boolean;
}

/** A choice that fills its rows. Chips wrap, and would push the amount off a phone's screen. */
export function ChoiceGrid<Value extends string | number>(props: Props<Value>) {
  const { label, options, labelOf, chosen, onPick, isPaired } = props;
  return (
    <View role="radiogroup" aria-label={label} className="gap-1">
      <Txt kind="strong">{label}</Txt>
      <View className="flex-row flex-wrap gap-1">
        {options.map((option) => {
          const isOn = option === chosen;
          return (
            <Tap
              key={option}
              role="radio"
              aria-label={labelOf(option)}
              aria-checked={isOn}
              onPress={() => onPick(option)}
              className={`min-h-11 grow justify-center rounded-xl border p-1 active:opacity-60 ${isPaired ? 'basis-2/5' : 'basis-1/5'} ${isOn ? 'border-brand bg-brand' : 'border-line'}`}>
              <Txt kind="label" colour={isOn ? 'on-brand' : 'ink'} className="text-center">
                {labelOf(option)}
              </Txt>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
