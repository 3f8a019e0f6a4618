// Which tables a piece of work read, and whether any has been written since. Both come from the text
// of the statements, so no service has to declare them. A doubt always counts as a change.

const WORD = /\w+/g;
const WRITTEN = /\b(?:into|update(?: or \w+)?|delete from)\s+["`]?(\w+)/gi;
/** A bulk insert is long, and names its table at its start. */
const INSERT_HEAD = 200;
const EVERY_TABLE = '*';

let revision = 0;
const writtenAt = new Map<string, number>();
const openReadings = new Set<Reading>();

export interface Reading {
  since: number;
  /** Every word of its statements, which include the names of its tables. */
  words: Set<string>;
}

/** Goes up with every write. */
export const currentRevision = () => revision;

export function noteRead(words: Iterable<string>) {
  for (const reading of openReadings) for (const word of words) reading.words.add(word);
}

export const wordsOf = (statement: string) => statement.match(WORD) ?? [];

export function tablesWrittenBy(statement: string): string[] {
  // Other tables' rows go with a policy.
  if (/delete from ["`]?policies/i.test(statement.slice(0, INSERT_HEAD))) return [EVERY_TABLE];
  const text = /^\s*insert/i.test(statement) ? statement.slice(0, INSERT_HEAD) : statement;
  return Array.from(text.matchAll(WRITTEN), (match) => match[1]!);
}

export function noteWritten(tables: Iterable<string> = [EVERY_TABLE]) {
  revision += 1;
  for (const table of tables) writtenAt.set(table, revision);
}

/** Runs `work`, and adds to `reading` all that anything reads meanwhile. */
export async function whileReading<Result>(reading: Reading, work: () => PromiseLike<Result>) {
  reading.since = revision;
  openReadings.add(reading);
  try {
    return await work();
  } finally {
    openReadings.delete(reading);
  }
}

export const newReading = (...tables: string[]): Reading => ({
  since: revision,
  words: new Set(tables),
});

export function isOutdated({ since, words }: Reading) {
  for (const [table, at] of writtenAt) {
    if (at > since && (table === EVERY_TABLE || words.has(table))) return true;
  }
  return false;
}
