/** Bytes that are read a part at a time, so that they need not fit in memory. */
export interface ByteSource {
  size: number;
  /** Fewer than `length` bytes only at the end. */
  readAt(start: number, length: number): Promise<Uint8Array>;
}

export type ByteSink = (bytes: Uint8Array) => Promise<void>;

/** Gathers what is written into blocks of one size. `end` gives what is left, which may be nothing. */
export function inBlocks(size: number, sink: ByteSink) {
  let block = new Uint8Array(size);
  let filled = 0;
  const write: ByteSink = async (bytes) => {
    for (let at = 0; at < bytes.length;) {
      const part = bytes.subarray(at, at + size - filled);
      block.set(part, filled);
      at += part.length;
      filled += part.length;
      if (filled < size) return;
      const full = block;
      [block, filled] = [new Uint8Array(size), 0];
      await sink(full);
    }
  };
  return { write, end: () => block.slice(0, filled) };
}

export const sourceOf = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  readAt: async (start, length) => bytes.subarray(start, start + length),
});

export async function* partsOf(source: ByteSource, length: number, start = 0, end = source.size) {
  for (let at = start; at < end; at += length) {
    yield await source.readAt(at, Math.min(length, end - at));
  }
}

export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
