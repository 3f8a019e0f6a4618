import { listAttachments } from '@/services/utilities/attachment-service';
import { phone } from '../fakes/phone';
import { isAndroid } from '../fakes/system';
import { app, until } from '../support/app';
import { startWithDue } from '../support/books';

const LOGIN = 'https://portal.test/login';
const webView = async () => (await app.host('WebView')).props;

async function goTo(url, canGoBack) {
  (await webView()).onNavigationStateChange({ url, canGoBack });
  await app.settle();
}

let policy;

beforeEach(async () => {
  policy = await startWithDue({ profile: { portalUrl: LOGIN } });
  await app.open('Utilities', { policyId: policy.id });
  await app.tap('Open portal');
});

test('opens with the policy number copied, and follows https links only', async () => {
  const { source, onShouldStartLoadWithRequest: follows, onOpenWindow } = await webView();
  expect([source.uri, phone.clipboard]).toEqual([LOGIN, '200000001']);
  const addresses = ['https://portal.test/a', 'http://portal.test', 'tel:100', 'file:///a.pdf'];
  expect(addresses.filter((url) => follows({ url }))).toEqual(['https://portal.test/a']);

  for (const targetUrl of ['http://portal.test/receipt', 'about:blank', 'https://portal.test/"b']) {
    onOpenWindow({ nativeEvent: { targetUrl } });
  }
  await app.settle();
  expect(phone.webCommands).toEqual(['location.assign("https://portal.test/\\"b"); true;']);
  expect((await webView()).source.uri).toBe(LOGIN);
});

test('saves the page on the policy, unless it failed, and hands it to a browser', async () => {
  await app.tap('Save screenshot', 'Save PDF');
  await until(async () =>
    expect(await listAttachments(policy.id)).toMatchObject([
      { mimeType: 'application/pdf' },
      { mimeType: 'image/png' },
    ])
  );
  expect(phone.printed[0].html).toMatch(/Policy 200000001[^]*data:image\/png;base64,iVBORw/);
  await goTo('https://portal.test/statement', true);
  await app.tap('Open in browser');
  expect(phone.links).toEqual(['https://portal.test/statement']);

  (await webView()).onError();
  await until(() => app.front().getByRole('button', { name: 'Save screenshot', disabled: true }));
});

if (isAndroid) {
  test('Back goes through its pages before it leaves', async () => {
    await goTo('https://portal.test/statement', true);
    await app.pressBack();
    expect([app.route, phone.webCommands]).toEqual(['Portal', ['goBack']]);
    await goTo(LOGIN, false);
    await app.pressBack();
    expect(app.route).toBe('Utilities');
  });
}
