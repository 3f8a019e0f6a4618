import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { BookQuery } from '@/hooks/useBookQuery';
import { useHasPassed } from '@/hooks/useHasPassed';
import { ActionButton } from './ActionButton';
import { BlankState } from './BlankState';

export function GhostRow({ height = 84 }: { height?: number }) {
  return (
    <View className="justify-center gap-3 rounded-2xl bg-card px-4" style={{ height }}>
      <View className="h-3 w-1/2 rounded-full bg-line" />
      <View className="h-3 w-4/5 rounded-full bg-field" />
    </View>
  );
}

const GHOST_WAIT_MS = 150;

/** An answer that comes quickly is not kept waiting while its stand-ins are drawn. */
const GhostRows = memo(function GhostRows() {
  const isSlow = useHasPassed(GHOST_WAIT_MS);
  return (
    <View role="progressbar" aria-label="Loading" className="gap-2 p-4">
      {isSlow && [1, 2, 3].map((key) => <GhostRow key={key} />)}
    </View>
  );
});

export function FailedState({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry(): unknown;
}) {
  return (
    <BlankState icon="alert-circle-outline" title={title} hint={message}>
      <ActionButton label="Try again" onPress={onRetry} />
    </BlankState>
  );
}

/** Draws a query's data, skeleton rows before it arrives, or its failure with a retry. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Omit<BookQuery<Data>, 'isFresh'>;
  children(data: Data): ReactNode;
}) {
  if (query.error)
    return (
      <FailedState title="This could not be loaded" message={query.error} onRetry={query.retry} />
    );
  if (query.data !== undefined) return children(query.data);
  return <GhostRows />;
}
