import { PROFILE_DEFAULTS } from '@/constants/profile-defaults';
import { isOnline } from '@/device/network';
import { copyText } from '@/device/text-sharing';
import { hostOf } from '@/rules/utilities/online-utilities';
import { enquiryText, preparePortal } from '@/services/utilities/enquiry-service';
import { UTILITY_JOBS } from '@/types/profile-types';

jest.mock('@/device/network', () => ({ isOnline: jest.fn(async () => true) }));
jest.mock('@/device/sms-sender', () => ({}));
jest.mock('@/device/text-sharing', () => ({ copyText: jest.fn(async () => {}) }));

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
