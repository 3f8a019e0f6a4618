import { createDecipheriv, hkdfSync, randomBytes, scryptSync } from 'node:crypto';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { attachmentFiles } from '@/device/attachment-files';
import { secretStore } from '@/device/secret-store';
import { passwordFields } from '@/rules/backup/password';
import { PasswordNeeded, readBackup } from '@/services/backup/backup-reader';
import { encrypting, readEnvelope } from '@/services/backup/encryption';
import { adoptKey, loadBackupKey, setBackupPassword } from '@/services/backup/password-service';
import { sourceOf } from '@/utils/byte-source';
import { Cancelled, explain } from '@/utils/errors';
import { backupFileOf, bookOf, everything, makeBackup, restore } from './support';

const PASSWORD = 'café mango रेल';
const HEAD = 61;
const BLOCK = 256 * 1024;
const SEALED = BLOCK + 16;

let key, saved, backup, driver, before;

beforeAll(async () => {
  key = await setBackupPassword(PASSWORD);
  const meera = await bookOf('Meera', 5);
  attachmentFiles.files.set('Meera.pdf', new Uint8Array(randomBytes(3 * BLOCK)));
  saved = everything(meera);
  backup = await makeBackup({ key });
});

beforeEach(async () => {
  secretStore.secrets.clear();
  driver = await bookOf('Ravi', 3);
  before = everything(driver);
});

test('shows nothing of the book, and no two backups are alike', async () => {
  expect(Buffer.from(backup).toString('latin1')).not.toMatch(/Meera|tables|backup\.json/);
  const [one, two] = [await makeBackup({ key }), await makeBackup({ key })];
  expect(one.subarray(HEAD, HEAD + 16)).not.toEqual(two.subarray(HEAD, HEAD + 16));
});

test('opens with Node’s own scrypt and AES-GCM, by the documented layout', () => {
  const secret = scryptSync(PASSWORD, backup.subarray(9, 25), 32, { N: 2 ** 15, maxmem: 2 ** 26 });
  const fileKey = Buffer.from(hkdfSync('sha256', secret, backup.subarray(25, 41), 'ATBACKUP', 32));
  const blocks = [];
  for (let at = HEAD; at < backup.length; at += SEALED) {
    const sealed = backup.subarray(at, at + SEALED);
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(blocks.length, 7);
    nonce[11] = Number(sealed.length < SEALED);
    const decipher = createDecipheriv('aes-256-gcm', fileKey, nonce);
    blocks.push(decipher.setAuthTag(sealed.subarray(-16)).update(sealed.subarray(0, -16)));
    decipher.final();
  }
  expect(Object.keys(unzipSync(Buffer.concat(blocks)))).toContain('tables/policies/1.json');
});

test('restores on a new phone with its password, however the keyboard composes it', async () => {
  await expect(restore(backup)).rejects.toThrow(PasswordNeeded);
  await expect(restore(backup, { password: 'cafe mango रेल' })).rejects.toThrow(PasswordNeeded);
  expect(everything(driver)).toEqual(before);
  await restore(backup, { password: `${PASSWORD.normalize('NFD')} ` });
  expect(everything(driver).tables.policies).toEqual(saved.tables.policies);
  expect(everything(driver).files).toEqual(saved.files);
});

test('needs no password on the phone that remembers its key', async () => {
  await adoptKey(key);
  await adoptKey({ salt: new Uint8Array(16), secret: new Uint8Array(32) });
  expect(await loadBackupKey()).toMatchObject({ salt: key.salt, secret: key.secret });
  expect((await readBackup(backupFileOf(backup))).manifest.agent).toBe('Meera');
});

test('a cancelled password is not remembered', async () => {
  const stopper = new AbortController();
  const watch = { signal: stopper.signal, onProgress: () => stopper.abort() };
  await expect(setBackupPassword(PASSWORD, watch)).rejects.toThrow(Cancelled);
  expect(await loadBackupKey()).toBeNull();
});

test('any length reads back the same from any place', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 1, BLOCK - 1, BLOCK, BLOCK + 1, 2 * BLOCK, 600_000),
      fc.nat(600_000),
      fc.nat(600_000),
      async (size, start, length) => {
        const [plain, parts] = [randomBytes(size), []];
        const envelope = await encrypting(async (bytes) => void parts.push(bytes), key);
        await envelope.write(plain.subarray(0, start));
        await envelope.write(plain.subarray(start));
        await envelope.end();
        const source = await (await readEnvelope(sourceOf(Buffer.concat(parts)))).open(key);
        expect(source.size).toBe(size);
        const read = await source.readAt(start, length);
        expect(plain.subarray(start, start + length).equals(read)).toBe(true);
      }
    ),
    { numRuns: 40 }
  ));

describe('is called damaged, never a wrong password, and changes nothing', () => {
  const blockAt = (index) => backup.subarray(HEAD + index * SEALED, HEAD + (index + 1) * SEALED);
  async function expectDamaged(bytes) {
    await adoptKey(key);
    expect(await restore(bytes).then(() => 'It was accepted.', explain)).toMatch(/is damaged/);
    expect(everything(driver)).toEqual(before);
  }

  test('with any byte changed', () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.integer({ min: 9, max: HEAD }), fc.integer({ min: 9, max: backup.length - 1 })),
        (at) => expectDamaged(backup.with(at, backup[at] ^ 1))
      ),
      { numRuns: 30 }
    ));

  test('cut short, at a block’s end too', async () => {
    for (const length of [20, HEAD, HEAD + 5, HEAD + SEALED, backup.length - 1]) {
      await expectDamaged(backup.subarray(0, length));
    }
  });

  test('with blocks swapped', () =>
    expectDamaged(Buffer.concat([backup.subarray(0, HEAD), ...[0, 2, 1, 3].map(blockAt)])));
});

test('a later envelope asks for an update', () =>
  expect(restore(backup.with(8, 2))).rejects.toThrow(/newer version/));

test.each([
  ['short one', /10 characters/],
  ['98765 43210', /number or a date/],
  ['01/01/1980', /number or a date/],
  ['aaaaaaaaaaaa', /too easy/],
])('the password %s is refused', (password, message) =>
  expect(passwordFields.safeParse({ password, repeated: password }).error.message).toMatch(message)
);
