import { ScrollView, View } from 'react-native';
import { formatCount } from '@/utils/format';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props<Key> {
  tabs: readonly { key: Key; label: string; count?: number }[];
  chosen: Key;
  onPick(key: NoInfer<Key>): void;
}

/** Rounded segments that carry counts. They share the width, and scroll when they need more. */
export function CountTabs<Key extends string>({ tabs, chosen, onPick }: Props<Key>) {
  return (
    <View className="overflow-hidden rounded-xl bg-field">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow">
        <View role="tablist" className="grow flex-row p-0.5">
          {tabs.map(({ key, label, count }) => {
            const isOn = key === chosen;
            return (
              <Tap
                key={key}
                role="tab"
                aria-selected={isOn}
                aria-label={count === undefined ? label : `${label} ${formatCount(count)}`}
                onPress={() => onPick(key)}
                className={`min-h-11 min-w-11 grow items-center justify-center rounded-[10px] px-1.5 py-1 active:opacity-60 ${isOn ? 'bg-brand' : ''}`}>
                <Txt kind="label" colour={isOn ? 'on-brand' : 'muted'}>
                  {label}
                </Txt>
                {count !== undefined && (
                  <Txt kind="strong" colour={isOn ? 'on-brand' : 'ink'} isFigure>
                    {formatCount(count)}
                  </Txt>
                )}
              </Tap>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
