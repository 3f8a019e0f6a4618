import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { secretStore } from '@/device/secret-store';
import { AgentError } from '@/utils/errors';
import type { Watch } from '@/utils/pacing';
import { deriveKey, type BackupKey } from './encryption';

// The phone remembers the password's key, from which the password itself cannot be read.

const NAME = 'backup-key';

export interface RememberedKey extends BackupKey {
  setAt: number;
}

/** Null too where the phone's keystore has lost it, so that the agent is simply asked again. */
export async function loadBackupKey(): Promise<RememberedKey | null> {
  try {
    const { salt, secret, setAt } = JSON.parse((await secretStore.read(NAME))!);
    return { salt: hexToBytes(salt), secret: hexToBytes(secret), setAt };
  } catch {
    return null;
  }
}

async function rememberKey(key: BackupKey): Promise<RememberedKey> {
  const setAt = Date.now();
  const stored = { salt: bytesToHex(key.salt), secret: bytesToHex(key.secret), setAt };
  await secretStore.write(NAME, JSON.stringify(stored)).catch(() => {
    throw new AgentError('This phone could not remember the password. Unlock it and try again.');
  });
  return { ...key, setAt };
}

export const setBackupPassword = async (password: string, watch?: Watch) =>
  rememberKey(await deriveKey(password, watch));

/** A new phone goes on with the password of the backup that it was restored from. */
export async function adoptKey(key: BackupKey | null) {
  if (key && !(await loadBackupKey())) await rememberKey(key);
}

export const forgetBackupPassword = () => secretStore.remove(NAME);
