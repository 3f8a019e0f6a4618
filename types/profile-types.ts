import type { Language } from './language-types';

export { LANGUAGES, type Language } from './language-types';

export const UTILITY_JOBS = ['Statement', 'Status', 'Revival', 'Loan'] as const;
export type UtilityJob = (typeof UTILITY_JOBS)[number];

export interface AgentProfile {
  agentCode: string;
  name: string;
  /** The contact line that follows the agent's name in messages. */
  signature: string;
  leadDays: number;
  autoSms: boolean;
  /** HH:mm on the phone's clock. */
  alertTime: string;
  /** The language of messages to clients. */
  language: Language;
  /** The languages whose model-written wording the agent has read and accepted. */
  acceptedLanguages: Language[];
  /** The line of a due message that tells the client how to pay. */
  howToPay: string;
  /** How long before a survival benefit its reminder starts. */
  benefitLeadDays: number;
  enquiryNumber: string;
  /** The enquiry SMS for each job, with {policyNo} where the number goes. */
  enquiryTexts: Record<UtilityJob, string>;
  portalUrl: string;
  /** Milliseconds since 1970. */
  lastSyncAt: number | null;
  /** Milliseconds since 1970. */
  lastBackupAt: number | null;
}
