import { readPhone } from '@/rules/import/cells/contact';
import { tidyCell } from '@/rules/import/cells/text';
import { isStandInBirth } from '@/rules/import/row-dates';
import { diffOf } from '@/rules/import/sync/undoing';
import { defaultPpt, LONGEST_PAYING_TERM, printsCoverAsTerm } from '@/rules/policies/plan-directory';
import { sampleBook } from '@/rules/policies/sample-book';
import type { PolicyFacts, TypedFields } from '@/types/policy-types';
import { addMonths, LAST_DAY, yearOf } from '@/utils/days';
import { pacer } from '@/utils/pacing';
import type { SqlDriver } from '../../driver';

const KEPT = `policy_no, search_text, sum_assured, installment_premium, doc, fup, maturity_date,
  matured_after, lapsed_after, base_status, commission_at_fup, mode, plan_no, term, ppt, name_key,
  holder_name, dob, phone, email, stated_status, id, change_flag, is_sample, is_hand_edited,
  updated_at, notes`;

const ROWS_AT_ONCE = 1000;

/** What schema 1 held, with "fully paid" as no FUP and a PPT that followed the term by default. */
type OldFacts = Omit<PolicyFacts, 'statedFup' | 'pptSource'>;

interface OldPolicy extends OldFacts {
  number: number;
  id: string;
  isSample: 0 | 1;
  isHandEdited: 0 | 1;
  changeFlag: string;
  /** What it was before the last sync, if that changed it. */
  before: OldFacts | null;
}

function payingTerm({ planNo, term, ppt, mode, doc, dob }: OldFacts, isHandEdited: boolean) {
  const given = { ppt, pptSource: isHandEdited ? 'agent' : 'file' } as const;
  const byPlan = defaultPpt(planNo, term, mode);
  if (mode === 'SGL') return ppt === 1 ? byPlan : given;
  if (ppt !== term) return given;
  const endsAt100 = dob !== null && yearOf(doc) - yearOf(dob) + term >= 99;
  const isRealTerm = printsCoverAsTerm(planNo) && term <= LONGEST_PAYING_TERM && !endsAt100;
  return isRealTerm ? given : byPlan;
}

/** Schema 1 kept stand-in phones and birth dates, which would join strangers, and untidy names. */
const usableHolder = ({ holderName, dob, phone }: OldFacts) => ({
  holderName: tidyCell(holderName).replace(/\s+/g, ' ') || holderName,
  dob: dob !== null && isStandInBirth(dob) ? null : dob,
  phone: phone !== null && typeof readPhone(phone) === 'string' ? phone : null,
});

/** Changes `old` in place: copying every policy would double the time of a large upgrade. */
function upgraded(old: OldFacts, isHandEdited: boolean): PolicyFacts {
  const { planNo, term, mode, doc, fup, maturityDate, statedStatus } = old;
  const paying = payingTerm(old, isHandEdited);
  const hangsOnPpt =
    printsCoverAsTerm(planNo) && mode !== 'SGL' && maturityDate === addMonths(doc, term * 12);
  // Files leave out the FUP of a lapsed or surrendered policy far more often than it is fully paid.
  const isUnknown = mode !== 'SGL' && (statedStatus === 'Lapsed' || statedStatus === 'Surrendered');
  const paidUpOn = paying.pptSource === 'unknown' ? null : addMonths(doc, paying.ppt * 12);
  return Object.assign(old, paying, usableHolder(old), {
    statedFup: fup ?? (isUnknown ? null : LAST_DAY),
    maturityDate: hangsOnPpt ? paidUpOn : maturityDate,
  });
}

/** Schema 1 noted only that a policy was edited, so all that a file could replace counts as typed. */
const typedOf = ({ pptSource, statedStatus }: PolicyFacts): TypedFields => ({
  holderName: null,
  term: null,
  ...(pptSource === 'agent' && { ppt: null }),
  ...(statedStatus && { statedStatus: null }),
});

async function readOld(driver: SqlDriver, after: number) {
  const [row] = await driver.query(
    `select json_group_array(json_object('number', policy_no, 'id', id, 'holderName', holder_name,
      'dob', dob, 'phone', phone, 'email', email, 'planNo', plan_no, 'term', term, 'ppt', ppt,
      'mode', mode, 'sumAssured', sum_assured, 'installmentPremium', installment_premium, 'doc', doc,
      'fup', fup, 'maturityDate', maturity_date, 'statedStatus', stated_status, 'isSample', is_sample,
      'isHandEdited', is_hand_edited, 'changeFlag', change_flag,
      'before', json((select before from v1_sync_changes where policy_id = id))))
    from (select * from v1_policies where policy_no > ? order by policy_no limit ${ROWS_AT_ONCE})`,
    [after]
  );
  return JSON.parse(row![0] as string) as OldPolicy[];
}

async function carrySome(driver: SqlDriver, olds: OldPolicy[], samples: PolicyFacts[]) {
  const changes: unknown[] = [];
  const corrections: unknown[] = [];
  const rows = olds.map((old) => {
    const isHandEdited = old.isHandEdited === 1;
    const { ppt, maturityDate } = old;
    const now = upgraded(old, isHandEdited);
    // An edit since the last sync cannot be told from what that sync did, so undo leaves it alone.
    if (old.before && !isHandEdited) {
      const { before, after } = diffOf(upgraded(old.before, false), now);
      changes.push([old.id, old.changeFlag === 'Paid' ? 'paid' : 'edited', before, after]);
    }
    if (now.ppt !== ppt || now.maturityDate !== maturityDate)
      corrections.push([old.id, ppt]);
    const isMadeReal =
      isHandEdited && (old.phone || old.email || old.holderName !== samples[old.number - 1]?.holderName);
    const isSample = old.isSample && !isMadeReal;
    const typed = isHandEdited && !isSample ? typedOf(now) : null;
    // prettier-ignore
    return [
      old.number, now.statedFup, now.ppt, now.pptSource, now.maturityDate, typed, isSample,
      now.holderName, now.dob, now.phone,
    ];
  });
  const run = (statement: string, values: unknown[]) => driver.query(statement, [JSON.stringify(values)]);
  await run(
    `update policies set stated_fup = value ->> 1, ppt = value ->> 2, ppt_source = value ->> 3,
      maturity_date = value ->> 4, typed = value ->> 5, is_sample = value ->> 6,
      holder_name = value ->> 7, dob = value ->> 8, phone = value ->> 9
    from json_each(?) where policy_no = value ->> 0`,
    rows
  );
  await run(
    `insert into sync_changes (policy_id, outcome, before, after)
    select value ->> 0, value ->> 1, value -> 2, value -> 3 from json_each(?)`,
    changes
  );
  await run(
    'insert into ppt_corrections (policy_id, ppt_before) select value ->> 0, value ->> 1 from json_each(?)',
    corrections
  );
}

/** Carries the policies and what undoes their last sync. `carryClients` gives each its client. */
export async function carryPolicies(driver: SqlDriver) {
  await driver.exec(`
    delete from sync_changes;
    insert into policies (${KEPT}, ppt_source, client_id) select ${KEPT}, 'term', 0 from v1_policies`);
  const samples = sampleBook(2027_01_01);
  const pace = pacer();
  let olds = await readOld(driver, -1);
  for (; olds.length > 0; olds = await readOld(driver, olds.at(-1)!.number)) {
    await carrySome(driver, olds, samples);
    await pace(0);
  }
}
