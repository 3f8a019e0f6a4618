import type { RejectedRow } from '@/types/import-types';
import type { SourceRow, Spelling } from '@/types/table-types';
import { formatDecimal } from '@/utils/format';
import { readAmount } from './cells/amounts';

import { Problem } from './cells/problem';
import { SAVE_AS_UTF8 } from './cells/text';
import { BLANK_CELLS } from './policy-cells';
import { readDate } from './row-dates';

export const DAMAGE = {
  undecodable: `The row has characters that cannot be read: ${SAVE_AS_UTF8}.`,
  shifted:
    'A value has been split over more cells than one. Look for a comma in a name or an amount.',
  unmended: 'The row has only its policy number. Fill in its cells from “Original row”.',
  billed: 'This row is from a commission bill. Import the bill as a file or sheet of its own.',
  cutShort: 'The file ends in the middle of this row. Download it again.',
};

const LONGEST_ORIGINAL = 2000;

/** Its cells are rewritten in the plain spelling, because that is how the saved rejects are read. */
export function rejectOf(source: SourceRow, reason: string, spelling: Spelling): RejectedRow {
  const { file, row, raw, cells, details, damage } = source;
  const { policyNo, holderName } = cells;
  const reject = {
    file,
    row,
    policyNo,
    holderName,
    reason,
    original: raw.join(' | ').slice(0, LONGEST_ORIGINAL),
  };
  // Values from the wrong columns must not come back looking right.
  if (damage && damage !== DAMAGE.undecodable)
    return { ...reject, cells: { ...BLANK_CELLS, policyNo }, details: null };

  const plain = { ...cells };
  if (spelling.amounts !== 'decimalPoint') {
    for (const field of ['sumAssured', 'installmentPremium'] as const) {
      const amount = readAmount(cells[field], spelling.amounts);
      if (typeof amount === 'number') plain[field] = formatDecimal(amount);
    }
  }
  if (spelling.dateOrder === 'monthFirst' || spelling.countsFrom1904) {
    for (const field of ['dob', 'doc', 'fup', 'maturityDate'] as const) {
      const written = readDate(cells[field], spelling);
      if (written instanceof Problem || written.date === 0) continue;
      const { date, month, year } = written;
      plain[field] = `${date}/${month}/${String(year).padStart(2, '0')}`;
    }
  }
  return { ...reject, cells: plain, details };
}
