// Saves this schema version's database and backups, which every later version must open:
// npm run fixtures. It runs under Jest, whose set-up stands in for the phone's attachment folder.
import { existsSync, writeFileSync } from 'node:fs';
import { SCHEMA_VERSION } from '@/db/migrate';
import { deriveKey } from '@/services/backup/encryption';
import { setClientLanguage, setClientPhone } from '@/services/clients/client-service';
import { saveTargets } from '@/services/insight/target-service';
import { addNote } from '@/services/messages/activity-service';
import { makeMonth } from '@/utils/days';
import { makeBackup, restore } from '../__tests__/backup/support';
import {
  allPolicies,
  csvOf,
  dump,
  fixture,
  fixturePath,
  freshBook,
  importFiles,
} from '../__tests__/support/book';
import { asCsvs, billFile, listFile } from '../__tests__/support/invented-agency';

const [AGENT, DECEMBER] = ['LIC0123407B', makeMonth(2026, 12)];
const row = (text) => text.split(',');
const pathOf = (ending) => fixturePath(`released/v${SCHEMA_VERSION}${ending}`);

/** The first release's book, with something of each kind that has been added since. */
async function fillBook() {
  await restore(fixture('released/v1-backup.zip'));
  const listed = row(
    '200000002,रवि कुमार,28/09/2021,715/25,Qly,12/2026,,5432.10,1,0.00,5432.10,271.60'
  );
  const billed = row(
    'RAVI KUMAR,200000002,715-25,28/12/2026,28/09/2021,EPS1,29/12/2026,5432.10,271.60'
  );
  await importFiles({
    ...asCsvs([listFile([listed], DECEMBER, AGENT), billFile([billed], DECEMBER, 2, AGENT)]),
    'rejects.csv': csvOf([{ 'Policy No': '12', DOC: '20/03/2020', FUP: '20/03/2027' }]),
  });
  const [asha, zoe] = await allPolicies();
  await setClientPhone(zoe.clientId, '+919000000001');
  await setClientLanguage(zoe.clientId, 'hi');
  await addNote({ clientId: asha.clientId, policyNo: null }, 'Moving house in May');
  await saveTargets(
    { from: 20260401, to: 20270331 },
    { policies: 40, lives: 30, firstYearPremium: null, firstYearCommission: 1_00_000_00 }
  );
}

test(`saves version ${SCHEMA_VERSION} with a row in every table`, async () => {
  // A released fixture never changes.
  expect(existsSync(pathOf('.db'))).toBe(false);
  const driver = await freshBook();
  await fillBook();
  expect(Object.entries(dump(driver)).filter(([, rows]) => rows.length === 0)).toEqual([]);

  driver.database.exec('vacuum');
  writeFileSync(pathOf('.db'), driver.database.serialize());
  writeFileSync(pathOf('-backup.zip'), await makeBackup());
  writeFileSync(
    pathOf('-backup.atbackup'),
    await makeBackup({ key: await deriveKey('mango train lamp') })
  );
});
