import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { recordActivity } from '@/db/activity-table';
import { changeBook } from '@/db/connection';
import { SCHEMA_VERSION } from '@/db/migrate';
import { attachmentFiles } from '@/device/attachment-files';
import { readBackup } from '@/services/backup/backup-reader';
import { writeBackup } from '@/services/backup/backup-service';
import { BACKUP_LIMITS } from '@/services/backup/format';
import { restoreBackup } from '@/services/backup/restore-service';
import { deletePolicy } from '@/services/policies/policy-service';
import { Cancelled, explain } from '@/utils/errors';
import { csvOf, dump, fixture, freshBook, importFile } from '../support/book';
import { backupFileOf, bookOf, edited, everything, makeBackup, restore, schemaOf } from './support';

let saved;
let backup;
let driver;
let before;

beforeAll(async () => {
  saved = everything(await bookOf('Meera', 2100));
  backup = await makeBackup();
});

beforeEach(async () => {
  driver = await bookOf('Ravi', 3);
  before = everything(driver);
});

afterEach(() => jest.restoreAllMocks());

async function expectRefusal(attempt, message) {
  expect(await attempt.then(() => 'It was accepted.', explain)).toMatch(message);
  expect(everything(driver)).toEqual(before);
}

describe('a restore', () => {
  test('gives back every row and file, and keeps nothing of the book it replaces', async () => {
    await restore(backup);
    expect(everything(driver)).toEqual(saved);
  });

  test('can be previewed without changing anything', async () => {
    const { manifest } = await readBackup(backupFileOf(backup));
    expect(manifest).toMatchObject({ format: 1, schema: SCHEMA_VERSION, agent: 'Meera' });
    expect(manifest.counts).toMatchObject({
      policies: 2100,
      contacts: 1,
      notes: 1,
      attachments: 1,
    });
    expect(everything(driver)).toEqual(before);
  });

  test('leaves the indexes and cascades of a new book', async () => {
    await restore(backup);
    await deletePolicy(saved.tables.attachments[0].policy_id);
    expect(dump(driver).attachments).toEqual([]);
    expect(schemaOf(driver)).toEqual(schemaOf(await freshBook()));
  });

  test('keeps any text, any safe integer and the order of rows', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('{"a":1}', '[1]', 'null', '007', '1e3', '\0x', '\ufeff', "'; drop table x")
    );
    const rows = fc.uniqueArray(fc.tuple(text, text), { selector: ([key]) => key });
    await fc.assert(
      fc.asyncProperty(rows, fc.maxSafeInteger(), async (layouts, number) => {
        const { database } = driver;
        database.exec('delete from file_layouts');
        layouts.forEach((row) =>
          database.prepare('insert into file_layouts values (?, ?)').run(row)
        );
        database.prepare('update policies set updated_at = ?').run(number);
        const expected = everything(driver);
        await restore(await makeBackup());
        expect(everything(driver)).toEqual(expected);
      }),
      { numRuns: 40 }
    );
  });

  test('twice at once ends as it does once', async () => {
    const read = await readBackup(backupFileOf(backup));
    await Promise.all([restoreBackup(read), restoreBackup(read)]);
    expect(everything(driver)).toEqual(saved);
  });

  test('gives a file a new name when the old book has another by its own', async () => {
    attachmentFiles.files.set('Meera.pdf', Uint8Array.of(1, 2, 3));
    await restore(backup);
    const { tables, files } = everything(driver);
    expect(tables.attachments[0].file_name).toMatch(/^[\da-f-]{36}\.pdf$/);
    expect(files).toEqual({ [tables.attachments[0].file_name]: saved.files['Meera.pdf'] });
  });

  test.each([
    ['gone', null],
    ['empty', new Uint8Array()],
    ['cut short', strToU8('%PDF R')],
  ])('keeps this phone’s good attachment when the backup’s was %s', async (_, faulty) => {
    const good = attachmentFiles.files.get('Ravi.pdf');
    attachmentFiles.files.set('Ravi.pdf', faulty);
    const made = await makeBackup();
    attachmentFiles.files.set('Ravi.pdf', good);
    await restore(made);
    expect(everything(driver)).toEqual(before);
  });

  test('mends an attachment that is cut short on this phone', async () => {
    const made = await makeBackup();
    attachmentFiles.files.set('Ravi.pdf', strToU8('%PDF R'));
    await restore(made);
    expect(Object.values(everything(driver).files)).toEqual([before.files['Ravi.pdf']]);
  });

  test('never leads to a client’s id being given twice, by this phone or the backup’s', async () => {
    const newestId = async () => {
      await importFile(csvOf([{ 'Policy No': '900000001', 'Holder Name': 'New Person' }]));
      return dump(driver).clients.at(-1).id;
    };
    const small = await makeBackup();
    await restore(backup);
    await restore(small);
    const afterBoth = await makeBackup();
    expect(await newestId()).toBe(2101);
    driver = await freshBook();
    await restore(afterBoth);
    expect(await newestId()).toBe(2101);
  });

  test('keeps what this phone has sent since the backup, once', async () => {
    const made = await makeBackup();
    const [{ client_id: clientId, policy_no: policyNo }] = before.tables.policies;
    const due = { clientId, policyNo: String(policyNo), event: 'Due', eventDate: 20270110 };
    await changeBook((db) => recordActivity(db, { kind: 'Message', channel: 'SMS' }, [due]));
    const { activity } = dump(driver);
    expect(activity).toHaveLength(1);
    await restore(made);
    await restore(await makeBackup());
    expect(dump(driver).activity).toEqual(activity);
  });
});

