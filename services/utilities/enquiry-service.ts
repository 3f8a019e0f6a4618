import { isOnline } from '@/device/network';
import { smsSender } from '@/device/sms-sender';
import { copyText } from '@/device/text-sharing';
import { fillTemplate } from '@/rules/messages/templates';
import { isSecureAddress } from '@/rules/utilities/online-utilities';
import type { AgentProfile, UtilityJob } from '@/types/profile-types';
import { AgentError } from '@/utils/errors';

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
