import { useState } from 'react';
import { View } from 'react-native';
import { RatesSheet } from '@/components/insight/RatesSheet';
import { ActionButton, AskSheet, FactLine, Loaded, Page, Panel, Txt } from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatPercent, formatYears, tableTitle, type RateTable } from '@/rules/insight/rate-bands';
import { listRateTables, resetRates } from '@/services/insight/rate-service';

export function CommissionRatesScreen() {
  const query = useBookQuery(listRateTables);
  const [editing, setEditing] = useState<{ table: RateTable; isNew: boolean } | null>(null);
  const [resetting, setResetting] = useState<RateTable | null>(null);
  return (
    <Page title="Commission rates" subtitle="Only you see these">
      <Loaded query={query}>
        {(tables) => (
          <>
            <Txt colour="muted">
              Each installment earns the rate of its own policy year. A rate that the insurer’s due
              list gives for a policy wins over these, and commission that is on a bill never
              changes.
            </Txt>
            {tables.map((table) => (
              <View key={tableTitle(table)} role="group" aria-label={tableTitle(table)}>
                <Panel title={tableTitle(table)}>
                  {table.bands.map(({ fromYear, toYear, basisPoints }) => (
                    <FactLine
                      key={fromYear}
                      label={formatYears(fromYear, toYear)}
                      value={`${formatPercent(basisPoints)}%`}
                    />
                  ))}
                  <View className="flex-row gap-2">
                    <ActionButton
                      className="flex-1"
                      look="outlined"
                      icon="create-outline"
                      label="Edit"
                      onPress={() => setEditing({ table, isNew: false })}
                    />
                    <ActionButton
                      className="flex-1"
                      look="plain"
                      label={table.planNo === null ? 'Reset' : 'Remove'}
                      onPress={() => setResetting(table)}
                    />
                  </View>
                </Panel>
              </View>
            ))}
            <ActionButton
              icon="add"
              label="Add rates for a plan"
              onPress={() => setEditing({ table: tables[0]!, isNew: true })}
            />
          </>
        )}
      </Loaded>
      {editing && <RatesSheet {...editing} onClose={() => setEditing(null)} />}
      {resetting && (
        <AskSheet
          {...(resetting.planNo === null
            ? {
                title: 'Reset the default rates?',
                message: 'They go back to those that came with the app. Plans keep their own.',
                confirmLabel: 'Reset',
              }
            : {
                title: `Remove the rates of ${tableTitle(resetting)}?`,
                message: resetting.soldFrom
                  ? 'These policies will earn the plan’s earlier rates, or the default ones.'
                  : 'Its policies will earn the default rates.',
                confirmLabel: 'Remove',
              })}
          onConfirm={() => resetRates(resetting)}
          onClose={() => setResetting(null)}
        />
      )}
    </Page>
  );
}
