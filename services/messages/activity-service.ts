import { and, countDistinct, desc, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { hasDiedSql, isRoundSkipSql } from '@/db/activity-marks';
import { isOfClientSql } from '@/db/activity-sql';
import {
  forgetActivity,
  readLastContacts,
  readLastSent,
  recordActivity,
} from '@/db/activity-table';
import { changeBook, readBook, type Db } from '@/db/connection';
import { activity } from '@/db/schema/activity';
import type { Activity, Letter, Party } from '@/types/activity-types';
import type { Day, Paise } from '@/types/policy-types';
import { AgentError } from '@/utils/errors';

const a = activity;

export const MOST_NOTE_LENGTH = 1000;

/** One thing that was done, with how many policies it was about and the sum of their amounts. */
export interface HistoryItem extends Activity {
  policies: number;
}

/** A client's history, newest first. With a policy, only what concerns it or the client as a whole. */
export const listHistory = ({ clientId, policyNo }: Party, limit: number): Promise<HistoryItem[]> =>
  readBook((db) =>
    db
      .select({
        ...getTableColumns(a),
        policies: countDistinct(a.policyNo),
        amount: sql<Paise | null>`sum(${a.amount})`,
      })
      .from(a)
      .where(
        and(
          isOfClientSql(clientId),
          sql`${isRoundSkipSql} is not true`,
          policyNo === null
            ? undefined
            : or(eq(a.policyNo, policyNo), isNull(a.policyNo), eq(a.event, 'Birthday'))
        )
      )
      .groupBy(a.at, a.kind, a.event, a.channel, a.delivery, a.note)
      .orderBy(desc(a.at), desc(a.id))
      .limit(limit)
  );

export const loadLastContact = (clientId: number) =>
  readBook(async (db) => (await readLastContacts(db, [clientId])).get(clientId) ?? null);

export const loadHasDied = (clientId: number) =>
  readBook(
    async (db) => (await db.values<[0 | 1]>(sql`select ${hasDiedSql(clientId)}`))[0]![0] === 1
  );

export async function addNote(party: Party, typed: string, now = new Date()) {
  const note = typed.trim();
  if (note === '') throw new AgentError('Type the note first.');
  if (note.length > MOST_NOTE_LENGTH) throw new AgentError('A note holds up to 1,000 characters.');
  await changeBook((db) => recordActivity(db, { kind: 'Note', note }, [party], now));
}

export const removeActivity = (ids: readonly number[]) =>
  changeBook((db) => forgetActivity(db, ids));

/** For a message that the agent backed out of in the other app. It goes from each of its policies. */
export const unsend = ({ at, day, channel }: Activity) =>
  changeBook((db) =>
    db
      .delete(a)
      .where(and(eq(a.kind, 'Message'), eq(a.day, day), eq(a.at, at), eq(a.channel, channel!)))
  );

/** Words a message from the book. Null when there is nothing to say any more. */
export type Compose<Subject> = (db: Db, subject: Subject, today: Day) => Promise<Letter | null>;

export const loadLetter = <Subject>(compose: Compose<Subject>, subject: Subject, today: Day) =>
  readBook(async (db) => {
    const letter = await compose(db, subject, today);
    return letter && { letter, lastSent: (await readLastSent(db, letter.about[0]!)) ?? null };
  });
