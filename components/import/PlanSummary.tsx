import { useNavigation } from '@react-navigation/native';
import { isUnknownHeading } from '@/rules/import/headings';
import { formatPolicies } from '@/rules/policies/policy-text';
import { setTakesOlderFup, useImportStore } from '@/stores/import-store';
import type { ImportPlan } from '@/types/import-types';
import { formatCount } from '@/utils/format';
import { ActionButton, FigureTile, Notice, TileGrid, ToggleRow, Txt } from '../kit';
import { ChangeCard } from './ChangeCard';
import { ColumnsPanel } from './ColumnsPanel';
import { NoteCard } from './NoteCard';
import { groupsOf, type GroupKey } from './plan-groups';
import { SaveRejectsButton } from './SaveRejectsButton';

const FIRST_REJECTS = 3;

export function PlanSummary({ plan }: { plan: ImportPlan }) {
  const navigation = useNavigation();
  const takesOlderFup = useImportStore((state) => state.takesOlderFup);
  const { rejected, accepted, layouts, preview } = plan;
  const openRows = (group: GroupKey) => navigation.navigate('ImportRows', { group });
  const unknown = layouts.flatMap(({ headings, fields }) =>
    headings.filter((heading, column) => !fields[column] && isUnknownHeading(heading))
  );
  const heading = (text: string) => (
    <Txt role="heading" aria-level={2} kind="heading">
      {text}
    </Txt>
  );
  return (
    <>
      <TileGrid>
        {groupsOf(plan).map(({ key, label, count }) => (
          <FigureTile
            key={key}
            label={label}
            value={formatCount(count)}
            onPress={() => openRows(key)}
          />
        ))}
      </TileGrid>
      {plan.remarks.map((remark, index) => (
        <Notice key={index} message={remark} />
      ))}
      <Notice
        tone="warn"
        message={
          unknown.length > 0 &&
          `Not recognised, so not read: ${unknown.slice(0, 6).join(', ')}${unknown.length > 6 ? ' and more' : ''}. You can assign them under Columns.`
        }
      />
      <Notice
        tone="warn"
        message={
          accepted.olderFup.length > 0 &&
          `For ${formatPolicies(accepted.olderFup.length)}, the file’s FUP is earlier than your book’s. That usually means an old file, so your book’s FUP and status are kept.`
        }>
        <ToggleRow
          label="Take the file’s FUP instead"
          hint="Only if those payments bounced."
          value={takesOlderFup}
          onChange={setTakesOlderFup}
        />
      </Notice>
      {rejected.length > 0 && (
        <>
          {heading('Rejected rows')}
          {rejected.slice(0, FIRST_REJECTS).map((note, index) => (
            <NoteCard key={index} tone="bad" note={note} />
          ))}
          {rejected.length > FIRST_REJECTS && (
            <ActionButton
              look="plain"
              label={`See all ${formatCount(rejected.length)}`}
              onPress={() => openRows('rejected')}
            />
          )}
          <SaveRejectsButton rejected={rejected} />
        </>
      )}
      {preview.length > 0 && heading('First policies, as understood')}
      {preview.map((policy, index) => (
        <ChangeCard key={policy.policyNo} tone="brand" after={policy} showsAll={index === 0} />
      ))}
      {layouts.map((layout) => (
        <ColumnsPanel key={layout.key} layout={layout} />
      ))}
    </>
  );
}
