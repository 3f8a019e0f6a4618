import type { PolicyFacts } from '@/types/policy-types';

/** The facts of a policy about which its source says nothing. */
export const UNSAID_FACTS = {
  dob: null,
  phone: null,
  email: null,
  sumAssured: null,
  statedStatus: null,
  paidBy: 'self',
  familyCode: null,
  details: null,
  firstYearRate: null,
  earlyRate: null,
  laterRate: null,
} satisfies Partial<PolicyFacts>;
