import fc from 'fast-check';
import { sortedTexts } from '@/utils/paced-sort';
import { pacer } from '@/utils/pacing';

test.each([0, 1, 2001, 9000])('%i texts come out as `sort` has them', async (count) => {
  const texts = fc.sample(fc.string({ unit: 'binary', maxLength: 3 }), count);
  expect(await sortedTexts(texts, pacer())).toEqual(texts.toSorted());
});
