import { create } from 'zustand';
import { pickFile } from '@/device/file-picker';
import { commitImport } from '@/services/import/commit-service';
import { planImport } from '@/services/import/plan-service';
import { ColumnsNeeded } from '@/services/import/table-reader';
import { sweepAttachmentFiles } from '@/services/utilities/attachment-sweep-service';
import type { PickedFile } from '@/types/file-types';
import type { Field, ImportPlan, TableLayout } from '@/types/import-types';
import { Cancelled, explain } from '@/utils/errors';
import type { Watch } from '@/utils/pacing';
import { useBookStore } from './book-store';

interface ImportState {
  file: PickedFile | null;
  choices: ImportPlan['choices'];
  plan: ImportPlan | null;
  /** The columns of a file that cannot be read until the agent assigns one. */
  unreadLayout: TableLayout | null;
  takesOlderFup: boolean;
  work: { kind: 'reading' | 'saving'; share: number; stop(): void } | null;
  error: string | null;
}

const START: ImportState = {
  file: null,
  choices: {},
  plan: null,
  unreadLayout: null,
  takesOlderFup: false,
  work: null,
  error: null,
};

export const useImportStore = create(() => START);
const { getState, setState } = useImportStore;

/** Runs one job at a time, with progress and Cancel. Returns whether it finished. */
async function runJob(kind: 'reading' | 'saving', job: (watch: Watch) => Promise<void>) {
  if (getState().work) return false;
  const stopper = new AbortController();
  const onProgress = (share: number) =>
    setState({ work: { kind, share, stop: () => stopper.abort() } });
  setState({ error: null });
  onProgress(0);
  try {
    await job({ signal: stopper.signal, onProgress });
    return true;
  } catch (error) {
    if (error instanceof ColumnsNeeded) setState({ unreadLayout: error.layout });
    if (!(error instanceof Cancelled)) setState({ error: explain(error) });
    return false;
  } finally {
    setState({ work: null });
  }
}

const readFile = (file: PickedFile, choices: ImportState['choices']) =>
  runJob('reading', async (watch) => {
    setState({ file, choices, plan: null, unreadLayout: null, takesOlderFup: false });
    setState({ plan: await planImport(file, useBookStore.getState().today, choices, watch) });
  });

export async function chooseImportFile() {
  const file = await pickFile().catch((error) => setState({ error: explain(error) }));
  if (file) await readFile(file, {});
}

/** Reads the file again, with each column of this layout taken as the given field. */
export async function assignColumns(layoutKey: string, fields: (Field | null)[]) {
  const { file, choices } = getState();
  if (file) await readFile(file, { ...choices, [layoutKey]: Object.fromEntries(fields.entries()) });
}

export async function confirmImport() {
  const { plan, takesOlderFup } = getState();
  const isSaved =
    plan !== null && (await runJob('saving', (watch) => commitImport(plan, takesOlderFup, watch)));
  if (isSaved) {
    setState(START);
    sweepAttachmentFiles().catch(console.warn);
  }
  return isSaved;
}

export const setTakesOlderFup = (takesOlderFup: boolean) => setState({ takesOlderFup });

export function abandonImport() {
  const { work } = getState();
  work?.stop();
  setState({ ...START, work });
}
