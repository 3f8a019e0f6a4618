import { changeBook } from '@/db/connection';
import { receipts, statements } from '@/db/schema/statements';
import { writeFacts } from '@/db/sync-table';
import { UNSAID_FACTS } from '@/rules/policies/facts';
import { withFup } from '@/rules/policies/installments';
import { addMonths, dateOf, monthOf } from '@/utils/days';
import { chunksOf } from '@/utils/pacing';
import { freshBook } from '../support/book';

export const sum = (values) => values.reduce((total, value) => total + value, 0);

/** A yearly policy of ₹10,000, numbered from 200000001, with the given facts replaced. */
export function policyOf(number, { fup = 20270310, ...facts } = {}) {
  const policy = {
    ...UNSAID_FACTS,
    policyNo: String(200_000_000 + number),
    holderName: `Client ${number}`,
    planNo: 714,
    term: 20,
    ppt: 20,
    pptSource: 'term',
    mode: 'YLY',
    sumAssured: 2_00_000_00,
    installmentPremium: 10_000_00,
    doc: 20200310,
    ...facts,
  };
  return withFup({ ...policy, maturityDate: addMonths(policy.doc, policy.term * 12) }, fup);
}

/** A bill's row for that policy, paid on its due date unless `more` says otherwise. */
export const rowOf = (policy, dueDate, commission, more) => ({
  policyNo: policy.policyNo,
  holderName: policy.holderName,
  planNo: policy.planNo,
  doc: policy.doc,
  dueDate,
  paidOn: dueDate,
  premium: Math.sign(commission || 1) * policy.installmentPremium,
  commission,
  ...more,
});

/** Stores one bill. With a null `month` it has no title. */
export const storeBill = (month, batch, rows, more) =>
  changeBook(async (db) => {
    const [{ id }] = await db
      .insert(statements)
      .values({
        kind: 'commissionBill',
        fileName: 'bill.pdf',
        month,
        batch,
        isWhole: month !== null,
        premium: sum(rows.map(({ premium }) => premium)),
        commission: sum(rows.map(({ commission }) => commission)),
        syncId: 1,
        ...more,
      })
      .returning({ id: statements.id });
    for (const chunk of chunksOf(rows, 500))
      await db.insert(receipts).values(
        chunk.map((row) => ({
          ...row,
          month: month ?? monthOf(row.paidOn),
          statementId: id,
          syncId: 1,
        }))
      );
    return id;
  });

/** Both bills of each month from one day's to another's, with each row in the bill of its day. */
export async function storeBills(from, to, rows) {
  for (let month = monthOf(from); month <= monthOf(to); month++)
    for (const batch of [1, 2]) {
      const isOfBill = ({ paidOn }) =>
        monthOf(paidOn) === month && dateOf(paidOn) > 15 === batch > 1;
      await storeBill(month, batch, rows.filter(isOfBill));
    }
}

export async function storeBook(book) {
  await freshBook();
  await changeBook((db) => writeFacts(db, book, {}));
}
