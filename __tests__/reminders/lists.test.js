import fc from 'fast-check';
import { nextBirthday } from '@/rules/reminders/birthdays';
import { describeDay } from '@/rules/reminders/reminders';
import { inspectLapsed } from '@/scripts/inspect/lapsed';
import { listLapsed } from '@/services/due/lapsed-service';
import { loadHome } from '@/services/home/home-service';
import { countDays } from '@/services/reminders/day-count-service';
import { listReminders } from '@/services/reminders/reminder-service';
import { daysFrom } from '@/utils/day-runs';
import { addDays } from '@/utils/days';
import {
  allPolicies,
  casesOf,
  csvOf,
  fixture,
  freshBook,
  importFile,
  TODAY,
} from '../support/book';

beforeEach(() => freshBook());

async function rowsOf(list, today = TODAY, leadDays = 15) {
  const { listing } = await listReminders(list, today, leadDays);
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
    expect(await summary('Upcoming', TODAY, 0)).toEqual([]);
  });

  test('one policy can be overdue and mature in the same list', async () => {
    await importFile(
      csvOf([{ Mode: 'MLY', Premium: '500', DOC: '10/01/2007', FUP: '10/11/2026' }])
    );
    expect(await rowsOf('Overdue')).toMatchObject([{ kind: 'Due', amount: 1000_00 }]);
    expect(await rowsOf('Upcoming')).toMatchObject([{ kind: 'Maturity', amount: null }]);
  });
});

describe('birthdays', () => {
  test('one person has one row, on a policy with a phone number', async () => {
    const asha = { 'Holder Name': 'Asha Rao', DOB: '06/01/1980' };
    await importFile(
      csvOf([
        asha,
        { ...asha, 'Holder Name': 'ASHA RAO', Phone: '9000012345' },
        { ...asha, DOB: '06/01/1955' },
      ])
    );
    expect((await rowsOf('BirthdaysToday')).map(({ policy }) => policy.policyNo)).toEqual([
      '200000002',
      '200000003',
    ]);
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

test('on any day, the alert and Home count what the policies themselves say', async () => {
  await importFile(fixture('books/book.csv'));
  const firstDays = fc.integer({ min: 0, max: 450 }).map((days) => addDays(TODAY, days));
  await fc.assert(
    fc.asyncProperty(firstDays, fc.nat(60), fc.nat(29), async (first, leadDays, index) => {
      const counts = (await countDays(daysFrom(first, 30), leadDays))[index];
      const day = addDays(first, index);
      const until = addDays(day, leadDays);
      const book = await allPolicies(day);
      const dues = book.filter(({ status, fup }) => status === 'InForce' && fup && fup <= until);
      const people = (matches) =>
        new Set(
          book
            .filter(({ dob }) => dob && matches(nextBirthday(dob, day)))
            .map(({ holderName, dob }) => holderName.toLowerCase() + dob)
        ).size;
      expect(counts).toEqual({
        day,
        dues: dues.length,
        duesToday: dues.filter(({ fup }) => fup === day).length,
        overdue: dues.filter(({ fup }) => fup < day).length,
        maturities: book.filter(
          ({ status, maturityDate }) =>
            status !== 'Surrendered' && day <= maturityDate && maturityDate <= until
        ).length,
        birthdays: people((date) => date === day),
      });
      const upcoming = (await rowsOf('BirthdaysUpcoming', day, leadDays)).map((r) => r.eventDate);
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

test('an alert leaves out what there is none of', () => {
  const none = { dues: 0, duesToday: 0, overdue: 0, maturities: 0, birthdays: 0 };
  expect(describeDay(none)).toBe('No premiums due, maturities or birthdays today.');
  expect(describeDay({ ...none, dues: 1 })).toBe('1 premium due');
  expect(describeDay({ dues: 1200, duesToday: 3, overdue: 5, maturities: 2, birthdays: 1 })).toBe(
    '1,200 premiums due (3 today, 5 overdue) · 2 maturities coming · 1 birthday today'
  );
});

test('Home counts the whole calendar month as new business', async () => {
  const from = (DOC) => ({ DOC, FUP: DOC.replace(/\d$/, (year) => Number(year) + 1) });
  await importFile(csvOf(['31/12/2026', '01/01/2027', '06/01/2027'].map(from)));
  expect(await loadHome(TODAY, 15)).toMatchObject({ newPolicies: 2, newSumAssured: 4_00_000_00 });
});

describe('lapsed policies', () => {
  test.each(casesOf('books', 'lapsed:'))('$name', async ({ contents, today, expect: wanted }) => {
    await importFile(contents[0], today);
    expect(await inspectLapsed(today)).toEqual(wanted.lapsed);
    const rows = await (await listLapsed(today)).listing.read(0, 1000);
    expect(rows.reduce((sum, row) => sum + row.lostCommission, 0)).toBe(
      wanted.lapsed.lostCommission
    );
  });

  test('each unpaid installment loses the commission of its own policy year', async () => {
    await importFile(
      csvOf([
        { Mode: 'HLY', Premium: '1000', DOC: '07/11/2025', FUP: '07/05/2026' },
        { Status: 'Lapsed' },
      ])
    );
    expect((await listLapsed(TODAY)).listing.firstPage).toMatchObject([
      { policy: { holderName: 'Client 02' }, monthsUnpaid: 0, lostCommission: 0 },
      { policy: { holderName: 'Client 01' }, monthsUnpaid: 7, lostCommission: 250_00 + 75_00 },
    ]);
  });
});
