import { Inflate, ZipPassThrough } from 'fflate';
import { partsOf, type ByteSource } from './byte-source';
import { AgentError, Cancelled } from './errors';
import { formatCount } from './format';
import type { Pace } from './pacing';
import { findContent, findDirectory, recordsOf, type ZipRecord } from './zip-directory';

export interface ZipLimits {
  entries: number;
  unpackedBytes: number;
}

export interface Zip {
  /** Each file's name and unpacked size. Folders are left out. */
  sizes: ReadonlyMap<string, number>;
  crcOf(name: string): number | undefined;
  /** Unpacks one file and checks it. `pace` gets the finished share of that file. */
  read(name: string, pace?: Pace): Promise<Uint8Array>;
}

export class DamagedZip extends AgentError {
  constructor() {
    super('The zip is damaged or incomplete. Download or copy it again.');
  }
}

const READ_BYTES = 256 * 1024;
/** Small, because a slice can unpack to a thousand times its size without a pause. */
const SLICE_BYTES = 4096;
const DIRECTORY_BYTES_PER_ENTRY = 2048;

export const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2]! < 9;

const tooLarge = ({ unpackedBytes }: ZipLimits) =>
  new AgentError(`The zip unpacks to more than ${unpackedBytes / 2 ** 20} MB, which is the limit.`);

function blameZip(error: unknown): never {
  throw error instanceof AgentError || error instanceof Cancelled ? error : new DamagedZip();
}

async function readRecords(source: ByteSource, limits: ZipLimits, pace?: Pace) {
  const { count, start, length } = await findDirectory(source);
  if (count > limits.entries) {
    throw new AgentError(
      `The zip has more than ${formatCount(limits.entries)} entries, which is the limit.`
    );
  }
  if (length > limits.entries * DIRECTORY_BYTES_PER_ENTRY) throw new DamagedZip();
  const records = new Map<string, ZipRecord>();
  for (const record of recordsOf(await source.readAt(start, length), count)) {
    if (record.isLocked) {
      throw new AgentError('The zip has a password. Unzip it first, then choose the file inside.');
    }
    if (!record.name.endsWith('/')) records.set(record.name, record);
    await pace?.(0);
  }
  return records;
}

/** Lists a zip's files without unpacking any. */
export async function openZip(source: ByteSource, limits: ZipLimits, pace?: Pace): Promise<Zip> {
  const records = await readRecords(source, limits, pace).catch(blameZip);
  const sizes = new Map([...records].map(([name, { size }]) => [name, size]));
  const room = [...sizes.values()].reduce((left, size) => left - size, limits.unpackedBytes);
  if (room < 0) throw tooLarge(limits);

  async function unpack(record: ZipRecord | undefined, pace?: Pace) {
    if (!record) throw new DamagedZip();
    if (record.method !== 0 && record.method !== 8) {
      throw new AgentError(
        'The zip is packed in a way that the app cannot open. Unzip it first, then choose the file inside.'
      );
    }
    const content = new Uint8Array(record.size);
    let filled = 0;
    // fflate works out a checksum only for a file that it is about to write.
    const checksum = new ZipPassThrough('');
    checksum.ondata = (_error, chunk) => {
      if (filled + chunk.length <= content.length) content.set(chunk, filled);
      filled += chunk.length;
      // A zip's own sizes can be false.
      if (filled - record.size > room) throw tooLarge(limits);
    };
    const unpacker = record.method === 8 ? new Inflate((chunk) => checksum.push(chunk)) : checksum;
    const start = await findContent(source, record);
    const end = Math.min(source.size, start + record.packedSize);
    for await (const part of partsOf(source, READ_BYTES, start, end)) {
      for (let at = 0; at < part.length; at += SLICE_BYTES) {
        unpacker.push(part.subarray(at, at + SLICE_BYTES));
        await pace?.(filled / Math.max(filled, record.size, 1));
      }
    }
    checksum.push(new Uint8Array(), true);
    if (filled !== record.size || (checksum.crc | 0) !== record.crc) throw new DamagedZip();
    return content;
  }

  return {
    sizes,
    crcOf: (name) => records.get(name)?.crc,
    read: (name, pace) => unpack(records.get(name), pace).catch(blameZip),
  };
}
