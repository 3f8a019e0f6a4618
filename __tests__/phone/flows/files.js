import { listAttachments, readAttachment } from '@/services/utilities/attachment-service';
import { allPolicies, csvOf } from '../../support/book';
import { phone } from '../fakes/phone';
import { setAppState, systemEvents } from '../fakes/system';
import { app, until } from '../support/app';
import { portalFile, startWithDue } from '../support/books';

const BOOK = { name: 'book.csv', content: csvOf([{ DOC: '15/03/2020', FUP: '15/03/2027' }]) };

/** As both platforms report a share to an app that is running: its link, then its return. */
function share(...files) {
  setAppState('background');
  phone.incoming = files;
  systemEvents.emit('url', { url: 'org.insuranceagenttracker.app://expo-sharing' });
  setAppState('active');
}

test('a PDF, a workbook and a CSV are picked together, and a closed picker does nothing', async () => {
  await app.start();
  await app.open('Import');
  await app.tap('Choose a file');
  phone.picks = [portalFile('due-list.pdf'), portalFile('book.xlsx'), BOOK];
  await app.tap('Choose a file');
  await app.control('Confirm import');
  app.audit('the summary');
  await app.tap(/^New/);
  app.audit('the new rows');
  await app.tap('Back', 'Confirm import');
  await app.control('Done');
  expect((await allPolicies()).map(({ policyNo }) => policyNo)).toEqual(
    expect.arrayContaining(['200000001', '201064292'])
  );
});

test('a picked file is attached to a policy, whole', async () => {
  const { id } = await startWithDue();
  const content = Buffer.concat([Buffer.from('%PDF-1.7'), Buffer.alloc(2.5 * 2 ** 20, 'abcdefg')]);
  phone.picks = [{ name: 'statement.pdf', content }];
  await app.open('Utilities', { policyId: id });
  await app.tap('Attach a file');
  const { bytes } = await until(async () => readAttachment((await listAttachments(id))[0]));
  expect(content.equals(bytes)).toBe(true);
});

test('the book’s CSV goes to the share sheet, whole', async () => {
  const { policyNo } = await startWithDue();
  await app.tap('Policies', 'Import and export', /^Export this view/);
  await until(() => expect(phone.sharedFiles).toHaveLength(1));
  const [{ mimeType, bytes }] = phone.sharedFiles;
  expect([mimeType, String(Buffer.from(bytes))]).toEqual([
    'text/csv',
    expect.stringMatching(new RegExp(`^\uFEFFPolicy.*\r\n${policyNo},.*\r\n$`)),
  ]);
});

describe('a file shared to the app', () => {
  test('that starts it opens the summary', async () => {
    phone.incoming = [BOOK];
    await app.start({ firstControl: 'Confirm import' });
    await app.tap('Confirm import');
    await app.control('Done');
    expect(await allPolicies()).toHaveLength(1);
  });

  test('while it runs opens the summary, once', async () => {
    await app.start();
    share(BOOK);
    await app.tap('Confirm import', 'Done');
    setAppState('background');
    setAppState('active');
    await app.settle();
    expect(app.route).toBe('Tabs');
    expect(await allPolicies()).toHaveLength(1);
  });

  test('that could not be copied is named', async () => {
    await app.start();
    share({ name: 'gone.pdf' });
    await app.see(/gone\.pdf.*could not be read/);
  });

  test('as a link is refused and never fetched', async () => {
    await app.start();
    share({ link: 'https://example.test/list.pdf' });
    await app.see(/Share the file itself/);
    expect([phone.links, phone.incoming]).toEqual([[], []]);
  });

  test('is not asked for in Expo Go', async () => {
    phone.isExpoGo = true;
    await app.start();
    expect(app.route).toBe('Tabs');
  });
});
