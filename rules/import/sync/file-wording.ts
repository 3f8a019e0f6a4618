import type { Download, DownloadOrder, ReadFile } from '@/types/sync-types';
import type { StatementFacts } from '@/types/table-types';
import { formatCount, formatCounted, formatMoney, formatMonth } from '@/utils/format';
import { formatPolicies } from '../../policies/policy-text';
import { formatBatch } from './coverage';

export interface FileLine {
  kind: ReadFile['kind'];
  title: string;
  /** What was found in it. */
  detail: string;
  /** Whether it proved itself complete. Null for a register, which cannot. */
  proof: { isSound: boolean; text: string } | null;
}

function titleOf({ kind, name, statement }: ReadFile) {
  if (!statement) return name;
  const { month, batch } = statement;
  const title =
    kind === 'dueList'
      ? 'Premium Due List'
      : batch
        ? `${formatBatch(batch)} commission bill`
        : 'Commission bill';
  return month === null ? title : `${title}, ${formatMonth(month)}`;
}

function proofOf(kind: ReadFile['kind'], { isWhole, addsUp, month }: StatementFacts) {
  if (isWhole) return { isSound: true, text: 'Adds up to its Grand Total.' };
  const lack = !addsUp
    ? 'No Grand Total'
    : month === null
      ? 'No title'
      : 'Not every row could be read';
  const effect =
    kind === 'dueList'
      ? 'nobody is taken as paid for being absent'
      : month === null
        ? 'each row counts in the month it was paid'
        : 'it may not be complete';
  return { isSound: false, text: `${lack}, so ${effect}.` };
}

const totalOf = (files: readonly ReadFile[], figure: 'premium' | 'commission') =>
  formatMoney(files.reduce((sum, { statement }) => sum + statement![figure], 0));

export function fileLine(file: ReadFile): FileLine {
  const { kind, name, statement, rows, isKnown } = file;
  const title = titleOf(file);
  if (!statement) return { kind, title, detail: formatCounted(rows, 'row'), proof: null };
  const detail = [
    kind === 'dueList'
      ? `${formatPolicies(rows)}, ${totalOf([file], 'premium')} due`
      : `${formatCounted(rows, 'row')}, ${totalOf([file], 'commission')} commission`,
    statement.agentCode && `agency ${statement.agentCode}`,
    isKnown ? 'already imported' : name,
  ];
  return {
    kind,
    title,
    detail: detail.filter(Boolean).join(' · '),
    proof: proofOf(kind, statement),
  };
}

/** Many files in few lines: the whole lists as one, the whole bills as one, and any other by itself. */
export function gatheredLines(files: readonly ReadFile[]): FileLine[] {
  const gathered = (['dueList', 'commissionBill'] as const).flatMap((kind) => {
    const whole = files.filter((file) => file.kind === kind && file.statement!.isWhole);
    if (whole.length < 2) return whole.map(fileLine);
    const months = whole.map(({ statement }) => statement!.month!);
    const span = new Set([Math.min(...months), Math.max(...months)].map(formatMonth));
    const known = whole.filter(({ isKnown }) => isKnown).length;
    const detail = [
      [...span].join(' to '),
      kind === 'commissionBill' && `${totalOf(whole, 'commission')} commission`,
      known > 0 && `${known} already imported`,
    ];
    return {
      kind,
      title: formatCounted(
        whole.length,
        kind === 'dueList' ? 'Premium Due List' : 'commission bill'
      ),
      detail: detail.filter(Boolean).join(' · '),
      proof: { isSound: true, text: 'Each adds up to its Grand Total.' },
    };
  });
  return [...gathered, ...files.filter(({ statement }) => !statement?.isWhole).map(fileLine)];
}

/** The portal gives each download of a month's list the same file name. */
export function downloadName(list: Download, { lists }: DownloadOrder) {
  if (lists[0].isHeld) return list.isHeld ? 'The one imported before' : 'The one chosen now';
  if (lists[0].fileName !== lists[1].fileName) return list.fileName;
  return `The one with ${formatMoney(list.premium)} due`;
}

export function downloadText({ premium, unpaid, names }: Download) {
  const total = `${formatMoney(premium)} due.`;
  if (unpaid === 0) return `${total} Everyone who owes on it also owes on the other.`;
  const more = unpaid > names.length ? ` and ${formatCount(unpaid - names.length)} more` : '';
  const who = names.length > 0 ? names.join(', ') + more : formatPolicies(unpaid);
  return `${total} Unpaid on this one, paid on the other: ${who}.`;
}

export function orderText(order: DownloadOrder) {
  const { lists, month } = order;
  const [newer, older] = lists[0].digest === order.newer ? lists : [lists[1], lists[0]];
  const moves = [
    older.unpaid > 0 && `${formatCount(older.unpaid)} paid`,
    newer.unpaid > 0 && `${formatCount(newer.unpaid)} came back on the list`,
  ];
  return `There are two downloads of the ${formatMonth(month)} due list. ${downloadName(newer, order)} is taken as the newer: between them, ${moves.filter(Boolean).join(' and ')}.`;
}
