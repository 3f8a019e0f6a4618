import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

export const CARD_SHADOW = { boxShadow: '0 1px 4px rgba(17, 24, 39, 0.1)' };

/** A white card, with an optional ruled heading. */
export function Panel({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-3 rounded-2xl bg-card p-4" style={CARD_SHADOW}>
      {title ? (
        <Txt role="heading" aria-level={2} kind="heading">
          {title}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}
