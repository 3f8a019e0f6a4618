import { Directory, File, Paths } from 'expo-file-system';
import { DeviceEventEmitter } from 'react-native';
import { useImportStore } from '@/stores/import-store';
import { allPolicies, csvOf } from '../../support/book';
import { alertTaps } from '../fakes/notifications';
import { phone } from '../fakes/phone';
import { isAndroid, setAppState } from '../fakes/system';
import { app, until } from '../support/app';
import { startWithDue } from '../support/books';

describe('alerts', () => {
  test('allowed in onboarding, they are scheduled with no name, and open Reminders', async () => {
    await app.start({ profile: null });
    await app.tap('I am an insurance agent');
    await app.fill({ 'Agent code': 'A1', 'Your name': 'Meera', 'Contact line': '90000 00000' });
    await app.tap('Continue', 'Allow notifications');
    await app.control('More');
    expect(phone.answered.notifications).toBe(true);

    phone.incoming = [
      { name: 'a.csv', content: csvOf([{ DOC: '15/01/2020', FUP: '15/01/2027' }]) },
    ];
    setAppState('active');
    await app.tap('Confirm import', 'Done');
    await until(() => expect(phone.alerts.size).toBeGreaterThan(0));
    const [first] = phone.alerts.values();
    expect(first.date).toEqual(new Date(2027, 0, 7, 9));
    expect(JSON.stringify([...phone.alerts.values()])).not.toMatch(/Client/);

    alertTaps.emit('tap');
    await until(() => app.front().getByRole(/tab|button/, { name: 'Reminders', selected: true }));
  });

  test('refused, Reminders still lists and leads to the phone’s settings', async () => {
    phone.allows.notifications = false;
    await startWithDue();
    await app.tap('Reminders', 'Allow notifications', 'Open notification settings', /^Upcoming/);
    await app.see('Asha Rao');
    expect([phone.links, phone.alerts.size]).toEqual([['settings'], 0]);
  });
});

test('the tab bar makes way for the keyboard', async () => {
  await app.start();
  const tabs = () => app.front().queryAllByRole('tab', { name: 'More' });
  const endCoordinates = { screenX: 0, screenY: 480, width: 360, height: 300 };
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
  await until(() => expect(tabs()).toHaveLength(0));
  DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates });
  await until(() => expect(tabs()).toHaveLength(1));
});

describe('in the background', () => {
  test('an import goes on to its end', async () => {
    await app.start();
    await app.open('Import');
    const rows = Array(3000).fill({ DOC: '15/03/2020', FUP: '15/03/2027' });
    phone.picks = [{ name: 'book.csv', content: csvOf(rows) }];
    // Every step of the work then wants a pause.
    let clock = Date.now();
    const { now } = performance;
    performance.now = () => (clock += 50);
    const stop = useImportStore.subscribe(({ work }) => work && setAppState('background'));
    try {
      await app.tap('Choose a file', 'Confirm import');
      await until(() =>
        expect(useImportStore.getState()).toMatchObject({ work: null, plan: null })
      );
    } finally {
      stop();
      performance.now = now;
    }
    expect(await allPolicies()).toHaveLength(3000);
  });

  test('over midnight, the app comes back on the new day', async () => {
    await startWithDue({ row: { DOC: '07/01/2020', FUP: '07/01/2027', DOB: '25/12/1980' } });
    await app.see(/06 Jan 2027/);
    expect(app.shows(/Due today/)).toBe(false);
    setAppState('background');
    jest.setSystemTime(new Date(2027, 0, 7, 8));
    setAppState('active');
    await app.see(/Meera · 07 Jan 2027/);
    await app.see(/Due today/);
  });
});

if (isAndroid) {
  test('Back closes a sheet, asks before losing typing, then leaves a screen, then the app', async () => {
    const { id } = await startWithDue();
    await app.open('PolicyDetail', { id });
    await app.tap('Share due quote');
    await app.pressBack();
    expect([app.sheets().length, app.route]).toEqual([0, 'PolicyDetail']);

    await app.open('Settings');
    await app.fill({ 'Your name': 'Meera Nair' });
    await app.settle();
    await app.pressBack();
    await app.tap('Discard');
    expect(app.route).toBe('PolicyDetail');
    await app.pressBack();
    expect([app.route, phone.hasExited]).toEqual(['Tabs', false]);
    await app.pressBack();
    expect(phone.hasExited).toBe(true);
  });

  test('Back steps back through onboarding', async () => {
    await app.start({ profile: null });
    await app.tap('I am an insurance agent');
    await app.pressBack();
    await app.control('I am an insurance agent');
    expect(phone.hasExited).toBe(false);
  });
}

test('Delete all data leaves no file, alert, password or portal sign-in', async () => {
  phone.answered.notifications = true;
  const { id } = await startWithDue();
  phone.picks = [{ name: 'statement.pdf', content: '%PDF-1.7' }];
  await app.open('Utilities', { policyId: id });
  await app.tap('Attach a file');
  await until(() => expect(phone.alerts.size).toBeGreaterThan(0));
  phone.secrets.set('backup-key', '{}');
  const appFolder = Paths.document.parentDirectory;
  if (isAndroid) {
    phone.hasCookies = true;
    new File(appFolder, 'app_webview/Default/Local Storage/1.log').create({ intermediates: true });
  }

  await app.open('Settings');
  await app.tap('Delete all data', 'Delete everything');
  await app.control('I am an insurance agent');
  const filesIn = (folder) =>
    folder.exists
      ? folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.uri))
      : [];
  await until(() => {
    const folders = [Paths.document, Paths.cache, new Directory(appFolder, 'app_webview')];
    expect(folders.flatMap(filesIn)).toEqual([]);
    expect([phone.alerts.size, phone.secrets.size, phone.hasCookies]).toEqual([0, 0, false]);
  });
});
