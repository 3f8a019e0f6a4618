import { act, create } from 'react-test-renderer';
import { WebView } from 'react-native-webview';
import { PortalScreen } from '@/app/utilities/PortalScreen';
import { ActionButton } from '@/components/kit';
import { PROFILE_DEFAULTS } from '@/constants/profile-defaults';
import { isOnline } from '@/device/network';
import { makePdf } from '@/device/printing';
import { copyText } from '@/device/text-sharing';
import { hostOf } from '@/rules/utilities/online-utilities';
import { listAttachments } from '@/services/utilities/attachment-service';
import { enquiryText, preparePortal } from '@/services/utilities/enquiry-service';
import { useBookStore } from '@/stores/book-store';
import { UTILITY_JOBS } from '@/types/profile-types';
import { allPolicies, csvOf, freshBook, importFile } from '../support/book';

jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ top: 0, bottom: 0 }),
}));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('@/services/startup-service', () => ({}));
jest.mock('@/device/network', () => ({
  isOnline: jest.fn(async () => true),
  onConnectionChange: () => () => {},
}));
jest.mock('@/device/sms-sender', () => ({}));
jest.mock('@/device/text-sharing', () => ({ copyText: jest.fn(async () => {}) }));
jest.mock('@/device/view-capture', () => ({
  capturePng: async () => Uint8Array.from([0x89, 0x50, 0x4e, 0x47]),
}));
jest.mock('@/device/printing', () => ({
  makePdf: jest.fn(async () => Uint8Array.from(Buffer.from('%PDF-1.7'))),
}));

const PROFILE = { ...PROFILE_DEFAULTS, portalUrl: 'https://portal.test/login' };

test('each job has its enquiry keyword', () => {
  expect(UTILITY_JOBS.map((job) => enquiryText(PROFILE, job, '012345678'))).toEqual(
    ['PREMIUM', 'PREMIUM', 'REVIVAL', 'LOAN'].map((word) => `ASKLIC 012345678 ${word}`)
  );
});

test('the portal opens only online and over https', async () => {
  const plain = { ...PROFILE, portalUrl: 'http://portal.test' };
  await expect(preparePortal(plain, '200000001')).rejects.toThrow(/must start with https/);
  isOnline.mockResolvedValueOnce(false);
  await expect(preparePortal(PROFILE, '200000001')).rejects.toThrow('Needs internet.');
  expect(copyText).not.toHaveBeenCalled();
});

test('a clipboard that refuses does not keep the portal shut', async () => {
  copyText.mockRejectedValueOnce(new Error('Refused'));
  expect(await preparePortal(PROFILE, '200000001')).toMatch(/Type it in: 200000001/);
});

test('the site shown is the one that the address leads to', () => {
  expect(hostOf('https://portal.test@other.test/a@b#c')).toBe('other.test');
});

describe('the phone’s in-app browser, with a stand-in for the web view', () => {
  let screen, policyId;
  const webView = () => screen.root.findByType(WebView).props;
  const button = (label) =>
    screen.root.findAllByType(ActionButton).find(({ props }) => props.label === label).props;

  beforeEach(async () => {
    await freshBook();
    await importFile(csvOf([{}]));
    policyId = (await allPolicies())[0].id;
    useBookStore.setState({ profile: PROFILE });
    const params = { policyId, policyNo: '200000001', job: 'Revival' };
    await act(async () => {
      screen = create(<PortalScreen route={{ params }} />);
    });
  });
  afterEach(() => act(async () => screen.unmount()));

  test('follows https links and no others', async () => {
    const follows = (url) => webView().onShouldStartLoadWithRequest({ url });
    const openWindow = (targetUrl) =>
      act(async () => webView().onOpenWindow({ nativeEvent: { targetUrl } }));
    expect(follows('https://portal.test/status')).toBe(true);
    expect(['http://portal.test', 'tel:100', 'file:///a.pdf'].filter(follows)).toEqual([]);

    await openWindow('http://portal.test/receipt');
    expect(webView().source.uri).toBe(PROFILE.portalUrl);
    await openWindow('https://portal.test/receipt');
    expect(webView().source.uri).toBe('https://portal.test/receipt');
  });

  test('saves the page on the policy as a screenshot or a PDF', async () => {
    await act(button('Save screenshot').onPress);
    await act(button('Save PDF').onPress);
    expect(await listAttachments(policyId)).toMatchObject([
      { type: 'Revival', mimeType: 'application/pdf' },
      { type: 'Revival', mimeType: 'image/png' },
    ]);
    expect(makePdf.mock.calls[0][0]).toMatch(/Policy 200000001[^]*data:image\/png;base64,iVBORw/);
  });

  test('a page that failed cannot be saved', async () => {
    await act(async () => webView().onError());
    expect(button('Save screenshot').disabled).toBe(true);
  });
});
