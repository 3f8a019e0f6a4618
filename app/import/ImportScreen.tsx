import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { ColumnsPanel } from '@/components/import/ColumnsPanel';
import { CoveragePanel } from '@/components/import/CoveragePanel';
import { DownloadsPanel } from '@/components/import/DownloadsPanel';
import { PlanSummary } from '@/components/import/PlanSummary';
import { ActionButton, Notice, Page, Panel, ProgressTrack, Txt } from '@/components/kit';
import { shareFile } from '@/device/file-sharing';
import { useAction } from '@/hooks/useAction';
import { templateCsv } from '@/services/policies/policy-export-service';
import {
  abandonImport,
  chooseImportFiles,
  confirmImport,
  refreshPlan,
  useImportStore,
} from '@/stores/import-store';
import type { ScreenProps } from '@/types/route-types';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { plan, unreadLayout, work, error } = useImportStore();
  useEffect(() => abandonImport, []);
  useFocusEffect(useCallback(() => void refreshPlan(), []));
  const saveTemplate = useAction(
    () => shareFile('policy-template.csv', templateCsv(), 'text/csv'),
    'toast'
  );
  const confirm = async () => {
    if (await confirmImport()) navigation.replace('Changes');
  };

  if (work) {
    return (
      <Page title="Import">
        <Panel>
          <ProgressTrack
            label={work.kind === 'reading' ? 'Checking' : 'Saving'}
            share={work.share}
          />
          <Txt colour="muted">Your book stays as it is until every row is saved.</Txt>
          <ActionButton look="outlined" label="Cancel" onPress={work.stop} />
        </Panel>
      </Page>
    );
  }
  if (plan) {
    const asked = plan.dateQuestions.some(({ answer }) => !answer)
      ? 'the dates'
      : plan.downloads.some(({ basis }) => !basis) && 'the due lists';
    const hasAny =
      plan.files.some(({ statement }) => statement) ||
      Object.values(plan.accepted).some((rows) => rows.length > 0);
    return (
      <Page
        title="Check and confirm"
        subtitle={`${plan.fileName} · nothing is saved yet`}
        footer={
          <>
            <Notice tone="bad" message={error} />
            <Notice
              tone="warn"
              message={asked && `First answer the question about ${asked}, above.`}
            />
            {hasAny && (
              <ActionButton label="Confirm import" disabled={Boolean(asked)} onPress={confirm} />
            )}
            <ActionButton look="plain" label="Choose another file" onPress={chooseImportFiles} />
          </>
        }>
        <PlanSummary plan={plan} />
      </Page>
    );
  }
  return (
    <Page
      title="Import"
      footer={
        <>
          <Notice tone="bad" message={error} />
          <ActionButton
            icon="folder-open-outline"
            label="Choose a file"
            onPress={chooseImportFiles}
          />
          <ActionButton look="plain" label="Get a blank template" onPress={saveTemplate.run} />
        </>
      }>
      {unreadLayout ? (
        <ColumnsPanel layout={unreadLayout} />
      ) : (
        <>
          <DownloadsPanel />
          <CoveragePanel />
        </>
      )}
    </Page>
  );
}
