import fc from 'fast-check';
import { recordActivity } from '@/db/activity-table';
import { changeBook, readBook } from '@/db/connection';
import { survivalBenefits } from '@/rules/policies/plan-directory';
import { describeDay, eventOf, keyOf } from '@/rules/reminders/reminders';
import { loadHome } from '@/services/home/home-service';
import { deletePolicy } from '@/services/policies/policy-service';
import { countDays } from '@/services/reminders/day-count-service';
import { composeReminder } from '@/services/reminders/letter-service';
import { dismissReminder, listReminders } from '@/services/reminders/reminder-service';
import { saveProfile } from '@/services/settings/profile-service';
import { daysFrom } from '@/utils/day-runs';
import { addDays, addMonths, yearOf } from '@/utils/days';
import { allPolicies, csvOf, fixture, freshBook, importFile, TODAY } from '../support/book';

beforeEach(() => freshBook());

async function rowsOf(list, today = TODAY, view = {}) {
  const { listing } = await listReminders({ list, topic: 'All', search: '', ...view }, today);
  const rows = await listing.read(0, 1000);
  expect(rows).toHaveLength(listing.count);
  return rows;
}

const summary = async (...args) =>
  (await rowsOf(...args)).map((row) => `${row.policy.holderName} ${row.kind} ${row.eventDate}`);

const maturing = (date, more) => ({
  Mode: 'SGL',
  DOC: date.replace('/202', '/200'),
  FUP: '',
  'Maturity Date': date,
  ...more,
});

describe('dues and maturities', () => {
  test('fall into buckets, nearest to today first', async () => {
    await importFile(
      csvOf([
        { FUP: '21/01/2027' },
        { FUP: '22/01/2027' },
        { FUP: '06/01/2027' },
        { FUP: '06/07/2026' },
        { FUP: '05/07/2026' },
        maturing('07/01/2027'),
        maturing('06/01/2027'),
        maturing('05/01/2027'),
        maturing('05/01/2027', { Status: 'Surrendered' }),
        maturing('22/01/2027'),
        maturing('05/01/2027', { Status: 'Death Claim' }),
        { FUP: '06/01/2027', Status: 'PaidUp' },
      ])
    );
    expect(await summary('Upcoming')).toEqual([
      'Client 06 Maturity 20270107',
      'Client 01 Due 20270121',
    ]);
    expect(await summary('Today')).toEqual([
      'Client 03 Due 20270106',
      'Client 07 Maturity 20270106',
    ]);
    expect(await summary('Overdue')).toEqual([
      'Client 08 Maturity 20270105',
      'Client 04 Due 20260706',
    ]);
    expect(await summary('Upcoming', TODAY, { topic: 'Dues' })).toEqual(['Client 01 Due 20270121']);
    expect(await summary('Today', TODAY, { topic: 'Money coming' })).toEqual([
      'Client 07 Maturity 20270106',
    ]);
    expect(await summary('Overdue', TODAY, { search: '04 client' })).toEqual([
      'Client 04 Due 20260706',
    ]);
    await saveProfile({ leadDays: 0 });
    expect(await summary('Upcoming')).toEqual([]);
  });

  test('one policy can be overdue and mature in the same list', async () => {
    await importFile(
      csvOf([{ Mode: 'MLY', Premium: '500', DOC: '10/01/2007', FUP: '10/11/2026' }])
    );
    expect(await rowsOf('Overdue')).toMatchObject([{ kind: 'Due', amount: 1000_00 }]);
    expect(await rowsOf('Upcoming')).toMatchObject([{ kind: 'Maturity', amount: null }]);
  });
});

