import { create } from 'zustand';
import { pickFiles } from '@/device/file-picker';
import { onFilesShared } from '@/device/incoming-files';
import { withAllTicked, withTickToggled } from '@/rules/import/sync/ticks';
import { commitImport } from '@/services/import/commit-service';
import {
  isPlanCurrent,
  NO_ANSWERS,
  openImport,
  planOpened,
  type Answers,
} from '@/services/import/plan-service';
import { loadPdfLibrary } from '@/services/import/tables/pdf';
import { ColumnsNeeded } from '@/services/import/tables/reading';
import { sweepAttachmentFiles } from '@/services/utilities/attachment-sweep-service';
import type { PickedFile } from '@/types/file-types';
import type { TableLayout } from '@/types/import-types';
import type { ImportPlan, TickGroup, Ticks } from '@/types/sync-types';
import type { DateOrder, OpenedFile } from '@/types/table-types';
import { Cancelled, explain } from '@/utils/errors';
import type { Watch } from '@/utils/pacing';
import { useBookStore } from './book-store';
import { showToast } from './toast-store';

interface ImportState {
  /** Kept, so that an answer about a column or a date needs no second parse. */
  opened: OpenedFile[];
  answers: Answers;
  plan: ImportPlan | null;
  /** The columns of a file that cannot be read until the agent assigns one. */
  unreadLayout: TableLayout | null;
  ticks: Ticks;
  work: { kind: 'reading' | 'saving'; share: number; stop(): void } | null;
  error: string | null;
}

const START: Omit<ImportState, 'work'> = {
  opened: [],
  answers: NO_ANSWERS,
  plan: null,
  unreadLayout: null,
  ticks: {},
  error: null,
};

export const useImportStore = create<ImportState>(() => ({ ...START, work: null }));
const { getState, setState } = useImportStore;

let running: Promise<unknown> = Promise.resolve();

async function work(kind: 'reading' | 'saving', job: (watch: Watch) => Promise<void>) {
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

/** Runs one job at a time, with progress and Cancel. Returns whether it finished. */
const runJob: typeof work = async (kind, job) => !getState().work && (running = work(kind, job));

async function makePlan(watch: Watch) {
  setState({ plan: null, unreadLayout: null });
  const { opened, answers } = getState();
  setState({ plan: await planOpened(opened, useBookStore.getState().today, answers, watch) });
}

/** Reads these files as one sync, on their own or together with those whose summary is open. */
const readFiles = (files: PickedFile[], joins = false) =>
  runJob('reading', async (watch) => {
    if (!joins) setState(START);
    const opened = await openImport(files, watch);
    setState({ opened: [...getState().opened, ...opened] });
    await makePlan(watch);
  });

export async function chooseImportFiles() {
  const picking = pickFiles().catch((error) => setState({ error: explain(error) }));
  // It loads while the agent is choosing. If it fails, reading a PDF will try again and say so.
  loadPdfLibrary().catch(() => undefined);
  const files = await picking;
  if (files?.length) await readFiles(files);
}

/** Opens the summary of each file that another app shares to this one. Returns how to stop. */
export const watchSharedFiles = (showImport: () => void) =>
  onFilesShared(
    async (files) => {
      while (getState().work) await running;
      showImport();
      await readFiles(files, getState().plan !== null);
    },
    (error) => {
      showImport();
      setState({ error: explain(error) });
    }
  );

function answer(change: (answers: Answers) => Partial<Answers>) {
  const { answers } = getState();
  setState({ answers: { ...answers, ...change(answers) } });
  return runJob('reading', makePlan);
}

/** Reads the files again, with each column of this layout taken as the given field. */
export const assignColumns = (layoutKey: string, fields: TableLayout['fields']) =>
  answer(({ choices }) => ({
    choices: { ...choices, [layoutKey]: Object.fromEntries(fields.entries()) },
  }));

export const answerDateOrder = (table: string, order: DateOrder) =>
  answer(({ dateOrders }) => ({ dateOrders: { ...dateOrders, [table]: order } }));

export const answerNewerList = (key: string, digest: number) =>
  answer(({ newerLists }) => ({ newerLists: { ...newerLists, [key]: digest } }));

/** Plans again if the book has changed, as when the agent has added a policy that a bill names. */
export async function refreshPlan() {
  const { plan } = getState();
  const isStale = plan !== null && !(await isPlanCurrent(plan).catch(() => true));
  if (isStale && getState().plan === plan) await runJob('reading', makePlan);
}

export async function confirmImport() {
  const { plan, ticks } = getState();
  const save = async (watch: Watch) => {
    const isSync = await commitImport(plan!, ticks, watch);
    setState(START);
    if (isSync) sweepAttachmentFiles().catch(console.warn);
    else showToast('Nothing was new, so your book is as it was.');
  };
  return plan !== null && runJob('saving', save);
}

export const toggleTick = (group: TickGroup, key: string) =>
  setState(({ ticks }) => ({ ticks: withTickToggled(ticks, group, key) }));

export const tickAll = (group: TickGroup, all: boolean) =>
  setState(({ ticks }) => ({ ticks: withAllTicked(ticks, group, all) }));

export function abandonImport() {
  getState().work?.stop();
  setState(START);
}
