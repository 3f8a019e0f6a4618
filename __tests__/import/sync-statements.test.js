import { readBook } from '@/db/connection';
import { withFup } from '@/rules/policies/installments';
import { installmentNotes } from '@/rules/import/sync/installment-notes';
import { listChanges, listStrangers } from '@/services/import/changes-service';
import { loadCoverage, readMissingFiles } from '@/services/import/coverage-service';
import { undoLastSync } from '@/services/import/undo-service';
import { loadEvidence, markPaid } from '@/services/policies/payment-service';
import { savePolicy } from '@/services/policies/policy-form-service';
import { deletePolicy } from '@/services/policies/policy-service';
import {
  allPolicies,
  csvOf,
  dump,
  freshBook,
  importFile,
  importFiles,
  TODAY,
} from '../support/book';
import { bill, list, named, REGISTERED, without } from '../support/portal-rows';

let book;
beforeEach(async () => {
  book = await freshBook();
});

const SEPTEMBER = list('09/2026', [{ fup: '09/2026' }]);
const PAID = { due: '10/09/2026', paid: '28/09/2026' };
const BOUNCED = { due: '10/09/2026', paid: '05/10/2026', premium: -1000 };
const [UNPAID, NEXT] = [20260910, 20261210];

const first = async () => (await allPolicies())[0];

/** One sync. Returns the first policy, and the groups that the summary showed. */
async function sync(files, ticks) {
  const plan = await importFiles(named(...[files].flat()), TODAY, ticks);
  const groups = { ...plan.accepted, offered: plan.offered, notInBook: plan.notInBook };
  const shown = Object.keys(groups).filter((group) => groups[group].length > 0);
  return { ...(await first()), shown: shown.join() };
}

async function syncEach(...files) {
  let last;
  for (const file of files) last = await sync(file);
  return last;
}

test('a policy taken as paid on one agency’s list is still unpaid on the other’s of that month', async () => {
  await importFile(csvOf([REGISTERED]));
  expect(await sync(list('09/2026', [], 'LIC0999907B'), { offered: true })).toMatchObject({
    fup: NEXT,
  });
  expect(await sync(SEPTEMBER)).toMatchObject({ fup: UNPAID, shown: 'stillUnpaid' });
});

describe('a policy that a due list leaves out', () => {
  test.each([
    [
      'is paid to the end of that month',
      list('10/2026', []),
      { fup: NEXT, shown: 'unlisted', changeFlag: 'Paid' },
    ],
    ['even six months on', list('03/2027', []), { fup: 20270610 }],
    ['but not seven', list('04/2027', []), { fup: UNPAID, shown: '' }],
    ['or by a later download of the same month’s', list('09/2026', []), { fup: NEXT }],
    ['not by an earlier month’s', list('08/2026', []), { fup: UNPAID }],
    [
      'nor by another agency’s',
      list('10/2026', [], 'LIC0999907B'),
      { fup: UNPAID, shown: 'offered' },
    ],
    [
      'nor without a total',
      without(list('10/2026', [{ no: 2, fup: '09/2026' }]), 'totals'),
      { fup: UNPAID },
    ],
    [
      'nor without a title',
      without(list('10/2026', [{ no: 2, fup: '09/2026' }]), 'titles'),
      { fup: UNPAID },
    ],
    [
      'nor when its row is there but unreadable',
      list('10/2026', [{ fup: 'soon' }]),
      { fup: UNPAID },
    ],
  ])('%s', async (_, file, wanted) =>
    expect(await syncEach(SEPTEMBER, file)).toMatchObject(wanted)
  );

  test('is only offered if no list has ever held it, and the offer comes again', async () => {
    await importFile(csvOf([REGISTERED]));
    expect(await sync(list('10/2026', []))).toMatchObject({ fup: UNPAID, shown: 'offered' });
    expect(await sync(list('10/2026', []), { offered: true })).toMatchObject({
      fup: NEXT,
      changeFlag: 'Paid',
    });
    expect(await sync(list('11/2026', [{ fup: '09/2026' }]))).toMatchObject({
      fup: UNPAID,
      shown: 'stillUnpaid',
    });
  });

  test('stays as it is once surrendered', async () => {
    await sync(SEPTEMBER);
    await importFile(csvOf([{ ...REGISTERED, Status: 'Surrendered' }]));
    expect(await sync(list('10/2026', []))).toMatchObject({ fup: UNPAID, shown: '' });
  });

  test('stays due once unticked, though its bills still count', async () => {
    const monthly = { mode: 'Mly', fup: '07/2026', due: 3 };
    await sync(list('09/2026', [monthly]));
    const paid = (month) => bill('09/2026', 2, [{ due: `10/${month}/2026`, paid: '28/09/2026' }]);
    expect(await sync([list('10/2026', []), paid('07')], { unlisted: false })).toMatchObject({
      fup: 20260810,
    });
    expect(await sync(paid('08'))).toMatchObject({ fup: UNPAID, shown: 'paid' });
  });

  test('is not paid if it was too far behind to be listed, and part-paid since', async () => {
    const lapsed = list('09/2026', [{ mode: 'Mly', fup: '03/2026', due: 7 }]);
    const part = bill('10/2026', 1, [{ due: '10/03/2026', paid: '05/10/2026' }]);
    expect(await syncEach(lapsed, part, list('10/2026', []))).toMatchObject({ fup: 20260410 });
  });
});

