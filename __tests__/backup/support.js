import { eq } from 'drizzle-orm';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { changeBook } from '@/db/connection';
import { attachments } from '@/db/schema/attachments';
import { clients } from '@/db/schema/clients';
import { policies } from '@/db/schema/policies';
import { attachmentFiles } from '@/device/attachment-files';
import { readBackup } from '@/services/backup/backup-reader';
import { writeBackup } from '@/services/backup/backup-service';
import { checksumOf } from '@/services/backup/format';
import { restoreBackup } from '@/services/backup/restore-service';
import { saveProfile } from '@/services/settings/profile-service';
import { sourceOf } from '@/utils/byte-source';
import { csvOf, dump, freshBook, importFile } from '../support/book';

/** A book of this agent's, whose first policy has a note, a contact and one attachment. */
export async function bookOf(agent, size, path) {
  const driver = await freshBook(path);
  await saveProfile({ agentCode: 'A1', name: agent, signature: '90000 00000' });
  await importFile(
    csvOf(Array.from({ length: size }, (_, n) => ({ 'Holder Name': `${agent} client ${n}` })))
  );
  await changeBook(async (db) => {
    const { id, clientId } = await db.select().from(policies).get();
    await db
      .update(policies)
      .set({ notes: `${agent} note` })
      .where(eq(policies.id, id));
    await db
      .update(clients)
      .set({ contactId: '7', contactName: 'Asha' })
      .where(eq(clients.id, clientId));
    await db.insert(attachments).values({
      id: agent,
      policyId: id,
      type: 'Status',
      fileName: `${agent}.pdf`,
      mimeType: 'application/pdf',
      createdAt: 1,
    });
    await attachmentFiles.write(`${agent}.pdf`, Uint8Array.from(Buffer.from(`%PDF ${agent}`)));
  });
  return driver;
}

/** Every row and every file. */
export const everything = (driver) => ({
  tables: dump(driver),
  files: Object.fromEntries(
    [...attachmentFiles.files].map(([name, bytes]) => [name, Buffer.from(bytes).toString('hex')])
  ),
});

export const schemaOf = ({ database }) =>
  database.prepare('select sql from sqlite_master order by name').pluck().all();

/** A backup's bytes, with no password unless a key is given. */
export async function makeBackup({ key = null, ...watch } = {}) {
  const parts = [];
  await writeBackup(async (bytes) => void parts.push(bytes), key, watch);
  return new Uint8Array(Buffer.concat(parts));
}

export const backupFileOf = (content) => sourceOf(new Uint8Array(Buffer.from(content)));

export const restore = async (content, { password, ...watch } = {}) =>
  restoreBackup(await readBackup(backupFileOf(content), watch, password), watch);

/** A copy of a backup, changed by `edit({ files, manifest, editRows })`. */
export async function edited(bytes, edit) {
  const files = unzipSync(bytes);
  const manifest = JSON.parse(strFromU8(files['backup.json']));
  /** Changes a table's first part, and mends its checksum as a forger would. */
  async function editRows(name, change) {
    const path = `tables/${name}/1.json`;
    const json = change(strFromU8(files[path]));
    files[path] = strToU8(json);
    manifest.tables.find((table) => table.name === name).parts[0] = await checksumOf(json);
  }
  await edit({ files, manifest, editRows });
  return zipSync({ ...files, 'backup.json': strToU8(JSON.stringify(manifest)) }, { level: 1 });
}
