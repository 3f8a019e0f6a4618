import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'attachments');

export const attachmentFiles = {
  async write(name: string, bytes: Uint8Array) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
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
