import { allPolicies } from '../../support/book';
import { phone } from '../fakes/phone';
import { isAndroid } from '../fakes/system';
import { app, until } from '../support/app';
import { startWithDue } from '../support/books';

const VOICE = /voice/i;
const expectPhone = (number) =>
  until(async () => expect(await allPolicies()).toMatchObject([{ phone: number }]));

describe('voice', () => {
  async function speak() {
    await startWithDue();
    await app.tap('Policies', VOICE);
  }

  test('searches, and asks for recognition on the phone only', async () => {
    phone.speech = 'Zoya';
    await speak();
    await app.see('No policy matches');
    expect(phone.listened).toMatchObject([{ requiresOnDeviceRecognition: true }]);
  });

  test.each([
    ['refused', () => (phone.allows.microphone = false), /microphone is not allowed/],
    ['in Expo Go', () => (phone.isExpoGo = true), /not available here/],
  ])('%s, it says why and does not listen', async (_, arrange, message) => {
    arrange();
    await speak();
    await app.see(message);
    expect(phone.listened).toEqual([]);
  });
});

describe('contacts', () => {
  const ASHA = { name: 'Rao Asha', phones: ['090000 54321'] };

  async function pickForQuote() {
    const { id } = await startWithDue({ row: { Phone: '' } });
    await app.open('PolicyDetail', { id });
    await app.tap('Share due quote', 'WhatsApp', 'Pick from contacts');
  }

  test('one is picked where a phone is asked for', async () => {
    phone.pickedContact = ASHA;
    await pickForQuote();
    await app.tap('Save');
    await expectPhone('+919000054321');
  });

  test('refused, they leave the number to be typed', async () => {
    phone.allows.contacts = false;
    await pickForQuote();
    await app.see(/Contacts are not allowed/);
  });

  test('all are read to find phone numbers', async () => {
    phone.contacts = [ASHA];
    await startWithDue({ row: { Phone: '' } });
    await app.open('FindPhones');
    await app.tap('Look in my contacts');
    await app.see(/Rao Asha/);
    app.audit('the proposals');
    await app.tap('Tick 1', /^Save/);
    await expectPhone('+919000054321');
  });

  test('discarding a sheet over a sheet closes one Modal at a time', async () => {
    phone.pickedContact = ASHA;
    await pickForQuote();
    await app.tap('Close');
    await app.control('Discard');
    const open = app.sheets().length;
    await app.tap('Discard');
    expect(app.sheets()).toHaveLength(open - 1);
  });
});

test('a date field has a keypad with digits, and the platform’s own picker', async () => {
  await app.start();
  await app.open('PolicyForm');
  const doc = () =>
    app.findAll(({ type, props }) => type === 'TextInput' && /DOC/.test(props['aria-label']))[0];
  expect(doc().props.keyboardType).toBe(isAndroid ? 'phone-pad' : 'numbers-and-punctuation');
  phone.pickedMoment = new Date(2020, 2, 15, 12);
  await app.tap(/^Pick .*DOC/);
  if (!isAndroid) {
    const timestamp = phone.pickedMoment.getTime();
    (await app.host('RNDateTimePicker')).props.onChange({ nativeEvent: { timestamp } });
    await app.settle();
    await app.tap('Done');
  }
  await until(() => expect(doc().props.value).toBe('15/03/2020'));
});
