import { View } from 'react-native';
import { Txt } from './Txt';

/** The one large amount of a gradient header. */
export function HeroAmount({
  label,
  value,
  note,
}: {
  label: string;
  value: string;
  note?: string;
}) {
  return (
    <View className="items-center">
      <Txt kind="label" colour="on-hero-soft">
        {label}
      </Txt>
      <Txt
        kind={value.length > 17 ? 'title' : 'hero'}
        colour="on-hero"
        isFigure
        numberOfLines={1}
        adjustsFontSizeToFit>
        {value}
      </Txt>
      {note ? (
        <Txt kind="small" colour="on-hero-soft" className="text-center">
          {note}
        </Txt>
      ) : null}
    </View>
  );
}
