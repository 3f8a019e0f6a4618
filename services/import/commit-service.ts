import { eq, ne, sql } from 'drizzle-orm';
import { BULK_ROWS } from '@/db/bulk';
import { changeBook, type Db } from '@/db/connection';
import { readProfile, writeProfile } from '@/db/profile-table';
import { policies } from '@/db/schema/policies';
import { fileLayouts, lastSync, syncChanges } from '@/db/schema/sync';
import { readBookStamp, writeFacts } from '@/db/sync-table';
import { factsToSave } from '@/rules/import/sync';
import type { AcceptedRow, ImportPlan } from '@/types/import-types';
import type { ChangeFlag } from '@/types/policy-types';
import { AgentError } from '@/utils/errors';
import { chunksOf, pacer, type Watch } from '@/utils/pacing';

const numbersFlagged = (flag: ChangeFlag) =>
  sql`(select json_group_array(${policies.policyNo}) from ${policies} where ${eq(policies.changeFlag, flag)})`;

/** Keeps what is needed to undo this sync, in place of what undid the last one. */
async function recordUndo(db: Db, fileName: string, changed: AcceptedRow[]) {
  await db.delete(lastSync);
  await db.delete(syncChanges);
  await db.insert(lastSync).values({
    fileName,
    previousSyncAt: (await readProfile(db)).lastSyncAt,
    previouslyNew: numbersFlagged('New'),
    previouslyPaid: numbersFlagged('Paid'),
  });
  for (const chunk of chunksOf(changed, BULK_ROWS)) {
    await db.run(
      sql`insert into ${syncChanges} (policy_id, before) select ${policies.id}, value from json_each(${JSON.stringify(chunk.map((row) => row.before))}) cross join ${policies} on ${policies.policyNo} = cast(value ->> 'policyNo' as integer)`
    );
  }
}

/** Saves a plan, all of it or none. Afterwards, sweep the attachment files of removed samples. */
export function commitImport(plan: ImportPlan, takesOlderFup = false, watch?: Watch) {
  const { new: added, paid, olderFup, edited } = plan.accepted;
  const others = [...edited, ...olderFup].filter((row) => factsToSave(row, takesOlderFup));
  const total = added.length + paid.length + others.length;
  const pace = pacer(watch);
  let done = 0;

  return changeBook(async (db) => {
    if ((await readBookStamp(db)).stamp !== plan.bookStamp) {
      throw new AgentError(
        'Your book has changed since this file was read. Choose the file again.'
      );
    }
    await db.delete(policies).where(eq(policies.isSample, true));
    await recordUndo(db, plan.fileName, [...paid, ...others]);
    await db.update(policies).set({ changeFlag: 'None' }).where(ne(policies.changeFlag, 'None'));
    for (const [changeFlag, rows] of [
      ['New', added],
      ['Paid', paid],
      ['None', others],
    ] as const) {
      const facts = rows.map((row) => factsToSave(row, takesOlderFup)!);
      await writeFacts(db, facts, { changeFlag }, (count) => pace((done += count) / total));
    }
    for (const [layout, choices] of Object.entries(plan.choices)) {
      await db
        .insert(fileLayouts)
        .values({ layout, choices })
        .onConflictDoUpdate({ target: fileLayouts.layout, set: { choices } });
    }
    await writeProfile(db, { lastSyncAt: Date.now() });
    await pace(1);
  });
}
