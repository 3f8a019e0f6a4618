import { gte } from 'drizzle-orm';
import { readBook } from '@/db/connection';
import { readPolicies } from '@/db/policy-table';
import { readProfile } from '@/db/profile-table';
import { quoteShares } from '@/db/schema/activity';
import { policies } from '@/db/schema/policies';
import type { DueSegment, Round } from '@/types/due-types';
import type { Day } from '@/types/policy-types';
import { readDueNotice } from './due-notice-service';
import { isShareOfFup, readDueView, type DueEntry } from './due-service';

const placeOf = ({ fup, number }: DueEntry) => `${fup} ${String(number).padStart(9, '0')}`;

/** Where "Send one by one" stands in today's list. `stop` is null at the end of it. */
export const loadRoundStep = (segment: DueSegment, round: Round, today: Day) =>
  readBook(async (db) => {
    const { leadDays } = await readProfile(db);
    const { entries } = await readDueView(db, { search: round.search, segment }, today, leadDays);
    const shares = await db
      .select({ policyNo: policies.policyNo })
      .from(quoteShares)
      .innerJoin(policies, isShareOfFup)
      .where(gte(quoteShares.sharedAt, round.startedAt));
    const shared = new Set(shares.map(({ policyNo }) => Number(policyNo)));
    const found = entries.findIndex((entry) =>
      round.isPast
        ? placeOf(entry) > round.place && !shared.has(entry.number)
        : placeOf(entry) >= round.place
    );
    const index = found < 0 ? entries.length : found;
    const [entry, previous] = [entries[index], entries[index - 1]];
    const [policy] = entry ? await readPolicies(db, [entry.number], today) : [];
    return {
      count: entries.length,
      shared: entries.filter(({ number }) => shared.has(number)).length,
      position: index + 1,
      previousPlace: previous ? placeOf(previous) : null,
      stop:
        entry && policy
          ? { place: placeOf(entry), quote: await readDueNotice(db, policy, today) }
          : null,
    };
  });

export type RoundStep = Awaited<ReturnType<typeof loadRoundStep>>;
