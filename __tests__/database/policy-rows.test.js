import { sql } from 'drizzle-orm';
import { changeBook, readBook } from '@/db/connection';
import { selectPolicies } from '@/db/policy-rows';
import { policyColumns } from '@/db/policy-sql';
import { policies } from '@/db/schema/policies';
import { fixture, freshBook, importFile, TODAY } from '../support/book';

test('policies are read as drizzle would read them, on whichever day is asked', async () => {
  await freshBook();
  await importFile(fixture('books/book.csv'));
  const typed = { typed: { fup: true }, details: { Nominee: 'it’s "me"' }, isHandEdited: true };
  await changeBook((db) =>
    db
      .update(policies)
      .set(typed)
      .where(sql`policy_no % 3 = 0`)
  );
  const onDay = (day) =>
    readBook(async (db) => {
      const rows = await selectPolicies(db, day, sql`order by policy_no`);
      expect(rows).toEqual(
        await db.select(policyColumns(day)).from(policies).orderBy(policies.policyNo)
      );
      return rows;
    });
  const today = await onDay(TODAY);
  expect(today).toHaveLength(600);
  expect(await onDay(20300101)).not.toEqual(today);
});