describe('money coming', () => {
  const moneyBack = (DOC, more) => ({
    'Plan No': '820',
    DOC,
    FUP: `${DOC.slice(0, 6)}2028`,
    ...more,
  });
  const letterOf = (reminder) => readBook((db) => composeReminder(db, keyOf(reminder), TODAY));

  test('a maturity is listed until it is 90 days past', async () => {
    await importFile(csvOf([maturing('08/10/2026'), maturing('07/10/2026')]));
    expect(await summary('Overdue')).toEqual(['Client 01 Maturity 20261008']);
  });

  test('a survival benefit has its own lead time, and needs a policy in force', async () => {
    await importFile(
      csvOf([
        moneyBack('06/04/2022'),
        moneyBack('07/04/2017'),
        moneyBack('08/10/2011'),
        moneyBack('06/02/2021'),
        moneyBack('06/02/2022', { FUP: '06/02/2026' }),
        moneyBack('06/02/2022', { Status: 'PaidUp' }),
        moneyBack('06/02/2022', { 'Plan No': '714' }),
      ])
    );
    expect(await summary('Upcoming')).toEqual(['Client 01 Benefit 20270406']);
    expect(await summary('Overdue')).toEqual(['Client 03 Benefit 20261008']);
    await saveProfile({ benefitLeadDays: 91 });
    expect(await summary('Upcoming')).toHaveLength(2);
  });

  test('a policy from 29 February pays on the 28th in other years', async () => {
    await importFile(csvOf([moneyBack('29/02/2012', { FUP: '', Status: 'InForce', PPT: '10' })]));
    expect(await summary('Upcoming')).toEqual(['Client 01 Benefit 20270228']);
  });

  test('its message gives the date and no amount, and Done takes it off until undone', async () => {
    await importFile(csvOf([moneyBack('10/01/2022'), maturing('12/01/2027')]));
    const rows = await rowsOf('Upcoming');
    expect(rows.map(({ kind }) => kind)).toEqual(['Benefit', 'Maturity']);
    for (const row of rows) {
      const { text } = (await letterOf(row)).message;
      expect(text).toMatch(/1[02] Jan 2027/);
      expect(text).not.toMatch(/₹|Rs\b|%/);
      const undo = await dismissReminder(row, 'Done');
      expect(await rowsOf('Upcoming')).toEqual(rows.filter((other) => other !== row));
      const [{ benefits, maturities }] = await countDays([TODAY]);
      expect(benefits + maturities).toBe(1);
      await undo();
    }
    expect(await rowsOf('Upcoming')).toEqual(rows);
  });
});

describe('birthdays', () => {
  test('a client has one row, however their name is spelt, and is found by any policy', async () => {
    const ramesh = { 'Holder Name': 'Ramesh K Kulkarni', DOB: '06/01/1980' };
    await importFile(
      csvOf([
        ramesh,
        { ...ramesh, 'Holder Name': 'RAMESH K. KULKARNI', Phone: '9000012345' },
        { ...ramesh, DOB: '06/01/1955' },
      ])
    );
    expect(await rowsOf('BirthdaysToday')).toMatchObject([
      { policy: { policyNo: '200000001', phone: '+919000012345' } },
      { policy: { policyNo: '200000003', phone: null } },
    ]);
    expect(await rowsOf('BirthdaysToday', TODAY, { search: '200000002' })).toHaveLength(1);
  });

  test('there is none after a death claim, or for a client with no policy left', async () => {
    const asha = { 'Holder Name': 'Asha Rao', DOB: '06/01/1980' };
    await importFile(csvOf([asha, { ...asha, Status: 'Death Claim' }, { DOB: '06/01/1990' }]));
    const rows = await rowsOf('BirthdaysToday');
    expect(rows).toMatchObject([{ policy: { holderName: 'Client 03' } }]);
    await deletePolicy(rows[0].policy.id);
    expect(await rowsOf('BirthdaysToday')).toEqual([]);
    expect((await loadHome(TODAY, 15)).birthdays).toBe(0);
  });

  test('a cancelled or transferred policy stops the greeting only of a client with no other', async () => {
    const [DOB, Status] = ['06/01/1980', 'Transferred'];
    const asha = { 'Holder Name': 'Asha Rao', DOB };
    await importFile(csvOf([{ ...asha, Status }, asha, { DOB, Status }]));
    expect(await rowsOf('BirthdaysToday')).toMatchObject([{ policy: { policyNo: '200000002' } }]);
  });

  test('run across the end of the year', async () => {
    await importFile(
      csvOf(['02/01/1980', '31/12/1980', '24/12/1980', '10/01/1980'].map((DOB) => ({ DOB })))
    );
    expect(await summary('BirthdaysUpcoming', 20261225)).toEqual([
      'Client 02 Birthday 20261231',
      'Client 01 Birthday 20270102',
    ]);
  });

  test('29 February is kept on the 28th in other years', async () => {
    await importFile(csvOf([{ DOB: '29/02/1980' }]));
    expect(await summary('BirthdaysToday', 20270228)).toEqual(['Client 01 Birthday 20270228']);
    expect(await summary('BirthdaysUpcoming', 20270228)).toEqual([]);
    expect(await summary('BirthdaysToday', 20270301)).toEqual([]);
    expect(await summary('BirthdaysToday', 20280228)).toEqual([]);
    expect(await summary('BirthdaysUpcoming', 20280228)).toEqual(['Client 01 Birthday 20280229']);
    expect(await summary('BirthdaysToday', 20280229)).toEqual(['Client 01 Birthday 20280229']);
  });
});

