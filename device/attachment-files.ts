import { Directory, File, Paths } from 'expo-file-system';
import { partsOf, sourceOf } from '@/utils/byte-source';
import { pause } from '@/utils/pause';

/** A write holds the screen until it is done. */
const WRITE_BYTES = 2 ** 20;

const folder = () => new Directory(Paths.document, 'attachments');

export const attachmentFiles = {
  async write(name: string, bytes: Uint8Array) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    for await (const part of partsOf(sourceOf(bytes), WRITE_BYTES)) {
      file.write(part, { append: true });
      await pause();
    }
  },
  async read(name: string): Promise<Uint8Array | null> {
    const file = new File(folder(), name);
    return file.exists ? file.bytes() : null;
  },
  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map((entry) => entry.name)
      : [],
  remove: async (name: string) => new File(folder(), name).delete(),
};
