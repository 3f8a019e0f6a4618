import fc from 'fast-check';
import { commitImport } from '@/services/import/commit-service';
import { NO_ANSWERS, openImport, planOpened } from '@/services/import/plan-service';
import { undoLastSync } from '@/services/import/undo-service';
import { allPolicies, dump, fileOf, freshBook, TODAY } from '../support/book';
import { asCsvs, inventedAgency } from '../support/invented-agency';
import { bill, list } from '../support/portal-rows';

const RUNS = Number(process.env.RUNS ?? 6);
const [UNPAID, NEXT] = [20260910, 20261210];

let book;
beforeEach(async () => {
  book = await freshBook();
});

/** September's list, holding these policies. Names sort as the lists were drawn. */
const drawn = (name, ...rows) => ({
  ...list(
    '09/2026',
    rows.map((row) => ({ fup: '09/2026', ...(row.no ? row : { no: row }) }))
  ),
  name,
});

/** One sync, by an agent who answers truly, and only when asked. */
async function sync(files, { corrects = false } = {}) {
  const picked = Object.entries(asCsvs([files].flat())).map(([name, csv]) => fileOf(csv, name));
  const opened = await openImport(picked);
  const answers = { ...NO_ANSWERS, newerLists: {} };
  for (;;) {
    const plan = await planOpened(opened, TODAY, answers);
    const open = plan.downloads.find(
      ({ key, basis }) => basis === null || (corrects && !answers.newerLists[key])
    );
    if (!open) {
      const isSync = await commitImport(plan);
      return { ...plan, isSync, asked: Object.keys(answers.newerLists).length };
    }
    const [a, b] = open.lists;
    answers.newerLists[open.key] = (a.fileName > b.fileName ? a : b).digest;
  }
}

/** Returns how many questions were asked. */
async function syncEach(...syncs) {
  let asked = 0;
  for (const files of syncs) asked += (await sync(files)).asked;
  return asked;
}

const fups = async () => (await allPolicies()).map(({ fup }) => fup);
const many = (from, count) => Array.from({ length: count }, (_, at) => from + at);

const ORDERS = [
  ['in turn', (early, late) => [early, late]],
  ['the wrong way round', (early, late) => [late, early]],
  ['together', (early, late) => [[late, early]]],
];

describe.each(ORDERS)('two downloads of a month’s list, %s', (_name, order) => {
  test('bring back a policy whose payment bounced', async () => {
    await sync(list('08/2026', [{ fup: '06/2026' }]));
    await syncEach(...order(drawn('a', 2, 3), drawn('b', 1, 2)));
    expect(await fups()).toEqual([UNPAID, UNPAID, NEXT]);
  });

  test.each([500, 1000, 9000])(
    'tell who has paid from who is back, with a premium of %i',
    async (premium) => {
      await syncEach(...order(drawn('a', 2, 3), drawn('b', { no: 1, premium }, 3)));
      expect(await fups()).toEqual([UNPAID, NEXT, UNPAID]);
    }
  );

  test('take back one of a policy’s installments', async () => {
    const monthly = (fup, due) => ({ no: 1, mode: 'Mly', fup, due });
    const billed = bill('08/2026', 2, [{ due: '10/08/2026', paid: '28/08/2026' }]);
    await syncEach(
      ...order(drawn('a', monthly('09/2026', 1), 2), drawn('b', monthly('08/2026', 2)))
    );
    expect(await fups()).toEqual([20260810, NEXT]);
    await sync(billed);
    expect(await fups()).toEqual([20260810, NEXT]);
  });

  test('take back a payment that last month’s bill showed, until it is paid again', async () => {
    const paidOn = (month, batch, paid) => bill(month, batch, [{ due: '10/09/2026', paid }]);
    await sync([list('08/2026', [{ fup: '06/2026' }]), paidOn('08/2026', 2, '30/08/2026')]);
    await syncEach(...order(drawn('a', 2), drawn('b', 1, 2)));
    expect(await fups()).toEqual([UNPAID, UNPAID]);
    await sync(paidOn('09/2026', 2, '25/09/2026'));
    expect(await fups()).toEqual([NEXT, UNPAID]);
  });

  test('give a policy the terms of the newer', async () => {
    const raised = { no: 1, premium: 4000 };
    await syncEach(...order(drawn('a', 1, 2), drawn('b', raised)));
    expect(await allPolicies()).toMatchObject([{ installmentPremium: 4000_00 }, { fup: NEXT }]);
  });

  test('need no answer where many have paid and few are back', async () => {
    const late = drawn('b', { no: 1, premium: 90_000 }, 2);
    expect(await syncEach(...order(drawn('a', ...many(2, 13)), late))).toBe(0);
    expect(await fups()).toEqual([UNPAID, UNPAID, ...Array(12).fill(NEXT)]);
  });

  test('need none where a bill shows the bounce', async () => {
    await sync(bill('09/2026', 1, [{ due: '10/09/2026', paid: '09/09/2026', premium: -1000 }]));
    expect(await syncEach(...order(drawn('a', 2, 3), drawn('b', 1, 2)))).toBe(0);
    expect(await fups()).toEqual([UNPAID, UNPAID, NEXT]);
  });

  test('need none where the month’s last bill shows the payment', async () => {
    await sync(bill('09/2026', 2, [{ due: '10/09/2026', paid: '19/09/2026' }]));
    expect(await syncEach(...order(drawn('a', 1, 2), drawn('b', 2)))).toBe(0);
  });

  test('change nothing when either comes again, and can be undone', async () => {
    const [early, late] = [drawn('a', 2, 3), drawn('b', 1, 3)];
    const syncs = order(early, late);
    await syncEach(...syncs.slice(0, -1));
    const before = await fups();
    await sync(syncs.at(-1));
    const { profile, ...saved } = dump(book);
    for (const again of [early, late, [early, late]])
      expect(await sync(again)).toMatchObject({ isSync: false, downloads: [] });
    expect({ ...dump(book), profile }).toEqual({ ...saved, profile });
    await undoLastSync();
    expect(await fups()).toEqual(before);
  });
});

