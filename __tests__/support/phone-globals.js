// A phone's idle callbacks, which go on while its timers are stopped.
const { setImmediate } = require('node:timers');
globalThis.requestIdleCallback = (callback) => setImmediate(callback);

// With Node's Buffer in sight, the decoder takes Expo's UTF-8-only TextDecoder for a full one.
// Phones have no Buffer, so loading it without one also tests the path that they take.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
