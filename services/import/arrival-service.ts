import type { Db } from '@/db/connection';
import { readEvidence, readStatements, writeRuns } from '@/db/evidence-table';
import { readRateCard } from '@/db/policy-table';
import { readFacts, writeFacts } from '@/db/sync-table';
import { newDraft } from '@/rules/import/sync/draft';
import { guardTyped } from '@/rules/import/sync/row-change';
import { settleWeighed } from '@/rules/import/sync/settling';
import { wholeLists } from '@/rules/import/sync/statements';
import { fromMoment } from '@/utils/days';

/** Applies what lists and bills said of a policy before the agent added it by hand. */
export async function applyKeptEvidence(db: Db, policyNo: string) {
  const number = Number(policyNo);
  const statements = await readStatements(db);
  const evidence = (await readEvidence(db, [number], statements)).get(number);
  if (!evidence) return;
  const facts = (await readFacts(db, [number])).get(number)!;
  const { change } = settleWeighed({ ...newDraft(undefined), facts }, evidence, {
    today: fromMoment(Date.now()),
    rates: await readRateCard(db),
    lists: wholeLists(statements),
    chosenLists: [],
  });
  await writeFacts(db, [guardTyped(facts, change.after, [])], {});
  await writeRuns(
    db,
    change.runs.map((run) => ({ number, run })),
    null
  );
}
