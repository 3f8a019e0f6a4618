import { phone } from '../fakes/phone';
import { isAndroid } from '../fakes/system';
import { app, until } from '../support/app';
import { messagesLogged, openQuote, startWithDue } from '../support/books';

const expectLog = (messages) => until(async () => expect(await messagesLogged()).toEqual(messages));

async function openDueQuote() {
  const { id } = await startWithDue();
  await app.open('PolicyDetail', { id });
  await app.tap('Share due quote');
}

describe('the SMS composer', () => {
  async function sendFromOutbox() {
    await startWithDue({ profile: { autoSms: true } });
    await app.open('Outbox');
    await app.tap('Send');
  }

  test('sent: iOS says so, and Android, which never knows, asks the agent', async () => {
    await sendFromOutbox();
    if (isAndroid) {
      await expectLog([['SMS', 'Unconfirmed']]);
      await app.tap('Yes, sent');
    }
    await expectLog([['SMS', 'Sent']]);
    expect(phone.sms).toEqual([{ to: '+919000012345', body: expect.stringMatching(/9,000/) }]);
  });

  test('cancelled: the message stays queued', async () => {
    phone.composer = 'cancel';
    await sendFromOutbox();
    if (isAndroid) await app.tap('No, not sent');
    await app.control('Send');
    await expectLog([]);
  });

  test('a phone that cannot send says so, and records nothing as sent', async () => {
    phone.hasSim = false;
    await openDueQuote();
    await app.tap('SMS');
    await app.see(/cannot send SMS/);
    await expectLog([]);
  });
});

test('WhatsApp opens on the client, and its absence is told and not recorded', async () => {
  phone.hasWhatsApp = false;
  await openDueQuote();
  app.audit('the quote sheet');
  await app.tap('WhatsApp');
  await app.see(/WhatsApp is not on this phone/);
  await expectLog([]);
  phone.hasWhatsApp = true;
  await app.tap('WhatsApp');
  await expectLog([['WhatsApp', 'Sent']]);
  expect(phone.links).toEqual([expect.stringMatching(/^whatsapp:\/\/send\?phone=919000012345&/)]);
});

test('a closed share sheet leaves no record, by itself on iOS and at a tap on Android', async () => {
  phone.closesShareSheet = true;
  await openDueQuote();
  await app.tap('Other apps');
  if (isAndroid) await app.tap('It did not go');
  await expectLog([]);
  phone.closesShareSheet = false;
  await app.tap('Other apps');
  await expectLog([['Other', 'Sent']]);
  expect(phone.sharedTexts).toEqual([expect.stringMatching(/Asha/)]);
});

test('a quote is shared as an A4 PDF that ignores the phone’s font size, and as a picture', async () => {
  await openDueQuote();
  await app.tap('PDF', 'Image card');
  app.audit('the image card');
  await app.tap('Share image');
  await until(() => expect(phone.sharedFiles).toHaveLength(2));
  expect(phone.sharedFiles).toMatchObject([
    { name: 'premium-due-200000001.pdf', mimeType: 'application/pdf' },
    { name: 'premium-due-200000001.png', mimeType: 'image/png' },
  ]);
  expect(phone.printed).toMatchObject([{ width: 595, height: 842, textZoom: 100 }]);
});

test('a brochure prints, and closing the print window is no failure', async () => {
  await app.start();
  await app.open('Brochures');
  phone.closesPrintWindow = true;
  await app.tap('Print 714');
  expect(app.shows(/did not work/)).toBe(false);
  phone.closesPrintWindow = false;
  await app.tap('Print 714');
  expect(phone.printed).toMatchObject([{ html: expect.stringMatching(/Meera/), textZoom: 100 }]);
});

describe('the camera', () => {
  test('takes a selfie, which is shared with the quote as one picture', async () => {
    await app.start();
    await openQuote();
    await app.tap('Post with selfie', 'Take selfie');
    for (const image of app.findAll(({ type }) => type === 'Image')) image.props.onLoad?.({});
    await app.tap('Share picture');
    expect(phone.sharedFiles).toMatchObject([{ name: 'plan-714.png', mimeType: 'image/png' }]);
  });

  test('refused, it leads to the phone’s settings', async () => {
    phone.allows.camera = false;
    await app.start();
    await openQuote();
    await app.tap('Post with selfie', 'Open settings');
    expect(phone.links).toEqual(['settings']);
  });
});
