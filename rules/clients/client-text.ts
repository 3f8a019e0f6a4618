import type { Client } from '@/types/client-types';
import { formatCounted, formatDay, formatPhone } from '@/utils/format';
import { formatPolicies } from '../policies/policy-text';

export const formatClients = (count: number) => formatCounted(count, 'client');

/** What tells a client from a namesake: 90000 12345 · born 14 Sep 1980 · 2 policies */
export const describeClient = ({
  phone,
  dob,
  policyCount,
  policyNo,
}: Client & { policyNo?: string }) =>
  [
    phone ? formatPhone(phone) : 'No phone',
    dob !== null && `born ${formatDay(dob)}`,
    policyCount === 1 && policyNo ? `policy ${policyNo}` : formatPolicies(policyCount),
  ]
    .filter(Boolean)
    .join(' · ');
