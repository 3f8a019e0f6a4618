const shelf = () => caches.open('attachments');
const address = (name: string) => `/attachments/${name}`;

export const attachmentFiles = {
  write: async (name: string, bytes: Uint8Array) =>
    (await shelf()).put(address(name), new Response(bytes as BodyInit)),
  async read(name: string): Promise<Uint8Array | null> {
    const stored = await (await shelf()).match(address(name));
    return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
  },
  list: async () => (await (await shelf()).keys()).map(({ url }) => url.split('/').pop()!),
  remove: async (name: string) => void (await (await shelf()).delete(address(name))),
};
