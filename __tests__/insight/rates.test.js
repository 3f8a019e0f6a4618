import fc from 'fast-check';
import { bandsProblem, typedBandOf, typedRates, withOffer } from '@/rules/insight/rate-bands';
import { BAND_YEARS, bandOf, makeRateCard } from '@/rules/policies/commission';
import { listRateTables, resetRates, saveRates } from '@/services/insight/rate-service';
import { bookOf, dueOn, dues } from '../due/support';
import { allPolicies } from '../support/book';

const band = (fromYear, toYear, basisPoints = 500) => ({ fromYear, toYear, basisPoints });
const read = (typed) =>
  typedRates.safeParse({
    planNo: null,
    soldFrom: '',
    bands: [{ ...typedBandOf(band(1, null)), ...typed }],
  });

test('bands are accepted exactly when every year has one rate', () => {
  const year = fc.integer({ min: 1, max: 4 });
  const anyBand = fc.tuple(year, fc.option(year, { freq: 3 })).map((years) => band(...years));
  fc.assert(
    fc.property(fc.array(anyBand, { maxLength: 3 }), (bands) => {
      const covering = (at) => bands.filter((b) => b.fromYear <= at && at <= (b.toYear ?? at));
      const isSound =
        [1, 2, 3, 4, 5].every((at) => covering(at).length === 1) &&
        bands.every((b) => b.fromYear <= (b.toYear ?? 4));
      expect(bandsProblem(bands) === null).toBe(isSound);
    }),
    { numRuns: 2000 }
  );
});

test.each([
  [[band(1, 1), band(4, null)], 'No rate covers years 2 to 3.'],
  [[band(1, 3), band(3, null)], 'Year 3 has two rates.'],
  [[band(1, 10)], 'No rate covers year 11 onward.'],
])('a refusal names the years and changes nothing, case %#', async (bands, why) => {
  await bookOf([{}]);
  const before = await listRateTables();
  await expect(saveRates({ planNo: null, bands })).rejects.toThrow(why);
  expect(await listRateTables()).toEqual(before);
});

test('every rate reads back as it is shown', () =>
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10_000 }), (basisPoints) => {
      const shown = band(1, null, basisPoints);
      expect(read(typedBandOf(shown)).data.bands).toEqual([shown]);
    })
  ));

test.each(['', '-1', '100.01', '7.555', '1e1', 'five'])('the rate %j is refused', (percent) => {
  expect(read({ percent }).error.issues[0].message).toMatch('from 0 to 100');
});

test('the due total and each policy’s stored commission follow the rates at once', async () => {
  await bookOf([714, 715].map((plan) => dueOn('10/01/2027', { 'Plan No': plan, Premium: 1000 })));
  const figures = async () => [
    ...(await allPolicies()).map(({ commission }) => commission),
    (await dues()).totals.commission,
  ];
  const own = { planNo: 715, bands: [band(1, 7, 100), band(8, null, 200)] };
  await saveRates(own, true);
  expect(await figures()).toEqual([50_00, 20_00, 70_00]);
  await expect(saveRates(own, true)).rejects.toThrow('already has its own rates');
  await saveRates({ planNo: null, bands: [band(1, null, 625)] });
  expect(await figures()).toEqual([62_50, 20_00, 82_50]);
  await resetRates({ planNo: 715 });
  expect(await figures()).toEqual([62_50, 62_50, 125_00]);
  await resetRates({ planNo: null });
  expect(await figures()).toEqual([50_00, 50_00, 100_00]);
});

test('a plan’s later rates are for the policies sold from that day', async () => {
  await bookOf(
    ['09/01/2020', '10/01/2020'].map((DOC) => ({ DOC, FUP: DOC.replace('2020', '2027') }))
  );
  await saveRates({ planNo: 714, soldFrom: 20200110, bands: [band(1, null, 100)] }, true);
  expect((await allPolicies()).map(({ commission }) => commission)).toEqual([450_00, 90_00]);
});

test('taking an offer changes its own years and dates of sale, and no other', () => {
  const defaults = [band(1, 2, 2500), band(3, 5, 750), band(6, null, 500)];
  const days = [20200101, 20220101, 20240101];
  const anyOffer = fc
    .record({
      planNo: fc.constant(714),
      band: fc.constantFrom(...Object.keys(BAND_YEARS)),
      basisPoints: fc.constantFrom(350, 500, 750),
      soldFrom: fc.constantFrom(null, ...days),
      soldBefore: fc.constantFrom(null, ...days),
    })
    .filter(({ soldFrom, soldBefore }) => soldFrom < (soldBefore ?? Infinity));
  const cardOf = (tables) =>
    makeRateCard(
      [{ planNo: null, bands: defaults }, ...tables].flatMap(({ bands, ...table }) =>
        bands.map((rate) => ({ ...rate, ...table }))
      )
    );
  fc.assert(
    fc.property(fc.array(anyOffer, { maxLength: 4 }), anyOffer, (earlier, offer) => {
      const tables = earlier.reduce((held, taken) => withOffer(held, defaults, taken), []);
      const taken = withOffer(tables, defaults, offer);
      const [before, after] = [cardOf(tables), cardOf(taken)];
      for (const { bands } of taken) expect(bandsProblem(bands)).toBeNull();
      for (const doc of [20191231, ...days])
        for (let year = 1; year <= 7; year++) {
          const isOffered =
            bandOf(year) === offer.band &&
            doc >= offer.soldFrom &&
            doc < (offer.soldBefore ?? Infinity);
          expect(after(714, year, doc)).toBe(
            isOffered ? offer.basisPoints : before(714, year, doc)
          );
        }
    })
  );
});
