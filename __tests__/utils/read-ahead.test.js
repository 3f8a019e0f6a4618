import { readingAhead } from '@/utils/read-ahead';

/** Reads that end in reverse order, with a note of each that has ended. */
function reader(failsAt) {
  const ended = [];
  const read = async (part) => {
    await new Promise((resume) => setTimeout(resume, 8 - 2 * part));
    ended.push(part);
    if (part === failsAt) throw new Error(`Part ${part}`);
    return part;
  };
  return { ended, parts: readingAhead([1, 2, 3], read) };
}

test('results come in order, up to a read that fails', async () => {
  const got = [];
  const use = async () => {
    for await (const part of reader(3).parts) got.push(part);
  };
  await expect(use()).rejects.toThrow('Part 3');
  expect(got).toEqual([1, 2]);
});

test('stopping early waits for the read that is under way, and starts no more', async () => {
  const { ended, parts } = reader();
  for await (const part of parts) if (part === 1) break;
  expect(ended.sort()).toEqual([1, 2]);
});
