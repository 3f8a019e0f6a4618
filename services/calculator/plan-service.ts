import { eq } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { planRates } from '@/db/schema/quotes';
import { BUNDLED_PLANS, withRates } from '@/rules/calculator/plans';
import { isRateHeading, readRateRows } from '@/rules/calculator/rate-rows';
import { tidyCell } from '@/rules/import/cells/text';
import type { PickedFile } from '@/types/file-types';
import type { Plan } from '@/types/quote-types';
import { AgentError } from '@/utils/errors';
import { chunksOf } from '@/utils/pacing';
import { DELIMITERS, rowBatches } from '../import/csv-table';
import { csvText } from '../import/file-texts';

export const RATES_FILE_MB = 1;
const HEADING_LINES = 200;

export async function listPlans(): Promise<Plan[]> {
  const loaded = await readBook((db) => db.select().from(planRates));
  return BUNDLED_PLANS.map((plan) =>
    withRates(
      plan,
      loaded.filter(({ planNo }) => planNo === plan.planNo)
    )
  );
}

async function readRatesFile(planNo: number, file: PickedFile) {
  if (file.size > RATES_FILE_MB * 2 ** 20)
    throw new AgentError(`The file is larger than ${RATES_FILE_MB} MB, which is the limit.`);
  const text = csvText(await file.read());
  const lines = text.split('\n', HEADING_LINES);
  const delimiter = DELIMITERS.find((mark) =>
    lines.some((line) => isRateHeading(line.split(mark)))
  );
  if (!delimiter) {
    throw new AgentError(
      'The file needs a heading row with Age, Term and Rate, and one rate in each row below it.'
    );
  }
  const rows = [...rowBatches(text, delimiter)].flatMap((batch) => batch.rows);
  return readRateRows(
    BUNDLED_PLANS.find((plan) => plan.planNo === planNo)!,
    rows.map((row) => row.map(tidyCell)),
    delimiter === ';'
  );
}

const deleteRates = (db: Db, planNo: number) =>
  db.delete(planRates).where(eq(planRates.planNo, planNo));

/** Replaces all of a plan's rates with a file's. */
export async function loadPlanRates(planNo: number, file: PickedFile) {
  const rates = await readRatesFile(planNo, file);
  await changeBook(async (db) => {
    await deleteRates(db, planNo);
    for (const chunk of chunksOf(rates, 1000))
      await db.insert(planRates).values(chunk.map((rate) => ({ planNo, ...rate })));
  });
}

export const restoreBundledRates = (planNo: number) => changeBook((db) => deleteRates(db, planNo));
