import { hkdf } from '@noble/hashes/hkdf.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';
import { aesGcm, TAG_BYTES } from '@/device/cipher';
import { inBlocks, viewOf, type ByteSink, type ByteSource } from '@/utils/byte-source';
import { Cancelled } from '@/utils/errors';
import type { Watch } from '@/utils/pacing';
import { pause } from '@/utils/pause';
import { damaged, tooNew } from './format';

// The envelope around a backup's zip. docs/backup-and-privacy.md describes every byte, and released
// backups depend on them: a change needs a new version number beside this one.

const MAGIC = utf8ToBytes('ATBACKUP');
const VERSION = 1;
const AT = { version: 8, salt: 9, fileSalt: 25, keyCheck: 41, checksum: 57, blocks: 61 };
const SALT_BYTES = 16;
const BLOCK_BYTES = 256 * 1024;
const SEALED_BYTES = BLOCK_BYTES + TAG_BYTES;
/** 32 MB of memory for each guess, and as much time as a cheap phone with no JIT can be asked for. */
const SCRYPT = { N: 2 ** 15, r: 8, p: 1, dkLen: 32 };

/** What a password comes to. It takes long to derive, so a phone keeps it. */
export interface BackupKey {
  salt: Uint8Array;
  secret: Uint8Array;
}

/** `getRandomBytes` would use Math.random in a development build, such as Expo Go runs. */
const newSalt = () => getRandomValues(new Uint8Array(SALT_BYTES));
const isEqual = (a: Uint8Array, b: Uint8Array) => bytesToHex(a) === bytesToHex(b);
const checksumOf = (head: Uint8Array) => sha256(head).subarray(0, AT.blocks - AT.checksum);

export async function deriveKey(password: string, watch: Watch = {}, salt = newSalt()) {
  // scrypt pauses with this where it exists, and otherwise with a timer, which Android may stop.
  (globalThis as { scheduler?: unknown }).scheduler ??= { yield: pause };
  let percent = 0;
  const onProgress = (share: number) => {
    if (watch.signal?.aborted) throw new Cancelled();
    if (share * 100 >= percent + 1) watch.onProgress?.(++percent / 100);
  };
  // Keyboards differ in how they compose a letter, and some add a space after a word.
  const typed = password.normalize('NFKC').trim();
  const secret = await scryptAsync(typed, salt, { ...SCRYPT, asyncTick: 40, onProgress });
  return { salt, secret } satisfies BackupKey;
}

/** Each file has a key of its own, so that its nonces can simply count. */
function fileKeys({ secret }: BackupKey, fileSalt: Uint8Array) {
  const keys = hkdf(sha256, secret, fileSalt, MAGIC, 48);
  return { cipherKey: keys.slice(0, 32), keyCheck: keys.slice(32) };
}

/** A block's place and whether it is the last, so that none can be moved or cut off unnoticed. */
function nonceOf(index: number, isLast: boolean) {
  const nonce = new Uint8Array(12);
  viewOf(nonce).setUint32(7, index);
  nonce[11] = Number(isLast);
  return nonce;
}

export async function encrypting(sink: ByteSink, key: BackupKey) {
  const fileSalt = newSalt();
  const { cipherKey, keyCheck } = fileKeys(key, fileSalt);
  const head = concatBytes(MAGIC, Uint8Array.of(VERSION), key.salt, fileSalt, keyCheck);
  await sink(concatBytes(head, checksumOf(head)));
  const cipher = await aesGcm(cipherKey);
  let index = 0;
  const seal = async (block: Uint8Array, isLast: boolean) =>
    sink(await cipher.seal(nonceOf(index++, isLast), block));
  const blocks = inBlocks(BLOCK_BYTES, (block) => seal(block, false));
  return { write: blocks.write, end: () => seal(blocks.end(), true) };
}

async function decrypted(file: ByteSource, cipherKey: Uint8Array): Promise<ByteSource> {
  const cipher = await aesGcm(cipherKey);
  const last = Math.floor((file.size - AT.blocks) / SEALED_BYTES);
  let held: { index: number; plain: Uint8Array } | undefined;
  async function blockAt(index: number) {
    if (held?.index !== index) {
      const sealed = await file.readAt(AT.blocks + index * SEALED_BYTES, SEALED_BYTES);
      try {
        held = { index, plain: await cipher.open(nonceOf(index, index === last), sealed) };
      } catch {
        throw damaged();
      }
    }
    return held.plain;
  }
  const size = last * BLOCK_BYTES + (await blockAt(last)).length;
  return {
    size,
    async readAt(start, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - start)));
      for (let filled = 0; filled < bytes.length;) {
        const block = await blockAt(Math.floor((start + filled) / BLOCK_BYTES));
        const part = block.subarray((start + filled) % BLOCK_BYTES).subarray(0, length - filled);
        bytes.set(part, filled);
        filled += part.length;
      }
      return bytes;
    },
  };
}

/** Null for a file that is not encrypted. */
export async function readEnvelope(file: ByteSource) {
  const head = await file.readAt(0, AT.blocks);
  if (!isEqual(head.subarray(0, AT.version), MAGIC)) return null;
  if (head[AT.version]! > VERSION) throw tooNew();
  // Otherwise damage here would be blamed on the password.
  if (!isEqual(head.subarray(AT.checksum), checksumOf(head.subarray(0, AT.checksum)))) {
    throw damaged();
  }
  return {
    salt: head.slice(AT.salt, AT.fileSalt),
    /** The zip inside, or null for a wrong key. */
    async open(key: BackupKey) {
      const { cipherKey, keyCheck } = fileKeys(key, head.slice(AT.fileSalt, AT.keyCheck));
      const isRight = isEqual(keyCheck, head.subarray(AT.keyCheck, AT.checksum));
      return isRight ? decrypted(file, cipherKey) : null;
    },
  };
}
