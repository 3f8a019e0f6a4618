// Saves this schema version's database and backup, which every later version must open:
// npm run fixtures. It runs under Jest, whose set-up stands in for the phone's attachment folder.
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect, readBook } from '@/db/connection';
import { SCHEMA_VERSION } from '@/db/migrate';
import { countRows, readTableShapes } from '@/db/whole-book';
import { BUNDLED_PLANS, withRates } from '@/rules/calculator/plans';
import { calculateQuote } from '@/rules/calculator/premium';
import { wordNotice } from '@/rules/messages/due-notice';
import { makeBackup } from '@/services/backup/backup-service';
import { loadPlanRates } from '@/services/calculator/plan-service';
import { newQuote, saveQuote } from '@/services/calculator/quote-service';
import { loadDueNotice, recordShare } from '@/services/due/due-notice-service';
import { commitImport } from '@/services/import/commit-service';
import { planImport } from '@/services/import/plan-service';
import { saveRates } from '@/services/insight/rate-service';
import { saveTemplate } from '@/services/messages/template-service';
import { markPaid } from '@/services/policies/payment-service';
import { listPolicies } from '@/services/policies/policy-list-service';
import { linkContact, saveNotes } from '@/services/policies/policy-service';
import { saveFilter } from '@/services/policies/saved-filter-service';
import { saveProfile } from '@/services/settings/profile-service';
import { addAttachment } from '@/services/utilities/attachment-service';
import { openNodeDriver } from './node/sqlite-driver';

const FOLDER = '__tests__/fixtures/released';
const TODAY = 20270106;

const bookCsv = (
  ravisFup
) => `Policy No,Holder Name,DOB,Phone,Plan No,Term,Mode,Sum Assured,Premium,DOC,FUP
000000001,Asha Rao,06/01/1985,9000000001,714,20,YLY,200000,9000,10/01/2020,10/01/2027
200000002,रवि कुमार,29/02/1980,9000000002,715,25,QLY,500000,5432.10,28/09/2021,${ravisFup}
200000003,Zoë D'Souza,,,736,16,MLY,300000,2250,31/01/2024,31/12/2026
`;

function fileOf(text) {
  const bytes = Buffer.from(text);
  return { name: 'book.csv', mimeType: 'text/csv', size: bytes.length, read: async () => bytes };
}

async function fillPolicies() {
  await commitImport(await planImport(fileOf(bookCsv('28/12/2026')), TODAY));
  const sync = await planImport(fileOf(bookCsv('28/03/2027')), TODAY);
  await commitImport({ ...sync, choices: { 'ref,client': { 0: 'policyNo', 1: 'holderName' } } });
  const { listing } = await listPolicies({ search: '', filter: {}, sort: 'name' }, TODAY);
  const [asha, zoe] = listing.firstPage;
  await linkContact(asha, { id: '42', name: 'Asha (office)', phones: [] });
  await saveNotes(asha.id, 'Call after 6.\n"Prefers" हिंदी');
  await addAttachment(asha.id, 'Status', Buffer.from('%PDF-1.4\n%%EOF\n'));
  const quote = await loadDueNotice(asha.id, TODAY);
  await recordShare(wordNotice(quote, { language: 'en', familyIds: [] }), 'WhatsApp');
  await markPaid(zoe.id, zoe.fup, 1, TODAY);
}

async function fillTheRest() {
  await saveRates({ planNo: 715, bands: [{ fromYear: 1, toYear: null, basisPoints: 650 }] });
  await saveFilter({ name: 'Monthly', filter: { modes: ['MLY'] }, sort: 'premium' });
  await saveTemplate('Birthday', 'hi', 'जन्मदिन मुबारक, {name}!');
  await loadPlanRates(715, fileOf('Age,Term,Rate\n30,25,50.05\n'));
  const figures = calculateQuote(withRates(BUNDLED_PLANS[0]), {
    age: 30,
    term: 25,
    mode: 'YLY',
    basis: 'SA',
    inputAmount: 200_000_00,
  });
  await saveQuote(newQuote(figures, 'Imran Khan', TODAY));
}

test(`saves version ${SCHEMA_VERSION} with a row in every table`, async () => {
  const driver = openNodeDriver();
  await connect(driver);
  await saveProfile({
    agentCode: 'A1',
    name: 'Meera Nair',
    signature: '90000 00000',
    autoSms: true,
  });
  await fillPolicies();
  await fillTheRest();

  const empty = [];
  for (const table of await readBook(readTableShapes)) {
    if ((await readBook((db) => countRows(db, table))) === 0) empty.push(table.name);
  }
  expect(empty).toEqual([]);

  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(`${FOLDER}/v${SCHEMA_VERSION}.db`, driver.database.serialize());
  writeFileSync(`${FOLDER}/v${SCHEMA_VERSION}-backup.zip`, await makeBackup());
});
