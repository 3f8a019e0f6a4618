import { and, lt, sql } from 'drizzle-orm';
import { isRoundSkipSql, NO_MARKS } from '@/db/activity-marks';
import { recordActivity } from '@/db/activity-table';
import { valueList } from '@/db/bulk';
import { changeBook, keptRead, readBook } from '@/db/connection';
import { activity } from '@/db/schema/activity';
import { canBeChased } from '@/rules/due/dues';
import { holdOf, isBeingCollected } from '@/rules/due/holds';
import type { ClientEvent } from '@/types/activity-types';
import { HOLDS, type DueView, type Hold } from '@/types/due-types';
import type { Day } from '@/types/policy-types';
import { fromDate } from '@/utils/days';
import { readChased, readChasedPolicy } from './chased-policies';
import type { DueEntry } from './due-entries';
import { readDueNotice } from './due-notice-service';
import { readDueView, readNarrowed } from './due-view';

// "Send one by one" keeps no position. Whoever is next follows from the list and the log, so a round
// can be left at any moment, and picked up from any screen or day.

const readPhoneless = keptRead((db, list: DueView['list'], today: Day, leadDays: number) =>
  readNarrowed(db, { list, search: '', filters: ['NoPhone'] }, today, leadDays)
);

const countClients = (entries: DueEntry[]) => new Set(entries.map(({ clientId }) => clientId)).size;

/**
 * The next client of a round, or null at its end, and how many clients wait or are passed over.
 * `keptId` is a policy that stays on screen although it may have been sent.
 */
export const loadRound = (view: DueView, keptId: string | null, today: Day, leadDays: number) =>
  readBook(async (db) => {
    const { entries, marks } = await readDueView(db, view, today, leadDays);
    const groups: Record<Hold | 'Waiting', DueEntry[]> = {
      Waiting: [],
      Died: [],
      Sent: [],
      Paid: [],
      Promised: [],
      Collected: [],
      Skipped: [],
    };
    for (const entry of entries) {
      const { number, paidBy, deadline } = entry;
      const isCollected =
        isBeingCollected(paidBy, deadline.stage) && !view.filters.includes(paidBy);
      groups[holdOf(marks.get(number) ?? NO_MARKS, isCollected, today) ?? 'Waiting'].push(entry);
    }
    // Having to find a number would break the round's stride, so those clients come last.
    const phoneless = await readPhoneless(db, view.list, today, leadDays);
    const next = groups.Waiting.find(({ number }) => !phoneless?.has(number)) ?? groups.Waiting[0];
    const kept = keptId === null ? null : await readChasedPolicy(db, keptId, today);
    const isListed = kept && entries.some(({ number }) => number === Number(kept.policyNo));
    const [policy] =
      isListed && canBeChased(kept)
        ? [kept]
        : await readChased(db, next ? [next.number] : [], today);
    return {
      notice: policy ? await readDueNotice(db, policy, today) : null,
      waiting: countClients(groups.Waiting),
      held: Object.fromEntries(HOLDS.map((hold) => [hold, countClients(groups[hold])])) as Record<
        Hold,
        number
      >,
      skipped: groups.Skipped.map(({ number }) => number),
    };
  });

/** Passes over these premiums for the rest of today. */
export const skipInRound = (about: ClientEvent[], now = new Date()) =>
  changeBook(async (db) => {
    await db.delete(activity).where(and(isRoundSkipSql, lt(activity.day, fromDate(now))));
    await recordActivity(db, { kind: 'Skip' }, about, now);
  });

export const unskip = (numbers: readonly number[]) =>
  changeBook((db) =>
    db
      .delete(activity)
      .where(and(isRoundSkipSql, sql`${activity.policyNo} in ${valueList(numbers)}`))
  );
