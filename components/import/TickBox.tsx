import { tickKey, tickTest, type Tickable } from '@/rules/import/sync/ticks';
import { toggleTick, useImportStore } from '@/stores/import-store';
import type { TickGroup } from '@/types/sync-types';
import { Glyph, Tap } from '../kit';

export function TickBox({ group, row, label }: { group: TickGroup; row: Tickable; label: string }) {
  const isTicked = useImportStore(({ ticks }) => tickTest(ticks, group)(row));
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={isTicked}
      onPress={() => toggleTick(group, tickKey(row))}
      className="min-h-11 min-w-11 grow items-center justify-center active:opacity-60">
      <Glyph
        name={isTicked ? 'checkbox' : 'square-outline'}
        size={26}
        colour={isTicked ? 'brand' : 'muted'}
      />
    </Tap>
  );
}
