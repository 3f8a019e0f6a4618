const fc = require('fast-check');
require('./phone-globals');

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });

// The phone's attachment folder, as a map that tests can read.
jest.mock('@/device/attachment-files', () => {
  const files = new Map();
  return {
    attachmentFiles: {
      files,
      write: async (name, bytes) => void files.set(name, bytes),
      read: async (name) => files.get(name) ?? null,
      list: async () => [...files.keys()],
      remove: async (name) => void files.delete(name),
    },
  };
});

// The phone's keystore, likewise.
jest.mock('@/device/secret-store', () => {
  const secrets = new Map();
  return {
    secretStore: {
      secrets,
      read: async (name) => secrets.get(name) ?? null,
      write: async (name, secret) => void secrets.set(name, secret),
      remove: async (name) => void secrets.delete(name),
    },
  };
});
