import { z } from 'zod';
import type { AgentProfile } from '@/types/profile-types';

const LEAD_DAYS = 'Enter a number of days from 0 to 60.';

const words = (what: string, most: number) =>
  z.string().trim().min(1, `Enter ${what}.`).max(most, `Use at most ${most} characters.`);

/** The profile's typed fields, for onboarding and Settings alike. */
export const profileFields = z.object({
  agentCode: words('your agent code', 20),
  name: words('your name', 80),
  signature: words('a phone number or other contact line', 160),
  leadDays: z
    .string()
    .trim()
    .regex(/^\d+$/, LEAD_DAYS)
    .transform(Number)
    .pipe(z.number().max(60, LEAD_DAYS)),
  autoSms: z.boolean(),
});

/** How every message and document is signed. */
export const signatureOf = ({ name, signature }: Pick<AgentProfile, 'name' | 'signature'>) =>
  `${name}\n${signature}`;
