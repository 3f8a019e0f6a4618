import { z } from 'zod';
import { LANGUAGES, UTILITY_JOBS } from '@/types/profile-types';

function days(most: number) {
  const message = `Enter a number of days from 0 to ${most}.`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().max(most, message));
}

const words = (what: string, most: number) =>
  z.string().trim().min(1, `Enter ${what}.`).max(most, `Use at most ${most} characters.`);

/** The profile's typed fields, for onboarding and Settings alike. */
export const profileFields = z.object({
  agentCode: words('your agent code', 20),
  name: words('your name', 80),
  signature: words('a phone number or other contact line', 160),
  leadDays: days(60),
  autoSms: z.boolean(),
});

const PORTAL = 'Enter a web address that starts with https://';
const HTTPS_ADDRESS = /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)*(:\d{1,5})?([/?#]\S*)?$/i;

/** Everything that Settings edits. */
export const settingsFields = profileFields.extend({
  benefitLeadDays: days(365),
  alertTime: z
    .string()
    .trim()
    .regex(/^([01]?\d|2[0-3])[:.]?[0-5]\d$/, 'Enter a 24-hour time, such as 09:00.')
    .transform((time) => time.replace(/[:.]?(\d\d)$/, ':$1').padStart(5, '0')),
  language: z.enum(LANGUAGES),
  portalUrl: z
    .string()
    .trim()
    .max(500, 'Use at most 500 characters.')
    .regex(HTTPS_ADDRESS, PORTAL)
    .pipe(z.url(PORTAL))
    .transform((address) => `https${address.slice('https'.length)}`),
  enquiryNumber: z
    .string()
    .transform((number) => number.replace(/[\s()-]/g, ''))
    .pipe(z.string().regex(/^\+?\d{3,15}$/, 'Enter the number that takes enquiries by SMS.')),
  enquiryTexts: z.record(
    z.enum(UTILITY_JOBS),
    words('the text to send', 160)
      .includes('{policyNo}', 'Put {policyNo} where the policy number goes.')
      .refine(
        (text) => !/[{}]/.test(text.replaceAll('{policyNo}', '')),
        'Only {policyNo} can go in curly brackets.'
      )
  ),
});

export type TypedSettings = z.input<typeof settingsFields>;
export type Settings = z.output<typeof settingsFields>;

/** The saved settings as their form shows them. */
export const typedSettingsOf = (profile: Settings): TypedSettings => ({
  agentCode: profile.agentCode,
  name: profile.name,
  signature: profile.signature,
  leadDays: String(profile.leadDays),
  benefitLeadDays: String(profile.benefitLeadDays),
  autoSms: profile.autoSms,
  alertTime: profile.alertTime,
  language: profile.language,
  portalUrl: profile.portalUrl,
  enquiryNumber: profile.enquiryNumber,
  enquiryTexts: profile.enquiryTexts,
});