test('every column is an integer or text, which JSON carries exactly', () => {
  const types = driver.database
    .prepare(
      "select distinct lower(c.type) from sqlite_master t, pragma_table_info(t.name) c where t.type = 'table' and t.name not glob 'sqlite_*' order by 1"
    )
    .pluck()
    .all();
  expect(types).toEqual(['integer', 'text']);
});

describe('nothing changes for', () => {
  test.each([
    ['an empty file', () => ''],
    ['a CSV', () => fixture('imports/clean.csv')],
    ['a zip of CSVs', () => fixture('imports/same-two-files.zip')],
    ['another app’s backup', () => edited(backup, ({ manifest }) => (manifest.app = 'other'))],
    ['a manifest that is not JSON', () => zipSync({ 'backup.json': strToU8('{') })],
  ])('%s', async (_, make) => expectRefusal(restore(await make()), /not an Agent Tracker backup/));

  test.each(['format', 'schema'])('a newer %s', async (version) => {
    const newer = await edited(backup, ({ manifest }) => {
      manifest[version] += 1;
      delete manifest.tables;
    });
    await expectRefusal(restore(newer), /newer version of the app/);
  });

  const table = (manifest, name) => manifest.tables.find((found) => found.name === name);
  const replacing = (name, from, to) => (parts) =>
    parts.editRows(name, (json) => json.replace(from, to));

  test.each([
    ['a missing part', ({ files }) => delete files['tables/policies/2.json']],
    ['a missing attachment', ({ files }) => delete files['attachments/Meera.pdf']],
    ['a shortened attachment', ({ files }) => (files['attachments/Meera.pdf'] = strToU8('%PDF'))],
    ['an edited part', ({ files }) => (files['tables/policies/3.json'] = strToU8('[]'))],
    ['a part left off the list', ({ manifest }) => table(manifest, 'policies').parts.pop()],
    ['a missing table', ({ manifest }) => manifest.tables.pop()],
    ['SQL as a table', ({ manifest }) => (table(manifest, 'saved_filters').name = '"; drop --')],
    ['SQL as a column', ({ manifest }) => (table(manifest, 'profile').columns[1] = 'x") --')],
    ['a path as a listed file', ({ manifest }) => manifest.attachments.push('../book.db')],
    ['a path as a row’s file', replacing('attachments', 'Meera.pdf', '../SQLite/book.db')],
    ['a row without its policy', replacing('attachments', /"Meera","[^"]+"/, '"Meera","gone"')],
    ['a portal that is not https', replacing('profile', /https:(?=[^"]*Login)/, 'javascript:')],
    ['a profile that cannot be read', replacing('profile', '{', '')],
  ])('%s', async (_, edit) => expectRefusal(restore(await edited(backup, edit)), /is damaged/));

  test('a backup cut short anywhere', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 4, max: backup.length - 1 }), (length) =>
        expectRefusal(restore(backup.slice(0, length)), /damaged/)
      ),
      { numRuns: 30 }
    ));

  test('a changed byte anywhere, unless the backup still reads the same', async () => {
    const small = await makeBackup();
    await fc.assert(
      fc.asyncProperty(
        fc.nat(small.length - 1),
        fc.integer({ min: 1, max: 255 }),
        async (at, by) => {
          const bytes = small.slice();
          bytes[at] ^= by;
          expect(await restore(bytes).then(() => 'restored', explain)).toMatch(
            /restored|damaged|not an Agent Tracker backup|password|limit|packed in a way/
          );
          expect(everything(driver)).toEqual(before);
        }
      ),
      { numRuns: 150 }
    );
  });

  test('a file past the size limit, which is not even read', async () => {
    const file = { size: BACKUP_LIMITS.unpackedBytes + 1, readAt: jest.fn() };
    await expectRefusal(readBackup(file), /larger than 1 GB/);
    expect(file.readAt).not.toHaveBeenCalled();
  });

  test('a small zip that unpacks past the limit', async () => {
    jest.replaceProperty(BACKUP_LIMITS, 'unpackedBytes', backup.length);
    await expectRefusal(restore(backup), /unpacks to more than/);
  });

  test('a disk that fills at any point in the rows', async () => {
    driver.database.exec('vacuum');
    const pages = driver.database.pragma('page_count', { simple: true });
    const pageKb = driver.database.pragma('page_size', { simple: true }) / 1024;
    for (const spareKb of [0, 64, 192, 448]) {
      driver.database.pragma(`max_page_count = ${pages + Math.floor(spareKb / pageKb)}`);
      await expectRefusal(restore(backup), /storage may be full/);
    }
    driver.database.pragma('max_page_count = 1000000');
    await restore(backup);
    expect(everything(driver)).toEqual(saved);
  });

  test('a disk that fills halfway through a file', async () => {
    jest.spyOn(attachmentFiles, 'write').mockImplementation(async (name, bytes) => {
      attachmentFiles.files.set(name, bytes.slice(0, 2));
      throw new Error('No space left on device');
    });
    await expectRefusal(restore(backup), /storage may be full/);
    expect(driver.database.pragma('foreign_keys', { simple: true })).toBe(1);
  });

  test('a cancel at the last moment', async () => {
    const stopper = new AbortController();
    jest.spyOn(attachmentFiles, 'read').mockImplementation(async () => void stopper.abort());
    await expect(restore(backup, { signal: stopper.signal })).rejects.toThrow(Cancelled);
    expect(everything(driver)).toEqual(before);
  });
});

describe('making a backup', () => {
  test('names the policy of an attachment that has gone, and does not count it', async () => {
    attachmentFiles.files.clear();
    expect((await writeBackup(async () => {}, null)).missing).toEqual(['200000001']);
    const { manifest } = await readBackup(backupFileOf(await makeBackup()));
    expect(manifest.counts.attachments).toBe(0);
  });

  test('hands each entry on before it reads the next', async () => {
    const written = [];
    jest.spyOn(attachmentFiles, 'read').mockImplementation(async () => {
      expect(Buffer.concat(written).includes('tables/policies/1.json')).toBe(true);
      return strToU8('%PDF');
    });
    await writeBackup(async (bytes) => void written.push(bytes), null);
    expect.assertions(1);
  });

  test('is refused past exactly the limits that a restore accepts', async () => {
    const sizes = Object.values(unzipSync(await makeBackup())).map(({ length }) => length);
    const exactly = {
      entries: sizes.length,
      unpackedBytes: sizes.reduce((sum, size) => sum + size),
      entryBytes: Math.max(...sizes),
    };
    for (const [limit, most] of Object.entries(exactly)) {
      const replaced = jest.replaceProperty(BACKUP_LIMITS, limit, most);
      await restore(await makeBackup());
      replaced.replaceValue(most - 1);
      await expectRefusal(makeBackup(), /Delete some attachments/);
      replaced.restore();
    }
  });

  test('reports its progress while it packs, and can be cancelled there', async () => {
    attachmentFiles.files.set('Ravi.pdf', new Uint8Array(randomBytes(200_000)));
    let clock = performance.now();
    jest.spyOn(performance, 'now').mockImplementation(() => (clock += 100));
    const shares = [];
    await restore(await makeBackup({ onProgress: (share) => shares.push(share) }));
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(shares.at(-1)).toBeGreaterThan(0.9);

    const stopper = new AbortController();
    const onProgress = (share) => share > 0.6 && stopper.abort();
    await expect(makeBackup({ signal: stopper.signal, onProgress })).rejects.toThrow(Cancelled);
  });
});
