import JSZip from 'jszip';
import { AgentError, Cancelled } from './errors';
import { formatCount } from './format';
import type { Pace } from './pacing';

export interface ZipLimits {
  entries: number;
  unpackedBytes: number;
}

export const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2]! < 9;

/** The count in the zip's closing record. JSZip would build every entry before we could count. */
function declaredEntries(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  for (let at = bytes.length - 22; at >= Math.max(0, bytes.length - 66_000); at--) {
    if (view.getUint32(at, true) === 0x06054b50) return view.getUint16(at + 10, true);
  }
  return 0;
}

/** `internalStream` is documented by JSZip but missing from its types. */
type Entry = JSZip.JSZipObject & {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
};

function inflate(entry: Entry, onChunk: (chunk: Uint8Array) => void) {
  return new Promise<void>((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      try {
        onChunk(chunk);
      } catch (error) {
        stream.pause();
        reject(error);
      }
    });
    stream.on('error', reject).on('end', resolve).resume();
  });
}

function join(chunks: Uint8Array[]) {
  const whole = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  chunks.reduce((at, chunk) => (whole.set(chunk, at), at + chunk.length), 0);
  return whole;
}

/** A zip's files by name. Sizes are counted while unpacking, because a zip's own can be false. */
export async function unzip(
  bytes: Uint8Array,
  limits: ZipLimits,
  pace?: Pace
): Promise<Map<string, Uint8Array>> {
  const checkCount = (count: number) => {
    if (count <= limits.entries) return;
    throw new AgentError(
      `The zip has more than ${formatCount(limits.entries)} entries, which is the limit.`
    );
  };
  const files = new Map<string, Uint8Array>();
  let unpacked = 0;
  try {
    checkCount(declaredEntries(bytes));
    const entries = Object.values((await JSZip.loadAsync(bytes)).files);
    checkCount(entries.length);
    for (const entry of entries.filter(({ dir }) => !dir)) {
      const chunks: Uint8Array[] = [];
      await inflate(entry as Entry, (chunk) => {
        unpacked += chunk.length;
        if (unpacked > limits.unpackedBytes) {
          throw new AgentError(
            `The zip unpacks to more than ${limits.unpackedBytes / 2 ** 20} MB, which is the limit.`
          );
        }
        chunks.push(chunk);
      });
      files.set(entry.name, join(chunks));
      await pace?.(0);
    }
    // JSZip checks sums only by unpacking everything without a limit, which is safe by now.
    await JSZip.loadAsync(bytes, { checkCRC32: true });
  } catch (error) {
    if (error instanceof AgentError || error instanceof Cancelled) throw error;
    throw new AgentError(
      /encrypted/i.test(String(error))
        ? 'The zip has a password. Unzip it first, then choose the file inside.'
        : 'The zip is damaged or incomplete. Download or copy it again.'
    );
  }
  return files;
}
