import { View } from 'react-native';
import { Chip, ChipWrap } from './Chip';
import { Txt } from './Txt';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf?(option: Value): string;
  /** One value for a single choice, or a list for checkboxes. */
  chosen: Value | readonly Value[] | null | undefined;
  onPick(option: Value): void;
  error?: string;
}

/** A labelled group of chips. */
export function ChipChoice<Value extends string | number>({
  label,
  options,
  labelOf = String,
  chosen,
  onPick,
  error,
}: Props<Value>) {
  const isMany = Array.isArray(chosen);
  return (
    <View role={isMany ? 'group' : 'radiogroup'} aria-label={label}>
      <Txt kind="strong">{label}</Txt>
      <ChipWrap>
        {options.map((option) => (
          <Chip
            key={option}
            role={isMany ? 'checkbox' : 'radio'}
            label={labelOf(option)}
            isOn={isMany ? chosen.includes(option) : chosen === option}
            onPress={() => onPick(option)}
          />
        ))}
      </ChipWrap>
      {error ? (
        <Txt role="alert" kind="small" colour="bad">
          {error}
        </Txt>
      ) : null}
    </View>
  );
}
