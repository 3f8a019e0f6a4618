import { strFromU8 } from 'fflate';
import { viewOf, type ByteSource } from './byte-source';

// The list of entries at the end of a zip. fflate reads it only with the whole file in memory.
// Each function throws where the zip is damaged.

export interface ZipRecord {
  name: string;
  isLocked: boolean;
  /** 0 is stored and 8 is deflated. */
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  headerAt: number;
}

const SIGNATURES = { end: 0x06054b50, end64: 0x07064b50, record: 0x02014b50 };
/** The closing record, the longest comment after it, and the Zip64 pointer before it. */
const TAIL_BYTES = 22 + 0xffff + 20;
const IN_ZIP64 = 0xffffffff;

const uint64 = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

export async function findDirectory(source: ByteSource) {
  const tail = viewOf(await source.readAt(Math.max(0, source.size - TAIL_BYTES), TAIL_BYTES));
  let at = tail.byteLength - 22;
  while (tail.getUint32(at, true) !== SIGNATURES.end) at--;
  if (at >= 20 && tail.getUint32(at - 20, true) === SIGNATURES.end64) {
    const end = viewOf(await source.readAt(uint64(tail, at - 12), 56));
    return { count: uint64(end, 32), length: uint64(end, 40), start: uint64(end, 48) };
  }
  return {
    count: tail.getUint16(at + 10, true),
    length: tail.getUint32(at + 12, true),
    start: tail.getUint32(at + 16, true),
  };
}

/** Some programs put even small numbers into the Zip64 extra field. */
function widen(record: ZipRecord, extras: DataView) {
  let at = 0;
  for (const field of ['size', 'packedSize', 'headerAt'] as const) {
    if (record[field] !== IN_ZIP64) continue;
    if (at === 0) {
      while (extras.getUint16(at, true) !== 1) at += 4 + extras.getUint16(at + 2, true);
      at += 4;
    }
    record[field] = uint64(extras, at);
    at += 8;
  }
  return record;
}

export function* recordsOf(directory: Uint8Array, count: number) {
  const view = viewOf(directory);
  for (let at = 0, left = count; left > 0; left--) {
    if (view.getUint32(at, true) !== SIGNATURES.record) throw new Error('Not a zip record');
    const extrasAt = at + 46 + view.getUint16(at + 28, true);
    const commentAt = extrasAt + view.getUint16(at + 30, true);
    const record = {
      name: strFromU8(directory.subarray(at + 46, extrasAt)),
      isLocked: (view.getUint16(at + 8, true) & 1) === 1,
      method: view.getUint16(at + 10, true),
      crc: view.getInt32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      headerAt: view.getUint32(at + 42, true),
    };
    yield widen(record, viewOf(directory.subarray(extrasAt, commentAt)));
    at = commentAt + view.getUint16(at + 32, true);
  }
}

export async function findContent(source: ByteSource, { headerAt }: ZipRecord) {
  const header = viewOf(await source.readAt(headerAt, 30));
  return headerAt + 30 + header.getUint16(26, true) + header.getUint16(28, true);
}