describe('a due list with an earlier FUP than the book’s', () => {
  const NOVEMBER = list('11/2026', [{ fup: '09/2026' }]);
  const mark = async (day) => markPaid((await first()).id, UNPAID, 1, day);

  test('takes back an earlier list’s silence', async () => {
    expect(await syncEach(SEPTEMBER, list('10/2026', []), NOVEMBER)).toMatchObject({
      fup: UNPAID,
      shown: 'stillUnpaid',
    });
    expect((await listChanges('Unpaid', TODAY)).count).toBe(1);
    await undoLastSync();
    expect(await sync(NOVEMBER)).toMatchObject({ fup: UNPAID, shown: 'stillUnpaid' });
  });

  test.each([
    [
      'takes back a Mark paid from before its month',
      20261031,
      [],
      { fup: UNPAID, shown: 'stillUnpaid' },
    ],
    ['but not one from within it', 20261101, [], { fup: NEXT, shown: 'olderFup' }],
    [
      'nor when a newer list is in',
      20261031,
      [list('12/2026', [{ no: 2, fup: '12/2026' }])],
      { shown: 'olderFup' },
    ],
    [
      'nor one that a bill confirms',
      20261031,
      [bill('09/2026', 2, [PAID])],
      { fup: NEXT, shown: 'olderFup' },
    ],
  ])('%s', async (_, day, between, wanted) => {
    await sync(SEPTEMBER);
    await mark(day);
    expect(await syncEach(...between, NOVEMBER)).toMatchObject(wanted);
  });

  test('leaves what a register said, unless the agent takes the list’s', async () => {
    await sync(SEPTEMBER);
    await importFile(csvOf([{ ...REGISTERED, FUP: '10/12/2026' }]));
    expect(await sync(NOVEMBER)).toMatchObject({ fup: NEXT, shown: 'olderFup' });
    expect(await sync(NOVEMBER, { olderFup: true })).toMatchObject({ fup: UNPAID });
  });

  test('brings a new premium only when it is the newest word', async () => {
    await sync(list('12/2026', [{ fup: '12/2026', premium: 1200 }]));
    expect(await sync(SEPTEMBER)).toMatchObject({ installmentPremium: 1200_00, fup: NEXT });
    expect(await sync(list('01/2027', [{ fup: '12/2026', premium: 1300 }]))).toMatchObject({
      installmentPremium: 1300_00,
      shown: 'edited',
    });
  });
});

