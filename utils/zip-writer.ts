import { Deflate, Zip, ZipPassThrough } from 'fflate';
import { partsOf, sourceOf, type ByteSink } from './byte-source';
import type { Pace } from './pacing';

const SLICE_BYTES = 16 * 1024;
/** A zip cannot say a day before 1980, which a phone with a reset clock would give. */
const NO_DATE = new Date(1980, 0, 2);

/** Writes a zip one entry at a time, and keeps none of them. */
export function zipWriter(sink: ByteSink) {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  async function flush() {
    for (const chunk of ready.splice(0)) await sink(chunk);
  }
  return {
    /** Level 0 is for pictures and PDFs, which are packed already. Gives the entry's CRC-32. */
    async add(path: string, bytes: Uint8Array, level: 0 | 1, pace: Pace) {
      // A zip holds on to each entry until it ends, and ZipDeflate's buffers with it.
      const entry = Object.assign(new ZipPassThrough(path), { compression: 8, mtime: NO_DATE });
      zip.add(entry);
      const deflate = new Deflate({ level }, entry.ondata.bind(null, null));
      entry.ondata = (_error, chunk, isLast) => deflate.push(chunk, isLast);
      for await (const slice of partsOf(sourceOf(bytes), SLICE_BYTES)) {
        entry.push(slice);
        await flush();
        await pace(entry.size / bytes.length);
      }
      entry.push(new Uint8Array(), true);
      entry.ondata = () => undefined;
      await flush();
      return entry.crc | 0;
    },
    async end() {
      zip.end();
      await flush();
    },
  };
}