const nextBirthday = (dob, day) =>
  [0, 1]
    .map((more) => addMonths(dob, 12 * (yearOf(day) - yearOf(dob) + more)))
    .find((date) => date >= day);

test('on any day, the alert and Home count what the policies themselves say', async () => {
  await importFile(fixture('books/book.csv'));
  const moneyBacks = Array.from({ length: 48 }, (_, index) => {
    const month = `28/${(index % 12) + 1}`;
    return {
      'Plan No': index % 5 ? '820' : '106',
      DOC: `${month}/${2021 + (index % 4)}`,
      FUP: `${month}/2027`,
    };
  });
  await importFile(csvOf(moneyBacks));
  const firstDays = fc.integer({ min: 0, max: 450 }).map((days) => addDays(TODAY, days));
  await fc.assert(
    fc.asyncProperty(firstDays, fc.nat(60), fc.nat(29), async (first, leadDays, index) => {
      await saveProfile({ leadDays });
      const counts = (await countDays(daysFrom(first, 30)))[index];
      const day = addDays(first, index);
      const until = addDays(day, leadDays);
      const book = await allPolicies(day);
      const dues = book.filter(({ status, fup }) => status === 'InForce' && fup && fup <= until);
      const people = (matches) =>
        new Set(
          book
            .filter(({ dob }) => dob && matches(nextBirthday(dob, day)))
            .map(({ clientId }) => clientId)
        ).size;
      expect(counts).toEqual({
        promises: 0,
        dues: dues.length,
        duesToday: dues.filter(({ fup }) => fup === day).length,
        overdue: dues.filter(({ fup }) => fup < day).length,
        maturities: book.filter(
          ({ status, maturityDate }) =>
            status !== 'Surrendered' && day <= maturityDate && maturityDate <= until
        ).length,
        benefits: book.filter(
          ({ status, planNo, doc, maturityDate }) =>
            status === 'InForce' &&
            survivalBenefits(planNo)
              .map(({ year }) => addMonths(doc, 12 * year))
              .some((date) => day <= date && date <= addDays(day, 90) && date < maturityDate)
        ).length,
        birthdays: people((date) => date === day),
      });
      const upcoming = (await rowsOf('BirthdaysUpcoming', day)).map((r) => r.eventDate);
      expect(upcoming).toHaveLength(people((date) => date > day && date <= until));
      expect(upcoming).toEqual([...upcoming].sort());
      expect(await loadHome(day, leadDays)).toMatchObject({
        due: { count: dues.length },
        birthdays: counts.birthdays,
        lapsed: book.filter(({ status }) => status === 'Lapsed').length,
      });
    }),
    { numRuns: 25 }
  );
});

test('a promise counts in the alert from its day, and its row shows the last contact', async () => {
  await importFile(csvOf([{ FUP: '06/01/2027' }]));
  const [due] = await rowsOf('Today');
  const promise = { kind: 'Promise', promisedFor: 20270108 };
  await changeBook((db) => recordActivity(db, promise, [eventOf(due)]));
  expect((await countDays(daysFrom(TODAY, 4))).map(({ promises }) => promises)).toEqual([
    0, 0, 1, 1,
  ]);
  expect(await rowsOf('Today')).toMatchObject([{ lastContact: promise }]);
});

test('an alert leaves out what there is none of', () => {
  expect(describeDay({})).toBe('No premiums due, maturities or birthdays today.');
  expect(describeDay({ dues: 1 })).toBe('1 premium due');
  expect(
    describeDay({
      promises: 2,
      dues: 1200,
      duesToday: 3,
      overdue: 5,
      maturities: 2,
      benefits: 1,
      birthdays: 1,
    })
  ).toBe(
    '2 promises to follow up · 1,200 premiums due (3 today, 5 overdue) · 2 maturities coming · 1 survival benefit coming · 1 birthday today'
  );
});

test('Home counts the whole calendar month as new business', async () => {
  const from = (DOC) => ({ DOC, FUP: DOC.replace(/\d$/, (year) => Number(year) + 1) });
  await importFile(csvOf(['31/12/2026', '01/01/2027', '06/01/2027'].map(from)));
  expect(await loadHome(TODAY, 15)).toMatchObject({ newPolicies: 2, newSumAssured: 4_00_000_00 });
});
