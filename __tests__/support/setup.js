const fc = require('fast-check');

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });

// A phone's idle callbacks, which go on while its timers are stopped.
const { setImmediate } = require('node:timers');
globalThis.requestIdleCallback = (callback) => setImmediate(callback);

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

// With Node's Buffer in sight, the decoder takes Expo's UTF-8-only TextDecoder for a full one.
// Phones have no Buffer, so loading it without one also tests the path that they take.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
