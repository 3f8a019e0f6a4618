import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { sourceOf } from '@/utils/byte-source';
import { openZip } from '@/utils/zip';
import { zipWriter } from '@/utils/zip-writer';

const LIMITS = { entries: 10, unpackedBytes: 2 ** 24 };
const noPause = async () => {};

const contents = fc.dictionary(
  fc.constantFrom('a.csv', 'folder/b.pdf', 'नाम.txt'),
  fc.oneof(
    fc.uint8Array({ maxLength: 20_000, size: 'max' }),
    // A zip inside a zip has all the signatures that a careless reader looks for.
    fc.nat(100_000).map((size) => zipSync({ inner: new Uint8Array(size) }, { level: 0 }))
  )
);
const asHex = (files) =>
  Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString('hex')]);

async function readAll(bytes) {
  const zip = await openZip(sourceOf(bytes), LIMITS);
  const files = {};
  for (const name of zip.sizes.keys()) files[name] = await zip.read(name);
  return files;
}

test('reads what fflate writes, and writes what fflate reads', () =>
  fc.assert(
    fc.asyncProperty(contents, fc.constantFrom(0, 1), async (files, level) => {
      expect(asHex(await readAll(zipSync(files, { level })))).toEqual(asHex(files));
      const parts = [];
      const writer = zipWriter(async (bytes) => void parts.push(bytes));
      for (const [name, bytes] of Object.entries(files))
        await writer.add(name, bytes, level, noPause);
      await writer.end();
      expect(asHex(unzipSync(Buffer.concat(parts)))).toEqual(asHex(files));
      expect(asHex(await readAll(Buffer.concat(parts)))).toEqual(asHex(files));
    }),
    { numRuns: 30 }
  ));

test('reads Zip64', async () => {
  const zip = Buffer.from(
    'UEsDBC0AAAAAAAAAIQCGphA2//////////8FABQAYS50eHQBABAABQAAAAAAAAAFAAAAAAAAAGhlbGxvUEsBAi0DLQAAAAAAAAAhAIamEDb//////////wUAFAAAAAAAAAAAAIABAAAAAGEudHh0AQAQAAUAAAAAAAAABQAAAAAAAABQSwYGLAAAAAAAAAAtAC0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAARwAAAAAAAAA8AAAAAAAAAFBLBgcAAAAAgwAAAAAAAAABAAAAUEsFBgAAAAABAAEARwAAADwAAAAAAA==',
    'base64'
  );
  expect(Buffer.from((await readAll(zip))['a.txt']).toString()).toBe('hello');
});

test('reads an entry’s bytes once, in bounded parts, and no other entry’s', async () => {
  const large = new Uint8Array(2 ** 21);
  const whole = sourceOf(zipSync({ a: large, b: large }, { level: 0 }));
  const lengths = [];
  const readAt = (start, length) => (lengths.push(length), whole.readAt(start, length));
  const pace = jest.fn(noPause);
  await (await openZip({ size: whole.size, readAt }, LIMITS)).read('a', pace);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(2 ** 18);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(large.length * 1.05);
  expect(pace.mock.calls.length).toBeGreaterThan(100);
});
