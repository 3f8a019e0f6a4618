import { createCipheriv, createDecipheriv, createHash, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export const digestStringAsync = async (algorithm: string, text: string) =>
  createHash(algorithm).update(text).digest('hex');

export const getRandomValues = randomFillSync;

export const AESEncryptionKey = { import: async (bytes: Uint8Array) => bytes };

export const AESSealedData = {
  fromParts: (nonce: Uint8Array, sealed: Uint8Array, tagLength: number) => ({
    nonce,
    text: sealed.subarray(0, -tagLength),
    tag: sealed.subarray(-tagLength),
  }),
};

const joined = (...parts: Uint8Array[]) => new Uint8Array(Buffer.concat(parts));

export async function aesEncryptAsync(
  plain: Uint8Array,
  key: Uint8Array,
  { nonce }: { nonce: { bytes: Uint8Array } }
) {
  const cipher = createCipheriv('aes-256-gcm', key, nonce.bytes);
  const combined = joined(nonce.bytes, cipher.update(plain), cipher.final(), cipher.getAuthTag());
  return { combined: async () => combined };
}

export async function aesDecryptAsync(
  { nonce, text, tag }: ReturnType<typeof AESSealedData.fromParts>,
  key: Uint8Array
) {
  const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: 16 });
  return joined(decipher.setAuthTag(tag).update(text), decipher.final());
}