describe('a bill', () => {
  const [PAYMENT, REVERSAL] = [bill('09/2026', 2, [PAID]), bill('10/2026', 1, [BOUNCED])];

  test('moves FUP and gives the PPT, but never a name, premium or term', async () => {
    await importFile(
      csvOf([{ ...REGISTERED, 'Holder Name': 'Asha Rao', 'Plan No': 945, Term: 70 }])
    );
    expect(
      await sync(bill('09/2026', 2, [{ ...PAID, plan: 945, ppt: 15, premium: 1100 }]))
    ).toMatchObject({
      holderName: 'Asha Rao',
      installmentPremium: 1000_00,
      term: 70,
      ppt: 15,
      maturityDate: 20900310,
      fup: NEXT,
      shown: 'paid',
    });
  });

  test.each([
    ['a reversal takes FUP back', [PAYMENT, REVERSAL], { fup: UNPAID, shown: 'reversed' }],
    ['whichever comes first', [REVERSAL, PAYMENT], { fup: UNPAID }],
    [
      'and a list’s silence does not cover it',
      [PAYMENT, REVERSAL, list('11/2026', [])],
      { fup: UNPAID },
    ],
    ['nor did it', [list('10/2026', []), REVERSAL], { fup: UNPAID, shown: 'reversed' }],
    [
      'unless a later month’s list shows it paid',
      [list('12/2026', [{ fup: '12/2026' }]), REVERSAL],
      { fup: NEXT },
    ],
    [
      'or it is paid again',
      [REVERSAL, bill('11/2026', 1, [{ ...PAID, paid: '02/11/2026' }])],
      { fup: NEXT },
    ],
    [
      'or a later one is paid',
      [bill('12/2026', 1, [{ due: '10/12/2026', paid: '02/12/2026' }]), REVERSAL],
      { fup: 20270310 },
    ],
    [
      'paid and reversed in a day is reversed',
      [bill('10/2026', 1, [BOUNCED, { ...BOUNCED, premium: 1000 }])],
      { fup: UNPAID },
    ],
    [
      'and paid once more is paid',
      [
        bill(
          '10/2026',
          1,
          [1000, 1000, -1000].map((premium) => ({ ...BOUNCED, premium }))
        ),
      ],
      { fup: NEXT },
    ],
  ])('%s', async (_, files, wanted) =>
    expect(await syncEach(SEPTEMBER, ...files)).toMatchObject(wanted)
  );

  test('a silence that stopped at a reversal does not pass it later', async () => {
    const august = list('08/2026', [{ mode: 'Mly', fup: '07/2026', due: 2 }]);
    const earlier = bill('08/2026', 1, [{ due: '10/07/2026', paid: '05/08/2026' }]);
    expect(await syncEach(august, list('12/2026', []), REVERSAL, earlier)).toMatchObject({
      fup: UNPAID,
    });
  });

  test('a payment marked after a reversal is not reversed again', async () => {
    await syncEach(SEPTEMBER, PAYMENT, REVERSAL);
    await markPaid((await first()).id, UNPAID, 1, TODAY);
    expect(
      await sync(bill('06/2026', 1, [{ due: '10/06/2026', paid: '10/06/2026' }]))
    ).toMatchObject({ fup: NEXT });
  });

  test('a reversed first premium closes the policy, until it is paid again', async () => {
    const row = { doc: '10/09/2026', due: '10/09/2026' };
    await importFile(csvOf([{ ...REGISTERED, DOC: row.doc, FUP: '10/12/2026' }]));
    expect(await sync(bill('10/2026', 1, [{ ...BOUNCED, ...row }]))).toMatchObject({
      status: 'Closed',
      shown: 'reversed',
    });
    expect(await sync(bill('11/2026', 1, [{ ...row, paid: '02/11/2026' }]))).toMatchObject({
      status: 'InForce',
      fup: NEXT,
    });
  });

  test('a row counts once, under the bill that has a title, and undo gives it back', async () => {
    const late = bill('10/2026', 1, [PAID]);
    const months = () => dump(book).receipts.map(({ month }) => (month % 12) + 1);
    await sync(without(late, 'titles', 'totals'));
    const untitled = dump(book).statements;
    expect(months()).toEqual([9]);
    await sync(late);
    expect([months(), dump(book).statements.length]).toEqual([[10], 1]);
    await undoLastSync();
    expect([months(), dump(book).statements]).toEqual([[9], untitled]);
  });

  test('a row for a stranger waits for the policy, from a file or from the form', async () => {
    expect(await sync(PAYMENT)).toEqual({ shown: 'notInBook' });
    expect((await listStrangers()).firstPage).toMatchObject([
      { policyNo: '200000001', premium: 1000_00, dueDate: UNPAID },
    ]);
    const { accepted } = await importFile(csvOf([REGISTERED]));
    expect([(await first()).fup, (await listStrangers()).count]).toEqual([NEXT, 0]);
    await deletePolicy((await first()).id);
    await savePolicy(withFup(accepted.new[0].after, UNPAID));
    expect((await first()).fup).toBe(NEXT);
  });
});

describe('a due list’s own columns', () => {
  test.each([
    [
      'LP fixes the PPT',
      { plan: 945, term: 70, fup: '09/2026', due: 2, flag: 'LP' },
      { ppt: 7, pptSource: 'file' },
    ],
    [
      'and with it plan 149’s maturity',
      { plan: 149, term: 70, fup: '12/2026', flag: 'MT' },
      { ppt: 7, maturityDate: 20270310 },
    ],
    [
      'a chosen PPT is not known',
      { plan: 149, term: 70, fup: '12/2026' },
      { pptSource: 'unknown', maturityDate: null },
    ],
    [
      'a plan’s rule gives way to a premium that is asked for',
      { plan: 836, term: 16, doc: '10/03/2015', fup: '12/2026' },
      { fup: NEXT, pptSource: 'unknown' },
    ],
    [
      'EstCom sets its band’s rate',
      { fup: '12/2026', commission: 35 },
      { laterRate: 350, earlyRate: null, commission: 35_00 },
    ],
    [
      'across two bands, the earlier takes the rest',
      { doc: '10/12/2025', fup: '09/2026', due: 2, commission: 275 },
      { firstYearRate: 2000, earlyRate: null },
    ],
    [
      'if there is any',
      { doc: '10/12/2025', fup: '09/2026', due: 2, commission: 70 },
      { firstYearRate: null },
    ],
  ])('%s', async (_, row, wanted) =>
    expect(await sync(list('12/2026', [row]))).toMatchObject(wanted)
  );
});

