import { FileMode, type File } from 'expo-file-system';
import type { PickedFile } from '@/types/file-types';
import { partsOf, type ByteSource } from '@/utils/byte-source';
import { AgentError } from '@/utils/errors';
import { pause } from '@/utils/pause';

const READ_BYTES = 2 ** 20;

/** Reads in parts, because `File.bytes` needs twice a file's size in Android's small Java heap. */
export function localFile(file: File, name: string, mimeType?: string | null) {
  const local: PickedFile & ByteSource = {
    name,
    mimeType: mimeType ?? file.type,
    size: file.size ?? 0,
    async readAt(start, length) {
      checkPresent();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    async read() {
      checkPresent();
      const bytes = new Uint8Array(local.size);
      let filled = 0;
      for await (const part of partsOf(local, READ_BYTES)) {
        bytes.set(part, filled);
        filled += part.length;
        await pause();
      }
      return bytes;
    },
  };
  function checkPresent() {
    if (file.exists) return;
    throw new AgentError(`“${name}” could not be read. Save it to this phone, then choose it.`);
  }
  return local;
}
