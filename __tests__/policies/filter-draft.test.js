import fc from 'fast-check';
import { draftOf, filterParts, readDraft } from '@/rules/policies/filter-draft';
import { anyDay } from '../support/arbitraries';

test('a filter reads back from its own draft', () => {
  const filters = fc.record(
    {
      docFrom: anyDay(),
      matTo: anyDay(),
      saMin: fc.nat(),
      premMax: fc.nat(),
      fupPeriod: fc.constant('nextYear'),
      payers: fc.constant(['bank']),
      modes: fc.constant(['MLY']),
    },
    { requiredKeys: [] }
  );
  fc.assert(
    fc.property(filters, (filter) => void expect(readDraft(draftOf(filter)).filter).toEqual(filter))
  );
});

test('reversed and unreadable ranges are errors on their own fields', () => {
  const { errors, isValid } = readDraft({
    fupFrom: '01/02/2027',
    fupTo: '31/01/2027',
    saMin: '5 lakh',
    saMax: '4,00,000',
    docFrom: '31/02/2020',
    premMin: 'x',
  });
  expect(isValid).toBe(false);
  expect(errors).toEqual({
    fupTo: 'This is before the start date.',
    saMax: 'This is below the minimum.',
    docFrom: '31/02/2020 is not a day in the calendar.',
    premMin: 'This is not an amount.',
  });
});

test('each active part is named and can be removed alone', () => {
  expect(filterParts({ plans: [736, 999], docPeriod: 'lastMonth' })).toEqual([
    { label: '736 Jeevan Labh, Plan 999', without: { docPeriod: 'lastMonth' } },
    { label: 'DOC last month', without: { plans: [736, 999] } },
  ]);
  expect(filterParts({ saMin: 0, fupFrom: 20270101, fupTo: 20270131 })).toEqual([
    { label: 'FUP 01 Jan 2027 to 31 Jan 2027', without: { saMin: 0 } },
    { label: 'Sum assured from ₹0', without: { fupFrom: 20270101, fupTo: 20270131 } },
  ]);
});
