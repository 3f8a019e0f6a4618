import { View } from 'react-native';
import { useBookQuery } from '@/hooks/useBookQuery';
import type { FileState } from '@/rules/import/sync/coverage';
import { loadCoverage } from '@/services/import/coverage-service';
import { useToday } from '@/stores/book-store';
import { formatMonth } from '@/utils/format';
import { Loaded, Panel, Txt } from '../kit';

const COLUMNS = ['Due list', '1st bill', '2nd bill'];
const STATES = {
  in: { text: '✓ In', colour: 'good' },
  missing: { text: 'Missing', colour: 'warn' },
  coming: { text: 'Not yet', colour: 'muted' },
} as const satisfies Record<FileState, unknown>;

/** Which of the past year's lists and bills are in the book. */
export function CoveragePanel() {
  const months = useBookQuery(loadCoverage, useToday());
  return (
    <Panel title="Files in your book">
      <Loaded query={months}>
        {(rows) =>
          rows.every(({ list, bills }) => ![list, ...bills].includes('in')) ? (
            <Txt colour="muted">No due list or bill of the past year is in yet.</Txt>
          ) : (
            <View role="table" aria-label="Files in your book">
              <View role="row" className="flex-row pb-1">
                {['Month', ...COLUMNS].map((name, at) => (
                  <Txt
                    key={name}
                    role="columnheader"
                    kind="label"
                    colour="muted"
                    className={at ? 'flex-1 text-right' : 'flex-1'}>
                    {name}
                  </Txt>
                ))}
              </View>
              {rows.map(({ month, list, bills }) => (
                <View
                  key={month}
                  role="row"
                  testID="coverage-row"
                  className="flex-row items-center border-t border-line py-2">
                  <Txt role="rowheader" kind="label" isFigure className="flex-1">
                    {formatMonth(month)}
                  </Txt>
                  {[list, ...bills].map((state, at) => (
                    <Txt
                      key={at}
                      role="cell"
                      kind={state === 'in' ? 'label' : 'small'}
                      colour={STATES[state].colour}
                      className="flex-1 text-right">
                      {STATES[state].text}
                    </Txt>
                  ))}
                </View>
              ))}
            </View>
          )
        }
      </Loaded>
    </Panel>
  );
}