test('each installment says how it is known to be paid', async () => {
  const monthly = (fup) => [{ mode: 'Mly', fup }];
  await sync([
    list('07/2026', monthly('07/2026')),
    bill('07/2026', 1, [{ due: '10/07/2026', paid: '12/07/2026' }]),
    list('08/2026', []),
  ]);
  await importFile(csvOf([{ ...REGISTERED, Mode: 'MLY', FUP: '10/10/2026' }]));
  await markPaid((await first()).id, 20261010, 1, TODAY);
  const noteOf = installmentNotes(await loadEvidence('200000001'));
  expect(
    [20260610, 20260710, 20260810, 20260910, 20261010].map((date) => noteOf({ date }, true))
  ).toMatchObject([
    { text: 'Shown paid by the Jul 2026 due list', received: null },
    { text: 'Paid on 12 Jul 2026, as the bill shows', received: 50_00 },
    { text: 'Taken as paid: not on the Aug 2026 due list' },
    { text: 'Shown paid by a file imported on 06 Jan 2027' },
    { text: 'Marked paid by you on 06 Jan 2027' },
  ]);
});

test('the missing files are named, and a bill is missed only once the portal has it', async () => {
  await sync([list('12/2026', [{ fup: '12/2026' }]), bill('12/2026', 1, [PAID])]);
  const messageOn = async (day) => (await readBook((db) => readMissingFiles(db, day))).message;
  expect(await messageOn(20261231)).toBeNull();
  expect(await messageOn(20270102)).toBe('The due list for Jan 2027 has not been imported.');
  expect(await messageOn(TODAY)).toBe(
    'The due list for Jan 2027 and the 2nd commission bill of Dec 2026 have not been imported.'
  );
  expect((await loadCoverage(TODAY)).slice(0, 2)).toMatchObject([
    { list: 'missing', bills: ['coming', 'coming'] },
    { list: 'in', bills: ['in', 'missing'] },
  ]);
});

describe('a policy that lapsed with no FUP', () => {
  beforeEach(() => importFile(csvOf([{ ...REGISTERED, FUP: '', Status: 'Lapsed' }])));

  test('is in force once a bill or a register shows it paid up to date', async () => {
    const revived = { fup: 20270310, status: 'InForce' };
    const paid = { due: '10/12/2026', paid: '20/12/2026' };
    expect(await sync(bill('12/2026', 2, [paid]))).toMatchObject(revived);
    await undoLastSync();
    await importFile(csvOf([{ ...REGISTERED, FUP: '10/03/2027' }]));
    expect(await first()).toMatchObject(revived);
  });

  test('stays lapsed when a list only tells since when', async () => {
    expect(await sync(SEPTEMBER)).toMatchObject({ fup: UNPAID, status: 'Lapsed' });
  });
});

test('the insurer’s spelling of a name does not part a client', async () => {
  const ramesh = { ...REGISTERED, 'Holder Name': 'Ramesh K. Kulkarni', DOB: '14/09/1980' };
  await importFile(csvOf([ramesh, ramesh]));
  await sync(list('09/2026', [{ fup: '09/2026', name: 'KULKARNI RAMESH KRISHNA' }]));
  const [one, other] = await allPolicies();
  expect(one).toMatchObject({ holderName: 'Ramesh K. Kulkarni', clientId: other.clientId });
  await sync(list('10/2026', [{ fup: '09/2026', name: 'IMRAN KHAN' }]));
  expect(await first()).toMatchObject({ holderName: 'IMRAN KHAN' });
});

test('an old register gives plan 149 its real term', async () => {
  await sync(list('12/2026', [{ plan: 149, term: 72, fup: '12/2026' }]));
  await importFile(csvOf([{ ...REGISTERED, 'Plan No': 149, PPT: 21 }]));
  expect(await first()).toMatchObject({ term: 21, ppt: 21, fup: NEXT, maturityDate: 20410310 });
});
