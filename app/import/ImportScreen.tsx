import { useEffect } from 'react';
import { ColumnsPanel } from '@/components/import/ColumnsPanel';
import { PlanSummary } from '@/components/import/PlanSummary';
import {
  ActionButton,
  BlankState,
  Notice,
  Page,
  Panel,
  ProgressTrack,
  Txt,
} from '@/components/kit';
import { shareFile } from '@/device/file-sharing';
import { useAction } from '@/hooks/useAction';
import { templateCsv } from '@/services/policies/policy-export-service';
import {
  abandonImport,
  chooseImportFile,
  confirmImport,
  useImportStore,
} from '@/stores/import-store';
import type { ScreenProps } from '@/types/route-types';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { file, plan, unreadLayout, work, error } = useImportStore();
  useEffect(() => abandonImport, []);
  const saveTemplate = useAction(
    () => shareFile('policy-template.csv', templateCsv(), 'text/csv'),
    'toast'
  );
  const confirm = async () => {
    if (await confirmImport()) navigation.replace('Changes');
  };

  if (work) {
    return (
      <Page title="Import" subtitle={file?.name}>
        <Panel>
          <ProgressTrack
            label={work.kind === 'reading' ? 'Checking the file' : 'Saving'}
            share={work.share}
          />
          <Txt colour="muted">Your book stays as it is until every row is saved.</Txt>
          <ActionButton look="outlined" label="Cancel" onPress={work.stop} />
        </Panel>
      </Page>
    );
  }
  if (plan) {
    return (
      <Page
        title="Check and confirm"
        subtitle={`${plan.fileName} · nothing is saved yet`}
        footer={
          <>
            <Notice tone="bad" message={error} />
            {plan.preview.length > 0 && <ActionButton label="Confirm import" onPress={confirm} />}
            <ActionButton look="plain" label="Choose another file" onPress={chooseImportFile} />
          </>
        }>
        <PlanSummary plan={plan} />
      </Page>
    );
  }
  return (
    <Page
      title="Import"
      subtitle={file?.name}
      footer={
        <>
          <ActionButton
            icon="folder-open-outline"
            label="Choose a file"
            onPress={chooseImportFile}
          />
          <ActionButton look="plain" label="Get a blank template" onPress={saveTemplate.run} />
        </>
      }>
      <Notice tone="bad" message={error} />
      {unreadLayout ? (
        <ColumnsPanel layout={unreadLayout} />
      ) : (
        <BlankState
          icon="document-attach-outline"
          title="Choose your policy file"
          hint="A CSV from the agent portal or a spreadsheet, or a zip of them. You will see what it changes before anything is saved."
        />
      )}
    </Page>
  );
}
