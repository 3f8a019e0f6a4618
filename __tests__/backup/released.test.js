import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SCHEMA_VERSION } from '@/db/migrate';
import { listQuotes } from '@/services/calculator/quote-service';
import { listHistory } from '@/services/messages/activity-service';
import { loadTemplates } from '@/services/messages/template-service';
import { listSavedFilters } from '@/services/policies/saved-filter-service';
import { loadProfile } from '@/services/settings/profile-service';
import { listAttachments, readAttachment } from '@/services/utilities/attachment-service';
import { allPolicies, dump, fixture, fixturePath, freshBook } from '../support/book';
import { bookOf, restore, schemaOf } from './support';

const VERSIONS = readdirSync(fixturePath('released')).flatMap(
  (name) => /^(v\d+)\.db$/.exec(name)?.[1] ?? []
);

const folder = mkdtempSync(join(tmpdir(), 'released-'));
afterAll(() => rmSync(folder, { recursive: true }));

let copies = 0;
function openReleased(version) {
  const path = join(folder, `${++copies}.db`);
  copyFileSync(fixturePath(`released/${version}.db`), path);
  return freshBook(path);
}

test('this version has its fixtures (npm run fixtures)', () => {
  expect(VERSIONS).toContain(`v${SCHEMA_VERSION}`);
});

test('v2’s encrypted backup opens with its password, and holds clients, the log and bills', async () => {
  const expected = dump(await openReleased('v2'));
  const driver = await bookOf('Ravi', 3);
  await restore(fixture('released/v2-backup.atbackup'), { password: 'mango train lamp' });
  expect(dump(driver)).toEqual(expected);
  const [asha, zoe] = await allPolicies();
  expect(zoe).toMatchObject({ phone: '+919000000001', language: 'hi', familyId: asha.familyId });
  expect(await listHistory({ clientId: asha.clientId, policyNo: null }, 9)).toContainEqual(
    expect.objectContaining({ note: 'Moving house in May' })
  );
  expect(expected.receipts).toMatchObject([{ premium: 543210, commission: 27160 }]);
});

describe.each(VERSIONS)('%s', (version) => {
  test('its database migrates to the tables of a new book', async () => {
    expect(schemaOf(await openReleased(version))).toEqual(schemaOf(await freshBook()));
  });

  test('its database reads as it was written', async () => {
    await openReleased(version);
    expect(await loadProfile()).toMatchObject({ name: 'Meera Nair', autoSms: true });
    expect(await allPolicies()).toMatchObject([
      {
        policyNo: '000000001',
        contactName: 'Asha (office)',
        notes: 'Call after 6.\n"Prefers" हिंदी',
      },
      { holderName: "Zoë D'Souza", fup: 20270131 },
      { holderName: 'रवि कुमार', installmentPremium: 543210, fup: 20270328 },
    ]);
    expect(await listSavedFilters()).toMatchObject([{ filter: { modes: ['MLY'] } }]);
    expect((await loadTemplates()).hi.Birthday).toBe('जन्मदिन मुबारक, {name}!');
    expect((await listQuotes()).firstPage).toMatchObject([{ installmentPremium: 849700 }]);
  });

  test('its backup restores the same rows, and its attachment', async () => {
    const expected = dump(await openReleased(version));
    const driver = await bookOf('Ravi', 3);
    await restore(fixture(`released/${version}-backup.zip`));
    expect(dump(driver)).toEqual(expected);
    const [attachment] = await listAttachments((await allPolicies())[0].id);
    expect(Buffer.from((await readAttachment(attachment)).bytes).toString()).toBe(
      '%PDF-1.4\n%%EOF\n'
    );
  });
});
