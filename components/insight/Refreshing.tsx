import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

/** Dims figures that answer an earlier choice while the new ones are added up. */
export function Refreshing({ isFresh, children }: { isFresh: boolean; children: ReactNode }) {
  const { brand } = usePalette();
  return (
    <View className="flex-1">
      {children}
      {!isFresh && (
        <View className="absolute inset-0 items-center justify-center bg-page opacity-70">
          <ActivityIndicator aria-label="Adding up" size="large" color={brand} />
        </View>
      )}
    </View>
  );
}
