import type { Statement } from '@/types/statement-types';
import type { HeldStatement, WholeList } from '@/types/sync-types';

const PRIME = 2_147_483_647;

/** Adds a row's figures to a statement's digest. The order of the rows makes no difference. */
export function digestWith(digest: number, ...figures: (number | null)[]) {
  let hash = 17;
  for (const figure of figures) {
    hash = Math.imul(hash ^ (figure ?? 0), 0x5bd1e995);
    hash ^= hash >>> 15;
  }
  return (digest + (hash >>> 1)) % PRIME;
}

/** The portal prints one code as LIC00123456 and as 123456. */
const plainCode = (code: string | null) =>
  code === null ? null : code.toUpperCase().replace(/^(?:LIC)?0*(?=.)/, '');

/** Whether `held` is this statement, or a fuller copy of it. */
export function isCopyOf(statement: Statement, held: Statement) {
  const agrees = <Value>(own: Value | null, other: Value | null) => own === null || own === other;
  return (
    statement.kind === held.kind &&
    statement.digest === held.digest &&
    (held.isWhole || !statement.isWhole) &&
    agrees(statement.month, held.month) &&
    agrees(statement.batch, held.batch) &&
    agrees(plainCode(statement.agentCode), plainCode(held.agentCode)) &&
    agrees(plainCode(statement.branch), plainCode(held.branch))
  );
}

/** Gives each titled statement its agency. One that names no branch is at its code's only branch. */
export function nameAgencies(statements: readonly HeldStatement[]) {
  const branches = new Map<string | null, Set<string | null>>();
  for (const { agentCode, branch } of statements) {
    const code = plainCode(agentCode);
    if (branch !== null)
      branches.set(code, (branches.get(code) ?? new Set()).add(plainCode(branch)));
  }
  for (const statement of statements) {
    const code = plainCode(statement.agentCode);
    const known = [...(branches.get(code) ?? [])];
    const branch = plainCode(statement.branch) ?? (known.length === 1 ? known[0] : null);
    statement.agency = statement.month === null ? null : `${code} ${branch}`;
  }
}

const isWholeList = (one: HeldStatement): one is WholeList =>
  one.kind === 'dueList' && one.isWhole && one.agency !== null;

/** The whole lists of each agency and month that has several. The highest id is the newest download. */
export function redrawnLists(statements: readonly HeldStatement[]) {
  const groups = new Map<string, WholeList[]>();
  for (const list of statements.filter(isWholeList).sort((a, b) => a.id - b.id)) {
    const key = `${list.agency} ${list.month}`;
    groups.set(key, [...(groups.get(key) ?? []), list]);
  }
  return [...groups.values()].filter((lists) => lists.length > 1);
}

export function markSuperseded(statements: readonly HeldStatement[]) {
  for (const lists of redrawnLists(statements)) {
    for (const list of lists) {
      list.isSuperseded = list !== lists.at(-1);
      list.supersedes = list.isSuperseded ? undefined : lists.slice(0, -1);
    }
  }
}

/** The lists whose silence counts, oldest first. */
export const wholeLists = (statements: readonly HeldStatement[]) =>
  statements
    .filter(isWholeList)
    .filter(({ isSuperseded }) => !isSuperseded)
    .sort((a, b) => a.month - b.month);
