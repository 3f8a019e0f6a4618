import { useEffect, useMemo, useState } from 'react';
import type { Listing } from '@/types/query-types';
import { Cancelled } from '@/utils/errors';
import { listingOf } from '@/utils/listing';
import { sortedTexts } from '@/utils/paced-sort';
import { chunksOf, pacer, type Pace } from '@/utils/pacing';
import type { PlanRow, ShownGroup } from './plan-groups';
import { wordsOf } from './PlanRowCard';

const AT_ONCE = 1000;

/** Each row as its words and its index: by name or, for notes, in the file's order. */
async function keysOf(rows: readonly PlanRow[]) {
  const pace = pacer();
  const keys: string[] = [];
  for (const chunk of chunksOf(rows, AT_ONCE)) {
    for (const row of chunk) keys.push(`${wordsOf(row).toLowerCase()}\n${keys.length}`);
    await pace(0);
  }
  return rows[0] && 'reason' in rows[0] ? keys : sortedTexts(keys, pace);
}

async function find(rows: readonly PlanRow[], keys: string[], sought: string, pace: Pace) {
  const words = sought.split(/\s+/);
  const found: PlanRow[] = [];
  for (const chunk of chunksOf(keys, AT_ONCE)) {
    for (const text of chunk) {
      const end = text.lastIndexOf('\n');
      if (words.every((word) => text.lastIndexOf(word, end - word.length) >= 0))
        found.push(rows[Number(text.slice(end + 1))]!);
    }
    await pace(0);
  }
  return found;
}

/** A group's rows that have every word sought. Null until the group's first are ready. */
export function useFoundRows(group: ShownGroup, sought: string) {
  const [found, setFound] = useState<{ group: ShownGroup; listing: Listing<PlanRow> }>();
  const sorting = useMemo(() => keysOf(group.rows), [group]);
  useEffect(() => {
    const stopper = new AbortController();
    const pace = pacer({ signal: stopper.signal });
    sorting
      .then((keys) => find(group.rows, keys, sought, pace))
      .then((rows) => setFound({ group, listing: listingOf(`${group.key} ${sought}`, rows) }))
      .catch((error) => error instanceof Cancelled || console.warn(error));
    return () => stopper.abort();
  }, [group, sorting, sought]);
  return found?.group === group ? found.listing : null;
}
