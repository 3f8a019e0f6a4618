import type { AgentProfile } from '@/types/profile-types';

export const PROFILE_DEFAULTS: AgentProfile = {
  agentCode: '',
  name: '',
  signature: '',
  leadDays: 15,
  autoSms: false,
  alertTime: '09:00',
  language: 'en',
  acceptedLanguages: [],
  benefitLeadDays: 90,
  // The payment page, the enquiry details and the portal come from public sources, not from the insurer.
  howToPay: 'https://ebiz.licindia.in/D2CPM/#DirectPay',
  enquiryNumber: '9222492224',
  enquiryTexts: {
    Statement: 'ASKLIC {policyNo} PREMIUM',
    Status: 'ASKLIC {policyNo} PREMIUM',
    Revival: 'ASKLIC {policyNo} REVIVAL',
    Loan: 'ASKLIC {policyNo} LOAN',
  },
  portalUrl: 'https://ebiz.licindia.in/D2CPM/#Login',
  lastSyncAt: null,
  lastBackupAt: null,
};
