const shelf = () => caches.open('secrets');
const address = (name: string) => `/secrets/${name}`;

/** A browser has no keychain. This lies beside the book, apart from what a restore clears. */
export const secretStore = {
  read: async (name: string) => (await (await shelf()).match(address(name)))?.text() ?? null,
  write: async (name: string, secret: string) =>
    (await shelf()).put(address(name), new Response(secret)),
  remove: async (name: string) => void (await (await shelf()).delete(address(name))),
};
