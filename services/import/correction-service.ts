import { eq } from 'drizzle-orm';
import { changeBook, readBook } from '@/db/connection';
import { policies } from '@/db/schema/policies';
import { pptCorrections } from '@/db/schema/sync';
import { openListing } from '@/utils/listing';

export const countCorrections = () => readBook((db) => db.$count(pptCorrections));

/** The policies whose PPT or maturity date an upgrade corrected, by name. */
export async function listCorrections() {
  const { id, policyNo, holderName, planNo, term, ppt, pptSource, maturityDate } = policies;
  const { pptBefore, policyId } = pptCorrections;
  return openListing('corrections', await countCorrections(), (offset, limit) =>
    readBook((db) =>
      db
        .select({ id, policyNo, holderName, planNo, term, ppt, pptSource, maturityDate, pptBefore })
        .from(policies)
        .innerJoin(pptCorrections, eq(policyId, id))
        .orderBy(policies.nameKey, policyNo)
        .limit(limit)
        .offset(offset)
    )
  );
}

export const dismissCorrections = () => changeBook((db) => db.delete(pptCorrections));
