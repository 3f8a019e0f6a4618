import { useNavigation } from '@react-navigation/native';
import { countTicked, type Tickable } from '@/rules/import/sync/ticks';
import { useImportStore } from '@/stores/import-store';
import type { ImportPlan } from '@/types/sync-types';
import { formatCount } from '@/utils/format';
import { ActionButton, FigureTile, TileGrid, Txt } from '../kit';
import { ChangeCard } from './ChangeCard';
import { ColumnsPanel } from './ColumnsPanel';
import { DateQuestionPanel } from './DateQuestionPanel';
import { DownloadOrderNotice, DownloadOrderPanel } from './DownloadOrder';
import { FilesPanel } from './FilesPanel';
import { NoteCard } from './NoteCard';
import { groupsOf, type GroupKey, type ShownGroup } from './plan-groups';
import { PlanNotices } from './PlanNotices';
import { SaveRejectsButton } from './SaveRejectsButton';

const FIRST_REJECTS = 3;

export function PlanSummary({ plan }: { plan: ImportPlan }) {
  const navigation = useNavigation();
  const ticks = useImportStore((state) => state.ticks);
  const { rejected, layouts, preview } = plan;
  // Statements that add up, with every row read, leave no column in doubt.
  const isProved = rejected.length === 0 && plan.files.every(({ statement }) => statement?.isWhole);
  const openRows = (group: GroupKey) => navigation.navigate('ImportRows', { group });
  const noteOf = ({ tickGroup, rows }: ShownGroup) =>
    tickGroup && ticks[tickGroup]
      ? `${formatCount(countTicked(ticks, tickGroup, rows as Tickable[]))} ticked`
      : undefined;
  const heading = (text: string) => (
    <Txt role="heading" aria-level={2} kind="heading">
      {text}
    </Txt>
  );
  return (
    <>
      {plan.dateQuestions.map((question) => (
        <DateQuestionPanel key={question.table} question={question} />
      ))}
      {plan.downloads.map(
        (order) => order.basis !== 'files' && <DownloadOrderPanel key={order.key} order={order} />
      )}
      <FilesPanel files={plan.files} />
      <TileGrid>
        {groupsOf(plan).map((group) => (
          <FigureTile
            key={group.key}
            label={group.label}
            value={formatCount(group.count)}
            note={noteOf(group)}
            onPress={() => openRows(group.key)}
          />
        ))}
      </TileGrid>
      {plan.downloads.map(
        (order) => order.basis === 'files' && <DownloadOrderNotice key={order.key} order={order} />
      )}
      <PlanNotices plan={plan} onOpen={openRows} />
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
          <SaveRejectsButton load={async () => rejected} />
        </>
      )}
      {preview.length > 0 && heading('First policies, as understood')}
      {preview.map((policy, index) => (
        <ChangeCard key={policy.policyNo} tone="brand" after={policy} showsAll={index === 0} />
      ))}
      {!isProved && layouts.map((layout) => <ColumnsPanel key={layout.key} layout={layout} />)}
    </>
  );
}
