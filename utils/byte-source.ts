/** Bytes that are read a part at a time, so that they need not fit in memory. */
export interface ByteSource {
  size: number;
  /** Fewer than `length` bytes only at the end. */
  readAt(start: number, length: number): Promise<Uint8Array>;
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
