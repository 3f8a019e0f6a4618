import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

export const TAG_BYTES = 16;

/** The platform's own AES-256-GCM. A sealed text is the ciphertext and then its tag. */
export async function aesGcm(keyBytes: Uint8Array) {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async seal(nonce: Uint8Array, plain: Uint8Array) {
      const sealed = await aesEncryptAsync(plain, key, { nonce: { bytes: nonce } });
      return (await sealed.combined()).subarray(nonce.length);
    },
    /** Throws unless the key, the nonce and every byte are right. */
    open: (nonce: Uint8Array, sealed: Uint8Array) =>
      aesDecryptAsync(AESSealedData.fromParts(nonce, sealed, TAG_BYTES), key),
  };
}
