import { BLANK_CELLS, cellsOf, formCellsOf, readTypedPolicy } from '@/rules/import/policy-cells';
import { csvOf } from '../support/csv';
import { readFile } from '../support/tables';

const TODAY = 20270106;
/** The second row shows that the file has the day first, and real days for FUP. */
const read = (row, book) => readFile(csvOf([row, { DOC: '25/03/2020' }]), { book });
const policyOf = async (row, book) => {
  const { policies, rejected } = await read(row, book);
  expect(rejected).toEqual([]);
  return policies[0];
};

test.each([
  [{ DOB: '07-May-81' }, { dob: 19810507 }],
  [{ DOB: '07/01/27' }, { dob: 19270107 }],
  [{ DOC: 'Tuesday, 10th March 2020' }, { doc: 20200310 }],
  [
    { DOC: '10032020', FUP: '20270310' },
    { doc: 20200310, fup: 20270310 },
  ],
  [{ DOC: '31/08/2019', FUP: 'Feb-27', Mode: 'Mly' }, { fup: 20270228 }],
  [{ FUP: '202709' }, { fup: 20270910 }],
  [{ FUP: '092027' }, { fup: 20270910 }],
  [
    { DOC: '10/03/2000', FUP: '' },
    { fup: null, statedFup: 20200310 },
  ],
  [
    { DOC: '10/03/2000', Term: '27' },
    { fup: null, statedFup: 20270310 },
  ],
  [
    { Premium: '17009.650000000001', 'Sum Assured': '2.5 lakh' },
    { installmentPremium: 1700965, sumAssured: 25000000 },
  ],
  [
    { DOC: '१०/०३/२०२०', Premium: '₹ ৯,০০০' },
    { doc: 20200310, installmentPremium: 900000 },
  ],
  [{ 'Sum Assured': '0' }, { sumAssured: null }],
  [{ Phone: '9100000001' }, { phone: '+919100000001' }],
  [{ Phone: '+971 50 000 0000' }, { phone: '+971500000000' }],
  [{ Phone: '011-2000000 / 9000000001' }, { phone: '+919000000001' }],
  [{ Phone: '9999999999 9000000001' }, { phone: '+919000000001' }],
  [{ 'Plan No': '814 - New Endowment' }, { planNo: 814 }],
  [{ 'Plan No': 'New Endowment 814/20' }, { planNo: 814, term: 20 }],
  [{ 'Policy No': '012345678' }, { policyNo: '012345678' }],
  [{ 'Holder Name': 'Total Das' }, { holderName: 'Total Das' }],
  [{ 'Holder Name': '\u2067Asha\r\n Rao\u202e\u061c' }, { holderName: 'Asha Rao' }],
  [{ Mode: 'Qly NACH' }, { mode: 'QLY', paidBy: 'bank' }],
  [{ Mode: 'ECS' }, { mode: 'MLY', paidBy: 'bank' }],
  [{ Mode: 'Yly (Salary Savings)' }, { mode: 'YLY', paidBy: 'salary' }],
  [
    { 'Plan No': '836', Term: '16' },
    { ppt: 10, pptSource: 'plan', maturityDate: 20360310 },
  ],
  [
    { 'Plan No': '836/16/8', Term: '' },
    { ppt: 8, pptSource: 'file' },
  ],
  [{}, { ppt: 20, pptSource: 'term' }],
  [
    { 'Plan No': '149/77', Term: '' },
    { pptSource: 'unknown', maturityDate: null, fup: 20270310 },
  ],
  [
    { 'Plan No': '149/77', Term: '', PPT: '25' },
    { ppt: 25, maturityDate: 20450310 },
  ],
])('%j reads as %j', async (row, wanted) => {
  expect(await policyOf(row)).toMatchObject(wanted);
});

test.each([
  ['In Force (premium paying)', null],
  ['Fully paid-up', null],
  ['In grace period', null],
  ['Overdue', null],
  ['Transferred in', null],
  ['Lapsed without surrender value', 'Lapsed'],
  ['Lapsed, will be revived', 'Lapsed'],
  ['Reduced Paid Up', 'PaidUp'],
  ['In force for reduced paid-up value', 'PaidUp'],
  ['Policy surrendered', 'Surrendered'],
  ['Maturity claim paid', 'Matured'],
  ['Death Claim', 'DeathClaim'],
  ['Closed - death claim applied', 'DeathClaim'],
  ['Foreclosed', 'Closed'],
  ['Cancelled in free look', 'Closed'],
  ['Transferred out', 'Closed'],
])('the status “%s” is %s', async (Status, statedStatus) => {
  expect(await policyOf({ Status })).toMatchObject({ statedStatus });
});

test.each(['Lapsed', 'Paid-up', 'Surrendered', 'Death claim'])(
  '%s with no FUP is not fully paid',
  async (Status) => {
    expect(await policyOf({ Status, FUP: '', DOC: '10/03/2000' })).toMatchObject({
      statedFup: null,
    });
  }
);

