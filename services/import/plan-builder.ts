import { readAmount } from '@/rules/import/cells/amounts';
import { isBlank, SAVE_AS_UTF8 } from '@/rules/import/cells/text';
import { BLANK_CELLS } from '@/rules/import/policy-cells';
import { readPolicyRow, type Spelling } from '@/rules/import/policy-row';
import { RowReader, type FieldProblem } from '@/rules/import/row-reader';
import { changeOf } from '@/rules/import/sync';
import type { AcceptedRow, ImportPlan, PolicyCells, RowPlace } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { formatDecimal } from '@/utils/format';

export interface SourceRow extends RowPlace {
  raw: string[];
  cells: PolicyCells;
  /** Undefined when it cannot be read. */
  policyNo: string | undefined;
  /** Why none of the row's values can be trusted. */
  damage: string | undefined;
}

export const DAMAGE = {
  undecodable: `The row has characters that cannot be read: ${SAVE_AS_UTF8}.`,
  shifted:
    'The row has more cells than there are headings. Look for a comma in a name or an amount.',
  cutShort: 'The file ends in the middle of this row. Download it again.',
};

const PREVIEW_ROWS = 3;

const sentences = (problems: FieldProblem[]) => problems.map(({ message }) => message).join(' ');

/** Sorts rows into the lists of an import plan. */
export class PlanBuilder {
  readonly lists: Pick<
    ImportPlan,
    'layouts' | 'duplicates' | 'rejected' | 'warnings' | 'skipped' | 'remarks'
  > = {
    layouts: [],
    duplicates: [],
    rejected: [],
    warnings: [],
    skipped: [],
    remarks: [],
  };
  private readonly byNumber = new Map<string, AcceptedRow>();

  constructor(private readonly today: Day) {}

  add(source: SourceRow, stored: PolicyFacts | undefined, spelling: Spelling) {
    const { file, row, cells, policyNo, damage } = source;
    if (damage) return this.reject(source, damage, spelling);
    const earlier = policyNo === undefined ? undefined : this.byNumber.get(policyNo);
    let reader = new RowReader(cells);
    let facts = readPolicyRow(reader, this.today, stored, spelling);
    if (!facts && earlier) {
      // Read as the next import of this file would read it, so that importing twice changes nothing.
      reader = new RowReader(cells);
      facts = readPolicyRow(reader, this.today, earlier.after, spelling);
    }
    if (!facts) {
      const isStranger = policyNo && !stored && cells.doc === '' && cells.installmentPremium === '';
      const lead = isStranger
        ? 'This policy is not in your book, so it needs all its details. '
        : '';
      return this.reject(source, lead + sentences(reader.problems), spelling);
    }
    const note = (place: RowPlace, { policyNo, holderName }: PolicyFacts, reason: string) => ({
      file: place.file,
      row: place.row,
      policyNo,
      holderName,
      reason,
    });
    if (reader.warnings.length > 0) {
      this.lists.warnings.push(
        note(source, facts, `${sentences(reader.warnings)} The policy imports without it.`)
      );
    }
    if (earlier) {
      this.lists.duplicates.push(
        note(
          earlier,
          earlier.after,
          `Row ${row}${file ? ` of ${file}` : ''} has the same number, and is used instead.`
        )
      );
    }
    const { outcome, before, after } = changeOf(stored, facts, !isBlank(cells.statedStatus));
    this.byNumber.set(facts.policyNo, { file, row, outcome, before, after });
  }

  private reject({ file, row, raw, cells, damage }: SourceRow, reason: string, spelling: Spelling) {
    const { policyNo, holderName } = cells;
    // The saved rejects are comma-separated, where a decimal comma would not read back.
    const plain = (cell: string) => {
      const amount = readAmount(cell, spelling.amounts);
      return typeof amount === 'number' ? formatDecimal(amount) : cell;
    };
    // Values from the wrong columns must not come back looking right.
    const mendable =
      damage && damage !== DAMAGE.undecodable
        ? { ...BLANK_CELLS, policyNo }
        : {
            ...cells,
            sumAssured: plain(cells.sumAssured),
            installmentPremium: plain(cells.installmentPremium),
          };
    this.lists.rejected.push({
      file,
      row,
      policyNo,
      holderName,
      reason,
      cells: mendable,
      original: raw.join(' | '),
    });
  }

  finish(): Pick<ImportPlan, keyof PlanBuilder['lists'] | 'accepted' | 'preview'> {
    const accepted: ImportPlan['accepted'] = {
      new: [],
      paid: [],
      olderFup: [],
      edited: [],
      unchanged: [],
    };
    const preview: PolicyFacts[] = [];
    this.byNumber.forEach((row) => {
      accepted[row.outcome].push(row);
      if (preview.length < PREVIEW_ROWS) preview.push(row.after);
    });
    return { ...this.lists, accepted, preview };
  }
}
