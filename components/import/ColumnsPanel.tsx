import { useState } from 'react';
import { View } from 'react-native';
import { FIELD_LABELS, FIELDS, STATEMENT_LABELS } from '@/constants/fields';
import { isUnknownHeading, statementColumnOf } from '@/rules/import/headings';
import { kindOf } from '@/rules/import/statements/titles';
import { assignColumns } from '@/stores/import-store';
import type { ColumnUse, TableLayout } from '@/types/import-types';
import { formatCounted } from '@/utils/format';
import { ActionButton, ChipChoice, Glyph, Panel, SlideSheet, Tap, Txt } from '../kit';

const NOT_READ = 'Not read';
const LABELS = { ...FIELD_LABELS, detail: 'A detail', [NOT_READ]: NOT_READ };

/** Which column was read as which field. Any of them can be changed, or kept as a detail. */
export function ColumnsPanel({ layout }: { layout: TableLayout }) {
  const { key, headings, examples, fields } = layout;
  const [open, setOpen] = useState<number | null>(null);
  const kind = kindOf(headings, []);
  const nameOf = (column: number) => headings[column] || `Column ${column + 1}`;
  const isUnknown = (column: number) => !fields[column] && isUnknownHeading(nameOf(column));
  const shown = [...fields.keys()].filter((column) => headings[column] || examples[column]);
  // A bill changes no policy's details.
  const keepable = kind === 'commissionBill' ? [] : shown.filter(isUnknown);

  const assign = (use: ColumnUse) => {
    setOpen(null);
    const isTaken = (other: ColumnUse) => other === use && use !== 'detail';
    void assignColumns(
      key,
      fields.map((other, column) => (column === open ? use : isTaken(other) ? null : other))
    );
  };
  const keepAll = () =>
    assignColumns(
      key,
      fields.map((use, column) => (keepable.includes(column) ? 'detail' : use))
    );
  const readAs = (column: number) => {
    const own = kind !== 'policies' && statementColumnOf(nameOf(column));
    const use = fields[column];
    if (own && (!use || kind === 'commissionBill')) return STATEMENT_LABELS[own];
    return use ? LABELS[use] : undefined;
  };

  return (
    <Panel title="Columns">
      <Txt kind="small" colour="muted">
        Tap one to change it. Your choice is remembered for files with these headings.
      </Txt>
      <View>
        {shown.map((column) => {
          const use = readAs(column);
          const label = use ?? (isUnknown(column) ? 'Not recognised' : NOT_READ);
          return (
            <Tap
              key={column}
              role="button"
              aria-label={`${nameOf(column)}: ${label}`}
              onPress={() => setOpen(column)}
              className="min-h-11 flex-row items-center gap-2 border-t border-line py-1 active:opacity-60">
              <View className="flex-1">
                <Txt numberOfLines={2}>{nameOf(column)}</Txt>
                <Txt kind="small" colour="muted" numberOfLines={1}>
                  {examples[column]}
                </Txt>
              </View>
              <Txt kind="strong" colour={use ? 'brand' : isUnknown(column) ? 'warn' : 'muted'}>
                {label}
              </Txt>
              <Glyph name="chevron-forward" size={16} />
            </Tap>
          );
        })}
      </View>
      {keepable.length > 0 && fields.includes('policyNo') && (
        <ActionButton
          label={`Keep ${formatCounted(keepable.length, 'other column')} as details`}
          look="outlined"
          onPress={keepAll}
        />
      )}
      {open !== null && (
        <SlideSheet title={nameOf(open)} onClose={() => setOpen(null)}>
          <ChipChoice
            label="Read this column as"
            options={['detail', ...FIELDS, NOT_READ] as const}
            labelOf={(option) => LABELS[option]}
            chosen={fields[open] ?? NOT_READ}
            onPick={(option) => assign(option === NOT_READ ? null : option)}
          />
          <Txt kind="small" colour="muted">
            A detail is kept under its own heading, shown on the policy and exported with it.
          </Txt>
        </SlideSheet>
      )}
    </Panel>
  );
}
