import type { Db } from '@/db/connection';
import { readPolicy } from '@/db/policy-table';
import { readProfile } from '@/db/profile-table';
import { isOnline } from '@/device/network';
import { smsSender } from '@/device/sms-sender';
import { copyText } from '@/device/text-sharing';
import { canMessage } from '@/rules/messages/messages';
import { fillTemplate } from '@/rules/messages/templates';
import { isSecureAddress } from '@/rules/utilities/online-utilities';
import type { Day } from '@/types/policy-types';
import type { AgentProfile, UtilityJob } from '@/types/profile-types';
import { AgentError } from '@/utils/errors';
import { readLetter } from '../reminders/letter-service';

export const NEEDS_INTERNET = 'Needs internet.';

/** Checks that the portal can open and copies the policy number. Returns what to tell the agent. */
export async function preparePortal({ portalUrl }: AgentProfile, policyNo: string) {
  if (!isSecureAddress(portalUrl))
    throw new AgentError('The portal address must start with https://. Change it in Settings.');
  if (!(await isOnline())) throw new AgentError(NEEDS_INTERNET);
  return copyText(policyNo).then(
    () => `Policy number ${policyNo} is copied.`,
    () => `The policy number could not be copied. Type it in: ${policyNo}.`
  );
}

export const enquiryText = ({ enquiryTexts }: AgentProfile, job: UtilityJob, policyNo: string) =>
  fillTemplate(enquiryTexts[job], { policyNo });

export const askBySms = (profile: AgentProfile, job: UtilityJob, policyNo: string) =>
  smsSender.send(profile.enquiryNumber, enquiryText(profile, job, policyNo));

/** Asks the client to send the enquiry, since the insurer may answer only their registered mobile. */
export async function composeEnquiry(
  db: Db,
  { policyId, job }: { policyId: string; job: UtilityJob },
  today: Day
) {
  const policy = await readPolicy(db, policyId, today);
  if (!policy || !canMessage('Enquiry', policy, today)) return null;
  const profile = await readProfile(db);
  const { clientId, policyNo } = policy;
  return readLetter(
    db,
    {
      kind: 'Enquiry',
      policy,
      number: profile.enquiryNumber,
      enquiry: enquiryText(profile, job, policyNo),
    },
    { clientId, policyNo, event: 'Enquiry', eventDate: today },
    today
  );
}
