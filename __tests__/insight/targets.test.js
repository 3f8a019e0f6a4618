import { progressOf, typedTargets, typedTargetsOf } from '@/rules/insight/targets';
import { listMissingSales } from '@/services/insight/missing-sales-service';
import { loadTargets, saveTargets } from '@/services/insight/target-service';
import { TODAY } from '../support/book';
import { policyOf, rowOf, storeBill, storeBook } from './support';

const YEAR = { from: 20260401, to: 20270331 };
const NONE = { policies: null, lives: null, firstYearPremium: null, firstYearCommission: null };

test.each([
  [60, 40, 20270106, { share: 0.66, left: 20, monthsLeft: 3, eachMonth: 7, forecast: 51 }],
  [60, 61, 20270331, { share: 1, left: 0, monthsLeft: 1, eachMonth: 0, forecast: 61 }],
  [1000, 999, 20270331, { share: 0.99, left: 1, monthsLeft: 1, eachMonth: 1, forecast: 999 }],
  [60, 2, 20260403, { share: 0.03, left: 58, monthsLeft: 12, eachMonth: 5, forecast: null }],
])('a target of %d with %d done on %d', (target, done, today, progress) =>
  expect(progressOf(target, done, YEAR, today)).toEqual(progress)
);

test('the form takes amounts as agents write them, and names what it cannot read', () => {
  const typed = {
    policies: '1,200',
    lives: '0',
    firstYearPremium: '12 lakh',
    firstYearCommission: '',
  };
  const targets = { ...NONE, policies: 1200, firstYearPremium: 12_00_000_00 };
  expect(typedTargets.parse(typed)).toEqual(targets);
  expect(typedTargets.parse(typedTargetsOf(targets))).toEqual(targets);
  const { error } = typedTargets.safeParse({ ...typed, lives: '4.5', firstYearPremium: '-5' });
  expect(error.issues.map(({ message }) => message)).toEqual([
    'Enter a whole number, such as 60.',
    'This is below zero.',
  ]);
});

test('lives are clients, and each kind of year keeps its own targets', async () => {
  const asha = { holderName: 'Asha Rao', dob: 19800101 };
  await storeBook([
    policyOf(1, { ...asha, doc: 20260510, fup: 20270510 }),
    policyOf(2, { ...asha, doc: 20270102, fup: 20280102 }),
    policyOf(3, { doc: 20260610, fup: 20270610 }),
    policyOf(4),
  ]);
  expect(await loadTargets(null, TODAY)).toMatchObject({
    range: YEAR,
    targets: null,
    done: { policies: 3, lives: 2, firstYearPremium: 30_000_00, firstYearCommission: 7500_00 },
  });
  const calendar = { from: 20270101, to: 20271231 };
  await saveTargets(calendar, { ...NONE, lives: 50 });
  expect(await loadTargets(null, TODAY)).toMatchObject({
    range: calendar,
    targets: { lives: 50 },
    done: { lives: 1 },
  });
  expect((await loadTargets('thisYear', TODAY)).targets).toBeNull();
  await saveTargets(calendar, NONE);
  expect((await loadTargets(null, TODAY)).range).toEqual(YEAR);
});

test('new policies that only a bill knows are listed, unless they were cancelled', async () => {
  const [held, sold, cancelled] = [1, 2, 3].map((number) => policyOf(number, { doc: 20260510 }));
  await storeBook([held]);
  await storeBill(null, null, [
    ...[held, sold, cancelled].map((policy) => rowOf(policy, 20260510, 2000_00)),
    rowOf(sold, 20260610, 2000_00),
    rowOf(cancelled, 20260510, -2000_00, { paidOn: 20260525 }),
    rowOf(policyOf(4, { doc: 20250510 }), 20260510, 750_00),
  ]);
  const { firstPage } = await listMissingSales(YEAR);
  expect(firstPage).toMatchObject([{ policyNo: sold.policyNo, dueDate: 20260610 }]);
});
