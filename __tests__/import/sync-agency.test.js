import fc from 'fast-check';
import { inspectMonths } from '@/scripts/inspect/months';
import { commitImport } from '@/services/import/commit-service';
import { planImport } from '@/services/import/plan-service';
import { undoLastSync } from '@/services/import/undo-service';
import { allPolicies, dump, fileOf, freshBook, importFiles, TODAY } from '../support/book';
import { asCsvs, asPdfs, inventedAgency } from '../support/invented-agency';

const RUNS = Number(process.env.RUNS ?? 6);
const YEAR = { from: 20260101, to: 20261231 };

/** An agency, with its files shuffled and cut into syncs of any size. */
const shuffledAgency = (size, months) =>
  fc.noShrink(
    fc.integer({ min: 1, max: 1e6 }).chain((seed) => {
      const { files, truth } = inventedAgency({ size, seed, months });
      const cuts = fc.array(fc.boolean(), { minLength: files.length, maxLength: files.length });
      return fc
        .tuple(fc.shuffledSubarray(files, { minLength: files.length }), cuts)
        .map(([order, isCut]) => {
          const syncs = [];
          order.forEach((file, at) =>
            at === 0 || isCut[at] ? syncs.push([file]) : syncs.at(-1).push(file)
          );
          const toString = () =>
            `seed ${seed}: ${syncs.map((sync) => sync.map(({ name }) => name)).join(' then ')}`;
          return { files, truth, syncs, [fc.toStringMethod]: toString };
        });
    })
  );

const byNumber = async (describe) =>
  Object.fromEntries((await allPolicies()).map((policy) => [policy.policyNo, describe(policy)]));

async function expectTruth({ truth, files }) {
  expect(
    await byNumber(({ holderName, fup, ppt, pptSource, status, policyNo }) => ({
      name: holderName,
      fup,
      ppt: pptSource === 'unknown' ? truth[policyNo].ppt : ppt,
      isCancelled: status === 'Closed',
    }))
  ).toEqual(truth);
  const received = (await inspectMonths(YEAR, TODAY)).map((month) => month.commissionReceived ?? 0);
  const billed = Array(12).fill(0);
  for (const { kind, month, commission } of files)
    if (kind === 'commissionBill') billed[month % 12] += commission;
  expect(received).toEqual(billed);
}

const factsInBook = () =>
  byNumber(({ id, clientId, updatedAt, changeFlag, statedFup, ...facts }) => facts);

test(
  'the true FUPs come out whatever the order of the files, and none changes anything twice',
  () =>
    fc.assert(
      fc.asyncProperty(shuffledAgency(60, 12), async (agency) => {
        await freshBook();
        await importFiles(asCsvs(agency.files));
        await expectTruth(agency);
        const atOnce = await factsInBook();

        const book = await freshBook();
        for (const sync of agency.syncs) await importFiles(asCsvs(sync));
        expect(await factsInBook()).toEqual(atOnce);
        await expectTruth(agency);

        const { profile, ...before } = dump(book);
        for (const [name, content] of Object.entries(asCsvs(agency.syncs.flat())))
          expect(await commitImport(await planImport(fileOf(content, name), TODAY))).toBe(false);
        expect({ ...dump(book), profile }).toEqual({ ...before, profile });
      }),
      { numRuns: RUNS }
    ),
  600_000
);

test(
  'with some files missing, their order still makes no difference',
  () =>
    fc.assert(
      fc.asyncProperty(
        shuffledAgency(60, 10),
        fc.integer({ min: 2, max: 9 }),
        async ({ syncs }, count) => {
          const some = syncs.slice(0, count);
          await freshBook();
          await importFiles(asCsvs(some.flat()));
          const atOnce = await factsInBook();
          await freshBook();
          for (const sync of some) await importFiles(asCsvs(sync));
          expect(await factsInBook()).toEqual(atOnce);
        }
      ),
      { numRuns: 2 * RUNS }
    ),
  600_000
);

test(
  'any sync can be undone, receipts included',
  () =>
    fc.assert(
      fc.asyncProperty(shuffledAgency(40, 4), async ({ syncs }) => {
        const book = await freshBook();
        const state = async () => {
          const { statements, listings, receipts, payments } = dump(book);
          const rows = (table) => table.map(({ id, ...row }) => JSON.stringify(row)).sort();
          const policies = await byNumber(({ updatedAt, ...policy }) => policy);
          return {
            policies,
            statements,
            listings,
            receipts: rows(receipts),
            payments: rows(payments),
          };
        };
        for (const sync of syncs) {
          const before = await state();
          await importFiles(asCsvs(sync));
          await undoLastSync();
          expect(await state()).toEqual(before);
          await importFiles(asCsvs(sync));
        }
      }),
      { numRuns: RUNS }
    ),
  600_000
);

test('its PDFs give the same', async () => {
  const agency = inventedAgency({ size: 60, seed: 7, months: 4 });
  await freshBook();
  const { files, rejected } = await importFiles(asPdfs(agency.files));
  expect([files.filter(({ statement }) => statement.isWhole).length, rejected]).toEqual([12, []]);
  await expectTruth(agency);
}, 60_000);