test('a later download from which one has dropped off asks nothing', async () => {
  expect(await syncEach(drawn('a', 1, 2), drawn('b', 2))).toBe(0);
  expect(await fups()).toEqual([NEXT, UNPAID]);
});

test('one that only adds a policy is asked about, by name', async () => {
  await sync([list('08/2026', [{ fup: '06/2026' }]), drawn('a', 2)]);
  const { downloads, accepted, asked } = await sync(drawn('b', 1, 2));
  expect([asked, accepted.stillUnpaid.length]).toEqual([1, 1]);
  expect(downloads[0].lists).toMatchObject([
    { isHeld: true, unpaid: 0, names: [] },
    { isHeld: false, unpaid: 1, names: ['CLIENT 01'] },
  ]);
});

test('the agent can overrule the order that the files suggest', async () => {
  await sync(drawn('b', 1, 2));
  await sync(drawn('a', 2), { corrects: true });
  expect(await fups()).toEqual([UNPAID, UNPAID]);
});

test('a third download is held against the newest so far', async () => {
  await syncEach(drawn('a', 1, 2, 3), drawn('c', 1, 4), drawn('b', 3, 4));
  expect(await fups()).toEqual([UNPAID, NEXT, NEXT, UNPAID]);
});

test('another agency’s list of that month is not a download of this one', async () => {
  const { downloads } = await sync([drawn('a', 1), list('09/2026', [], 'LIC0999907B')]);
  expect([downloads, await fups()]).toEqual([[], [UNPAID]]);
});

test(
  'an agency’s lists, each drawn three times and with no bills, leave the dues of the newest',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.noShrink(fc.integer({ min: 1, max: 1e6 })),
        fc.noShrink(fc.shuffledSubarray([0, 1, 2], { minLength: 3 })),
        async (seed, order) => {
          await freshBook();
          const { files } = inventedAgency({ size: 150, seed, months: 3, isRedrawn: true });
          const lists = files.filter(({ kind }) => kind === 'dueList');
          await sync(lists.slice(0, 6), { corrects: true });
          const last = lists.slice(6);
          for (const at of order) await sync(last[at]);

          const monthOf = (cell) => Number(cell.split('/').reverse().join(''));
          const listed = last.map(({ table }) => table.rows.map((row) => [row[1], row[6]]));
          const [, , newest] = listed.map((rows) => new Map(rows));
          const seen = new Set(listed.flat().map(([policyNo]) => policyNo));
          // One that every download holds may have bounced before the first, which is Older FUP.
          const isBackSince = (policyNo) =>
            listed.some(
              (rows) =>
                !(
                  monthOf(new Map(rows).get(policyNo) ?? '12/9999') <= monthOf(newest.get(policyNo))
                )
            );
          for (const { policyNo, fup } of await allPolicies()) {
            const month = Math.floor((fup ?? 99990000) / 100);
            if (!newest.has(policyNo)) {
              if (seen.has(policyNo)) expect(month).toBeGreaterThan(202612);
            } else if (isBackSince(policyNo)) expect(month).toBe(monthOf(newest.get(policyNo)));
            else expect(month).toBeGreaterThanOrEqual(monthOf(newest.get(policyNo)));
          }
        }
      ),
      { numRuns: RUNS }
    ),
  600_000
);

test(
  'with its bills, the true FUPs come out whatever the order of the downloads',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.noShrink(fc.integer({ min: 1, max: 1e6 })),
        fc.noShrink(fc.shuffledSubarray(many(0, 20), { minLength: 20 })),
        async (seed, order) => {
          await freshBook();
          const { files, truth } = inventedAgency({ size: 60, seed, months: 4, isRedrawn: true });
          for (const at of order) await sync(files[at]);
          const found = (await allPolicies()).map(({ policyNo, fup }) => [policyNo, { fup }]);
          expect(truth).toMatchObject(Object.fromEntries(found));
          expect(found).toHaveLength(Object.keys(truth).length);
        }
      ),
      { numRuns: RUNS }
    ),
  600_000
);