test.each([
  [{ Phone: '9999999999' }, /stand-in/],
  [{ Phone: '+91 88888 88888' }, /mobile number/],
  [{ DOB: '01/01/1900' }, /stand-in/],
  [{ DOB: '14/09' }, /not a date/],
  [{ 'Sum Assured': '2.5' }, /under ₹1,000/],
  [{ DOB: '14/09/2080' }, /future/],
])('%j is left out with a warning', async (row, warning) => {
  expect(await read(row)).toMatchObject({
    policies: [{ phone: null, dob: null }, {}],
    warnings: [expect.stringMatching(warning)],
  });
});

test.each([
  [{ 'Policy No': '12345678' }, /leading zero/],
  [{ 'Policy No': '1.23E+08' }, /spreadsheet/],
  [{ 'Holder Name': '???? ?????' }, /CSV UTF-8/],
  [{ 'Holder Name': 'Same' }, /not a name/],
  [{ 'Holder Name': '-do-' }, /name is missing/],
  [{ 'Holder Name': 'x'.repeat(30_000) }, /too long/],
  [{ DOC: '03/25/2020' }, /month before the day/],
  [{ DOC: '03/2020' }, /has no day/],
  [{ DOC: '07/01/27' }, /in the future or in 1927/],
  [{ DOC: '29/02/2021' }, /not a day in the calendar/],
  [{ DOC: '2020-03-09T18:30:00.000Z' }, /either of two days/],
  [{ FUP: '10/03/19' }, /before DOC/],
  [{ FUP: '10/03/2072' }, /after the end of the term/],
  [{ Premium: '9.000' }, /thousands or a decimal/],
  [{ Premium: '90,00' }, /comma in an odd place/],
  [{ Premium: '9000.555' }, /more than two decimals/],
  [{ Premium: '(9,000)' }, /below zero/],
  [{ Premium: '0' }, /more than zero/],
  [{ 'Sum Assured': '1.25E+05' }, /spreadsheet/],
  [{ 'Plan No': '814/21' }, /disagrees/],
  [{ PPT: '25' }, /longer than the term/],
  [{ Mode: 'Bank' }, /not one of/],
  [{ Status: 'Not surrendered' }, /not one of/],
  [{ Status: 'About to lapse' }, /not one of/],
])('bad row %# is rejected', async (row, reason) => {
  expect((await read(row)).rejected).toMatchObject([
    { row: 2, reason: expect.stringMatching(reason) },
  ]);
});

describe('over a policy in the book', () => {
  const over = async (first, second) => policyOf(second, [await policyOf(first)]);

  test('masked values are blank, with no warning', async () => {
    const book = [await policyOf({ DOB: '14/09/1980', Phone: '9000000001' })];
    const masked = await read({ DOB: '14/09/****', DOC: '10/03/XXXX', Phone: '90XXXXXX01' }, book);
    expect(masked).toMatchObject({ policies: [book[0], {}], warnings: [] });
  });

  test('plan 149’s printed cover never replaces a known term', async () => {
    const known = { 'Plan No': '149', Term: '25', PPT: '25' };
    expect(await over(known, { 'Plan No': '149/77', Term: '' })).toMatchObject({
      term: 25,
      maturityDate: 20450310,
    });
  });

  test('a file’s PPT outlasts a row without one, and a plan’s follows a new term', async () => {
    const plan = { 'Plan No': '836', Term: '16' };
    expect(await over({ ...plan, PPT: '8' }, plan)).toMatchObject({ ppt: 8 });
    expect(await over(plan, { ...plan, Term: '21' })).toMatchObject({ ppt: 15 });
  });

  test('a plain mode leaves who pays as it is', async () => {
    expect(await over({ Mode: 'Yly NACH' }, {})).toMatchObject({ paidBy: 'bank' });
  });

  test('mending a DOC that was ten years early reopens the policy', async () => {
    const terms = { Term: '17' };
    const wrong = await policyOf({ ...terms, DOC: '10/03/2010' });
    expect(wrong.fup).toBeNull();
    expect(await policyOf({ ...terms, FUP: '' }, [wrong])).toMatchObject({ fup: 20270310 });
    const mended = readTypedPolicy({ ...formCellsOf(wrong), doc: '10/03/2020' }, TODAY, wrong);
    expect(mended.facts.fup).toBe(20270310);
  });
});

test.each([
  [{ 'Plan No': '149/77', Term: '' }],
  [{ 'Plan No': '836/16/8', Term: '' }],
  [{ 'Plan No': '836', Term: '16', Mode: 'SSS' }],
  [{ Status: 'Surrendered', FUP: '' }],
  [{ Mode: 'Single', FUP: '' }],
  [{ FUP: '99/9999' }],
])('%j comes back from the form and the export as it was', async (row) => {
  const policy = await policyOf(row);
  expect(readTypedPolicy(formCellsOf(policy), TODAY, policy).facts).toEqual(policy);
  const { facts } = readTypedPolicy({ ...BLANK_CELLS, ...cellsOf(policy) }, TODAY);
  expect(facts).toEqual({ ...policy, pptSource: facts.pptSource });
  expect(facts.pptSource === 'unknown').toBe(policy.pptSource === 'unknown');
});
