import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { MEASURE_LABELS, VIEW_NOTES } from '@/constants/insight-labels';
import type { OpenFigure } from '@/hooks/useOpenFigure';
import { needsOf, VIEWS } from '@/rules/insight/measures';
import {
  changeOf,
  formatFilter,
  formatRange,
  missingSumNote,
  type ComparedSide,
} from '@/rules/insight/wording';
import type { ViewTable } from '@/services/insight/table-service';
import { formatMoney } from '@/utils/format';
import { CardLine, MenuGroup, MenuRow, Panel, Tag, Tap, Txt } from '../kit';

interface Props {
  table: ViewTable;
  onOpen: OpenFigure;
}

function Comparison({ table, onOpen }: Props) {
  const { soFar, yearEarlier, view } = table;
  if (!soFar || !yearEarlier) return null;
  const compared = VIEWS[view].columns.filter((measure) => measure !== 'expectedCommission');
  return (
    <Panel title="Against a year earlier">
      <Txt kind="small" colour="muted">
        {`${formatRange(soFar.range)}, against ${formatRange(yearEarlier.range)}`}
      </Txt>
      {compared.map((measure) => {
        const { now, before, change, rise } = changeOf(measure, table)!;
        const isBetter = rise > 0 !== needsOf([measure]).unpaid;
        const figure = (side: ComparedSide) => (
          <Tap
            role="button"
            onPress={() => onOpen(measure, side.range)}
            className="min-h-11 shrink justify-center active:opacity-60">
            <Txt
              kind={side === now ? 'strong' : 'body'}
              colour={side === now ? 'ink' : 'muted'}
              isFigure>
              {side === now ? side.text : `was ${side.text}`}
            </Txt>
          </Tap>
        );
        return (
          <View key={measure} testID="comparison" className="-mb-3 border-t border-line pt-3">
            <CardLine>
              <Txt colour="muted">{MEASURE_LABELS[measure]}</Txt>
              {change && (
                <Tag label={change} tone={rise === 0 ? 'muted' : isBetter ? 'good' : 'bad'} />
              )}
            </CardLine>
            <CardLine>
              {figure(now)}
              {figure(before)}
            </CardLine>
          </View>
        );
      })}
    </Panel>
  );
}

function NextSteps({ table, onOpen }: Props) {
  const navigation = useNavigation();
  const { figures, range } = table.total;
  if (table.view === 'collection')
    return (
      <MenuRow
        icon="shield-checkmark-outline"
        label={MEASURE_LABELS.paidAnniversaries}
        hint="The policies that count towards persistency"
        onPress={() => onOpen('paidAnniversaries', range)}
      />
    );
  if (table.view === 'commission')
    return (
      <>
        <MenuRow
          icon="receipt-outline"
          label="Check my bill"
          onPress={() => navigation.navigate('Bills')}
        />
        <MenuRow
          icon="calculator-outline"
          label={MEASURE_LABELS.estimatedCommission}
          hint={`${formatMoney(figures.estimatedCommission)} is on no imported bill`}
          onPress={() => onOpen('estimatedCommission', range)}
        />
        <MenuRow
          icon="cash-outline"
          label="Commission rates"
          onPress={() => navigation.navigate('CommissionRates')}
        />
      </>
    );
  const missing = missingSumNote(table);
  return (
    <>
      {missing && (
        <MenuRow
          icon="help-circle-outline"
          tone="warn"
          label={missing}
          onPress={() => onOpen('withoutSumAssured', range)}
        />
      )}
      <MenuRow icon="flag-outline" label="Targets" onPress={() => navigation.navigate('Targets')} />
    </>
  );
}

/** What follows the months: how they are counted, where to go next, and a year earlier. */
export function ViewNotes(props: Props) {
  const { view, filter } = props.table;
  const isNarrowedIncome = view === 'commission' && formatFilter({ ...filter, plans: undefined });
  return (
    <View className="gap-3 p-4">
      <Txt kind="small" colour="muted">
        {VIEW_NOTES[view]}
        {isNarrowedIncome
          ? ' This filter leaves out bills’ rows for policies not in your book.'
          : ''}
      </Txt>
      <MenuGroup>
        <NextSteps {...props} />
      </MenuGroup>
      <Comparison {...props} />
    </View>
  );
}
