import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useOpenFigure } from '@/hooks/useOpenFigure';
import { formatFilter } from '@/rules/insight/wording';
import type { ViewTable } from '@/services/insight/table-service';
import { SampleBanner } from '../policies/SampleBanner';
import { MissingSalesLink } from './MissingSalesLink';
import { MonthTable } from './MonthTable';
import { ViewNotes } from './ViewNotes';
import { ViewTiles } from './ViewSummary';

interface Props {
  table: ViewTable;
  hasHero: boolean;
}

export const InsightBody = memo(function InsightBody({ table, hasHero }: Props) {
  const open = useOpenFigure(table.filter);
  // The notes are below the fold, so the months are painted first.
  const noted = useDeferredValue<ViewTable | null>(table, null);
  return (
    <MonthTable
      table={table}
      onOpen={open}
      above={
        <View className="gap-2 px-4 pb-3 pt-1">
          {table.hasSamples && <SampleBanner />}
          <ViewTiles table={table} hasHero={hasHero} />
          {noted && table.view === 'business' && !formatFilter(table.filter) && (
            <MissingSalesLink range={table.range} />
          )}
        </View>
      }
      below={noted && <ViewNotes table={noted} onOpen={open} />}
    />
  );
});
