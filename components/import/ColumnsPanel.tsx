import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { FIELD_LABELS, FIELDS } from '@/constants/fields';
import { isUnknownHeading } from '@/rules/import/headings';
import { assignColumns } from '@/stores/import-store';
import type { ColumnUse, TableLayout } from '@/types/import-types';
import { ChipChoice, Glyph, Panel, SlideSheet, Txt } from '../kit';

const NOT_READ = 'Not read';
const LABELS = { ...FIELD_LABELS, detail: 'Kept as a detail', [NOT_READ]: NOT_READ };

/** Which column was read as which field. Any of them can be changed. */
export function ColumnsPanel({ layout }: { layout: TableLayout }) {
  const { key, headings, examples, fields } = layout;
  const [open, setOpen] = useState<number | null>(null);
  const nameOf = (column: number) => headings[column] || `Column ${column + 1}`;
  const assign = (field: ColumnUse) => {
    setOpen(null);
    void assignColumns(
      key,
      fields.map((other, column) =>
        column === open ? field : other === field && field !== 'detail' ? null : other
      ) as Parameters<typeof assignColumns>[1]
    );
  };
  return (
    <Panel title="Columns">
      <Txt kind="small" colour="muted">
        Tap one to change it. Your choice is remembered for files with these headings.
      </Txt>
      <View>
        {fields.map((field, column) => {
          if (!headings[column] && !examples[column]) return null;
          const isUnknown = !field && isUnknownHeading(nameOf(column));
          const readAs = field ? LABELS[field] : isUnknown ? 'Not recognised' : NOT_READ;
          return (
            <Pressable
              key={column}
              role="button"
              aria-label={`${nameOf(column)}: ${readAs}`}
              onPress={() => setOpen(column)}
              className="min-h-11 flex-row items-center gap-2 border-t border-line py-1 active:opacity-60">
              <View className="flex-1">
                <Txt numberOfLines={2}>{nameOf(column)}</Txt>
                <Txt kind="small" colour="muted" numberOfLines={1}>
                  {examples[column]}
                </Txt>
              </View>
              <Txt kind="strong" colour={field ? 'brand' : isUnknown ? 'warn' : 'muted'}>
                {readAs}
              </Txt>
              <Glyph name="chevron-forward" size={16} />
            </Pressable>
          );
        })}
      </View>
      {open !== null && (
        <SlideSheet title={nameOf(open)} onClose={() => setOpen(null)}>
          <ChipChoice
            label="Read this column as"
            options={['detail', ...FIELDS, NOT_READ] as const}
            labelOf={(option) => LABELS[option]}
            chosen={fields[open] ?? NOT_READ}
            onPick={(option) => assign(option === NOT_READ ? null : option)}
          />
        </SlideSheet>
      )}
    </Panel>
  );
}
